import { createTestDatabase } from "../../../../test/createTestDatabase";
import { createTask } from "../../../../test/fixtures";
import { BATCH_SIZE } from "../../batches";
import { softDeleteNote } from "../../notes/deletedNoteRepository";
import {
  addNoteTag,
  createNote,
  removeNoteTag,
} from "../../notes/noteRepository";
import { listTags } from "../../tags/tagRepository";
import { searchLibrary } from "../librarySearch";
import { finishReindex, reindexBatch, requestReindex } from "../reindexing";

const NOTE_COUNT = BATCH_SIZE + 10;

/** A database whose entries lack number terms, as in schema 1, after one batch. */
async function createPartlyReindexedDatabase() {
  const database = await createTestDatabase();
  const notes = await database.write(async (transaction) => {
    const createdNotes = [];
    for (let index = 0; index < NOTE_COUNT; index += 1)
      createdNotes.push(
        await createNote(transaction, {
          body: "meter 88213904",
          tags: ["home"],
        }),
      );
    await transaction.run(
      "REPLACE INTO noteSearch (rowid, terms, tagKeys) SELECT sortKey, body, '' FROM notes",
    );
    await requestReindex(transaction);
    await transaction.run(
      "DELETE FROM pendingReindexes WHERE searchTable != 'noteSearch'",
    );
    return createdNotes;
  });
  await database.write(reindexBatch);
  return { database, notes };
}

async function countResults(database, query, tag = null) {
  const { results } = await database.read((transaction) =>
    searchLibrary(transaction, { query, tag }, { limit: 1000 }),
  );
  return results.length;
}

test("every note stays searchable between batches", async () => {
  const { database } = await createPartlyReindexedDatabase();
  expect(await countResults(database, "meter")).toBe(NOTE_COUNT);
});

test("a resumed reindex adds the remaining number terms", async () => {
  const { database } = await createPartlyReindexedDatabase();
  expect(await countResults(database, "3904")).toBeLessThan(NOTE_COUNT);
  await finishReindex(database);
  expect(await countResults(database, "3904")).toBe(NOTE_COUNT);
});

test("a note deleted between batches is neither indexed nor counted", async () => {
  const { database, notes } = await createPartlyReindexedDatabase();
  await database.write((transaction) =>
    softDeleteNote(transaction, notes[0].id),
  );
  await finishReindex(database);
  expect(await countResults(database, "meter")).toBe(NOTE_COUNT - 1);
  expect(await database.read(listTags)).toEqual([
    { name: "home", noteCount: NOTE_COUNT - 1 },
  ]);
});

describe("a note with more tasks than one write reindexes", () => {
  const TASK_COUNT = 250;
  let database;
  let noteId;

  beforeEach(async () => {
    database = await createTestDatabase();
    await database.write(async (transaction) => {
      ({ id: noteId } = await createNote(transaction, { body: "routine" }));
      for (let index = 0; index < TASK_COUNT; index += 1)
        await createTask(transaction, "water plants", { noteId });
      await addNoteTag(transaction, noteId, "home");
    });
  });

  test("leaves the older tasks to the background", async () => {
    expect(await countResults(database, "water", "home")).toBe(200);
  });

  test("gives every task a new tag", async () => {
    await finishReindex(database);
    expect(await countResults(database, "water", "home")).toBe(TASK_COUNT);
  });

  test("takes a tag from every task if it is removed meanwhile", async () => {
    await database.write(reindexBatch);
    await database.write((transaction) =>
      removeNoteTag(transaction, noteId, "home"),
    );
    await finishReindex(database);
    expect(await countResults(database, "water", "home")).toBe(0);
  });
});
