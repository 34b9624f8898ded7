import { app } from '../../../testing/phoneDriver';
import { WITH_SHAFT } from '../../../testing/records';
import { SHOWROOM } from '../../../testing/showroom';

const DUPLICATE = 'Duplicate as repeat order';

test('a chain of repeats has one suffix, a number each, and one screen', async () => {
  await app.openArrow({}, WITH_SHAFT);
  await app.tapEach(DUPLICATE, DUPLICATE, DUPLICATE);
  await app.see('Same build as Arrow (repeat) · Repeat 2');
  await app.tap('Back');
  expect(app.texts(/^(Arrow|Repeat)/)).toEqual([
    ...[3, 2, 1].flatMap((n) => ['Arrow (repeat)', `Repeat ${n}`]),
    'Arrow',
  ]);
  await app.tapEach('Open menu', 'Tube Library', 'Ruby', 'Delete');
  await app.see(/^It is used by “Arrow \(repeat\) · Repeat 3”, “Arrow \(repeat\) · Repeat 2”/);
  await app.tapEach('Close', 'Back', 'Open menu', 'Service Log', 'Add service entry', 'Project');
  await app.see('Repeat 2 · Active');
});

test('deleting the original leaves its repeats one family', async () => {
  await app.openArrow({ clientLocation: 'Quay' });
  await app.tapEach(
    DUPLICATE,
    'Quay · Active',
    DUPLICATE,
    'Quay · Active',
    'Delete',
    'Delete project',
  );
  const [elder, younger] = (await app.stored()).projects;
  expect([elder.sourceProjectId, younger.sourceProjectId]).toEqual([null, elder.id]);
  await app.tapEach('Quay · Repeat 1', 'Quay · Active');
  await app.see('Quay · Repeat 1 · Active');
});

test('Change all moves only this sign’s segments, and can be undone', async () => {
  const motelTubes = async () =>
    (await app.stored()).segments
      .filter(({ projectId }) => projectId.startsWith('Motel'))
      .map(({ tubeId }) => tubeId);
  await app.launch(SHOWROOM);
  await app.tap('Motel blade (repeat)');
  await app.tapEach('Northglass R-12 · Neon · 11 torr', 'Change all', 'Blue');
  expect(await motelTubes()).toEqual(['Ruby Red', 'Ruby Red', 'Blue', 'Blue']);
  await app.see(
    /^Segments “MOTEL” and “Star”: tube Ruby Red to Blue, Neon to Argon-mercury, 11 to 10 torr/,
  );
  await app.see('Recheck the maximum footage');
  await app.tap('Undo');
  expect(await motelTubes()).toEqual(Array(4).fill('Ruby Red'));
  await app.tapEach('Northglass R-12 · Neon · 11 torr', 'Open tube');
  await app.see('Used in');
});
