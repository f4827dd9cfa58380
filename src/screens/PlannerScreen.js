import { useFocusEffect, useScrollToTop } from "@react-navigation/native";
import { useCallback, useMemo, useRef, useState } from "react";
import QueryErrorBanner from "../components/feedback/QueryErrorBanner";
import PlannerRow from "../components/planner/PlannerRow";
import ReminderPrompts from "../components/planner/ReminderPrompts";
import Screen from "../components/screen/Screen";
import ScreenList from "../components/screen/ScreenList";
import { hasReminder } from "../domain/reminders/reminders";
import { useFocusTimer } from "../hooks/focus/useFocusTimer";
import { useAgenda } from "../hooks/planner/useAgenda";
import { useCalendarEvents } from "../hooks/planner/useCalendarEvents";
import { usePlannerRows } from "../hooks/planner/usePlannerRows";
import { useTaskSuggestions } from "../hooks/planner/useTaskSuggestions";
import { useReminderQuestion } from "../hooks/reminders/useReminderQuestion";
import { useSettingsStore } from "../stores/settingsStore";

// FlashList renders every pooled row again when the data changes. With fewer than
// three, scrolling mounts rows instead of reusing them.
const MAX_POOLED_ROW_COUNT = 3;

function PlannerList() {
  const energyLevel = useSettingsStore((settings) => settings.energyLevel);
  const { events, status, retry } = useCalendarEvents();
  const { agenda, query } = useAgenda(events, energyLevel);
  const suggestionQuery = useTaskSuggestions();
  const { timer, query: timerQuery } = useFocusTimer();
  const {
    rows: agendaRows,
    toggleSection,
    loadMore,
    query: finishedQuery,
  } = usePlannerRows({
    agenda,
    taskSuggestions: suggestionQuery.data,
    timer,
    energyLevel,
  });
  const [hasAddedReminder, setHasAddedReminder] = useState(false);
  const reminderQuestion = useReminderQuestion();
  const { askAbout } = reminderQuestion;
  const handleAdded = useCallback(
    (items) => {
      setHasAddedReminder(items.some(hasReminder));
      askAbout(items);
    },
    [askAbout],
  );
  // On blur, an empty list clears the permission request of the last addition.
  useFocusEffect(useCallback(() => () => handleAdded([]), [handleAdded]));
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
        onAdded={handleAdded}
      />
    ),
    [toggleSection, retry, handleAdded],
  );

  return (
    <>
      <QueryErrorBanner
        queries={[query, finishedQuery, suggestionQuery, timerQuery]}
      />
      <ReminderPrompts
        question={reminderQuestion}
        hasAddedReminder={hasAddedReminder}
        hasUpcomingReminder={agenda?.hasUpcomingReminder}
      />
      <ScreenList
        ref={listRef}
        rows={rows}
        renderRow={renderRow}
        contentKey={energyLevel}
        maxItemsInRecyclePool={MAX_POOLED_ROW_COUNT}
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
