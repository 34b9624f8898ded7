import { COLLECTIONS, linkKey } from '../rules/collections';
import { inUseMessage, projectIdsUsing } from '../rules/library';
import { refusal } from '../rules/refusal';
import { command, existing, saveChecked, saveForm, unlink } from './command';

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
export const linkHardware = command((records, { projectId, hardwareId, quantity, replaces }) => {
  if (replaces && replaces !== hardwareId) {
    records.delete('projectHardware', { projectId, hardwareId: replaces });
  }
  saveChecked(records, 'projectHardware', { projectId, hardwareId, quantity });
});

export const unlinkHardware = command((records, link) =>
  records.delete('projectHardware', existing(records, 'projectHardware', linkKey(link))),
);
