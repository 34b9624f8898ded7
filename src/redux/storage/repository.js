import { COLLECTION_NAMES, mapCollections } from '../rules/records/collections';
import { RECORDS_MAX_BYTES } from '../rules/records/limits';
import { refusal, throwStorageFailure } from '../rules/refusal';
import { totalsOf } from '../rules/trade/segments';
import { utf8Length } from '../rules/format/text';
import {
  FORMAT_KEY,
  KEYS_PER_WRITE,
  formatText,
  pageKey,
  readDocuments,
  readWhatIsLeft,
} from './documents';
import { groupBy, locate } from './lookup';
import { PAGE_CHARACTERS, packPages, rewritePages } from './pages';
import { beginTransaction } from './transaction';

const nothingStored = () => ({
  workshop: mapCollections(() => []),
  sizes: mapCollections(() => []),
  recordBytes: 0,
});

/** A record's share of a backup file, with its comma. */
const bytesOf = (record) => (record ? utf8Length(JSON.stringify(record)) + 1 : 0);

function withTotals({ projects, segments }) {
  const segmentsOf = groupBy(segments, 'projectId');
  return projects.map((project) => ({ ...project, ...totalsOf(segmentsOf.get(project.id) ?? []) }));
}

/** The one way to the stored records. Calls take turns, and each changes everything or nothing. */
export function createRepository(
  storage,
  { pageCharacters = PAGE_CHARACTERS, maxRecordBytes = RECORDS_MAX_BYTES } = {},
) {
  // Null until the documents have been read whole; ordinary writes wait for that.
  let saved = null;
  let lastInQueue = Promise.resolve();

  const queued =
    (job) =>
    (...args) => {
      const turn = lastInQueue.then(() => job(...args));
      lastInQueue = turn.then(
        () => {},
        () => {},
      );
      return turn;
    };

  /** Lays rewritten pages over `base` and stores them, with `entries`, in one call. */
  async function write(base, rewritten, recordBytes, entries = {}) {
    if (recordBytes > maxRecordBytes && recordBytes > base.recordBytes) {
      throw refusal(
        'The workshop would pass 64 MiB, the most that a backup can restore. Export a backup, then delete old records.',
      );
    }
    const workshop = { ...base.workshop };
    const sizes = { ...base.sizes };
    for (const name of COLLECTION_NAMES) {
      // Every collection has its own key from the first write on.
      if (workshop[name].length === 0 && !rewritten[name].has(0)) {
        rewritten[name].set(0, { records: [], text: '[]' });
      }
      if (rewritten[name].size === 0) continue;
      workshop[name] = [...workshop[name]];
      sizes[name] = [...sizes[name]];
      for (const [number, { records, text }] of rewritten[name]) {
        workshop[name][number] = records;
        sizes[name][number] = text.length;
        entries[pageKey(name, number)] = text;
      }
    }
    entries[FORMAT_KEY] = formatText(workshop, recordBytes);
    if (Object.keys(entries).length > KEYS_PER_WRITE) {
      throw refusal(
        'This is too much to write in one step. Export a backup, delete all data, then import.',
      );
    }
    await storage.setMany(entries).catch(throwStorageFailure);
    saved = { workshop, sizes, recordBytes };
  }

  async function commit(changes) {
    const { workshop, sizes } = saved;
    let { recordBytes } = saved;
    const rewritten = mapCollections((name) => {
      const edits = new Map();
      const added = [];
      for (const [key, record] of changes[name]) {
        const place = locate(workshop, name, key);
        recordBytes += bytesOf(record) - bytesOf(place && workshop[name][place.page][place.slot]);
        if (place)
          edits.set(place.page, (edits.get(place.page) ?? new Map()).set(place.slot, record));
        else if (record) added.push(record);
      }
      const collection = { pages: workshop[name], sizes: sizes[name] };
      return rewritePages(collection, { edits, added }, pageCharacters);
    });
    if (COLLECTION_NAMES.some((name) => rewritten[name].size > 0)) {
      await write(saved, rewritten, recordBytes);
    }
  }

  return {
    /** Every collection as last saved, as arrays of pages; null while they cannot be read. */
    snapshot: () => saved?.workshop ?? null,

    open: queued(async () => {
      saved = null;
      saved = (await readDocuments(storage)) ?? nothingStored();
    }),

    /** Runs `command` with { list, get, where, save, delete } and writes its changes as one. */
    transact: queued(async (command) => {
      if (!saved) throw refusal('Nothing can be saved until the stored records can be read.');
      const transaction = beginTransaction(saved.workshop);
      const result = command(transaction.records);
      await commit(transaction.finish());
      return result;
    }),

    replaceAll: queued(async (records) => {
      // setMany cannot delete, so every key that the new pages do not cover is emptied.
      const keys = await storage.getAllKeys().catch(throwStorageFailure);
      const emptied = Object.fromEntries(keys.map((key) => [key, '[]']));
      let recordBytes = 0;
      const packed = mapCollections((name) => {
        const all = name === 'projects' ? withTotals(records) : records[name];
        const documents = packPages(all, pageCharacters);
        if (all.length > 0) documents.forEach(({ text }) => (recordBytes += utf8Length(text) - 1));
        return new Map(documents.entries());
      });
      await write(nothingStored(), packed, recordBytes, emptied);
    }),

    clear: queued(async () => {
      await storage.clear().catch(throwStorageFailure);
      saved = nothingStored();
    }),

    rescue: queued(() => readWhatIsLeft(storage)),
  };
}
