import { projectIdsUsing } from '../rules/library';
import { hardwareOrder, newestProjectFirst, tubeOrder } from '../rules/order';
import { where } from '../storage/lookup';
import { createSortedView } from './sortedView';
import { createSelector, selectWorkshop } from './workshop';

const tubesInOrder = createSortedView(tubeOrder);
const hardwareInOrder = createSortedView(hardwareOrder);
const projectsInOrder = createSortedView(newestProjectFirst);

export const selectTubes = (state) => tubesInOrder(state.workshop.tubes);
export const selectHardware = (state) => hardwareInOrder(state.workshop.hardware);

export const selectProjectsUsing = createSelector(
  [selectWorkshop, (state, collection) => collection, (state, collection, id) => id],
  (workshop, collection, id) => {
    const users = projectIdsUsing(collection, id, (...query) => where(workshop, ...query));
    return projectsInOrder(workshop.projects).filter((project) => users.has(project.id));
  },
);

export function* prepareLibrary({ tubes, hardware, projects }) {
  yield* tubesInOrder.prepare(tubes);
  yield* hardwareInOrder.prepare(hardware);
  yield* projectsInOrder.prepare(projects);
}
