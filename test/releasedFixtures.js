import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { createFakeCloud } from "../dev/fakeSyncStore";

// The files in releasedData/ were written by commit 21cccb9 (schema 1, record
// format 1, backup version 1) from one synced library. Never regenerate them.

export const RELEASED_DATA_TIME = Date.UTC(2027, 0, 10, 16);

const getFixturePath = (name) => path.join(__dirname, "releasedData", name);
const readFixture = (name) => fs.readFileSync(getFixturePath(name), "utf8");

export const readReleasedBackup = () => readFixture("backup.json");

/** Copies the database to a temporary directory, because opening migrates it. */
export function copyReleasedDatabase() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), "lowtide-"));
  const filePath = path.join(directory, "database.sqlite");
  fs.copyFileSync(getFixturePath("database.sqlite"), filePath);
  return {
    filePath,
    removeCopy: () => fs.rmSync(directory, { recursive: true }),
  };
}

const readCloudFiles = () => JSON.parse(readFixture("cloud.json"));

export const listReleasedCloudRecords = () =>
  Object.values(readCloudFiles()).map((text) => JSON.parse(text));

/** A fake cloud whose files have the ids that the released database refers to. */
export function createReleasedCloud() {
  const textByFileId = readCloudFiles();
  const lastFileId = Object.keys(textByFileId).at(-1);
  const cloud = createFakeCloud();
  const fileIds = [];
  while (fileIds.at(-1) !== lastFileId) {
    const text = textByFileId[`file-${fileIds.length + 1}`];
    fileIds.push(cloud.addFile(text ?? ""));
  }
  for (const fileId of fileIds) {
    if (!(fileId in textByFileId)) cloud.deleteFile(fileId);
  }
  return cloud;
}
