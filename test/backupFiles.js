import {
  createFakeFileTransfer,
  createPickedFile,
} from "../dev/fakeFileTransfer";
import { exportBackup } from "../src/workflows/backup/exportBackup";
import {
  importBackup,
  previewImport,
} from "../src/workflows/import/importBackup";
import { readBackup } from "../src/workflows/import/readBackup";

/** Resolves to the `{ name, mimeType, text }` that `exportFile` shares, or to null. */
export async function exportToMemory(database, exportFile = exportBackup) {
  const fileTransfer = createFakeFileTransfer();
  const file = await exportFile(database, fileTransfer);
  await file?.share();
  return fileTransfer.files[0] ?? null;
}

/** Resolves to the parsed JSON of a backup of `database`. */
export async function exportJson(database) {
  const file = await exportToMemory(database);
  return file ? JSON.parse(file.text) : { records: [] };
}

function readJson(json) {
  const defaults = { format: "lowtide-backup", version: 2, exportedAt: 0 };
  const text = JSON.stringify({ ...defaults, ...json });
  return readBackup(createPickedFile({ text }));
}

export const previewJson = async (database, json) =>
  previewImport(database, await readJson(json));

export const importJson = async (database, json) =>
  importBackup(database, await readJson(json));
