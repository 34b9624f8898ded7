import { COLLECTIONS, mapCollections } from '../rules/records/collections';
import { totalsOf } from '../rules/trade/segments';
import { get, list, where } from './lookup';

/**
 * What a command works with. Reads see the data as last saved; saves and deletes are
 * collected, to be written as one.
 */
export function beginTransaction(workshop) {
  // Per collection: key → the record to save, or null to delete.
  const changes = mapCollections(() => new Map());
  const projectsToTotal = new Set();

  function stage(collection, record, outcome) {
    changes[collection].set(COLLECTIONS[collection].keyOf(record), outcome);
    if (collection === 'segments') projectsToTotal.add(record.projectId);
    if (collection === 'projects') projectsToTotal.add(record.id);
  }

  function updateTotals(projectId) {
    const isStaged = changes.projects.has(projectId);
    const project = isStaged
      ? changes.projects.get(projectId)
      : get(workshop, 'projects', projectId);
    if (!project) return;
    const totals = totalsOf([
      ...where(workshop, 'segments', 'projectId', projectId).filter(
        (segment) => !changes.segments.has(segment.id),
      ),
      ...[...changes.segments.values()].filter((segment) => segment?.projectId === projectId),
    ]);
    if (Object.keys(totals).some((field) => totals[field] !== project[field])) {
      changes.projects.set(projectId, { ...project, ...totals });
    }
  }

  return {
    records: {
      list: (collection) => list(workshop, collection),
      get: (collection, key) => get(workshop, collection, key),
      where: (collection, field, value) => where(workshop, collection, field, value),
      save: (collection, record) => stage(collection, record, record),
      delete: (collection, record) => stage(collection, record, null),
    },
    finish() {
      projectsToTotal.forEach(updateTotals);
      return changes;
    },
  };
}
