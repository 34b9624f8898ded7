import { fireEvent } from '@testing-library/react-native';
import documents from '../../../testing/fixtures/format-1/documents.json';
import sample from '../../../testing/fixtures/sample-backup.json';
import { phone } from '../../../testing/fakePhone';
import { app } from '../../../testing/phoneDriver';
import { aProject, anEntry, backupOf, recordsOf, undated } from '../../../testing/records';

async function openSettings() {
  await app.launch(recordsOf({ projects: [aProject('Arrow')] }));
  await app.open('Settings');
}

test('a backup with a byte-order mark and CRLF imports, and exports with the same records', async () => {
  await app.launch();
  await app.open('Settings');
  await app.importFile(`\ufeff${JSON.stringify(sample, null, 2).replace(/\n/g, '\r\n')}`);
  await app.tap('Replace everything');
  await app.see('Backup imported');
  expect(undated(JSON.parse((await app.exportFile()).text))).toEqual(undated(sample));
});

const changed = (parts) => JSON.stringify({ ...sample, ...parts });

test.each(
  [
    [/is empty/, ''],
    [/not a Neon Sign Workshop backup/, '{"songs":[]}'],
    [/newer version/, changed({ schemaVersion: 3 })],
    [/not UTF-8/, Buffer.from(changed(), 'latin1')],
    [/not UTF-8/, Buffer.from(`\ufeff${changed()}`, 'utf16le')],
    [/not a Neon Sign Workshop backup/, Buffer.from('ffd8ffe000104a464946', 'hex')],
    [/not a Neon Sign Workshop backup/, Buffer.from('%PDF-1.7\n%âãÏÓ\n1 0 obj', 'latin1')],
    [/not a Neon Sign Workshop backup/, '{\\rtf1\\ansi Quote}'],
    [/nested more than 16 levels/, `{"a":"\\\\","b":${'['.repeat(16)}`],
    [/cut off/, `{"a":"\\"${'['.repeat(16)}"`],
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
  const before = phone.storage.documents();
  await app.importFile(contents, details);
  await app.see(cause);
  expect(phone.storage.documents()).toEqual(before);
});

test('a cancelled import shows no error and changes nothing', async () => {
  await openSettings();
  const before = phone.storage.documents();
  await app.tap('Import backup');
  await app.seeNo('Nothing was imported');
  await app.see('Export backup');
  expect(phone.storage.documents()).toEqual(before);
});

test('an import on a full disk says so', async () => {
  await openSettings();
  phone.isDiskFull = true;
  await app.importFile(JSON.stringify(sample));
  await app.see(/^The file could not be opened. The phone’s storage may be full/);
  expect(globalThis.takeLogged()).toEqual([expect.stringContaining('could not be created')]);
});

test('an export to a full disk says so, and the next one is shared', async () => {
  await openSettings();
  phone.isDiskFull = true;
  await app.tap('Export backup');
  await app.see('Nothing was exported');
  expect(globalThis.takeLogged()).toEqual([expect.stringContaining('could not be created')]);
  await app.tap('Close');
  phone.isDiskFull = false;
  const { name, text } = await app.exportFile();
  expect(name).toMatch(/^neon-sign-workshop-2027-01-0[67]\.json$/);
  expect(JSON.parse(text).projects).toMatchObject([{ name: 'Arrow' }]);
});

test.each([
  ['Export backup', ['Export backup']],
  ['Export first', ['Import backup', 'Export first', 'Cancel']],
])('backing out of a share target after %s leaves the buttons working', async (name, taps) => {
  await openSettings();
  phone.fileToPick = { bytes: Buffer.from(JSON.stringify(sample)) };
  phone.cancelsShareTarget = true;
  await app.tapEach(...taps);
  await app.wait(2000);
  phone.cancelsShareTarget = false;
  phone.shared = [];
  expect(JSON.parse((await app.exportFile()).text).projects).toMatchObject([{ name: 'Arrow' }]);
});

test('two quick taps share one file', async () => {
  await openSettings();
  const button = app.control('Export backup');
  fireEvent.press(button);
  fireEvent.press(button);
  await app.wait();
  expect(phone.shared).toHaveLength(1);
});

async function openSettingsFromSearch() {
  await app.launch(recordsOf({ projects: [aProject('Zigzag')] }));
  await app.type('Search projects', 'zig');
  await app.open('Settings');
}

test('an import shows its projects, whatever was searched for before', async () => {
  await openSettingsFromSearch();
  await app.importFile(JSON.stringify(backupOf(recordsOf({ projects: [aProject('Arrow')] }))));
  await app.tapEach('Replace everything', 'Open menu', 'Projects');
  await app.see('Arrow');
});

test('Delete all data leaves no record, export or search behind', async () => {
  await openSettingsFromSearch();
  await app.exportFile();
  await app.tapEach('Delete all data', 'Delete everything', 'Open menu', 'Projects');
  await app.see('No active jobs yet');
  expect(phone.storage.documents()).toEqual({});
  expect([...phone.files.values()].filter(({ bytes }) => bytes)).toEqual([]);
});

test('the question shows how old the file is, what is newer, and any change of units', async () => {
  const projects = [aProject('Arrow'), aProject('Dart', { updatedAt: '2027-01-05T12:00:00.000Z' })];
  const serviceEntries = [anEntry('old'), anEntry('new', { createdAt: projects[1].updatedAt })];
  await app.launch(recordsOf({ projects, serviceEntries }));
  await app.tapEach('Open menu', 'Settings', 'mbar');
  await app.importFile(JSON.stringify(sample));
  await app.see(
    /^“backup” was made on Jan 4, 2027, 11:20\sAM\.\s+1 project here was changed after that\. Added since: 1 service entry\./,
  );
  await app.see(/The pressure unit changes from mbar to torr\.$/);
});

test.each(['Export backup', 'Save to device'])(
  '%s counts only if it goes through',
  async (label) => {
    await openSettings();
    phone.dismissesSheets = true;
    await app.tap(label);
    await app.see('No export yet');
    phone.dismissesSheets = false;
    expect(JSON.parse((await app.exportFile(label)).text).projects).toMatchObject([
      { name: 'Arrow' },
    ]);
    await app.see(/^Last export: Jan 6, 2027/);
  },
);

test('a change that no export holds is mentioned after 30 days, and can be put off', async () => {
  const isRemindedAfter = async (days) => {
    await app.wait(days * 86_400_000);
    return app.texts(/^No export for/).length > 0;
  };
  await app.openArrow();
  await app.tapEach('Archive', 'Back');
  expect([await isRemindedAfter(30), await isRemindedAfter(1)]).toEqual([false, true]);
  await app.tap('Put off for 30 days');
  await app.restart();
  expect([await isRemindedAfter(30), await isRemindedAfter(1)]).toEqual([false, true]);
  await app.exportFile('Export');
  expect(await isRemindedAfter(90)).toBe(false);
});
