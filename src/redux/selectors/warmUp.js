import { COLLECTIONS, LIST_NAMES } from '../rules/collections';
import { locate, where } from '../storage/lookup';
import { prepareChoices } from './choices';
import { prepareLibrary } from './library';
import { prepareSearch, selectSuggestedRatings } from './projectList';
import { prepareLog } from './service';

// Records are looked up by what they refer to, and projects by rating too.
const lookedUpBy = (collection) => [
  ...Object.keys(COLLECTIONS[collection].references),
  ...(collection === 'projects' ? ['transformerKv'] : []),
];

/** Builds, a page at a step, the indexes and orders that would otherwise delay a first tap. */
export function* warmUp(state) {
  const { workshop } = state;
  yield* prepareSearch(workshop.projects);
  for (const collection of LIST_NAMES) {
    for (const page of workshop[collection]) {
      const onePage = { [collection]: [page] };
      lookedUpBy(collection).forEach((field) => where(onePage, collection, field, ''));
      yield locate(onePage, collection, '');
    }
  }
  yield selectSuggestedRatings(state);
  yield* prepareLibrary(state);
  yield* prepareChoices(state);
  yield* prepareLog(workshop.serviceEntries);
}
