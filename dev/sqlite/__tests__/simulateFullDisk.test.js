import { openNodeDatabase } from "../openNodeDatabase";
import { simulateFullDisk } from "../simulateFullDisk";

const INSERT_NOTE = "INSERT INTO notes (body) VALUES ('milk')";

async function openConnection({ isDiskFull }) {
  const connection = await openNodeDatabase();
  await connection.execAsync("CREATE TABLE notes (body TEXT)");
  return simulateFullDisk(connection, () => isDiskFull);
}

test("rejects an insert and stores nothing while the disk is full", async () => {
  const connection = await openConnection({ isDiskFull: true });

  await expect(connection.runAsync(INSERT_NOTE)).rejects.toThrow(
    "database or disk is full",
  );
  expect(await connection.getAllAsync("SELECT * FROM notes")).toEqual([]);
});

test("allows a write that matches no row while the disk is full", async () => {
  const connection = await openConnection({ isDiskFull: true });

  const { changes } = await connection.runAsync("DELETE FROM notes");

  expect(changes).toBe(0);
});

test("stores an insert while the disk has space", async () => {
  const connection = await openConnection({ isDiskFull: false });

  await connection.runAsync(INSERT_NOTE);

  expect(await connection.getAllAsync("SELECT * FROM notes")).toEqual([
    { body: "milk" },
  ]);
});
