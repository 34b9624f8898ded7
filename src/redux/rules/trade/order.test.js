import { aHardwareItem, aProject } from '../../../../testing/records';
import { PROJECT_ORDER, hardwareOrder } from './order';

test('Active lists undated jobs, newest first, then the soonest; Installed, the newest', () => {
  const dated = ['2027-05-01', '2027-02-01'].map((day) => aProject(day, { installDate: day }));
  const undated = [aProject('old'), aProject('new', { createdAt: '2026-06-01T12:00:00.000Z' })];
  const order = (status) => [...dated, ...undated].sort(PROJECT_ORDER[status]).map(({ id }) => id);
  expect(order('active')).toEqual(['new', 'old', '2027-02-01', '2027-05-01']);
  expect(order('installed')).toEqual(['2027-05-01', '2027-02-01', 'new', 'old']);
});

test('names sort without case, and the numbers in them by size', () => {
  const names = ['6 kV', '7.25 kV', '7.5 kV', '12 kV', 'boot', 'Cable 9', 'cable 10'];
  const items = [...names].reverse().map((name) => aHardwareItem(name));
  expect(items.sort(hardwareOrder).map(({ name }) => name)).toEqual(names);
});
