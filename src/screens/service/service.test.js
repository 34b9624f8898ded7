import { Platform } from 'react-native';
import { phone } from '../../../testing/fakePhone';
import { app } from '../../../testing/phoneDriver';
import { anEntry, recordsOf } from '../../../testing/records';
import { ROSA, SHOWROOM } from '../../../testing/showroom';

test('the log filters by leaks, open ones first, and by type', async () => {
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
    'Open leak',
    'Weld 2024',
    'Leak resolved',
    'Weld 2026',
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

test('a reading keeps the unit that it was typed with, and the next entry starts in it', async () => {
  await app.openArrow();
  for (const reading of ['2 millitorr', '3']) {
    await app.tap('Add service entry');
    await app.type('Gauge reading', reading);
    await app.tap('Save');
  }
  expect(app.texts(/ (micron|torr)$/)).toEqual(['3 micron', '2 micron']);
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

async function openEntry(fields) {
  await app.launch(
    recordsOf({ serviceEntries: [anEntry('only', { notes: 'Site visit', ...fields })] }),
  );
  await app.tapEach('Open menu', 'Service Log', 'Site visit');
}

test.each([
  ['07:06', '07:07'],
  ['06:06', '06:07'],
])('in the hour that comes twice, %sZ moves by a minute to %sZ', async (from, to) => {
  await openEntry({ performedAt: `2026-11-01T${from}:00.000Z` });
  await app.pickDate('Date and time', new Date(2026, 10, 1, 1, 7));
  await app.tap('Save');
  expect((await app.stored()).serviceEntries).toMatchObject([
    { performedAt: `2026-11-01T${to}:00.000Z` },
  ]);
});

if (Platform.OS === 'android') {
  test('cancelling the time dialog leaves the date alone, and one that fails says so', async () => {
    await openEntry({ performedAt: '2026-11-05T18:00:00.000Z' });
    phone.dialogAnswers = [new Date(2026, 11, 24), 'dismiss', 'fail'];
    await app.tapEach('Date and time', 'Date and time');
    await app.see(/^Nov 5, 2026/);
    await app.see('The date picker could not open. Try again.');
  });
}

test('a date far ahead warns', async () => {
  await openEntry({ performedAt: '2072-11-05T18:00:00.000Z' });
  await app.see('This is more than a day ahead. Check the date.');
});

test('a resolved leak that is unticked, and later ticked again, is open', async () => {
  await openEntry({ leakDetected: true, leakResolved: true });
  await app.tapEach('Leak detected', 'Save', 'Site visit', 'Leak detected', 'Save');
  await app.see('Open leak');
});

test('of entries with one time, the last entered comes first', async () => {
  const entered = (notes, day) =>
    anEntry(`id ${9 - notes}`, { notes, createdAt: day && `2026-01-0${day}T00:00:00.000Z` });
  await app.launch(
    recordsOf({
      serviceEntries: [
        entered('1'),
        entered('2'),
        entered('5', 5),
        entered('3', 3),
        entered('4', 4),
      ],
    }),
  );
  await app.open('Service Log');
  expect(app.texts(/^\d$/)).toEqual(['5', '4', '3', '2', '1']);
});

test('Save and next walks the segments, carries no finding over, and closes after the last', async () => {
  await app.launch({ ...SHOWROOM, serviceEntries: [] });
  await app.tapEach(ROSA, 'Add service entry', 'Segment', 'Café', 'Leak detected');
  await app.select('Type', 'Fill');
  await app.fill({
    'Gauge reading': '9 mbar',
    'Measured mA': '22',
    'Leak location': 'Weld',
    Notes: 'Slow',
  });
  await app.tap('Save and next');
  await app.see('Saved Fill · Café · 9 mbar');
  await app.wait(120_000);
  await app.tapEach('Save and next', 'Save and next');
  await app.see('Service entries');
  const next = (label) => ({
    ...{
      id: expect.any(String),
      createdAt: expect.any(String),
      performedAt: '2027-01-06T18:00:00.000Z',
    },
    ...{
      projectId: ROSA,
      segmentId: `${ROSA}/${label}`,
      tubeId: 'Blue',
      type: 'fill',
      gaugeUnit: 'mbar',
    },
    ...{ leakDetected: false, leakResolved: false },
  });
  const [first, ...others] = (await app.stored()).serviceEntries;
  expect(first).toMatchObject({ tubeId: 'Ruby Red', gaugeReading: 9, leakDetected: true });
  expect(others).toEqual([next('Border top'), next('Border bottom')]);
});

test('Cancel on the fresh form logs nothing', async () => {
  await app.openArrow();
  await app.tapEach('Add service entry', 'Save and next', 'Cancel');
  await app.see('Service entries');
  expect((await app.stored()).serviceEntries).toHaveLength(1);
});

test('deleting a project tells of its open leak, which keeps the project’s name', async () => {
  await app.launch(SHOWROOM);
  await app.tapEach(ROSA, 'Delete');
  await app.see(/^It has 1 open leak/);
  await app.tapEach('Delete project', 'Open menu', 'Service Log');
  await app.see(`${ROSA} · Café (deleted)`);
});
