import { generateRecords } from '../testing/generator';
import { aTube, recordsOf } from '../testing/records';
import { driveBrowser } from './browserDriver';

const app = driveBrowser();

const SCROLLER = `(() => {
  let node = document.elementFromPoint(100, 500);
  while (getComputedStyle(node).overflowY !== 'auto') node = node.parentElement;
  return node;
})()`;

const rowAt = (y) =>
  app.page.evaluate(`document.elementFromPoint(100, ${y}).closest("button")?.textContent`);

/** Resolves with how far the list went, and at how many steps the screen's foot had no row. */
async function scrollSteadily() {
  let blanks = 0;
  await app.page.waitForTimeout(500);
  await app.page.mouse.move(100, 500);
  for (let step = 0; step < 50; step++) {
    await app.page.mouse.wheel(0, 150);
    await app.page.waitForTimeout(40);
    if (!(await rowAt(740))) blanks++;
  }
  await app.page.waitForTimeout(500);
  return { distance: await app.page.evaluate(`${SCROLLER}.scrollTop`), blanks };
}

async function redrawsAtRest() {
  await app.page.waitForTimeout(1000);
  await app.page.evaluate(`if (!('redraws' in window)) {
    const nextFrame = requestAnimationFrame;
    requestAnimationFrame = (draw) => (redraws++, nextFrame(draw));
    new MutationObserver(() => redraws++).observe(document.body, { subtree: true, childList: true, attributes: true });
  }
  window.redraws = 0`);
  await app.page.waitForTimeout(500);
  return app.page.evaluate('redraws');
}

test.each([
  ['Installed', ['Installed']],
  ['Service Log', ['Open menu', 'Service Log']],
  ['the project picker', ['Open menu', 'Service Log', 'Add service entry', 'Project']],
  ['an item’s projects', ['Open menu', 'Hardware', '13 mm shell']],
])('a steady scroll through %s goes the whole way', async (name, taps) => {
  await app.launch(generateRecords({ projects: 1000 }));
  await app.tapEach(...taps);
  expect(await scrollSteadily()).toEqual({ distance: 7500, blanks: 0 });
});

test('a project of 300 segments scrolls the whole way, and then draws nothing', async () => {
  const records = generateRecords({ projects: 1, segments: 300 });
  await app.launch(records);
  await app.tap(records.projects[0].name);
  expect(await scrollSteadily()).toEqual({ distance: 7500, blanks: 0 });
  expect(await redrawsAtRest()).toBe(0);
});

test('no other screen draws at rest', async () => {
  const records = generateRecords({ projects: 1, segments: 12 });
  await app.launch(records);
  const drawing = [];
  for (const taps of [
    [records.projects[0].name, 'Reorder'],
    ['Move down'],
    ['Done', 'Build sheet'],
    ['Back', 'Edit'],
    ['Cancel', 'Add segment'],
    ['Tube'],
    ['Back', 'Cancel', 'Back'],
    ['Open menu'],
    ['Tube Library'],
    ['Open menu', 'Service Log'],
    ['Open menu', 'Settings'],
  ]) {
    await app.tapEach(...taps);
    if ((await redrawsAtRest()) > 0) drawing.push(taps);
  }
  expect(drawing).toEqual([]);
});

test('coming back from a project keeps the tab, search and scroll position', async () => {
  await app.launch(generateRecords({ projects: 1000 }));
  await app.tap('Installed');
  await app.type('Search projects', 'quay');
  await app.page.mouse.move(195, 500);
  for (let turn = 0; turn < 6; turn++) {
    await app.page.mouse.wheel(0, 400);
    await app.page.waitForTimeout(300);
  }
  await app.page.waitForTimeout(500);
  const before = await rowAt(500);
  await app.page.mouse.click(195, 500);
  await app.see('Duplicate');
  await app.page.waitForTimeout(700);
  await app.tap('Back');
  await app.page.waitForTimeout(700);
  expect(before).toContain('Quay');
  expect(await rowAt(500)).toBe(before);
  expect(await app.field('Search projects').inputValue()).toBe('quay');
});

test('another tab or search starts a scrolled list at its top, and fills the screen', async () => {
  await app.launch(generateRecords({ projects: 1000 }));
  async function firstAndLastRows() {
    await app.page.waitForTimeout(1000);
    return [await rowAt(215), await rowAt(835)];
  }
  async function scrollDown() {
    await app.page.mouse.move(195, 500);
    await app.page.mouse.wheel(0, 1000);
    return firstAndLastRows();
  }

  const atTop = await firstAndLastRows();
  expect(atTop).toEqual([expect.stringContaining(' mA'), expect.stringContaining(' mA')]);
  await app.tap('Installed');
  await scrollDown();
  await app.tap('Active');
  expect(await firstAndLastRows()).toEqual(atTop);

  await app.type('Search projects', 'a');
  expect(await scrollDown()).not.toEqual(atTop);
  await app.tap('Clear search');
  expect(await firstAndLastRows()).toEqual(atTop);
});

test('after a search, the rows are read in the order that they are shown', async () => {
  await app.launch(
    recordsOf({ tubes: [aTube('Blue', { coating: 'Powdered' }), aTube('Ruby Red')] }),
  );
  await app.open('Tube Library');
  await app.type('Search tubes', 'red');
  expect(await app.texts(/ mm$/)).toEqual(['Ruby Red, 12 mm', 'Blue, 12 mm']);
});

test('so are rows that were added at the top', async () => {
  await app.launch();
  await app.open('Service Log');
  for (const Notes of ['Visit 1', 'Visit 2', 'Visit 3']) {
    await app.tap('Add service entry');
    await app.fill({ Notes });
    await app.tap('Save');
  }
  await app.see('Visit 3');
  expect(await app.texts(/^Visit/)).toEqual(['Visit 3', 'Visit 2', 'Visit 1']);
});
