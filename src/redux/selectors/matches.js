import { matching, searchTerms, searchTextOf } from '../rules/input/search';
import { describeHardware, describeSegment, describeTube } from '../rules/trade/descriptions';
import { selectHardware, selectTubes } from './library';
import { selectSegmentsOf } from './projectDetail';
import { createSelector, selectSettings } from './workshop';

/** A selector of the records whose description matches a query. */
function searchingDescriptions(selectAll, describe) {
  const selectTexts = createSelector([selectAll, selectSettings], (records, settings) =>
    records.map((record) => searchTextOf(...describe(record, settings))),
  );
  const selectMatches = createSelector(
    [
      (state, query, projectId) => selectAll(state, projectId),
      (state, query, projectId) => selectTexts(state, projectId),
      (state, query) => query,
    ],
    (records, texts, query) => matching(records, texts, searchTerms(query)),
    // A list, and a picker above it.
    { memoizeOptions: { maxSize: 2 } },
  );
  return (state, query, projectId) =>
    query ? selectMatches(state, query, projectId) : selectAll(state, projectId);
}

export const selectMatchingTubes = searchingDescriptions(selectTubes, describeTube);
export const selectMatchingHardware = searchingDescriptions(selectHardware, describeHardware);
export const selectMatchingSegments = searchingDescriptions(selectSegmentsOf, describeSegment);
