// Steps that the scenes and the specs share.
import { expect } from "@playwright/test";
import { skipShortDelays, waitForIdle } from "../support";

const SCROLL_TIMEOUT_MS = 2000;

export async function tapControl(page, role, name) {
  const control = page
    .getByRole(role, { name, exact: typeof name === "string" })
    .last();
  await control.waitFor();
  // A tap would miss a sliding sheet, and the app ignores the second tap of a double tap.
  await skipShortDelays(page);
  await control.tap();
}

export const tapButton = (page, name) => tapControl(page, "button", name);
export const tapOption = (page, name) => tapControl(page, "radio", name);

export async function tapButtons(page, ...names) {
  for (const name of names) await tapButton(page, name);
}

/** Taps a button of the current virtualized list, which may not be rendered yet. */
export async function tapListButton(page, name) {
  await scrollUntilVisible(page, page.getByRole("button", { name }));
  await tapButton(page, name);
}

/** Holds a button until `expectedText`, the effect of its long press, appears. */
export async function holdButton(page, name, expectedText) {
  await skipShortDelays(page);
  await page.getByRole("button", { name }).hover();
  await page.mouse.down();
  await waitForText(page, expectedText);
  await page.mouse.up();
}

export function waitForText(page, text) {
  return page.getByText(text).first().waitFor();
}

export function openTab(page, name) {
  return tapControl(page, "tab", name);
}

export function fillField(page, name, text) {
  return page.getByLabel(name, { exact: true }).last().fill(text);
}

export async function closeSheet(page) {
  await tapButton(page, "Close");
  await waitForSheetRemoval(page);
}

export function waitForSheetRemoval(page) {
  return page.locator("[role=dialog]").waitFor({ state: "detached" });
}

export async function captureNote(page, body) {
  await fillField(page, "New note", body);
  await tapButton(page, "Save");
  await page.getByText("Saved", { exact: true }).waitFor();
}

export async function searchLibrary(page, query) {
  await openTab(page, "Library");
  await fillField(page, "Search everything", query);
}

export async function openNote(page, text) {
  await searchLibrary(page, text);
  await page.getByTestId(`results-for-${text}`).waitFor({ state: "attached" });
  await skipShortDelays(page);
  await page.getByRole("button", { name: text }).first().tap();
  await page.getByLabel("Note text").first().waitFor();
}

export async function openItem(page, name) {
  await openTab(page, "Planner");
  await tapListButton(page, name);
}

/**
 * Scrolls the current virtualized list until `locator` is in view. Rows that load
 * later can unmount it on the way, so the whole step is polled.
 */
export async function scrollUntilVisible(page, locator) {
  const list = page.getByTestId("screen-list").last();
  await expect(async () => {
    await waitForIdle(page);
    if ((await locator.count()) === 0)
      await list.evaluate((node) => (node.scrollTop += 200));
    expect(await locator.count()).toBeGreaterThan(0);
    await locator.last().scrollIntoViewIfNeeded({ timeout: SCROLL_TIMEOUT_MS });
    await expect(locator.last()).toBeInViewport({ timeout: SCROLL_TIMEOUT_MS });
  }).toPass({ intervals: [0] });
}

export async function setEnergyLevel(page, level) {
  const slider = page.getByRole("slider");
  await slider.waitFor();
  await waitForIdle(page);
  const { width, height } = await slider.boundingBox();
  await slider.tap({
    position: { x: 20 + ((width - 40) * (level - 1)) / 4, y: height / 2 },
  });
}

export async function startCanvas(page, templateName) {
  await openTab(page, "Canvas");
  await tapButtons(page, "New", templateName);
  await waitForSheetRemoval(page);
}
