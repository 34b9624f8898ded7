import { footageOf, kilovoltWarning, loadOf, ratingMovedFrom } from './power';

test('over 15 kV is a warning', () => {
  expect([15, 18].map(kilovoltWarning)).toEqual([null, expect.stringContaining('15 kV')]);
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

test('a rating has moved only if there was one before', () => {
  const rating = { transformerKv: 9, transformerMa: 30 };
  expect(ratingMovedFrom(rating, { ...rating, transformerMa: 60 })).toBe(true);
  expect(ratingMovedFrom({}, rating)).toBe(false);
});

test('footage equal to the maximum is not over it', () => {
  expect(footageOf({ totalLengthFt: 24, sectionCount: 2, transformerMaxFt: 26 }).isOver).toBe(
    false,
  );
});
