import {
  addListedFiles,
  deleteFileRows,
  listKnownFileIds,
} from "../../database/sync/cloudFileRepository";
import {
  getSyncProgress,
  saveCursor,
} from "../../database/sync/syncProgressRepository";
import { splitIntoChunks } from "../../utils/splitIntoChunks";
import { verifyAccount } from "./cloudAccount";

const LISTING_CHUNK_SIZE = 200;
// A change feed never repeats a file that a listing omitted.
const FULL_LISTING_INTERVAL_MS = 24 * 60 * 60 * 1000;

/** The stored cursor, or null when a full listing is due. */
async function getValidCursor(transaction) {
  const { cursor, fullyListedAt } = await getSyncProgress(transaction);
  const isRecent =
    fullyListedAt !== null &&
    Math.abs(transaction.now - fullyListedAt) < FULL_LISTING_INTERVAL_MS;
  return isRecent ? cursor : null;
}

function compareSnapshot(knownIds, files) {
  const listedIds = new Set(files.map((file) => file.fileId));
  return {
    files: files.filter((file) => !knownIds.has(file.fileId)),
    removedFileIds: [...knownIds].filter((fileId) => !listedIds.has(fileId)),
  };
}

/** A full listing that differs from the known files may be partial, so a second one is added to it. */
async function getSnapshotChanges({ database, store }, files, isFullListing) {
  const knownIds = new Set(await database.read(listKnownFileIds));
  const changes = compareSnapshot(knownIds, files);
  const changeCount = changes.files.length + changes.removedFileIds.length;
  if (!isFullListing || changeCount === 0) return changes;
  const secondListing = await store.listFiles(null);
  const fileById = new Map(
    [...files, ...secondListing.files].map((file) => [file.fileId, file]),
  );
  return compareSnapshot(knownIds, [...fileById.values()]);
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
  for (const chunk of splitIntoChunks(files, LISTING_CHUNK_SIZE)) {
    await database.write((transaction) => addListedFiles(transaction, chunk));
  }
  for (const chunk of splitIntoChunks(removedFileIds, LISTING_CHUNK_SIZE)) {
    await database.write((transaction) => deleteFileRows(transaction, chunk));
  }
  if (listing.cursor !== cursor)
    await database.write((transaction) =>
      saveCursor(transaction, listing.cursor, { isFullListing }),
    );
}
