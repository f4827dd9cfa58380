import { screen } from "@testing-library/react-native";
import {
  createCanvas,
  createNode,
} from "../../src/database/canvas/canvasRepository";
import { getNodePoint, measureBoard, performGesture } from "../boardActions";
import { listRows } from "../fixtures";
import { advanceTime, renderApp } from "../renderApp";
import { openTab, pressButton } from "../userActions";

const BACK_BUTTON = { name: "Back to my ideas" };

async function renderBoard() {
  const app = await renderApp({
    async seed(transaction) {
      const { id } = await createCanvas(transaction, "blank");
      await createNode(transaction, id, { text: "van", x: 0, y: 0 });
      await createNode(transaction, id, { text: "boxes", x: 170, y: 200 });
    },
  });
  await openTab("Canvas");
  await pressButton(/ideas · Today/);
  await measureBoard();
  return app;
}

async function listPositions(database) {
  const nodes = await listRows(database, "canvasNodes");
  return nodes.map(({ x, y }) => ({ x, y }));
}

async function pressAndSettle(name) {
  await pressButton(name);
  await advanceTime(600);
}

const panAway = () =>
  performGesture("drag", [
    { x: 2, y: 2 },
    { x: 2, y: 1500 },
  ]);

async function tidyUp() {
  await pressButton(/, options$/);
  await pressAndSettle(/^Tidy up/);
}

function expectInView(text) {
  const { y } = getNodePoint(text);
  expect(y).toBeGreaterThan(0);
  expect(y).toBeLessThan(600);
}

test("Tidy up puts unlinked ideas in a row", async () => {
  const { database } = await renderBoard();

  await tidyUp();

  expect(await listPositions(database)).toEqual([
    { x: -230, y: 0 },
    { x: 82, y: 0 },
  ]);
});

test("one Undo reverts Tidy up", async () => {
  const { database } = await renderBoard();
  const originalPositions = await listPositions(database);
  await tidyUp();

  await pressAndSettle("Undo last change");

  expect(await listPositions(database)).toEqual(originalPositions);
});

test("an idea that is dropped on another lands beside it", async () => {
  const { database } = await renderBoard();

  await performGesture("drag", [getNodePoint("van"), getNodePoint("boxes")]);

  const [droppedPosition] = await listPositions(database);
  expect(droppedPosition).toEqual({ x: 170, y: 252 });
});

test("no button leads back while an idea is in view", async () => {
  await renderBoard();

  expect(screen.queryByRole("button", BACK_BUTTON)).not.toBeOnTheScreen();
});

test("a button leads back after a pan into empty space", async () => {
  await renderBoard();
  await panAway();

  await pressAndSettle(BACK_BUTTON.name);

  expectInView("van");
});

test("Fit to screen shows the ideas again", async () => {
  await renderBoard();
  await panAway();

  await pressAndSettle("Fit to screen");

  expectInView("boxes");
});

test("Undo shows a change that is off screen", async () => {
  await renderBoard();
  const point = getNodePoint("van");
  await performGesture("drag", [point, { ...point, x: point.x + 40 }]);
  await panAway();

  await pressAndSettle("Undo last change");

  expectInView("van");
});
