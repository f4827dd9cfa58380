import { runWithPausedClock, waitForIdle } from "./timing";

const MOVE_STEP_COUNT = 12;
const FRAME_DURATION_MS = 16;

function interpolatePoint({ from, to }, progress) {
  return {
    x: from.x + (to.x - from.x) * progress,
    y: from.y + (to.y - from.y) * progress,
  };
}

// Playwright's touchscreen only taps, so movement uses the DevTools protocol.
async function dispatchTouchPaths(
  page,
  paths,
  { holdMs = 0, shouldRelease = true } = {},
) {
  const session = await page.context().newCDPSession(page);

  function dispatchTouch(type, progress) {
    return session.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: paths.map((path, id) => ({
        id,
        ...interpolatePoint(path, progress),
      })),
    });
  }

  await waitForIdle(page);
  // With a running clock, a slow machine would turn a drag into a long press.
  await runWithPausedClock(page, async () => {
    await dispatchTouch("touchStart", 0);
    await waitForIdle(page);
    await page.clock.runFor(holdMs);
    for (let step = 1; step <= MOVE_STEP_COUNT; step += 1) {
      await dispatchTouch("touchMove", step / MOVE_STEP_COUNT);
      await page.clock.runFor(FRAME_DURATION_MS);
    }
    if (!shouldRelease) return;
    await session.send("Input.dispatchTouchEvent", {
      type: "touchEnd",
      touchPoints: [],
    });
    await session.detach();
  });
  await waitForIdle(page);
}

/** Drags one finger between two `{ x, y }` points. `options` is `{ holdMs, shouldRelease }`. */
export function dragTouch(page, from, to, options) {
  return dispatchTouchPaths(page, [{ from, to }], options);
}

/** Changes the distance between two fingers on either side of `center`. */
export function pinchTouch(page, center, { fromDistance, toDistance }) {
  const paths = [-0.5, 0.5].map((offset) => ({
    from: { x: center.x + offset * fromDistance, y: center.y },
    to: { x: center.x + offset * toDistance, y: center.y },
  }));
  return dispatchTouchPaths(page, paths);
}

export async function getCenter(locator) {
  await locator.waitFor();
  await waitForIdle(locator.page());
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}
