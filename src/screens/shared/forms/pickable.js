import {
  describeHardware,
  describeProject,
  describeSegment,
  describeTube,
} from '../../../redux/rules/trade/descriptions';
import { selectRepeatLabel } from '../../../redux/selectors/families';
import {
  selectMatchingHardware,
  selectMatchingSegments,
  selectMatchingTubes,
} from '../../../redux/selectors/matches';
import { selectMatchingProjects } from '../../../redux/selectors/projectList';
import { selectSettings } from '../../../redux/selectors/workshop';

/** For each collection that a form can pick from. A description is a row's [title, detail]. */
export const PICKABLE = {
  tubes: {
    title: 'Choose a tube',
    searchLabel: 'Search tubes',
    selectDescription: (state, tube) => describeTube(tube, selectSettings(state)),
    selectMatches: selectMatchingTubes,
    add: { label: 'Add tube', screen: 'TubeForm' },
  },
  hardware: {
    title: 'Choose hardware',
    searchLabel: 'Search hardware',
    selectDescription: (state, item) => describeHardware(item),
    selectMatches: selectMatchingHardware,
    add: { label: 'Add hardware', screen: 'HardwareForm' },
  },
  projects: {
    title: 'Choose a project',
    searchLabel: 'Search projects',
    selectDescription: (state, project) =>
      describeProject(project, selectRepeatLabel(state, project)),
    selectMatches: selectMatchingProjects,
  },
  segments: {
    title: 'Choose a segment',
    searchLabel: 'Search segments',
    selectDescription: (state, segment) => describeSegment(segment),
    selectMatches: selectMatchingSegments,
  },
};
