import { prependStep } from "./prependStep";
import { openTab, tapButton, tapListButton, waitForText } from "./steps";

async function openFocus(page) {
  await openTab(page, "Planner");
  await tapListButton(page, "Just one thing");
}

async function runTimer(page, elapsedMinutes, expectedText) {
  await tapButton(page, "Start a 10 minute timer");
  await waitForText(page, "left of 10");
  await page.clock.fastForward(elapsedMinutes * 60000);
  await waitForText(page, expectedText);
}

export const FOCUS_SCENES = prependStep(openFocus, [
  { name: "focus-timer", prepare: (page) => runTimer(page, 4.2, "6 min") },
  {
    name: "focus-timer-paused",
    async prepare(page) {
      await runTimer(page, 1.2, "9 min");
      await tapButton(page, "Pause");
    },
  },
  {
    name: "focus-timer-ended",
    prepare: (page) => runTimer(page, 10, "Time’s up"),
  },
]);
