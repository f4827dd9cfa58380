import { useCallback, useEffect, useRef } from "react";
import { requestReminderReconciliation } from "../../database/items/reminderRepository";
import { useClockStore } from "../../stores/clockStore";
import { reconcileReminders } from "../../sync/reconcileReminders";
import { useServices } from "../data/useServices";
import { useReconciliation } from "./useReconciliation";

const TABLES = ["items", "reminderRequests"];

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
          database.write(requestReminderReconciliation);
      }),
    [database],
  );
}
