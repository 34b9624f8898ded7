import { buildBackup, openWorkshop } from '../src/redux/commands/workshop';
import { createRepository } from '../src/redux/storage/repository';
import { createStore } from '../src/redux/store';
import { documentsOf } from './generator';
import { createMemoryStorage, listsOf, recordsIn } from './memoryStorage';

export const SMALL_PAGES = { pageCharacters: 700 };
export const NOW = '2027-01-05T12:00:00.000Z';

/** The real store and repository without screens, on pages small enough to split. */
export async function launch(documents, { newId, ...options } = {}) {
  const storage = createMemoryStorage(documents);
  const { dispatch, getState } = createStore({
    repository: createRepository(storage, { ...SMALL_PAGES, ...options }),
    newId: newId ?? (() => `new ${++app.idsMade}`),
    clock: () => new Date(NOW),
  });
  const app = {
    ...{ storage, dispatch, getState, idsMade: 0 },
    shown: () => listsOf(getState().workshop),
    stored: () => recordsIn(storage.documents()),
  };
  await dispatch(openWorkshop());
  storage.calls.length = 0;
  return app;
}

export const launchWith = async (records) => launch(await documentsOf(records, SMALL_PAGES));

export const exported = async (app) => [...(await app.dispatch(buildBackup())).pieces].join('');
