import { addDaysToKey, MINUTE_MS, toDateKey } from "../dates";
import { findOccurrenceFrom, getNextDueDate } from "../planner/recurrence";

export const SNOOZE_MINUTES = 15;
export const SNOOZE_MS = SNOOZE_MINUTES * MINUTE_MS;

/** Whether completing `task` at `now` would also complete an occurrence after that of `reminderAt`. */
export function isStaleCompletion(task, reminderAt, now) {
  if (!task.recurrence) return false;
  const followingDate = findOccurrenceFrom(
    task.recurrence,
    addDaysToKey(toDateKey(reminderAt), 1),
  );
  return getNextDueDate(task, now) > followingDate;
}
