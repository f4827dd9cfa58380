import { addDays } from "date-fns/addDays";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { differenceInCalendarMonths } from "date-fns/differenceInCalendarMonths";
import { getDaysInMonth } from "date-fns/getDaysInMonth";
import { addDaysToKey, parseDateKey, toDateKey } from "../dates";

// A recurrence is `{ frequency, anchorDate }`, with these optional fields:
// - `interval`: the number of days, weeks, months or years between occurrences.
// - `weekdays`: the `Date#getDay` indexes of a weekly series. A week starts on Monday.
// - `dayOfMonth`: 1 to 31 or `LAST_POSITION`, clamped to the length of each month.
// - `weekOfMonth`: 1 to 4 or `LAST_POSITION`, for "the second Tuesday".
// Intervals count from the anchor, which also supplies an omitted weekday or day
// of the month, so a series on the 31st returns to it after a short month.
export const FREQUENCIES = ["daily", "weekdays", "weekly", "monthly", "yearly"];
export const MAX_INTERVAL = 365;
export const LAST_POSITION = -1;
export const WORKING_WEEKDAYS = [1, 2, 3, 4, 5];

const DAY_START_HOUR = 4;

const getModulus = (value, divisor) => ((value % divisor) + divisor) % divisor;
const getDaysFromMonday = (weekday) => getModulus(weekday - 1, 7);

/** The `Date#getDay` indexes on which a weekly `recurrence` occurs, Monday first. */
export function listWeekdays({ frequency, anchorDate, weekdays }) {
  if (frequency === "weekdays") return WORKING_WEEKDAYS;
  return [...new Set(weekdays ?? [parseDateKey(anchorDate).getDay()])].sort(
    (left, right) => getDaysFromMonday(left) - getDaysFromMonday(right),
  );
}

export function getDayOfMonth({ anchorDate, dayOfMonth }) {
  return dayOfMonth ?? parseDateKey(anchorDate).getDate();
}

/** The first date on or after `date` that is a multiple of `dayCount` days from `origin`. */
function alignDate(date, origin, dayCount) {
  const offset = differenceInCalendarDays(origin, date);
  return addDays(date, getModulus(offset, dayCount));
}

function findWeeklyOccurrence(recurrence, anchor, date, weekCount) {
  const monday = addDays(anchor, -getDaysFromMonday(anchor.getDay()));
  const dates = listWeekdays(recurrence).map((weekday) =>
    alignDate(date, addDays(monday, getDaysFromMonday(weekday)), weekCount * 7),
  );
  return new Date(Math.min(...dates));
}

/** The day on which `recurrence` occurs in the month that starts at `monthStart`. */
function getDayInMonth(recurrence, monthStart) {
  const dayCount = getDaysInMonth(monthStart);
  if (!recurrence.weekOfMonth) {
    const day = getDayOfMonth(recurrence);
    return day === LAST_POSITION ? dayCount : Math.min(day, dayCount);
  }
  const [weekday] = listWeekdays(recurrence);
  const firstDay = 1 + getModulus(weekday - monthStart.getDay(), 7);
  const weekCount =
    recurrence.weekOfMonth === LAST_POSITION
      ? Math.floor((dayCount - firstDay) / 7)
      : recurrence.weekOfMonth - 1;
  return firstDay + weekCount * 7;
}

function findMonthlyOccurrence(recurrence, anchor, date, monthCount) {
  function getOccurrence(monthOffset) {
    const year = date.getFullYear();
    const month = date.getMonth() + monthOffset;
    const day = getDayInMonth(recurrence, new Date(year, month, 1));
    return new Date(year, month, day);
  }
  const offset = getModulus(
    differenceInCalendarMonths(anchor, date),
    monthCount,
  );
  const occurrence = getOccurrence(offset);
  return occurrence >= date ? occurrence : getOccurrence(offset + monthCount);
}

