import { cachedByIdentity } from '../rules/cache';
import { COLLECTIONS, mapCollections } from '../rules/records/collections';
import { groupBy } from '../rules/records/grouping';

// A workshop holds each collection as an array of pages, and a page is never changed in place.
// So an index is built for a page when it is first needed, and outlives every save to other pages.

const indexers = new Map();

function indexerFor(id, build) {
  if (!indexers.has(id)) indexers.set(id, cachedByIdentity(build));
  return indexers.get(id);
}

const keyIndexer = (collection) =>
  indexerFor(collection, (page) => {
    const { keyOf } = COLLECTIONS[collection];
    const slots = new Map();
    for (let slot = 0; slot < page.length; slot++) slots.set(keyOf(page[slot]), slot);
    return slots;
  });

export const flatten = (pages) => [].concat(...pages);

/** The page number and slot of a record, or undefined. */
export function locate(workshop, collection, key) {
  const slotsOf = keyIndexer(collection);
  const pages = workshop[collection];
  for (let page = pages.length - 1; page >= 0; page--) {
    const slot = slotsOf(pages[page]).get(key);
    if (slot !== undefined) return { page, slot };
  }
  return undefined;
}

export function get(workshop, collection, key) {
  const place = key == null ? undefined : locate(workshop, collection, key);
  return place && workshop[collection][place.page][place.slot];
}

export const list = (workshop, collection) => flatten(workshop[collection]);

export function where(workshop, collection, field, value) {
  const groupsOf = indexerFor(`${collection}.${field}`, (page) => groupBy(page, field));
  let found = [];
  for (const page of workshop[collection]) {
    const group = groupsOf(page).get(value);
    if (group) found = found.concat(group);
  }
  return found;
}

/** Reads a workshop as a transaction does, for the rules that take either. */
export const readerOf = (workshop) => ({
  get: (collection, key) => get(workshop, collection, key),
  where: (collection, field, value) => where(workshop, collection, field, value),
});

export const listsOf = (workshop) => mapCollections((name) => list(workshop, name));

export const countsOf = (workshop) =>
  mapCollections((name) => workshop[name].reduce((sum, page) => sum + page.length, 0));
