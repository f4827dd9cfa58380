import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { createSqliteStub } from "../../../test/native/stubs/sqliteStub";
import { createDatabaseOpener } from "../createDatabaseOpener";
import { MAX_STATEMENT_COUNT } from "../createStatementCache";

const INSERT_SQL = "INSERT INTO words VALUES (?)";

let directory;
let sqlite;
let connection;

const listOpenStatements = () =>
  sqlite.statements.filter(({ isFinalized }) => !isFinalized);

beforeEach(async () => {
  directory = fs.mkdtempSync(path.join(os.tmpdir(), "lowtide-sqlite-"));
  sqlite = createSqliteStub(directory);
  connection = await createDatabaseOpener(sqlite)("lowtide.db");
  await connection.execAsync("CREATE TABLE words (word TEXT UNIQUE)");
});

afterEach(() => {
  sqlite.endProcess();
  fs.rmSync(directory, { recursive: true });
});

test("disables the finalization that crashes FTS5 on close", () => {
  expect(sqlite.openDatabaseAsync).toHaveBeenCalledWith("lowtide.db", {
    finalizeUnusedStatementsBeforeClosing: false,
  });
});

test("prepares a repeated statement once", async () => {
  await connection.runAsync(INSERT_SQL, ["eggs"]);
  const result = await connection.runAsync(INSERT_SQL, ["rice"]);

  expect(result).toEqual({ changes: 1, lastInsertRowId: 2 });
  expect(sqlite.statements).toHaveLength(1);
});

test.each(["runAsync", "getAllAsync", "getFirstAsync"])(
  "%s leaves no active cursor",
  async (method) => {
    await connection[method](`${INSERT_SQL} RETURNING word`, ["eggs"]);

    expect(sqlite.statements).toMatchObject([{ isActive: false }]);
  },
);

test("concurrent executions of one query use separate statements", async () => {
  const selectValue = (value) =>
    connection.getAllAsync("SELECT ? AS value", [value]);
  await selectValue("first");

  await Promise.all(["eggs", "rice"].map(selectValue));

  expect(sqlite.statements).toHaveLength(2);
  expect(listOpenStatements()).toHaveLength(1);
});

test("prepares a statement again after it failed", async () => {
  await connection.runAsync(INSERT_SQL, ["eggs"]);
  await expect(connection.runAsync(INSERT_SQL, ["eggs"])).rejects.toThrow(
    "UNIQUE",
  );

  await connection.runAsync(INSERT_SQL, ["rice"]);

  expect(sqlite.statements).toMatchObject([
    { isFinalized: true },
    { isFinalized: false },
  ]);
});

test("finalizes the least recently used statement when the cache is full", async () => {
  for (let index = 0; index <= MAX_STATEMENT_COUNT; index += 1)
    await connection.getFirstAsync(`SELECT ${index}`);

  expect(
    sqlite.statements.filter(({ isFinalized }) => isFinalized),
  ).toMatchObject([{ sql: "SELECT 0" }]);
});

test("finalizes every statement before closing", async () => {
  await connection.runAsync(INSERT_SQL, ["eggs"]);

  await connection.closeAsync();

  expect(listOpenStatements()).toEqual([]);
});
