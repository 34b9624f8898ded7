export const letScreenDraw = () => new Promise((resolve) => setTimeout(resolve));

/** Runs a generator to its end, pausing every `sliceMs` to report its last value and let taps in. */
export async function inSlices(steps, sliceMs, report) {
  let sliceStart = Date.now();
  for (;;) {
    const { done, value } = steps.next();
    if (done) return value;
    if (Date.now() - sliceStart >= sliceMs) {
      report?.(value);
      await letScreenDraw();
      sliceStart = Date.now();
    }
  }
}
