import { daysBetween, localDay } from '../format/dates';
import { LIST_NAMES } from '../records/collections';

const QUIET_MS = 10_000;
const BETWEEN_COPIES_MS = 5 * 60_000;

const NEWEST_KEPT = 2;
const DAYS_KEPT = 7;
const DAYS_KEPT_AFTER_REPLACING = 30;
const MAX_BYTES = 200_000_000;

export const COPY_REASONS = {
  change: 'After changes',
  import: 'Before an import',
  restore: 'Before a restore',
  upgrade: 'Before a format upgrade',
  readable: 'Left from a damaged database',
};

// A copy's name says all that the list shows, so that no file is opened to draw it.
const NAME = /^copy-(\d+)_(\d+)_([a-z]+)_r(\d+)_([\d-]*)_(\d+)b(_checked)?\.json$/;

export function copyName({ sequence, takenAt, reason, revision = 0, counts, bytes, isChecked }) {
  const tally = counts ? LIST_NAMES.map((name) => counts[name]).join('-') : '';
  return `copy-${sequence}_${takenAt}_${reason}_r${revision}_${tally}_${bytes}b${isChecked ? '_checked' : ''}.json`;
}

function copyOf({ name, size }) {
  const [, sequence, takenAt, reason, revision, tally, bytes, checked] = NAME.exec(name);
  const counts = tally.split('-').map((count, i) => [LIST_NAMES[i], Number(count)]);
  return {
    name,
    reason,
    sequence: Number(sequence),
    takenAt: Number(takenAt),
    day: localDay(new Date(Number(takenAt))),
    revision: Number(revision),
    counts: Object.fromEntries(counts),
    bytes: Number(bytes),
    isChecked: Boolean(checked),
    isRestorable: reason !== 'readable' && size === Number(bytes),
  };
}

/** The copies among a folder's files, newest first. A clock can be set back, so not by time. */
export const copiesAmong = (files) =>
  files
    .filter(({ name }) => NAME.test(name))
    .map(copyOf)
    .sort((a, b) => b.sequence - a.sequence);

/** Why each copy is kept. The last two lists are oldest first, the order in which they may go. */
export function keptCopies(copies, today) {
  const whole = copies.filter((copy) => copy.isRestorable);
  const newest = whole.slice(0, NEWEST_KEPT);
  const beforeReplacing = copies.filter(
    (copy) =>
      copy.reason !== 'change' &&
      daysBetween(copy.day, today) <= DAYS_KEPT_AFTER_REPLACING &&
      !newest.includes(copy),
  );
  const daily = whole
    .filter((copy) => copy === whole.find(({ day }) => day === copy.day))
    .slice(0, DAYS_KEPT)
    .filter((copy) => !newest.includes(copy) && !beforeReplacing.includes(copy));
  return { newest, daily: daily.reverse(), beforeReplacing: beforeReplacing.reverse() };
}

export function copiesToDrop(copies, today) {
  const { newest, daily, beforeReplacing } = keptCopies(copies, today);
  const kept = [...daily, ...beforeReplacing, ...newest];
  const isTooMuch = () => kept.reduce((sum, { bytes }) => sum + bytes, 0) > MAX_BYTES;
  while (kept.length > newest.length && isTooMuch()) kept.shift();
  return copies.filter((copy) => !kept.includes(copy));
}

/** How long after a change its copy is due. */
export const delayBeforeCopy = (sinceLastCopyMs) =>
  Math.max(QUIET_MS, BETWEEN_COPIES_MS - Math.max(0, sinceLastCopyMs));
