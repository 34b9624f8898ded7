import { generateRecords } from '../testing/generator';
import { driveBrowser } from './browserDriver';

const app = driveBrowser();

async function expectRestoreAfter(request) {
  await app.launch(generateRecords({ projects: 200 }));
  await app.open('Settings');
  const before = JSON.parse((await app.exportFile()).text);
  await app.tap('Safety copies');
  await app.see(/^200 projects/);
  await app.whileClosed(() =>
    app.page.evaluate(`new Promise((done) => (${request}.onsuccess = () => done()))`),
  );
  await app.tapEach('Restore latest copy', 'Replace everything');
  await app.see('Safety copy restored');
  await app.restart();
  await app.open('Settings');
  const after = JSON.parse((await app.exportFile()).text);
  expect(after).toEqual({ ...before, exportedAt: after.exportedAt });
}

test('a deleted database comes back whole from the latest copy', () =>
  expectRestoreAfter('indexedDB.deleteDatabase("neon-sign-workshop")'));

test('so does one that will not open', async () => {
  await expectRestoreAfter('indexedDB.open("neon-sign-workshop", 7)');
  // Async Storage lets its own copy of the error go uncaught.
  expect(app.problems.splice(0).filter((problem) => !/version/i.test(problem))).toEqual([]);
});
