import {
  deferIndexWrites,
  optimizeSearchIndex,
} from "../../database/search/searchIndex";
import {
  addListedFiles,
  applyDownload,
  deleteFileRows,
  getSyncProgress,
  listKnownFileIds,
  listUnreadFiles,
  saveCursor,
  skipFile,
} from "../../database/sync/cloudFileRepository";
import { MAX_RECORD_SIZE, parseRecord } from "../../domain/sync/recordSchema";
import { BATCH_SIZE, forEachBatch, runBatch, splitIntoChunks } from "./batches";

const LISTING_CHUNK_SIZE = 200;

async function compareSnapshot(database, files) {
  const knownIds = new Set(await database.read(listKnownFileIds));
  const listedIds = new Set(files.map((file) => file.fileId));
  return {
    files: files.filter((file) => !knownIds.has(file.fileId)),
    removedFileIds: [...knownIds].filter((fileId) => !listedIds.has(fileId)),
  };
}

/** Stores the listing before its cursor, so that an interrupted run misses no file. */
export async function updateListing({ database, store }) {
  const { cursor } = await database.read(getSyncProgress);
  const listing = await store.listFiles(cursor);
  const { files, removedFileIds } = listing.isSnapshot
    ? await compareSnapshot(database, listing.files)
    : listing;
  for (const chunk of splitIntoChunks(files, LISTING_CHUNK_SIZE)) {
    await database.write((transaction) => addListedFiles(transaction, chunk));
  }
  for (const chunk of splitIntoChunks(removedFileIds, LISTING_CHUNK_SIZE)) {
    await database.write((transaction) => deleteFileRows(transaction, chunk));
  }
  if (listing.cursor !== cursor)
    await database.write((transaction) =>
      saveCursor(transaction, listing.cursor),
    );
}

/** `{ record, isUploaded }`, `{ problem }`, or null while the file is not available. */
async function downloadFile(store, { fileId, size }) {
  if (size > MAX_RECORD_SIZE) return { problem: "corrupt" };
  const content = await store.readFile(fileId);
  return (
    content && { ...parseRecord(content.text), isUploaded: content.isUploaded }
  );
}

/** Merges the `downloadFile` results of one batch. Returns whether that purged a note. */
async function applyDownloads(transaction, results) {
  let hasPurgedNote = false;
  for (const { input, output } of results) {
    if (output?.problem) await skipFile(transaction, input.fileId);
    if (!output?.record) continue;
    const file = { fileId: input.fileId, isUploaded: output.isUploaded };
    if (await applyDownload(transaction, file, output.record))
      hasPurgedNote = true;
  }
  return hasPurgedNote;
}

/** Merges each listed file. One that is not available yet stays listed for the next run. */
export async function downloadFiles(context) {
  let hasPurgedNote = false;

  async function storeResults(transaction, results) {
    const hasBatchPurgedNote = await deferIndexWrites(
      transaction,
      (batchTransaction) => applyDownloads(batchTransaction, results),
    );
    hasPurgedNote ||= hasBatchPurgedNote;
  }

  try {
    await forEachBatch(
      context,
      (transaction, lastFile) =>
        listUnreadFiles(transaction, lastFile?.fileId ?? "", BATCH_SIZE),
      (files) =>
        runBatch(
          context,
          files,
          (file) => downloadFile(context.store, file),
          storeResults,
        ),
    );
  } finally {
    if (hasPurgedNote) await context.database.write(optimizeSearchIndex);
  }
}
