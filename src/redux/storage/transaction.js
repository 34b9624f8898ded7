import { COLLECTIONS, mapCollections } from '../rules/records/collections';
import { totalsOf } from '../rules/trade/segments';
import { get, where } from './lookup';

/** What a command works with. It reads its own changes, which are then written as one. */
export function beginTransaction(workshop) {
  // Per collection: key → the record to save, or null to delete.
  const changes = mapCollections(() => new Map());
  const projectsToTotal = new Set();

  function stage(collection, record, outcome) {
    changes[collection].set(COLLECTIONS[collection].keyOf(record), outcome);
    if (collection === 'segments') projectsToTotal.add(record.projectId);
    if (collection === 'projects') projectsToTotal.add(record.id);
  }

  function whereNow(collection, field, value) {
    const staged = changes[collection];
    const { keyOf } = COLLECTIONS[collection];
    const found = where(workshop, collection, field, value).filter(
      (one) => !staged.has(keyOf(one)),
    );
    staged.forEach((record) => record && record[field] === value && found.push(record));
    return found;
  }

  const records = {
    get: (collection, key) =>
      changes[collection].has(key) ? changes[collection].get(key) : get(workshop, collection, key),
    where: whereNow,
    save: (collection, record) => stage(collection, record, record),
    delete: (collection, record) => stage(collection, record, null),
  };

  function updateTotals(projectId) {
    const project = records.get('projects', projectId);
    const totals = totalsOf(records.where('segments', 'projectId', projectId));
    if (project && Object.keys(totals).some((field) => totals[field] !== project[field])) {
      records.save('projects', { ...project, ...totals });
    }
  }

  return {
    records,
    finish() {
      projectsToTotal.forEach(updateTotals);
      return changes;
    },
  };
}
