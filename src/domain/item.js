import { addHours } from "date-fns/addHours";
import { startOfHour } from "date-fns/startOfHour";
import { getFirstLine, getLengthError, isBlank, truncateText } from "./text";

export const MAX_TITLE_LENGTH = 200;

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

export function getItemError(item) {
  const rangeError = item.kind === "event" ? getTimeRangeError(item) : null;
  return getTitleError(item.title) ?? rangeError;
}

/** One hour, starting at the next full hour. */
export function getDefaultTimeRange(now) {
  const start = addHours(startOfHour(now), 1);
  return { start: start.getTime(), end: addHours(start, 1).getTime() };
}

/**
 * Moves the start of `range` and keeps its duration. An invalid range keeps its
 * end, so that an earlier start can correct it.
 */
export function moveRangeStart(range, start) {
  const duration = range.end - range.start;
  return { start, end: duration > 0 ? start + duration : range.end };
}
