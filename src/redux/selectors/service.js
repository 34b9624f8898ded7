import { joinParts } from '../rules/format/text';
import { tubeName } from '../rules/trade/library';
import { newestEntryFirst } from '../rules/trade/order';
import { filterEntries, isOpenLeak, lastGaugeUnit } from '../rules/trade/service';
import { list, where } from '../storage/lookup';
import { selectProjectTitle } from './families';
import { createSortedView } from './sortedView';
import { createCounter, createSelector, selectRecord, selectSettings } from './workshop';

const entriesInOrder = createSortedView(newestEntryFirst);

export const selectOpenLeakCount = createCounter('serviceEntries', isOpenLeak);

export const selectServiceLog = createSelector(
  [(state) => entriesInOrder(state.workshop.serviceEntries), (state, filters) => filters],
  filterEntries,
);

export const selectEntryCountOfTube = (state, id) =>
  where(state.workshop, 'serviceEntries', 'tubeId', id).length;

export const selectLastGaugeUnit = (state) =>
  lastGaugeUnit(list(state.workshop, 'serviceEntries')) ?? selectSettings(state).pressureUnit;

/** What an entry is about, in words. */
export function selectSubject(
  state,
  { projectId, segmentId, tubeId, formerSubject },
  hidesProject,
) {
  const project = !hidesProject && selectRecord(state, 'projects', projectId);
  const tube = selectRecord(state, 'tubes', tubeId);
  return joinParts(
    project && selectProjectTitle(state, project),
    selectRecord(state, 'segments', segmentId)?.label,
    formerSubject && `${formerSubject} (deleted)`,
    tube && tubeName(tube),
  );
}
