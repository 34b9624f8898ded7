import { canonicalInstant, isInstant } from './dates';

test.each(['2027-03-05 14:10:00Z', '2027-03-05T15:10:00+0100', '2027-03-05T09:10-05:00'])(
  '%s is the same instant as its ISO form',
  (text) => {
    expect(isInstant(text)).toBe(true);
    expect(canonicalInstant(text)).toBe('2027-03-05T14:10:00.000Z');
  },
);
