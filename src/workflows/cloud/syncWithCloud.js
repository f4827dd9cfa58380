import {
  getSyncSummary,
  recordCompletedSync,
} from "../../database/sync/cloudFileRepository";
import { replaceOrphanedNodes } from "../../database/sync/orphanedNodes";
import { SyncStoreError } from "../../domain/sync/SyncStoreError";
import { downloadFiles, updateListing } from "./pullChanges";
import {
  confirmUploads,
  removeSupersededFiles,
  uploadRecords,
} from "./pushChanges";

// Downloads come first, so that a conflict is resolved before anything is uploaded.
const STEPS = [
  updateListing,
  downloadFiles,
  ({ database }) => database.write(replaceOrphanedNodes),
  uploadRecords,
  confirmUploads,
  removeSupersededFiles,
];

/**
 * Runs one sync. All progress is in the database, so a run can end at any point
 * and the next one continues. Resolves to whether nothing is left to do, and
 * rejects with the store's `SyncStoreError`.
 */
export async function syncWithCloud(
  database,
  store,
  { isCancelled = () => false } = {},
) {
  if ((await store.getStatus()) === "signedOut")
    throw new SyncStoreError("signedOut");
  for (const runStep of STEPS) {
    if (isCancelled()) return false;
    await runStep({ database, store, isCancelled });
  }
  const { remainingCount } = await database.read(getSyncSummary);
  const isComplete = remainingCount === 0;
  if (isComplete) await database.write(recordCompletedSync);
  return isComplete;
}
