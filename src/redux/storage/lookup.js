import { cachedByIdentity } from '../rules/cache';
import { COLLECTIONS, mapCollections } from '../rules/records/collections';
import { groupBy } from '../rules/records/grouping';

// A workshop holds each collection as an array of pages, and a page is never changed in place.
// So an index is built for a page when it is first needed, and outlives every save to other pages.

const slotsByPage = new WeakMap();

function slotsOn(page, keyOf) {
  let slots = slotsByPage.get(page);
  if (!slots) {
    slotsByPage.set(page, (slots = new Map()));
    for (let slot = 0; slot < page.length; slot++) slots.set(keyOf(page[slot]), slot);
  }
  return slots;
}

/** For a rewritten page whose records have all kept their slots. */
export const keepSlots = (page, rewritten) => slotsByPage.set(rewritten, slotsByPage.get(page));

const groupers = {};

export const flatten = (pages) => [].concat(...pages);

/** The page number and slot of a record, or undefined. */
export function locate(workshop, collection, key) {
  const { keyOf } = COLLECTIONS[collection];
  const pages = workshop[collection];
  for (let page = pages.length - 1; page >= 0; page--) {
    const slot = slotsOn(pages[page], keyOf).get(key);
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
  const groupsOf = (groupers[field] ??= cachedByIdentity((page) => groupBy(page, field)));
  let found = [];
  const pages = workshop[collection];
  for (let page = 0; page < pages.length; page++) {
    const group = groupsOf(pages[page]).get(value);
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
