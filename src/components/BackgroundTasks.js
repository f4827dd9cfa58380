import { useCalendarReconciliation } from "../hooks/useCalendarReconciliation";
import { useClockUpdates } from "../hooks/useClockUpdates";
import { useExpiredNotePurge } from "../hooks/useExpiredNotePurge";

/** Runs the work that belongs to no screen. It renders nothing. */
export default function BackgroundTasks() {
  useClockUpdates();
  useExpiredNotePurge();
  useCalendarReconciliation();
  return null;
}
