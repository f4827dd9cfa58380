import { createFakeSyncStore } from "../dev/fakeSyncStore";
import { openNodeDatabase } from "../dev/sqlite/openNodeDatabase";
import { ENTITIES, getEntity } from "../src/database/entities";
import { listRecords } from "../src/database/records";
import { updateSettings } from "../src/database/settingsRepository";
import { toSyncRecord } from "../src/database/sync/syncRecords";
import { replaceTag } from "../src/database/tags/tagReplacement";
import { syncWithCloud } from "../src/workflows/cloud/syncWithCloud";
import { createTestDatabase } from "./createTestDatabase";

async function listSyncRecords(transaction, entities) {
  const records = [];
  for (const entity of entities) {
    const rows = await listRecords(transaction, entity, "ORDER BY id");
    records.push(...rows.map((row) => toSyncRecord(entity, row)));
  }
  return records;
}

/**
 * A phone with a real database and sync on. A test sets `clockOffsetMs` and
 * `storeState`, or replaces `store`. `clock.now` is the time that devices share.
 */
export async function createTestDevice(
  cloud,
  clock,
  { filePath, createId } = {},
) {
  const device = {
    connection: await openNodeDatabase(filePath),
    clock,
    clockOffsetMs: 0,
    storeState: "ok",
    store: createFakeSyncStore({ cloud, getState: () => device.storeState }),

    async relaunch() {
      const getNow = () => clock.now + device.clockOffsetMs;
      device.database = await createTestDatabase({
        connection: device.connection,
        getNow,
        createId,
      });
    },

    /** Runs a repository function, one second after the previous one. */
    write(operation, ...parameters) {
      clock.now += 1000;
      return device.database.write((transaction) =>
        operation(transaction, ...parameters),
      );
    },

    replaceTag(tag, replacement) {
      clock.now += 1000;
      return replaceTag(device.database, tag, replacement);
    },

    sync: () => syncWithCloud(device.database, device.store),
    listRecords: () =>
      device.database.read((transaction) =>
        listSyncRecords(transaction, ENTITIES),
      ),
    listRecordsOfType: (type) =>
      device.database.read((transaction) =>
        listSyncRecords(transaction, [getEntity(type)]),
      ),
    listNotes: () => device.listRecordsOfType("note"),
    listBodies: async () =>
      (await device.listNotes()).map((note) => note.data.body).sort(),
  };
  await device.relaunch();
  await device.write(updateSettings, { syncEnabled: true });
  return device;
}

export async function syncInOrder(...devices) {
  for (const device of devices) await device.sync();
}
