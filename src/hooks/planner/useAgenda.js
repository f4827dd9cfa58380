import { useMemo } from "react";
import { listFailedCalendarItemIds } from "../../database/calendar/calendarWriteRepository";
import { TABLE } from "../../database/events";
import { getPlannerItems } from "../../database/planner/plannerRepository";
import { buildAgenda } from "../../domain/planner/agenda";
import { useNow } from "../../stores/clockStore";
import { useQuery } from "../data/useQuery";

const TABLES = [TABLE.items, TABLE.calendarWrites];

async function readAgendaData(transaction) {
  return {
    ...(await getPlannerItems(transaction)),
    failedItemIds: await listFailedCalendarItemIds(transaction),
  };
}

/** `agenda` is the result of `buildAgenda`, or undefined while loading. */
export function useAgenda(calendarEvents, energyLevel) {
  const now = useNow();

  const query = useQuery(readAgendaData, TABLES, now);

  const agenda = useMemo(() => {
    if (!query.data) return undefined;
    const { failedItemIds, ...items } = query.data;
    return {
      ...buildAgenda({ ...items, calendarEvents, energyLevel, now }),
      failedItemIds,
    };
  }, [query.data, calendarEvents, energyLevel, now]);

  return { agenda, query };
}
