import { useCallback, useEffect, useRef } from "react";
import { EVENT, TABLE } from "../../database/events";
import { useClockStore } from "../../stores/clockStore";
import { reconcileReminders } from "../../workflows/reminders/reconcileReminders";
import { useServices } from "../useServices";
import { useReconciliation } from "./useReconciliation";

const TABLES = [TABLE.items, EVENT.reminderRequests];

export function useReminderReconciliation() {
  const { database, notificationScheduler } = useServices();
  const isFirstRun = useRef(true);

  useReconciliation(
    useCallback(async () => {
      await reconcileReminders(database, notificationScheduler, {
        now: Date.now(),
        dateFormat: useClockStore.getState().dateFormat,
        // A force stop on Android cancels the alarms, which stay listed as pending.
        shouldRescheduleAll: isFirstRun.current,
      });
      isFirstRun.current = false;
    }, [database, notificationScheduler]),
    TABLES,
  );

  useEffect(
    () =>
      useClockStore.subscribe((clock, previousClock) => {
        if (clock.timeZone !== previousClock.timeZone)
          database.emit(EVENT.reminderRequests);
      }),
    [database],
  );
}
