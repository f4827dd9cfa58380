import { useCallback } from "react";
import { EVENT, TABLE } from "../../database/events";
import { logError } from "../../stores/errorLogStore";
import {
  followCalendarChanges,
  reconcileCalendar,
} from "../../workflows/calendar/reconcileCalendar";
import { useServices } from "../useServices";
import { useReconciliation } from "./useReconciliation";

// "calendarRequests" is the event of a request by the user. The reconciler's own
// writes emit only "calendarWrites", so that a failure does not trigger itself.
const TABLES = [TABLE.items, EVENT.calendarRequests];
// The calendar changes while the user is in another app.
const NO_TABLES = [];

// A run can outlive a remount of the root, and two at once would write an event twice.
const lastRunByDatabase = new WeakMap();

function enqueueRun(runWorkflow, database, calendar) {
  const startRun = () => runWorkflow(database, calendar);
  const lastRun = lastRunByDatabase.get(database) ?? Promise.resolve();
  const run = lastRun.then(startRun, startRun);
  run.catch((error) => logError("calendar.write", error));
  lastRunByDatabase.set(database, run);
  return run;
}

export function useCalendarReconciliation() {
  const { database, calendar } = useServices();
  useReconciliation(
    useCallback(
      () => enqueueRun(reconcileCalendar, database, calendar),
      [database, calendar],
    ),
    TABLES,
  );
  useReconciliation(
    useCallback(
      () => enqueueRun(followCalendarChanges, database, calendar),
      [database, calendar],
    ),
    NO_TABLES,
  );
}
