import { sortByPlannedDate } from "../domain/planner/agenda";
import { describeCountdown, describeDayHeading } from "./agendaText";
import { formatCount } from "./formatCount";
import { createGroupRows, createLabelRow } from "./listRows";
import { describeSuggestionCount } from "./newTaskText";

const MIN_OVERDUE_COUNT_FOR_RESCHEDULING = 3;

const createRow = (type, fields) => ({ type, key: type, ...fields });
const createItemRow = (item) => ({ type: "item", key: item.id, item });
const createTodayTaskRow = (item) => ({
  type: "todayTask",
  key: item.id,
  item,
});
const createToggleRow = (section, title, isExpanded) => ({
  type: "sectionToggle",
  key: section,
  section,
  title,
  isExpanded,
});

function buildHiddenRows({ hiddenTasks, hiddenDueCount }, isExpanded) {
  if (hiddenTasks.length === 0) return [];
  const dueNotice =
    hiddenDueCount > 0
      ? `${formatCount(hiddenDueCount, "hidden task is", "hidden tasks are")} due today or earlier.`
      : null;
  return [
    createRow("hiddenToggle", {
      count: hiddenTasks.length,
      dueNotice,
      isExpanded,
    }),
    ...(isExpanded ? createGroupRows(hiddenTasks, createTodayTaskRow) : []),
  ];
}

/** `taskSuggestions` is the result of `loadTaskSuggestions`, or undefined while loading. */
function buildSuggestionRows(taskSuggestions, isExpanded) {
  if (!taskSuggestions?.noteCount) return [];
  const { suggestions, noteCount, remainingCount } = taskSuggestions;
  const toggleRow = {
    ...createToggleRow(
      "suggestions",
      describeSuggestionCount(noteCount),
      isExpanded,
    ),
    icon: "inbox",
  };
  if (!isExpanded) return [toggleRow];
  return [
    toggleRow,
    ...createGroupRows(suggestions, (suggestion) => ({
      type: "suggestion",
      key: `suggestion-${suggestion.id}`,
      suggestion,
    })),
    createRow("suggestionFooter", { suggestions, remainingCount }),
  ];
}

function buildTodayRows(agenda, { expanded, today, taskSuggestions }) {
  const { visibleTasks, hiddenTasks, overdueTasks, upcomingDays, laterItems } =
    agenda;
  // They precede an empty state, whose illustration would push them off a small screen.
  const suggestionRows = buildSuggestionRows(
    taskSuggestions,
    expanded.suggestions,
  );
  const taskRows = createGroupRows([
    ...visibleTasks.map(createTodayTaskRow),
    createRow("addTask"),
  ]);
  if (visibleTasks.length + hiddenTasks.length === 0) {
    const hasEventToday = upcomingDays[0]?.dateKey === today;
    if (agenda.hasCompletedToday && !hasEventToday)
      return [...suggestionRows, createRow("allDone")];
    if (upcomingDays.length + laterItems.length === 0)
      return [...suggestionRows, createRow("empty")];
    return [
      createLabelRow("today", "Today"),
      createRow("noTasks", { hasCompletedToday: agenda.hasCompletedToday }),
      ...taskRows,
      ...suggestionRows,
    ];
  }
  const canReschedule =
    overdueTasks.length >= MIN_OVERDUE_COUNT_FOR_RESCHEDULING;
  return [
    ...(canReschedule
      ? [createRow("overdueOffer", { tasks: overdueTasks })]
      : []),
    ...(visibleTasks.length > 0
      ? [createRow("todayLabel")]
      : [createLabelRow("today", "Today"), createRow("allHidden")]),
    ...taskRows,
    ...buildHiddenRows(agenda, expanded.hidden),
    ...suggestionRows,
  ];
}

function buildUpcomingRows(
  { upcomingDays, nextEvent, failedItemIds },
  { now, today, dateFormat },
) {
  if (upcomingDays.length === 0) return [];
  const createOccurrenceRow = (occurrence) => ({
    type: "occurrence",
    key: occurrence.key,
    occurrence,
    countdown: occurrence.isContinuation
      ? null
      : describeCountdown(
          occurrence.event,
          occurrence.event === nextEvent,
          now,
        ),
    hasFailedWrite: failedItemIds.includes(occurrence.event.id),
  });
  return [
    createLabelRow("upcoming", "Upcoming"),
    ...upcomingDays.flatMap(({ dateKey, occurrences, tasks }, index) => [
      {
        type: "day",
        key: dateKey,
        title: describeDayHeading(dateKey, today, dateFormat),
        isFirst: index === 0,
      },
      ...createGroupRows([
        ...occurrences.map(createOccurrenceRow),
        ...tasks.map(createItemRow),
      ]),
    ]),
  ];
}

function buildCollapsibleRows(section, title, isExpanded, getItems) {
  const toggleRow = createToggleRow(section, title, isExpanded);
  return isExpanded
    ? [toggleRow, ...createGroupRows(getItems(), createItemRow)]
    : [toggleRow];
}

/** Flattens `agenda` and `context.finishedItems` into the Planner's rows. */
export function buildPlannerRows(agenda, context) {
  const { finishedItems, expanded, today } = context;
  const { laterItems } = agenda;
  const rows = [
    ...buildTodayRows(agenda, context),
    ...buildUpcomingRows(agenda, context),
  ];
  // The two queries finish one after the other, so an item can briefly be in both.
  const listOnlyFinishedItems = () => {
    const shownKeys = new Set(rows.map((row) => row.key));
    return finishedItems.filter((item) => !shownKeys.has(item.id));
  };
  if (laterItems.length > 0) {
    const title = `Later (${laterItems.length})`;
    rows.push(
      ...buildCollapsibleRows("later", title, expanded.later, () =>
        sortByPlannedDate(laterItems, today),
      ),
    );
  }
  if (finishedItems.length > 0) {
    rows.push(
      ...buildCollapsibleRows(
        "done",
        "Done and past",
        expanded.done,
        listOnlyFinishedItems,
      ),
    );
  }
  return rows;
}
