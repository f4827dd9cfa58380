import { openNodeDatabase } from "../../../dev/sqlite/openNodeDatabase";
import { createTestDatabase } from "../../../test/createTestDatabase";
import { listRows } from "../../../test/fixtures";
import { describeWriteError } from "../../presentation/describeWriteError";
import { createNote } from "../notes/noteRepository";

const writeLongNote = (transaction) =>
  createNote(transaction, { body: "word ".repeat(4000) });

let connection;
let database;

// SQLite itself reports SQLITE_FULL once the file may not grow.
beforeEach(async () => {
  connection = await openNodeDatabase();
  database = await createTestDatabase({ connection });
  await connection.execAsync("PRAGMA max_page_count = 1");
});

test("SQLite's error becomes a message about storage", async () => {
  expect(
    await database.write(writeLongNote).catch(describeWriteError),
  ).toContain("out of storage");
});

test("the same write succeeds, once, when there is space again", async () => {
  await Promise.allSettled([database.write(writeLongNote)]);
  await connection.execAsync("PRAGMA max_page_count = 100000");

  await database.write(writeLongNote);

  expect(await listRows(database, "notes")).toHaveLength(1);
});
