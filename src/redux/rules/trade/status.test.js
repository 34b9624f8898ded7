import { statusAndDateAfter } from './status';

test('a move keeps a date that is there, unless today is chosen', () => {
  const dayAfter = (from, to, useToday) =>
    statusAndDateAfter({ status: from, installDate: '2027-05-01' }, to, {
      today: '2027-01-06',
      useToday,
    }).installDate;
  expect(dayAfter('active', 'installed')).toBe('2027-05-01');
  expect(dayAfter('active', 'installed', true)).toBe('2027-01-06');
  expect(dayAfter('archived', 'active')).toBe('2027-05-01');
});

test.each([
  ['installed', 'This project is already installed.'],
  ['active', 'This project is installed, so it cannot become active.'],
])('an installed project is not moved to %s', (status, cause) => {
  expect(() => statusAndDateAfter({ status: 'installed' }, status, {})).toThrow(cause);
});
