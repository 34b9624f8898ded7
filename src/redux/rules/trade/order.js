import { cachedByIdentity } from '../cache';
import { localDay } from '../format/dates';
import { fold } from '../input/search';
import { compareText } from '../format/text';

// Every order ends on the id, so that no two records tie.

const newestCreated = (a, b) => compareText(b.createdAt, a.createdAt) || compareText(a.id, b.id);

const undatedThenSoonest = (a, b) =>
  compareText(a.installDate ?? '', b.installDate ?? '') || newestCreated(a, b);

const finishedOn = (project) => project.installDate ?? localDay(new Date(project.createdAt));

const newestFinished = (a, b) => compareText(finishedOn(b), finishedOn(a)) || newestCreated(a, b);

export const PROJECT_ORDER = {
  active: undatedThenSoonest,
  installed: newestFinished,
  archived: newestFinished,
};

export const newestProjectFirst = newestCreated;

export const newestEntryFirst = (a, b) =>
  compareText(b.performedAt, a.performedAt) || compareText(a.id, b.id);

// Whole parts are padded, so that 6 kV comes before 12 kV.
const sortKeyOf = (text) =>
  fold(text).replace(/(\d+)(\.\d+)?/g, (all, whole, rest = '') => whole.padStart(12, '0') + rest);

function alphabeticallyBy(field) {
  const keyOf = cachedByIdentity((record) => sortKeyOf(record[field]));
  return (a, b) => compareText(keyOf(a), keyOf(b));
}

const byColour = alphabeticallyBy('colorCode');
const byName = alphabeticallyBy('name');

export const tubeOrder = (a, b) =>
  byColour(a, b) || a.diameterMm - b.diameterMm || newestCreated(a, b);

export const hardwareOrder = (a, b) => byName(a, b) || compareText(a.id, b.id);
