import { aHardwareItem, aProject } from '../../../../testing/records';
import { hardwareOrder, projectOrderFor } from './order';

test('Active lists the soonest, then undated jobs, newest first; Installed, the newest', () => {
  const dated = ['2027-05-01', '2027-02-01'].map((day) => aProject(day, { installDate: day }));
  const undated = [aProject('old'), aProject('new', { createdAt: '2026-06-01T12:00:00.000Z' })];
  const order = (status) =>
    [...dated, ...undated].sort(projectOrderFor(status)).map(({ id }) => id);
  expect(order('active')).toEqual(['2027-02-01', '2027-05-01', 'new', 'old']);
  expect(order('installed')).toEqual(['2027-05-01', '2027-02-01', 'new', 'old']);
});

test('names sort without case, and the numbers in them by size', () => {
  const names = [
    '6 kV',
    '7.25 kV',
    '7.5 kV',
    '12 kV',
    '9000 V',
    '12,000 V',
    '15.000 V',
    'boot',
    'Cable 9',
    'cable 10',
  ];
  const items = [...names].reverse().map((name) => aHardwareItem(name));
  expect(items.sort(hardwareOrder).map(({ name }) => name)).toEqual(names);
});
