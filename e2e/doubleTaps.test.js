import { WITH_SHAFT, aProject, aTube, anEntry, recordsOf } from '../testing/records';
import { driveBrowser } from './browserDriver';
import { tapQuickly } from './pointers';

const app = driveBrowser();

const launchWith = (records) =>
  app.launch(
    recordsOf({
      projects: [aProject('Arrow', { transformerKv: 9, transformerMa: 30 })],
      ...records,
    }),
    { hasTouch: true },
  );

describe.each([80, 250])('a double tap, %d ms apart,', (gapMs) => {
  /** Whatever lies beneath, only the first half may reach a control. */
  async function expectOneClick(name) {
    await app.page.evaluate(
      'window.clicks = 0; document.addEventListener("click", (window.count ??= () => clicks++), true)',
    );
    await tapQuickly(app, name, { gapMs });
    expect(await app.page.evaluate('clicks')).toBe(1);
  }

  test('on Keep editing leaves the rating alone', async () => {
    await launchWith();
    await app.tapEach('Arrow', 'Edit');
    await app.type('Name', 'Dart');
    await app.tap('Cancel');
    await expectOneClick('Keep editing');
    await app.tap('Save');
    expect((await app.stored()).projects).toMatchObject([{ name: 'Dart', transformerKv: 9 }]);
  });

  test('in the tube picker, or on Save above it, leaves the segment as typed', async () => {
    await launchWith({ tubes: ['Amber', 'Blue', 'Coral', 'Gold'].map((name) => aTube(name)) });
    await app.tapEach('Arrow', 'Add segment');
    await app.fill({ Label: 'Shaft', Length: '6' });
    await app.tapEach('Tube', 'Add tube');
    await app.fill({ Manufacturer: 'Lumitube', 'Colour code': 'Rose', 'Diameter mm': '10' });
    await expectOneClick('Save');
    expect((await app.stored()).segments).toEqual([]);
    await app.tap('Tube');
    await expectOneClick('Gold');
    await app.tap('Save');
    expect((await app.stored()).segments).toMatchObject([{ lengthFt: 6, tubeId: 'Gold' }]);
  });

  test('on an open leak leaves it ticked', async () => {
    const leak = { leakDetected: true, performedAt: '2020-01-01T00:00:00.000Z' };
    await launchWith({
      serviceEntries: [...[...'abcde'].map((id) => anEntry(id)), anEntry('leak', leak)],
    });
    await app.open('Service Log');
    await expectOneClick('Open leak');
    expect(await (await app.control('Leak detected')).isChecked()).toBe(true);
  });

  test('on Delete everything exports nothing', async () => {
    await launchWith(WITH_SHAFT);
    const downloads = [];
    app.page.on('download', (download) => downloads.push(download));
    await app.open('Settings');
    await app.tap('Delete all data');
    await expectOneClick('Delete everything');
    await app.see('All data deleted');
    expect(downloads).toEqual([]);
  });
});

test('a quick tap elsewhere counts', async () => {
  await launchWith();
  await app.tapEach('Arrow', 'Mark installed');
  await app.page.getByRole('button', { name: 'Undo' }).click({ force: true });
  await app.seeNo('Undo');
  expect((await app.stored()).projects).toMatchObject([{ status: 'active', installDate: null }]);
});
