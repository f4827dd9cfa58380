import { EVENT, TABLE } from "../../database/events";
import { getSyncSummary } from "../../database/sync/cloudFileRepository";
import { showErrorToast } from "../../presentation/toast";
import { useSettingsStore } from "../../stores/settingsStore";
import { useSyncStatusStore } from "../../stores/syncStatusStore";
import { useQuery } from "../data/useQuery";
import { useUpdateSettings } from "../data/useUpdateSettings";
import { useServices } from "../useServices";
import { useSingleFlight } from "../useSingleFlight";

const TABLES = [TABLE.cloudFiles, EVENT.uploads];

export function useSyncSettings() {
  const { syncStore } = useServices();
  const updateSettings = useUpdateSettings();
  const isEnabled = useSettingsStore((settings) => settings.syncEnabled);
  const runStatus = useSyncStatusStore();
  const { data: summary } = useQuery(
    getSyncSummary,
    TABLES,
    runStatus.isRunning,
  );

  /** Sync turns on even without an account, and then says how to sign in. */
  const connectAccount = useSingleFlight(async () => {
    try {
      await syncStore.connect();
    } catch {
      showErrorToast(
        `Couldn’t reach ${syncStore.serviceName}. Sync will try again.`,
      );
    }
    await updateSettings({ syncEnabled: true });
    runStatus.requestSync();
  });

  return {
    serviceName: syncStore.serviceName,
    isEnabled,
    status: summary && { ...runStatus, ...summary },

    connectAccount,
    setEnabled: (isOn) =>
      isOn ? connectAccount() : updateSettings({ syncEnabled: false }),
  };
}
