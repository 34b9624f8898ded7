import { buildBackup, prepareImport, replaceWorkshop } from '../src/redux/commands/backup';
import { openWorkshop } from '../src/redux/commands/workshop';
import { listsOf } from '../src/redux/storage/lookup';
import { createStore } from '../src/redux/store';
import { documentsOf } from './generator';
import { createMemoryFolder } from './memoryFolder';
import { createMemoryStorage, recordsIn } from './memoryStorage';

export const SMALL_PAGES = { pageCharacters: 700 };
export const NOW = '2027-01-05T12:00:00.000Z';

/** The project form's list of transformers, for a sign with one that is left as it was. */
export const ONE_TRANSFORMER = [{ was: 1, feeds: [1] }];

/** The real store and repository without screens, on pages small enough to split. */
export async function launch(documents, { newId, ...options } = {}) {
  const storage = createMemoryStorage(documents);
  const { dispatch, getState } = createStore(
    {
      openStorage: () => storage,
      folder: createMemoryFolder(),
      newId: newId ?? (() => `new ${++app.idsMade}`),
      clock: () => new Date(NOW),
    },
    { ...SMALL_PAGES, ...options },
  );
  const app = {
    ...{ storage, dispatch, getState, idsMade: 0 },
    shown: () => listsOf(getState().workshop),
    stored: () => recordsIn(storage.documents()),
  };
  await dispatch(openWorkshop());
  storage.calls.length = 0;
  return app;
}

export const launchWith = async (records) => launch(documentsOf(records, SMALL_PAGES));

export const importText = (text) => async (dispatch) =>
  dispatch(replaceWorkshop(await dispatch(prepareImport(text))));

export const exported = async (app) => [...(await app.dispatch(buildBackup())).pieces].join('');
