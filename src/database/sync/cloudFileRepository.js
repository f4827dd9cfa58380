import { RECORD_FORMAT } from "../../domain/sync/recordSchema";
import { createYielder } from "../../utils/createYielder";
import { isEqualData } from "../../utils/isEqualData";
import { splitByUniqueKey } from "../../utils/splitByUniqueKey";
import { TABLE } from "../events";
import { insertRows } from "../insertRows";
import { mergeIncomingRecords } from "./mergeIncomingRecord";
import {
  countUnsyncedRecords,
  getLocalVersions,
  getRecordKey,
  setSyncState,
} from "./syncRecords";

// `cloudFiles` has a row for each file that this device knows in the store. Its `state`
// is:
// - "listed": not read yet.
// - "current": it holds the version of its record that was last synced.
// - "superseded": it holds an earlier version.
// - "skipped": it is corrupt, or in a later format.

// A corrupt file is read again by the next run, then after 5 s, 15 s, 35 s and
// so on, up to about a day.
const RETRY_DELAY_MS = "5000 * ((1 << min(failureCount - 1, 14)) - 1)";

const FILE_ID_PAGE_SIZE = 5000;

async function listFileIds(transaction, afterFileId) {
  const { fileIds } = await transaction.getFirst(
    `SELECT json_group_array(fileId) AS fileIds FROM (
       SELECT fileId FROM cloudFiles WHERE fileId > ? ORDER BY fileId LIMIT ${FILE_ID_PAGE_SIZE}
     )`,
    [afterFileId],
  );
  return JSON.parse(fileIds);
}

/** The Set of all known file ids. It reads them in pages, so that a Save does not wait. */
export async function readKnownFileIds(database) {
  const yieldIfDue = createYielder();
  const knownIds = new Set();
  let fileIds = [""];
  while (fileIds.length > 0) {
    const afterFileId = fileIds.at(-1);
    fileIds = await database.read((transaction) =>
      listFileIds(transaction, afterFileId),
    );
    for (const fileId of fileIds) knownIds.add(fileId);
    await yieldIfDue();
  }
  return knownIds;
}

/** `files` are `{ fileId, size }`. A known file is left as it is. */
export async function addListedFiles(transaction, files) {
  await transaction.run(
    `INSERT OR IGNORE INTO cloudFiles (fileId, size, state)
     SELECT value ->> 'fileId', value ->> 'size', 'listed' FROM json_each(?)`,
    [JSON.stringify(files)],
  );
  transaction.markChanged(TABLE.cloudFiles);
}

/** Drops the rows of files that left the store. A record with no file left is uploaded again. */
export async function deleteFileRows(transaction, fileIds) {
  const files = await transaction.getAll(
    "DELETE FROM cloudFiles WHERE fileId IN (SELECT value FROM json_each(?)) RETURNING type, id, state",
    [JSON.stringify(fileIds)],
  );
  for (const { type, id } of files.filter((file) => file.state === "current")) {
    const duplicate = await transaction.getFirst(
      "SELECT 1 FROM cloudFiles WHERE type = ? AND id = ? AND state = 'current'",
      [type, id],
    );
    if (!duplicate) await setSyncState(transaction, { type, id }, "pending");
  }
  transaction.markChanged(TABLE.cloudFiles);
}

/** Listed files, and skipped files that are due to be read again. */
export function listUnreadFiles(transaction, afterFileId, limit) {
  return transaction.getAll(
    `SELECT fileId, size FROM cloudFiles INDEXED BY unreadCloudFiles
     WHERE state IN ('listed', 'skipped') AND fileId > ? AND (
       state = 'listed'
       OR failedAt IS NULL
       OR readerFormat < ${RECORD_FORMAT}
       OR (problem = 'corrupt' AND abs(? - failedAt) >= ${RETRY_DELAY_MS})
     )
     ORDER BY fileId LIMIT ?`,
    [afterFileId, transaction.now, limit],
  );
}

export function listMergedFiles(transaction, limit) {
  return transaction.getAll(
    "SELECT fileId FROM cloudFiles WHERE state IN ('current', 'superseded') LIMIT ?",
    [limit],
  );
}

export function listUnconfirmedFiles(transaction, afterFileId, limit) {
  return transaction.getAll(
    "SELECT fileId FROM cloudFiles WHERE NOT isUploaded AND fileId > ? ORDER BY fileId LIMIT ?",
    [afterFileId, limit],
  );
}

export async function confirmFiles(transaction, fileIds) {
  await transaction.run(
    "UPDATE cloudFiles SET isUploaded = 1 WHERE fileId IN (SELECT value FROM json_each(?))",
    [JSON.stringify(fileIds)],
  );
  transaction.markChanged(TABLE.cloudFiles);
}

/** `problem` is "corrupt" or "newerFormat". */
export async function skipFile(transaction, fileId, problem) {
  await transaction.run(
    `UPDATE cloudFiles
     SET state = 'skipped', problem = ?, readerFormat = ?, failedAt = ?, failureCount = failureCount + 1
     WHERE fileId = ?`,
    [problem, RECORD_FORMAT, transaction.now, fileId],
  );
  transaction.markChanged(TABLE.cloudFiles);
}

