import { COLLECTIONS, mapCollections } from '../rules/records/collections';
import { RECORDS_MAX_BYTES } from '../rules/records/limits';
import { FORMAT_VERSION, upgradeRecords } from '../rules/records/upgrade';
import { isDiskFull, refusal, throwStorageFailure } from '../rules/refusal';
import {
  FORMAT_KEY,
  PHONE_KEY,
  formatText,
  isPageKey,
  readDocuments,
  readPhoneNotes,
  readWhatIsLeft,
} from './documents';
import { draftOfRecords, draftWithChanges, emptyDraft } from './drafts';
import { inSlices } from './inSlices';
import { listsOf } from './lookup';
import { PAGE_CHARACTERS } from './pages';
import { createQueue } from './queue';
import { beginTransaction } from './transaction';

// Older Android allows 999 keys in a call.
const KEYS_PER_WRITE = 898;

/** The one way to the stored records. Calls take turns, and each changes everything or nothing. */
export function createRepository(
  { database, copies, clock },
  { pageCharacters = PAGE_CHARACTERS, maxRecordBytes = RECORDS_MAX_BYTES } = {},
) {
  const queued = createQueue();
  // A draft, with the `revision` of the last write. Null until the documents have been read whole.
  let saved = null;
  let phoneNotes = {};

  async function store(entries) {
    try {
      await database.storage.setMany(entries);
    } catch (error) {
      if (!isDiskFull(error) || !(await copies.makeRoom())) throw error;
      await store(entries);
    }
  }

  /** `isUnexported` starts the wait for the export reminder, unless it has started. */
  async function write({ unwritten, ...draft }, { put = store, isUnexported = true } = {}) {
    // From the clock, so that a new database does not repeat the revisions of a lost one.
    const next = { ...draft, revision: Math.max((saved?.revision ?? 0) + 1, clock().getTime()) };
    const entries = { ...unwritten, [FORMAT_KEY]: formatText(next) };
    const notes = { ...phoneNotes };
    if (isUnexported && !notes.unexportedSince) {
      notes.unexportedSince = clock().toISOString();
      entries[PHONE_KEY] = JSON.stringify(notes);
    }
    await put(entries).catch(throwStorageFailure);
    [saved, phoneNotes] = [next, notes];
  }

  async function commit(changes) {
    const draft = draftWithChanges(saved, changes, pageCharacters);
    if (draft.recordBytes > Math.max(maxRecordBytes, saved.recordBytes)) {
      throw refusal(
        'The workshop would pass 64 MiB, the most that a backup can restore. Export a backup, then delete old records.',
      );
    }
    await write(draft);
  }

  /** If the copy or the write fails, the upgraded pages go with the next save. */
  async function upgrade(stored) {
    const before = listsOf(stored.workshop);
    const after = await inSlices(upgradeRecords(before, stored.version));
    const changes = mapCollections((name) =>
      after[name]
        .filter((record, i) => record !== before[name][i])
        .map((record) => [COLLECTIONS[name].keyOf(record), record]),
    );
    saved = { ...draftWithChanges(stored, changes, pageCharacters), revision: stored.revision };
    if (await copies.take(stored, 'upgrade')) await write(saved).catch(() => {});
  }

  /** setMany cannot delete, so each old page that the entries do not cover is emptied. */
  async function overOldPages(entries) {
    const keys = (await database.storage.getAllKeys()).filter(isPageKey);
    return { ...Object.fromEntries(keys.map((key) => [key, '[]'])), ...entries };
  }

  // It drops no copy to make room, since that could be the one being restored.
  const storeInstead = async (entries) => database.storage.setMany(await overOldPages(entries));

  /** A database whose remains cannot be kept as a file is left as it is, and set aside. */
  async function storeOverDamage(entries) {
    try {
      const readable = await readWhatIsLeft(database.storage);
      if (readable) await copies.keepReadable(readable);
      await storeInstead(entries);
    } catch {
      await database.moveOn(entries);
    }
  }

  return {
    /** { workshop, revision } as last saved; null while the records cannot be read. */
    snapshot: () => saved,
    phoneNotes: () => phoneNotes,

    open: queued(async () => {
      saved = null;
      await database.find();
      const stored = await readDocuments(database.storage);
      phoneNotes = await readPhoneNotes(database.storage);
      if (!stored && (await copies.list()).length > 0) {
        throw refusal('The database is empty, though this phone has held records.');
      }
      if (stored?.version < FORMAT_VERSION) await upgrade(stored);
      else saved = stored ?? emptyDraft();
    }),

    /** Runs `command` with { get, where, save, delete } and writes its changes as one. */
    transact: queued(async (command) => {
      if (!saved) throw refusal('Nothing can be saved until the stored records can be read.');
      const transaction = beginTransaction(saved.workshop);
      const result = command(transaction.records);
      const changes = transaction.finish();
      if (Object.values(changes).some(({ size }) => size > 0)) await commit(changes);
      return result;
    }),

    notePhone: queued(async (changed) => {
      const notes = { ...phoneNotes, ...changed };
      await store({ [PHONE_KEY]: JSON.stringify(notes) }).catch(throwStorageFailure);
      phoneNotes = notes;
    }),

    /** A draft for replaceAll. Any refusal comes here, before the user is asked. */
    async draftReplacement(records) {
      const draft = await inSlices(draftOfRecords(records, pageCharacters));
      if (draft.recordBytes > maxRecordBytes) {
        throw refusal('These records would pass 64 MiB, the most that a backup can restore.');
      }
      if (saved && Object.keys(await overOldPages(draft.unwritten)).length > KEYS_PER_WRITE) {
        throw refusal(
          'This is too much to write in one step. Export a backup, delete all data, then import.',
        );
      }
      return draft;
    },

    replaceAll: queued((draft, isUnexported) =>
      write(draft, { put: saved ? storeInstead : storeOverDamage, isUnexported }),
    ),

    /** The copies go first, since an empty database beside one is not a fresh install. */
    clear: queued(async () => {
      await copies.deleteAll().catch(throwStorageFailure);
      await database.storage
        .clear()
        .catch((error) => (saved ? Promise.reject(error) : database.moveOn({})))
        .catch(throwStorageFailure);
      [saved, phoneNotes] = [emptyDraft(), {}];
      await database.clearThoseSetAside();
    }),

    /** Waits its turn, so that it never copies records that are being deleted. */
    settled: queued(() => saved),

    rescue: queued(() => readWhatIsLeft(database.storage).catch(() => null)),
  };
}
