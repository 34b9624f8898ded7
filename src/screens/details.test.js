import { phone } from '../../testing/fakePhone';
import { app } from '../../testing/phoneDriver';
import { aHardwareItem, aProject, aSegment, recordsOf } from '../../testing/records';

const tapAll = async (...names) => {
  for (const name of names) await app.tap(name);
};

async function openArrow(fields, others) {
  await app.launch(recordsOf({ projects: [aProject('Arrow', fields)], ...others }));
  await app.tap('Arrow');
}

async function openSettings() {
  await app.launch(recordsOf({ projects: [aProject('Arrow')] }));
  await app.open('Settings');
}

test('Discard leaves the form and saves nothing', async () => {
  await openArrow();
  await app.tap('Edit');
  await app.type('Name', 'Other');
  await tapAll('Cancel', 'Discard');
  await app.seeNo('Edit project');
  expect((await app.stored()).projects).toMatchObject([{ name: 'Arrow' }]);
});

test('Clear removes the installation date', async () => {
  await openArrow({ installDate: '2027-03-05' });
  await tapAll('Edit', 'Clear installation date', 'Save');
  await app.see('No installation date');
});

test.each([
  ['Use today', /^2027-01-0[67]$/],
  ['Keep the date', /^2027-03-05$/],
])('installing ahead of the date offers %s', async (choice, day) => {
  await openArrow({ installDate: '2027-03-05' });
  await tapAll('Mark installed', choice);
  expect((await app.stored()).projects).toMatchObject([
    { status: 'installed', installDate: expect.stringMatching(day) },
  ]);
});

test('a search lists matches from other tabs below its own', async () => {
  const projects = [
    aProject('Cafe arrow', { status: 'archived' }),
    aProject('Cafe script'),
    aProject('Motel'),
  ];
  await app.launch(recordsOf({ projects }));
  await app.type('Search projects', 'cafe');
  expect(app.texts(/^(Cafe|Motel|In other tabs)/)).toEqual([
    'Cafe script',
    'In other tabs',
    'Cafe arrow',
  ]);
});

test('a repeat on another transformer asks for its maximum footage to be rechecked', async () => {
  await openArrow({ transformerKv: 9, transformerMa: 30, transformerMaxFt: 20 });
  await tapAll('Duplicate as repeat order', 'Edit');
  await app.seeNo(/The rating has changed/);
  await app.type('Transformer kV', '12');
  await app.see(/The rating has changed/);
  await app.tap('Save');
  await app.see('Recheck the maximum footage');
  await app.tap('Edit maximum footage');
  await app.type('Maximum footage', '30');
  await app.tap('Save');
  await app.see('Maximum footage: 20 ft → 30 ft');
  await app.seeNo('Recheck the maximum footage');
});

test('Move up and Move down set an order that outlasts a restart', async () => {
  const labels = ['Shaft', 'Head', 'Tail'];
  const segments = labels.map((label, position) => aSegment('Arrow', label, { position }));
  await openArrow({}, { segments });
  await app.tap('Reorder');
  expect(app.control('Move Shaft up')).toBeDisabled();
  await tapAll('Move Shaft down', 'Move Tail up');
  await app.restart();
  await app.tap('Arrow');
  expect(app.texts(/^(Shaft|Head|Tail)$/)).toEqual(['Head', 'Tail', 'Shaft']);
});

test('a linked transformer is flagged until the project has its rating', async () => {
  await openArrow(
    { transformerKv: 12 },
    {
      hardware: [aHardwareItem('Shell', { ratingValue: 9, ratingUnit: 'kV' })],
      projectHardware: [{ projectId: 'Arrow', hardwareId: 'Shell', quantity: 1 }],
    },
  );
  await app.see(/9 kV.*12 kV|12 kV.*9 kV/);
  await app.tap('Edit');
  await app.type('Transformer kV', '9');
  await app.tap('Save');
  await app.see('Shell');
  await app.seeNo(/9 kV.*9 kV|12 kV/);
});

test('a cancelled import shows no error and changes nothing', async () => {
  await openSettings();
  const before = phone.storage.documents();
  await app.tap('Import backup');
  await app.seeNo('Nothing was imported');
  await app.see('Export backup');
  expect(phone.storage.documents()).toEqual(before);
});

test('an export to a full disk says so, and the next one is shared', async () => {
  await openSettings();
  phone.isDiskFull = true;
  await app.tap('Export backup');
  await app.see('Nothing was exported');
  await app.tap('Close');
  phone.isDiskFull = false;
  const { name, text } = await app.exportFile();
  expect(name).toMatch(/^neon-sign-workshop-2027-01-0[67]\.json$/);
  expect(JSON.parse(text).projects).toMatchObject([{ name: 'Arrow' }]);
});
