import path from "node:path";

const OUTPUT_DIRECTORY = path.join(__dirname, "../../screenshots");
const MAX_ATTEMPT_COUNT = 20;
const RETRY_INTERVAL_MS = 150;

/** Writes screenshots/<name>.png once two consecutive captures are equal. */
export async function saveScreenshot(page, name, { isAnimated = false } = {}) {
  const options = { path: path.join(OUTPUT_DIRECTORY, `${name}.png`) };
  let previousImage = await page.screenshot(options);

  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt += 1) {
    await page.waitForTimeout(RETRY_INTERVAL_MS);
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
