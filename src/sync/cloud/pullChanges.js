import { optimizeSearchIndex } from "../../database/search/searchIndex";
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
  const listing = await store.listRecords(cursor);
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
  const content = await store.readRecord(fileId);
  return (
    content && { ...parseRecord(content.text), isUploaded: content.isUploaded }
  );
}

/** Merges each listed file. One that is not available yet stays listed for the next run. */
export async function downloadRecords(context) {
  let hasPurgedNote = false;

  async function applyDownloads(transaction, results) {
    for (const {
      input: { fileId },
      output,
    } of results) {
      if (output?.problem) await skipFile(transaction, fileId);
      if (!output?.record) continue;
      if (
        await applyDownload(
          transaction,
          { fileId, isUploaded: output.isUploaded },
          output.record,
        )
      )
        hasPurgedNote = true;
    }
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
          applyDownloads,
        ),
    );
  } finally {
    if (hasPurgedNote)
      await context.database.write((transaction) =>
        optimizeSearchIndex(transaction),
      );
  }
}
