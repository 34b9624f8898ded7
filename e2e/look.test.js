import axe from 'axe-core';
import { ROSA, SHOWROOM } from '../testing/showroom';
import { driveBrowser } from './browserDriver';

const app = driveBrowser();

const LONG_NAME =
  'The Grand Riverside Picture Palace and Ballroom, east marquee with chasing arrow';

const LOOKS = {
  light: { colorScheme: 'light', deviceScaleFactor: 2 },
  dark: { colorScheme: 'dark', deviceScaleFactor: 2 },
  narrow: { colorScheme: 'light', width: 320, height: 640, name: LONG_NAME },
  'large-text': { colorScheme: 'dark', width: 320, textScale: 2, name: LONG_NAME },
};

// Also leaves a picture of each screen in build/screenshots.
test.each(Object.keys(LOOKS))('axe finds nothing serious: %s', async (look) => {
  const { name = ROSA, ...options } = LOOKS[look];
  const serious = [];
  async function inspect(screen) {
    await app.page.waitForTimeout(600);
    await app.page.screenshot({ path: `build/screenshots/${look}-${screen}.png` });
    await app.page.evaluate(axe.source);
    const { violations } = await app.page.evaluate('axe.run({ resultTypes: ["violations"] })');
    for (const { id, impact, nodes } of violations) {
      if (['serious', 'critical'].includes(impact)) serious.push([screen, id, nodes[0].html]);
    }
  }

  await app.launch(undefined, options);
  await inspect('empty');
  const projects = SHOWROOM.projects.map((one) => (one.id === ROSA ? { ...one, name } : one));
  await app.launch({ ...SHOWROOM, projects }, { locale: 'en-GB', ...options });
  await app.context.clock.setSystemTime('2027-01-06T12:00');
  await app.restart();
  await inspect('list');
  await app.type('Search projects', 'elm');
  await app.tap(name);
  await inspect('detail');
  await app.tap('Edit');
  await inspect('form');
  await app.tap('Cancel');
  await app.tapEach('Add segment', 'Inches');
  await app.fill({ Label: 'Accent', Length: '42' });
  await inspect('segment');
  await app.tapEach('Save', 'Build sheet');
  await inspect('sheet');
  await app.tapEach('Back', 'Reorder');
  await inspect('reorder');
  await app.tapEach('Done', 'Delete');
  await inspect('dialog');
  await app.tap('Cancel');
  await inspect('detail-end');
  await app.tap('Add service entry');
  await inspect('entry');
  for (const control of ['Cancel', 'Back', 'Open menu']) await app.tap(control);
  await inspect('menu');
  await app.tap('Tube Library');
  await inspect('tubes');
  await app.open('Service Log');
  await inspect('log');
  await app.open('Settings');
  await inspect('settings');
  expect(serious).toEqual([]);
});
