import { useEffect, useState } from "react";
import { EVENT } from "../../database/events";
import { useSettingsStore } from "../../stores/settingsStore";
import { useSyncStatusStore } from "../../stores/syncStatusStore";
import { useAppStateChange } from "../useAppStateChange";
import { useServices } from "../useServices";
import { createSyncRunner } from "./createSyncRunner";

const CHANGE_DELAY_MS = 2000;
const POLL_INTERVAL_MS = 60_000;

/**
 * While sync is on, runs it at launch, shortly after a change, on reconnection,
 * when the app enters or leaves the foreground, and periodically in the
 * foreground. While it is off, neither the store nor the network monitor is touched.
 */
export function useCloudSync() {
  const { database, syncStore, networkMonitor } = useServices();
  const isEnabled = useSettingsStore((settings) => settings.syncEnabled);
  const [isInForeground, setIsInForeground] = useState(true);

  useEffect(() => {
    if (!isEnabled) return undefined;
    let changeTimer;
    const { requestRun, stopRunner } = createSyncRunner(database, syncStore);
    const unsubscribeFromNetwork = networkMonitor.subscribe(requestRun);
    const unsubscribeFromChanges = database.subscribe([EVENT.uploads], () => {
      clearTimeout(changeTimer);
      changeTimer = setTimeout(requestRun, CHANGE_DELAY_MS);
    });
    useSyncStatusStore.setState({ requestSync: requestRun });
    requestRun();

    return () => {
      clearTimeout(changeTimer);
      unsubscribeFromChanges();
      unsubscribeFromNetwork();
      stopRunner();
      useSyncStatusStore.setState(useSyncStatusStore.getInitialState());
    };
  }, [isEnabled, database, syncStore, networkMonitor]);

  useEffect(() => {
    if (!isEnabled || !isInForeground) return undefined;
    const pollTimer = setInterval(
      () => useSyncStatusStore.getState().requestSync(),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(pollTimer);
  }, [isEnabled, isInForeground]);

  useAppStateChange((appState) => {
    if (appState === "inactive") return;
    setIsInForeground(appState === "active");
    useSyncStatusStore.getState().requestSync();
  });
}
