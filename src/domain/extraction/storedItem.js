import { toDateKey, toLocalInstant } from "../dates";
import { getDefaultTimeRange } from "../item/itemRules";
import { applyReminderDefault } from "../reminders/reminderDefault";
import { NO_REMINDER } from "../reminders/reminders";
import { describeAsItem } from "./itemExtraction";

function describeStoredEvent(text, { writtenAt, now, locale }) {
  const event = describeAsItem(text, "event", writtenAt, locale);
  const isElapsedDefault =
    event.start <= now && event.start === getDefaultTimeRange(writtenAt).start;
  return isElapsedDefault || toDateKey(event.start) < toDateKey(now)
    ? { ...event, ...getDefaultTimeRange(now) }
    : event;
}

function describeStoredTask(text, { writtenAt, now, locale }) {
  const task = describeAsItem(text, "task", writtenAt, locale);
  if (task.recurrence) return describeAsItem(text, "task", now, locale);
  if (task.dueDate === null) return task;
  if (task.dueDate < toDateKey(now))
    return { ...task, ...NO_REMINDER, dueDate: null, dueTime: null };
  const hasElapsedReminder =
    task.reminderTime && toLocalInstant(task.dueDate, task.reminderTime) <= now;
  return hasElapsedReminder ? { ...task, ...NO_REMINDER } : task;
}

/**
 * `describeAsItem` for the text of a note. `context` is `{ writtenAt, now, locale, timedReminders }`:
 * "tomorrow" counts from `writtenAt`, and a day before `now` is left out.
 */
export function describeStoredItem(text, kind, context) {
  const item =
    kind === "task"
      ? describeStoredTask(text, context)
      : describeStoredEvent(text, context);
  return applyReminderDefault(item, context);
}
