import { useCallback, useEffect } from "react";
import { EVENT } from "../../database/events";
import { useAppStateChange } from "../useAppStateChange";
import { useServices } from "../useServices";

// The app that received an export can still be reading it after the sheet closes.
const RETENTION_MS = 60 * 60 * 1000;

/**
 * Deletes the expired copies of exported and picked files at launch and at each
 * change of the app state, and every copy when a note is deleted permanently.
 */
export function useTemporaryFileCleanup() {
  const { database, fileTransfer } = useServices();
  const deleteFiles = useCallback(
    // The next run deletes what a failed one left.
    (minAgeMs) => fileTransfer.deleteTemporaryFiles(minAgeMs).catch(() => {}),
    [fileTransfer],
  );

  useEffect(() => {
    deleteFiles(RETENTION_MS);
    return database.subscribe([EVENT.erasures], () => deleteFiles(0));
  }, [database, deleteFiles]);

  useAppStateChange(() => deleteFiles(RETENTION_MS));
}
