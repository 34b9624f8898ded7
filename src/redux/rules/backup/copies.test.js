import { copiesToDrop, delayBeforeCopy } from './copies';

/** Each copy is "day", "day reason" or "day reason MB", newest first. */
function dropped(lines, today = '2027-03-31') {
  const copies = lines.map((line) => {
    const [day, reason = 'change', megabytes = 1] = line.split(' ');
    return { line, day, reason, bytes: megabytes * 1e6, isRestorable: Number(megabytes) > 0 };
  });
  return copiesToDrop(copies, today).map(({ line }) => line);
}

const march = (...days) => days.map((day) => `2027-03-${day}`);

test('the newest two stay, and the last of each of seven days', () => {
  expect(dropped(march(31, 31, 31, 30, 30, 28, 20, 15, 12, 11, 10))).toEqual(march(31, 30, 10));
});

test('days are the latest that have a copy, however long ago', () => {
  expect(dropped(march(31, 30, 29, 10), '2030-01-01')).toEqual([]);
});

test('a copy from before a replacement stays for 30 days', () => {
  const copies = [...march('01', '01'), '2027-03-01 import'];
  expect(dropped(copies)).toEqual([]);
  expect(dropped(copies, '2027-04-01')).toEqual(['2027-03-01 import']);
});

test('a copy that is cut short does not count as one of the newest two', () => {
  expect(dropped(['2027-03-31 change 0', ...march(31, 31)])).toEqual(['2027-03-31 change 0']);
});

test('past 200 MB the oldest daily copies go first, and the newest two never', () => {
  const sized = (megabytes, ...days) => march(...days).map((day) => `${day} change ${megabytes}`);
  expect(dropped([...sized(45, 31, 30, 29, 28, 27), '2027-03-26 import 45'])).toEqual(
    sized(45, 28, 27),
  );
  expect(dropped(sized(150, 31, 30, 29))).toEqual(sized(150, 29));
});

test.each([
  [3_600_000, 10_000],
  [60_000, 240_000],
  [-86_400_000, 300_000],
])('%d ms after the last copy, the next is due in %d', (since, delay) => {
  expect(delayBeforeCopy(since)).toBe(delay);
});
