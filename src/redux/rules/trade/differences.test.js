import { aHardwareItem, aProject, aSegment, aTube } from '../../../../testing/records';
import { differencesBetween } from './differences';

const ruby = aTube('Ruby', { pressureTorr: 12 });
const shell = { hardwareId: 'Shell', hardware: aHardwareItem('Shell'), quantity: 2 };
const letters = [...'ABCDE'].map((label, position) =>
  aSegment('Sign', label, { position, lengthFt: position + 1, tubeId: 'Ruby', tube: ruby }),
);
const project = aProject('Sign', {
  transformerKv: 9,
  transformerMa: 30,
  transformerMaxFt: 26,
  notes: 'Roll 2.',
});
const source = { project, segments: letters.slice(0, 4), links: [shell] };

const differences = (changed) =>
  differencesBetween(source, { ...source, ...changed }, { pressureUnit: 'torr' });
const eachWith = (fields) => ({
  segments: source.segments.map((one) => ({ ...one, ...fields(one) })),
});

test('a repeat lists each way in which it differs', () => {
  const [a, b, , d, e] = letters;
  expect(differences()).toEqual([]);
  expect(
    differences({
      project: { ...project, transformerKv: 12, transformerMaxFt: null, estimatedLoadMa: 25 },
      segments: [{ ...b, lengthFt: 7 }, a, d, e],
      links: [{ ...shell, quantity: 4 }],
    }),
  ).toEqual([
    'Transformer: 9 kV / 30 mA to 12 kV / 30 mA',
    'Maximum footage: 26 ft to none',
    'Load: none to 25 mA',
    'Segment “B”: length 2 to 7 ft',
    'Segment added: “E”',
    'Segment removed: “C”',
    'Segments reordered',
    'Shell: quantity 2 to 4',
  ]);
});

test('a change to many segments is one line, which says what changed', () => {
  const refilled = { tubeId: 'Refilled', tube: { ...ruby, pressureTorr: 14 } };
  expect(differences(eachWith(() => refilled))).toEqual(['4 segments: tube 12 to 14 torr']);
  expect(differences(eachWith(({ lengthFt }) => ({ lengthFt: lengthFt * 1.5 })))).toEqual([
    '4 segments: length 10 to 15 ft in all',
  ]);
});

test.each([
  ['Make it BLUE this time', 'Notes: now “Make it BLUE this time”'],
  ['Roll 2.\nMake it BLUE', 'Notes: added “Make it BLUE”'],
  [null, 'Notes: removed'],
])('the notes %j are a difference', (notes, line) => {
  expect(differences({ project: { ...project, notes } })).toEqual([line]);
});

test('with several transformers, each is named', () => {
  const extraTransformers = [{ transformerKv: 12, transformerMa: 30 }];
  expect(
    differences({
      project: { ...project, transformerMaxFt: 20, extraTransformers },
      ...eachWith(({ position }) => position > 1 && { transformerNumber: 2 }),
    }),
  ).toEqual([
    'Transformer 1 maximum footage: 26 to 20 ft',
    'Transformer 2 added: 12 kV / 30 mA',
    'Segments “C” and “D”: transformer 1 to 2',
  ]);
});

test('after a removal, a transformer is known by its figures and not its number', () => {
  const second = { transformerKv: 12, transformerMa: 30, transformerMaxFt: 42 };
  const withTwo = {
    ...source,
    project: { ...project, extraTransformers: [second] },
    ...eachWith(({ position }) => position > 1 && { transformerNumber: 2 }),
  };
  expect(
    differencesBetween(withTwo, { ...source, project: { ...project, ...second } }, {}),
  ).toEqual(['Transformer 1 removed: 9 kV / 30 mA', 'Segments “A” and “B”: transformer now 1']);
});
