import { fireEvent } from '@testing-library/react-native';
import { phone } from '../../../testing/fakePhone';
import { app } from '../../../testing/phoneDriver';
import { WITH_SHAFT, aProject, recordsOf } from '../../../testing/records';

test('a failed write keeps the form, which asks before it is left', async () => {
  await app.launch();
  await app.tap('Add project');
  await app.type('Name', 'Kept');
  await app.pickDate('Installation date', new Date(2027, 2, 5, 12));
  phone.storage.failWhen = () => true;
  await app.tap('Save');
  await app.see(/^Could not save the project, .* storage may be full/);
  expect(globalThis.takeLogged()).toEqual([expect.stringContaining('disk is full')]);
  await app.tapEach('Cancel', 'Keep editing');
  phone.storage.failWhen = null;
  await app.tap('Save');
  expect(app.texts(/Could not/)).toEqual([]);
  expect((await app.stored()).projects).toMatchObject([
    { name: 'Kept', installDate: '2027-03-05' },
  ]);
});

test('Undo restores the status and the date', async () => {
  await app.openArrow();
  await app.tapEach('Mark installed', 'Undo');
  expect((await app.stored()).projects).toMatchObject([{ status: 'active', installDate: null }]);
});

test('two quick taps make one repeat, which changes alone and says how', async () => {
  await app.openArrow({}, WITH_SHAFT);
  fireEvent.press(app.control('Duplicate as repeat order'));
  fireEvent.press(app.control('Duplicate as repeat order'));
  await app.wait();
  await app.tap('Shaft');
  await app.type('Length', '4');
  await app.tap('Save');
  await app.see('Segment “Shaft”: length 1.235 to 4 ft');
  expect((await app.stored()).segments.map(({ lengthFt }) => lengthFt)).toEqual([1.23456, 4]);
});

test('Discard leaves the form and saves nothing', async () => {
  await app.openArrow();
  await app.tap('Edit');
  await app.type('Name', 'Other');
  await app.tapEach('Cancel', 'Discard');
  await app.seeNo('Edit project');
  expect((await app.stored()).projects).toMatchObject([{ name: 'Arrow' }]);
});

test('Clear removes the installation date', async () => {
  await app.openArrow({ installDate: '2027-03-05' });
  await app.tapEach('Edit', 'Clear installation date', 'Save');
  await app.see('Active · No installation date');
});

test.each([
  ['Use today', /^2027-01-0[67]$/],
  ['Keep the date', /^2027-03-05$/],
])('installing ahead of the date offers %s', async (choice, day) => {
  await app.openArrow({ installDate: '2027-03-05' });
  await app.tapEach('Mark installed', choice);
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
  await app.openArrow({ transformerKv: 9, transformerMa: 30, transformerMaxFt: 20 });
  await app.tapEach('Duplicate as repeat order', 'Edit');
  await app.seeNo(/The build has changed/);
  await app.type('Transformer kV', '12');
  await app.see(/The build has changed/);
  await app.tap('Save');
  await app.see('Recheck the maximum footage');
  await app.tap('Edit maximum footage');
  await app.type('Maximum footage', '30');
  await app.tap('Save');
  await app.see('Maximum footage: 20 to 30 ft');
  await app.seeNo('Recheck the maximum footage');
});

test.each([
  ['its details are checked', ['Check details', 'Save']],
  ['its glass changes', ['Shaft', 'Delete', 'Delete segment']],
])('a repeat says that it is new until %s', async (name, taps) => {
  await app.openArrow({}, WITH_SHAFT);
  await app.tap('Duplicate as repeat order');
  await app.see('Repeat order created');
  await app.tapEach(...taps);
  await app.see('Arrow (repeat)');
  await app.seeNo('Repeat order created');
});

test('deleting names only the parts that there are', async () => {
  await app.openArrow();
  await app.tap('Delete');
  await app.see('Deleted for good: the project.');
});

test('a project added from a search in another tab is shown', async () => {
  await app.launch();
  await app.tap('Archived');
  await app.type('Search projects', 'zig');
  await app.tap('Add project');
  await app.type('Name', 'Arrow');
  await app.tapEach('Save', 'Back');
  await app.see('Projects');
  await app.see('Arrow');
});

test('installing an overdue job keeps its date, says so, and offers today', async () => {
  const stored = async () => (await app.stored()).projects[0];
  await app.openArrow({ installDate: '2026-12-29' });
  await app.tap('Mark installed');
  await app.see('Kept the date, Dec 29, 2026');
  await app.tap('Use today');
  expect(await stored()).toMatchObject({ status: 'installed', installDate: '2027-01-06' });
  await app.tap('Undo');
  expect(await stored()).toMatchObject({ status: 'active', installDate: '2026-12-29' });
});

test('long notes are folded', async () => {
  await app.openArrow({
    notes: `Pattern on roll 22. ${'Mind the returns. '.repeat(9)}Door code 4411.`,
  });
  await app.see(/^Pattern on roll 22\..*…$/);
  await app.tap('More notes');
  await app.see(/Door code 4411\.$/);
});
