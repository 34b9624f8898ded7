import { app } from '../../../../testing/phoneDriver';
import { WITH_SHAFT, aHardwareItem, aTube, anEntry, recordsOf } from '../../../../testing/records';

test('Save as new leaves a finished build with its tube', async () => {
  await app.openArrow({}, WITH_SHAFT);
  await app.tapEach('Archive', 'Back', 'Open menu', 'Tube Library', 'Ruby', 'Edit');
  await app.type('Diameter mm', '15');
  await app.tapEach('Save', 'Save as new');
  await app.see('No project uses this tube.');
  expect((await app.stored()).tubes.map(({ diameterMm }) => diameterMm)).toEqual([12, 15]);
});

test('Correct everywhere changes the tube itself, and mbar are stored as torr', async () => {
  await app.openArrow({}, WITH_SHAFT);
  await app.tapEach('Archive', 'Back', 'Open menu', 'Settings', 'mbar');
  await app.tapEach('Open menu', 'Tube Library', 'Ruby', 'Edit');
  await app.type('Fill pressure', '20');
  await app.tapEach('Save', 'Correct everywhere');
  await app.see('20 mbar');
  expect((await app.stored()).tubes).toMatchObject([
    { id: 'Ruby', pressureTorr: expect.closeTo(15.0012, 4) },
  ]);
});

test('a linked transformer is flagged until the project has its rating', async () => {
  await app.openArrow(
    { transformerKv: 12 },
    {
      hardware: [aHardwareItem('Shell', { ratingValue: 9, ratingUnit: 'kV' })],
      projectHardware: [{ projectId: 'Arrow', hardwareId: 'Shell', quantity: 1 }],
    },
  );
  await app.see(/9 kV.*12 kV|12 kV.*9 kV/);
  await app.tap('Edit');
  await app.type('Transformer kV', '9');
  await app.tap('Save');
  await app.see('Shell');
  await app.seeNo(/9 kV.*9 kV|12 kV/);
});

test('tubes filter by maker, however it was typed, and by gas', async () => {
  const tubes = [
    aTube('Ruby'),
    aTube('Cobalt', { manufacturer: 'NORTHGLASS', gas: 'argon_mercury' }),
    aTube('Ruby', { id: 'twin' }),
    aTube('Violet', { manufacturer: 'northglass ', gas: 'other' }),
    aTube('Gold', { manufacturer: 'Lumitube' }),
  ];
  const shown = () => app.texts(/ mm$/).map((name) => name.split(',')[0]);
  await app.launch(recordsOf({ tubes }));
  await app.open('Tube Library');
  await app.tap('Northglass');
  expect(shown()).toEqual(['Cobalt', 'Ruby', 'Ruby', 'Violet']);
  await app.tap('Neon');
  expect(shown()).toEqual(['Ruby', 'Ruby']);
  await app.tap('Northglass');
  expect(shown()).toEqual(['Gold', 'Ruby', 'Ruby']);
});

test('the note on an unused tube keeps the theme’s type', async () => {
  await app.launch(recordsOf({ tubes: [aTube('Ruby')] }));
  await app.open('Tube Library');
  await app.tap('Ruby');
  const [note] = await app.see('No project uses this tube.');
  expect(note).toHaveStyle({ fontFamily: 'Inter-Regular' });
});

test('a tube added under a filter is shown', async () => {
  await app.launch(recordsOf({ tubes: [aTube('Ruby')] }));
  await app.open('Tube Library');
  await app.tapEach('Northglass', 'Add tube');
  await app.fill({ Manufacturer: 'Lumitube', 'Colour code': 'Gold', 'Diameter mm': '10' });
  await app.tap('Save');
  await app.see('Gold, 10 mm');
});

test('Unlink names the linked item, even after another was picked', async () => {
  await app.openArrow(
    {},
    {
      hardware: [aHardwareItem('Coil'), aHardwareItem('Shell')],
      projectHardware: [{ projectId: 'Arrow', hardwareId: 'Coil', quantity: 1 }],
    },
  );
  await app.tapEach('Coil', 'Hardware', 'Shell', 'Unlink');
  await app.see('Unlink “Coil”?');
});

test('a maker’s filter goes for good with its last tube', async () => {
  await app.launch(
    recordsOf({
      tubes: [aTube('Ruby'), aTube('Rose'), aTube('Gold', { manufacturer: 'Lumitube' })],
    }),
  );
  await app.tapEach(
    'Open menu',
    'Tube Library',
    'Lumitube',
    'Gold',
    'Delete',
    'Delete tube',
    'Rose',
    'Edit',
  );
  await app.type('Manufacturer', 'Lumitube');
  await app.tapEach('Save', 'Back');
  expect(app.texts(/ mm$/)).toEqual(['Rose, 12 mm', 'Ruby, 12 mm']);
});

test('a search for red lists the red tube first', async () => {
  await app.launch(
    recordsOf({
      tubes: [aTube('Blue', { coating: 'Powdered' }), aTube('Gold'), aTube('Ruby Red')],
    }),
  );
  await app.open('Tube Library');
  await app.type('Search tubes', 'red');
  expect(app.texts(/ mm$/)).toEqual(['Ruby Red, 12 mm', 'Blue, 12 mm']);
});

test('a swatch changes without a question, and 40 mbar names the limit that it passes', async () => {
  await app.openArrow(
    {},
    { ...WITH_SHAFT, settings: [{ pressureUnit: 'mbar', segmentEntryUnit: 'ft' }] },
  );
  await app.tapEach('Archive', 'Back', 'Open menu', 'Tube Library', 'Ruby', 'Edit');
  expect(app.control('Red')).toBeChecked();
  await app.tapEach('Pink', 'Save', 'Edit');
  expect((await app.stored()).tubes).toMatchObject([{ swatch: 'pink' }]);
  await app.type('Fill pressure', '40');
  await app.see(/^Over 30 torr \(39.997 mbar\) is unusual/);
});

test('deleting a tube says that its entries lose the link, and they keep its name', async () => {
  await app.launch(
    recordsOf({ tubes: [aTube('Ruby')], serviceEntries: [anEntry('fill', { tubeId: 'Ruby' })] }),
  );
  await app.open('Tube Library');
  await app.tapEach('Ruby', 'Delete');
  await app.see('No project uses it. 1 service entry will lose the link to it.');
  await app.tap('Delete tube');
  expect(await app.stored()).toMatchObject({
    tubes: [],
    serviceEntries: [{ tubeId: null, formerSubject: 'Ruby, 12 mm' }],
  });
});
