import documents from '../../../testing/fixtures/format-1/documents.json';
import { phone } from '../../../testing/fakePhone';
import { app } from '../../../testing/phoneDriver';
import { aProject, recordsOf } from '../../../testing/records';

const { segments, ...withPageMissing } = documents;

test.each([
  ['a damaged page', { ...documents, segments: segments.slice(0, 90) }],
  ['a missing page', withPageMissing],
  ['a newer version', { ...documents, format: '{"version":3}' }],
])('%s reaches the recovery screen and overwrites nothing', async (name, stored) => {
  await app.launchOn(stored);
  await app.see('Your records could not be read');
  await app.tap('Retry');
  const { text } = await app.exportFile('Export readable data');
  expect(JSON.parse(text).documents).toEqual(stored);
});

test('a screen that throws shows a way back, and the records can still be exported', async () => {
  // The launch check lets this through, and the project's screen cannot draw it.
  await app.launch(recordsOf({ projects: [aProject('Arrow', { notes: { not: 'text' } })] }));
  const before = phone.storage.documents();
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  await app.tap('Arrow');
  await app.see('This screen could not be shown');
  expect(logged).toHaveBeenCalled();

  await app.tap('Export backup');
  expect(JSON.parse((await app.exportFile('Export anyway')).text).projects).toMatchObject([
    { name: 'Arrow' },
  ]);
  await app.tap('Back to projects');
  await app.see('Arrow');
  expect(phone.storage.documents()).toMatchObject(before);
});

test('Delete all data on the crash screen opens the project list', async () => {
  await app.openArrow({ notes: { not: 'text' } });
  await app.tapEach('Delete all data', 'Delete everything');
  await app.see('No active jobs yet');
  globalThis.takeLogged();
});

test('a Retry that works takes the failure away', async () => {
  await app.launchOn(withPageMissing);
  await app.tap('Retry');
  await app.see('The records still cannot be read.');
  phone.storage.values.set('segments', segments);
  await app.tap('Retry');
  expect(app.texts(/^(Golden Bakery blade|The records still.*)$/)).toEqual(['Golden Bakery blade']);
});
