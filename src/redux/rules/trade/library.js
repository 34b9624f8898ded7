import { cachedByIdentity } from '../cache';
import { GASES, HARDWARE_TYPES } from '../records/vocabulary';
import { sameValue } from '../records/collections';
import { denoise, formatAmount } from '../format/numbers';
import { fold } from '../input/search';
import { compareText, joinParts, listed, quoted } from '../format/text';
import { formatPressure } from '../format/units';

const USUAL_MAX_TORR = 30;

const gasName = ({ gas, gasNote }) => (gas === 'other' ? gasNote || 'Other gas' : GASES[gas]);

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

/** Each diameter and gas among the segments' tubes, once: "12 mm neon, 15 mm argon-mercury". */
export function glassOf(segments) {
  const kinds = segments.filter((segment) => segment.tube).map(({ tube }) => glassKindOf(tube));
  return [...new Set(kinds)].sort().join(', ');
}

export const pressureWarning = (pressureTorr, unit) =>
  pressureTorr > USUAL_MAX_TORR
    ? `Over ${formatPressure(USUAL_MAX_TORR, unit)} is unusual for a fill. It will still save.`
    : null;

/** "Northglass" and "northglass " are one maker. */
const manufacturerKey = cachedByIdentity((tube) =>
  fold(tube.manufacturer).trim().replace(/\s+/g, ' '),
);

/** Each manufacturer's key and name, in alphabetical order. */
export function manufacturersOf(tubes) {
  const names = new Map(tubes.map((tube) => [manufacturerKey(tube), tube.manufacturer]));
  return new Map([...names].sort(([a], [b]) => compareText(a, b)));
}

export const filterTubes = (tubes, { manufacturer, gas }) =>
  tubes.filter(
    (tube) =>
      (!gas || tube.gas === gas) && (!manufacturer || manufacturerKey(tube) === manufacturer),
  );

export const hardwareRating = ({ ratingValue, ratingUnit }) =>
  ratingValue == null ? null : formatAmount(ratingValue, ratingUnit);

export const hardwareDetails = (item) => joinParts(HARDWARE_TYPES[item.type], hardwareRating(item));

const ELECTRICAL_UNITS = new Map([
  ['kv', ['kV', 1]],
  ['v', ['kV', 0.001]],
  ['ma', ['mA', 1]],
  ['a', ['mA', 1000]],
]);

/** How a hardware item disagrees with a project's power figures, if it does. */
export function powerMismatch(item, { transformerKv, transformerMa }) {
  const [unit, factor] = ELECTRICAL_UNITS.get(item.ratingUnit?.trim().toLowerCase()) ?? [];
  const needed = unit === 'kV' ? transformerKv : transformerMa;
  if (!unit || item.ratingValue == null || needed == null) return null;
  const rated = denoise(item.ratingValue * factor);
  const projectFigure = `this project’s ${formatAmount(needed, unit)}`;
  if (item.type === 'transformer' && rated !== needed) {
    return `Rated ${hardwareRating(item)}, not ${projectFigure}`;
  }
  if (item.type === 'electrode' && unit === 'mA' && rated < needed) {
    return `Rated ${hardwareRating(item)}, below ${projectFigure}`;
  }
  return null;
}

/** Everything about a tube or hardware item but its notes describes the builds that use it. */
export const changesBuild = (item, fields) =>
  Object.keys(fields).some((name) => name !== 'notes' && !sameValue(item[name], fields[name]));

export const PROJECTS_NAMED = 3;

export const namesOf = (projects) =>
  listed(
    projects.map((project) => quoted(project.name)),
    PROJECTS_NAMED,
  );

export const inUseMessage = (noun, projects) =>
  `It is used by ${namesOf(projects)}. Reassign the ${noun} there before deleting it; archiving a project does not free it.`;
