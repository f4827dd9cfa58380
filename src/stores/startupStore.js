import { create } from "zustand";

// Android unmounts the root when it recreates the activity, and keeps the JS
// runtime. expo-sqlite destroys a handle that is opened twice as soon as either
// wrapper is collected, so open connections are kept here and not in React state.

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
