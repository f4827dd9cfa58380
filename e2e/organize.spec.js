import { openTab, tapButton } from "./scenes/steps";
import { expect, openApp, test } from "./support";

test("Accept all shown scrolls to the first of the next suggestions", async ({
  page,
}) => {
  await openApp(page, { seed: "200", ai: "unavailable" });
  await openTab(page, "Library");
  await tapButton(page, "Organize");

  await tapButton(page, "Accept all shown");

  await expect(
    page.getByText("A few things that go together"),
  ).toBeInViewport();
});
