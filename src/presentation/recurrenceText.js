import { parseDateKey, toDateKey } from "../domain/dates";
import {
  getCompletedDay,
  getDayOfMonth,
  isBeforeDayStart,
  LAST_POSITION,
  listWeekdays,
} from "../domain/planner/recurrence";

const UNIT_NAMES = {
  daily: "day",
  weekly: "week",
  monthly: "month",
  yearly: "year",
};
const WEEK_NAMES = {
  1: "first",
  2: "second",
  3: "third",
  4: "fourth",
  [LAST_POSITION]: "last",
};
const ORDINAL_SUFFIXES = {
  1: "st",
  2: "nd",
  3: "rd",
  21: "st",
  22: "nd",
  23: "rd",
  31: "st",
};
// A year that starts on a Sunday and has a 29 February, for naming weekdays and dates.
const REFERENCE_YEAR = 2012;

/** `weekday` is a `Date#getDay` index. */
export function formatWeekdayName(weekday, dateFormat) {
  return dateFormat.formatWeekday(new Date(REFERENCE_YEAR, 0, 1 + weekday));
}

/** "Every week", "Every 3 days". */
export function describeInterval({ frequency, interval = 1 }) {
  const unit = UNIT_NAMES[frequency];
  return interval === 1 ? `Every ${unit}` : `Every ${interval} ${unit}s`;
}

/** "the 31st", "the last day", "the second Tuesday". */
export function describeMonthPosition(recurrence, dateFormat) {
  if (recurrence.weekOfMonth)
    return `the ${WEEK_NAMES[recurrence.weekOfMonth]} ${describeWeekdays(recurrence, dateFormat)}`;
  const day = getDayOfMonth(recurrence);
  return day === LAST_POSITION
    ? "the last day"
    : `the ${day}${ORDINAL_SUFFIXES[day] ?? "th"}`;
}

function describeWeekdays(recurrence, dateFormat) {
  const names = listWeekdays(recurrence).map((weekday) =>
    formatWeekdayName(weekday, dateFormat),
  );
  return names.length === 1
    ? names[0]
    : `${names.slice(0, -1).join(", ")} and ${names.at(-1)}`;
}

function describeDayOfYear(recurrence, dateFormat) {
  const month = recurrence.anchorDate.slice(5, 7);
  const dateKey = `${REFERENCE_YEAR}-${month}-${getDayOfMonth(recurrence)}`;
  return dateFormat.formatDate(dateKey, dateKey);
}

/** "Every Monday", "Every 2 weeks on Tuesday and Thursday", "Monthly on the 31st". */
export function describeRecurrence(recurrence, dateFormat) {
  const { frequency, interval = 1 } = recurrence;
  if (frequency === "weekdays") return "Every weekday";
  const intervalText = describeInterval(recurrence);
  if (frequency === "daily") return intervalText;
  if (frequency === "yearly")
    return `${intervalText} on ${describeDayOfYear(recurrence, dateFormat)}`;
  if (frequency === "monthly")
    return `${interval === 1 ? "Monthly" : intervalText} on ${describeMonthPosition(recurrence, dateFormat)}`;
  const weekdayText = describeWeekdays(recurrence, dateFormat);
  return interval === 1
    ? `Every ${weekdayText}`
    : `${intervalText} on ${weekdayText}`;
}

/** "Done for Monday" if a recurring `task` is completed shortly after midnight, otherwise null. */
export function describeLateCompletion(task, completedAt, dateFormat) {
  if (!task.recurrence || !isBeforeDayStart(completedAt)) return null;
  const day = parseDateKey(getCompletedDay(task, completedAt));
  return `Done for ${dateFormat.formatWeekday(day)}`;
}

/**
 * "For Tuesday" if `task` is a due occurrence that was created today before the day's
 * start hour, and otherwise null. The user has just completed the previous day's
 * occurrence, and the new row would look like the same one.
 */
export function describeOccurrenceDay(task, today, dateFormat) {
  const isReplacement =
    task.recurrence &&
    task.dueDate <= today &&
    isBeforeDayStart(task.createdAt) &&
    toDateKey(task.createdAt) === today;
  return isReplacement
    ? `For ${dateFormat.formatWeekday(parseDateKey(today))}`
    : null;
}

/** The wording of a recurring `task`, after its `describeOccurrenceDay`. */
export function describeOccurrence(task, today, dateFormat) {
  return [
    describeOccurrenceDay(task, today, dateFormat),
    describeRecurrence(task.recurrence, dateFormat),
  ]
    .filter(Boolean)
    .join(" · ");
}
