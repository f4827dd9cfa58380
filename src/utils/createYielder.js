const TIME_SLICE_MS = 15;

/**
 * Returns `yieldIfDue`, to be awaited inside a long loop. It yields to the
 * event loop once TIME_SLICE_MS have passed since the last yield.
 */
export function createYielder() {
  let lastYieldTime = performance.now();
  return async function yieldIfDue() {
    if (performance.now() - lastYieldTime < TIME_SLICE_MS) return;
    await new Promise((resolve) => setTimeout(resolve, 0));
    lastYieldTime = performance.now();
  };
}
