import {
  selectNextTimedItems,
  sortByPlannedDate,
} from "../domain/planner/agenda";
import { describeCountdown, describeDayHeading } from "./agendaText";
import { formatCount } from "./formatCount";
import { createGroupRows, createLabelRow } from "./listRows";
import { describeSuggestionCount } from "./newTaskText";

const MIN_OVERDUE_COUNT_FOR_RESCHEDULING = 3;
const MAX_LEVEL_WITH_COLLAPSED_UPCOMING = 2;
const SECTION_ICONS = {
  suggestions: "inbox",
  upcoming: "calendar",
  later: "fast-forward",
  done: "check",
};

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
  icon: SECTION_ICONS[section],
  isExpanded,
});

function createAgendaEntryRow(
  agendaEntry,
  { nextAgendaEntry, failedItemIds },
  now,
) {
  return {
    type: agendaEntry.item.kind === "task" ? "timedTask" : "event",
    key: agendaEntry.key,
    agendaEntry,
    countdown: agendaEntry.isContinuation
      ? null
      : describeCountdown(agendaEntry, agendaEntry === nextAgendaEntry, now),
    hasFailedWrite: failedItemIds.includes(agendaEntry.item.id),
  };
}

function createTimedToggleRow(collapsedItems, isExpanded, now) {
  const missedCount = collapsedItems.filter(({ end }) => end <= now).length;
  return createRow("linkToggle", {
    key: "timed",
    section: "timed",
    label: isExpanded ? "Show fewer" : `Show ${collapsedItems.length} more`,
    notice:
      missedCount > 0 && !isExpanded
        ? `${formatCount(missedCount, "task is", "tasks are")} from earlier today.`
        : null,
  });
}

function buildTimedRows(agenda, { expanded, now, dateFormat }) {
  const { timedItems } = agenda;
  if (timedItems.length === 0) return [];
  const nextItems = selectNextTimedItems(timedItems, now);
  const collapsedItems = timedItems.filter((item) => !nextItems.includes(item));
  return [
    createLabelRow("timed", `At a time · ${dateFormat.formatShortDate(now)}`),
    ...createGroupRows(
      expanded.timed ? timedItems : nextItems,
      (agendaEntry) => ({
        ...createAgendaEntryRow(agendaEntry, agenda, now),
        isToday: true,
      }),
    ),
    ...(collapsedItems.length > 0
      ? [createTimedToggleRow(collapsedItems, expanded.timed, now)]
      : []),
  ];
}

function buildHiddenRows(
  { hiddenTasks, hiddenDueCount, isEnoughForToday },
  isExpanded,
) {
  if (hiddenTasks.length === 0) return [];
  const dueNotice =
    hiddenDueCount > 0
      ? `${formatCount(hiddenDueCount, "hidden task is", "hidden tasks are")} due today or earlier.`
      : null;
  return [
    createRow("linkToggle", {
      key: "hidden",
      section: "hidden",
      label: isExpanded ? "Hide again" : `Show hidden (${hiddenTasks.length})`,
      notice: isEnoughForToday ? null : dueNotice,
    }),
    ...(isExpanded ? createGroupRows(hiddenTasks, createTodayTaskRow) : []),
  ];
}

/** `taskSuggestions` is the result of `loadTaskSuggestions`, or undefined while loading. */
function buildSuggestionRows(taskSuggestions, isExpanded) {
  if (!taskSuggestions?.noteCount) return [];
  const { suggestions, noteCount, remainingCount } = taskSuggestions;
  const toggleRow = createToggleRow(
    "suggestions",
    describeSuggestionCount(noteCount),
    isExpanded,
  );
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

/** The message below the Today label, as a list of at most one row. */
function buildTodayMessageRows(agenda) {
  const {
    timedItems,
    visibleTasks,
    hiddenTasks,
    doneTodayCount,
    hasCompletedToday,
  } = agenda;
  if (agenda.isEnoughForToday) return [createRow("enough", { doneTodayCount })];
  if (visibleTasks.length > 0) return [];
  if (hiddenTasks.length > 0) return [createRow("allHidden")];
  if (timedItems.some(({ item }) => item.kind === "task")) return [];
  return [createRow("noTasks", { hasCompletedToday })];
}

function buildTodayRows(agenda, { expanded, taskSuggestions, timer }) {
  const {
    timedItems,
    visibleTasks,
    hiddenTasks,
    overdueTasks,
    upcomingDays,
    laterItems,
  } = agenda;
  // The suggestions come before an empty state, whose illustration would push them off
  // a small screen.
  const suggestionRows = buildSuggestionRows(
    taskSuggestions,
    expanded.suggestions,
  );
  const todayItemCount =
    timedItems.length + visibleTasks.length + hiddenTasks.length;
  if (todayItemCount === 0 && !timer) {
    if (agenda.hasCompletedToday)
      return [...suggestionRows, createRow("allDone")];
    if (upcomingDays.length + laterItems.length === 0)
      return [...suggestionRows, createRow("empty")];
  }
  const canReschedule =
    overdueTasks.length >= MIN_OVERDUE_COUNT_FOR_RESCHEDULING;
  return [
    ...(canReschedule
      ? [createRow("overdueOffer", { tasks: overdueTasks })]
      : []),
    visibleTasks.length > 0 || timer
      ? createRow("todayLabel", { timer })
      : createLabelRow("today", "Today"),
    ...buildTodayMessageRows(agenda),
    ...createGroupRows([
      ...visibleTasks.map(createTodayTaskRow),
      createRow("addTask"),
    ]),
    ...buildHiddenRows(agenda, expanded.hidden),
    ...suggestionRows,
  ];
}

function buildUpcomingRows(
  agenda,
  { energyLevel, expanded, now, today, dateFormat },
) {
  const { upcomingDays } = agenda;
  if (upcomingDays.length === 0) return [];
  const isCollapsible = energyLevel <= MAX_LEVEL_WITH_COLLAPSED_UPCOMING;
  const headingRow = isCollapsible
    ? createToggleRow("upcoming", "Upcoming", expanded.upcoming)
    : createLabelRow("upcoming", "Upcoming");
  if (isCollapsible && !expanded.upcoming) return [headingRow];
  return [
    headingRow,
    ...upcomingDays.flatMap(({ dateKey, agendaEntries, tasks }, index) => [
      {
        type: "day",
        key: dateKey,
        title: describeDayHeading(dateKey, today, dateFormat),
        isFirst: index === 0,
      },
      ...createGroupRows([
        ...agendaEntries.map((agendaEntry) =>
          createAgendaEntryRow(agendaEntry, agenda, now),
        ),
        ...tasks.map((task) => ({
          ...createItemRow(task),
          hasDayHeading: true,
        })),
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
    ...buildTimedRows(agenda, context),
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
