import { buildBackup, openWorkshop } from '../src/redux/commands/workshop';
import { createRepository } from '../src/redux/storage/repository';
import { createStore } from '../src/redux/store';
import { createRandom } from './generator';
import { createMemoryStorage, listsOf } from './memoryStorage';

export const SMALL_PAGES = { pageCharacters: 700 };
export const NOW = '2027-01-05T12:00:00.000Z';

/** The real store and repository without screens, on pages small enough to split. */
export async function launch(documents, { newId = createRandom(99).id, ...options } = {}) {
  const storage = createMemoryStorage(documents);
  const repository = createRepository(storage, { ...SMALL_PAGES, ...options });
  const { dispatch, getState } = createStore({ repository, newId, clock: () => new Date(NOW) });
  await dispatch(openWorkshop());
  return { storage, dispatch, getState, shown: () => listsOf(getState().workshop) };
}

export const exported = async (app) => [...(await app.dispatch(buildBackup())).pieces].join('');
