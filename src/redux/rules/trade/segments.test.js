import { totalsOf } from './segments';

test.each([
  [[1.15, 1.2], 2.4],
  [[0.35, 0.3], 0.7],
])('%j ft total %d', (lengths, total) => {
  expect(totalsOf(lengths.map((lengthFt) => ({ lengthFt }))).totalLengthFt).toBe(total);
});
