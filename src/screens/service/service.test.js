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
