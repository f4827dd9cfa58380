import { useSyncStatusStore } from "../stores/syncStatusStore";
import WakeLock from "./WakeLock";

/** Keeps the screen on during a long sync, because the system suspends a locked phone's app. */
export default function SyncWakeLock() {
  const isLongSync = useSyncStatusStore((status) => status.isLongSync);
  return isLongSync ? <WakeLock tag="sync" /> : null;
}
