// Steps that the scenes and the specs share.

export function tapButton(page, name) {
  return page
    .getByRole("button", { name, exact: typeof name === "string" })
    .last()
    .tap();
}

export function tapOption(page, name) {
  return page.getByRole("radio", { name, exact: true }).tap();
}

export function openTab(page, name) {
  return page.getByRole("tab", { name }).tap();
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
  await page.getByText(/^\d+ notes?$/).waitFor();
  await page.getByRole("button", { name: text }).first().tap();
  await page.getByLabel("Note text").waitFor();
}

export async function openSettingsRow(page, name) {
  await tapButton(page, "Settings");
  await tapButton(page, name);
}

/** Scrolls the current virtualized list until it has rendered `locator`. */
export async function scrollUntilVisible(page, locator) {
  const list = page.getByTestId("screen-list").last();
  while ((await locator.count()) === 0) {
    await list.evaluate((node) => (node.scrollTop += 200));
    await page.waitForTimeout(50);
  }
  await locator.last().scrollIntoViewIfNeeded();
}

export async function setEnergyLevel(page, level) {
  const slider = page.getByRole("slider");
  const { width, height } = await slider.boundingBox();
  await slider.tap({
    position: { x: 20 + ((width - 40) * (level - 1)) / 4, y: height / 2 },
  });
}
