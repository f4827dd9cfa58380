import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { parseISO } from "date-fns/parseISO";
import { subDays } from "date-fns/subDays";
import { toDateKey } from "./dates";

/** iOS keeps at most this many pending notifications. */
export const MAX_REMINDER_COUNT = 64;

const DEFAULT_REMINDER_TIME = "09:00";
const DEFAULT_LEAD_MINUTES = 30;
const MINUTE_MS = 60000;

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

export function toLocalInstant(dateKey, time) {
  return parseISO(`${dateKey}T${time}`).getTime();
}

/** Returns when the reminder of `item` fires, or null without a reminder or a day. */
export function getReminderInstant(item, today) {
  if (!hasReminder(item)) return null;
  if (item.kind === "event")
    return item.start - item.reminderLeadMinutes * MINUTE_MS;
  const day = getTaskDay(item, today);
  return day === null ? null : toLocalInstant(day, item.reminderTime);
}

/** Returns the nearest reminders after `now`, as `{ item, fireAt }`. */
export function listUpcomingReminders(items, now) {
  const today = toDateKey(now);
  return items
    .map((item) => ({ item, fireAt: getReminderInstant(item, today) }))
    .filter(({ fireAt }) => fireAt !== null && fireAt > now)
    .sort((left, right) => left.fireAt - right.fireAt)
    .slice(0, MAX_REMINDER_COUNT);
}

/** Returns the changes that add a reminder. An undated task becomes due `today`. */
export function getDefaultReminder(item, today) {
  if (item.kind === "event")
    return { reminderLeadMinutes: DEFAULT_LEAD_MINUTES };
  const isUndated = getTaskDay(item, today) === null;
  return {
    reminderTime: DEFAULT_REMINDER_TIME,
    ...(isUndated && { dueDate: today }),
  };
}

/**
 * Returns the changes that move the reminder to the time of day of `date`. For
 * an event, that is the last such time at or before its start.
 */
export function getReminderChanges(item, date) {
  const time = [date.getHours(), date.getMinutes()]
    .map((part) => String(part).padStart(2, "0"))
    .join(":");
  if (item.kind === "task") return { reminderTime: time };
  const sameDayInstant = toLocalInstant(toDateKey(item.start), time);
  const fireAt =
    sameDayInstant <= item.start ? sameDayInstant : subDays(sameDayInstant, 1);
  return { reminderLeadMinutes: differenceInMinutes(item.start, fireAt) };
}
