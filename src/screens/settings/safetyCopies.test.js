import documents from '../../../testing/fixtures/format-1/documents.json';
import { phone } from '../../../testing/fakePhone';
import { generateRecords } from '../../../testing/generator';
import { app } from '../../../testing/phoneDriver';
import { aProject, aSegment, backupOf, recordsOf } from '../../../testing/records';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;
const OLD_BACKUP = JSON.stringify(backupOf(recordsOf({ projects: [aProject('Old')] })));

const copyFiles = () => [...phone.files].filter(([path]) => /\/copy-.*json$/.test(path));
const copiedNames = () => copyFiles().map(([, { bytes }]) => JSON.parse(bytes).projects[0].name);

async function rename(name) {
  await app.tap('Edit');
  await app.type('Name', name);
  await app.tap('Save');
}

test('a change is copied after ten quiet seconds, at most every five minutes', async () => {
  await app.openArrow();
  expect(copiedNames()).toEqual(['Arrow']);
  await rename('Dart');
  await app.wait(4 * MINUTE);
  expect(copiedNames()).toEqual(['Arrow']);
  await app.wait(10 * MINUTE);
  await rename('Spear');
  await app.wait(9000);
  expect(copiedNames()).toEqual(['Arrow', 'Dart']);
  await app.wait(1000);
  expect(copiedNames()).toEqual(['Dart', 'Spear']);
});

test('leaving the app and launching it each copy a change, and only a change', async () => {
  await app.openArrow();
  await rename('Dart');
  await app.leave();
  await app.leave();
  await app.restart();
  expect(copiedNames()).toEqual(['Arrow', 'Dart']);
  await app.tap('Dart');
  await rename('Spear');
  await app.restart();
  expect(copiedNames()).toEqual(['Dart', 'Spear']);
});

test('a copy that fails shows in Settings, and is tried again', async () => {
  await app.openArrow();
  await rename('Dart');
  phone.isDiskFull = true;
  await app.leave();
  await app.tapEach('Back', 'Open menu', 'Settings');
  await app.see('The last safety copy failed');
  expect(globalThis.takeLogged()).toEqual([expect.stringContaining('ENOSPC')]);
  phone.isDiskFull = false;
  await app.wait(5 * MINUTE);
  await app.seeNo('The last safety copy failed');
  expect(copiedNames()).toEqual(['Arrow', 'Dart']);
});

test('a slow copy holds up no save, and Delete all data cancels it', async () => {
  await app.openArrow();
  await rename('Dart');
  phone.failFileCallWhen = (method) =>
    method === 'appendFile' && new Promise((resolve) => setTimeout(resolve, MINUTE));
  await app.leave();
  await rename('Spear');
  expect((await app.stored()).projects).toMatchObject([{ name: 'Spear' }]);
  await app.tapEach('Back', 'Open menu', 'Settings', 'Delete all data');
  await app.see(/deletes the safety copies too/);
  await app.tap('Delete everything');
  await app.wait(10 * MINUTE);
  await app.restart();
  await app.see('No active jobs yet');
  expect([...phone.files.values()].filter(({ bytes }) => bytes)).toEqual([]);
});

test('a full disk drops a daily copy before it lets a save fail', async () => {
  await app.openArrow();
  for (const name of ['Dart', 'Spear']) {
    await app.wait(DAY);
    await rename(name);
  }
  await app.wait(MINUTE);
  expect(copiedNames()).toEqual(['Arrow', 'Dart', 'Spear']);
  phone.storage.failWhen = () => copyFiles().length > 2;
  await rename('Lance');
  expect((await app.stored()).projects).toMatchObject([{ name: 'Lance' }]);
  expect(copiedNames()).toEqual(['Dart', 'Spear']);
});

test('a wrong value is named in Settings and before an export, and stops pruning', async () => {
  await app.openArrow({}, { segments: [aSegment('Arrow', 'Tail', { lengthFt: 400 })] });
  for (const name of ['Dart', 'Spear']) {
    await rename(name);
    await app.leave();
  }
  expect(copiedNames()).toEqual(['Arrow', 'Dart', 'Spear']);
  await app.tapEach('Back', 'Open menu', 'Settings');
  await app.see(/^Segment 1, “Tail”: length must be 0.1–100 ft\. Older copies are kept/);
  await app.tap('Export backup');
  await app.see('Import would refuse this backup');
  expect(phone.shared).toEqual([]);
});

test('a value that goes wrong between launches stops pruning on the same day', async () => {
  await app.openArrow({}, { segments: [aSegment('Arrow', 'Tail', { lengthFt: 100 })] });
  const { values } = phone.storage;
  values.set('segments', values.get('segments').replace(':100', ':400'));
  await app.restart();
  await app.tap('Arrow');
  for (const name of ['Dart', 'Spear']) {
    await rename(name);
    await app.leave();
  }
  expect(copiedNames()).toEqual(['Arrow', 'Dart', 'Spear']);
});

test('a copy that is written short is not kept', async () => {
  await app.openArrow();
  await rename('Dart');
  phone.failFileCallWhen = () => {
    for (const [path, file] of phone.files)
      if (path.endsWith('.tmp')) file.bytes = Buffer.from('{');
  };
  await app.leave();
  expect(copiedNames()).toEqual(['Arrow']);
  expect(globalThis.takeLogged()).toEqual([expect.stringContaining('cut short')]);
});

