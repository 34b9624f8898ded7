import frozenBackup from '../../testing/fixtures/format-1/backup.json';
import frozenDocuments from '../../testing/fixtures/format-1/documents.json';
import { phone, resetPhone } from '../../testing/fakePhone';
import { createRandom, generateRecords } from '../../testing/generator';
import { backupOf } from '../../testing/records';
import { ONE_TRANSFORMER } from '../../testing/storeDriver';
import { copiesFolder } from '../hooks/backup/copiesFolder';
import { prepareImport, readSafetyCopy, replaceWorkshop, takeSafetyCopy } from './commands/backup';
import { saveProject } from './commands/projects';
import { openWorkshop } from './commands/workshop';
import { LIST_NAMES } from './rules/records/collections';
import { selectCopies, selectLists } from './selectors/workshop';
import { openDeviceStorage } from './storage/deviceStorage';
import { createStore } from './store';

let now;
const keysIn = (lists) =>
  LIST_NAMES.flatMap((name) => lists[name].map((one) => one.id ?? one.projectId)).sort();

async function start() {
  const store = createStore({
    openStorage: openDeviceStorage,
    folder: copiesFolder,
    clock: () => new Date(now),
  });
  await store.dispatch(openWorkshop());
  return store;
}

const replaceWith = async ({ dispatch }, text) =>
  dispatch(replaceWorkshop(await dispatch(prepareImport(text))));

async function restoreLatest(store) {
  const latest = selectCopies(store.getState()).list.find((copy) => copy.isRestorable);
  await replaceWith(store, await store.dispatch(readSafetyCopy(latest)));
}

/** An upgrade, saves, copies, an import and a restore. `expected` follows what has succeeded. */
async function live(seed, expected) {
  const random = createRandom(seed);
  let store = await start();
  for (const id of ['a', 'b', 'c']) {
    now += random.oneOf([-1, 0.01, 1]) * 86_400_000;
    await store.dispatch(
      saveProject({ id, isNew: true, fields: { name: id, transformers: ONE_TRANSFORMER } }),
    );
    expected.keys = [...expected.keys, id].sort();
    await store.dispatch(takeSafetyCopy('change'));
  }
  const incoming = generateRecords({ projects: 2, seed });
  await store.dispatch(takeSafetyCopy('import'));
  await replaceWith(store, JSON.stringify(backupOf(incoming)));
  expected.keys = keysIn(incoming);
  if (!(await store.dispatch(takeSafetyCopy('change')))) return;
  if (seed % 2) phone.storage.values.clear();
  else phone.storage.values.set('projects', '[]');
  store = await start();
  await restoreLatest(store);
}

test.each([
  ['once', 1, (call, failing) => call === failing],
  ['once', 2, (call, failing) => call === failing],
  ['from then on', 3, (call, failing) => call >= failing],
  ['from then on', 4, (call, failing) => call >= failing],
])(
  'after each file or storage call fails %s, a restart finds every record (seed %d)',
  async (name, seed, fails) => {
    let calls = Infinity;
    for (let failing = 0; failing <= calls; failing++) {
      resetPhone(frozenDocuments);
      [now, calls] = [Date.UTC(2027, 0, 6), 0];
      phone.storage.failWhen = phone.failFileCallWhen = () => fails(calls++, failing);
      const expected = { keys: keysIn(frozenBackup) };
      await live(seed, expected).catch(() => {});

      phone.storage.failWhen = phone.failFileCallWhen = null;
      const store = await start();
      if (!selectLists(store.getState())) await restoreLatest(store);
      expect([failing, ...keysIn(selectLists(store.getState()))]).toEqual([
        failing,
        ...expected.keys,
      ]);
    }
    expect(calls).toBeGreaterThan(100);
    globalThis.takeLogged();
  },
);
