import { screen } from "@testing-library/react-native";
import { Share } from "react-native";
import { linkNodes, setNodeText } from "../../src/database/canvas/canvasEdits";
import {
  createCanvas,
  getCanvasContent,
} from "../../src/database/canvas/canvasRepository";
import { createNote } from "../../src/database/notes/noteRepository";
import { measureBoard } from "../boardActions";
import { listRows } from "../fixtures";
import { advanceTime, renderApp } from "../renderApp";
import {
  openNote,
  openTab,
  pressButton,
  pressOption,
  searchLibrary,
  submitSheet,
  typeText,
} from "../userActions";

const SENTENCE = "Idea A questions Idea B";

async function seedCanvas(transaction) {
  await createNote(transaction, { body: "spare key" });
  const { id: canvasId } = await createCanvas(transaction, "compare");
  const { nodes } = await getCanvasContent(transaction, canvasId);
  await setNodeText(transaction, nodes[0].id, "stay in the flat");
  await linkNodes(transaction, {
    canvasId,
    fromNodeId: nodes[0].id,
    toNodeId: nodes[1].id,
    relation: "questions",
  });
}

async function renderOutline() {
  const app = await renderApp({ seed: seedCanvas });
  await openTab("Canvas");
  await pressButton(/^stay in the flat, 4/);
  await pressButton("Show as a list");
  return app;
}

async function pressButtons(...names) {
  for (const name of names) await pressButton(name);
  await advanceTime(300);
}

const undoLastChange = () => pressButton("Undo last change");

test("two nodes can be linked with taps alone", async () => {
  await renderOutline();

  await pressButtons(/^Alike/, "Link to…", /^Different/);
  await pressOption("pushes against");

  expect(screen.getByText("Alike pushes against Different")).toBeOnTheScreen();
});

test("a link can be reversed", async () => {
  await renderOutline();

  await pressButtons(SENTENCE, "Reverse");

  expect(screen.getByText("Idea B questions Idea A")).toBeOnTheScreen();
});

test("Undo restores a link's earlier relation", async () => {
  await renderOutline();
  await pressButton(SENTENCE);
  await pressOption("supports");
  expect(screen.getByText("Idea A supports Idea B")).toBeOnTheScreen();

  await undoLastChange();

  expect(screen.getByText(SENTENCE)).toBeOnTheScreen();
});

test("deleting a node removes its links, and Undo restores both", async () => {
  const { database } = await renderOutline();
  await pressButtons(/^Idea B, /, "Remove from canvas");
  expect(await listRows(database, "canvasLinks")).toEqual([]);

  await undoLastChange();

  expect(screen.getByText(SENTENCE)).toBeOnTheScreen();
});

test("a label stays after the user writes", async () => {
  await renderOutline();
  await pressButtons(/^Alike/, "Edit text");

  await typeText("Idea text", "both near the park");
  await advanceTime(500);

  expect(screen.getByLabelText("Alike, both near the park")).toBeOnTheScreen();
});

test("one Undo reverts a whole edit", async () => {
  await renderOutline();
  await pressButtons(/^Idea A, /, "Edit text");
  for (const text of ["go", "go north"]) {
    await typeText("Idea text", text);
    await advanceTime(500);
  }
  await pressButton("Done");

  await undoLastChange();

  expect(screen.getByLabelText("Idea A, stay in the flat")).toBeOnTheScreen();
});

test("Redo brings back text that Undo removed", async () => {
  await renderOutline();
  await pressButtons(/^Alike/, "Edit text");
  await typeText("Idea text", "both near the park");
  await pressButtons("Done", "Undo last change");

  await pressButton("Redo");

  expect(screen.getByLabelText("Alike, both near the park")).toBeOnTheScreen();
});

test("Redo brings back a new idea's text", async () => {
  await renderOutline();
  await pressButton("Add an idea");
  await typeText("Idea text", "borrow the van");
  await pressButtons("Done", "Undo last change");

  await pressButton("Redo");

  expect(screen.getByLabelText("borrow the van")).toBeOnTheScreen();
});

test("the toolbar's Undo withdraws the toast's Undo of the same edit", async () => {
  await renderOutline();
  await pressButtons(/^Alike/, /^Remove/);

  await undoLastChange();

  expect(screen.queryByRole("button", { name: "Undo" })).toBeNull();
});

test("a new edit ends Redo", async () => {
  await renderOutline();
  await pressButtons(/^Alike/, "Edit text");
  await typeText("Idea text", "both near the park");
  await pressButtons("Done", "Undo last change");

  await pressButton("Add an idea");
  await typeText("Idea text", "borrow the van");
  await pressButton("Done");

  expect(screen.queryByRole("button", { name: "Redo" })).toBeNull();
});

test("a new node that is left empty is discarded", async () => {
  const { database } = await renderOutline();

  await pressButtons("Add an idea", "Done");

  expect(await listRows(database, "canvasNodes")).toHaveLength(4);
});

test("Undo removes an added note node", async () => {
  await renderOutline();
  await pressButtons("Add a note", /spare key/);
  expect(screen.getByLabelText("spare key, Note")).toBeOnTheScreen();

  await undoLastChange();

  expect(screen.queryByLabelText("spare key, Note")).not.toBeOnTheScreen();
});

test("a text node becomes a note, and then a task", async () => {
  const { database } = await renderOutline();

  await pressButtons(/^Idea A, /, /^Make it a note/, "Make task", "Save");

  expect(await listRows(database, "items")).toMatchObject([
    { title: "Stay in the flat" },
  ]);
});

test("the canvas is shared as its sentences", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({});
  await renderOutline();

  await pressButtons(/, options$/, "Share as text");

  expect(share.mock.calls[0][0].message).toBe(
    `stay in the flat\n\n- Idea A: stay in the flat\n- Idea B\n- Alike\n- Different\n\n- ${SENTENCE}`,
  );
});

test("a canvas can be renamed", async () => {
  await renderOutline();
  await pressButton(/, options$/);

  await typeText("Canvas name", "Should I move?");
  await submitSheet("Close");

  expect(
    screen.getByRole("button", { name: "Should I move?, options" }),
  ).toBeOnTheScreen();
});

test("Undo brings a deleted canvas back", async () => {
  await renderOutline();
  await pressButtons(/, options$/, "Delete canvas");
  expect(screen.queryByText("stay in the flat")).not.toBeOnTheScreen();

  await pressButtons("Undo");

  expect(screen.getByText("stay in the flat")).toBeOnTheScreen();
});

test("deleting a canvas for good removes its nodes and links", async () => {
  const { database } = await renderOutline();

  await pressButtons(
    /, options$/,
    "Delete canvas",
    "Settings",
    "Recently deleted",
    "Delete now",
    "Delete for good",
  );

  expect(await listRows(database, "canvasNodes")).toEqual([]);
  expect(await listRows(database, "canvasLinks")).toEqual([]);
});

test.each(["flat", "compare", "alike"])(
  "searching for %s leads to the canvas",
  async (query) => {
    await renderApp({ seed: seedCanvas });
    await searchLibrary(query);

    await pressButton(new RegExp(query, "i"));
    await measureBoard();

    expect(screen.getByText("Idea A")).toBeOnTheScreen();
  },
);

test("Add to canvas can create the canvas", async () => {
  await renderApp({ seed: seedCanvas });
  await openNote("spare key");

  await pressButtons("Add to canvas", "New canvas");
  await measureBoard();

  expect(screen.getByTestId("board-node")).toHaveTextContent(/spare key/);
});
