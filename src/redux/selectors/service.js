import { newestEntryFirst } from '../rules/trade/order';
import { filterEntries, isOpenLeak } from '../rules/trade/service';
import { where } from '../storage/lookup';
import { createSortedView } from './sortedView';
import { createCounter, createSelector } from './workshop';

const entriesInOrder = createSortedView(newestEntryFirst);

export const selectOpenLeakCount = createCounter('serviceEntries', isOpenLeak);

export const selectServiceLog = createSelector(
  [(state) => entriesInOrder(state.workshop.serviceEntries), (state, filters) => filters],
  filterEntries,
);

export const selectEntryCountFor = (state, field, id) =>
  where(state.workshop, 'serviceEntries', field, id).length;