/** The first occurrence on or after `dateKey`. */
export function findOccurrenceFrom(recurrence, dateKey) {
  const { frequency, anchorDate, interval = 1 } = recurrence;
  const anchor = parseDateKey(anchorDate);
  const date = parseDateKey(dateKey);
  if (frequency === "daily")
    return toDateKey(alignDate(date, anchor, interval));
  if (frequency === "weekly" || frequency === "weekdays")
    return toDateKey(findWeeklyOccurrence(recurrence, anchor, date, interval));
  const monthCount = frequency === "yearly" ? interval * 12 : interval;
  return toDateKey(findMonthlyOccurrence(recurrence, anchor, date, monthCount));
}

/**
 * The recurrence for `pattern`, a recurrence without an anchor. It is anchored at its
 * first occurrence on or after `startDate`, and omits what the anchor implies.
 */
export function createRecurrence({ interval = 1, ...pattern }, startDate) {
  const { frequency, dayOfMonth, weekOfMonth } = pattern;
  const series = { ...pattern, anchorDate: startDate };
  const anchorDate = findOccurrenceFrom(series, startDate);
  const weekdays = frequency === "weekly" ? listWeekdays(series) : [];
  if (interval === 1 && weekdays.join() === WORKING_WEEKDAYS.join())
    return { frequency: "weekdays", anchorDate };
  const isDayImplied =
    !dayOfMonth || dayOfMonth === parseDateKey(anchorDate).getDate();
  return {
    frequency,
    anchorDate,
    ...(interval > 1 && { interval }),
    ...(weekdays.length > 1 && { weekdays }),
    ...(!isDayImplied && { dayOfMonth }),
    ...(weekOfMonth && { weekOfMonth }),
  };
}

/** The `{ dayOfMonth }` and `{ weekOfMonth }` values with which a monthly series includes `dateKey`. */
export function listMonthPositions(dateKey) {
  const date = parseDateKey(dateKey);
  const day = date.getDate();
  const remainingDayCount = getDaysInMonth(date) - day;
  return [
    { dayOfMonth: day },
    remainingDayCount === 0 && { dayOfMonth: LAST_POSITION },
    day <= 28 && { weekOfMonth: Math.ceil(day / 7) },
    remainingDayCount < 7 && { weekOfMonth: LAST_POSITION },
  ].filter(Boolean);
}

/** Whether `instant` is after midnight but still belongs to the previous day. */
export function isBeforeDayStart(instant) {
  return new Date(instant).getHours() < DAY_START_HOUR;
}

/** The day that a completion of a recurring task at `now` counts for. */
export function getCompletedDay({ dueDate }, now) {
  const today = addDaysToKey(toDateKey(now), isBeforeDayStart(now) ? -1 : 0);
  return dueDate !== null && dueDate > today ? dueDate : today;
}

/**
 * The due date that follows a task completed at `now`. Missed occurrences are
 * skipped. A time before `DAY_START_HOUR` belongs to the previous day, so that a
 * completion after midnight does not skip the new day's occurrence.
 */
export function getNextDueDate(task, now) {
  const firstDate = addDaysToKey(getCompletedDay(task, now), 1);
  return findOccurrenceFrom(task.recurrence, firstDate);
}

/** `recurrence` anchored at `anchorDate`. It keeps its interval, its `weekdays` and its kind of month position. */
function moveRecurrence(
  { dayOfMonth, weekOfMonth, ...recurrence },
  anchorDate,
) {
  const positions = listMonthPositions(anchorDate);
  const weekPositions = positions.filter((position) => position.weekOfMonth);
  const movedPosition = weekOfMonth
    ? weekPositions.at(weekOfMonth === LAST_POSITION ? -1 : 0)
    : dayOfMonth === LAST_POSITION &&
      positions.find((position) => position.dayOfMonth === LAST_POSITION);
  return { ...recurrence, ...movedPosition, anchorDate };
}

/** The changes that give `task` the user's chosen `dueDate`, which its series then follows. */
export function applyDueDate(task, dueDate) {
  return task.recurrence && dueDate !== null && dueDate !== task.dueDate
    ? { dueDate, recurrence: moveRecurrence(task.recurrence, dueDate) }
    : { dueDate };
}
