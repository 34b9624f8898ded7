import { differencesBetween, reasonToRecheckMaximum } from '../rules/trade/differences';
import { hardwareOrder, newestEntryFirst, newestProjectFirst } from '../rules/trade/order';
import { inLayoutOrder } from '../rules/trade/segments';
import { get, where } from '../storage/lookup';
import { createSelector, selectWorkshop } from './workshop';

const segmentsOf = (workshop, projectId) =>
  inLayoutOrder(where(workshop, 'segments', 'projectId', projectId));

export const selectSegmentsOf = createSelector([selectWorkshop, (state, id) => id], segmentsOf);

function buildOf(workshop, project) {
  const withHardware = (part) => ({
    ...part,
    hardware: get(workshop, 'hardware', part.hardwareId),
  });
  return {
    project,
    segments: segmentsOf(workshop, project.id).map((segment) => ({
      ...withHardware(segment),
      tube: get(workshop, 'tubes', segment.tubeId),
    })),
    links: where(workshop, 'projectHardware', 'projectId', project.id)
      .map(withHardware)
      .sort((a, b) => hardwareOrder(a.hardware, b.hardware)),
  };
}

function originOf(workshop, build) {
  const project = get(workshop, 'projects', build.project.sourceProjectId);
  if (!project) return null;
  const source = buildOf(workshop, project);
  return {
    project,
    differences: differencesBetween(source, build),
    recheckReason: reasonToRecheckMaximum(source, build),
  };
}

function detailOf(workshop, id) {
  const project = get(workshop, 'projects', id);
  if (!project) return null;
  const build = buildOf(workshop, project);
  return {
    ...build,
    entries: where(workshop, 'serviceEntries', 'projectId', id).sort(newestEntryFirst),
    origin: originOf(workshop, build),
    repeats: where(workshop, 'projects', 'sourceProjectId', id).sort(newestProjectFirst),
  };
}

/** A selector of all that a project's screen shows; null once the project is deleted. */
export const createProjectDetailSelector = (id) =>
  createSelector([selectWorkshop], (workshop) => detailOf(workshop, id));
