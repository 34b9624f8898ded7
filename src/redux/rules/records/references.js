import { joinParts, startOf } from '../format/text';
import { rejoined } from '../trade/family';
import { tubeName } from '../trade/library';
import { transformersOf } from '../trade/transformers';
import { COLLECTIONS } from './collections';
import { TEXT_MAX_CHARACTERS } from './limits';

// What deleting a record does to those that refer to it. Any other outcome is a function from
// the referring records, and the deleted one, to what they become.
export const BLOCKED = 'blocked';
export const DELETED_TOO = 'deleted too';

/** An entry keeps the names of all that it has lost, the latest first. */
const keepingName = (field, nameOf) => (entries, deleted) =>
  entries.map((entry) => ({
    ...entry,
    [field]: null,
    formerSubject: startOf(joinParts(nameOf(deleted), entry.formerSubject), TEXT_MAX_CHARACTERS),
  }));

export const REFERENCES = [
  ['projects', 'sourceProjectId', 'projects', rejoined],
  ['segments', 'projectId', 'projects', DELETED_TOO],
  ['segments', 'tubeId', 'tubes', BLOCKED],
  ['segments', 'hardwareId', 'hardware', BLOCKED],
  ['projectHardware', 'projectId', 'projects', DELETED_TOO],
  ['projectHardware', 'hardwareId', 'hardware', BLOCKED],
  ['serviceEntries', 'projectId', 'projects', keepingName('projectId', ({ name }) => name)],
  ['serviceEntries', 'segmentId', 'segments', keepingName('segmentId', ({ label }) => label)],
  ['serviceEntries', 'tubeId', 'tubes', keepingName('tubeId', tubeName)],
].map(([from, field, to, onDelete]) => ({ from, field, to, onDelete }));

/** What is wrong with a record's references, if anything. `find(collection, id)` looks one up. */
export function referenceProblem(collection, record, find) {
  for (const { from, field, to } of REFERENCES) {
    if (from === collection && record[field] != null && !find(to, record[field])) {
      return `it refers to a ${COLLECTIONS[to].noun} that does not exist`;
    }
  }
  if (collection === 'projects' && record.sourceProjectId === record.id) {
    return 'it is a repeat of itself';
  }
  const { projectId, segmentId, transformerNumber } = record;
  if (transformerNumber && transformerNumber > transformersOf(find('projects', projectId)).length) {
    return `it is on transformer ${transformerNumber}, which its project does not have`;
  }
  if (projectId && segmentId && find('segments', segmentId).projectId !== projectId) {
    return 'its segment belongs to another project';
  }
  return null;
}

/** The ids of the projects that block deleting a record. `where` is a transaction's. */
export function projectIdsUsing(collection, id, where) {
  const ids = new Set();
  for (const { from, field, to, onDelete } of REFERENCES) {
    if (to !== collection || onDelete !== BLOCKED) continue;
    where(from, field, id).forEach((use) => ids.add(use.projectId));
  }
  return ids;
}
