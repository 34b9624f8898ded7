import fc from 'fast-check';
import { aProject } from '../../../testing/records';
import { formatDay, localDay, noonOf } from './dates';
import { lengthCodec, numberCodec, readForm } from './forms';
import { footageOf, kilovoltWarning, loadOf } from './power';
import { earlierBuilds, suggestRatings } from './ratings';
import { repeatName, repeatOf } from './repeat';
import { SCHEMAS } from './schemas';
import { matching, searchTextOf, searchWords } from './search';
import { totalsOf } from './segments';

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

test('over 15 kV is a warning', () => {
  expect([15, 18].map(kilovoltWarning)).toEqual([null, expect.stringContaining('15 kV')]);
});

test('lengths take fractions and inches', () => {
  expect([feet('3 1/2'), feet('3/4'), feet(`3' 6"`), feet('1.2', 'in')]).toEqual([
    3.5, 0.75, 3.5, 0.1,
  ]);
});

test.each([
  [[1.15, 1.2], 2.4],
  [[0.35, 0.3], 0.7],
])('%j ft total %d', (lengths, total) => {
  expect(totalsOf(lengths.map((lengthFt) => ({ lengthFt }))).totalLengthFt).toBe(total);
});

test.each([
  [25, '25 of 30 mA, 16.7% headroom'],
  [30, '30 of 30 mA, 0.0% headroom'],
  [30.01, 'Overload, 0.01 mA over'],
  [null, undefined],
])('a load of %j on 30 mA', (estimatedLoadMa, summary) => {
  expect(loadOf({ estimatedLoadMa, transformerMa: 30 })?.summary).toBe(summary);
});

test('footage adds a foot for each electrode pair', () => {
  const sign = { totalLengthFt: 17.5, sectionCount: 2, transformerMaxFt: 26 };
  expect(footageOf(sign)).toMatchObject({ figures: '19.5 of 26 ft', isOver: false });
  expect(footageOf({ ...sign, transformerMaxFt: 19 }).isOver).toBe(true);
  expect(footageOf({ ...sign, sectionCount: 0 })).toBeNull();
});

test.each([
  ['Pacific/Auckland', '2027-01-07'],
  ['America/Los_Angeles', '2027-01-06'],
])('days hold in %s', (zone, today) => {
  globalThis.setTimeZone(zone);
  expect(localDay(new Date('2027-01-07T03:00:00Z'))).toBe(today);
  expect(localDay(noonOf('2025-03-15'))).toBe('2025-03-15');
  expect(formatDay('2025-03-15')).toMatch(/\b15\b/);
});

test('search takes every word, in any order, without case, accents or patterns', () => {
  const texts = [searchTextOf('Café Lumière', 'Quay St'), searchTextOf('Cafe (old)')];
  const found = (query) => matching([0, 1], texts, searchWords(query));
  expect(['quay CAFE', 'café', '(', '.*'].map(found)).toEqual([[0], [0, 1], [1], []]);
});

test('the shop’s own ratings and nearest builds come first', () => {
  const rating = { transformerKv: 10, transformerMa: 35 };
  const builds = [1, 9, 12, 30].map((totalLengthFt) =>
    aProject(`${totalLengthFt}`, { ...rating, status: 'installed', totalLengthFt }),
  );
  const open = aProject('open', { ...rating, totalLengthFt: 10 });
  expect(suggestRatings(builds).map((r) => r.transformerKv)).toEqual([10, 6, 7.5, 9, 12, 15]);
  const unfit = [
    { ...open, id: 'also active' },
    { ...open, id: '60 mA', status: 'installed', transformerMa: 60 },
  ];
  expect(earlierBuilds(open, [open, ...unfit, ...builds]).map(({ id }) => id)).toEqual([
    '9',
    '12',
    '1',
  ]);
});

test('a repeat’s name fits without splitting a character', () => {
  expect(repeatName(`${'a'.repeat(70)}e\u0301zz`)).toBe(`${'a'.repeat(70)} (repeat)`);
});

test('a repeat carries over every field that is not reset', () => {
  const anyRecord = (collection) =>
    fc.record(
      Object.fromEntries(
        [...Object.keys(SCHEMAS[collection].fields), 'addedLater'].map((name) => [
          name,
          fc.string(),
        ]),
      ),
    );
  const parts = ['projects', 'segments', 'projectHardware'].map(anyRecord);
  fc.assert(
    fc.property(...parts, (project, segment, link) => {
      const given = { id: 'copy', newId: () => 'part', now: 'now' };
      expect(repeatOf({ project, segments: [segment], links: [link] }, given)).toEqual({
        project: {
          ...project,
          ...{ id: 'copy', name: repeatName(project.name), status: 'active', installDate: null },
          ...{ sourceProjectId: project.id, createdAt: 'now', updatedAt: 'now' },
        },
        segments: [{ ...segment, id: 'part', projectId: 'copy' }],
        links: [{ ...link, projectId: 'copy' }],
      });
    }),
    { seed: 1 },
  );
});
