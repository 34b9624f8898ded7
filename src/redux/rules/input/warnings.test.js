import { currentWarning, kilovoltWarning, pressureWarning, serviceTimeWarning } from './warnings';

const warned = (warn, ...values) => values.filter((value) => warn(value));

test('each warning starts just past its limit', () => {
  expect(warned(kilovoltWarning, null, 15, 15.1)).toEqual([15.1]);
  expect(warned(currentWarning, null, 0.03, 1, 300, 3000)).toEqual([0.03, 3000]);
  expect(warned((torr) => pressureWarning(torr, 'torr'), null, 30, 30.1, 35)).toEqual([30.1, 35]);
  const now = Date.parse('2027-01-06T12:00Z');
  expect(
    warned((time) => serviceTimeWarning(time, now), '2027-01-07T12:00Z', '2027-01-07T12:01Z'),
  ).toEqual(['2027-01-07T12:01Z']);
});
