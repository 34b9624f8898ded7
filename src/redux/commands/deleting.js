import { COLLECTIONS } from '../rules/records/collections';
import { BLOCKED, DELETED_TOO, REFERENCES, projectIdsUsing } from '../rules/records/references';
import { refusal } from '../rules/refusal';
import { familyOf, projectTitle } from '../rules/trade/family';
import { inUseMessage } from '../rules/trade/library';
import { existing } from './command';

/** Deletes a record, and does to those that refer to it what each reference says. Returns it. */
export function deleteRecord(records, collection, key) {
  const record = existing(records, collection, key);
  const users = [...projectIdsUsing(collection, key, records.where)];
  if (users.length > 0) {
    const projects = users.map((id) => records.get('projects', id));
    const titleOf = (project) => projectTitle(familyOf(records, project), project);
    throw refusal(inUseMessage(COLLECTIONS[collection].noun, projects, titleOf));
  }
  records.delete(collection, record);
  for (const { from, field, to, onDelete } of REFERENCES) {
    if (to !== collection || onDelete === BLOCKED) continue;
    const referring = records.where(from, field, key);
    if (onDelete === DELETED_TOO) {
      referring.forEach((other) => deleteRecord(records, from, COLLECTIONS[from].keyOf(other)));
    } else {
      onDelete(referring, record).forEach((other) => records.save(from, other));
    }
  }
  return record;
}
