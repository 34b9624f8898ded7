import { cachedByIdentity } from '../rules/cache';
import { groupBy } from '../rules/records/grouping';
import { ratingKey, ratingUsesIn, recordedMaximums, suggestRatings } from '../rules/trade/ratings';
import { flatten, readerOf } from '../storage/lookup';
import { selectProjectTitle } from './families';

const usesOn = cachedByIdentity((page) => groupBy(ratingUsesIn(page), 'rating'));

const usesOf = ({ workshop }, key) =>
  flatten(workshop.projects.map((page) => usesOn(page).get(key) ?? []));

export function selectSuggestedRatings(state) {
  const keys = new Set(state.workshop.projects.flatMap((page) => [...usesOn(page).keys()]));
  return suggestRatings(Array.from(keys, (key) => usesOf(state, key)));
}

/** What other projects have recorded as the maximum footage for a rating. */
export function selectRecordedMaximums(state, rating, ownId) {
  const uses = usesOf(state, ratingKey(rating)).filter(({ project }) => project.id !== ownId);
  return recordedMaximums(readerOf(state.workshop), uses).map((recorded) => ({
    ...recorded,
    title: selectProjectTitle(state, recorded.project),
  }));
}
