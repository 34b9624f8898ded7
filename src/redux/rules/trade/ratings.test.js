import { aProject } from '../../../../testing/records';
import { suggestRatings } from './ratings';

test('the shop’s own ratings come first', () => {
  const rating = { transformerKv: 10, transformerMa: 35 };
  const builds = [1, 9, 12, 30].map((totalLengthFt) =>
    aProject(`${totalLengthFt}`, { ...rating, status: 'installed', totalLengthFt }),
  );
  expect(suggestRatings(builds).map((r) => r.transformerKv)).toEqual([10, 6, 7.5, 9, 12, 15]);
});
