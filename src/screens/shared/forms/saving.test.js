import { phone } from '../../../../testing/fakePhone';
import { app } from '../../../../testing/phoneDriver';

async function renameArrow() {
  await app.openArrow({ transformerKv: 9, transformerMa: 30 });
  await app.tap('Edit');
  await app.type('Name', 'Dart');
}

test.each([
  ['at once and close by is dropped', 250, 120, 9],
  ['at once but elsewhere counts', 250, 150, 6],
  ['close by but later counts', 320, 120, 6],
])('a tap that follows one in a dialog %s', async (name, gapMs, x, transformerKv) => {
  await renameArrow();
  await app.tap('Cancel');
  app.touch('Keep editing', [100, 100]);
  await app.wait(gapMs);
  app.touch('6 kV / 30 mA', [x, 100]);
  await app.wait();
  await app.tap('Save');
  expect((await app.stored()).projects).toMatchObject([{ name: 'Dart', transformerKv }]);
});

test('typing between two quick taps makes the second count', async () => {
  await app.openArrow();
  app.touch('Edit');
  await app.wait(50);
  await app.type('Name', 'Dart');
  await app.tap('Save');
  expect((await app.stored()).projects).toMatchObject([{ name: 'Dart' }]);
});

test('Cancel during a slow write offers no Discard', async () => {
  await renameArrow();
  phone.storage.delayMs = 3000;
  await app.tapEach('Save', 'Cancel');
  expect(app.texts('Discard')).toEqual([]);
  await app.wait(3000);
  await app.see('Dart');
  await app.seeNo('Edit project');
});

test('Cancel during a slow write that fails then asks', async () => {
  await renameArrow();
  Object.assign(phone.storage, { delayMs: 3000, failWhen: () => true });
  await app.tapEach('Save', 'Cancel');
  await app.wait(3000);
  await app.see('Discard your changes?');
  expect(globalThis.takeLogged()).toHaveLength(1);
});

test('storage that fails with room to spare is not called full', async () => {
  await app.openArrow();
  phone.storage.failWhen = () => {
    throw new Error('disk I/O error');
  };
  await app.tap('Archive');
  await app.see(/^Could not change the status, .* storage failed\. Try again\.$/);
  expect(globalThis.takeLogged()).toEqual([expect.stringContaining('disk I/O error')]);
});

test('a bug is logged, and is not blamed on storage', async () => {
  await renameArrow();
  jest.spyOn(Date.prototype, 'getFullYear').mockImplementationOnce(() => null.year);
  await app.tap('Save');
  await app.see('Could not save the project, so nothing was changed. This is a fault in the app.');
  expect(globalThis.takeLogged()).toEqual([expect.stringContaining('TypeError')]);
});
