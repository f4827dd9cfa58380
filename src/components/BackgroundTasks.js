import { useCalendarReconciliation } from "../hooks/useCalendarReconciliation";
import { useClockUpdates } from "../hooks/useClockUpdates";
import { useCloudSync } from "../hooks/useCloudSync";
import { useExpiredNotePurge } from "../hooks/useExpiredNotePurge";

/** Runs the work that belongs to no screen. It renders nothing. */
export default function BackgroundTasks() {
  useClockUpdates();
  useExpiredNotePurge();
  useCalendarReconciliation();
  useCloudSync();
  return null;
}
