import {
  addListedFiles,
  deleteFileRows,
  readKnownFileIds,
} from "../../database/sync/cloudFileRepository";
import {
  getSyncProgress,
  saveCursor,
} from "../../database/sync/syncProgressRepository";
import { createYielder } from "../../utils/createYielder";
import { splitIntoChunks } from "../../utils/splitIntoChunks";
import { verifyAccount } from "./cloudAccount";

const LISTING_CHUNK_SIZE = 200;
// A change feed never reports a file that an earlier listing omitted, so every file is
// listed again at this interval.
const FULL_LISTING_INTERVAL_MS = 24 * 60 * 60 * 1000;

/** The stored cursor, or null when a full listing is due. */
async function getValidCursor(transaction) {
  const { cursor, fullyListedAt } = await getSyncProgress(transaction);
  const isRecent =
    fullyListedAt !== null &&
    Math.abs(transaction.now - fullyListedAt) < FULL_LISTING_INTERVAL_MS;
  return isRecent ? cursor : null;
}

/** Calls `processChunk` with each chunk of `values`, and yields to the event loop between two. */
async function forEachChunk(values, processChunk) {
  const yieldIfDue = createYielder();
  for (const chunk of splitIntoChunks(values, LISTING_CHUNK_SIZE)) {
    await processChunk(chunk);
    await yieldIfDue();
  }
}

/**
 * Compares the snapshot `files` with the known files, and returns the new `files` and
 * the `removedFileIds`. A full listing that differs from the known files may be
 * partial, so the store is listed again and the two listings are combined.
 */
async function getSnapshotChanges({ database, store }, files, isFullListing) {
  const knownIds = await readKnownFileIds(database);
  const listedKnownIds = new Set();
  const newFileById = new Map();
  function addFiles(chunk) {
    for (const file of chunk) {
      if (knownIds.has(file.fileId)) listedKnownIds.add(file.fileId);
      else newFileById.set(file.fileId, file);
    }
  }
  await forEachChunk(files, addFiles);
  const hasChanges =
    newFileById.size > 0 || listedKnownIds.size < knownIds.size;
  if (isFullListing && hasChanges)
    await forEachChunk((await store.listFiles(null)).files, addFiles);
  return {
    files: [...newFileById.values()],
    removedFileIds: [...knownIds].filter(
      (fileId) => !listedKnownIds.has(fileId),
    ),
  };
}

/** Stores the listing before its cursor, so that an interrupted run misses no file. */
export async function updateListing(context) {
  const { database, store } = context;
  const cursor = await database.read(getValidCursor);
  const isFullListing = cursor === null;
  const listing = await store.listFiles(cursor);
  const { files, removedFileIds } = listing.isSnapshot
    ? await getSnapshotChanges(context, listing.files, isFullListing)
    : listing;
  await verifyAccount(context);
  await forEachChunk(files, (chunk) =>
    database.write((transaction) => addListedFiles(transaction, chunk)),
  );
  await forEachChunk(removedFileIds, (chunk) =>
    database.write((transaction) => deleteFileRows(transaction, chunk)),
  );
  if (listing.cursor !== cursor)
    await database.write((transaction) =>
      saveCursor(transaction, listing.cursor, { isFullListing }),
    );
}
