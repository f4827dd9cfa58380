import { useMemo } from "react";
import { TABLE } from "../../database/events";
import { getImminentItems } from "../../database/planner/plannerRepository";
import { findImminentAgendaEntry } from "../../domain/planner/agenda";
import { useNow, useToday } from "../../stores/clockStore";
import { useQuery } from "../data/useQuery";
import { useCalendarEvents } from "./useCalendarEvents";

const TABLES = [TABLE.items];
// Late in the evening, the next hours reach into tomorrow.
const UPCOMING_DAY_COUNT = 1;

/** The result of `findImminentAgendaEntry`, or null while loading. */
export function useImminentAgendaEntry() {
  const now = useNow();
  const { data: items } = useQuery(getImminentItems, TABLES, useToday());
  const { events: calendarEvents } = useCalendarEvents(UPCOMING_DAY_COUNT);
  return useMemo(
    () =>
      items ? findImminentAgendaEntry({ ...items, calendarEvents, now }) : null,
    [items, calendarEvents, now],
  );
}
