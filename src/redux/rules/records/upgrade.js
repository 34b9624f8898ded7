import { glassKindOf } from '../trade/library';
import { sameRating } from '../trade/transformers';
import { groupInSteps } from './grouping';

/** Format 1 left it to be worked out that an active repeat has outgrown its source's maximum. */
function* markUncheckedMaximums(records) {
  const projectsById = yield* groupInSteps(records.projects, 'id');
  const tubesById = yield* groupInSteps(records.tubes, 'id');
  const segmentsOf = yield* groupInSteps(records.segments, 'projectId');

  function glassIn({ id }) {
    const tubes = (segmentsOf.get(id) ?? []).flatMap(({ tubeId }) => tubesById.get(tubeId) ?? []);
    return [...new Set(tubes.map(glassKindOf))].sort().join();
  }

  const projects = [];
  for (const project of records.projects) {
    const [source] = projectsById.get(project.sourceProjectId) ?? [];
    const isUnchecked =
      project.status === 'active' &&
      project.transformerMaxFt != null &&
      project.transformerMaxFt === source?.transformerMaxFt &&
      (!sameRating(project, source) || glassIn(project) !== glassIn(source));
    projects.push(isUnchecked ? { ...project, maxFtUnchecked: true } : project);
    yield;
  }
  return { ...records, projects };
}

// The first takes format 1 to format 2. Each keeps the lists' order, and the records it leaves alone.
const UPGRADES = [markUncheckedMaximums];

export const FORMAT_VERSION = UPGRADES.length + 1;

/** In small steps, brings lists of records from any earlier format to the current one. */
export function* upgradeRecords(records, version) {
  let upgraded = records;
  for (const upgrade of UPGRADES.slice(version - 1)) upgraded = yield* upgrade(upgraded);
  return upgraded;
}
