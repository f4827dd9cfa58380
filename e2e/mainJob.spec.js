import {
  captureNote,
  closeSheet,
  fillField,
  openNote,
  openTab,
  searchLibrary,
  tapButton,
  tapOption,
  waitForSheetRemoval,
} from "./scenes/steps";
import {
  dragTouch,
  expect,
  getCenter,
  openApp,
  test,
  waitForIdle,
} from "./support";

test("a captured note becomes a task in Today and survives a reload", async ({
  page,
}) => {
  await openApp(page);
  await captureNote(page, "buy stamps");
  await openNote(page, "stam");
  await page.getByLabel("Make task").tap();
  await tapOption(page, "Today");
  await tapButton(page, "Save");
  await waitForSheetRemoval(page);

  await page.reload();

  await openTab(page, "Planner");
  await expect(
    page.getByRole("checkbox", { name: "Buy stamps" }),
  ).toBeVisible();
  await searchLibrary(page, "stamps");
  await expect(page.getByText("1 note")).toBeVisible();
});

test("the Capture field is focused at launch", async ({ page }) => {
  await openApp(page);

  await expect(page.getByLabel("New note")).toBeFocused();
});

test("an unsaved draft survives a reload", async ({ page }) => {
  await openApp(page);
  await fillField(page, "New note", "ring the vet about");
  // Reads queue behind writes, so a loaded Library implies a stored draft.
  await openTab(page, "Library");
  await page.getByText("No notes yet.").waitFor();

  await page.reload();

  await expect(page.getByLabel("New note")).toHaveValue("ring the vet about");
});

test("display settings survive a reload", async ({ page }) => {
  await openApp(page);
  await tapButton(page, "Display settings");
  await tapOption(page, "Extra Large");
  await closeSheet(page);

  await page.reload();

  await expect(page.getByLabel("New note")).toHaveCSS("font-size", "28px");
});

test("dragging the energy slider changes the level", async ({ page }) => {
  await openApp(page);
  await openTab(page, "Planner");
  const slider = page.getByRole("slider");
  const center = await getCenter(slider);

  await dragTouch(page, center, { ...center, x: center.x + 150 });

  await expect(slider).toHaveAttribute("aria-valuenow", "5");
});

test("scrolling the Library loads further pages", async ({ page }) => {
  await openApp(page, { seed: "100" });
  await openTab(page, "Library");
  const list = page.getByTestId("screen-list");
  const getScrollHeight = () => list.evaluate((node) => node.scrollHeight);
  await expect.poll(getScrollHeight).toBeGreaterThan(1500);
  await waitForIdle(page);
  const firstPageHeight = await getScrollHeight();

  await list.evaluate((node) => (node.scrollTop = node.scrollHeight));

  await expect.poll(getScrollHeight).toBeGreaterThan(firstPageHeight * 1.5);
});
