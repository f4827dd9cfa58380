import { create } from "zustand";

/**
 * `problem` is why the last run failed: a `SyncStoreError` reason, "failed" or
 * null. With "accountChanged", `changedAccount` is the signed-in account.
 * `isComplete` is false after a run that failed or left work for the next one.
 * `isLongSync` is true while many records remain and their count keeps changing.
 * `requestSync` starts a run while sync is on.
 */
export const useSyncStatusStore = create(() => ({
  isRunning: false,
  isComplete: true,
  isLongSync: false,
  problem: null,
  changedAccount: null,
  isRemovingCopies: false,
  requestSync: () => {},
}));
