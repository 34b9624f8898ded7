import { denoise, formatAmount } from './numbers';

// What each unit measures, and its size among the others that measure the same.
const UNITS = new Map([
  ['ft', ['length', 304.8]],
  ['in', ['length', 25.4]],
  ['m', ['length', 1000]],
  ['cm', ['length', 10]],
  ['mm', ['length', 1]],
  ['kV', ['voltage', 1000]],
  ['V', ['voltage', 1]],
  ['A', ['current', 1000]],
  ['mA', ['current', 1]],
  ['torr', ['pressure', 1000]],
  ['mbar', ['pressure', 760_000 / 1013.25]],
  ['micron', ['pressure', 1]],
]);

export const measureOf = (unit) => UNITS.get(unit)?.[0];

export const canConvert = (from, to) => UNITS.has(from) && measureOf(from) === measureOf(to);

export const unitsLike = (unit) => [...UNITS.keys()].filter((other) => canConvert(unit, other));

export const convert = (value, from, to) =>
  from === to ? value : denoise((value * UNITS.get(from)[1]) / UNITS.get(to)[1]);

export const formatFeet = (lengthFt) => formatAmount(lengthFt, 'ft', 2);

const formatIn = (lengthFt, unit) => formatAmount(convert(lengthFt, 'ft', unit), unit, 2);

/** In feet, with the metres beside them for those who work in metres. */
export const formatTotal = (lengthFt, { segmentEntryUnit: unit }) =>
  formatAmount(lengthFt, 'ft', 1) + (unit === 'm' ? ` (${formatIn(lengthFt, unit)})` : '');

/** One segment in feet, and in the unit that the shop measures in. */
export const formatBendLength = (lengthFt, { segmentEntryUnit: unit }) =>
  formatFeet(lengthFt) + (unit === 'ft' ? '' : ` (${formatIn(lengthFt, unit)})`);

export const formatPressure = (pressureTorr, unit, decimals = 2) =>
  formatAmount(convert(pressureTorr, 'torr', unit), unit, decimals);
