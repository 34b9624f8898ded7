import { fireEvent } from '@testing-library/react-native';
import sample from '../../testing/fixtures/sample-backup.json';
import backup from '../../testing/fixtures/format-1/backup.json';
import documents from '../../testing/fixtures/format-1/documents.json';
import { phone } from '../../testing/fakePhone';
import { app } from '../../testing/phoneDriver';
import { aProject, aSegment, aTube, backupOf, recordsOf } from '../../testing/records';

const tapAll = async (...names) => {
  for (const name of names) await app.tap(name);
};
const undated = ({ exportedAt, ...contents }) => contents;

async function openArrow() {
  await app.launch(
    recordsOf({
      projects: [aProject('Arrow')],
      tubes: [aTube('Ruby')],
      segments: [aSegment('Arrow', 'Shaft', { tubeId: 'Ruby', lengthFt: 1.23456 })],
    }),
  );
  await app.tap('Arrow');
}

test('a failed write keeps the form, which asks before it is left', async () => {
  await app.launch();
  await app.tap('Add project');
  await app.type('Name', 'Kept');
  await app.pickDate('Installation date', new Date(2027, 2, 5, 12));
  phone.storage.failWhen = () => true;
  await app.tap('Save');
  await app.see(/Could not save/);
  await tapAll('Cancel', 'Keep editing');
  phone.storage.failWhen = null;
  await app.tap('Save');
  expect((await app.stored()).projects).toMatchObject([
    { name: 'Kept', installDate: '2027-03-05' },
  ]);
});

test('Undo restores the status and the date', async () => {
  await openArrow();
  await tapAll('Mark installed', 'Undo');
  expect((await app.stored()).projects).toMatchObject([{ status: 'active', installDate: null }]);
});

test('two quick taps make one repeat, which changes alone and says how', async () => {
  await openArrow();
  fireEvent.press(app.control('Duplicate as repeat order'));
  fireEvent.press(app.control('Duplicate as repeat order'));
  await app.wait();
  await app.tap('Shaft');
  await app.type('Length', '4');
  await app.tap('Save');
  await app.see('Segment “Shaft”: length 1.235 ft → 4 ft');
  expect((await app.stored()).segments.map(({ lengthFt }) => lengthFt)).toEqual([1.23456, 4]);
});

test('a segment keeps its length in the other unit, and takes a tube added from the picker', async () => {
  await openArrow();
  await tapAll('Shaft', 'Inches', 'Tube', 'Add tube');
  await app.fill({ Manufacturer: 'Lumitube', 'Colour code': 'Gold', 'Diameter mm': '10' });
  await tapAll('Save', 'Save');
  const { segments, tubes } = await app.stored();
  expect(segments).toMatchObject([{ lengthFt: 1.23456, tubeId: tubes[1].id }]);
});

test('Save as new leaves a finished build with its tube', async () => {
  await openArrow();
  await tapAll('Archive', 'Back', 'Open menu', 'Tube Library', 'Ruby', 'Edit');
  await app.type('Diameter mm', '15');
  await tapAll('Save', 'Save as new');
  await app.see('No project uses this tube.');
  expect((await app.stored()).tubes.map(({ diameterMm }) => diameterMm)).toEqual([12, 15]);
});

test.each([
  ['the sample', sample],
  ['a format 1', backup],
])('%s backup imports and exports with the same records', async (name, file) => {
  await app.launch();
  await app.open('Settings');
  await app.importFile(`\ufeff${JSON.stringify(file, null, 2).replace(/\n/g, '\r\n')}`);
  await app.tap('Replace everything');
  await app.see('Backup imported');
  expect(undated(JSON.parse((await app.exportFile()).text))).toEqual(undated(file));
});

test('format 1 documents open whole', async () => {
  await app.launchOn(documents);
  await app.see('Projects');
  expect(undated(backupOf(await app.stored()))).toEqual(undated(backup));
});

const changed = (parts) => JSON.stringify({ ...sample, ...parts });

test.each(
  [
    [/is empty/, ''],
    [/not a Neon Sign Workshop backup/, '{"songs":[]}'],
    [/newer version/, changed({ schemaVersion: 2 })],
    [/not UTF-8/, Buffer.from(changed(), 'latin1')],
    [/over 64 MiB/, '{}', { reportedSize: null, realSize: 2 ** 26 + 1 }],
    [
      /Tube 2, “Ruby Red”: it repeats the id/,
      changed({ tubes: [sample.tubes[0], sample.tubes[0]] }),
    ],
    [/Segment 1, “Shaft”: it refers to a tube/, changed({ tubes: [] })],
    [/length must be 0.1–100 ft/, changed({ segments: [{ ...sample.segments[0], lengthFt: 0 }] })],
  ].map(([cause, contents, details]) => ({ cause, contents, details })),
)('an import is refused: $cause', async ({ cause, contents, details }) => {
  await app.launchOn(documents);
  await app.open('Settings');
  await app.importFile(contents, details);
  await app.see(cause);
  expect(phone.storage.documents()).toEqual(documents);
});

const { segments, ...withPageMissing } = documents;

test.each([
  ['a damaged page', { ...documents, segments: segments.slice(0, 90) }],
  ['a missing page', withPageMissing],
  ['a newer version', { ...documents, format: '{"version":2}' }],
])('%s reaches the recovery screen and overwrites nothing', async (name, stored) => {
  await app.launchOn(stored);
  await app.see('Your records could not be read');
  await app.tap('Retry');
  const { text } = await app.exportFile('Export readable data');
  expect(JSON.parse(text).documents).toEqual(stored);
});
