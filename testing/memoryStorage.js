import { utf8Length } from '../src/redux/rules/format/text';
import { readDocuments } from '../src/redux/storage/documents';
import { emptyDraft } from '../src/redux/storage/drafts';
import { listsOf } from '../src/redux/storage/lookup';

const ANDROID_VALUE_BYTES = 2 * 1024 * 1024;
const ANDROID_KEYS_PER_CALL = 999;

/**
 * AsyncStorage's calls over a Map, with Android's limits. Each call is whole or absent.
 * Set `failWhen(method, argument)` to fail calls; `calls` lists every call made.
 */
export function createMemoryStorage(documents = {}) {
  const values = new Map(Object.entries(documents));

  function checkKeys(keys) {
    if (keys.length > ANDROID_KEYS_PER_CALL) throw new Error('too many SQL variables');
  }

  function checkValue(value) {
    if (typeof value !== 'string') throw new TypeError('a value must be a string');
    const mayBeTooBig = value.length * 3 > ANDROID_VALUE_BYTES;
    if (mayBeTooBig && utf8Length(value) > ANDROID_VALUE_BYTES) {
      throw new Error('Row too big to fit into CursorWindow');
    }
  }

  const methods = {
    getItem: (key) => values.get(key) ?? null,
    getMany(keys) {
      checkKeys(keys);
      return Object.fromEntries(keys.map((key) => [key, values.get(key) ?? null]));
    },
    getAllKeys: () => [...values.keys()],
    setMany(entries) {
      checkKeys(Object.keys(entries));
      Object.values(entries).forEach(checkValue);
      Object.entries(entries).forEach(([key, value]) => values.set(key, value));
    },
    clear: () => values.clear(),
  };

  const storage = {
    values,
    calls: [],
    failWhen: null,
    delayMs: 0,
    documents: () => Object.fromEntries(values),
  };
  for (const [method, run] of Object.entries(methods)) {
    storage[method] = (argument) =>
      // A later tick, so that calls which are not queued really overlap.
      new Promise((go) => (storage.delayMs ? setTimeout(go, storage.delayMs) : go())).then(() => {
        storage.calls.push(method);
        if (storage.failWhen?.(method, argument)) throw new Error('database or disk is full');
        return run(argument);
      });
  }
  return storage;
}

/** The records that a launch would read from these documents. */
export const recordsIn = async (documents) =>
  listsOf(((await readDocuments(createMemoryStorage(documents))) ?? emptyDraft()).workshop);
