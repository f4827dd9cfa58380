import { prependStep } from "./prependStep";
import { openTab, tapListButton, tapButtons, waitForText } from "./steps";

async function openFocus(page) {
  await openTab(page, "Planner");
  await tapListButton(page, "Just one thing");
}

export const FOCUS_SCENES = prependStep(openFocus, [
  {
    name: "focus-timer",
    async prepare(page) {
      await tapButtons(page, "Start a 10 minute timer");
      await waitForText(page, "left of 10");
      await page.clock.fastForward(4.2 * 60000);
      await waitForText(page, "6 min");
    },
  },
]);
