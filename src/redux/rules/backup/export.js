import { daysBetween, localDay } from '../format/dates';
import { DEFAULT_SETTINGS, LIST_NAMES } from '../records/collections';
import { FORMAT_VERSION } from '../records/upgrade';

// Small enough for a phone to encode one within a frame.
const PIECE_CHARACTERS = 24_000;
const REMINDER_DAYS = 30;

export const backupFileName = (now) => `neon-sign-workshop-${localDay(now)}.json`;
export const rescueFileName = (now) => `neon-sign-workshop-readable-data-${localDay(now)}.json`;

/** The text of a backup of each collection's pages, in pieces, so that it is never held whole. */
export function* backupPieces(workshop, now, version = FORMAT_VERSION) {
  let piece = `{"schemaVersion":${version},"exportedAt":"${now.toISOString()}"`;
  for (const name of LIST_NAMES) {
    piece += `,"${name}":[`;
    let comma = '';
    for (const page of workshop[name]) {
      for (const record of page) {
        piece += comma + JSON.stringify(record);
        comma = ',';
        if (piece.length < PIECE_CHARACTERS) continue;
        yield piece;
        piece = '';
      }
    }
    piece += ']';
  }
  yield `${piece},"settings":${JSON.stringify(workshop.settings[0][0] ?? DEFAULT_SETTINGS)}}`;
}

/** Whether changes have gone unexported for long enough to say so. */
export function isExportOverdue({ unexportedSince, reminderPutOffAt }, today) {
  const isLongAgo = (instant) => daysBetween(localDay(new Date(instant)), today) > REMINDER_DAYS;
  return (
    Boolean(unexportedSince) &&
    isLongAgo(unexportedSince) &&
    (!reminderPutOffAt || isLongAgo(reminderPutOffAt))
  );
}
