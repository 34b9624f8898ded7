import { DEFAULT_SETTINGS, SETTINGS_KEY } from '../rules/records/collections';
import { isRefusal } from '../rules/refusal';
import { readFailed } from '../workshopSlice';
import { command, saveChecked, storageFirst } from './command';

/** Resolves with whether the stored records could be read. */
export const openWorkshop =
  () =>
  async (dispatch, getState, { repository, copies }) => {
    try {
      await dispatch(storageFirst('read the records', repository.open));
      return true;
    } catch (error) {
      if (!isRefusal(error)) console.warn('Could not read the records', error);
      await copies.list().catch(() => {});
      dispatch(
        readFailed(isRefusal(error) ? error.message : 'The phone’s storage did not answer.'),
      );
      return false;
    }
  };

export const saveSettings = command('save the setting', (records, changed) =>
  saveChecked(records, 'settings', {
    ...(records.get('settings', SETTINGS_KEY) ?? DEFAULT_SETTINGS),
    ...changed,
  }),
);

export const deleteAllData = () =>
  storageFirst('delete the records', ({ repository }) => repository.clear());
