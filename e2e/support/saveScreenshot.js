import path from "node:path";
import { runWithPausedClock, skipShortDelays, waitForIdle } from "./timing";

const OUTPUT_DIRECTORY = path.join(__dirname, "../../screenshots");
const MAX_ATTEMPT_COUNT = 20;

async function captureUntilStable(page, name, isAnimated) {
  const options = { path: path.join(OUTPUT_DIRECTORY, `${name}.png`) };
  let previousImage = await page.screenshot(options);

  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt += 1) {
    await waitForIdle(page);
    const image = await page.screenshot(options);
    if (isAnimated || image.equals(previousImage)) {
      return;
    }
    previousImage = image;
  }
  throw new Error(
    `Screenshot "${name}" still changed after ${MAX_ATTEMPT_COUNT} captures`,
  );
}

/** Writes screenshots/<name>.png once two consecutive captures are equal. */
export async function saveScreenshot(page, name, { isAnimated = false } = {}) {
  await skipShortDelays(page);
  await runWithPausedClock(page, () =>
    captureUntilStable(page, name, isAnimated),
  );
}
