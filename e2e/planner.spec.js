import { openTab, scrollUntilVisible } from "./scenes/steps";
import {
  dragTouch,
  expect,
  getCenter,
  openApp,
  test,
  waitForIdle,
} from "./support";

async function swipeTask(page, distance) {
  await openApp(page, { seed: "demo" });
  await openTab(page, "Planner");
  const center = await getCenter(page.getByLabel("Buy stamps, Low · Today"));
  await dragTouch(page, center, { ...center, x: center.x + distance });
}

test("swiping a task snoozes it", async ({ page }) => {
  await swipeTask(page, -160);

  const snoozedTask = page.getByLabel("Buy stamps, Low · Snoozed");
  await scrollUntilVisible(page, snoozedTask);
  await expect(snoozedTask).toBeVisible();
});

test("a short swipe changes nothing", async ({ page }) => {
  await swipeTask(page, -40);

  await page.getByLabel("Buy stamps, Low · Today").tap();

  await expect(
    page.getByRole("button", { name: "Snooze", exact: true }),
  ).toBeEnabled();
});

test("tapping the selected tab returns to the slider", async ({ page }) => {
  await openApp(page, { seed: "demo" });
  await openTab(page, "Planner");
  await page.getByRole("button", { name: "Add a task" }).waitFor();
  await waitForIdle(page);
  await page.getByTestId("screen-list").evaluate((list) => list.scroll(0, 500));
  await expect(page.getByRole("slider")).not.toBeInViewport();

  await openTab(page, "Planner");

  await expect(page.getByRole("slider")).toBeInViewport();
});
