import {
  addDaysToKey,
  MINUTE_MS,
  parseDateKey,
  toDateKey,
  toLocalInstant,
} from "../dates";
import { getTaskTime } from "../item/itemRules";
import { getReminderInstant } from "../reminders/reminders";
import {
  applyEnergyRule,
  compareTasks,
  getDayProgress,
  isOverdue,
  isSnoozed,
  isTimedTask,
  isAvailableToday,
} from "./energyRule";

export const UPCOMING_DAY_COUNT = 14;

const NEXT_ITEM_WINDOW_MS = 3 * 60 * MINUTE_MS;
const JUST_STARTED_MS = 5 * MINUTE_MS;
const COLLAPSED_TIMED_ITEM_COUNT = 3;
// A task has no end, so it counts as in progress for this long after its time.
const TIMED_TASK_DURATION_MS = 60 * MINUTE_MS;

/** Today and each upcoming day, as `{ dateKey, start, end }` in local time. */
export function listAgendaDays(today, upcomingDayCount = UPCOMING_DAY_COUNT) {
  return Array.from({ length: upcomingDayCount + 1 }, (_, dayOffset) => {
    const dateKey = addDaysToKey(today, dayOffset);
    return {
      dateKey,
      start: parseDateKey(dateKey).getTime(),
      end: parseDateKey(addDaysToKey(dateKey, 1)).getTime(),
    };
  });
}

/** The day under which the Planner lists `task`. */
export function getPlannedDate(task, today) {
  if (isAvailableToday(task, today)) return today;
  return isSnoozed(task, today) ? task.snoozedUntil : task.dueDate;
}

/** `event` as it appears on `day`. A multi-day event has one entry a day. */
function createEventAgendaEntry(event, day) {
  const isAllDay =
    event.isAllDay || (event.start <= day.start && event.end >= day.end);
  return {
    key: `${event.id}/${event.start}/${day.dateKey}`,
    item: event,
    start: event.start,
    end: event.end,
    isAllDay,
    isContinuation: event.start < day.start,
  };
}

function createTaskAgendaEntry(task, day) {
  const start = toLocalInstant(day.dateKey, getTaskTime(task));
  return {
    key: task.id,
    item: task,
    start,
    end: start + TIMED_TASK_DURATION_MS,
    isAllDay: false,
    isContinuation: false,
  };
}

/** The entries of `events` and `timedTasks` on `day`: all-day ones, then by start. */
function listAgendaEntries({ events, timedTasks }, day, today) {
  const agendaEntries = [
    ...events
      .filter(
        ({ start, end }) =>
          start < day.end && (end > day.start || start === day.start),
      )
      .map((event) => createEventAgendaEntry(event, day)),
    ...timedTasks
      .filter((task) => getPlannedDate(task, today) === day.dateKey)
      .map((task) => createTaskAgendaEntry(task, day)),
  ].sort((left, right) => left.start - right.start);
  return [
    ...agendaEntries.filter((agendaEntry) => agendaEntry.isAllDay),
    ...agendaEntries.filter((agendaEntry) => !agendaEntry.isAllDay),
  ];
}

function findFirstAfter(agendaEntries, instant) {
  return (
    agendaEntries.find(({ isAllDay, start }) => !isAllDay && start > instant) ??
    null
  );
}

/** Drops the calendar's copies of the app's own events, and ended events. */
function mergeEvents(ownEvents, calendarEvents, now) {
  const ownIds = new Set(ownEvents.map((event) => event.id));
  const otherEvents = calendarEvents
    .filter((event) => !ownIds.has(event.itemId))
    .map((event) => ({ ...event, isFromCalendar: true }));
  return [...ownEvents, ...otherEvents].filter((event) => event.end > now);
}

/**
 * Places each of `tasks` (not done) and `events` (not ended) in exactly one of:
 * `timedItems` (today's entries), visible today, hidden by the energy rule, `upcomingDays` and `laterItems`.
 */
