import fc from 'fast-check';
import { convertingCodec, gaugeCodec, numberCodec } from './codecs';
import { formOn } from './forms';

function read(collection, name, codec, typed) {
  const { fields, errors } = formOn(collection, {}, { [name]: codec }).read({
    [name]: typed,
    gaugeUnit: 'torr',
  });
  return errors[name]?.message ?? fields[name];
}
const kilovolts = (typed) => read('projects', 'transformerKv', numberCodec('kV'), typed);
const feet = (typed, unit = 'ft') =>
  read(
    'segments',
    'lengthFt',
    convertingCodec('ft', () => unit),
    typed,
  );

test.each([
  ...['7.5', '7,5', ' 7.5 ', '7.5 kV', '7,5KV', '٧٫٥', '۷٫۵', '७.५', '7,500 V', '7500v'].map(
    (typed) => [typed, 7.5],
  ),
  ['.5', 0.5],
  ['0,005', 0.005],
  [' ', null],
  ['18', 18],
  ['1,200', expect.stringContaining('1.2 or 1200')],
  ['12/30', expect.stringContaining('slash')],
  ['1 2', expect.stringContaining('spaces')],
  ...['0x10', '1e3', 'Infinity'].map((typed) => [typed, expect.stringContaining('not a plain')]),
  ['-4', expect.stringContaining('minus')],
  ['Nine KV', expect.stringContaining('“Nine KV”')],
  ['30 mA', '“30 mA” has the wrong unit. Enter this in kV'],
  ['0', 'Enter a number above 0'],
  ['9000', 'Enter kilovolts: 9000 V is 9 kV'],
])('%j typed as kV', (typed, result) => expect(kilovolts(typed)).toEqual(result));

test.each([
  ...['3 1/2', '3½', `3' 6"`, '42 in', '1.0668 m', '106,68cm'].map((typed) => [typed, 3.5]),
  ['3/4', 0.75],
  ['762 mm', 2.5],
])('%j is %d ft', (typed, lengthFt) => expect(feet(typed)).toBe(lengthFt));

test('1.2 inches meet the least length', () => expect(feet('1.2', 'in')).toBe(0.1));

test.each(['12,000', '12.000', '12 000', '12000 V', '12 kV'])('%j is 12000 V', (typed) => {
  expect(read('hardware', 'ratingValue', numberCodec('V'), typed)).toBe(12000);
});

test.each([
  ['5E-4', 0.0005],
  ['1,5e-3 torr', 0.0015],
  ['12 mm Hg', 12],
  ['5 millitorr', 0.005],
])('a gauge’s %j is %d torr', (typed, torr) => {
  expect(read('serviceEntries', 'gaugeReading', gaugeCodec, typed)).toBe(torr);
});

test('feet where the inches belong are refused in words', () => {
  expect(feet(`3'6'`)).toBe(`“3'6'” has the wrong unit. Enter inches after the feet`);
});

const SLIPS = [...'0159.,-+/ eExk\'"½٣７', '\u00a0', '\u200b', 'kV', 'ft', 'in', '👍', ''];

/** A well-formed entry with a few characters added, dropped or replaced. */
const mistyped = (...entries) =>
  fc
    .tuple(
      fc.constantFrom(...entries),
      fc.array(fc.tuple(fc.nat(9), fc.nat(1), fc.constantFrom(...SLIPS)), { maxLength: 3 }),
    )
    .map(([entry, slips]) =>
      slips.reduce(
        (text, [at, gone, slip]) => text.slice(0, at) + slip + text.slice(at + gone),
        entry,
      ),
    );

const plain = (typed) =>
  typed
    .normalize('NFKC')
    .replace(/٣/g, '3')
    .replace(/\u200b/g, '')
    .trim()
    .toLowerCase();
const amountOf = (digits) => Number(digits.replace(',', '.'));

function kilovoltsIn(text) {
  const digits = text.replace(/ ?k?v\.?$/, '');
  if (!/[^k]v/.test(text)) return amountOf(digits);
  return amountOf(digits.replace(/^(\+?[1-9]\d{0,2})\D+(\d{3})$/, '$1$2')) / 1000;
}

/** Feet, by adding up every number in the text. It shares no pattern with the parser. */
function feetIn(typed) {
  const parts = plain(typed.replace(/½/g, ' 1/2'))
    .replace(/\s*[/⁄]\s*/g, '/')
    .match(/[\d.,/]*\d|''|['"]|[a-z]+/g);
  let [total, pending, perFoot] = [0, 0, 1];
  for (const part of parts) {
    const [above, below = 1] = part.split('/').map(amountOf);
    if (/\d/.test(part)) pending += above / below;
    else [total, pending, perFoot] = [total + pending / (/^(f|'$)/.test(part) ? 1 : 12), 0, 12];
  }
  return total + pending / perFoot;
}

test.each([
  ['kV', kilovolts, ['7.5', '7,5 kV', '12', '.5', '15KV'], (typed) => kilovoltsIn(plain(typed))],
  ['length', feet, ['3.5', '3 1/2', '3/4', `3' 6"`, '42 in', '2,25 ft'], feetIn],
])('a mistyped %s is read whole or refused with a cause', (name, readTyped, entries, meant) => {
  const results = fc
    .sample(mistyped(...entries), { seed: 7, numRuns: 5000 })
    .map((typed) => ({ typed, result: readTyped(typed) }));
  const ofType = (type) => results.filter(({ result }) => typeof result === type);
  const isMisread = ({ typed, result }) => !(Math.abs(result - meant(typed)) < 1e-9);
  const namesNoCause = ({ result }) =>
    !/^[A-Z“].* \w+ /.test(result) || /NaN|undefined/.test(result);

  expect(ofType('number').filter(isMisread)).toEqual([]);
  expect(ofType('string').filter(namesNoCause)).toEqual([]);
  expect(results.filter(({ typed, result }) => result == null && plain(typed) !== '')).toEqual([]);
  expect(Math.min(ofType('number').length, ofType('string').length)).toBeGreaterThan(1000);
});
