import { isEqualData } from "../../utils/isEqualData";
import { addDaysToKey, parseDateKey } from "../dates";
import {
  createRecurrence,
  findOccurrenceFrom,
  getDayOfMonth,
  getNextDueDate,
  LAST_POSITION,
  listMonthPositions,
  listWeekdays,
} from "./recurrence";

// The values of the Repeat sheet are `{ frequency, interval, weekdays, monthPosition }`.
// They hold a choice for every frequency, so that switching between them loses none.

const PREVIEW_DATE_COUNT = 3;

const getStartDate = (task, today) => task.dueDate ?? today;

function getMonthPosition(recurrence) {
  return recurrence.weekOfMonth
    ? { weekOfMonth: recurrence.weekOfMonth }
    : { dayOfMonth: getDayOfMonth(recurrence) };
}

/** The values for the series of `task`, or for a weekly one if it has none. */
export function createRecurrenceValues(task, today) {
  const fallback = {
    frequency: "weekly",
    anchorDate: getStartDate(task, today),
  };
  const recurrence = task.recurrence ?? fallback;
  const isWeekly = ["weekly", "weekdays"].includes(recurrence.frequency);
  const hasMonthPosition = ["monthly", "yearly"].includes(recurrence.frequency);
  return {
    frequency: isWeekly ? "weekly" : recurrence.frequency,
    interval: recurrence.interval ?? 1,
    weekdays: listWeekdays(isWeekly ? recurrence : fallback),
    monthPosition: getMonthPosition(hasMonthPosition ? recurrence : fallback),
  };
}

/** The `monthPosition` choices: that of the series, the last day, and the weekday of the task's date. */
export function listMonthOptions(task, today) {
  const { monthPosition } = createRecurrenceValues(task, today);
  const [dayPosition, ...otherPositions] = listMonthPositions(
    getStartDate(task, today),
  );
  const positions = [
    monthPosition.dayOfMonth > 0 ? monthPosition : dayPosition,
    ...otherPositions,
    monthPosition,
    { dayOfMonth: LAST_POSITION },
  ];
  return [
    ...new Map(
      positions.map((position) => [JSON.stringify(position), position]),
    ).values(),
  ];
}

/** Adds or removes `weekday`. The only selected weekday stays selected. */
export function toggleWeekday(weekdays, weekday) {
  if (!weekdays.includes(weekday))
    return listWeekdays({ weekdays: [...weekdays, weekday] });
  return weekdays.length > 1
    ? weekdays.filter((selected) => selected !== weekday)
    : weekdays;
}

function buildPattern(task, values, startDate) {
  const { frequency, interval, weekdays, monthPosition } = values;
  if (frequency === "weekly") return { frequency, interval, weekdays };
  if (frequency === "monthly") {
    const weekdayDate = task.recurrence?.weekOfMonth
      ? task.recurrence.anchorDate
      : startDate;
    const weekday = parseDateKey(weekdayDate).getDay();
    return { frequency, interval, ...monthPosition, weekdays: [weekday] };
  }
  // A series on 29 February keeps its day when it is edited in a common year.
  return frequency === "yearly" && task.recurrence?.frequency === "yearly"
    ? { frequency, interval, dayOfMonth: getDayOfMonth(task.recurrence) }
    : { frequency, interval };
}

/** The changes that make `task` repeat by `values`. An unfinished task moves to the first occurrence. */
export function applyRecurrenceValues(task, values, today) {
  if (
    task.recurrence &&
    isEqualData(values, createRecurrenceValues(task, today))
  )
    return { recurrence: task.recurrence };
  const startDate = getStartDate(task, today);
  const recurrence = createRecurrence(
    buildPattern(task, values, startDate),
    startDate,
  );
  return task.status === "done" || recurrence.anchorDate === task.dueDate
    ? { recurrence }
    : { recurrence, dueDate: recurrence.anchorDate };
}

function getFirstPreviewDate(task, today, now) {
  if (task.status === "done") return getNextDueDate(task, now);
  return task.dueDate !== null && task.dueDate >= today
    ? task.dueDate
    : findOccurrenceFrom(task.recurrence, today);
}

/** The next dates of the recurring `task`, none before `today`. */
export function listPreviewDates(task, today, now) {
  const dates = [getFirstPreviewDate(task, today, now)];
  while (dates.length < PREVIEW_DATE_COUNT)
    dates.push(
      findOccurrenceFrom(task.recurrence, addDaysToKey(dates.at(-1), 1)),
    );
  return dates;
}
