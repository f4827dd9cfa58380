import { useCallback, useMemo, useState } from "react";
import { TABLE } from "../../database/events";
import {
  listFinishedItems,
  listLatestFinishedItem,
} from "../../database/planner/plannerRepository";
import { buildPlannerRows } from "../../presentation/plannerRows";
import { useClockStore } from "../../stores/clockStore";
import { usePagedQuery } from "../data/usePagedQuery";

const TABLES = [TABLE.items];
const ALL_COLLAPSED = {
  timed: false,
  hidden: false,
  upcoming: false,
  suggestions: false,
  later: false,
  done: false,
};

/** The Planner's rows, and the state of its collapsible sections. `timer` is the focus timer. */
export function usePlannerRows({
  agenda,
  taskSuggestions,
  timer,
  energyLevel,
}) {
  const clock = useClockStore();
  const [expanded, setExpanded] = useState(ALL_COLLAPSED);
  const [previousToday, setPreviousToday] = useState(clock.today);
  const [previousLevel, setPreviousLevel] = useState(energyLevel);
  if (clock.today !== previousToday) {
    setPreviousToday(clock.today);
    setExpanded(ALL_COLLAPSED);
  } else if (energyLevel !== previousLevel) {
    setPreviousLevel(energyLevel);
    setExpanded({ ...expanded, timed: false, hidden: false, upcoming: false });
  }
  // While the section is collapsed, it only matters whether an item exists.
  const finished = usePagedQuery(
    expanded.done ? listFinishedItems : listLatestFinishedItem,
    TABLES,
    clock.now,
  );

  const toggleSection = useCallback(
    (section) =>
      setExpanded((previous) => ({
        ...previous,
        [section]: !previous[section],
      })),
    [],
  );
  const finishedItems = finished.page?.results;
  const rows = useMemo(
    () =>
      agenda && finishedItems
        ? buildPlannerRows(agenda, {
            finishedItems,
            taskSuggestions,
            timer,
            expanded,
            energyLevel,
            ...clock,
          })
        : [],
    [
      agenda,
      finishedItems,
      taskSuggestions,
      timer,
      expanded,
      energyLevel,
      clock,
    ],
  );

  return {
    rows,
    toggleSection,
    loadMore: finished.loadMore,
    query: finished,
  };
}
