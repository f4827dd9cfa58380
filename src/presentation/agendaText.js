import { MINUTE_MS, parseDateKey } from "../domain/dates";

import { toMidSentence } from "./dateFormat";

const MAX_COUNTDOWN_MINUTES = 3 * 60;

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

/** "Now" during a timed entry, and "in 40 min" when `isNext` and it is near. */
export function describeCountdown({ start, end, isAllDay }, isNext, now) {
  if (isAllDay || end <= now) return null;
  if (start <= now) return "Now";
  const totalMinutes = Math.ceil((start - now) / MINUTE_MS);
  if (!isNext || totalMinutes > MAX_COUNTDOWN_MINUTES) return null;
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return ["in", hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`]
    .filter(Boolean)
    .join(" ");
}

export function describeAgendaEntryTime(
  { start, end, isAllDay, isContinuation },
  dateFormat,
) {
  if (isAllDay) return "All day";
  return isContinuation
    ? `Until ${dateFormat.formatTime(end)}`
    : dateFormat.formatTime(start);
}

/** A calendar's event can have an empty title. */
export function getAgendaEntryTitle({ item }) {
  return item.title || "Untitled event";
}

/** "Set yesterday", or null unless `energySetDate` is before `today`. */
export function describeEnergyAge(energySetDate, today, dateFormat) {
  if (!energySetDate || energySetDate >= today) return null;
  return `Set ${toMidSentence(dateFormat.formatDay(energySetDate, today))}`;
}

/** "You did one thing.", "You did 4 things." */
export function describeDoneCount(doneTodayCount) {
  return `You did ${doneTodayCount === 1 ? "one thing" : `${doneTodayCount} things`}.`;
}
