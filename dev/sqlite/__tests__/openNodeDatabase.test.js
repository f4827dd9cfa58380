import { openNodeDatabase } from "../openNodeDatabase";

const TIMESTAMP = Date.UTC(2027, 0, 11);

let connection;

beforeEach(async () => {
  connection = await openNodeDatabase();
  await connection.execAsync("CREATE VIRTUAL TABLE search USING fts5(body)");
});

afterEach(() => connection.closeAsync());

test.each([
  [TIMESTAMP, "integer", TIMESTAMP],
  [1.5, "real", 1.5],
  [true, "integer", 1],
  ["7", "text", "7"],
  [undefined, "null", null],
])("binds %p as %s", async (parameter, type, value) => {
  const row = await connection.getFirstAsync(
    "SELECT typeof(?) AS type, ? AS value",
    [parameter, parameter],
  );

  expect(row).toEqual({ type, value });
});

test("reports the changed row count and the inserted rowid", async () => {
  const result = await connection.runAsync(
    "INSERT INTO search (rowid, body) VALUES (?, ?)",
    [TIMESTAMP, "milk"],
  );

  expect(result).toEqual({ changes: 1, lastInsertRowId: TIMESTAMP });
});

test("returns null when a query has no first row", async () => {
  expect(await connection.getFirstAsync("SELECT * FROM search")).toBeNull();
});

test("rejects with SQLite's message", async () => {
  await expect(connection.getAllAsync("SELECT * FROM absent")).rejects.toThrow(
    "no such table: absent",
  );
});
