import { configureStore } from '@reduxjs/toolkit';
import { workshopReducer } from './workshopSlice';

/** `newId` makes a record id and `clock` gives the time; commands get both from here. */
export const createStore = ({ repository, newId, clock = () => new Date() }) =>
  configureStore({
    reducer: workshopReducer,
    devTools: false,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: { repository, newId, clock } },
        // Both walk the whole state on every action, which is too slow even in development.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
