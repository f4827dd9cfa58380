import { NO_REMINDER } from "../reminders/reminders";
import { getTaskTime } from "./itemRules";

/**
 * Returns the changes that move `task` to `time`, which is "HH:mm" or null. An
 * existing reminder moves with it, and an undated task becomes due `today`.
 */
export function applyTaskTime(task, time, today) {
  if (time === null) return { dueTime: null, reminderTime: null };
  return {
    dueTime: time,
    ...(task.reminderTime !== null && { reminderTime: time }),
    ...(task.dueDate === null && { dueDate: today }),
  };
}

/** Returns the changes that remove the reminder of `task` and keep its time. */
export function applyReminderRemoval(task) {
  return { ...NO_REMINDER, dueTime: getTaskTime(task) };
}

/** Returns `item` without its `dueTime` and `reminderTime` if its `dueDate` is null. */
export function omitUndatedTime(item) {
  return item.dueDate === null
    ? { ...item, ...applyTaskTime(item, null) }
    : item;
}