export async function clearRetryDelays(transaction) {
  await transaction.run(
    "UPDATE cloudFiles SET failedAt = NULL WHERE state = 'skipped' AND problem = 'corrupt'",
  );
}

/**
 * Sets `isDuplicate` on each current file of a record, except the one with the lowest
 * `fileId`.
 */
async function markDuplicateFiles(transaction, type, id) {
  await transaction.run(
    `UPDATE cloudFiles SET isDuplicate = 1 WHERE fileId IN (
       SELECT fileId FROM cloudFiles INDEXED BY cloudFilesByRecord
       WHERE type = ? AND id = ? AND state = 'current' ORDER BY fileId LIMIT -1 OFFSET 1
     )`,
    [type, id],
  );
}

/** `files` are `{ fileId, isUploaded, record, isCurrent, isDuplicate }`, of distinct records. */
async function registerFiles(transaction, files) {
  const currentFiles = files.filter(({ isCurrent }) => isCurrent);
  const newVersions = currentFiles.filter(({ isDuplicate }) => !isDuplicate);
  await transaction.run(
    `UPDATE cloudFiles SET state = 'superseded' WHERE fileId IN (
       SELECT fileId FROM json_each(?) CROSS JOIN cloudFiles INDEXED BY cloudFilesByRecord
       ON cloudFiles.type = value ->> 0 AND cloudFiles.id = value ->> 1
     )`,
    [JSON.stringify(newVersions.map(({ record }) => [record.type, record.id]))],
  );
  await insertRows(
    transaction,
    "REPLACE INTO cloudFiles (fileId, type, id, state, isUploaded)",
    files.map(({ fileId, isUploaded, record, isCurrent }) => [
      fileId,
      record.type,
      record.id,
      isCurrent ? "current" : "superseded",
      Number(isUploaded),
    ]),
  );
  for (const { record, isDuplicate } of currentFiles) {
    if (isDuplicate)
      await markDuplicateFiles(transaction, record.type, record.id);
  }
  transaction.markChanged(TABLE.cloudFiles);
}

/** Merges `files`, which are `{ fileId, isUploaded, record }`. Several can hold one record. */
export async function applyDownloads(transaction, files) {
  for (const batch of splitByUniqueKey(files, ({ record }) =>
    getRecordKey(record),
  )) {
    const results = await mergeIncomingRecords(
      transaction,
      batch.map(({ record }) => record),
      { isFromCloud: true },
    );
    await registerFiles(
      transaction,
      batch.map((file, index) => ({
        ...file,
        isCurrent: results[index].isCurrent,
        isDuplicate: results[index].wasSynced,
      })),
    );
  }
}

/**
 * Registers `files`, which are `{ fileId, isUploaded, record }`, of distinct records.
 * A record that was edited during its upload stays pending.
 */
export async function applyUploads(transaction, files) {
  const localVersions = await getLocalVersions(
    transaction,
    files.map(({ record }) => record),
  );
  const comparedFiles = files.map((file) => ({
    ...file,
    isCurrent: isEqualData(
      file.record,
      localVersions.get(getRecordKey(file.record)).record,
    ),
    isDuplicate: false,
  }));
  for (const { record, isCurrent } of comparedFiles) {
    if (isCurrent) await setSyncState(transaction, record, "synced");
  }
  await registerFiles(transaction, comparedFiles);
}

export async function getSyncSummary(transaction) {
  const counts = await transaction.getFirst(
    `SELECT
       (SELECT count(*) FROM cloudFiles WHERE state = 'listed') AS unreadCount,
       (SELECT count(*) FROM cloudFiles WHERE state = 'skipped') AS skippedCount,
       (SELECT count(*) FROM cloudFiles WHERE NOT isUploaded) AS unconfirmedCount,
       (SELECT count(*) FROM cloudFiles WHERE state = 'skipped' AND problem = 'newerFormat') AS newerFormatCount,
       EXISTS (SELECT 1 FROM cloudFiles) AS hasCloudFiles,
       accountName,
       lastSyncedAt
     FROM syncProgress`,
  );
  const outgoingCount =
    counts.unconfirmedCount + (await countUnsyncedRecords(transaction));
  return {
    ...counts,
    hasCloudFiles: counts.hasCloudFiles === 1,
    outgoingCount,
    remainingCount: outgoingCount + counts.unreadCount,
  };
}

/**
 * Lists the superseded and duplicate files, which can be deleted. The list is empty
 * until every local change is confirmed, because only then is the store certain to have
 * the files and conflict copies that replace them. A duplicate is listed only if an
 * equal file has a lower `fileId`, so every device keeps the same one.
 */
export async function listRemovableFiles(transaction, limit) {
  const { outgoingCount } = await getSyncSummary(transaction);
  if (outgoingCount > 0) return [];
  return transaction.getAll(
    `SELECT fileId FROM cloudFiles WHERE state = 'superseded'
     UNION ALL
     SELECT fileId FROM cloudFiles AS file INDEXED BY duplicateCloudFiles
     WHERE isDuplicate AND state = 'current' AND EXISTS (
       SELECT 1 FROM cloudFiles INDEXED BY cloudFilesByRecord
       WHERE type = file.type AND id = file.id AND state = 'current' AND fileId < file.fileId
     )
     LIMIT ?`,
    [limit],
  );
}
