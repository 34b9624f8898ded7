import { backupFileName, backupPieces, rescueFileName } from '../rules/backup/export';
import { checkBackup } from '../rules/backup/import';
import { refusal } from '../rules/refusal';
import { inSlices } from '../storage/inSlices';
import { flawIn } from '../storage/safetyCopies';
import { storageFirst } from './command';

/** A thunk that changes no record. */
const reading = (read) => (dispatch, getState, services) => read(services);

// A file to export is { name, pieces }, with the `flaw` for which Import would refuse it, if any.

export const buildBackup = (report) =>
  reading(async ({ repository, clock }) => {
    const { workshop } = await repository.settled();
    const flaw = await flawIn(workshop, report);
    return { name: backupFileName(clock()), pieces: backupPieces(workshop, clock()), flaw };
  });

/** What is left of the damaged database or, given a kept `copy` of one, what that holds. */
export const buildRescueFile = (copy) =>
  reading(async ({ repository, copies, clock }) => {
    const text = await (copy ? copies.read(copy) : repository.rescue());
    if (!text) throw refusal('Nothing in the database can be read.');
    return { name: rescueFileName(copy ? new Date(copy.takenAt) : clock()), pieces: [text] };
  });

const notePhone = (action, notesAt) => () =>
  storageFirst(action, ({ repository, clock }) =>
    repository.notePhone(notesAt(clock().toISOString())),
  );

export const noteExport = notePhone('note the time of this export', (now) => ({
  lastExportAt: now,
  unexportedSince: null,
}));

export const putOffExportReminder = notePhone('put off the reminder', (now) => ({
  reminderPutOffAt: now,
}));

/** Resolves with whether the records, if there are any to read, are now in a safety copy. */
export const takeSafetyCopy = (reason) =>
  reading(async ({ repository, copies }) => {
    const snapshot = await repository.settled();
    return snapshot?.revision === undefined || copies.take(snapshot, reason);
  });

export const readSafetyCopy = (copy) => reading(({ copies }) => copies.read(copy));

/** Resolves with { records, exportedAt, draft }, which replaceWorkshop will not refuse. */
export const prepareImport = (text, report) =>
  reading(async ({ repository }) => {
    const backup = await inSlices(checkBackup(text), report);
    return { ...backup, draft: await repository.draftReplacement(backup.records) };
  });

/** An imported file is an export of its records, and a restored copy is not. */
export const replaceWorkshop = ({ draft }, reason) =>
  storageFirst('replace the records', ({ repository }) =>
    repository.replaceAll(draft, reason === 'restore'),
  );
