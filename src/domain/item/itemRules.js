import { addHours } from "date-fns/addHours";
import { startOfHour } from "date-fns/startOfHour";
import { toDateKey, toLocalInstant } from "../dates";
import { getFirstLine, getLengthError, isBlank, truncateText } from "../text";

const DEFAULT_EVENT_TIME = "09:00";

const MAX_TITLE_LENGTH = 200;

export const MAX_SUBTASK_COUNT = 30;

const LIST_MARKER = /^\s*(?:[-*•–]\s+|\d{1,2}[.)]\s+)?(?:\[[ xX]?\]\s*)?/;

/** A title for each line of a note that has text, without its list marker. */
export function listLineTitles(noteBody) {
  return noteBody
    .split(/[\r\n]+/)
    .map((line) => deriveTitle(line.replace(LIST_MARKER, "")))
    .filter(Boolean);
}

/** Whether the first line of a note introduces the others: it ends in ":", or only it has no list marker. */
export function hasHeadingLine(noteBody) {
  const [firstLine = "", secondLine = ""] = noteBody
    .split(/[\r\n]/)
    .map((line) => line.trim())
    .filter(Boolean);
  const isListEntry = (line) => LIST_MARKER.exec(line)[0] !== "";
  return (
    firstLine.endsWith(":") ||
    (!isListEntry(firstLine) && isListEntry(secondLine))
  );
}

/** The texts of an item that search covers. */
export function listItemTexts({ title, subtasks }) {
  return [title, ...subtasks.map((subtask) => subtask.title)];
}

export function deriveTitle(noteBody) {
  return truncateText(getFirstLine(noteBody), MAX_TITLE_LENGTH);
}

export function getTitleError(title) {
  if (isBlank(title)) return "It needs a title.";
  return getLengthError(title, MAX_TITLE_LENGTH);
}

export function getTimeRangeError({ start, end }) {
  return end > start ? null : "The end needs to be after the start.";
}

function getSubtasksError(subtasks = []) {
  if (subtasks.length > MAX_SUBTASK_COUNT)
    return `A task can have up to ${MAX_SUBTASK_COUNT} steps.`;
  return (
    subtasks.map(({ title }) => getTitleError(title)).find(Boolean) ?? null
  );
}

export function getItemError(item) {
  const rangeError = item.kind === "event" ? getTimeRangeError(item) : null;
  return (
    getTitleError(item.title) ?? rangeError ?? getSubtasksError(item.subtasks)
  );
}

/**
 * The range of a `detectDate` result, one hour long unless it has an `end`.
 * Without a time it starts at 9:00, or at today's next full hour.
 */
export function getDefaultTimeRange(now, detection = null) {
  const nextHour = addHours(startOfHour(now), 1).getTime();
  const isLaterDay = detection !== null && detection.date > toDateKey(now);
  const time = detection?.time ?? (isLaterDay ? DEFAULT_EVENT_TIME : null);
  const start = time === null ? nextHour : toLocalInstant(detection.date, time);
  const end = detection?.end
    ? toLocalInstant(detection.end.date, detection.end.time)
    : addHours(start, 1).getTime();
  return { start, end };
}

/**
 * Moves the start of `range` and keeps its duration. An invalid range keeps its
 * end, so that an earlier start can correct it.
 */
export function moveRangeStart(range, start) {
  const duration = range.end - range.start;
  return { start, end: duration > 0 ? start + duration : range.end };
}

/** The "HH:mm" at which `task` happens, or null. A reminder alone also gives it a time. */
export function getTaskTime({ dueTime, reminderTime }) {
  return dueTime ?? reminderTime ?? null;
}
