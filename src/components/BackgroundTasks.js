import { useCalendarReconciliation } from "../hooks/background/useCalendarReconciliation";
import { useClockUpdates } from "../hooks/background/useClockUpdates";
import { useCloudSync } from "../hooks/background/useCloudSync";
import { useExpiredNotePurge } from "../hooks/background/useExpiredNotePurge";
import { useReminderReconciliation } from "../hooks/background/useReminderReconciliation";

/** Runs the work that belongs to no screen. It renders nothing. */
export default function BackgroundTasks() {
  useClockUpdates();
  useExpiredNotePurge();
  useCalendarReconciliation();
  useReminderReconciliation();
  useCloudSync();
  return null;
}
