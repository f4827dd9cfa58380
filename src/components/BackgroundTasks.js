import { useCalendarReconciliation } from "../hooks/useCalendarReconciliation";
import { useClockUpdates } from "../hooks/useClockUpdates";
import { useCloudSync } from "../hooks/useCloudSync";
import { useExpiredNotePurge } from "../hooks/useExpiredNotePurge";
import { useReminderReconciliation } from "../hooks/useReminderReconciliation";

/** Runs the work that belongs to no screen. It renders nothing. */
export default function BackgroundTasks() {
  useClockUpdates();
  useExpiredNotePurge();
  useCalendarReconciliation();
  useReminderReconciliation();
  useCloudSync();
  return null;
}
