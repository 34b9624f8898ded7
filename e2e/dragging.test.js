import { aProject, aSegment, anEntry, recordsOf } from '../testing/records';
import { driveBrowser } from './browserDriver';

const app = driveBrowser();

const LABELS = ['One', 'Two', 'Three', 'Four'];

const touch = (type, ...touchPoints) =>
  app.devTools.send('Input.dispatchTouchEvent', { type, touchPoints });

const POINTERS = {
  mouse: {
    async down({ x, y }) {
      await app.page.mouse.move(x, y);
      await app.page.mouse.down();
    },
    move: ({ x, y }) => app.page.mouse.move(x, y),
    up: () => app.page.mouse.up(),
  },
  finger: {
    down: (point) => touch('touchStart', point),
    move: (point) => touch('touchMove', point),
    up: () => touch('touchEnd'),
  },
};

async function storedOrder() {
  const { segments } = await app.stored();
  return segments.sort((a, b) => a.position - b.position).map(({ label }) => label);
}

async function expectDrag(pointer, label, rows, order) {
  await app.page.waitForTimeout(700);
  const handle = await app.control(`Drag ${label}`);
  await handle.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await app.page.waitForTimeout(500);
  const { x, y, height } = await handle.boundingBox();
  const at = (share) => ({ x: x + 20, y: y + 30 + share * rows * height * 1.1 });
  await pointer.down(at(0));
  await app.page.waitForTimeout(300);
  for (let step = 1; step <= 20; step++) {
    await pointer.move(at(step / 20));
    await app.page.waitForTimeout(30);
  }
  await pointer.up();
  for (let tries = 0; tries < 40 && `${await storedOrder()}` !== `${order}`; tries++) {
    await app.page.waitForTimeout(200);
  }
  expect(await storedOrder()).toEqual(order);
  expect(await app.texts(/^(One|Two|Three|Four)$/)).toEqual(order);
}

test.each(Object.keys(POINTERS))('a %s drags segments on a scrolled screen', async (name) => {
  const records = recordsOf({
    projects: [aProject('Arrow', { transformerKv: 9, transformerMa: 30, estimatedLoadMa: 25 })],
    segments: LABELS.map((label, position) => aSegment('Arrow', label, { position })),
    serviceEntries: LABELS.map((id) => anEntry(id, { projectId: 'Arrow' })),
  });
  await app.launch(records, { hasTouch: name === 'finger' });
  await app.tap('Arrow');
  await expectDrag(POINTERS[name], 'One', 1, ['Two', 'One', 'Three', 'Four']);
  await expectDrag(POINTERS[name], 'One', 2, ['Two', 'Three', 'Four', 'One']);
  // Its Undo notice pushes the rows down.
  await app.tap('Mark installed');
  await expectDrag(POINTERS[name], 'Three', -1, ['Three', 'Two', 'Four', 'One']);
  await expectDrag(POINTERS[name], 'Four', -1, ['Three', 'Four', 'Two', 'One']);
});
