import { mismatchesOf } from './hardwareMatch';

const ONE = { transformerKv: 9, transformerMa: 30 };
const TWO = { ...ONE, extraTransformers: [{ transformerKv: 12, transformerMa: 60 }] };

const item = (type, ratingValue, ratingUnit, currentMa) => ({
  name: 'It',
  type,
  ratingValue,
  ratingUnit,
  currentMa,
});

const messages = (project, linked, segments = []) =>
  mismatchesOf({ project, segments, links: linked.map((hardware) => ({ hardware })) }).map(
    ({ message }) => message.replace('“It” is rated ', ''),
  );

test.each([
  [ONE, [item('transformer', 9000, 'V', 30)], []],
  [ONE, [item('transformer', 9, 'kV', 60)], ['9 kV / 60 mA, not this project’s 9 kV / 30 mA']],
  [TWO, [item('transformer', 12, 'kV', 60)], []],
  [
    TWO,
    [item('transformer', 9, 'kV', 60)],
    ['9 kV / 60 mA, not this project’s 9 kV / 30 mA or 12 kV / 60 mA'],
  ],
  [ONE, [item('gto_cable', 5, 'kV')], ['5 kV, below this project’s 9 kV']],
  [ONE, [item('gto_cable', 5, 'KV.')], ['5 KV., below this project’s 9 kV']],
  [ONE, [item('gto_cable', 9, 'kV'), item('electrode', 13, 'mm')], []],
  [TWO, [item('electrode', 30, 'mA')], ['30 mA, below transformer 2’s 60 mA']],
  [TWO, [item('electrode', 30, 'mA'), item('electrode', 60, 'mA')], []],
  [{}, [item('transformer', 9, 'kV'), item('electrode', 20, 'mA')], []],
])('linked hardware, case %#', (project, linked, expected) => {
  expect(messages(project, linked)).toEqual(expected);
});

test('a segment’s electrode is checked against its own transformer', () => {
  const hardware = item('electrode', 30, 'mA');
  expect(messages(TWO, [], [{ hardware }])).toEqual([]);
  expect(messages(TWO, [], [{ hardware, transformerNumber: 2 }])).toEqual([
    '30 mA, below transformer 2’s 60 mA',
  ]);
});
