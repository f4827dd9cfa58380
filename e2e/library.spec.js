import { openTab, tapButton } from "./scenes/steps";
import { expect, openApp, test } from "./support";

test("Back from a note keeps the Library's scroll offset and loaded pages", async ({
  page,
}) => {
  await openApp(page, { seed: "200" });
  await openTab(page, "Library");
  const list = page.getByTestId("screen-list").last();
  const getMetrics = () =>
    list.evaluate(({ scrollTop, scrollHeight }) => ({
      scrollTop,
      scrollHeight,
    }));
  await page.getByTestId("results-for-").waitFor({ state: "attached" });
  await list.evaluate((node) => (node.scrollTop = 300));
  await page.waitForTimeout(500);
  const expected = await getMetrics();

  await list.tap();
  await page.getByLabel("Note text").waitFor();
  await page.waitForTimeout(500);
  await tapButton(page, "Back");

  expect(await getMetrics()).toEqual({ ...expected, scrollTop: 300 });
});
