import { useCallback } from "react";
import { EVENT, TABLE } from "../../database/events";
import { reconcileCalendar } from "../../workflows/calendar/reconcileCalendar";
import { useServices } from "../useServices";
import { useReconciliation } from "./useReconciliation";

// "calendarRequests" is the event of a request by the user. The reconciler's own
// writes emit only "calendarWrites", so that a failure does not trigger itself.
const TABLES = [TABLE.items, EVENT.calendarRequests];

export function useCalendarReconciliation() {
  const { database, calendar } = useServices();
  useReconciliation(
    useCallback(
      () => reconcileCalendar(database, calendar),
      [database, calendar],
    ),
    TABLES,
  );
}
