import { aTube } from '../../../../testing/records';
import { circuitOf, circuitsOf, footageOf, headlineOf, loadOf, stripOf } from './power';

test.each([
  [25, { figures: '25 of 30 mA', verdict: '16.7% headroom', isOver: false }],
  [30, { figures: '30 of 30 mA', verdict: '0.0% headroom', isOver: false }],
  [30.01, { figures: '30.01 of 30 mA', verdict: '0.01 mA over', isOver: true }],
])('a load of %d on 30 mA', (estimatedLoadMa, load) => {
  expect(loadOf({ estimatedLoadMa, transformerMa: 30 })).toMatchObject(load);
});

test.each([
  [[17.5], 26, '18.5 of 26 ft', false],
  [[25], 26, '26 of 26 ft', false],
  [[25.25], 26.25, '26.25 of 26.25 ft', false],
  [[19 + 0.5 / 12], 20, '20.04 of 20 ft', true],
  [[19.0001], 20, '20.0001 of 20 ft', true],
  [[18.96], 20, '19.96 of 20 ft', false],
  [[0.66666666666667, 0.66666666666667, 0.66666666666667], 3, '3 of 3 ft', false],
  [[1.15, 1.2], null, '3.4 ft needed', false],
  [[], 26, '0 of 26 ft', false],
])('%j ft in one section, against %j', (lengths, transformerMaxFt, figures, isOver) => {
  const segments = lengths.map((lengthFt) => ({ lengthFt, sectionNumber: 1 }));
  expect(footageOf({ transformerMaxFt }, segments)).toMatchObject({ figures, isOver });
});

test.each([
  [{ estimatedLoadMa: 25 }, 'Load 25 mA'],
  [{ transformerMa: 30 }, 'Rated 30 mA'],
  [{}, undefined],
  [
    {
      transformerMa: 60,
      estimatedLoadMa: 48,
      extraTransformers: [{}, { transformerMa: 30, estimatedLoadMa: 25 }],
    },
    '25 of 30 mA +2',
  ],
])('a row says of %j: %s', (project, headline) => {
  expect(headlineOf(circuitsOf({ project, segments: [] }))).toBe(headline);
});

test('the strip is to scale, with half a foot of wire at each end of a section', () => {
  const part = (sectionNumber, lengthFt, colour) => ({
    sectionNumber,
    lengthFt,
    tube: aTube(colour),
  });
  const segments = [
    part(1, 1, 'Ruby'),
    part(1, 2, 'Clear Red'),
    part(1, 1, 'Blue'),
    part(2, 2, 'X9'),
  ];
  expect(stripOf(circuitOf({ transformerMaxFt: 16 }, segments))).toEqual({
    tubes: [
      { swatch: 'red', start: 0.5 / 16, end: 3.5 / 16 },
      { swatch: 'blue', start: 3.5 / 16, end: 4.5 / 16 },
      { swatch: null, start: 5.5 / 16, end: 7.5 / 16 },
    ],
    end: 0.5,
    mark: 1,
  });
  expect(stripOf(circuitOf({ transformerMaxFt: 6 }, segments))).toMatchObject({
    end: 1,
    mark: 0.75,
  });
});
