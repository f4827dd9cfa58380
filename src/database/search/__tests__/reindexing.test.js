import { createTestDatabase } from "../../../../test/createTestDatabase";
import { softDeleteNote } from "../../notes/deletedNoteRepository";
import { createNote } from "../../notes/noteRepository";
import { listTags } from "../../tags/tagRepository";
import { searchLibrary } from "../librarySearch";
import { finishReindex, reindexBatch, requestReindex } from "../reindexing";

const NOTE_COUNT = 60;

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

async function countResults(database, query) {
  const { results } = await database.read((transaction) =>
    searchLibrary(transaction, { query }, { limit: 100 }),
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
