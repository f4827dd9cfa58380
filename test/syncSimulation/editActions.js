import {
  convertNodeToNote,
  deleteNode,
  setNodeText,
} from "../../src/database/canvas/canvasEdits";
import {
  createCanvas,
  createNode,
  renameCanvas,
} from "../../src/database/canvas/canvasRepository";
import {
  restoreCanvas,
  softDeleteCanvas,
} from "../../src/database/canvas/deletedCanvasRepository";
import { moveNode } from "../../src/database/canvas/nodePlacement";
import {
  completeTask,
  deleteItem,
  reopenTask,
  restoreItem,
  updateItem,
} from "../../src/database/item/itemRepository";
import {
  addSubtask,
  createSubtask,
  removeSubtask,
  updateSubtask,
} from "../../src/database/item/subtaskRepository";
import {
  purgeNotes,
  restoreNote,
  softDeleteNote,
} from "../../src/database/notes/deletedNoteRepository";
import {
  addNoteTag,
  createNote,
  updateNoteBody,
} from "../../src/database/notes/noteRepository";
import { createTask, deleteCanvas } from "../fixtures";

// What a user can do on one device. `createText` returns a unique text that must
// survive, until `dropTexts` says that a user saw it and replaced or deleted it.

export const selectValue = (values, choice) => values[choice % values.length];

function createText({ expectedTexts }, transaction, label) {
  const text = `${label} ${transaction.createId()}`;
  expectedTexts.add(text);
  return text;
}

function dropTexts({ expectedTexts }, texts) {
  for (const text of texts) expectedTexts.delete(text);
}

/** The texts that the app shows for a record. A conflict copy has one to a line. */
export function listTexts({ type, data }) {
  if (type === "note")
    return data.deletedAt === null ? data.body.split("\n") : [];
  if (type === "canvasNode") return data.noteId === null ? [data.text] : [];
  return [data, ...(data.subtasks ?? [])].map(({ title }) => title);
}

/** An action that runs `operation(transaction, record, simulation, choice)` on a record of `type`. */
export function createRecordAction(type, operation) {
  return async ({ device, choice, simulation }) => {
    const record = selectValue(await device.listRecordsOfType(type), choice);
    if (record) await device.write(operation, record, simulation, choice);
  };
}

function createSubtaskAction(operation) {
  return createRecordAction("item", (transaction, task, simulation, choice) => {
    const subtask = selectValue(task.data.subtasks, Math.floor(choice / 2));
    return subtask && operation(transaction, task.id, subtask, simulation);
  });
}

export function insertNote(transaction, simulation) {
  return createNote(transaction, {
    body: createText(simulation, transaction, "body"),
  });
}

export function insertTask(transaction, simulation, fields) {
  const subtask = createSubtask(
    transaction,
    createText(simulation, transaction, "subtask"),
  );
  return createTask(transaction, createText(simulation, transaction, "task"), {
    subtasks: [subtask],
    ...fields,
  });
}

function insertNode(transaction, canvas, simulation) {
  return createNode(transaction, canvas.id, {
    text: createText(simulation, transaction, "node"),
    x: 0,
    y: 0,
  });
}

export async function insertCanvas(transaction, simulation) {
  await insertNode(
    transaction,
    await createCanvas(transaction, "blank"),
    simulation,
  );
}

// Each action is `[relative frequency, function]`.

export const NOTE_ACTIONS = {
  createNote: [
    2,
    ({ device, simulation }) => device.write(insertNote, simulation),
  ],
  editNote: [
    8,
    createRecordAction("note", (transaction, note, simulation) => {
      const body = createText(simulation, transaction, "body");
      dropTexts(
        simulation,
        note.data.deletedAt === null ? listTexts(note) : [body],
      );
      return updateNoteBody(transaction, note.id, body);
    }),
  ],
  tagNote: [
    2,
    createRecordAction("note", (transaction, note) =>
      addNoteTag(transaction, note.id, `tag${transaction.now % 3}`),
    ),
  ],
  deleteNote: [
    3,
    createRecordAction("note", (transaction, note, simulation) => {
      dropTexts(simulation, listTexts(note));
      return softDeleteNote(transaction, note.id);
    }),
  ],
  restoreNote: [
    2,
    createRecordAction("note", (transaction, note) =>
      restoreNote(transaction, note.id),
    ),
  ],
  purgeNote: [
    2,
    createRecordAction("note", (transaction, note) =>
      purgeNotes(transaction, [note.id]),
    ),
  ],
  createNoteTask: [
    1,
    createRecordAction("note", (transaction, note, simulation) =>
      insertTask(transaction, simulation, { noteId: note.id }),
    ),
  ],
};

