import { cachedByIdentity } from '../rules/cache';
import { buildOf } from '../rules/trade/build';
import { differencesBetween } from '../rules/trade/differences';
import { newestEntryFirst } from '../rules/trade/order';
import { inLayoutOrder } from '../rules/trade/segments';
import { get, readerOf, where } from '../storage/lookup';
import { selectFamily } from './families';
import { selectSettings } from './workshop';

/** Remembers each project's result until the records change, since several can be open at once. */
function forEachProject(select) {
  const resultsFor = cachedByIdentity(() => new Map());
  return ({ workshop }, id) => {
    const results = resultsFor(workshop);
    if (!results.has(id)) results.set(id, select(workshop, id));
    return results.get(id);
  };
}

export const selectSegmentsOf = forEachProject((workshop, id) =>
  inLayoutOrder(where(workshop, 'segments', 'projectId', id)),
);

/** Undefined once the project is deleted. */
export const selectBuild = forEachProject((workshop, id) => {
  const project = get(workshop, 'projects', id);
  return project && buildOf(readerOf(workshop), project);
});

/** A build with its `entries` and `family` and, for a repeat, its `source` and `differences`. */
export const selectProjectDetail = forEachProject((workshop, id) => {
  const state = { workshop };
  const build = selectBuild(state, id);
  const source = build && selectBuild(state, build.project.sourceProjectId);
  return (
    build && {
      ...build,
      entries: where(workshop, 'serviceEntries', 'projectId', id).reverse().sort(newestEntryFirst),
      family: selectFamily(state, build.project),
      source: source?.project,
      differences: source && differencesBetween(source, build, selectSettings(state)),
    }
  );
});
