import { projectIdsUsing } from '../rules/records/references';
import { manufacturersOf } from '../rules/trade/library';
import { hardwareOrder, newestCreatedFirst, tubeOrder } from '../rules/trade/order';
import { flatten, where } from '../storage/lookup';
import { createSortedView } from './sortedView';
import { createSelector } from './workshop';

const tubesInOrder = createSortedView(tubeOrder);
const hardwareInOrder = createSortedView(hardwareOrder);

export const selectTubes = (state) => tubesInOrder(state.workshop.tubes);
export const selectHardware = (state) => hardwareInOrder(state.workshop.hardware);

export const selectManufacturers = createSelector([selectTubes], manufacturersOf);

/** It does not depend on the item itself, so saving that leaves the list as it is. */
export const selectProjectsUsing = createSelector(
  [
    (state) => state.workshop.projects,
    (state) => state.workshop.segments,
    (state) => state.workshop.projectHardware,
    (state, collection) => collection,
    (state, collection, id) => id,
  ],
  (projects, segments, projectHardware, collection, id) => {
    const find = (...query) => where({ segments, projectHardware }, ...query);
    const users = projectIdsUsing(collection, id, find);
    return flatten(projects)
      .filter((project) => users.has(project.id))
      .sort(newestCreatedFirst);
  },
);
