import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { openNodeDatabase } from "../../../dev/sqlite/openNodeDatabase";
import { createTestDatabase } from "../../../test/createTestDatabase";
import { createTask, deleteCanvas, listRows } from "../../../test/fixtures";
import { createTagKey } from "../../domain/search/document";
import { convertNodeToNote, deleteNode } from "../canvas/canvasEdits";
import { createCanvas, createNode } from "../canvas/canvasRepository";
import { deleteItem } from "../item/itemRepository";
import { addSubtask, removeSubtask } from "../item/subtaskRepository";
import { purgeNotes, softDeleteNote } from "../notes/deletedNoteRepository";
import { saveDraft, saveDraftAsNote } from "../notes/draftRepository";
import { addNoteTag, createNote } from "../notes/noteRepository";
import {
  finishIndexMaintenance,
  requestErasure,
  runErasureBatch,
} from "../search/erasure";
import { finishReindex } from "../search/reindexing";

const WORD = "quagmire";

let directory;
let connection;
let database;

const write = (operation, ...parameters) =>
  database.write((transaction) => operation(transaction, ...parameters));

// The index stores a term without the prefix that it shares with its neighbour.
const isWordInFiles = (word = WORD) =>
  fs
    .readdirSync(directory)
    .some((name) =>
      fs
        .readFileSync(path.join(directory, name), "latin1")
        .includes(word.slice(1, -2)),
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

test("a purged note's words leave the index of the node that it came from", async () => {
  const node = await write(createNode, "canvas", { text: WORD, x: 0, y: 0 });
  const { record } = await write(convertNodeToNote, node.id);
  await write(softDeleteNote, record.id);

  await write(purgeNotes, [record.id]);

  expect(isWordInFiles()).toBe(false);
});

test.each([1, 250])(
  "a purged note's tag leaves the index of its %d finished occurrences",
  async (taskCount) => {
    const { id } = await write(createNote, { body: "list", tags: [WORD] });
    await database.write(async (transaction) => {
      for (let index = 0; index < taskCount; index += 1)
        await createTask(transaction, "call", {
          noteId: id,
          status: "done",
          completedAt: transaction.now,
          dueDate: "2027-01-11",
          recurrence: { frequency: "daily", anchorDate: "2027-01-11" },
        });
    });
    await write(softDeleteNote, id);

    await write(purgeNotes, [id]);
    await finishReindex(database);
    await finishIndexMaintenance(database);

    expect(await listRows(database, "pendingErasures")).toEqual([]);
    expect(isWordInFiles(createTagKey(WORD).slice(4))).toBe(false);
  },
);

describe("in an index that one batch cannot merge", () => {
  const createBody = (noteIndex) =>
    Array.from({ length: 200 }, (_, index) => `w${index}x${noteIndex}`).join(
      " ",
    );

  beforeEach(async () => {
    const purgeNote = await insertDeletedNote();
    await database.write(async (transaction) => {
      for (let index = 0; index < 150; index += 1)
        await createNote(transaction, { body: createBody(index) });
    });
    await purgeNote();
  });

  test("the deletion leaves the merge pending", async () => {
    expect(await listRows(database, "pendingErasures")).toContainEqual({
      searchTable: "noteSearch",
    });
  });

  test("the words leave the files after a restart", async () => {
    await connection.closeAsync();
    connection = await openNodeDatabase(path.join(directory, "lowtide.db"));

    await finishIndexMaintenance(await createTestDatabase({ connection }));

    expect(isWordInFiles()).toBe(false);
  });

  test("the words leave the files when notes are saved between batches", async () => {
    for (let index = 0; index < 5; index += 1) {
      await write(createNote, { body: `saved ${index}` });
      await write(runErasureBatch);
    }

    await finishIndexMaintenance(database);

    expect(isWordInFiles()).toBe(false);
  });

  test("words deleted during the merge leave the files", async () => {
    await finishIndexMaintenance(database);
    const { id } = await write(createNote, { body: WORD });
    await write(requestErasure, "noteSearch");
    await write(runErasureBatch);
    await write(softDeleteNote, id);
    await write(purgeNotes, [id]);

    await finishIndexMaintenance(database);

    expect(isWordInFiles()).toBe(false);
  });

  test("the other notes stay searchable during the merge", async () => {
    await write(runErasureBatch);

    const { matchCount } = await database.read((transaction) =>
      transaction.getFirst(
        "SELECT count(*) AS matchCount FROM noteSearch('w7x*')",
      ),
    );

    expect(matchCount).toBe(150);
  });
});
