import { canonicalInstant, isInstant } from '../format/dates';
import { quoted, shorten } from '../format/text';
import { checkRecords } from '../records/check';
import { COLLECTION_NAMES, LIST_NAMES, mapCollections } from '../records/collections';
import { BACKUP_MAX_BYTES, NAME_MAX_CHARACTERS } from '../records/limits';
import { FORMAT_VERSION, upgradeRecords } from '../records/upgrade';
import { refusal } from '../refusal';
import { checkNesting } from './nesting';

const NOT_A_BACKUP = 'This file is not a Neon Sign Workshop backup.';
const NOT_UTF8 = 'This file is not UTF-8 text. Save it as UTF-8 and try again.';
const READABLE_DATA =
  'This file came from Export readable data. It holds what was left of a damaged database, for repair by hand, and is not a backup. Keep it, and restore a safety copy or import an earlier backup.';
const TOP_LEVEL_KEYS = ['schemaVersion', 'exportedAt', ...COLLECTION_NAMES];
const INSTANT_FIELDS = ['createdAt', 'updatedAt', 'performedAt'];

export const emptyFile = () => refusal('This file is empty.');

/** For a file that is not UTF-8 JSON. Only one that opens as a backup does is worth saving again. */
export const notUtf8Json = (start) =>
  refusal(/^[\s\0\ufffd]*\{[\s\0]*"/.test(start.slice(0, 100)) ? NOT_UTF8 : NOT_A_BACKUP);

export function checkFileSize(bytes) {
  if (bytes > BACKUP_MAX_BYTES) throw refusal('This file is over 64 MiB, the limit for a backup.');
}

function* parseJson(fileText) {
  // trim() also drops a byte-order mark. It copies the whole text, so only if there is need.
  const text = /^\s/.test(fileText.charAt(0)) ? fileText.trim() : fileText;
  if (text === '') throw emptyFile();
  yield* checkNesting(text);
  // A brace alone is not enough: RTF opens with one, and so does UTF-16 read as UTF-8.
  if (!/^\{\s*("|$)/.test(text)) throw notUtf8Json(text);
  try {
    return JSON.parse(text);
  } catch {
    throw refusal('This file is cut off or damaged: it is not complete JSON.');
  }
}

function checkOutline(backup) {
  if (backup.documents && backup.unreadableKeys) throw refusal(READABLE_DATA);
  const version = backup.schemaVersion;
  if (version == null || !LIST_NAMES.some((name) => name in backup)) throw refusal(NOT_A_BACKUP);
  if (!Number.isInteger(version) || version < 1) {
    throw refusal(`This backup’s schemaVersion must be a number from 1 to ${FORMAT_VERSION}.`);
  }
  if (version > FORMAT_VERSION) {
    throw refusal(
      `This backup is from a newer version of the app (format ${version}). Update the app to import it.`,
    );
  }
  const missing = LIST_NAMES.find((name) => !Array.isArray(backup[name]));
  if (missing) throw refusal(`This backup has no ${quoted(missing)} list.`);
  if (backup.settings == null) throw refusal(`This backup has no ${quoted('settings')}.`);
  const unknown = Object.keys(backup).find((key) => !TOP_LEVEL_KEYS.includes(key));
  if (unknown !== undefined) {
    const part = quoted(shorten(unknown, NAME_MAX_CHARACTERS));
    throw refusal(`This backup has a part that this app does not know: ${part}.`);
  }
}

/** In small steps, turns a file's text into { records, exportedAt }, or refuses with the cause. */
export function* checkBackup(text) {
  const backup = yield* parseJson(text);
  checkOutline(backup);
  const records = mapCollections((name) => (name === 'settings' ? [backup[name]] : backup[name]));
  yield* checkRecords(records);
  for (const name of LIST_NAMES) {
    for (const record of records[name]) {
      for (const field of INSTANT_FIELDS) record[field] &&= canonicalInstant(record[field]);
      yield;
    }
  }
  const isDated = typeof backup.exportedAt === 'string' && isInstant(backup.exportedAt);
  return {
    records: yield* upgradeRecords(records, backup.schemaVersion),
    exportedAt: isDated ? canonicalInstant(backup.exportedAt) : null,
  };
}
