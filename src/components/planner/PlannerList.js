import { useCallback, useMemo } from "react";
import { useAgenda } from "../../hooks/planner/useAgenda";
import { useCalendarEvents } from "../../hooks/planner/useCalendarEvents";
import { usePlannerRows } from "../../hooks/planner/usePlannerRows";
import { useDebouncedValue } from "../../hooks/useDebouncedValue";
import { useSettingsStore } from "../../stores/settingsStore";
import QueryErrorBanner from "../feedback/QueryErrorBanner";
import ScreenList from "../screen/ScreenList";
import PlannerHeader from "./PlannerHeader";
import PlannerRow from "./PlannerRow";

export default function PlannerList() {
  const sliderLevel = useSettingsStore((settings) => settings.energyLevel);
  // The list renders in a later task, so that the slider moves first.
  const energyLevel = useDebouncedValue(sliderLevel, 0) ?? sliderLevel;
  const { events, status, retry } = useCalendarEvents();
  const { agenda, query } = useAgenda(events, energyLevel);
  const {
    rows,
    toggleSection,
    loadMore,
    query: finishedQuery,
  } = usePlannerRows(agenda);
  const failedWriteCount = agenda?.failedItemIds.length;
  const renderRow = useCallback(
    (row) => <PlannerRow row={row} onToggleSection={toggleSection} />,
    [toggleSection],
  );
  const header = useMemo(
    () => (
      <PlannerHeader
        energyLevel={energyLevel}
        status={status}
        failedWriteCount={failedWriteCount}
        onReload={retry}
      />
    ),
    [energyLevel, status, failedWriteCount, retry],
  );

  return (
    <>
      <QueryErrorBanner queries={[query, finishedQuery]} />
      <ScreenList
        rows={rows}
        renderRow={renderRow}
        onEndReached={loadMore}
        ListHeaderComponent={header}
      />
    </>
  );
}
