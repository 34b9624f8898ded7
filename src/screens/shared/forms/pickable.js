import {
  describeHardware,
  describeProject,
  describeSegment,
  describeTube,
} from '../../../redux/rules/trade/descriptions';
import {
  selectHardwareChoices,
  selectSegmentChoices,
  selectTubeChoices,
} from '../../../redux/selectors/pickers';
import { selectProjectChoices } from '../../../redux/selectors/projectList';

/** For each collection that a form can pick from. `describe` gives a row's title and detail. */
export const PICKABLE = {
  tubes: {
    title: 'Choose a tube',
    searchLabel: 'Search tubes',
    describe: describeTube,
    selectMatches: selectTubeChoices,
    add: { label: 'Add tube', screen: 'TubeForm' },
  },
  hardware: {
    title: 'Choose hardware',
    searchLabel: 'Search hardware',
    describe: describeHardware,
    selectMatches: selectHardwareChoices,
    add: { label: 'Add hardware', screen: 'HardwareForm' },
  },
  projects: {
    title: 'Choose a project',
    searchLabel: 'Search projects',
    describe: describeProject,
    selectMatches: (state, query) => selectProjectChoices(state, query),
  },
  segments: {
    title: 'Choose a segment',
    searchLabel: 'Search segments',
    describe: describeSegment,
    selectMatches: selectSegmentChoices,
  },
};
