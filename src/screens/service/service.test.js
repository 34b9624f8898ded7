import { app } from '../../../testing/phoneDriver';
import { anEntry, recordsOf } from '../../../testing/records';

test('the log is newest first, and filters by leaks and by type', async () => {
  const leak = (year, fields) =>
    anEntry(year, {
      performedAt: `${year}-03-05T12:00:00.000Z`,
      leakDetected: true,
      leakLocation: `Weld ${year}`,
      ...fields,
    });
  const serviceEntries = [
    leak('2024', { type: 'fill' }),
    leak('2026', { leakResolved: true }),
    anEntry('sound', { gaugeReading: 5, gaugeUnit: 'micron' }),
  ];
  await app.launch(recordsOf({ serviceEntries }));
  await app.open('Service Log');
  await app.see(/5 micron/);
  await app.tap('Leaks only');
  await app.seeNo(/5 micron/);
  expect(app.texts(/^(Weld|Open leak|Leak resolved)/)).toEqual([
    'Leak resolved',
    'Weld 2026',
    'Open leak',
    'Weld 2024',
  ]);
  await app.tap('Fill');
  expect(app.texts(/^Weld/)).toEqual(['Weld 2024']);
  await app.tap('Bombardment');
  await app.see('No matches');
});

test('an entry added under a filter is shown', async () => {
  await app.launch(recordsOf({ serviceEntries: [anEntry('earlier')] }));
  await app.open('Service Log');
  await app.tapEach('Leaks only', 'Add service entry');
  await app.type('Gauge reading', '3');
  await app.tap('Save');
  await app.see(/3 torr/);
});

test('choosing the unit that was typed clears the error', async () => {
  await app.openArrow();
  await app.tap('Add service entry');
  await app.type('Gauge reading', '40 micron');
  await app.tap('Save');
  await app.see(/Enter this in torr/);
  await app.select('Gauge unit', 'micron');
  await app.seeNo(/Enter this in/);
});

test('a leak’s location stays on the form while it is emptied', async () => {
  await app.openArrow();
  await app.tapEach('Add service entry', 'Leak detected');
  await app.type('Leak location', 'Weld');
  await app.tap('Leak detected');
  await app.type('Leak location', '');
  await app.see('Leak location');
});

test('a time before 1900 is refused in the form’s own terms', async () => {
  await app.openArrow();
  await app.tap('Add service entry');
  await app.pickDate('Date and time', new Date(1850, 2, 5, 14, 10));
  await app.see('Enter a full date and time, from 1900 on');
});
