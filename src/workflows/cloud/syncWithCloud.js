import { getSyncSummary } from "../../database/sync/cloudFileRepository";
import { recordCompletedSync } from "../../database/sync/syncProgressRepository";
import { PULL_STEPS } from "./pullChanges";
import { PUSH_STEPS } from "./pushChanges";
import { runSteps } from "./runSteps";

// Downloads come first, so that a conflict is resolved before anything is uploaded.
const STEPS = [...PULL_STEPS, ...PUSH_STEPS];

/**
 * Runs one sync. All progress is in the database, so a run can end at any point
 * and the next one continues. Resolves to whether every file is read and every
 * change is uploaded, and rejects with a `SyncStoreError`.
 */
export async function syncWithCloud(
  database,
  store,
  { isCancelled = () => false } = {},
) {
  await runSteps({ database, store, isCancelled }, STEPS);
  if (isCancelled()) return false;
  const { remainingCount, skippedCount } = await database.read(getSyncSummary);
  const isComplete = remainingCount + skippedCount === 0;
  if (isComplete) await database.write(recordCompletedSync);
  return isComplete;
}
