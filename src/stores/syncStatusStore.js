import { create } from "zustand";

/**
 * `problem` is why the last run failed: "unreachable", "signedOut", "full",
 * "failed" or null. `requestSync` starts a run while sync is on.
 */
export const useSyncStatusStore = create(() => ({
  isRunning: false,
  problem: null,
  requestSync: () => {},
}));
