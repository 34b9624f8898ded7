import { describeHardware, describeSegment, describeTube } from '../rules/trade/descriptions';
import { matching, searchTextOf, searchWords, withUnitsJoined } from '../rules/input/search';
import { selectHardware, selectTubes } from './library';
import { selectSegmentsOf } from './projectDetail';
import { createSelector, selectSettings } from './workshop';

/** A selector of the records whose description holds every word of a query. */
function searchingDescriptions(selectAll, describe) {
  const selectTexts = createSelector([selectAll, selectSettings], (records, settings) =>
    records.map((record) => withUnitsJoined(searchTextOf(...describe(record, settings)))),
  );
  const selectMatches = createSelector(
    [
      (state, query, projectId) => selectAll(state, projectId),
      (state, query, projectId) => selectTexts(state, projectId),
      (state, query) => query,
    ],
    (records, texts, query) => matching(records, texts, searchWords(withUnitsJoined(query))),
  );
  return (state, query, projectId) =>
    query ? selectMatches(state, query, projectId) : selectAll(state, projectId);
}

export const selectTubeChoices = searchingDescriptions(selectTubes, describeTube);
export const selectHardwareChoices = searchingDescriptions(selectHardware, describeHardware);
export const selectSegmentChoices = searchingDescriptions(selectSegmentsOf, describeSegment);
