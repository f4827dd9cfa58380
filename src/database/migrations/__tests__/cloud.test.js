import { openNodeDatabase } from "../../../../dev/sqlite/openNodeDatabase";
import { createTestDatabase } from "../../../../test/createTestDatabase";
import {
  listRemovableFiles,
  listUnreadFiles,
} from "../../sync/cloudFileRepository";
import { getSyncProgress } from "../../sync/syncProgressRepository";
import { SCHEMA_1 } from "../schema1";

async function upgradeDatabase(sql) {
  const connection = await openNodeDatabase();
  await connection.execAsync(`${SCHEMA_1}; ${sql}; PRAGMA user_version = 1`);
  return createTestDatabase({ connection });
}

test.each([
  ["108234567890123456789:42", "108234567890123456789"],
  ["100000:214748364700000", null],
])("cursor %s yields accountId %s", async (cursor, accountId) => {
  const database = await upgradeDatabase(
    `UPDATE syncProgress SET cursor = '${cursor}'`,
  );

  expect(await database.read(getSyncProgress)).toMatchObject({ accountId });
});

test("a file that schema 1 skipped is unread", async () => {
  const database = await upgradeDatabase(
    "INSERT INTO cloudFiles (fileId, state, readerFormat) VALUES ('a', 'skipped', 1)",
  );

  expect(
    await database.read((transaction) => listUnreadFiles(transaction, "", 10)),
  ).toMatchObject([{ fileId: "a" }]);
});

test("a duplicate that schema 1 kept is removable", async () => {
  const database = await upgradeDatabase(
    "INSERT INTO cloudFiles (fileId, state, type, id) VALUES ('a', 'current', 'note', '1'), ('b', 'current', 'note', '1')",
  );

  expect(
    await database.read((transaction) => listRemovableFiles(transaction, 10)),
  ).toEqual([{ fileId: "b" }]);
});
