import { addDaysToKey, parseDateKey, toDateKey } from "../dates";
import {
  applyEnergyRule,
  compareTasks,
  getDayProgress,
  isOverdue,
  isSnoozed,
  isTodayCandidate,
} from "./energyRule";

export const UPCOMING_DAY_COUNT = 14;

/** Today and each upcoming day, as `{ dateKey, start, end }` in local time. */
export function listAgendaDays(today) {
  return Array.from({ length: UPCOMING_DAY_COUNT + 1 }, (_, dayOffset) => {
    const dateKey = addDaysToKey(today, dayOffset);
    return {
      dateKey,
      start: parseDateKey(dateKey).getTime(),
      end: parseDateKey(addDaysToKey(dateKey, 1)).getTime(),
    };
  });
}

/** The day on which a task that is not in Today is planned. */
function getPlannedDate(task, today) {
  return isSnoozed(task, today) ? task.snoozedUntil : task.dueDate;
}

/** `event` as it appears on `day`. A multi-day event has one occurrence a day. */
function createOccurrence(event, day) {
  const isAllDay =
    event.isAllDay || (event.start <= day.start && event.end >= day.end);
  return {
    key: `${event.id}/${event.start}/${day.dateKey}`,
    event,
    isAllDay,
    isContinuation: event.start < day.start,
  };
}

function listOccurrences(sortedEvents, day) {
  const occurrences = sortedEvents
    .filter(
      ({ start, end }) =>
        start < day.end && (end > day.start || start === day.start),
    )
    .map((event) => createOccurrence(event, day));
  return [
    ...occurrences.filter((occurrence) => occurrence.isAllDay),
    ...occurrences.filter((occurrence) => !occurrence.isAllDay),
  ];
}

/** Drops the calendar's copies of the app's own events, and ended events. */
function mergeEvents(ownEvents, calendarEvents, now) {
  const ownIds = new Set(ownEvents.map((event) => event.id));
  const otherEvents = calendarEvents
    .filter((event) => event.end > now && !ownIds.has(event.itemId))
    .map((event) => ({ ...event, isFromCalendar: true }));
  return [...ownEvents, ...otherEvents].sort(
    (left, right) => left.start - right.start,
  );
}

/**
 * Places each of `tasks` (not done) and `events` (not ended) in exactly one of:
 * visible today, hidden by the energy rule, `upcomingDays` and `laterItems`.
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
  const laterTasks = [];
  for (const task of tasks) {
    if (isTodayCandidate(task, today)) continue;
    (tasksByDate.get(getPlannedDate(task, today)) ?? laterTasks).push(task);
  }

  const currentEvents = events.filter((event) => event.end > now);
  const windowEvents = mergeEvents(currentEvents, calendarEvents, now).filter(
    (event) => event.start < windowEnd,
  );
  const upcomingDays = days
    .map((day) => ({
      dateKey: day.dateKey,
      occurrences: listOccurrences(windowEvents, day),
      tasks: tasksByDate
        .get(day.dateKey)
        .sort((left, right) => compareTasks(left, right, today)),
    }))
    .filter((day) => day.occurrences.length + day.tasks.length > 0);

  return {
    ...getDayProgress(doneTasks, energyLevel, today),
    visibleTasks,
    hiddenTasks,
    upcomingDays,
    laterItems: [
      ...laterTasks,
      ...currentEvents.filter((event) => event.start >= windowEnd),
    ],
    nextEvent:
      windowEvents.find((event) => !event.isAllDay && event.start > now) ??
      null,
    hiddenDueCount: hiddenTasks.filter(
      (task) => task.dueDate !== null && task.dueDate <= today,
    ).length,
    overdueTasks: [...visibleTasks, ...hiddenTasks].filter((task) =>
      isOverdue(task, today),
    ),
  };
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
