import { command, existing, saveForm } from './command';

export const saveServiceEntry = command((records, form) =>
  saveForm(records, 'serviceEntries', form),
);

export const deleteServiceEntry = command((records, { id }) =>
  records.delete('serviceEntries', existing(records, 'serviceEntries', id)),
);
