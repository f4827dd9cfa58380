import { useEffect } from "react";
import { EVENT, TABLE } from "../../database/events";
import { getSyncSummary } from "../../database/sync/cloudFileRepository";
import { showErrorToast } from "../../presentation/toast";
import { logError } from "../../stores/errorLogStore";
import { useSettingsStore } from "../../stores/settingsStore";
import { useSyncStatusStore } from "../../stores/syncStatusStore";
import { acceptAccount } from "../../workflows/cloud/cloudAccount";
import { requestFullCheck } from "../../workflows/cloud/requestFullCheck";
import { useQuery } from "../data/useQuery";
import { useUpdateSettings } from "../data/useUpdateSettings";
import { useWrite } from "../data/useWrite";
import { useServices } from "../useServices";
import { useSingleFlight } from "../useSingleFlight";

const TABLES = [TABLE.cloudFiles, EVENT.uploads];

export function useSyncSettings() {
  const { database, syncStore } = useServices();
  const runWrite = useWrite();
  const updateSettings = useUpdateSettings();
  const isEnabled = useSettingsStore((settings) => settings.syncEnabled);
  const runStatus = useSyncStatusStore();
  const { data: summary } = useQuery(
    getSyncSummary,
    TABLES,
    runStatus.isRunning,
  );

  // The status on screen must not be older than the screen.
  useEffect(() => {
    useSyncStatusStore.getState().requestSync();
  }, []);

  /** Sync turns on even without an account, and then says how to sign in. */
  const connectAccount = useSingleFlight(async () => {
    try {
      await syncStore.connect();
    } catch (error) {
      logError("sync.account", error);
      showErrorToast(
        `Couldn’t reach ${syncStore.serviceName}. Sync will try again.`,
      );
    }
    await updateSettings({ syncEnabled: true });
    runStatus.requestSync();
  });

  async function syncNow() {
    await runWrite(requestFullCheck);
    runStatus.requestSync();
  }

  async function acceptChangedAccount() {
    try {
      await acceptAccount(database, syncStore, runStatus.changedAccount);
    } catch (error) {
      logError("sync.account", error);
      showErrorToast(
        `Couldn’t reach ${syncStore.serviceName}. Sync is still paused.`,
      );
    }
    runStatus.requestSync();
  }

  return {
    serviceName: syncStore.serviceName,
    isEnabled,
    status: summary && { ...runStatus, ...summary },

    connectAccount,
    acceptChangedAccount,
    syncNow,
    setEnabled: (isOn) =>
      isOn ? connectAccount() : updateSettings({ syncEnabled: false }),
  };
}
