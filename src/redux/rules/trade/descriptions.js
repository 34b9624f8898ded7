import { STATUSES } from '../records/vocabulary';
import { formatDay } from '../format/dates';
import { hardwareDetails, tubeDetails, tubeName } from './library';
import { joinParts } from '../format/text';
import { formatFeet } from '../format/units';

// A record's title and detail, enough to pick it out from others like it.

export const describeTube = (tube, { pressureUnit }) => [
  tubeName(tube),
  tubeDetails(tube, pressureUnit),
];

export const describeHardware = (item) => [item.name, hardwareDetails(item)];

export const describeSegment = ({ label, sectionNumber, lengthFt }) => [
  label,
  joinParts(`Section ${sectionNumber}`, formatFeet(lengthFt)),
];

export const describeProject = ({ name, clientLocation, status, installDate }, repeatLabel) => [
  name,
  joinParts(clientLocation, repeatLabel, STATUSES[status], installDate && formatDay(installDate)),
];
