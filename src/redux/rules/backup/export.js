import { LIST_NAMES } from '../records/collections';
import { localDay } from '../format/dates';

export const BACKUP_VERSION = 1;

const RECORDS_PER_PIECE = 1000;

export const backupFileName = (now) => `neon-sign-workshop-${localDay(now)}.json`;
export const rescueFileName = (now) => `neon-sign-workshop-readable-data-${localDay(now)}.json`;

/** A backup's text, in pieces, so that a large one is never held in memory whole. */
export function* backupPieces(lists, settings, now) {
  yield `{"schemaVersion":${BACKUP_VERSION},"exportedAt":"${now.toISOString()}"`;
  for (const name of LIST_NAMES) {
    yield `,"${name}":[`;
    for (let start = 0; start < lists[name].length; start += RECORDS_PER_PIECE) {
      const records = JSON.stringify(lists[name].slice(start, start + RECORDS_PER_PIECE));
      yield (start > 0 ? ',' : '') + records.slice(1, -1);
    }
    yield ']';
  }
  yield `,"settings":${JSON.stringify(settings)}}`;
}
