import { useCalendarReconciliation } from "../hooks/background/useCalendarReconciliation";
import { useClockUpdates } from "../hooks/background/useClockUpdates";
import { useCloudSync } from "../hooks/background/useCloudSync";
import { useDailyMaintenance } from "../hooks/background/useDailyMaintenance";
import { useReminderReconciliation } from "../hooks/background/useReminderReconciliation";
import { useTemporaryFileCleanup } from "../hooks/backup/useTemporaryFileCleanup";
import { useTimeZoneReload } from "../hooks/background/useTimeZoneReload";
import SyncWakeLock from "./SyncWakeLock";
import { useUncaughtErrorLog } from "../hooks/background/useUncaughtErrorLog";

/** Runs the work that belongs to no screen. It renders nothing. */
export default function BackgroundTasks() {
  useUncaughtErrorLog();
  useClockUpdates();
  useTimeZoneReload();
  useDailyMaintenance();
  useCalendarReconciliation();
  useReminderReconciliation();
  useCloudSync();
  useTemporaryFileCleanup();
  return <SyncWakeLock />;
}
