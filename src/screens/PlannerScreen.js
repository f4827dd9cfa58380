import { useScrollToTop } from "@react-navigation/native";
import { useCallback, useMemo, useRef } from "react";
import QueryErrorBanner from "../components/feedback/QueryErrorBanner";
import PlannerRow from "../components/planner/PlannerRow";
import Screen from "../components/screen/Screen";
import ScreenList from "../components/screen/ScreenList";
import { useAgenda } from "../hooks/planner/useAgenda";
import { useCalendarEvents } from "../hooks/planner/useCalendarEvents";
import { usePlannerRows } from "../hooks/planner/usePlannerRows";
import { useSettingsStore } from "../stores/settingsStore";

function PlannerList() {
  const energyLevel = useSettingsStore((settings) => settings.energyLevel);
  const { events, status, retry } = useCalendarEvents();
  const { agenda, query } = useAgenda(events, energyLevel);
  const {
    rows: agendaRows,
    toggleSection,
    loadMore,
    query: finishedQuery,
  } = usePlannerRows(agenda, energyLevel);
  const listRef = useRef(null);
  useScrollToTop(listRef);
  const failedWriteCount = agenda?.failedItemIds.length;
  // The header is a row, because FlashList adds the height of a ListHeaderComponent
  // to the area that it renders below the screen.
  const rows = useMemo(
    () => [
      { type: "header", key: "header", energyLevel, status, failedWriteCount },
      ...agendaRows,
    ],
    [energyLevel, status, failedWriteCount, agendaRows],
  );
  const renderRow = useCallback(
    (row) => (
      <PlannerRow
        row={row}
        onToggleSection={toggleSection}
        onReloadCalendar={retry}
      />
    ),
    [toggleSection, retry],
  );

  return (
    <>
      <QueryErrorBanner queries={[query, finishedQuery]} />
      <ScreenList
        ref={listRef}
        rows={rows}
        renderRow={renderRow}
        onEndReached={loadMore}
      />
    </>
  );
}

export default function PlannerScreen() {
  return (
    <Screen title="Planner" isTab>
      <PlannerList />
    </Screen>
  );
}
