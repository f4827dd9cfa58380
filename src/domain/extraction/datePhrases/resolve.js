import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { differenceInDays } from "date-fns/differenceInDays";
import { addDaysToKey, toDateKey, toTimeKey } from "../../dates";

const LAST_AFTERNOON_HOUR = 7;
const MAX_YEAR = 9999;
const MORNING_ACTIVITY =
  /\b(?:breakfast|wake|get up|(?<!(?:smoke|fire|car) )alarm)\b/i;
const EVENING_ACTIVITY =
  /\b(?:dinner|supper|drinks|party|bed|pub|night|evening)(?:$| (?:with|on|at|for|is|in|this|next|tomorrow|\w+day)\b)/i;
// "Book dinner at 10" can be the time of the booking.
const PREPARATION = /\b(?:book|buy|order|plan|cancel|test|check|fix)\b/i;
// "To" and "about" start the purpose of a time: "at 4 to test the alarm".
const CLAUSE_SEPARATOR = /,|\b(?:then|but|and|to|about|that)\b/i;

/** "tonight at 1" and "Friday night at 1" are on the next calendar day. */
function isAfterMidnight({ text, hasDay }) {
  return hasDay && /night at (?:12|[1-4])(?::\d\d)?(?:am)?$/i.test(text);
}

/** Returns the hours that `phrase` can mean, the most likely first. */
function listHours({ text, before, after, components }, dayPart) {
  const hour = components.get("hour");
  const isUnambiguous =
    hour === 0 ||
    hour >= 12 ||
    components.isCertain("meridiem") ||
    components.tags().has("result/relativeDateAndTime") ||
    /\b0\d:/.test(text);
  if (isUnambiguous) return [hour];
  if (dayPart) return [dayPart === "morning" ? hour : hour + 12];
  // An activity counts only in the time's own clause: "brunch at 11, then bed".
  const clauseParts = [
    before.split(CLAUSE_SEPARATOR).at(-1).trim(),
    after.split(CLAUSE_SEPARATOR)[0].trim(),
  ];
  const activities = clauseParts.filter((part) => !PREPARATION.test(part));
  if (activities.some((part) => MORNING_ACTIVITY.test(part))) return [hour];
  const isAfternoon =
    hour <= LAST_AFTERNOON_HOUR ||
    activities.some((part) => EVENING_ACTIVITY.test(part));
  return isAfternoon ? [hour + 12] : [hour, hour + 12];
}

/** Returns the date keys that `phrase` can mean, the earliest first. */
function listDates({ components, hasDay, text }, today) {
  if (!hasDay) return [today, addDaysToKey(today, 1)];
  if (/^this (?:morning|afternoon|evening)/i.test(text)) return [today];
  const [year, month, day] = ["year", "month", "day"].map((unit) =>
    components.get(unit),
  );
  const instant = new Date(year, month - 1, day);
  if (instant.getFullYear() !== year || year > MAX_YEAR) return [];
  const date = toDateKey(instant);
  return components.isOnlyWeekdayComponent()
    ? [date, addDaysToKey(date, 7)]
    : [date];
}

/**
 * Returns the first { date, time } that is not before `now`, taking the day
 * from `dayPhrase` and the time from `timePhrase`, or null. `dayPart` is the
 * result of `getDayPart`.
 */
export function resolvePhrase(dayPhrase, timePhrase, dayPart, now) {
  const today = toDateKey(now);
  if (isAfterMidnight(dayPhrase)) {
    const time = toTimeKey(
      dayPhrase.components.get("hour") % 12,
      dayPhrase.components.get("minute"),
    );
    const date = listDates(dayPhrase, today).find((key) => key >= today);
    return date ? { date: addDaysToKey(date, 1), time } : null;
  }
  const currentTime = toTimeKey(now.getHours(), now.getMinutes());
  const times = timePhrase.hasTime
    ? listHours(timePhrase, dayPart).map((hour) =>
        toTimeKey(hour, timePhrase.components.get("minute")),
      )
    : [null];
  const isUpcoming = ({ date, time }) =>
    date > today || (date === today && (time === null || time >= currentTime));
  return (
    listDates(dayPhrase, today)
      .flatMap((date) => times.map((time) => ({ date, time })))
      .find(isUpcoming) ?? null
  );
}

/**
 * Returns the end that `timePhrase` states as the first matching { date, time }
 * after the resolved `start`, or null if it states no end time.
 */
export function resolveEnd(timePhrase, start) {
  if (start.time === null || !timePhrase.endComponents?.isCertain("hour"))
    return null;
  const { components, endComponents } = timePhrase;
  const hour = endComponents.get("hour");
  const isAmbiguous =
    hour >= 1 && hour <= 12 && !endComponents.isCertain("meridiem");
  const hours = isAmbiguous ? [hour % 12, (hour % 12) + 12] : [hour];
  const times = hours.map((endHour) =>
    toTimeKey(endHour, endComponents.get("minute")),
  );
  // chrono-node moves the end of "10:00 to 1:30" to the next day, so its day
  // counts only for a range of 24 hours or more.
  const range = [endComponents.date(), components.date()];
  const dayOffset =
    differenceInDays(...range) > 0 ? differenceInCalendarDays(...range) : 0;
  return [dayOffset, dayOffset + 1]
    .map((offset) => addDaysToKey(start.date, offset))
    .flatMap((date) => times.map((time) => ({ date, time })))
    .find(({ date, time }) => date > start.date || time > start.time);
}

/** Returns "morning", "afternoon" or "evening" if one of `phrases` names it, else null. */
export function getDayPart(phrases) {
  const text = phrases.map((phrase) => phrase.text).join(" ");
  if (/\bmorning\b/i.test(text)) return "morning";
  if (/\bafternoon\b/i.test(text)) return "afternoon";
  return /\b(?:evening|night|tonight)\b/i.test(text) ? "evening" : null;
}
