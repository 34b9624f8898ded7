import { aProject, aSegment, aTube, recordsOf } from '../testing/records';
import { driveBrowser } from './browserDriver';

const app = driveBrowser();

const back = () => app.page.evaluate('history.back()');

beforeEach(() =>
  app.launch(
    recordsOf({
      projects: [aProject('Arrow', { id: 'p1' })],
      segments: [aSegment('p1', 'Shaft', { id: 's1' })],
      tubes: [aTube('Ruby', { id: 't1' })],
    }),
  ),
);

test('Back goes back one screen, and asks first over unsaved text', async () => {
  await app.type('Search projects', 'arr');
  await app.tapEach('Arrow', 'Shaft');
  await app.type('Label', 'Secret');
  await app.tapEach('Tube', 'Ruby');
  expect(app.page.url()).toMatch(/\/project\/segment\?id=s1&projectId=p1$/);
  await back();
  await app.tap('Keep editing');
  expect(await app.field('Label').inputValue()).toBe('Secret');
  await back();
  await app.tap('Discard');
  await app.see('Shaft');
  await back();
  await app.see('Projects');
  expect(new URL(app.page.url()).pathname).toBe('/');
});

test('a reload keeps the page, over the screens that lead to it', async () => {
  await app.tapEach('Arrow', 'Shaft');
  await app.page.reload();
  await app.see('Edit segment');
  await app.tapEach('Cancel', 'Back');
  await app.open('Tube Library');
  await app.page.reload();
  await app.see('Ruby, 12 mm');
  await back();
  await app.see('Arrow');
});

test('Back closes a picker, and a reload there opens its form', async () => {
  await app.tapEach('Arrow', 'Shaft', 'Tube');
  await back();
  await app.see('Edit segment');
  await app.tap('Tube');
  await app.page.reload();
  await app.see('Edit segment');
});

test('no dialog outlives its screen', async () => {
  await app.tapEach('Arrow', 'Shaft');
  await app.type('Label', 'Tail');
  for (let presses = 0; presses < 2; presses++) {
    await back();
    await app.page.waitForTimeout(400);
  }
  await app.tap('Keep editing');
  await app.seeNo('Discard your changes?');
  await app.tapEach('Cancel', 'Discard', 'Delete');
  await back();
  await app.seeNo('Delete project');
});

test.each([
  ['project', 'This record was deleted'],
  ['project?id=gone', 'This record was deleted'],
  ['nowhere', 'Arrow'],
])('the address /%s shows: %s', async (path, text) => {
  await app.page.goto(new URL(`/${path}`, app.page.url()).href);
  await app.see(text);
});
