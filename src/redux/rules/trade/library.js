import { cachedByIdentity } from '../cache';
import { GASES, HARDWARE_TYPES } from '../records/vocabulary';
import { sameValue } from '../records/collections';
import { formatAmount } from '../format/numbers';
import { groupBy } from '../records/grouping';
import { compareText, joinParts, listed, quoted } from '../format/text';
import { formatPressure } from '../format/units';
import { sortKeyOf } from './order';

export const gasName = ({ gas, gasNote }) =>
  gas === 'other' ? gasNote || 'Other gas' : GASES[gas];

export const tubeName = (tube) => `${tube.colorCode}, ${formatAmount(tube.diameterMm, 'mm')}`;

export const tubeDetails = (tube, pressureUnit) =>
  joinParts(
    [tube.manufacturer, tube.productCode].filter(Boolean).join(' '),
    gasName(tube),
    tube.gas !== 'other' && tube.gasNote,
    tube.pressureTorr != null && formatPressure(tube.pressureTorr, pressureUnit),
    tube.coating,
  );

/** What a footage chart goes by: "12 mm neon". */
export const glassKindOf = cachedByIdentity(
  (tube) => `${formatAmount(tube.diameterMm, 'mm')} ${gasName(tube).toLowerCase()}`,
);

/** "Northglass" and "northglass " are one maker. */
const manufacturerKey = cachedByIdentity((tube) =>
  sortKeyOf(tube.manufacturer).trim().replace(/\s+/g, ' '),
);

/** Each manufacturer's key and most used spelling, in alphabetical order. */
export function manufacturersOf(tubes) {
  const rarestFirst = [...groupBy(tubes, 'manufacturer')].sort((a, b) => a[1].length - b[1].length);
  const names = new Map(rarestFirst.map(([name, [tube]]) => [manufacturerKey(tube), name]));
  return new Map([...names].sort(([a], [b]) => compareText(a, b)));
}

export const filterTubes = (tubes, { manufacturer, gas }) =>
  tubes.filter(
    (tube) =>
      (!gas || tube.gas === gas) && (!manufacturer || manufacturerKey(tube) === manufacturer),
  );

export const hardwareRating = ({ ratingValue, ratingUnit, currentMa }) =>
  [ratingValue && formatAmount(ratingValue, ratingUnit), currentMa && formatAmount(currentMa, 'mA')]
    .filter(Boolean)
    .join(' / ');

export const hardwareDetails = (item) => joinParts(HARDWARE_TYPES[item.type], hardwareRating(item));

/** Everything about a tube or hardware item but its notes and swatch describes the builds that use it. */
export const changesBuild = (item, fields) =>
  Object.keys(fields).some(
    (name) => !['notes', 'swatch'].includes(name) && !sameValue(item[name], fields[name]),
  );

export const PROJECTS_NAMED = 3;

/** `titleOf` names a project, and is asked only about those that are shown. */
export const namesOf = (projects, titleOf) =>
  listed(
    projects.map((project, i) => i < PROJECTS_NAMED && quoted(titleOf(project))),
    PROJECTS_NAMED,
  );

export const inUseMessage = (noun, projects, titleOf) =>
  `It is used by ${namesOf(projects, titleOf)}. Reassign the ${noun} there before deleting it; archiving a project does not free it.`;
