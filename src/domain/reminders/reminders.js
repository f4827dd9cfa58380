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

/** Returns the first reminder of `item` on or after the day `dateKey`, else its elapsed one, or null. */
function findReminderFrom(item, dateKey) {
  if (!hasReminder(item)) return null;
  if (item.kind === "event")
    return item.start - item.reminderLeadMinutes * MINUTE_MS;
  const taskDay = getTaskDay(item, dateKey);
  if (taskDay === null) return null;
  const day =
    item.recurrence && taskDay < dateKey
      ? findOccurrenceFrom(item.recurrence, dateKey)
      : taskDay;
  return toLocalInstant(day, item.reminderTime);
}

export function hasReminderAt(item, instant) {
  return findReminderFrom(item, toDateKey(instant)) === instant;
}

/** Returns the next instant after `now`, else the elapsed one, or null without a reminder or a day. */
export function getReminderInstant(item, now, today = toDateKey(now)) {
  const instant = findReminderFrom(item, today);
  return item.recurrence && instant !== null && instant <= now
    ? findReminderFrom(item, addDaysToKey(today, 1))
    : instant;
}

const compareFireTimes = (left, right) => left.fireAt - right.fireAt;

/**
 * Returns the nearest `limit` reminders after `now`, as `{ item, fireAt }`. The queue
 * holds one entry per item, and a series advances only when its entry is taken.
 */
export function listUpcomingReminders(items, now, limit) {
  const today = toDateKey(now);
  const queue = items
    .map((item) => ({ item, fireAt: getReminderInstant(item, now, today) }))
    .filter(({ fireAt }) => fireAt > now)
    .sort(compareFireTimes)
    .slice(0, limit);
  const reminders = [];
  while (queue.length > 0 && reminders.length < limit) {
    const { item, fireAt } = queue.shift();
    reminders.push({ item, fireAt });
    const nextFireAt = getReminderInstant(item, fireAt);
    if (nextFireAt <= fireAt) continue;
    const index = queue.findIndex((entry) => entry.fireAt > nextFireAt);
    queue.splice(index === -1 ? queue.length : index, 0, {
      item,
      fireAt: nextFireAt,
    });
  }
  return reminders;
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
 * prefers `statedTime`, which can be null, and then its `dueTime`. An undated or
 * overdue one becomes due today.
 */
export function getDefaultReminder(item, now, statedTime) {
  if (item.kind === "event") {
    const isUpcoming = (minutes) => item.start - minutes * MINUTE_MS > now;
    return { reminderLeadMinutes: DEFAULT_LEAD_MINUTES.find(isUpcoming) ?? 0 };
  }
  const today = toDateKey(now);
  const taskDay = getTaskDay(item, today);
  const needsNewDate = taskDay === null || taskDay < today;
  const day = needsNewDate ? today : taskDay;
  const time = statedTime ?? item.dueTime ?? null;
  // A series keeps its own time even if that has passed today, because every later occurrence uses it.
  const isTimeUsable =
    time !== null && (item.recurrence || toLocalInstant(day, time) > now);
  return {
    reminderTime: isTimeUsable ? time : getDefaultReminderTime(day, now),
    ...(needsNewDate && { dueDate: today }),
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
