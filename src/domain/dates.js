import { addDays } from "date-fns/addDays";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";

export const MINUTE_MS = 60000;

// A date key is a YYYY-MM-DD string: a calendar day with no time or zone.
// Date keys compare correctly with < and >.

/** Returns the local calendar day of `instant` (a Date or milliseconds). */
export function toDateKey(instant) {
  return formatISO(instant, { representation: "date" });
}

/** Returns the local start of the day `dateKey`. */
export function parseDateKey(dateKey) {
  // Several times faster than parseISO, and every list row needs it.
  const [year, month, day] = dateKey.split("-").map(Number);
  return new Date(year, month - 1, day);
}

export function addDaysToKey(dateKey, dayCount) {
  return toDateKey(addDays(parseDateKey(dateKey), dayCount));
}

/** Returns "HH:mm", which compares correctly with < and >. */
export function toTimeKey(hour, minute) {
  return [hour, minute].map((part) => String(part).padStart(2, "0")).join(":");
}

/** `time` is the local "HH:mm" on the day `dateKey`. */
export function toLocalInstant(dateKey, time) {
  return parseISO(`${dateKey}T${time}`).getTime();
}
