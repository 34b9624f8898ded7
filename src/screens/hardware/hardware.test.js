import { app } from '../../../testing/phoneDriver';
import { aHardwareItem, recordsOf } from '../../../testing/records';

async function startItem(rating) {
  await app.launch();
  await app.tapEach('Open menu', 'Hardware', 'Add hardware');
  await app.fill({ Name: 'Part', Rating: rating });
}

async function saved() {
  await app.tap('Save');
  return (await app.stored()).hardware;
}

test('a new electrode is rated in mA', async () => {
  await startItem('20');
  await app.select('Type', 'Electrode');
  expect(await saved()).toMatchObject([{ type: 'electrode', ratingValue: 20, ratingUnit: 'mA' }]);
});

test('a unit that was chosen outlasts a change of type', async () => {
  await startItem('13');
  await app.select('Rating unit', 'mm');
  await app.select('Type', 'Electrode');
  expect(await saved()).toMatchObject([{ ratingValue: 13, ratingUnit: 'mm' }]);
});

test('volts typed as kV are refused, and saved as V', async () => {
  await startItem('7500');
  expect(await saved()).toEqual([]);
  await app.see('Enter kilovolts: 7500 V is 7.5 kV');
  await app.select('Rating unit', 'V');
  expect(await saved()).toMatchObject([{ ratingValue: 7500, ratingUnit: 'V' }]);
});

test('a stored item keeps its rating and unit when its type changes', async () => {
  const item = aHardwareItem('Coil', { ratingValue: 7500, ratingUnit: 'kV' });
  await app.launch(recordsOf({ hardware: [item] }));
  await app.tapEach('Open menu', 'Hardware', 'Coil', 'Edit');
  await app.select('Type', 'Electrode');
  expect(await saved()).toEqual([{ ...item, type: 'electrode' }]);
});

test('picking an item that is already linked shows its quantity', async () => {
  const projectHardware = [{ projectId: 'Arrow', hardwareId: 'Shell', quantity: 4 }];
  await app.openArrow({}, { hardware: [aHardwareItem('Shell')], projectHardware });
  await app.tapEach('Link hardware', 'Hardware', 'Shell');
  expect(app.field('Quantity')).toHaveDisplayValue('4');
  await app.tap('Save');
  expect((await app.stored()).projectHardware).toEqual(projectHardware);
});
