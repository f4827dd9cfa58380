import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { subDays } from "date-fns/subDays";
import {
  addDaysToKey,
  MINUTE_MS,
  toDateKey,
  toLocalInstant,
  toTimeKey,
} from "../dates";
import { findOccurrenceFrom } from "../planner/recurrence";

/** iOS keeps at most this many pending notifications. */
export const MAX_REMINDER_COUNT = 64;

/** Occurrences scheduled ahead for a recurring task, so that it reminds while the app is closed. */
const SCHEDULED_OCCURRENCE_COUNT = 7;

const DEFAULT_REMINDER_HOUR = 9;
const DEFAULT_LEAD_MINUTES = [30, 10];

export const NO_REMINDER = { reminderTime: null, reminderLeadMinutes: null };

export function hasReminder(item) {
  const setting =
    item.kind === "task" ? item.reminderTime : item.reminderLeadMinutes;
  return setting !== null && item.status !== "done";
}

/** Returns a date key, or null. A snooze counts up to and including its last day. */
function getTaskDay(task, today) {
  const isSnoozeCurrent =
    task.status === "snoozed" && task.snoozedUntil >= today;
  return isSnoozeCurrent ? task.snoozedUntil : task.dueDate;
}

/** Returns the task's day. For a recurring task, returns its next days from `today`. */
function listTaskDays(task, today) {
  const { recurrence } = task;
  const taskDay = getTaskDay(task, today);
  if (taskDay === null) return [];
  if (!recurrence) return [taskDay];
  const days = [
    taskDay >= today ? taskDay : findOccurrenceFrom(recurrence, today),
  ];
  while (days.length < SCHEDULED_OCCURRENCE_COUNT)
    days.push(findOccurrenceFrom(recurrence, addDaysToKey(days.at(-1), 1)));
  return days;
}

/** Returns when the reminder of `item` fires, in ascending order. Instants can be in the past. */
export function listReminderInstants(item, today) {
  if (!hasReminder(item)) return [];
  if (item.kind === "event")
    return [item.start - item.reminderLeadMinutes * MINUTE_MS];
  return listTaskDays(item, today).map((day) =>
    toLocalInstant(day, item.reminderTime),
  );
}

/** Returns the next instant after `now`, else the elapsed one, or null without a reminder or a day. */
export function getReminderInstant(item, now) {
  const instants = listReminderInstants(item, toDateKey(now));
  return instants.find((instant) => instant > now) ?? instants[0] ?? null;
}

/** Returns the nearest reminders after `now`, as `{ item, fireAt }`. */
export function listUpcomingReminders(items, now) {
  const today = toDateKey(now);
  return items
    .flatMap((item) =>
      listReminderInstants(item, today).map((fireAt) => ({ item, fireAt })),
    )
    .filter(({ fireAt }) => fireAt > now)
    .sort((left, right) => left.fireAt - right.fireAt)
    .slice(0, MAX_REMINDER_COUNT);
}

/** 9:00, or the next full hour once that has passed on `dateKey`. */
function getDefaultReminderTime(dateKey, now) {
  const nextHour =
    dateKey === toDateKey(now) ? new Date(now).getHours() + 1 : 0;
  return nextHour === 24
    ? "23:59"
    : toTimeKey(Math.max(DEFAULT_REMINDER_HOUR, nextHour), 0);
}

/**
 * Returns the changes that add a reminder, after `now` where possible. A task
 * prefers `statedTime`, which can be null, and an undated one becomes due today.
 */
export function getDefaultReminder(item, now, statedTime) {
  if (item.kind === "event") {
    const isUpcoming = (minutes) => item.start - minutes * MINUTE_MS > now;
    return { reminderLeadMinutes: DEFAULT_LEAD_MINUTES.find(isUpcoming) ?? 0 };
  }
  const today = toDateKey(now);
  const taskDay = getTaskDay(item, today);
  // A recurring task whose time has passed today still reminds on its next day.
  const day = item.recurrence ? addDaysToKey(today, 1) : (taskDay ?? today);
  const isStatedTimeUpcoming =
    statedTime !== null && toLocalInstant(day, statedTime) > now;
  return {
    reminderTime: isStatedTimeUpcoming
      ? statedTime
      : getDefaultReminderTime(day, now),
    ...(taskDay === null && { dueDate: today }),
  };
}

/**
 * Returns the changes that move the reminder to the time of day of `date`. For
 * an event, that is the last such time at or before its start.
 */
export function getReminderChanges(item, date) {
  const time = toTimeKey(date.getHours(), date.getMinutes());
  if (item.kind === "task") return { reminderTime: time };
  const sameDayInstant = toLocalInstant(toDateKey(item.start), time);
  const fireAt =
    sameDayInstant <= item.start ? sameDayInstant : subDays(sameDayInstant, 1);
  return { reminderLeadMinutes: differenceInMinutes(item.start, fireAt) };
}
