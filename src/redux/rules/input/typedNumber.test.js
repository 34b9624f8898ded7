import fc from 'fast-check';
import { lengthCodec, numberCodec, readForm } from './forms';

function read(collection, name, codec, typed) {
  const form = { collection, codecs: { [name]: codec }, record: {} };
  const { fields, errors } = readForm(form, { [name]: typed });
  return errors[name] ?? fields[name];
}
const kilovolts = (typed) => read('projects', 'transformerKv', numberCodec('kV'), typed);
const feet = (typed, unit = 'ft') => read('segments', 'lengthFt', lengthCodec(unit), typed);

test.each([
  ...['7.5', '7,5', ' 7.5 ', '7.5 kV', '7,5KV'].map((typed) => [typed, 7.5]),
  ['.5', 0.5],
  ['0,005', 0.005],
  [' ', null],
  ['18', 18],
  ['1,200', expect.stringContaining('1.2 or 1200')],
  ['12/30', expect.stringContaining('slash')],
  ['1 2', expect.stringContaining('spaces')],
  ...['0x10', '1e3', 'Infinity'].map((typed) => [typed, expect.stringContaining('not a plain')]),
  ['-4', expect.stringContaining('minus')],
  ['0', 'Enter a number above 0'],
  ['9000', 'Enter kilovolts: 9000 V is 9 kV'],
])('%j typed as kV', (typed, result) => expect(kilovolts(typed)).toEqual(result));

test('lengths take fractions and inches', () => {
  expect([feet('3 1/2'), feet('3/4'), feet(`3' 6"`), feet('1.2', 'in')]).toEqual([
    3.5, 0.75, 3.5, 0.1,
  ]);
});

test('feet where the inches belong are refused in words', () => {
  expect(feet(`3'6'`)).toBe(`Enter this in inches, not “'”`);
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
    .replace(/\u200b/g, '')
    .trim()
    .toLowerCase();
const amountOf = (digits) => Number(digits.replace(',', '.'));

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
  [
    'kV',
    kilovolts,
    ['7.5', '7,5 kV', '12', '.5', '15KV'],
    (typed) => amountOf(plain(typed).replace(/ ?kv\.?$/, '')),
  ],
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
