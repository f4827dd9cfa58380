import { addMonths } from "date-fns/addMonths";
import { differenceInCalendarMonths } from "date-fns/differenceInCalendarMonths";
import { isWeekend } from "date-fns/isWeekend";
import { addDaysToKey, parseDateKey, toDateKey } from "../dates";

// A recurrence is `{ frequency, anchorDate }`. The anchor supplies the weekday or
// the day of the month, so a series on the 31st returns to it after a short month.
export const FREQUENCIES = ["daily", "weekdays", "weekly", "monthly"];

const DAY_START_HOUR = 4;

function isOccurrence({ frequency, anchorDate }, dateKey) {
  const date = parseDateKey(dateKey);
  const anchor = parseDateKey(anchorDate);
  switch (frequency) {
    case "daily":
      return true;
    case "weekdays":
      return !isWeekend(date);
    case "weekly":
      return date.getDay() === anchor.getDay();
    case "monthly":
      // addMonths clamps to the last day of a shorter month.
      return (
        toDateKey(
          addMonths(anchor, differenceInCalendarMonths(date, anchor)),
        ) === dateKey
      );
  }
}

/** The first occurrence on or after `dateKey`. */
export function findOccurrenceFrom(recurrence, dateKey) {
  return isOccurrence(recurrence, dateKey)
    ? dateKey
    : findOccurrenceFrom(recurrence, addDaysToKey(dateKey, 1));
}

/**
 * The due date that follows a task completed at `now`. Missed occurrences are
 * skipped. A time before `DAY_START_HOUR` belongs to the previous day, so that a
 * completion after midnight does not skip the new day's occurrence.
 */
export function getNextDueDate({ recurrence, dueDate }, now) {
  const dayOffset = new Date(now).getHours() < DAY_START_HOUR ? -1 : 0;
  const today = addDaysToKey(toDateKey(now), dayOffset);
  const lastDate = dueDate !== null && dueDate > today ? dueDate : today;
  return findOccurrenceFrom(recurrence, addDaysToKey(lastDate, 1));
}

/** The changes that make `task` repeat at `frequency`, or stop repeating if that is null. */
export function applyFrequency(task, frequency, today) {
  if (frequency === null) return { recurrence: null };
  const recurrence = { frequency, anchorDate: task.dueDate ?? today };
  return task.dueDate === null
    ? { recurrence, dueDate: findOccurrenceFrom(recurrence, today) }
    : { recurrence };
}

/** The changes that give `task` the user's chosen `dueDate`, which its series then follows. */
export function applyDueDate({ recurrence }, dueDate) {
  return recurrence && dueDate !== null
    ? { dueDate, recurrence: { ...recurrence, anchorDate: dueDate } }
    : { dueDate };
}
