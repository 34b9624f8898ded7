import { denoise, formatAmount } from './numbers';

// How many of each unit make one of the unit that is stored.
const PER_STORED_UNIT = { in: 12, mbar: 1013.25 / 760 };

export const toStoredUnit = (value, unit) =>
  PER_STORED_UNIT[unit] ? denoise(value / PER_STORED_UNIT[unit]) : value;

export const fromStoredUnit = (value, unit) =>
  PER_STORED_UNIT[unit] ? denoise(value * PER_STORED_UNIT[unit]) : value;

export const formatFeet = (lengthFt) => formatAmount(lengthFt, 'ft', 2);

export const formatPressure = (pressureTorr, unit) =>
  formatAmount(fromStoredUnit(pressureTorr, unit), unit, 2);
