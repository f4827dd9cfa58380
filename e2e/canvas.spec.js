import {
  fillField,
  openTab,
  startCanvas,
  tapButton,
  tapOption,
  waitForSheetRemoval,
} from "./scenes/steps";
import {
  dragTouch,
  expect,
  getCenter,
  openApp,
  pinchTouch,
  runWithPausedClock,
  waitForIdle,
  test,
} from "./support";

const LONG_PRESS = { holdMs: 600 };
const EMPTY_POINT = { x: 330, y: 400 };

const getNode = (page, text) =>
  page.getByTestId("board-node").filter({ hasText: text });
const getNodeCenter = (page, text) => getCenter(getNode(page, text));
const getBoardText = (page, text) =>
  page.getByTestId("board").getByText(text, { exact: true });

/** In node widths, so that it does not depend on the zoom. */
async function getNodeOffset(page, fromText, toText) {
  const [from, to] = [
    await getNodeCenter(page, fromText),
    await getNodeCenter(page, toText),
  ];
  const { width } = await getNode(page, fromText).boundingBox();
  return { x: (to.x - from.x) / width, y: (to.y - from.y) / width };
}

async function linkNodes(page, fromText, toText, relation) {
  await dragTouch(
    page,
    await getNodeCenter(page, fromText),
    await getNodeCenter(page, toText),
    LONG_PRESS,
  );
  await tapOption(page, relation);
  await waitForSheetRemoval(page);
}

async function dragNode(page, text, offset) {
  const center = await getNodeCenter(page, text);
  await dragTouch(page, center, {
    x: center.x + offset.x,
    y: center.y + offset.y,
  });
}

async function tapAt(page, { x, y }) {
  await waitForIdle(page);
  await page.touchscreen.tap(x, y);
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await startCanvas(page, /^Compare/);
  await getNode(page, "Idea A").waitFor();
});

test("acceptance 9: a long press and a drag link Idea A to Idea B", async ({
  page,
}) => {
  await linkNodes(page, "Idea A", "Idea B", "questions");

  await expect(page.getByTestId("board-node")).toHaveCount(4);
  await expect(getBoardText(page, "questions")).toBeVisible();
});

test("dropping a link on empty space changes nothing", async ({ page }) => {
  await dragTouch(
    page,
    await getNodeCenter(page, "Idea A"),
    EMPTY_POINT,
    LONG_PRESS,
  );

  await expect(page.getByRole("dialog")).toHaveCount(0);
  await expect(page.getByLabel("Undo last change")).toBeDisabled();
});

test("dragging empty space pans the board", async ({ page }) => {
  const before = await getNodeCenter(page, "Idea A");

  await dragTouch(page, EMPTY_POINT, {
    ...EMPTY_POINT,
    y: EMPTY_POINT.y + 120,
  });

  expect((await getNodeCenter(page, "Idea A")).y - before.y).toBeGreaterThan(
    90,
  );
});

test("a pinch zooms around its focal point", async ({ page }) => {
  const focalPoint = await getNodeCenter(page, "Idea B");
  const { width } = await getNode(page, "Idea B").boundingBox();

  await pinchTouch(page, focalPoint, { fromDistance: 60, toDistance: 150 });

  const center = await getNodeCenter(page, "Idea B");
  expect((await getNode(page, "Idea B").boundingBox()).width).toBeGreaterThan(
    width * 1.4,
  );
  expect(
    Math.hypot(center.x - focalPoint.x, center.y - focalPoint.y),
  ).toBeLessThan(8);
});

test("nodes can be linked while zoomed and panned", async ({ page }) => {
  await pinchTouch(
    page,
    { x: 195, y: 420 },
    { fromDistance: 260, toDistance: 130 },
  );
  await dragTouch(page, EMPTY_POINT, {
    x: EMPTY_POINT.x - 50,
    y: EMPTY_POINT.y + 40,
  });

  await linkNodes(page, "Alike", "Different", "leads to");

  await tapButton(page, "Show as a list");
  await expect(page.getByText("Alike leads to Different")).toBeVisible();
});

test("a link follows its dragged node", async ({ page }) => {
  await linkNodes(page, "Alike", "Different", "supports");
  const before = await getCenter(getBoardText(page, "supports"));

  await dragNode(page, "Different", { x: 0, y: 100 });

  // The link is routed again once the move is saved.
  await expect
    .poll(async () => (await getCenter(getBoardText(page, "supports"))).y)
    .toBeGreaterThan(before.y + 30);
});

test("positions and links survive a restart", async ({ page }) => {
  await linkNodes(page, "Idea A", "Idea B", "supports");
  await dragNode(page, "Idea B", { x: -40, y: 60 });
  const offset = await getNodeOffset(page, "Idea A", "Idea B");
  await tapButton(page, "Back");

  await page.reload();
  await openTab(page, "Canvas");
  await tapButton(page, /^Compare two ideas, 4/);

  await expect(getBoardText(page, "supports")).toBeVisible();
  expect(await getNodeOffset(page, "Idea A", "Idea B")).toEqual({
    x: expect.closeTo(offset.x),
    y: expect.closeTo(offset.y),
  });
});

test("tapping a link offers to delete it", async ({ page }) => {
  await linkNodes(page, "Idea A", "Idea B", "supports");

  await tapAt(page, await getCenter(getBoardText(page, "supports")));
  await tapButton(page, "Delete link");

  await expect(getBoardText(page, "supports")).toHaveCount(0);
});

test("a double tap adds a node that shows what is typed", async ({ page }) => {
  await runWithPausedClock(page, async () => {
    await tapAt(page, EMPTY_POINT);
    await tapAt(page, EMPTY_POINT);
  });

  await fillField(page, "Idea text", "Ask about parking");

  await expect(getNode(page, "Ask about parking")).toBeInViewport({
    ratio: 0.99,
  });
});

test("adding in the list view of a long canvas shows the new row", async ({
  page,
}) => {
  await tapButton(page, "Show as a list");

  for (let index = 0; index < 10; index += 1) {
    await tapButton(page, "Add an idea");
    await fillField(page, "Idea text", `Box ${index}`);
    await tapButton(page, "Done");
  }

  await expect(page.getByRole("button", { name: /^Box 9/ })).toBeInViewport({
    ratio: 1,
  });
});
