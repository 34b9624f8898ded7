import {
  COLLECTIONS,
  DEFAULT_SETTINGS,
  mapCollections,
} from '../src/redux/rules/records/collections';

// Small valid records for a test to adjust. Each takes its id from what it is called.

const THEN = '2025-02-10T15:00:00.000Z';

export const aProject = (name, fields) => ({
  id: name,
  name,
  status: 'active',
  totalLengthFt: 0,
  sectionCount: 0,
  createdAt: THEN,
  updatedAt: THEN,
  ...fields,
});

export const aSegment = (projectId, label, fields) => ({
  id: `${projectId}/${label}`,
  projectId,
  position: 0,
  sectionNumber: 1,
  label,
  lengthFt: 2,
  ...fields,
});

export const aTube = (colorCode, fields) => ({
  id: colorCode,
  manufacturer: 'Northglass',
  colorCode,
  diameterMm: 12,
  gas: 'neon',
  createdAt: THEN,
  ...fields,
});

export const aHardwareItem = (name, fields) => ({ id: name, name, type: 'transformer', ...fields });

export const anEntry = (id, fields) => ({
  id,
  type: 'vacuum_test',
  performedAt: THEN,
  leakDetected: false,
  leakResolved: false,
  ...fields,
});

export const recordsOf = (collections) => ({
  ...mapCollections(() => []),
  settings: [DEFAULT_SETTINGS],
  ...collections,
});

/** Which page a record lands on, and so its place in a list, is storage's own affair. */
export const inKeyOrder = (records) =>
  mapCollections((name) => {
    const { keyOf } = COLLECTIONS[name];
    return [...records[name]].sort((a, b) => (keyOf(a) < keyOf(b) ? -1 : 1));
  });

export const backupOf = ({ settings, ...lists }) => ({
  schemaVersion: 2,
  exportedAt: THEN,
  ...lists,
  settings: settings[0],
});

export const undated = ({ schemaVersion, exportedAt, ...contents }) => contents;

/** Glass for a project named Arrow. */
export const WITH_SHAFT = {
  tubes: [aTube('Ruby')],
  segments: [aSegment('Arrow', 'Shaft', { tubeId: 'Ruby', lengthFt: 1.23456 })],
};
