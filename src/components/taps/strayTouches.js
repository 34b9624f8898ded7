// The second half of a double tap lands on whatever the first half brought up. This tells such a
// touch from a meant one. A touch is { time, x, y }, timed by its event, since drawing can delay it.

const DOUBLE_TAP_MS = 300;
const DOUBLE_TAP_DP = 48;

let lastTap = null;
let hasChangedUnderFinger = false;
let isStray = false;

/** Returns whether the touch is stray, and so must be dropped. */
export function touchBegan({ time, x, y }) {
  isStray =
    hasChangedUnderFinger &&
    lastTap !== null &&
    time - lastTap.time <= DOUBLE_TAP_MS &&
    Math.hypot(x - lastTap.x, y - lastTap.y) <= DOUBLE_TAP_DP;
  hasChangedUnderFinger = isStray;
  return isStray;
}

export function touchEnded(touch) {
  if (!isStray) lastTap = touch;
}

export function changedUnderFinger() {
  hasChangedUnderFinger = true;
}

export function typed() {
  lastTap = null;
}
