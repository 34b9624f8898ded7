import { cachedByIdentity } from '../rules/cache';
import { excerptOf, matching, searchTerms, searchTextOf } from '../rules/input/search';
import { STATUS_NAMES } from '../rules/records/vocabulary';
import { projectOrderFor } from '../rules/trade/order';
import { circuitsOf, headlineOf } from '../rules/trade/power';
import { inLayoutOrder } from '../rules/trade/segments';
import { swatchOf } from '../rules/trade/swatches';
import { flatten, get, where } from '../storage/lookup';
import { createSortedView } from './sortedView';
import { createCounter, createSelector } from './workshop';

const perStatus = (make) =>
  Object.fromEntries(
    STATUS_NAMES.map((status) => [status, make(status, (project) => project.status === status)]),
  );

const views = perStatus((status, hasIt) => createSortedView(projectOrderFor(status), hasIt));
const counters = perStatus((status, hasIt) => createCounter('projects', hasIt));

const searchTextFor = cachedByIdentity(({ name, clientLocation, notes }) =>
  searchTextOf(name, clientLocation, notes),
);
const searchTextsFor = cachedByIdentity((projects) => projects.map(searchTextFor));

/** Each status's matches, or null if the query has no words. */
const selectMatches = createSelector(
  [(state) => state.workshop.projects, (state, query) => query],
  (pages, query) => {
    const terms = searchTerms(query);
    if (terms.length === 0) return null;
    return perStatus((status) => {
      const projects = views[status](pages);
      return matching(projects, searchTextsFor(projects), terms);
    });
  },
  // The list, and a picker above it.
  { memoizeOptions: { maxSize: 2 } },
);

export const selectStatusCount = (state, status, query) =>
  (query ? selectMatches(state, query)?.[status].length : null) ?? counters[status](state);

/** The tab's projects and, only while searching, the matches in the other tabs. */
export const selectProjectList = createSelector(
  [
    (state, tab) => views[tab](state.workshop.projects),
    (state, tab) => tab,
    (state, tab, query) => selectMatches(state, query),
  ],
  (all, tab, matches) => ({
    inTab: matches?.[tab] ?? all,
    elsewhere: matches && flatten(Object.values({ ...matches, [tab]: [] })),
  }),
);

export const selectMatchingProjects = createSelector(
  [(state) => state.workshop.projects, (state, query) => selectMatches(state, query)],
  (pages, matches) => flatten(STATUS_NAMES.map((name) => matches?.[name] ?? views[name](pages))),
);

/** The words of a project's notes that a search found it by, or ''. */
export const matchedNotes = ({ name, clientLocation, notes }, query) =>
  query && notes ? excerptOf(notes, searchTerms(query), searchTextOf(name, clientLocation)) : '';

// A change to a segment renews its project's record, so only the tubes need watching besides.
const summariesWith = cachedByIdentity(() => new WeakMap());

/** What a project's row shows of its power and its glass. */
export function selectRowSummary({ workshop }, project) {
  const summaries = summariesWith(workshop.tubes);
  if (!summaries.has(project)) {
    const segments = inLayoutOrder(where(workshop, 'segments', 'projectId', project.id));
    const circuits = circuitsOf({ project, segments });
    const tubeIds = [...new Set(segments.flatMap(({ tubeId }) => tubeId ?? []))];
    summaries.set(project, {
      headline: headlineOf(circuits),
      warnings: [...new Set(circuits.flatMap(({ warnings }) => warnings))],
      swatches: [...new Set(tubeIds.map((id) => swatchOf(get(workshop, 'tubes', id))))],
    });
  }
  return summaries.get(project);
}
