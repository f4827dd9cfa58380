import { useKeepAwake } from "expo-keep-awake";
import { useSyncStatusStore } from "../stores/syncStatusStore";

function WakeLock() {
  // On Android, releasing the lock rejects once the activity is destroyed.
  useKeepAwake("sync", { suppressDeactivateWarnings: true });
  return null;
}

/** Keeps the screen on during a long sync, because the system suspends a locked phone's app. */
export default function SyncWakeLock() {
  const isLongSync = useSyncStatusStore((status) => status.isLongSync);
  return isLongSync ? <WakeLock /> : null;
}
