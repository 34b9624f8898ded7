import { powerMismatch, pressureWarning } from './library';

const rating = { transformerKv: 9, transformerMa: 30 };

test.each([
  ['transformer', 9000, 'V', null],
  ['transformer', 12, 'kV', 'Rated 12 kV, not this project’s 9 kV'],
  ['electrode', 60, 'mA', null],
  ['electrode', 20, 'mA', 'Rated 20 mA, below this project’s 30 mA'],
])('a %s rated %d %s', (type, ratingValue, ratingUnit, message) => {
  expect(powerMismatch({ type, ratingValue, ratingUnit }, rating)).toBe(message);
});

test('a fill warns above 30 torr', () => {
  expect(pressureWarning(30, 'torr')).toBeNull();
  expect(pressureWarning(35, 'torr')).toMatch(/^Over 30 torr/);
});
