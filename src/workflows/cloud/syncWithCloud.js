import { getSyncSummary } from "../../database/sync/cloudFileRepository";
import {
  getSyncProgress,
  saveSyncCompletion,
} from "../../database/sync/syncProgressRepository";
import { PULL_STEPS } from "./pullChanges";
import { PUSH_STEPS } from "./pushChanges";
import { runSteps } from "./runSteps";
import { updateListing } from "./updateListing";

/**
 * Runs one sync. All progress is in the database, so a run can end at any point
 * and the next one continues. `onListed` is awaited before the transfers start.
 * Resolves to whether the listing is reliable, every file is read and every change
 * is uploaded, and rejects with a `SyncStoreError`.
 */
export async function syncWithCloud(
  database,
  store,
  { isCancelled = () => false, onListed = () => {} } = {},
) {
  let isListingReliable = false;

  async function checkListingReliability() {
    const { accountId } = await database.read(getSyncProgress);
    isListingReliable = await store.isListingReliable(accountId);
  }

  await runSteps({ database, store, isCancelled }, [
    checkListingReliability,
    updateListing,
    onListed,
    // Downloads come first, so that a conflict is resolved before anything is uploaded.
    ...PULL_STEPS,
    ...PUSH_STEPS,
  ]);
  if (isCancelled() || !isListingReliable) return false;
  const { remainingCount, skippedCount } = await database.read(getSyncSummary);
  const isComplete = remainingCount + skippedCount === 0;
  if (isComplete) await database.write(saveSyncCompletion);
  return isComplete;
}
