import { createFakeSyncStore } from "../dev/fakeSyncStore";
import { openNodeDatabase } from "../dev/sqlite/openNodeDatabase";
import { ENTITIES } from "../src/database/entities";
import { listRecords } from "../src/database/records";
import { updateSettings } from "../src/database/settingsRepository";
import { toSyncRecord } from "../src/database/sync/syncRecords";
import { syncWithCloud } from "../src/sync/cloud/syncWithCloud";
import { createTestDatabase } from "./createTestDatabase";

async function listAllRecords(transaction) {
  const records = [];
  for (const entity of ENTITIES) {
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

    sync: () => syncWithCloud(device.database, device.store),
    listRecords: () => device.database.read(listAllRecords),
    listNotes: async () =>
      (await device.listRecords()).filter((record) => record.type === "note"),
    listBodies: async () =>
      (await device.listNotes()).map((note) => note.data.body).sort(),
  };
  await device.relaunch();
  await device.write(updateSettings, { syncEnabled: true });
  return device;
}
