import { useState } from "react";
import Button from "../components/common/Button";
import EmptyState from "../components/feedback/EmptyState";
import QueryErrorBanner from "../components/feedback/QueryErrorBanner";
import FocusedTask from "../components/planner/FocusedTask";
import Screen from "../components/screen/Screen";
import ScreenScrollView from "../components/screen/ScreenScrollView";
import { TABLE } from "../database/events";
import { listUnfinishedTasks } from "../database/planner/plannerRepository";
import { applyEnergyRule } from "../domain/planner/energyRule";
import { useQuery } from "../hooks/data/useQuery";
import { useToday } from "../stores/clockStore";
import { useSettingsStore } from "../stores/settingsStore";

const TABLES = [TABLE.items];

export default function FocusScreen({ navigation }) {
  const query = useQuery(listUnfinishedTasks, TABLES);
  const today = useToday();
  const energyLevel = useSettingsStore((settings) => settings.energyLevel);
  const [skippedIds, setSkippedIds] = useState([]);
  const tasks = query.data ?? [];
  const remainingTasks = tasks.filter((task) => !skippedIds.includes(task.id));
  const [focusedTask] = applyEnergyRule(
    remainingTasks,
    energyLevel,
    today,
  ).visibleTasks;
  const hasSkippedTasks = remainingTasks.length < tasks.length;

  return (
    <Screen title="Just one thing">
      <ScreenScrollView>
        <QueryErrorBanner queries={[query]} />
        {focusedTask && (
          <FocusedTask
            task={focusedTask}
            onSkip={() => setSkippedIds([...skippedIds, focusedTask.id])}
          />
        )}
        {query.data && !focusedTask && (
          <EmptyState
            title={
              hasSkippedTasks
                ? "None of those, then."
                : "That’s enough for now."
            }
            message={
              hasSkippedTasks
                ? "That’s fine. They stay in Planner."
                : "Nothing else fits your energy right now."
            }
          >
            <Button
              label="Back to Planner"
              onPress={() => navigation.goBack()}
            />
            {hasSkippedTasks && (
              <Button
                label="Look again"
                variant="secondary"
                onPress={() => setSkippedIds([])}
              />
            )}
          </EmptyState>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
