import { act } from "@testing-library/react-native";
import { deleteNode, setNodeText } from "../../src/database/canvas/canvasEdits";
import {
  createCanvas,
  createNode,
  renameCanvas,
} from "../../src/database/canvas/canvasRepository";
import { deleteItem, updateItem } from "../../src/database/item/itemRepository";
import {
  removeSubtask,
  updateSubtask,
} from "../../src/database/item/subtaskRepository";
import { createTask, deleteCanvas, listRows } from "../fixtures";
import { advanceTime, renderApp } from "../renderApp";
import { openTab, pressButton, typeText } from "../userActions";

async function seedRecords(transaction) {
  const subtasks = [{ id: "step", title: "socks", isDone: false }];
  await createTask(transaction, "pack", { id: "task", subtasks });
  const canvas = await createCanvas(transaction, "blank");
  await createNode(transaction, canvas.id, {
    id: "node",
    text: "by train",
    x: 0,
    y: 0,
  });
  return canvas;
}

const TASK_PATH = ["Planner", /^pack/];
const CANVAS_PATH = ["Canvas", /^by train, 1/];

describe.each([
  {
    label: "Title",
    path: TASK_PATH,
    editText: (transaction) =>
      updateItem(transaction, "task", { title: "arrived" }),
    deleteText: (transaction) => deleteItem(transaction, "task"),
  },
  {
    label: "Step: socks",
    path: TASK_PATH,
    editText: (transaction) =>
      updateSubtask(transaction, "task", "step", { title: "arrived" }),
    deleteText: (transaction) => removeSubtask(transaction, "task", "step"),
  },
  {
    label: "Idea text",
    path: [...CANVAS_PATH, "Show as a list", /^by train/, "Edit text"],
    editText: (transaction) => setNodeText(transaction, "node", "arrived"),
    deleteText: (transaction) => deleteNode(transaction, "node"),
  },
  {
    label: "Canvas name",
    path: [...CANVAS_PATH, /, options$/],
    editText: (transaction, canvas) =>
      renameCanvas(transaction, canvas.id, "arrived"),
    deleteText: (transaction, canvas) => deleteCanvas(transaction, canvas.id),
  },
])(
  "while the user types in $label",
  ({ label, path, editText, deleteText }) => {
    /** Applies `change` before the typing is saved, and returns the notes' bodies. */
    async function typeDuringChange(change) {
      const { database, seeded } = await renderApp({ seed: seedRecords });
      const [tabName, ...buttonNames] = path;
      await openTab(tabName);
      for (const name of buttonNames) await pressButton(name);
      await typeText(label, "typed");
      await act(() =>
        database.write((transaction) => change(transaction, seeded)),
      );
      await advanceTime(500);
      return (await listRows(database, "notes")).map((note) => note.body);
    }

    test("text that arrives becomes a note", async () => {
      expect(await typeDuringChange(editText)).toEqual(["arrived"]);
    });

    test("a deletion that arrives makes the typing a note", async () => {
      expect(await typeDuringChange(deleteText)).toEqual(["typed"]);
    });
  },
);
