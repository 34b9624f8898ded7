import { app } from '../../../testing/phoneDriver';
import { WITH_SHAFT, aSegment, aTube } from '../../../testing/records';

test('a segment keeps its length in the other unit, and takes a tube added from the picker', async () => {
  await app.openArrow({}, WITH_SHAFT);
  await app.tapEach('Shaft', 'Inches', 'Tube', 'Add tube');
  await app.fill({ Manufacturer: 'Lumitube', 'Colour code': 'Gold', 'Diameter mm': '10' });
  await app.tapEach('Save', 'Save');
  const { segments, tubes } = await app.stored();
  expect(segments).toMatchObject([{ lengthFt: 1.23456, tubeId: tubes[1].id }]);
});

test('Move up and Move down set an order that outlasts a restart', async () => {
  const labels = ['Shaft', 'Head', 'Tail'];
  const segments = labels.map((label, position) => aSegment('Arrow', label, { position }));
  await app.openArrow({}, { segments });
  await app.tap('Reorder');
  expect(app.control('Move Shaft up')).toBeDisabled();
  await app.tapEach('Move Shaft down', 'Move Tail up');
  await app.restart();
  await app.tap('Arrow');
  expect(app.texts(/^(Shaft|Head|Tail)$/)).toEqual(['Head', 'Tail', 'Shaft']);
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
