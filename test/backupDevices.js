// Backup steps for the devices of createTestDevice.js.
import { hasChanges } from "../src/domain/import/importSummary";
import { exportJson, importJson, previewJson } from "./backupFiles";

export async function createBackup({ database, clock }) {
  clock.now += 1000;
  return exportJson(database);
}

/** Imports, and asserts that the preview was exact and that a second import changes nothing. */
export async function importAndVerify({ database, clock }, backup) {
  clock.now += 1000;
  const preview = await previewJson(database, backup);
  expect(await importJson(database, backup)).toEqual(preview);
  clock.now += 1000;
  expect(hasChanges(await importJson(database, backup))).toBe(false);
  return preview;
}

export async function listItems(device) {
  return (await device.listRecordsOfType("item")).map(({ data }) => data);
}