export const ITEM_ACTIONS = {
  createRecurringTask: [
    1,
    ({ device, simulation }) =>
      device.write(insertTask, simulation, {
        dueDate: "2027-01-11",
        recurrence: { frequency: "daily", anchorDate: "2027-01-11" },
      }),
  ],
  toggleTask: [
    3,
    createRecordAction(
      "item",
      (transaction, task) =>
        task.data.kind === "task" &&
        (task.data.status === "done" ? reopenTask : completeTask)(
          transaction,
          task.id,
        ),
    ),
  ],
  renameTask: [
    4,
    createRecordAction("item", (transaction, task, simulation) => {
      dropTexts(simulation, [task.data.title]);
      return updateItem(transaction, task.id, {
        title: createText(simulation, transaction, "task"),
      });
    }),
  ],
  deleteTask: [
    1,
    createRecordAction("item", (transaction, task, simulation) => {
      dropTexts(simulation, listTexts(task));
      return deleteItem(transaction, task.id);
    }),
  ],
  deleteAndRestoreTask: [
    1,
    createRecordAction("item", async (transaction, task) =>
      restoreItem(transaction, await deleteItem(transaction, task.id)),
    ),
  ],
  addSubtask: [
    3,
    createRecordAction("item", (transaction, task, simulation) =>
      addSubtask(
        transaction,
        task.id,
        createText(simulation, transaction, "subtask"),
      ),
    ),
  ],
  renameSubtask: [
    4,
    createSubtaskAction((transaction, taskId, subtask, simulation) => {
      dropTexts(simulation, [subtask.title]);
      return updateSubtask(transaction, taskId, subtask.id, {
        title: createText(simulation, transaction, "subtask"),
      });
    }),
  ],
  toggleSubtask: [
    2,
    createSubtaskAction((transaction, taskId, { id, isDone }) =>
      updateSubtask(transaction, taskId, id, { isDone: !isDone }),
    ),
  ],
  removeSubtask: [
    2,
    createSubtaskAction((transaction, taskId, subtask, simulation) => {
      dropTexts(simulation, [subtask.title]);
      return removeSubtask(transaction, taskId, subtask.id);
    }),
  ],
};

async function deleteSelectedCanvas({ device, choice, simulation }, operation) {
  const canvas = selectValue(await device.listRecordsOfType("canvas"), choice);
  if (!canvas) return;
  const nodes = (await device.listRecordsOfType("canvasNode")).filter(
    (node) => node.data.canvasId === canvas.id,
  );
  dropTexts(simulation, [canvas, ...nodes].flatMap(listTexts));
  await device.write(operation, canvas.id);
}

export const CANVAS_ACTIONS = {
  createCanvas: [
    1,
    ({ device, simulation }) => device.write(insertCanvas, simulation),
  ],
  renameCanvas: [
    3,
    createRecordAction("canvas", (transaction, canvas, simulation) => {
      if (canvas.data.deletedAt !== null) return null;
      dropTexts(simulation, listTexts(canvas));
      return renameCanvas(
        transaction,
        canvas.id,
        createText(simulation, transaction, "canvas"),
      );
    }),
  ],
  deleteCanvas: [1, (step) => deleteSelectedCanvas(step, deleteCanvas)],
  softDeleteCanvas: [1, (step) => deleteSelectedCanvas(step, softDeleteCanvas)],
  restoreCanvas: [
    1,
    createRecordAction(
      "canvas",
      (transaction, canvas) =>
        canvas.data.deletedAt !== null && restoreCanvas(transaction, canvas.id),
    ),
  ],
  addNode: [3, createRecordAction("canvas", insertNode)],
  editNode: [
    6,
    createRecordAction("canvasNode", (transaction, node, simulation) => {
      dropTexts(simulation, listTexts(node));
      return setNodeText(
        transaction,
        node.id,
        createText(simulation, transaction, "node"),
      );
    }),
  ],
  moveNode: [
    2,
    createRecordAction("canvasNode", (transaction, node) =>
      moveNode(transaction, node.id, { x: node.data.x + 1, y: 0 }),
    ),
  ],
  convertNode: [
    1,
    createRecordAction(
      "canvasNode",
      (transaction, node) =>
        node.data.text && convertNodeToNote(transaction, node.id),
    ),
  ],
  deleteNode: [
    2,
    createRecordAction("canvasNode", (transaction, node, simulation) => {
      dropTexts(simulation, listTexts(node));
      return deleteNode(transaction, node.id);
    }),
  ],
  deleteAndRestoreNode: [
    1,
    createRecordAction("canvasNode", async (transaction, node) =>
      (await deleteNode(transaction, node.id)).undo(transaction),
    ),
  ],
};
