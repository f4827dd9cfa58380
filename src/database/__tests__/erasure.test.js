import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { openNodeDatabase } from "../../../dev/sqlite/openNodeDatabase";
import { createTestDatabase } from "../../../test/createTestDatabase";
import { createTask } from "../../../test/fixtures";
import { deleteNode } from "../canvas/canvasEdits";
import { createCanvas, createNode } from "../canvas/canvasRepository";
import { deleteCanvas } from "../canvas/deletedCanvasRepository";
import { deleteItem } from "../item/itemRepository";
import { addSubtask, removeSubtask } from "../item/subtaskRepository";
import { purgeNotes, softDeleteNote } from "../notes/deletedNoteRepository";
import { saveDraft, saveDraftAsNote } from "../notes/draftRepository";
import { addNoteTag, createNote } from "../notes/noteRepository";

const WORD = "quagmire";

let directory;
let connection;
let database;

const write = (operation, ...parameters) =>
  database.write((transaction) => operation(transaction, ...parameters));

// The index stores a term without the prefix that it shares with its neighbour.
const isWordInFiles = () =>
  fs
    .readdirSync(directory)
    .some((name) =>
      fs
        .readFileSync(path.join(directory, name), "latin1")
        .includes(WORD.slice(1, -2)),
    );

async function insertDeletedNote() {
  const draft = { body: WORD, source: "typed" };
  await write(saveDraft, draft);
  const { id } = await write(saveDraftAsNote, draft);
  await write(addNoteTag, id, WORD);
  await write(softDeleteNote, id);
  return () => write(purgeNotes, [id]);
}

async function insertTask() {
  const { id } = await write(createTask, WORD);
  return () => write(deleteItem, id);
}

async function insertSubtask() {
  const { id } = await write(createTask, "pack");
  const { subtasks } = await write(addSubtask, id, WORD);
  return () => write(removeSubtask, id, subtasks[0].id);
}

async function insertNode() {
  const { id } = await write(createNode, "canvas", { text: WORD, x: 0, y: 0 });
  return () => write(deleteNode, id);
}

async function insertCanvas() {
  const { id } = await write(createCanvas, "blank");
  await write(createNode, id, { text: WORD, x: 0, y: 0 });
  return () => write(deleteCanvas, id);
}

beforeEach(async () => {
  directory = fs.mkdtempSync(path.join(os.tmpdir(), "lowtide-"));
  connection = await openNodeDatabase(path.join(directory, "lowtide.db"));
  database = await createTestDatabase({ connection });
  await write(createNote, { body: "another note" });
  await write(createTask, "another task");
  await write(createNode, "canvas", { text: "another node", x: 0, y: 0 });
});

afterEach(async () => {
  await connection.closeAsync();
  fs.rmSync(directory, { recursive: true });
});

test.each([
  ["note", insertDeletedNote],
  ["task", insertTask],
  ["subtask", insertSubtask],
  ["node", insertNode],
  ["canvas", insertCanvas],
])(
  "a permanently deleted %s's words are in none of the database's files",
  async (_name, insertText) => {
    const deleteText = await insertText();
    expect(isWordInFiles()).toBe(true);

    await deleteText();

    expect(isWordInFiles()).toBe(false);
  },
);
