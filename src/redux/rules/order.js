import { localDay } from './dates';
import { fold } from './search';
import { compareText } from './text';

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

const alphabetically = (a, b) => compareText(fold(a), fold(b));

export const tubeOrder = (a, b) =>
  alphabetically(a.colorCode, b.colorCode) || a.diameterMm - b.diameterMm || newestCreated(a, b);

export const hardwareOrder = (a, b) => alphabetically(a.name, b.name) || compareText(a.id, b.id);
