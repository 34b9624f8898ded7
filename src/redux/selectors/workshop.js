import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';
import { cachedByIdentity } from '../rules/cache';
import { DEFAULT_SETTINGS, SETTINGS_KEY } from '../rules/records/collections';
import { get, listsOf } from '../storage/lookup';

/** Remembers only the last result. The default memoiser would keep one for every search typed. */
export const createSelector = createSelectorCreator({
  memoize: lruMemoize,
  argsMemoize: lruMemoize,
});

export const selectWorkshop = (state) => state.workshop;
export const selectIsReady = (state) => state.workshop !== null;
export const selectReadProblem = (state) => state.readProblem;
export const selectPhoneNotes = (state) => state.phoneNotes;
export const selectCopies = (state) => state.copies;

export const selectRecord = (state, collection, key) => get(state.workshop, collection, key);

export const selectSettings = (state) =>
  selectRecord(state, 'settings', SETTINGS_KEY) ?? DEFAULT_SETTINGS;

/** The unit of the project's last new segment, unless the setting has changed since. */
export function selectLengthUnit(state, projectId) {
  const [last, { segmentEntryUnit }] = [state.lastLengthUnit, selectSettings(state)];
  const stillHolds = last && last.projectId === projectId && last.setting === segmentEntryUnit;
  return stillHolds ? last.unit : segmentEntryUnit;
}

export const selectLists = ({ workshop }) => workshop && listsOf(workshop);

/** A selector that counts a collection's matching records, recounting only pages that changed. */
export function createCounter(collection, matches) {
  const countOn = cachedByIdentity((page) => page.filter(matches).length);
  return (state) => state.workshop[collection].reduce((sum, page) => sum + countOn(page), 0);
}
