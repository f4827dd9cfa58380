import { useCallback, useRef } from "react";
import { EVENT, TABLE } from "../../database/events";
import { useClockStore } from "../../stores/clockStore";
import { logError } from "../../stores/errorLogStore";
import { reconcileReminders } from "../../workflows/reminders/reconcileReminders";
import { useAppStateChange } from "../useAppStateChange";
import { useServices } from "../useServices";
import { useReconciliation } from "./useReconciliation";

const TABLES = [TABLE.items, TABLE.focusTimer, EVENT.reminderRequests];

export function useReminderReconciliation() {
  const { database, notificationScheduler } = useServices();
  // A force stop on Android cancels the alarms, which stay listed as pending.
  const needsFullReschedule = useRef(true);

  // The user may have allowed exact alarms, which affects only new alarms. This
  // listener precedes that of `useReconciliation`, which starts the run.
  useAppStateChange((appState) => {
    if (appState === "active" && notificationScheduler.hasExactAlarmSetting)
      needsFullReschedule.current = true;
  });

  useReconciliation(
    useCallback(async () => {
      const shouldRescheduleAll = needsFullReschedule.current;
      needsFullReschedule.current = false;
      try {
        await reconcileReminders(database, notificationScheduler, {
          now: Date.now(),
          dateFormat: useClockStore.getState().dateFormat,
          shouldRescheduleAll,
        });
      } catch (error) {
        logError("reminders.schedule", error);
        needsFullReschedule.current ||= shouldRescheduleAll;
        throw error;
      }
    }, [database, notificationScheduler]),
    TABLES,
  );
}
