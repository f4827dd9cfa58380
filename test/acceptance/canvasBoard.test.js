import { screen } from "@testing-library/react-native";
import { insertGridCanvas } from "../../dev/sampleData/insertCanvases";
import {
  createCanvas,
  createNode,
} from "../../src/database/canvas/canvasRepository";
import { addNode } from "../../src/database/canvas/nodePlacement";
import { createNote } from "../../src/database/notes/noteRepository";
import { useFlagStore } from "../../src/stores/flagStore";
import { getNodePoint, measureBoard, performGesture } from "../boardActions";
import { listRows } from "../fixtures";
import { advanceTime, renderApp } from "../renderApp";
import {
  openTab,
  pressButton,
  pressOption,
  submitSheet,
  typeText,
} from "../userActions";

const FIRST_GRID_NODE = /^Idea 0,/;

async function renderBoard(seed) {
  const app = await renderApp({ seed });
  await openTab("Canvas");
  await pressButton(/ideas? · Today/);
  await measureBoard();
  return app;
}

const renderGrid = () =>
  renderBoard((transaction) => insertGridCanvas(transaction, 500));

function renderNoteNode() {
  return renderBoard(async (transaction) => {
    const canvas = await createCanvas(transaction, "blank");
    const note = await createNote(transaction, { body: "spare key" });
    await addNode(transaction, canvas.id, { noteId: note.id });
  });
}

function createPath(from, stepCount) {
  return Array.from({ length: stepCount }, (_, step) => ({
    x: from.x + step * 3,
    y: from.y + step * 3,
  }));
}

test("acceptance 9: a Compare canvas has four nodes and takes a questions link", async () => {
  await renderApp();
  await openTab("Canvas");
  await pressButton("New");
  await submitSheet(/Compare two ideas/);
  await measureBoard();

  await performGesture("link", [
    getNodePoint("Idea A"),
    getNodePoint("Idea B"),
  ]);
  await pressOption("questions");

  expect(screen.getAllByTestId("board-node")).toHaveLength(4);
  for (const text of ["Idea A", "Idea B", "Alike", "Different", "questions"]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test("Make task moves its node above the confirmation", async () => {
  await renderBoard(async (transaction) => {
    const canvas = await createCanvas(transaction, "blank");
    await createNode(transaction, canvas.id, { label: "Top", x: 0, y: 0 });
    await createNode(transaction, canvas.id, { label: "Bottom", x: 0, y: 660 });
  });
  const previousPoint = getNodePoint("Bottom");
  await performGesture("tap", [previousPoint]);
  await typeText("Idea text", "ring the agent");

  await pressButton("Make task");
  await advanceTime(300);

  expect(getNodePoint("Bottom").y).toBeLessThan(previousPoint.y - 50);
});

describe("the hint about linking", () => {
  const queryHint = () => screen.queryByText(/^To link two ideas/);

  beforeEach(() => useFlagStore.setState({ isLinkHintDismissed: false }));

  test("waits until two nodes have text", async () => {
    await renderBoard((transaction) => createCanvas(transaction, "compare"));
    const hints = [];

    for (const label of ["Idea A", "Idea B"]) {
      await performGesture("tap", [getNodePoint(label)]);
      await typeText("Idea text", "stay");
      await submitSheet("Done");
      hints.push(queryHint() !== null);
    }

    expect(hints).toEqual([false, true]);
  });

  test("is not shown on a canvas that has links", async () => {
    await renderBoard((transaction) => insertGridCanvas(transaction, 4));

    expect(queryHint()).toBeNull();
  });
});

test("dropping a link on its own node changes nothing", async () => {
  await renderBoard((transaction) => createCanvas(transaction, "compare"));

  await performGesture("link", createPath(getNodePoint("Idea A"), 6));

  expect(screen.queryByRole("button", { name: "Close" })).not.toBeOnTheScreen();
});

test.each([
  ["discards an empty new idea", "", []],
  ["keeps a new idea's text", "borrow the van", ["borrow the van"]],
])("tapping the background %s", async (_description, text, expectedTexts) => {
  const { database } = await renderBoard((transaction) =>
    createCanvas(transaction, "blank"),
  );
  await pressButton("Add an idea");
  if (text) await typeText("Idea text", text);

  await performGesture("tap", [{ x: 5, y: 5 }]);

  const nodes = await listRows(database, "canvasNodes");
  expect(nodes.map((node) => node.text)).toEqual(expectedTexts);
});

test("a drag writes once, on release", async () => {
  const { connection } = await renderGrid();
  const executeScript = jest.spyOn(connection, "execAsync");

  await performGesture("drag", createPath(getNodePoint(FIRST_GRID_NODE), 20));

  expect(
    executeScript.mock.calls.filter(([sql]) => sql === "COMMIT"),
  ).toHaveLength(1);
});

test("Undo returns a dragged node to its position", async () => {
  const { database } = await renderBoard((transaction) =>
    createCanvas(transaction, "compare"),
  );
  const getPosition = async () => (await listRows(database, "canvasNodes"))[0];
  const path = createPath(getNodePoint("Idea A"), 11);
  await performGesture("drag", path);
  expect(getNodePoint("Idea A").x).toBeCloseTo(path.at(-1).x, 0);

  await pressButton("Undo last change");

  expect(await getPosition()).toMatchObject({ x: 0, y: 0 });
});

test("panning a large board renders nothing", async () => {
  await renderGrid();
  const getRenderedChildren = () =>
    screen.getByTestId("board-world").props.children;
  const childrenBefore = getRenderedChildren();
  const pointBefore = getNodePoint(FIRST_GRID_NODE);

  await performGesture("drag", createPath({ x: 2, y: 2 }, 20));

  expect(getNodePoint(FIRST_GRID_NODE).x).toBeGreaterThan(pointBefore.x);
  expect(getRenderedChildren()).toBe(childrenBefore);
});

test("a note node opens its note and follows edits", async () => {
  await renderNoteNode();

  await performGesture("tap", [getNodePoint("spare key")]);
  await typeText("Note text", "spare key, blue tin");
  await pressButton("Back");

  expect(screen.getByTestId("board-node")).toHaveTextContent(
    /spare key, blue tin/,
  );
});

test("a deleted note shows as deleted until it is restored", async () => {
  await renderNoteNode();
  await performGesture("tap", [getNodePoint("spare key")]);
  await pressButton("Delete");
  expect(screen.getByText("Note deleted")).toBeOnTheScreen();

  await pressButton("Undo");

  expect(screen.getByTestId("board-node")).toHaveTextContent(/spare key/);
});
