import { cachedByIdentity } from '../rules/cache';
import { STATUS_NAMES } from '../rules/records/vocabulary';
import { PROJECT_ORDER } from '../rules/trade/order';
import { suggestRatings } from '../rules/trade/ratings';
import { matching, searchTextOf, searchWords } from '../rules/input/search';
import { flatten } from '../storage/lookup';
import { createSortedView } from './sortedView';
import { createCounter, createSelector } from './workshop';

const perStatus = (make) =>
  Object.fromEntries(
    STATUS_NAMES.map((status) => [status, make(status, (project) => project.status === status)]),
  );

const views = perStatus((status, hasStatus) => createSortedView(PROJECT_ORDER[status], hasStatus));
const counters = perStatus((status, hasStatus) => createCounter('projects', hasStatus));

const selectPages = (state) => state.workshop.projects;

export const selectStatusCount = (state, status) => counters[status](state);

const searchTextFor = cachedByIdentity((project) =>
  searchTextOf(project.name, project.clientLocation),
);
const searchTextsFor = cachedByIdentity((projects) => projects.map(searchTextFor));

function search(pages, status, words) {
  const projects = views[status](pages);
  return words.length > 0 ? matching(projects, searchTextsFor(projects), words) : projects;
}

/** The tab's projects and, while searching, the matches in the other tabs after them. */
export const selectProjectList = createSelector(
  [selectPages, (state, tab) => tab, (state, tab, query) => query],
  (pages, tab, query) => {
    const words = searchWords(query);
    const inTab = search(pages, tab, words);
    if (words.length === 0) return { projects: inTab, countInTab: inTab.length, isSearch: false };
    const elsewhere = STATUS_NAMES.filter((status) => status !== tab).map((status) =>
      search(pages, status, words),
    );
    return { projects: inTab.concat(...elsewhere), countInTab: inTab.length, isSearch: true };
  },
);

export const selectProjectChoices = createSelector(
  [selectPages, (state, query) => query],
  (pages, query) =>
    flatten(STATUS_NAMES.map((status) => search(pages, status, searchWords(query)))),
);

export const selectSuggestedRatings = createSelector([selectPages], (pages) =>
  suggestRatings(flatten(pages)),
);
