/** A mouse and a finger, as real input events. A point is { x, y }. */
export function pointersOf(app) {
  const touch = (type, ...touchPoints) =>
    app.devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
  return {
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
}

export async function centreOf(control) {
  await control.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await control.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Taps one point with a finger. The events say `gapMs` apart, however slowly they are sent. */
export async function tapQuickly(app, name, { times = 2, gapMs = 150 } = {}) {
  await app.page.waitForTimeout(400);
  const point = await centreOf(await app.control(name));
  let time = Date.now();
  const touch = (type, ...touchPoints) =>
    app.devTools.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp: time / 1000 });
  for (let tap = 0; tap < times; tap++) {
    await touch('touchStart', point);
    await touch('touchEnd');
    await app.page.waitForTimeout(gapMs);
    time += gapMs;
  }
  await app.page.waitForTimeout(400);
}
