// A layout event takes one frame to be measured and another to be rendered.
const IDLE_FRAME_COUNT = 3;
// Longer than the app's double-tap interval, transitions and typing debounces.
const SHORT_DELAY_MS = 400;

/** Waits until no query, DOM change, scroll, font load or finite animation is in progress. */
export function waitForIdle(page) {
  return page.evaluate(async (expectedFrameCount) => {
    const { activity, nativeTimers } = window;
    const isFinite = ({ effect }) =>
      effect.getComputedTiming().endTime !== Infinity;

    let idleFrameCount = 0;
    while (idleFrameCount < expectedFrameCount) {
      const previousEventCount = activity.eventCount;
      await new Promise(nativeTimers.requestAnimationFrame);
      // Timers that are already due run before this one.
      await new Promise((resolve) => nativeTimers.setTimeout(resolve));
      const isBusy =
        activity.eventCount !== previousEventCount ||
        activity.pendingRequestCount > 0 ||
        document.fonts.status === "loading" ||
        document
          .getAnimations()
          .filter(isFinite)
          .some(({ playState }) => playState === "running");
      idleFrameCount = isBusy ? 0 : idleFrameCount + 1;
    }
  }, IDLE_FRAME_COUNT);
}

/** Advances the fake clock past the app's short timers, and waits for their effects. */
export async function skipShortDelays(page) {
  await waitForIdle(page);
  await page.clock.fastForward(SHORT_DELAY_MS);
  await waitForIdle(page);
}

/** While `action` runs, the app's time advances only through `page.clock`. */
export async function runWithPausedClock(page, action) {
  const now = await page.evaluate(() => Date.now());
  // pauseAt() rejects a past time, which `now` would be unless it is fixed first.
  await page.clock.setFixedTime(now);
  await page.clock.pauseAt(now);
  await page.clock.setSystemTime(now);
  try {
    return await action();
  } finally {
    await page.clock.resume();
  }
}
