import { BACKUP_VERSION } from './export';
import { COLLECTIONS, COLLECTION_NAMES, LIST_NAMES, mapCollections } from '../records/collections';
import { canonicalInstant } from '../format/dates';
import { BACKUP_MAX_BYTES, NAME_MAX_CHARACTERS } from '../records/limits';
import { referenceProblem } from '../records/references';
import { refusal } from '../refusal';
import { createRecordChecker } from '../records/schemas';
import { capitalise, quoted, shorten } from '../format/text';

const NOT_A_BACKUP = 'This file is not a Neon Sign Workshop backup.';
const TOP_LEVEL_KEYS = ['schemaVersion', 'exportedAt', ...COLLECTION_NAMES];
const INSTANT_FIELDS = ['createdAt', 'updatedAt', 'performedAt'];
const PROBLEM_MAX_CHARACTERS = 200;

export const emptyFile = () => refusal('This file is empty.');

export const notUtf8 = () =>
  refusal('This file is not UTF-8 text. Save it as UTF-8 and try again.');

export function checkFileSize(bytes) {
  if (bytes > BACKUP_MAX_BYTES) throw refusal('This file is over 64 MiB, the limit for a backup.');
}

function parseJson(fileText) {
  // trim() also drops a byte-order mark.
  const text = fileText.trim();
  if (text === '') throw emptyFile();
  try {
    return JSON.parse(text);
  } catch {
    // UTF-16 without a byte-order mark decodes as UTF-8 with NULs between the letters.
    if (text.slice(0, 2).includes('\0')) throw notUtf8();
    if (!text.startsWith('{')) throw refusal(NOT_A_BACKUP);
    throw refusal('This file is cut off or damaged: it is not complete JSON.');
  }
}

function checkOutline(backup) {
  const version = backup?.schemaVersion;
  if (version == null || !LIST_NAMES.some((name) => name in backup)) throw refusal(NOT_A_BACKUP);
  if (Number.isInteger(version) && version > BACKUP_VERSION) {
    throw refusal(
      `This backup is from a newer version of the app (format ${version}). Update the app to import it.`,
    );
  }
  if (version !== BACKUP_VERSION) {
    throw refusal(`This backup’s schemaVersion must be the number ${BACKUP_VERSION}.`);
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

function recordRefusal(collection, index, record, problem) {
  const { noun, titleField } = COLLECTIONS[collection];
  const title = titleField && record?.[titleField];
  const place = collection === 'settings' ? noun : `${noun} ${index + 1}`;
  const named =
    typeof title === 'string' && title.trim()
      ? `, ${quoted(shorten(title, NAME_MAX_CHARACTERS))}`
      : '';
  return refusal(`${capitalise(place)}${named}: ${shorten(problem, PROBLEM_MAX_CHARACTERS)}`);
}

/**
 * Checks a backup's text and returns its records by collection, or refuses with the cause.
 * It yields the share done after each record, so that the caller can keep the screen alive.
 */
export function* checkBackup(text) {
  const backup = parseJson(text);
  checkOutline(backup);
  const records = mapCollections((name) => (name === 'settings' ? [backup[name]] : backup[name]));
  const total = COLLECTION_NAMES.reduce((sum, name) => sum + records[name].length, 0);
  const byKey = mapCollections(() => new Map());

  let done = 0;
  for (const name of COLLECTION_NAMES) {
    const problemWith = createRecordChecker(name);
    for (const [index, record] of records[name].entries()) {
      const problem = problemWith(record);
      if (problem) throw recordRefusal(name, index, record, problem);
      const key = COLLECTIONS[name].keyOf(record);
      if (byKey[name].has(key)) {
        const twin = `${COLLECTIONS[name].noun} ${records[name].indexOf(byKey[name].get(key)) + 1}`;
        const repeated = record.id ? 'the id' : 'the project and hardware';
        throw recordRefusal(name, index, record, `it repeats ${repeated} of ${twin}`);
      }
      byKey[name].set(key, record);
      for (const field of INSTANT_FIELDS) {
        if (record[field]) record[field] = canonicalInstant(record[field]);
      }
      yield ++done / total;
    }
  }

  const find = (name, key) => byKey[name].get(key);
  for (const name of LIST_NAMES) {
    records[name].forEach((record, index) => {
      const problem = referenceProblem(name, record, find);
      if (problem) throw recordRefusal(name, index, record, problem);
    });
  }
  return records;
}
