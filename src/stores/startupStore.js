import { create } from "zustand";

// Android unmounts the root when it recreates the activity, but keeps the JS runtime.
// If a database is opened twice, expo-sqlite destroys the shared handle as soon as
// either wrapper is garbage-collected. So open connections are kept here, not in React
// state.

/**
 * `status` is "loading", "ready", "failed" or "repair". In "repair", `database` is
 * the damaged one if it is still open, and `report` is set if the repair is done.
 */
export const useStartupStore = create(() => ({
  hasStarted: false,
  isReloading: false,
  status: "loading",
  database: undefined,
  report: undefined,
  error: undefined,
  retryCount: 0,
}));

/** The repair in progress. `session` is the promise of its open journal. */
export const useRepairStore = create(() => ({
  session: null,
  report: null,
  repairError: null,
  isRepairing: false,
  isOpeningApp: false,
  isJournalClosed: false,
}));