test('a restore that fails on a full disk costs no copy', async () => {
  await app.openArrow();
  for (const [name, wait] of [
    ['Dart', DAY],
    ['Spear', DAY],
    ['Lance', MINUTE],
  ]) {
    await app.wait(wait);
    await rename(name);
    await app.leave();
  }
  await app.tapEach('Back', 'Open menu', 'Settings', 'Safety copies');
  phone.storage.failWhen = (method) => method === 'setMany';
  await app.tapEach('Restore Jan 6', 'Replace everything');
  await app.see(/^Could not replace the records/);
  expect(copiedNames()).toEqual(['Arrow', 'Dart', 'Spear', 'Lance', 'Lance']);
  expect(globalThis.takeLogged()).toHaveLength(1);
});

test('a wrong import is undone from the list', async () => {
  await app.openArrow();
  await rename('Dart');
  await app.tapEach('Back', 'Open menu', 'Settings');
  await app.importFile(OLD_BACKUP);
  await app.tapEach('Replace everything', 'Safety copies');
  await app.see(/^Restore Jan 6, 2027, 12:00/);
  await app.see(/^1 project, 0 segments/);
  await app.tapEach('Before an import', 'Replace everything');
  expect((await app.stored()).projects).toMatchObject([{ name: 'Dart' }]);
  await app.see('Before a restore');
});

test('an import says so, before replacing anything, if its copy cannot be made', async () => {
  await app.openArrow();
  await app.tapEach('Back', 'Open menu', 'Settings');
  await app.importFile(OLD_BACKUP);
  phone.isDiskFull = true;
  await app.tap('Replace everything');
  await app.see('A safety copy could not be made');
  await app.tap('Cancel');
  expect((await app.stored()).projects).toMatchObject([{ name: 'Arrow' }]);
  expect(globalThis.takeLogged()).toHaveLength(1);
});

describe('recovery', () => {
  const restoreLatest = () => app.tapEach('Restore latest copy', 'Replace everything');

  test('a lost database comes back whole, from a copy too large to read at once', async () => {
    await app.launch(generateRecords({ projects: 260 }));
    const before = await app.stored();
    phone.storage.values.clear();
    await app.restart();
    await app.see(/^The database is empty/);
    await app.see(/^The latest safety copy is from\sJan 6, 2027/);
    await restoreLatest();
    expect(await app.stored()).toEqual(before);
  });

  test.each([
    ['cut short', (bytes) => bytes.subarray(0, 50)],
    ['zeroed', (bytes) => Buffer.alloc(bytes.length)],
  ])('a newest copy that is %s gives way to the one before', async (name, damage) => {
    await app.openArrow();
    await rename('Dart');
    await app.leave();
    const [, newest] = copyFiles().pop();
    newest.bytes = damage(newest.bytes);
    phone.storage.values.clear();
    await app.restart();
    await restoreLatest();
    await app.see('Arrow');
  });

  test('restored records are in no export, and the reminder says so in time', async () => {
    await app.openArrow();
    phone.storage.values.clear();
    await app.restart();
    await restoreLatest();
    await app.wait(31 * DAY);
    await app.see('No export for over 30 days');
  });

  test('what is readable in a damaged store is kept, and can be exported', async () => {
    await app.openArrow({}, { segments: [aSegment('Arrow', 'Tail')] });
    await rename('Dart');
    phone.storage.values.set('segments', '[]');
    await app.restart();
    await app.see(/“segments” is damaged/);
    await restoreLatest();
    await app.tapEach('Open menu', 'Settings', 'Safety copies');
    const { text } = await app.exportFile('Export');
    expect(JSON.parse(text).documents.projects).toContain('Dart');
    await app.tap('Back');
    await app.importFile(text);
    await app.see(/^This file came from Export readable data/);
  });

  test('a database that will not open is set aside for good', async () => {
    await app.openArrow();
    phone.storage.failWhen = () => true;
    await app.restart();
    await restoreLatest();
    await app.tap('Arrow');
    await rename('Dart');
    await app.restart();
    await app.see('Dart');
    await app.tapEach('Open menu', 'Settings', 'Delete all data', 'Delete everything');
    await app.restart();
    await app.see('No active jobs yet');
    expect(globalThis.takeLogged()).toEqual([expect.stringContaining('Could not read')]);
  });
});

describe('the upgrade from format 1', () => {
  const storedVersion = () => JSON.parse(phone.storage.documents().format).version;

  test('is one write, after a copy in format 1', async () => {
    await app.launchOn(documents, () => {
      phone.storage.failWhen = (method) => method === 'setMany' && copyFiles().length === 0;
    });
    expect(phone.storage.calls.filter((method) => method === 'setMany')).toHaveLength(1);
    expect(storedVersion()).toBe(2);
    expect(JSON.parse(copyFiles()[0][1].bytes).schemaVersion).toBe(1);
  });

  test('starts the wait for the export reminder', async () => {
    await app.launchOn(documents);
    await app.wait(31 * DAY);
    await app.see('No export for over 30 days');
  });

  test('leaves format 1 to open if it fails, and goes with the next save', async () => {
    await app.launchOn(documents, () => {
      phone.storage.failWhen = (method) => method === 'setMany';
    });
    expect(phone.storage.documents()).toEqual(documents);
    phone.storage.failWhen = null;
    await app.tap('Golden Bakery blade');
    await rename('Dart');
    expect(storedVersion()).toBe(2);
    await app.restart();
    await app.see('Dart');
  });
});
