import { linkKey } from '../rules/records/collections';
import { projectIdsUsing } from '../rules/records/references';
import { glassKindOf } from '../rules/trade/library';
import { command, markUpdated, saveChecked, saveForm } from './command';
import { deleteRecord } from './deleting';
import { changingGlass } from './glass';

export const saveTube = command('save the tube', (records, form, { now }) => {
  const saved = records.get('tubes', form.id);
  const isOtherGlass = saved && glassKindOf(saved) !== glassKindOf({ ...saved, ...form.fields });
  changingGlass(records, isOtherGlass ? projectIdsUsing('tubes', form.id, records.where) : [], () =>
    saveForm(records, 'tubes', form, { ifNew: { createdAt: now } }),
  );
});

export const saveHardware = command('save the hardware item', (records, form) =>
  saveForm(records, 'hardware', form),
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
