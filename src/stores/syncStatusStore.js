import { create } from "zustand";

/**
 * `problem` is why the last run failed: "unreachable", "signedOut", "full",
 * "accountChanged", "failed" or null. With "accountChanged", `changedAccount` is
 * the signed-in account. `requestSync` starts a run while sync is on.
 */
export const useSyncStatusStore = create(() => ({
  isRunning: false,
  problem: null,
  changedAccount: null,
  isRemovingCopies: false,
  requestSync: () => {},
}));
