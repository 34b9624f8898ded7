import { counted, listed } from '../format/text';

export const linkKey = ({ projectId, hardwareId }) =>
  `${projectId.length}:${projectId}${hardwareId}`;

export const SETTINGS_KEY = 'settings';
export const DEFAULT_SETTINGS = { pressureUnit: 'torr', segmentEntryUnit: 'ft' };

const byId = (record) => record.id;

/**
 * For each collection: what the user calls a record, the field that names it, its key,
 * and the collection that each of its reference fields points into.
 */
export const COLLECTIONS = {
  projects: {
    noun: 'project',
    titleField: 'name',
    keyOf: byId,
    references: { sourceProjectId: 'projects' },
  },
  segments: {
    noun: 'segment',
    titleField: 'label',
    keyOf: byId,
    references: { projectId: 'projects', tubeId: 'tubes', hardwareId: 'hardware' },
  },
  tubes: { noun: 'tube', titleField: 'colorCode', keyOf: byId, references: {} },
  hardware: { noun: 'hardware item', titleField: 'name', keyOf: byId, references: {} },
  projectHardware: {
    noun: 'hardware link',
    keyOf: linkKey,
    references: { projectId: 'projects', hardwareId: 'hardware' },
  },
  serviceEntries: {
    noun: 'service entry',
    keyOf: byId,
    references: { projectId: 'projects', segmentId: 'segments', tubeId: 'tubes' },
  },
  settings: { noun: 'settings', keyOf: () => SETTINGS_KEY, references: {} },
};

export const COLLECTION_NAMES = Object.keys(COLLECTIONS);
export const LIST_NAMES = COLLECTION_NAMES.filter((name) => name !== 'settings');

export const mapCollections = (valueOf) =>
  Object.fromEntries(COLLECTION_NAMES.map((name) => [name, valueOf(name)]));

/** An optional field means the same whether it is null or absent. */
export const sameValue = (a, b) => (a ?? null) === (b ?? null);

/** What is wrong with a record's references, if anything. `find(collection, id)` looks one up. */
export function referenceProblem(collection, record, find) {
  for (const [field, target] of Object.entries(COLLECTIONS[collection].references)) {
    if (record[field] != null && !find(target, record[field])) {
      return `it refers to a ${COLLECTIONS[target].noun} that does not exist`;
    }
  }
  if (collection === 'projects' && record.sourceProjectId === record.id) {
    return 'it is a repeat of itself';
  }
  const { projectId, segmentId } = record;
  if (projectId && segmentId && find('segments', segmentId).projectId !== projectId) {
    return 'its segment belongs to another project';
  }
  return null;
}

/** "2 projects, 3 segments, …", from a count for each collection. */
export const describeCounts = (counts) =>
  listed(LIST_NAMES.map((name) => counted(counts[name], COLLECTIONS[name].noun)));
