import { formatInstant } from '../format/dates';
import { counted, countedParts, listed } from '../format/text';
import { DEFAULT_SETTINGS, describeCounts, mapCollections } from '../records/collections';
import { LENGTH_UNITS, PRESSURE_UNITS } from '../records/vocabulary';

const UNIT_SETTINGS = [
  ['segmentEntryUnit', 'segment length unit', LENGTH_UNITS],
  ['pressureUnit', 'pressure unit', PRESSURE_UNITS],
];

/** `lists` are a workshop's records by collection, or null if they cannot be read. */
export const describeLists = (lists) =>
  lists
    ? describeCounts(mapCollections((name) => lists[name].length))
    : 'records that could not be read';

function newerWork({ projects, serviceEntries, tubes }, exportedAt) {
  const countAfter = (records, field) => records.filter((one) => one[field] > exportedAt).length;
  const changed = countAfter(projects, 'updatedAt');
  const added = countedParts({
    'service entry': countAfter(serviceEntries, 'createdAt'),
    tube: countAfter(tubes, 'createdAt'),
  });
  const subject = changed === 0 ? 'No project' : counted(changed, 'project');
  const alsoAdded = added.length > 0 ? ` Added since: ${listed(added)}.` : '';
  return `${subject} here ${changed > 1 ? 'were' : 'was'} changed after that.${alsoAdded}`;
}

function unitChanges(current, incoming) {
  const [before, after] = [current.settings[0] ?? DEFAULT_SETTINGS, incoming.settings[0]];
  return UNIT_SETTINGS.filter(([field]) => before[field] !== after[field]).map(
    ([field, label, units]) =>
      `The ${label} changes from ${units[before[field]]} to ${units[after[field]]}.`,
  );
}

/** What replacing the `current` lists with a checked backup would do. */
export const describeReplacement = (current, { name, exportedAt, records }) =>
  [
    `${name} ${exportedAt ? `was made on ${formatInstant(exportedAt)}` : 'has no date'}.`,
    current?.projects.length > 0 && exportedAt && newerWork(current, exportedAt),
    `On this phone: ${describeLists(current)}.`,
    `In the file: ${describeLists(records)}.`,
    current && unitChanges(current, records).join(' '),
  ]
    .filter(Boolean)
    .join('\n\n');
