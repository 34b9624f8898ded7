import { projectIdsUsing } from '../rules/library';
import { hardwareOrder, newestProjectFirst, tubeOrder } from '../rules/order';
import { get, where } from '../storage/lookup';
import { createSortedView } from './sortedView';
import { createSelector, selectWorkshop } from './workshop';

const tubesInOrder = createSortedView(tubeOrder);
const hardwareInOrder = createSortedView(hardwareOrder);

export const selectTubes = (state) => tubesInOrder(state.workshop.tubes);
export const selectHardware = (state) => hardwareInOrder(state.workshop.hardware);

export const selectProjectsUsing = createSelector(
  [selectWorkshop, (state, collection) => collection, (state, collection, id) => id],
  (workshop, collection, id) =>
    projectIdsUsing(collection, id, (...query) => where(workshop, ...query))
      .map((projectId) => get(workshop, 'projects', projectId))
      .sort(newestProjectFirst),
);
