import { COLLECTIONS, linkKey } from '../rules/records/collections';
import { inUseMessage, projectIdsUsing } from '../rules/trade/library';
import { refusal } from '../rules/refusal';
import { command, existing, markUpdated, saveChecked, saveForm, unlink } from './command';

/** Saves a tube or a hardware item. */
export const saveLibraryItem = command((records, { collection, ...form }, { now }) =>
  saveForm(records, collection, form, { ifNew: collection === 'tubes' ? { createdAt: now } : {} }),
);

export const deleteLibraryItem = command((records, { collection, id }) => {
  const item = existing(records, collection, id);
  const projects = Array.from(projectIdsUsing(collection, id, records.where), (projectId) =>
    records.get('projects', projectId),
  );
  if (projects.length > 0) throw refusal(inUseMessage(COLLECTIONS[collection].noun, projects));
  records.delete(collection, item);
  if (collection === 'tubes') {
    unlink(records, 'serviceEntries', records.where('serviceEntries', 'tubeId', id), ['tubeId']);
  }
});

/** Linking an item again changes its quantity. `replaces` names a link that this one takes over. */
export const linkHardware = command((records, { replaces, ...link }, { now }) => {
  const isReplacing = replaces && replaces !== link.hardwareId;
  const current = records.get('projectHardware', linkKey(link));
  if (!isReplacing && current?.quantity === link.quantity) return;
  if (isReplacing) records.delete('projectHardware', { ...link, hardwareId: replaces });
  saveChecked(records, 'projectHardware', link);
  markUpdated(records, link, now);
});

export const unlinkHardware = command((records, link, { now }) => {
  records.delete('projectHardware', existing(records, 'projectHardware', linkKey(link)));
  markUpdated(records, link, now);
});
