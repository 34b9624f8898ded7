import { canonicalInstant, formatDay, isInstant, localDay, noonOf } from './dates';

test.each(['2027-03-05 14:10:00Z', '2027-03-05T15:10:00+0100', '2027-03-05T09:10-05:00'])(
  '%s is the same instant as its ISO form',
  (text) => {
    expect(isInstant(text)).toBe(true);
    expect(canonicalInstant(text)).toBe('2027-03-05T14:10:00.000Z');
  },
);

test.each([
  ['Pacific/Auckland', '2027-01-07'],
  ['America/Los_Angeles', '2027-01-06'],
])('days hold in %s', (zone, today) => {
  globalThis.setTimeZone(zone);
  expect(localDay(new Date('2027-01-07T03:00:00Z'))).toBe(today);
  expect(localDay(noonOf('2025-03-15'))).toBe('2025-03-15');
  expect(formatDay('2025-03-15')).toMatch(/\b15\b/);
});
