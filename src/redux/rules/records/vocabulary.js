// Stored value → the words shown for it, in the order that pickers offer them.

export const STATUSES = { active: 'Active', installed: 'Installed', archived: 'Archived' };
export const STATUS_NAMES = Object.keys(STATUSES);

export const GASES = { neon: 'Neon', argon_mercury: 'Argon-mercury', other: 'Other' };

export const SWATCHES = {
  red: 'Red',
  orange: 'Orange',
  gold: 'Gold',
  yellow: 'Yellow',
  lime: 'Lime',
  green: 'Green',
  turquoise: 'Turquoise',
  blue: 'Blue',
  purple: 'Purple',
  pink: 'Pink',
  warm_white: 'Warm white',
  white: 'White',
};

export const HARDWARE_TYPES = {
  transformer: 'Transformer',
  electrode: 'Electrode',
  gto_cable: 'GTO cable',
  housing: 'Housing',
  other: 'Other',
};

export const SERVICE_TYPES = {
  bombardment: 'Bombardment',
  vacuum_test: 'Vacuum test',
  leak_check: 'Leak check',
  fill: 'Fill',
  repair: 'Repair',
  other: 'Other',
};

export const LENGTH_UNITS = { ft: 'Feet', in: 'Inches', m: 'Metres' };
export const PRESSURE_UNITS = { torr: 'torr', mbar: 'mbar' };
export const GAUGE_UNITS = { ...PRESSURE_UNITS, micron: 'micron' };
export const RATING_UNITS = { kV: 'kV', mA: 'mA', V: 'V', W: 'W', mm: 'mm', ft: 'ft' };

/** The unit that a type of hardware is rated in, where it has one. */
export const USUAL_RATING_UNITS = { transformer: 'kV', electrode: 'mA', gto_cable: 'kV' };
