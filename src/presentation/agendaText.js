import { MINUTE_MS, parseDateKey } from "../domain/dates";

const MAX_COUNTDOWN_MINUTES = 12 * 60;

/** "Tomorrow, 12 January". */
export function describeDayHeading(dateKey, today, dateFormat) {
  const dayText = dateFormat.formatDay(dateKey, today);
  const dateText = dateFormat.formatDate(dateKey, today);
  const dayName =
    dayText === dateText
      ? dateFormat.formatWeekday(parseDateKey(dateKey))
      : dayText;
  return `${dayName}, ${dateText}`;
}

/** "Now" during a timed event, and "in 40 min" when `isNext` and it is near. */
export function describeCountdown(event, isNext, now) {
  if (event.start <= now) return event.isAllDay ? null : "Now";
  const totalMinutes = Math.ceil((event.start - now) / MINUTE_MS);
  if (!isNext || totalMinutes > MAX_COUNTDOWN_MINUTES) return null;
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return ["in", hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`]
    .filter(Boolean)
    .join(" ");
}

export function describeOccurrenceTime(
  { event, isAllDay, isContinuation },
  dateFormat,
) {
  if (isAllDay) return "All day";
  return isContinuation
    ? `Until ${dateFormat.formatTime(event.end)}`
    : dateFormat.formatTime(event.start);
}
