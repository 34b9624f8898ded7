const SPELLINGS = {
  ft: ['feet', 'foot', "'", '’', '‘', '′'],
  in: ['inch', 'inches', '"', '”', '“', '″', "''", '’’'],
  m: ['metre', 'metres', 'meter', 'meters'],
  cm: ['centimetre', 'centimetres', 'centimeter', 'centimeters'],
  mm: ['millimetre', 'millimetres', 'millimeter', 'millimeters'],
  kV: ['kilovolt', 'kilovolts'],
  V: ['volt', 'volts'],
  A: ['amp', 'amps'],
  mA: ['milliamp', 'milliamps'],
  W: ['watt', 'watts'],
  torr: ['mmhg'],
  mbar: ['millibar', 'millibars'],
  micron: ['microns', 'µ', 'μ', 'µm', 'μm', 'mtorr', 'millitorr'],
};

const UNITS = new Map(
  Object.entries(SPELLINGS).flatMap(([unit, others]) =>
    [unit.toLowerCase(), ...others].map((spelling) => [spelling, unit]),
  ),
);

/** The unit that a word spells, in any case. A word that spells none stands for itself. */
export function unitSpelledBy(word) {
  const plain = (word ?? '').toLowerCase().replace(/[\s.]/g, '');
  return UNITS.get(plain) ?? plain;
}
