// A Monday. Europe/London is at UTC in January.
const START_TIME = new Date("2027-01-11T09:41:00Z");

/**
 * Opens the preview with the given values of dev/fakeStates.js. The clock
 * starts at START_TIME and keeps running, also across a reload.
 */
export async function openApp(page, fakeStates = {}) {
  await page.clock.install({ time: START_TIME });
  await page.goto(`/?${new URLSearchParams(fakeStates)}`);
}
