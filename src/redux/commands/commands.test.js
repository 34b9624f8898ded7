import { CASES, REFUSALS, START } from '../../../testing/commandCases';
import { inKeyOrder } from '../../../testing/records';
import { ONE_TRANSFORMER, launchWith } from '../../../testing/storeDriver';
import { changeStatus, saveProject, undoChange } from './projects';

async function expectRecords(app, records) {
  expect(inKeyOrder(await app.stored())).toEqual(inKeyOrder(records));
  expect(inKeyOrder(app.shown())).toEqual(inKeyOrder(records));
}

describe.each(Object.entries(CASES))('%s', (name, [command, changed]) => {
  test('gives its result in one write', async () => {
    const app = await launchWith(START);
    await app.dispatch(command);
    expect(app.storage.calls).toEqual(['setMany']);
    await expectRecords(app, { ...START, ...changed });
  });

  test('changes nothing when storage fails, and works on a retry', async () => {
    const app = await launchWith(START);
    app.storage.failWhen = () => true;
    await expect(app.dispatch(command)).rejects.toThrow('disk is full');
    await expectRecords(app, START);
    app.storage.failWhen = null;
    app.idsMade = 0;
    await app.dispatch(command);
    await expectRecords(app, { ...START, ...changed });
  });
});

test.each(Object.entries(REFUSALS))('%s is refused', async (name, [command, cause]) => {
  const app = await launchWith(START);
  await expect(app.dispatch(command)).rejects.toThrow(cause);
  await expectRecords(app, START);
});

test('Undo is refused after a later change to the date', async () => {
  const app = await launchWith(START);
  const change = await app.dispatch(changeStatus({ id: 'Arrow', status: 'installed' }));
  await app.dispatch(
    saveProject({
      id: 'Arrow',
      fields: { installDate: '2026-12-24', transformers: ONE_TRANSFORMER },
    }),
  );
  await expect(app.dispatch(undoChange(change))).rejects.toThrow('has changed since');
  expect(app.shown().projects[0]).toMatchObject({ status: 'installed', installDate: '2026-12-24' });
});
