import { aProject } from '../../../../testing/records';
import { earlierBuilds, suggestRatings } from './ratings';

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
