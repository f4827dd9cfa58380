import { getSyncSummary } from "../../database/sync/cloudFileRepository";
import { SyncStoreError } from "../../domain/sync/SyncStoreError";
import { logError } from "../../stores/errorLogStore";
import { useSyncStatusStore } from "../../stores/syncStatusStore";
import { createSerialRunner } from "../../utils/createSerialRunner";
import { syncWithCloud } from "../../workflows/cloud/syncWithCloud";

const LONG_SYNC_RECORD_COUNT = 100;

/** A serial runner of syncs, which publishes their status and retries an incomplete one. */
export function createSyncRunner(database, syncStore) {
  const runner = createSerialRunner(runSync);
  let isStopped = false;
  let previousRemainingCount = null;

  function publishStatus(status) {
    if (!isStopped) useSyncStatusStore.setState(status);
  }

  /** `hasProgress` compares `remainingCount` with that at the end of the previous run. */
  async function getProgress() {
    const { remainingCount } = await database.read(getSyncSummary);
    const hasProgress = remainingCount !== previousRemainingCount;
    const isLongSync = hasProgress && remainingCount >= LONG_SYNC_RECORD_COUNT;
    return { remainingCount, hasProgress, isLongSync };
  }

  async function onListed() {
    const { isLongSync } = await getProgress();
    if (isLongSync) publishStatus({ isLongSync });
  }

  async function runSync() {
    publishStatus({ isRunning: true });
    let isComplete;
    try {
      isComplete = await syncWithCloud(database, syncStore, {
        isCancelled: () => isStopped,
        onListed,
      });
      const { remainingCount, hasProgress, isLongSync } = await getProgress();
      previousRemainingCount = remainingCount;
      // iCloud transfers files between runs, so no backoff applies while it does.
      if (hasProgress) runner.resetRetryDelay();
      publishStatus({
        isRunning: false,
        isComplete,
        isLongSync,
        problem: null,
        changedAccount: null,
      });
    } catch (error) {
      logError("sync", error);
      publishStatus({
        isRunning: false,
        isComplete: false,
        isLongSync: false,
        problem: error instanceof SyncStoreError ? error.reason : "failed",
        changedAccount: error.account ?? null,
      });
      throw error;
    }
    if (!isComplete) throw new Error("Sync is incomplete");
  }

  function stopRunner() {
    isStopped = true;
    runner.stopRunner();
  }

  return { requestRun: runner.requestRun, stopRunner };
}
