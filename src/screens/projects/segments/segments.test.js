import { fireEvent } from '@testing-library/react-native';
import { app } from '../../../../testing/phoneDriver';
import { WITH_SHAFT, aSegment, aTube } from '../../../../testing/records';

test('a segment keeps its length in the other unit, and takes a tube added from the picker', async () => {
  await app.openArrow({}, WITH_SHAFT);
  await app.tapEach('Shaft', 'Inches', 'Tube', 'Add tube');
  await app.fill({ Manufacturer: 'Lumitube', 'Colour code': 'Gold', 'Diameter mm': '10' });
  await app.tapEach('Save', 'Save');
  const { segments, tubes } = await app.stored();
  expect(segments).toMatchObject([{ lengthFt: 1.23456, tubeId: tubes[1].id }]);
});

test('opening a segment and saving it writes nothing', async () => {
  await app.openArrow({}, WITH_SHAFT);
  const before = await app.stored();
  await app.tapEach('Shaft', 'Save');
  await app.seeNo('Edit segment');
  expect(await app.stored()).toEqual(before);
});

test('the tube picker searches what its rows show', async () => {
  const tubes = [...WITH_SHAFT.tubes, aTube('Gold', { manufacturer: 'Lumitube' })];
  await app.openArrow({}, { ...WITH_SHAFT, tubes });
  await app.tapEach('Shaft', 'Tube');
  await app.type('Search tubes', 'neon lumi');
  expect(app.texts(/ mm$/)).toEqual(['Gold, 12 mm']);
  await app.type('Search tubes', '');
  expect(app.texts(/ mm$/)).toEqual(['Gold, 12 mm', 'Ruby, 12 mm']);
});

test.each(['8mm', '8 mm', 'GOLD 8  MM'])(
  'the tube picker finds a diameter typed as %j',
  async (query) => {
    const tubes = [aTube('Ruby', { pressureTorr: 8 }), aTube('Gold', { diameterMm: 8 })];
    await app.openArrow({}, { ...WITH_SHAFT, tubes });
    await app.tapEach('Shaft', 'Tube');
    await app.type('Search tubes', query);
    expect(app.texts(/ mm$/)).toEqual(['Gold, 8 mm']);
  },
);

test.each([
  ['96', 8],
  ['95', 95],
])('8 ft shown in inches, retyped as %s and changed to Feet, is %d ft', async (text, lengthFt) => {
  await app.openArrow(
    {},
    {
      segments: [aSegment('Arrow', 'Shaft', { lengthFt: 8 })],
      settings: [{ pressureUnit: 'torr', segmentEntryUnit: 'in' }],
    },
  );
  await app.tap('Shaft');
  expect(app.field('Length')).toHaveDisplayValue('96');
  await app.type('Length', '961');
  await app.type('Length', text);
  await app.tapEach('Feet', 'Save');
  expect((await app.stored()).segments).toMatchObject([{ lengthFt }]);
});

test('with Metres set, lengths are typed in metres and totals show them too', async () => {
  await app.openArrow();
  await app.tapEach(
    'Back',
    'Open menu',
    'Settings',
    'Metres',
    'Open menu',
    'Projects',
    'Arrow',
    'Add segment',
  );
  await app.fill({ Label: 'Shaft', Length: '3.048' });
  await app.see('= 10 ft');
  await app.tap('Save');
  await app.see('Total tube length 10 ft (3.05 m) · 1 section');
});

test('leaving a field checks it only if it was edited, and Save checks them all', async () => {
  await app.openArrow();
  await app.tap('Add segment');
  fireEvent(app.field('Label'), 'blur');
  await app.type('Length', '240');
  fireEvent(app.field('Length'), 'blur');
  await app.see('Length must be 0.1–100 ft');
  await app.seeNo('Label is required');
  await app.tap('Inches');
  await app.seeNo('Length must be 0.1–100 ft');
  await app.tap('Save');
  await app.see('Label is required');
});
