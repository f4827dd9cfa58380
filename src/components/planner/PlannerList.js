import { useCallback } from "react";
import { useAgenda } from "../../hooks/useAgenda";
import { useCalendarEvents } from "../../hooks/useCalendarEvents";
import { usePlannerRows } from "../../hooks/usePlannerRows";
import QueryErrorBanner from "../common/QueryErrorBanner";
import ScreenList from "../common/ScreenList";
import CalendarBanner from "./CalendarBanner";
import EnergySlider from "./EnergySlider";
import PlannerRow from "./PlannerRow";

export default function PlannerList() {
  const calendar = useCalendarEvents();
  const { agenda, query } = useAgenda(calendar.events);
  const {
    rows,
    toggleSection,
    loadMore,
    query: finishedQuery,
  } = usePlannerRows(agenda);
  const renderRow = useCallback(
    (row) => <PlannerRow row={row} onToggleSection={toggleSection} />,
    [toggleSection],
  );

  return (
    <ScreenList
      rows={rows}
      renderRow={renderRow}
      onEndReached={loadMore}
      ListHeaderComponent={
        <>
          <EnergySlider />
          <CalendarBanner
            status={calendar.status}
            failedWriteCount={agenda?.failedItemIds.length}
            onReload={calendar.retry}
          />
          <QueryErrorBanner queries={[query, finishedQuery]} />
        </>
      }
    />
  );
}
