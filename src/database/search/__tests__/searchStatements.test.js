import { openNodeDatabase } from "../../../../dev/sqlite/openNodeDatabase";
import { countStatements } from "../../../../test/countStatements";
import { createTestDatabase } from "../../../../test/createTestDatabase";
import { createNote } from "../../notes/noteRepository";
import { searchLibrary } from "../librarySearch";
import { listRelatedNotes } from "../relatedNotes";

/** The number of statements of `query(transaction, firstNote)` over notes of `bodies`. */
async function countQueryStatements(bodies, query) {
  const connection = await openNodeDatabase();
  const database = await createTestDatabase({ connection });
  const notes = [];
  for (const body of bodies)
    notes.push(
      await database.write((transaction) => createNote(transaction, { body })),
    );
  return countStatements(connection, () =>
    database.read((transaction) => query(transaction, notes[0])),
  );
}

test("a query with variants and synonyms takes one statement for each section, if notes fill the page", async () => {
  const statementCount = await countQueryStatements(
    Array(20).fill("blue sofas"),
    (transaction) =>
      searchLibrary(transaction, { query: "sofas" }, { limit: 12 }),
  );

  expect(statementCount).toBe(4);
});

test("related notes take three statements for several words and matches", async () => {
  const statementCount = await countQueryStatements(
    ["tomato seedlings need bigger pots", "tomato pots", "bigger seedlings"],
    (transaction, note) => listRelatedNotes(transaction, note.id),
  );

  expect(statementCount).toBe(3);
});
