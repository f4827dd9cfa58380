import QueryErrorBanner from "../components/common/QueryErrorBanner";
import Screen from "../components/common/Screen";
import ScreenList from "../components/common/ScreenList";
import CalendarBanner from "../components/planner/CalendarBanner";
import EnergySlider from "../components/planner/EnergySlider";
import PlannerRow from "../components/planner/PlannerRow";
import { useAgenda } from "../hooks/useAgenda";
import { useCalendarEvents } from "../hooks/useCalendarEvents";
import { usePlannerRows } from "../hooks/usePlannerRows";

export default function PlannerScreen() {
  const calendar = useCalendarEvents();
  const { agenda, query } = useAgenda(calendar.events);
  const list = usePlannerRows(agenda);

  return (
    <Screen title="Planner" isTab>
      <ScreenList
        rows={list.rows}
        renderRow={(row) => (
          <PlannerRow row={row} onToggleSection={list.toggleSection} />
        )}
        onEndReached={list.loadMore}
        ListHeaderComponent={
          <>
            <EnergySlider />
            <CalendarBanner
              status={calendar.status}
              failedWriteCount={agenda?.failedItemIds.length}
              onReload={calendar.retry}
            />
            <QueryErrorBanner queries={[query, list.query]} />
          </>
        }
      />
    </Screen>
  );
}
