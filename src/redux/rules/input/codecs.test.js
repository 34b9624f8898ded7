import fc from 'fast-check';
import { convertingCodec, gaugeCodec, ratingCodec, textAfterUnitChange } from './codecs';

const SPELLINGS = {
  ft: ['ft', 'feet', "'", '’'],
  in: ['in', 'IN.', 'inches', '"', '”'],
  m: ['m', 'metres', 'Meters'],
  torr: ['torr', 'mmHg', 'mm Hg'],
  mbar: ['mbar', 'millibar'],
  micron: ['micron', 'millitorr', 'mTorr', 'µ'],
  kV: ['kV', 'KV', 'kilovolts'],
  V: ['V', 'volts'],
};

const inDigitsFrom = (zero) => (text) =>
  text.replace(/\d/g, (digit) => String.fromCharCode(zero + Number(digit))).replace('.', '٫');

const NUMERALS = [
  (text) => text,
  // Before exactly three digits, a comma is a question and not a spelling.
  (text) => text.replace(/\.(?!\d{3}$)/, ','),
  ...[0x660, 0x6f0].map(inDigitsFrom),
];

const retyped = (text, unit, { numerals, spelling, space }) =>
  `${space}${numerals(text)}${space}${['', ...SPELLINGS[unit]][spelling] ?? ''}`;

const anyWay = fc.record({
  numerals: fc.constantFrom(...NUMERALS),
  spelling: fc.nat(5),
  space: fc.constantFrom('', ' ', '\u00a0'),
});

const expectForAll = (...parts) => fc.assert(fc.property(...parts), { seed: 13, numRuns: 1500 });

test.each([
  ['ft', { ft: 1, in: 12, m: 0.3048 }],
  ['torr', { torr: 1, mbar: 1.333223684 }],
])(
  'a value in %s, shown in any unit and typed back in any spelling, is the same',
  (storedUnit, factors) => {
    const anyValue = fc.integer({ min: 1e6, max: 1e9 }).map((n) => n / 1e7);
    expectForAll(anyValue, fc.constantFrom(...Object.keys(factors)), anyWay, (value, unit, way) => {
      const codec = convertingCodec(storedUnit, () => unit);
      const shown = codec.show(value);
      expect(Math.abs(shown - value * factors[unit])).toBeLessThan(0.000501);
      expect(codec.read(retyped(shown, unit, way), {}, value)).toBe(value);
      expect(codec.read(retyped(shown, unit, way), {}, null)).toBeCloseTo(shown / factors[unit], 6);
    });
  },
);

test('so is a rating in V or kV', () => {
  const anyVolts = fc.integer({ min: 1, max: 99_999 });
  expectForAll(anyVolts, fc.constantFrom('V', 'kV'), anyWay, (volts, ratingUnit, way) => {
    const shown = textAfterUnitChange(`${volts}`, { value: volts, unit: 'V' }, 'V', ratingUnit);
    expect(ratingCodec.read(retyped(shown, ratingUnit, way), { ratingUnit })).toBe(
      ratingUnit === 'V' ? volts : volts / 1000,
    );
  });
});

test('so is a gauge reading, with or without an exponent', () => {
  const anyReading = fc.tuple(fc.integer({ min: 1, max: 999 }), fc.integer({ min: -9, max: 2 }));
  expectForAll(
    anyReading,
    fc.constantFrom('torr', 'mbar', 'micron'),
    anyWay,
    (parts, gaugeUnit, way) => {
      const value = Number(parts.join('e'));
      for (const text of [gaugeCodec.show(value), parts.join('E')]) {
        expect(gaugeCodec.read(retyped(text, gaugeUnit, way), { gaugeUnit })).toBe(value);
      }
    },
  );
});

test.each([
  ['8', { value: 8, unit: 'ft' }, 'ft', 'm', '2.438'],
  ['9', { value: 8, unit: 'ft' }, 'ft', 'in', '9'],
  ['7500', { value: 7500, unit: 'V' }, 'V', 'mA', '7500'],
  ['9', { value: 9, unit: 'kV' }, 'mA', 'V', '9000'],
  ['12', { value: 12000, unit: 'V' }, 'mA', 'V', '12000'],
  ['30', { value: 9, unit: 'kV' }, 'mA', 'V', '30'],
  ['2', { value: 2, unit: 'torr' }, 'torr', 'micron', '2'],
])('%j, saved as %j, from %s to %s is %j', (text, saved, from, to, result) => {
  expect(textAfterUnitChange(text, saved, from, to)).toBe(result);
});
