import { createTestDatabase } from "../../../../test/createTestDatabase";
import { listRows } from "../../../../test/fixtures";
import { BATCH_SIZE } from "../../batches";
import {
  purgeNotes,
  restoreNote,
  softDeleteNote,
} from "../../notes/deletedNoteRepository";
import { addNoteTag, createNote } from "../../notes/noteRepository";
import { resumeTagEdit, replaceTag } from "../tagReplacement";
import { listTags } from "../tagRepository";

const NOTE_COUNT = 2 * BATCH_SIZE + 50;

let database;
let noteIds;

const write = (operation, ...parameters) =>
  database.write((transaction) => operation(transaction, ...parameters));

async function countNotesByTag() {
  const tags = await database.read(listTags);
  return Object.fromEntries(
    tags.map(({ name, noteCount }) => [name, noteCount]),
  );
}

function interruptEdit() {
  throw new Error("Interrupted after the first batch");
}

/** The same file, without the state that `database` has in memory. */
const reopenDatabase = () => ({ ...database });

beforeEach(async () => {
  database = await createTestDatabase();
  noteIds = [];
  for (let index = 0; index < NOTE_COUNT; index += 1) {
    const { id } = await write(createNote, { body: "beans", tags: ["plants"] });
    noteIds.push(id);
  }
});

test("a rename reaches every note", async () => {
  await replaceTag(database, "plants", "veg");

  expect(await countNotesByTag()).toEqual({ veg: NOTE_COUNT });
});

test("progress reports the notes that remain after each batch", async () => {
  const onProgress = jest.fn();

  await replaceTag(database, "plants", "veg", onProgress);

  expect(onProgress.mock.calls).toEqual([[BATCH_SIZE + 50], [50]]);
});

test("a rename reaches the notes in Recently deleted", async () => {
  const deletedIds = [noteIds[0], noteIds[120], noteIds.at(-1)];
  for (const id of deletedIds) await write(softDeleteNote, id);

  await replaceTag(database, "plants", "veg");
  for (const id of deletedIds) await write(restoreNote, id);

  expect(await countNotesByTag()).toEqual({ veg: NOTE_COUNT });
});

test("an interrupted rename resumes", async () => {
  await expect(
    replaceTag(database, "plants", "veg", interruptEdit),
  ).rejects.toThrow("Interrupted");

  await resumeTagEdit(reopenDatabase());

  expect(await countNotesByTag()).toEqual({ veg: NOTE_COUNT });
});

test("an interrupted Undo resumes", async () => {
  const undo = await replaceTag(database, "plants", "veg");
  await expect(undo(interruptEdit)).rejects.toThrow("Interrupted");

  await resumeTagEdit(reopenDatabase());

  expect(await countNotesByTag()).toEqual({ plants: NOTE_COUNT });
});

test("two renames at once apply in order", async () => {
  await Promise.all([
    replaceTag(database, "plants", "veg"),
    replaceTag(database, "veg", "food"),
  ]);

  expect(await countNotesByTag()).toEqual({ food: NOTE_COUNT });
});

test("Undo separates merged tags", async () => {
  await write(addNoteTag, noteIds[200], "veg");
  const undo = await replaceTag(database, "plants", "veg");

  await undo();

  expect(await countNotesByTag()).toEqual({ plants: NOTE_COUNT, veg: 1 });
});

test("Undo keeps a tag that was added since", async () => {
  const undo = await replaceTag(database, "plants", null);
  await write(addNoteTag, noteIds[0], "urgent");

  await undo();

  expect(await countNotesByTag()).toEqual({ plants: NOTE_COUNT, urgent: 1 });
});

test("Undo skips a purged note", async () => {
  const undo = await replaceTag(database, "plants", "veg");
  await write(softDeleteNote, noteIds[0]);
  await write(purgeNotes, [noteIds[0]]);

  await undo();

  expect(await countNotesByTag()).toEqual({ plants: NOTE_COUNT - 1 });
});

test("an invalid name stores no replacement", async () => {
  await expect(replaceTag(database, "plants", "")).rejects.toThrow();

  expect(await listRows(database, "pendingTagReplacement")).toEqual([]);
});
