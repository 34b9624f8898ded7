import { backupFileName, backupPieces, rescueFileName } from '../rules/backup/export';
import { DEFAULT_SETTINGS, SETTINGS_KEY, mapCollections } from '../rules/records/collections';
import { isRefusal } from '../rules/refusal';
import { readFailed } from '../workshopSlice';
import { command, saveChecked, storageFirst } from './command';

/** Resolves with whether the stored records could be read. */
export const openWorkshop = () => async (dispatch) => {
  try {
    await dispatch(storageFirst('read the records', ({ repository }) => repository.open()));
    return true;
  } catch (error) {
    dispatch(readFailed(isRefusal(error) ? error.message : 'The phone’s storage did not answer.'));
    return false;
  }
};

const settingsIn = (records) => records.get('settings', SETTINGS_KEY) ?? DEFAULT_SETTINGS;

export const saveSettings = command('save the setting', (records, changed) =>
  saveChecked(records, 'settings', { ...settingsIn(records), ...changed }),
);

/** Takes the records that checkBackup returned. */
export const replaceWorkshop = (records) =>
  storageFirst('import the backup', ({ repository }) => repository.replaceAll(records));

export const deleteAllData = () =>
  storageFirst('delete the data', ({ repository }) => repository.clear());

/** Resolves with a file's `name` and the `pieces` of its text, after any write still queued. */
export const buildBackup = command('export', (records, input, { now }) => ({
  name: backupFileName(new Date(now)),
  pieces: backupPieces(mapCollections(records.list), settingsIn(records), new Date(now)),
}));

export const buildRescueFile = () =>
  storageFirst('export', async ({ repository, clock }) => ({
    name: rescueFileName(clock()),
    pieces: [JSON.stringify(await repository.rescue(), null, 1)],
  }));
