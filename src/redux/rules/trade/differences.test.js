import { aHardwareItem, aProject, aSegment, aTube } from '../../../../testing/records';
import { differencesBetween, reasonToRecheckMaximum } from './differences';

const rating = { transformerKv: 9, transformerMa: 30 };
const shell = { hardwareId: 'Shell', hardware: aHardwareItem('Shell'), quantity: 2 };
const [a, b, c, d] = ['A', 'B', 'C', 'D'].map((label, i) =>
  aSegment('Sign', label, { lengthFt: i + 1, tubeId: 'Ruby', tube: aTube('Ruby') }),
);
const project = aProject('Sign', { ...rating, transformerMaxFt: 26 });
const source = { project, segments: [a, b, c], links: [shell] };

test('a repeat lists each way in which it differs', () => {
  expect(differencesBetween(source, source)).toEqual([]);
  const repeat = {
    project: { ...project, transformerKv: 12, transformerMaxFt: null, estimatedLoadMa: 25 },
    segments: [{ ...b, lengthFt: 5 }, a, d],
    links: [{ ...shell, quantity: 4 }],
  };
  expect(differencesBetween(source, repeat)).toEqual([
    'Transformer: 9 kV / 30 mA → 12 kV / 30 mA',
    'Maximum footage: 26 ft → none',
    'Load: none → 25 mA',
    'Segment “B”: length 2 ft → 5 ft',
    'Segment added: “D”',
    'Segment removed: “C”',
    'Segments reordered',
    'Shell: quantity 2 → 4',
  ]);
});

test('other glass prompts a recheck of the maximum', () => {
  const thinner = { ...a, tube: aTube('Thin', { diameterMm: 8 }) };
  expect(reasonToRecheckMaximum(source, source)).toBeNull();
  expect(reasonToRecheckMaximum(source, { ...source, segments: [thinner] })).toBe('glass');
});

test('a finished repeat no longer prompts a recheck', () => {
  const reasonWhen = (status) =>
    reasonToRecheckMaximum(source, {
      ...source,
      project: { ...project, transformerMa: 60, status },
    });
  expect(['active', 'installed', 'archived'].map(reasonWhen)).toEqual(['transformer', null, null]);
});
