import { useMemo, useState } from "react";
import QueryErrorBanner from "../components/common/QueryErrorBanner";
import Screen from "../components/common/Screen";
import ScreenList from "../components/common/ScreenList";
import EnergySlider from "../components/planner/EnergySlider";
import PlannerRow from "../components/planner/PlannerRow";
import { listUnfinishedTasks } from "../database/itemRepository";
import { applyEnergyRule } from "../domain/energyRule";
import { useQuery } from "../hooks/useQuery";
import { useToday } from "../stores/clockStore";
import { useSettingsStore } from "../stores/settingsStore";
import { buildPlannerRows } from "../utils/plannerRows";

const TABLES = ["items"];

export default function PlannerScreen() {
  const query = useQuery(listUnfinishedTasks, TABLES);
  const today = useToday();
  const energyLevel = useSettingsStore((settings) => settings.energyLevel);
  const [isHiddenExpanded, setIsHiddenExpanded] = useState(false);
  const rows = useMemo(
    () =>
      query.data
        ? buildPlannerRows(
            applyEnergyRule(query.data, energyLevel, today),
            isHiddenExpanded,
          )
        : [],
    [query.data, energyLevel, today, isHiddenExpanded],
  );

  return (
    <Screen title="Planner" isTab>
      <ScreenList
        rows={rows}
        renderRow={(row) => (
          <PlannerRow
            row={row}
            onToggleHidden={() => setIsHiddenExpanded(!isHiddenExpanded)}
          />
        )}
        ListHeaderComponent={
          <>
            <EnergySlider />
            <QueryErrorBanner queries={[query]} />
          </>
        }
      />
    </Screen>
  );
}
