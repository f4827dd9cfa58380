import { useCalendarReconciliation } from "../hooks/background/useCalendarReconciliation";
import { useClockUpdates } from "../hooks/background/useClockUpdates";
import { useCloudSync } from "../hooks/background/useCloudSync";
import { useDailyMaintenance } from "../hooks/background/useDailyMaintenance";
import { useIndexMaintenance } from "../hooks/background/useIndexMaintenance";
import { useReminderReconciliation } from "../hooks/background/useReminderReconciliation";
import { useSearchReindex } from "../hooks/background/useSearchReindex";
import { useTagEditResumption } from "../hooks/background/useTagEditResumption";
import { useTimeZoneReload } from "../hooks/background/useTimeZoneReload";
import { useUncaughtErrorLog } from "../hooks/background/useUncaughtErrorLog";
import { useTemporaryFileCleanup } from "../hooks/backup/useTemporaryFileCleanup";
import { useIsLaunchComplete } from "../hooks/startup/useIsLaunchComplete";
import SyncWakeLock from "./SyncWakeLock";

function DeferredTasks() {
  useTimeZoneReload();
  useDailyMaintenance();
  useCalendarReconciliation();
  useReminderReconciliation();
  useCloudSync();
  useSearchReindex();
  useIndexMaintenance();
  useTagEditResumption();
  useTemporaryFileCleanup();
  return <SyncWakeLock />;
}

/** Runs the work that belongs to no screen. It renders nothing. */
export default function BackgroundTasks() {
  useUncaughtErrorLog();
  useClockUpdates();
  return useIsLaunchComplete() ? <DeferredTasks /> : null;
}
