import { readFile } from 'node:fs/promises';
import { documentsOf } from '../testing/generator';
import { recordsIn } from '../testing/memoryStorage';
import { CONTROL_ROLES, startingWith } from '../testing/names';

const DATABASE = 'neon-sign-workshop';
const DOUBLE_TAP_MS = 310;

// As text, because it runs in the page and must not pass through Babel.
const withStore = (mode, body) => `new Promise((resolve, reject) => {
  const request = indexedDB.open('${DATABASE}', 1);
  request.onupgradeneeded = () => request.result.createObjectStore('entries');
  request.onerror = () => resolve();
  request.onsuccess = () => {
    const transaction = request.result.transaction('entries', '${mode}');
    const store = transaction.objectStore('entries');
    const read = ${body};
    transaction.onabort = () => reject(transaction.error);
    transaction.oncomplete = () => { request.result.close(); resolve(read?.()); };
  };
})`;

const putAll = (documents) =>
  withStore(
    'readwrite',
    `Object.entries(${JSON.stringify(documents)}).forEach(([key, value]) => store.put(value, key))`,
  );

const GET_ALL = withStore(
  'readonly',
  `((keys, values) => () => Object.fromEntries(keys.result.map((key, i) => [key, values.result[i]])))(store.getAllKeys(), store.getAll())`,
);

/** The browser build, driven as the phone driver drives the app. `problems` collects faults. */
export function createBrowserApp(getBrowser, url) {
  const visible = (locator) => locator.filter({ visible: true });
  const inFront = async () => {
    const dialog = app.page.locator('[aria-modal=true]');
    return (await dialog.count()) > 0 ? dialog : app.page;
  };
  const exposed = (locator) => visible(locator).and(app.page.locator(':not([aria-hidden=true] *)'));
  const textOnScreen = (text) => exposed(app.page.getByText(text, { exact: true }));

  let tappedAt = 0;

  const app = {
    problems: [],

    async launch(records, options) {
      await app.launchOn(records && documentsOf(records), options);
    },

    async launchOn(documents, { width = 390, height = 844, textScale = 1, ...options } = {}) {
      await app.close();
      app.context = await getBrowser().newContext({ viewport: { width, height }, ...options });
      app.context.setDefaultTimeout(15_000);
      app.context.on('weberror', (error) => app.problems.push(String(error.error())));
      app.context.on('console', (message) => {
        if (message.type() === 'error') app.problems.push(message.text());
      });
      app.context.on('request', (request) => {
        if (new URL(request.url()).origin !== new URL(url).origin) app.problems.push(request.url());
      });
      app.page = await app.context.newPage();
      app.devTools = await app.context.newCDPSession(app.page);
      await app.devTools.send('Page.setFontSizes', { fontSizes: { standard: 16 * textScale } });
      await app.whileClosed(async () => {
        for (const [key, text] of Object.entries(documents ?? {})) {
          await app.page.evaluate(putAll({ [key]: text }));
        }
      });
    },

    /** Runs `work` on a blank page of the app's origin, then opens the app. */
    async whileClosed(work) {
      const blank = `${url}blank`;
      await app.page.route(blank, (route) =>
        route.fulfill({ contentType: 'text/html', body: '<link rel="icon" href="data:,">' }),
      );
      await app.page.goto(blank);
      await work();
      await app.page.unrouteAll();
      await app.restart();
    },

    async ready() {
      await app.page.getByRole('button').first().waitFor({ timeout: 90_000 });
      await app.page.evaluate(
        'Promise.all([...document.fonts].map((font) => font.load())).then(() => {})',
      );
    },

    async restart() {
      await app.page.goto(url);
      await app.ready();
    },

    async close() {
      await app.context?.close();
      app.context = null;
    },

    async control(name) {
      const named = async (options) => {
        const scope = await inFront();
        const byRole = CONTROL_ROLES.map((role) => scope.getByRole(role, options));
        return byRole.reduce((all, one) => all.or(one));
      };
      // A row can also be named by any one of its texts.
      const holding = { has: app.page.getByText(name, { exact: true }) };
      const candidates = async () => [
        await named({ name, exact: true }),
        await named({ name: startingWith(name) }),
        (await named()).filter(holding),
      ];
      for (let tries = 0; tries < 150; tries++) {
        for (const found of await candidates()) if ((await found.count()) > 0) return found.first();
        await app.page.waitForTimeout(100);
      }
      throw new Error(`No control is named ${name}`);
    },

    async tap(name) {
      const control = await app.control(name);
      // A meant tap does not follow another at once, as half of a double tap does.
      await app.page.waitForTimeout(Math.max(0, tappedAt + DOUBLE_TAP_MS - Date.now()));
      await control.click();
      tappedAt = Date.now();
      // Lets a write finish, so that the next step looks at the screen that follows.
      await app.page.evaluate(withStore('readonly', 'undefined'));
      await app.page.waitForTimeout(60);
    },

    async tapEach(...names) {
      for (const name of names) await app.tap(name);
    },

    async open(entry) {
      await app.tap('Open menu');
      await app.tap(entry);
    },

    field: (label) => visible(app.page.getByLabel(label, { exact: true })),
    type: (label, text) => app.field(label).fill(text),

    async fill(texts) {
      for (const [label, text] of Object.entries(texts)) await app.type(label, text);
    },

    select: (label, choice) => app.field(label).selectOption({ label: choice }),

    async importFile(contents, name = 'backup') {
      const choosing = app.page.waitForEvent('filechooser');
      await app.tap('Import backup');
      const file = { name, mimeType: 'application/octet-stream', buffer: Buffer.from(contents) };
      await (await choosing).setFiles(file);
    },

    async exportFile(label = 'Export backup') {
      const downloading = app.page.waitForEvent('download');
      await app.tap(label);
      const download = await downloading;
      return {
        name: download.suggestedFilename(),
        text: await readFile(await download.path(), 'utf8'),
      };
    },

    see: (text) => textOnScreen(text).first().waitFor(),
    seeNo: (text) => textOnScreen(text).first().waitFor({ state: 'detached' }),
    texts: (pattern) => textOnScreen(pattern).allTextContents(),
    stored: async () => recordsIn(await app.page.evaluate(GET_ALL)),
  };
  return app;
}
