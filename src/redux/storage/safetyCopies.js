import { copiesAmong, copiesToDrop, copyName, keptCopies } from '../rules/backup/copies';
import { backupPieces } from '../rules/backup/export';
import { localDay } from '../rules/format/dates';
import { utf8Length } from '../rules/format/text';
import { checkRecords } from '../rules/records/check';
import { isRefusal } from '../rules/refusal';
import { inSlices } from './inSlices';
import { countsOf, listsOf } from './lookup';
import { createQueue } from './queue';

const UNFINISHED = 'unfinished.tmp';
const CANCELLED = new Error('The copy was cancelled.');

/** Why Import would refuse a backup of this workshop, or null. */
export const flawIn = (workshop, report) =>
  inSlices(checkRecords(listsOf(workshop)), report).then(
    () => null,
    (error) => (isRefusal(error) ? error.message : Promise.reject(error)),
  );

/**
 * Backup files that the app writes by itself into `folder`. `report` is told of each new `list`,
 * of whether the last copy `hasFailed`, and of any `flaw` that the import's checks find.
 */
export function createSafetyCopies({ folder, clock, report }) {
  const queued = createQueue();
  let isCancelled = false;
  let flaw = null;
  let checkedDay = null;

  async function list() {
    const copies = copiesAmong(await folder.list());
    report({ list: copies });
    return copies;
  }

  function stopIfCancelled() {
    if (isCancelled) throw CANCELLED;
  }

  async function write(pieces, details) {
    let bytes = 0;
    function* measured() {
      for (const piece of pieces) {
        stopIfCancelled();
        bytes += utf8Length(piece);
        yield piece;
      }
    }
    try {
      await folder.write(UNFINISHED, measured());
      const files = await folder.list();
      if (files.find(({ name }) => name === UNFINISHED)?.size !== bytes) {
        throw new Error('The copy was cut short.');
      }
      const sequence = (copiesAmong(files)[0]?.sequence ?? 0) + 1;
      const takenAt = clock().getTime();
      await folder.move(UNFINISHED, copyName({ ...details, sequence, takenAt, bytes }));
    } catch (error) {
      await folder.remove(UNFINISHED).catch(() => {});
      throw error;
    }
  }

  /** Runs the import's checks on the first copy of each day, and of each launch, which reads anew. */
  async function checkNewest([newest], workshop) {
    if (newest.isChecked || newest.day === checkedDay) return;
    flaw = await flawIn(workshop, stopIfCancelled);
    report({ flaw });
    if (flaw) return;
    await folder.move(newest.name, copyName({ ...newest, isChecked: true }));
    checkedDay = newest.day;
  }

  async function prune(copies) {
    for (const { name } of copiesToDrop(copies, localDay(clock()))) await folder.remove(name);
  }

  async function take({ workshop, revision, version }, reason) {
    const [newest] = await list();
    if (reason !== 'change' || !newest?.isRestorable || newest.revision !== revision) {
      const pieces = backupPieces(workshop, clock(), version);
      await write(pieces, { reason, revision, counts: countsOf(workshop) });
    }
    const copies = await list();
    // A launch waits for an upgrade, and the copy that follows it is checked instead.
    if (reason !== 'upgrade') await checkNewest(copies, workshop);
    // Not before a restore, which may fail, or prove to be of the wrong copy.
    if (reason === 'change' && !flaw) await prune(copies);
    await list();
  }

  const removeAll = queued(async () => {
    isCancelled = false;
    const files = await folder.list();
    // Oldest first, so that what a failure leaves is the best copy.
    const doomed = [...copiesAmong(files), ...files.filter(({ name }) => name === UNFINISHED)];
    for (const { name } of doomed.reverse()) await folder.remove(name);
    flaw = checkedDay = null;
    report({ list: [], flaw, hasFailed: false });
  });

  return {
    list,

    /** Copies a snapshot, unless the reason is a change that is already in one. Says if it could. */
    take: queued(async (snapshot, reason) => {
      const failure = await take(snapshot, reason).catch((error) => error);
      if (failure === CANCELLED) return false;
      if (failure) console.warn('Could not make a safety copy', failure);
      report({ hasFailed: Boolean(failure) });
      return !failure;
    }),

    keepReadable: queued((text) => write([text], { reason: 'readable' })),

    /** By its sequence number, since its name changes once it is checked. */
    read: queued(async ({ sequence }) =>
      folder.readText((await list()).find((copy) => copy.sequence === sequence).name),
    ),

    /** Drops the oldest daily copy, without waiting for one being written. Says if there was one. */
    async makeRoom() {
      const [oldest] = keptCopies(await list(), localDay(clock())).daily;
      if (!oldest || flaw) return false;
      await folder.remove(oldest.name);
      await list();
      return true;
    },

    deleteAll() {
      isCancelled = true;
      return removeAll();
    },
  };
}
