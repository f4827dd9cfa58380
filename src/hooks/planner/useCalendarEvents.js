import { useCallback, useEffect } from "react";
import { TABLE } from "../../database/events";
import { listAgendaDays } from "../../domain/planner/agenda";
import { useClockStore, useToday } from "../../stores/clockStore";
import { useDeviceQuery } from "../data/useDeviceQuery";
import { useServices } from "../useServices";
import { useCalendarAccess } from "./useCalendarAccess";

const TABLES = [TABLE.calendarWrites];
const NO_EVENTS = [];

/** The chosen calendar's events on the days of `listAgendaDays`, and its access `status` or "failed". */
export function useCalendarEvents(upcomingDayCount) {
  const { database, calendar: calendarService } = useServices();
  const checkAccess = useCalendarAccess();
  const today = useToday();
  const timeZone = useClockStore((clock) => clock.timeZone);

  const { data, error, retry } = useDeviceQuery(
    useCallback(async () => {
      const { status, calendar } = await checkAccess();
      if (status !== "ready") return { status };
      const days = listAgendaDays(today, upcomingDayCount);
      const events = await calendarService.listEvents(calendar.id, {
        start: days[0].start,
        end: days.at(-1).end,
      });
      return { status, events, timeZone };
    }, [calendarService, checkAccess, today, timeZone, upcomingDayCount]),
  );
  useEffect(() => database.subscribe(TABLES, retry), [database, retry]);

  // All-day events are local midnights, so they are stale in another time zone.
  const events = data?.timeZone === timeZone ? data.events : NO_EVENTS;
  return {
    status: error ? "failed" : data?.status,
    events: events ?? NO_EVENTS,
    retry,
  };
}
