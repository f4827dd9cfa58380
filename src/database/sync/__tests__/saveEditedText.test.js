import { createTestDatabase } from "../../../../test/createTestDatabase";
import { createTask, deleteCanvas, listRows } from "../../../../test/fixtures";
import {
  convertNodeToNote,
  deleteNode,
  saveEditedNodeText,
} from "../../canvas/canvasEdits";
import {
  createCanvas,
  createNode,
  renameCanvas,
  saveEditedCanvasTitle,
} from "../../canvas/canvasRepository";
import { deleteItem, saveEditedTitle } from "../../item/itemRepository";
import {
  removeSubtask,
  saveEditedSubtaskTitle,
} from "../../item/subtaskRepository";

let database;
let canvasId;

const write = (operation, ...parameters) =>
  database.write((transaction) => operation(transaction, ...parameters));
const listBodies = async () =>
  (await listRows(database, "notes")).map((note) => note.body);

beforeEach(async () => {
  database = await createTestDatabase();
  await write(createTask, "base", {
    id: "task",
    subtasks: [{ id: "step", title: "base", isDone: false }],
  });
  ({ id: canvasId } = await write(createCanvas, "blank"));
  await write(renameCanvas, canvasId, "base");
  await write(createNode, canvasId, { id: "node", text: "base", x: 0, y: 0 });
});

describe.each([
  {
    name: "a task's title",
    saveText: (...texts) => write(saveEditedTitle, "task", ...texts),
    deleteText: () => write(deleteItem, "task"),
  },
  {
    name: "a subtask's title",
    saveText: (...texts) =>
      write(saveEditedSubtaskTitle, "task", "step", ...texts),
    deleteText: () => write(removeSubtask, "task", "step"),
  },
  {
    name: "a node's text",
    saveText: (...texts) => write(saveEditedNodeText, "node", ...texts),
    deleteText: () => write(deleteNode, "node"),
  },
  {
    name: "a canvas's title",
    saveText: (...texts) => write(saveEditedCanvasTitle, canvasId, ...texts),
    deleteText: () => write(deleteCanvas, canvasId),
  },
])("an editor of $name", ({ saveText, deleteText }) => {
  test("makes no copy of its own earlier save", async () => {
    await saveText("typed ", "base");

    await saveText("typed more", "typed ");

    expect(await listBodies()).toEqual([]);
  });

  test("keeps text that it has not seen as a note", async () => {
    await saveText("arrived", "base");

    await saveText("typed", "base");

    expect(await listBodies()).toEqual(["arrived"]);
  });

  test("saves into one note after a deletion", async () => {
    await deleteText();

    await saveText("typed", "base");
    await saveText("typed more", "typed");

    expect(await listBodies()).toEqual(["typed more"]);
  });
});

test("a node that became a note during typing shows the typed text", async () => {
  await write(convertNodeToNote, "node");

  await write(saveEditedNodeText, "node", "typed", "base");

  expect(await listRows(database, "canvasNodes")).toMatchObject([
    { text: "typed", noteId: null },
  ]);
});
