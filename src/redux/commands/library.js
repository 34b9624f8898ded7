import { linkKey } from '../rules/records/collections';
import { command, markUpdated, saveChecked, saveForm } from './command';
import { deleteRecord } from './deleting';

/** Saves a tube or a hardware item. */
export const saveLibraryItem = command(
  'save the item',
  (records, { collection, ...form }, { now }) =>
    saveForm(records, collection, form, {
      ifNew: collection === 'tubes' ? { createdAt: now } : {},
    }),
);

export const deleteLibraryItem = command('delete the item', (records, { collection, id }) =>
  deleteRecord(records, collection, id),
);

/** Linking an item again changes its quantity. `replaces` names a link that this one takes over. */
export const linkHardware = command(
  'link the hardware',
  (records, { replaces, ...link }, { now }) => {
    const isReplacing = replaces && replaces !== link.hardwareId;
    const current = records.get('projectHardware', linkKey(link));
    if (!isReplacing && current?.quantity === link.quantity) return;
    if (isReplacing) records.delete('projectHardware', { ...link, hardwareId: replaces });
    saveChecked(records, 'projectHardware', link);
    markUpdated(records, link, now);
  },
);

export const unlinkHardware = command('unlink the hardware', (records, link, { now }) =>
  markUpdated(records, deleteRecord(records, 'projectHardware', linkKey(link)), now),
);