export function buildAgenda({
  tasks,
  doneTasks,
  events,
  calendarEvents,
  energyLevel,
  now,
}) {
  const today = toDateKey(now);
  const days = listAgendaDays(today);
  const windowEnd = days.at(-1).end;
  const { visibleTasks, hiddenTasks } = applyEnergyRule(
    tasks,
    energyLevel,
    today,
  );

  const tasksByDate = new Map(days.map(({ dateKey }) => [dateKey, []]));
  const timedTasks = [];
  const laterTasks = [];
  for (const task of tasks) {
    const dayTasks = tasksByDate.get(getPlannedDate(task, today));
    if (!dayTasks) laterTasks.push(task);
    else (isTimedTask(task, today) ? timedTasks : dayTasks).push(task);
  }

  const windowEvents = mergeEvents(events, calendarEvents, now).filter(
    (event) => event.start < windowEnd,
  );
  const listDayAgendaEntries = (day) =>
    listAgendaEntries({ events: windowEvents, timedTasks }, day, today);
  const timedItems = listDayAgendaEntries(days[0]);
  const upcomingDays = days
    .slice(1)
    .map((day) => ({
      dateKey: day.dateKey,
      agendaEntries: listDayAgendaEntries(day),
      tasks: tasksByDate
        .get(day.dateKey)
        .sort((left, right) => compareTasks(left, right, today)),
    }))
    .filter((day) => day.agendaEntries.length + day.tasks.length > 0);

  return {
    ...getDayProgress(doneTasks, energyLevel, today),
    timedItems,
    visibleTasks,
    hiddenTasks,
    upcomingDays,
    laterItems: [
      ...laterTasks,
      ...events.filter((event) => event.start >= windowEnd),
    ],
    nextAgendaEntry: findFirstAfter(
      [...timedItems, ...upcomingDays.flatMap((day) => day.agendaEntries)],
      now,
    ),
    hasUpcomingReminder: [...tasks, ...events].some(
      (item) => getReminderInstant(item, now, today) > now,
    ),
    hiddenDueCount: hiddenTasks.filter(
      (task) => task.dueDate !== null && task.dueDate <= today,
    ).length,
    overdueTasks: [...visibleTasks, ...hiddenTasks].filter((task) =>
      isOverdue(task, today),
    ),
  };
}

/** The entry that has just started or starts first within `NEXT_ITEM_WINDOW_MS`, or null. */
export function findImminentAgendaEntry({
  tasks,
  events,
  calendarEvents,
  now,
}) {
  const today = toDateKey(now);
  const items = {
    events: mergeEvents(events, calendarEvents, now),
    timedTasks: tasks.filter((task) => isTimedTask(task, today)),
  };
  const agendaEntry = findFirstAfter(
    listAgendaDays(today, 1).flatMap((day) =>
      listAgendaEntries(items, day, today),
    ),
    now - JUST_STARTED_MS,
  );
  return agendaEntry && agendaEntry.start <= now + NEXT_ITEM_WINDOW_MS
    ? agendaEntry
    : null;
}

/**
 * The part of `timedItems` that shows while they are collapsed. It starts at the first
 * one in progress, always includes the next to start, and is filled with earlier ones.
 */
export function selectNextTimedItems(timedItems, now) {
  const findIndexAfterNow = (field) => {
    const index = timedItems.findIndex(
      (agendaEntry) => !agendaEntry.isAllDay && agendaEntry[field] > now,
    );
    return index === -1 ? timedItems.length : index;
  };
  const endIndex = Math.max(
    findIndexAfterNow("end") + COLLAPSED_TIMED_ITEM_COUNT,
    findIndexAfterNow("start") + 1,
  );
  return timedItems.slice(0, endIndex).slice(-COLLAPSED_TIMED_ITEM_COUNT);
}

/** Orders tasks and events together, soonest first. */
export function sortByPlannedDate(items, today) {
  return items
    .map((item) => ({
      item,
      instant:
        item.start ?? parseDateKey(getPlannedDate(item, today)).getTime(),
    }))
    .sort((left, right) => left.instant - right.instant)
    .map(({ item }) => item);
}
