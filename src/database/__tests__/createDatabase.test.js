import { openNodeDatabase } from "../../../dev/sqlite/openNodeDatabase";
import { createTestDatabase } from "../../../test/createTestDatabase";
import { listRows } from "../../../test/fixtures";
import { NewerSchemaError } from "../initializeDatabase";
import { createNote } from "../notes/noteRepository";

const writeNote = (transaction) => createNote(transaction, { body: "eggs" });

async function writeNoteAndFail(transaction) {
  await writeNote(transaction);
  throw new Error("interrupted");
}

test("a failed write is rolled back, unseen by a concurrent read", async () => {
  const database = await createTestDatabase();

  const write = database.write(writeNoteAndFail);
  const read = listRows(database, "notes");

  await expect(write).rejects.toThrow("interrupted");
  expect(await read).toEqual([]);
});

test("a write that overlaps a failing one is committed", async () => {
  const database = await createTestDatabase();

  await Promise.allSettled([
    database.write(writeNoteAndFail),
    database.write(writeNote),
  ]);

  expect(await listRows(database, "notes")).toHaveLength(1);
});

test("the database is idle only once its last task has settled", async () => {
  const database = await createTestDatabase();

  const write = database.write(writeNoteAndFail);
  expect(database.isIdle()).toBe(false);
  await expect(write).rejects.toThrow("interrupted");

  expect(database.isIdle()).toBe(true);
});

test("a commit notifies only the subscribers of the changed tables", async () => {
  const database = await createTestDatabase();
  const notifiedTables = [];
  for (const table of ["notes", "items"]) {
    database.subscribe([table], () => notifiedTables.push(table));
  }

  await database.write(writeNote);

  expect(notifiedTables).toEqual(["notes"]);
});

test("a rollback notifies no subscriber", async () => {
  const database = await createTestDatabase();
  const listener = jest.fn();
  database.subscribe(["notes"], listener);

  await Promise.allSettled([database.write(writeNoteAndFail)]);

  expect(listener).not.toHaveBeenCalled();
});

test("a database with a newer schema is refused and left untouched", async () => {
  const connection = await openNodeDatabase();
  await connection.execAsync("PRAGMA user_version = 99");

  await expect(createTestDatabase({ connection })).rejects.toThrow(
    NewerSchemaError,
  );

  expect(
    await connection.getAllAsync("SELECT name FROM sqlite_schema", []),
  ).toEqual([]);
});
