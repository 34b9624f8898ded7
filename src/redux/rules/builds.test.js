import { aHardwareItem, aProject, aSegment, aTube } from '../../../testing/records';
import { differencesBetween, reasonToRecheckMaximum } from './differences';
import { powerMismatch } from './library';
import { PROJECT_ORDER } from './order';
import { ratingMovedFrom } from './power';
import { standingAfter } from './status';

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

test('other glass or another rating prompts a recheck of the maximum', () => {
  const thinner = { ...a, tube: aTube('Thin', { diameterMm: 8 }) };
  expect(reasonToRecheckMaximum(source, source)).toBeNull();
  expect(reasonToRecheckMaximum(source, { ...source, segments: [thinner] })).toBe('glass');
  expect(ratingMovedFrom(rating, { ...rating, transformerMa: 60 })).toBe(true);
  expect(ratingMovedFrom({}, rating)).toBe(false);
});

test('Active lists undated jobs, newest first, then the soonest; Installed, the newest', () => {
  const dated = ['2027-05-01', '2027-02-01'].map((day) => aProject(day, { installDate: day }));
  const undated = [aProject('old'), aProject('new', { createdAt: '2026-06-01T12:00:00.000Z' })];
  const order = (status) => [...dated, ...undated].sort(PROJECT_ORDER[status]).map(({ id }) => id);
  expect(order('active')).toEqual(['new', 'old', '2027-02-01', '2027-05-01']);
  expect(order('installed')).toEqual(['2027-05-01', '2027-02-01', 'new', 'old']);
});

test('a move keeps a date that is there, unless today is chosen', () => {
  const dayAfter = (from, to, useToday) =>
    standingAfter({ status: from, installDate: '2027-05-01' }, to, {
      today: '2027-01-06',
      useToday,
    }).installDate;
  expect(dayAfter('active', 'installed')).toBe('2027-05-01');
  expect(dayAfter('active', 'installed', true)).toBe('2027-01-06');
  expect(dayAfter('archived', 'active')).toBe('2027-05-01');
});

test.each([
  ['transformer', 9000, 'V', null],
  ['transformer', 12, 'kV', 'Rated 12 kV, not this project’s 9 kV'],
  ['electrode', 60, 'mA', null],
  ['electrode', 20, 'mA', 'Rated 20 mA, below this project’s 30 mA'],
])('a %s rated %d %s', (type, ratingValue, ratingUnit, message) => {
  expect(powerMismatch({ type, ratingValue, ratingUnit }, rating)).toBe(message);
});
