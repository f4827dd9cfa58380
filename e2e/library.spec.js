import { openTab, tapButton } from "./scenes/steps";
import { expect, openApp, skipShortDelays, test, waitForIdle } from "./support";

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
  await waitForIdle(page);
  await list.evaluate((node) => (node.scrollTop = 300));
  await skipShortDelays(page);
  const expected = await getMetrics();

  await list.tap();
  await page.getByLabel("Note text").waitFor();
  await skipShortDelays(page);
  await tapButton(page, "Back");
  await waitForIdle(page);

  expect(await getMetrics()).toEqual({ ...expected, scrollTop: 300 });
});
