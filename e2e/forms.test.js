import { aProject, recordsOf } from '../testing/records';
import { driveBrowser } from './browserDriver';

const app = driveBrowser();

test('a first tap on the top of Inches lands, although it leaves the empty Label', async () => {
  await app.launch(recordsOf({ projects: [aProject('Arrow')] }));
  await app.tap('Arrow');
  await app.tap('Add segment');
  await (await app.control('Inches')).click({ position: { x: 30, y: 10 }, delay: 120 });
  await app.fill({ Label: 'Shaft', Length: '24' });
  await app.tap('Save');
  await app.seeNo('New segment');
  expect((await app.stored()).segments).toMatchObject([{ lengthFt: 2 }]);
});

test('Next moves to Length at once, before any key that follows it', async () => {
  await app.launch(recordsOf({ projects: [aProject('Arrow')] }));
  await app.tapEach('Arrow', 'Add segment');
  const focused = await app.page.evaluate(`
    document.activeElement.dispatchEvent(new KeyboardEvent('keydown', { key: 'Enter', bubbles: true }));
    document.activeElement.ariaLabel`);
  expect(focused).toBe('Length');
});
