import { fireEvent, screen } from "@testing-library/react-native";
import { linkNodes } from "../../src/database/canvas/canvasEdits";
import {
  createCanvas,
  createNode,
} from "../../src/database/canvas/canvasRepository";
import { createNote } from "../../src/database/notes/noteRepository";
import { getNodePoint, measureBoard, performGesture } from "../boardActions";
import { listRows } from "../fixtures";
import { advanceTime, renderApp } from "../renderApp";
import {
  openNote,
  openTab,
  pressButton,
  pressOption,
  submitSheet,
  typeText,
} from "../userActions";

const GOAL = "Move the piano upstairs";
const STEP = "Book the van tomorrow";

async function seedCanvas(transaction) {
  await createNote(transaction, { body: "Piano movers charge more upstairs" });
  await createNote(transaction, { body: "spare key" });
  const { id: canvasId } = await createCanvas(transaction, "blank");
  const addIdea = (id, text, y) =>
    createNode(transaction, canvasId, { id, text, x: 0, y });
  await addIdea("goal", GOAL, 0);
  await addIdea("step", STEP, 200);
  for (const [fromNodeId, toNodeId, relation] of [
    ["goal", "step", "leadsTo"],
    ["step", "goal", "supports"],
  ])
    await linkNodes(transaction, { canvasId, fromNodeId, toNodeId, relation });
}

async function renderBoard() {
  const app = await renderApp({ seed: seedCanvas });
  await openTab("Canvas");
  await pressButton(/ideas · Today/);
  await measureBoard();
  return app;
}

const tapNode = (text) => performGesture("tap", [getNodePoint(text)]);
const undoLastChange = () => pressButton("Undo last change");

async function typeIdea(text) {
  await typeText("Idea text", text);
  await advanceTime(500);
}

async function addIdea(text) {
  await pressButton("Add an idea");
  await typeIdea(text);
  await pressButton("Done");
}

async function renderTaskCard() {
  const app = await renderBoard();
  await tapNode(STEP);
  await pressButton("Make task");
  return app;
}

describe("tasks", () => {
  test("two taps make a task, whose date the card shows", async () => {
    await renderTaskCard();

    expect(screen.getAllByTestId("board-node")[1]).toHaveTextContent(
      "Book the vanTomorrow",
    );
  });

  test("a tap on the card's circle completes the task", async () => {
    const { database } = await renderTaskCard();
    const { x, y } = getNodePoint("Book the van");

    await performGesture("tap", [{ x: x - 50, y: y - 10 }]);

    expect(await listRows(database, "items")).toMatchObject([
      { status: "done" },
    ]);
  });

  test("the task's page links back to the canvas", async () => {
    await renderTaskCard();
    await tapNode("Book the van");

    await pressButton(`${GOAL}, ${STEP}`);

    expect(screen.getByRole("button", { name: "Add an idea" })).toBeVisible();
  });
});

describe("new ideas", () => {
  test("a linked idea gets the chosen relation", async () => {
    await renderBoard();
    await tapNode(GOAL);

    await pressButton("Add a linked idea");
    await pressOption("questions");
    await typeIdea("Is it insured?");
    await pressButton("Done");

    await pressButton("Show as a list");
    expect(
      screen.getByText(`${GOAL} questions Is it insured?`),
    ).toBeOnTheScreen();
  });

  test("an empty idea is not stored after Back", async () => {
    const { database } = await renderBoard();
    await pressButton("Add an idea");

    await pressButton("Back");

    expect(await listRows(database, "canvasNodes")).toHaveLength(2);
  });

  test("an idea whose text is erased is not stored", async () => {
    const { database } = await renderBoard();
    await pressButton("Add an idea");
    await typeIdea("x");
    await typeIdea("");

    await tapNode(GOAL);

    expect(await listRows(database, "canvasNodes")).toHaveLength(2);
  });

  test("one Undo removes a new idea", async () => {
    const { database } = await renderBoard();
    await addIdea("Measure the stairs");

    await undoLastChange();

    expect(await listRows(database, "canvasNodes")).toHaveLength(2);
  });

  test("an abandoned empty idea keeps Redo", async () => {
    await renderBoard();
    await addIdea("Measure the stairs");
    await undoLastChange();

    await pressButton("Add an idea");
    await pressButton("Done");

    expect(screen.getByRole("button", { name: "Redo" })).toBeOnTheScreen();
  });

  test("the second tap of a double tap on Done does not undo", async () => {
    await renderBoard();
    await pressButton("Add an idea");
    await typeIdea("Measure the stairs");

    for (const name of ["Done", "Undo last change"]) {
      fireEvent.press(screen.getByRole("button", { name }), {
        nativeEvent: { pageX: 350, pageY: 800 },
      });
      await advanceTime(50);
    }

    expect(screen.getByText("Measure the stairs")).toBeOnTheScreen();
  });
});

test("Undo reverts a rename to the derived name", async () => {
  await renderBoard();
  await addIdea("Measure the stairs");
  await pressButton(/, options$/);
  await typeText("Canvas name", "Piano");
  await submitSheet("Close");

  await undoLastChange();

  expect(
    screen.getByRole("button", { name: `${GOAL}, options` }),
  ).toBeOnTheScreen();
});

test("linking two ideas again shows the present relation", async () => {
  await renderBoard();

  await performGesture("link", [getNodePoint(GOAL), getNodePoint(STEP)]);

  expect(screen.getByRole("radio", { name: "leads to" })).toBeChecked();
});

test("a link with an opposite link cannot be reversed", async () => {
  await renderBoard();
  await pressButton("Show as a list");

  await pressButton(`${GOAL} leads to ${STEP}`);

  expect(screen.queryByRole("button", { name: "Reverse" })).toBeNull();
});

test("Make it a note, Undo and Make it a note give one note", async () => {
  const { database } = await renderBoard();
  await pressButton("Show as a list");
  await pressButton(STEP);
  await submitSheet(/^Make it a note/);
  await undoLastChange();

  await pressButton(STEP);
  await submitSheet(/^Make it a note/);

  const notes = await listRows(database, "notes");
  expect(notes.filter(({ body }) => body === STEP)).toHaveLength(1);
});

test("the note picker does not add a note twice", async () => {
  const { database } = await renderBoard();
  await pressButton("Add a note");
  await submitSheet(/spare key/);

  await pressButton("Add a note");
  await submitSheet(/spare key/);

  expect(await listRows(database, "canvasNodes")).toHaveLength(3);
});

test("the note picker leads with related notes", async () => {
  await renderBoard();

  await pressButton("Add a note");

  const [firstCard] = screen.getAllByRole("button", {
    name: /spare key|Piano movers/,
  });
  expect(firstCard).toHaveTextContent(/Piano movers/);
});

test("Back from a note's card returns to the canvas that the note opened", async () => {
  await renderApp({ seed: seedCanvas });
  await openNote("spare key");
  await pressButton("Add to canvas");
  await submitSheet("New canvas");
  await measureBoard();
  await tapNode("spare key");

  await pressButton("Back");

  expect(screen.getByTestId("board")).toBeOnTheScreen();
});
