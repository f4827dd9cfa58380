import { closeSheet, openTab, tapButton, tapControl } from "./scenes/steps";
import {
  expect,
  openApp,
  runWithPausedClock,
  test,
  waitForIdle,
} from "./support";

const RECORDING_MS = 600;
const CLOCK_STEP_MS = 100;
// An element that does not animate is seen at most before and after its change.
const MAX_STILL_POSITION_COUNT = 2;

/** The number of distinct positions at which `selector` is drawn during `action`. */
async function countPositions(page, selector, action) {
  await waitForIdle(page);
  const positions = await page.evaluateHandle((target) => {
    const seenPositions = new Set();
    function recordPosition(requestFrame) {
      const box = document.querySelector(target)?.getBoundingClientRect();
      if (box && box.top < innerHeight)
        seenPositions.add(`${Math.round(box.top)} ${Math.round(box.left)}`);
      requestFrame(() => recordPosition(requestFrame));
    }
    // JavaScript animations follow the fake clock's frames, and CSS the browser's.
    recordPosition(requestAnimationFrame);
    recordPosition(window.nativeTimers.requestAnimationFrame);
    return seenPositions;
  }, selector);
  // A driven clock drops no frame, however slow the machine is.
  await runWithPausedClock(page, async () => {
    await action();
    for (let time = 0; time < RECORDING_MS; time += CLOCK_STEP_MS) {
      await waitForIdle(page);
      await page.clock.runFor(CLOCK_STEP_MS);
    }
  });
  return positions.evaluate((seenPositions) => seenPositions.size);
}

const TRANSITIONS = {
  "a sheet": (page) =>
    countPositions(page, "[role=dialog]", () =>
      tapButton(page, "Display settings"),
    ),

  async "a completion toast"(page) {
    await openTab(page, "Planner");
    return countPositions(page, "[data-testid=toast]", () =>
      tapControl(page, "checkbox", "Buy stamps"),
    );
  },

  async "a canvas zoom"(page) {
    await openTab(page, "Canvas");
    await tapButton(page, /^Podcast, 5/);
    await page.getByTestId("board-node").first().waitFor();
    return countPositions(page, "[data-testid=board-node]", () =>
      tapButton(page, "Zoom out"),
    );
  },
};

async function openWithToggle(page, name) {
  await openApp(page, { seed: "demo" });
  await tapButton(page, "Display settings");
  await tapControl(page, "switch", name);
  await closeSheet(page);
}

const REDUCED_MOTION_SETUPS = {
  "Reduce Motion": (page) => openWithToggle(page, /^Reduce Motion/),
  "Low-stimulation": (page) => openWithToggle(page, /^Low-stimulation/),
  async "the system setting"(page) {
    await page.emulateMedia({ reducedMotion: "reduce" });
    await openApp(page, { seed: "demo" });
  },
};

for (const [setupName, openReducedApp] of Object.entries(
  REDUCED_MOTION_SETUPS,
)) {
  for (const [transitionName, countTransitionPositions] of Object.entries(
    TRANSITIONS,
  )) {
    test(`${transitionName} does not animate under ${setupName}`, async ({
      page,
    }) => {
      await openReducedApp(page);

      expect([1, MAX_STILL_POSITION_COUNT]).toContain(
        await countTransitionPositions(page),
      );
    });
  }
}

test("a canvas zoom animates by default, which shows that the count detects motion", async ({
  page,
}) => {
  await openApp(page, { seed: "demo" });

  expect(await TRANSITIONS["a canvas zoom"](page)).toBeGreaterThan(
    MAX_STILL_POSITION_COUNT,
  );
});

test("Low-stimulation hides badges", async ({ page }) => {
  await openApp(page, { seed: "demo" });
  await openTab(page, "Planner");
  await expect(page.getByTestId("badge")).not.toHaveCount(0);

  await tapButton(page, "Display settings");
  await tapControl(page, "switch", /^Low-stimulation/);

  await expect(page.getByTestId("badge")).toHaveCount(0);
});
