import { STATUSES } from '../../redux/rules/choices';
import { formatDay } from '../../redux/rules/dates';
import { hardwareDetails, tubeDetails, tubeName } from '../../redux/rules/library';
import { matching, searchTextOf, searchWords } from '../../redux/rules/search';
import { joinParts } from '../../redux/rules/text';
import { formatFeet } from '../../redux/rules/units';
import { selectHardware, selectTubes } from '../../redux/selectors/library';
import { selectSegmentsOf } from '../../redux/selectors/projectDetail';
import { selectProjectChoices } from '../../redux/selectors/projectList';
import { createSelector, selectSettings } from '../../redux/selectors/workshop';

/** Searches the words that a list's rows show, which are folded when the first is typed. */
function searchingRows(selectAll, describe) {
  const selectTexts = createSelector([selectAll, selectSettings], (records, settings) =>
    records.map((record) => searchTextOf(...describe(record, settings))),
  );
  return createSelector(
    [(state) => state, (state, query) => query, (state, query, projectId) => projectId],
    (state, query, projectId) => {
      const records = selectAll(state, projectId);
      const words = searchWords(query);
      return words.length > 0 ? matching(records, selectTexts(state, projectId), words) : records;
    },
  );
}

const describeTube = (tube, { pressureUnit }) => [tubeName(tube), tubeDetails(tube, pressureUnit)];

const describeHardware = (item) => [item.name, hardwareDetails(item)];

const describeSegment = ({ label, sectionNumber, lengthFt }) => [
  label,
  joinParts(`Section ${sectionNumber}`, formatFeet(lengthFt)),
];

const describeProject = ({ name, clientLocation, status, installDate }) => [
  name,
  joinParts(clientLocation, STATUSES[status], installDate && formatDay(installDate)),
];

/** For each collection that a form can pick from. `describe` gives a row's title and detail. */
export const PICKABLE = {
  tubes: {
    title: 'Choose a tube',
    searchLabel: 'Search tubes',
    describe: describeTube,
    selectMatches: searchingRows(selectTubes, describeTube),
    add: { label: 'Add tube', screen: 'TubeForm' },
  },
  hardware: {
    title: 'Choose hardware',
    searchLabel: 'Search hardware',
    describe: describeHardware,
    selectMatches: searchingRows(selectHardware, describeHardware),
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
    selectMatches: searchingRows(selectSegmentsOf, describeSegment),
  },
};
