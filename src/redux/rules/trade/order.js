import { cachedByIdentity } from '../cache';
import { localDay } from '../format/dates';
import { compareText } from '../format/text';
import { fold } from '../input/folding';

export const newestCreatedFirst = (a, b) =>
  compareText(b.createdAt, a.createdAt) || compareText(a.id, b.id);

const AFTER_EVERY_DAY = 'undated';

const soonestThenUndated = (a, b) =>
  compareText(a.installDate ?? AFTER_EVERY_DAY, b.installDate ?? AFTER_EVERY_DAY) ||
  newestCreatedFirst(a, b);

const dayCreated = cachedByIdentity((project) => localDay(new Date(project.createdAt)));

const newestFinished = (a, b) =>
  compareText(b.installDate ?? dayCreated(b), a.installDate ?? dayCreated(a)) ||
  newestCreatedFirst(a, b);

export const projectOrderFor = (status) =>
  status === 'active' ? soonestThenUndated : newestFinished;

/** Entries from format 1 can tie. Sort those from the end, so that the last stored comes first. */
export function newestEntryFirst(a, b) {
  if (a.performedAt > b.performedAt) return -1;
  return a.performedAt < b.performedAt ? 1 : compareText(b.createdAt ?? '', a.createdAt ?? '');
}

// Whole parts are padded, so that 6 kV comes before 12 kV.
export const sortKeyOf = (text) =>
  fold(text).replace(/(\d+)(\.\d+)?/g, (all, whole, rest = '') => whole.padStart(12, '0') + rest);

function alphabeticallyBy(field) {
  const keyOf = cachedByIdentity((record) => sortKeyOf(record[field]));
  return (a, b) => compareText(keyOf(a), keyOf(b));
}

const byColour = alphabeticallyBy('colorCode');
const byName = alphabeticallyBy('name');

export const tubeOrder = (a, b) =>
  byColour(a, b) || a.diameterMm - b.diameterMm || newestCreatedFirst(a, b);

export const hardwareOrder = (a, b) => byName(a, b) || compareText(a.id, b.id);
