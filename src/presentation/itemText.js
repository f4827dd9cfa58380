import { toDateKey, toLocalInstant } from "../domain/dates";
import { getTaskTime } from "../domain/item/itemRules";
import { getPlannedDate } from "../domain/planner/agenda";
import {
  getLatestPlannedDate,
  isOverdue,
  isSnoozed,
} from "../domain/planner/energyRule";
import {
  getCompletedDay,
  isBeforeDayStart,
} from "../domain/planner/recurrence";
import { toMidSentence } from "./dateFormat";
import { formatCount } from "./formatCount";
import { describeOccurrence, describeOccurrenceDay } from "./recurrenceText";

export const ENERGY_COST_LABELS = {
  low: "Low",
  medium: "Medium",
  high: "High",
};

/** "Done yesterday". An occurrence completed shortly after midnight counts for the day before. */
function describeCompletion(task, today, dateFormat) {
  const dateKey =
    task.recurrence && isBeforeDayStart(task.completedAt)
      ? getCompletedDay(task, task.completedAt)
      : toDateKey(task.completedAt);
  return `Done ${toMidSentence(dateFormat.formatDay(dateKey, today))}`;
}

function describeDueDate(task, today, dateFormat) {
  if (task.status === "done")
    return describeCompletion(task, today, dateFormat);
  if (isSnoozed(task, today)) return "Snoozed";

  const isCurrent = task.dueDate === null || task.dueDate <= today;
  if (task.recurrence && isCurrent)
    return describeOccurrence(task, today, dateFormat);
  if (task.dueDate === null) return null;
  const dayText = dateFormat.formatDay(getLatestPlannedDate(task), today);
  if (task.recurrence) return `${dayText}, repeats`;
  return isOverdue(task, today) ? `From ${toMidSentence(dayText)}` : dayText;
}

function describeProgress({ status, subtasks }) {
  if (status === "done" || subtasks.length === 0) return null;
  return `${subtasks.filter((subtask) => subtask.isDone).length} of ${formatCount(subtasks.length, "step")}`;
}

function describeTime(task, today, dateFormat) {
  const time = getTaskTime(task);
  if (time === null || task.status === "done") return null;
  return dateFormat.formatTime(toLocalInstant(today, time));
}

const joinDetails = (details) => details.filter(Boolean).join(" · ");

/** "Low · From Saturday · 15:00 · 1 of 3 steps". */
export function describeTask(task, today, dateFormat) {
  return joinDetails([
    ENERGY_COST_LABELS[task.energyCost],
    describeDueDate(task, today, dateFormat),
    describeTime(task, today, dateFormat),
    describeProgress(task),
  ]);
}

function describeNotableCost({ energyCost }) {
  return energyCost === "low" ? null : ENERGY_COST_LABELS[energyCost];
}

/**
 * `describeDueDate` for a task that is listed under a day's heading, which omits that
 * day.
 */
function describeDueDateUnderHeading(task, today, dateFormat) {
  const isOnPlannedDay =
    !isSnoozed(task, today) &&
    getLatestPlannedDate(task) === getPlannedDate(task, today);
  if (!isOnPlannedDay) return describeDueDate(task, today, dateFormat);
  return task.recurrence && describeOccurrence(task, today, dateFormat);
}

/** `describeTask` without "Low", and without the day if `hasDayHeading`. It can be empty. */
export function summarizeTask(task, today, dateFormat, hasDayHeading) {
  const describeDay = hasDayHeading
    ? describeDueDateUnderHeading
    : describeDueDate;
  return joinDetails([
    describeNotableCost(task),
    describeDay(task, today, dateFormat),
    describeTime(task, today, dateFormat),
    describeProgress(task),
  ]);
}

/** The details of a task in a row that shows its time, under its day's heading. It can be empty. */
export function summarizeTimedTask(task, today, dateFormat) {
  return joinDetails([
    describeNotableCost(task),
    describeOccurrenceDay(task, today, dateFormat),
    describeProgress(task),
  ]);
}

/** "Saturday, 14:00 – 15:00", naming the last day too when it differs. */
export function describeEvent({ start, end }, today, dateFormat) {
  const isSameDay = toDateKey(start) === toDateKey(end);
  const endText = isSameDay
    ? dateFormat.formatTime(end)
    : dateFormat.formatDayAndTime(end, today);
  return `${dateFormat.formatDayAndTime(start, today)} – ${endText}`;
}

/** The confirmation for new `items`. `hiddenCount` is the result of `countHiddenTasks`. */
export function describeAddedItems(items, hiddenCount) {
  const isSingle = items.length === 1;
  const confirmation = isSingle
    ? "Added to your planner"
    : `Added ${items.length} to your planner`;
  if (hiddenCount === 0) return confirmation;
  const subject = isSingle ? "It’s" : formatCount(hiddenCount, "is", "are");
  return `${confirmation}. ${subject} under Show hidden for now.`;
}
