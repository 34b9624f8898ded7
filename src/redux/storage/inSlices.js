// Half a frame, which leaves room for the step that runs over.
const SLICE_MS = 8;

export const letScreenDraw = () => new Promise((resolve) => setTimeout(resolve));

/** Runs a generator to its end, pausing between slices to report its last value and let taps in. */
export async function inSlices(steps, report) {
  let sliceStart = Date.now();
  for (;;) {
    const { done, value } = steps.next();
    if (done) return value;
    if (Date.now() - sliceStart >= SLICE_MS) {
      report?.(value);
      await letScreenDraw();
      sliceStart = Date.now();
    }
  }
}
