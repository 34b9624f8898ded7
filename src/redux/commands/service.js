import { command, saveForm } from './command';
import { deleteRecord } from './deleting';

export const saveServiceEntry = command('save the entry', (records, form, { now }) =>
  saveForm(records, 'serviceEntries', form, { ifNew: { createdAt: now } }),
);

export const deleteServiceEntry = command('delete the entry', (records, { id }) =>
  deleteRecord(records, 'serviceEntries', id),
);
