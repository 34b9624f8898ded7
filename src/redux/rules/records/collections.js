import { counted, listed } from '../format/text';

export const linkKey = ({ projectId, hardwareId }) =>
  `${projectId.length}:${projectId}${hardwareId}`;

export const SETTINGS_KEY = 'settings';
export const DEFAULT_SETTINGS = { pressureUnit: 'torr', segmentEntryUnit: 'ft' };

const byId = (record) => record.id;

/** For each collection: what the user calls a record, the field that names it, and its key. */
export const COLLECTIONS = {
  projects: { noun: 'project', titleField: 'name', keyOf: byId },
  segments: { noun: 'segment', titleField: 'label', keyOf: byId },
  tubes: { noun: 'tube', titleField: 'colorCode', keyOf: byId },
  hardware: { noun: 'hardware item', titleField: 'name', keyOf: byId },
  projectHardware: { noun: 'hardware link', keyOf: linkKey },
  serviceEntries: { noun: 'service entry', keyOf: byId },
  settings: { noun: 'settings', keyOf: () => SETTINGS_KEY },
};

export const COLLECTION_NAMES = Object.keys(COLLECTIONS);
export const LIST_NAMES = COLLECTION_NAMES.filter((name) => name !== 'settings');

export const mapCollections = (valueOf) =>
  Object.fromEntries(COLLECTION_NAMES.map((name) => [name, valueOf(name)]));

/** An optional field means the same whether it is null or absent. */
export const sameValue = (a, b) =>
  a && b && typeof a === 'object'
    ? Object.keys({ ...a, ...b }).every((key) => sameValue(a[key], b[key]))
    : (a ?? null) === (b ?? null);

/** "2 projects, 3 segments, …", from a count for each collection. */
export const describeCounts = (counts) =>
  listed(LIST_NAMES.map((name) => counted(counts[name], COLLECTIONS[name].noun)));
