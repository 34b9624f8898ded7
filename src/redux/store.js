import { configureStore } from '@reduxjs/toolkit';
import { createDatabase } from './storage/database';
import { createRepository } from './storage/repository';
import { createSafetyCopies } from './storage/safetyCopies';
import { copiesChanged, workshopReducer } from './workshopSlice';

/** All that comes from outside: databases by name, the copies' folder, record ids and the time. */
export function createStore({ openStorage, folder, newId, clock = () => new Date() }, limits) {
  const report = (news) => store.dispatch(copiesChanged(news));
  const copies = createSafetyCopies({ folder, clock, report });
  const database = createDatabase(openStorage, folder);
  const repository = createRepository({ database, copies, clock }, limits);
  const store = configureStore({
    reducer: workshopReducer,
    devTools: false,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: { repository, copies, newId, clock } },
        // Both walk the whole state on every action, which is too slow even in development.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  return store;
}
