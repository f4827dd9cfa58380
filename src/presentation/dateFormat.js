import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { parseDateKey, toDateKey } from "../domain/dates";
import { formatCount } from "./formatCount";

const RELATIVE_DAY_NAMES = { "-1": "Yesterday", 0: "Today", 1: "Tomorrow" };
const MAX_WEEKDAY_DISTANCE = 6;

function createFormatter(locale, options) {
  let formatter;
  return (instant) => {
    // Constructing an Intl.DateTimeFormat is slow on Hermes, so it is deferred.
    formatter ??= new Intl.DateTimeFormat(locale, options);
    return formatter.format(instant);
  };
}

/** `is24Hour` is null when the phone does not report it; `locale` then decides. */
export function createDateFormat({ locale, is24Hour }) {
  const formatTime = createFormatter(locale, {
    hour: "numeric",
    minute: "2-digit",
    hourCycle: { true: "h23", false: "h12" }[is24Hour],
  });
  const formatWeekday = createFormatter(locale, { weekday: "long" });
  const formatShortDate = createFormatter(locale, {
    weekday: "short",
    day: "numeric",
    month: "short",
  });
  const formatDayMonth = createFormatter(locale, {
    day: "numeric",
    month: "long",
  });
  const formatDayMonthYear = createFormatter(locale, {
    day: "numeric",
    month: "long",
    year: "numeric",
  });

  /** "4 January", with the year when it differs from that of `today`. */
  function formatDate(dateKey, today) {
    const isSameYear = dateKey.slice(0, 4) === today.slice(0, 4);
    const formatParts = isSameYear ? formatDayMonth : formatDayMonthYear;
    return formatParts(parseDateKey(dateKey));
  }

  /** "Today", "Saturday" within a week of `today`, otherwise the date. */
  function formatDay(dateKey, today) {
    const date = parseDateKey(dateKey);
    const dayOffset = differenceInCalendarDays(date, parseDateKey(today));
    if (dayOffset in RELATIVE_DAY_NAMES) return RELATIVE_DAY_NAMES[dayOffset];
    if (Math.abs(dayOffset) <= MAX_WEEKDAY_DISTANCE) return formatWeekday(date);
    return formatDate(dateKey, today);
  }

  /** "Today, 7:32". */
  function formatDayAndTime(instant, today) {
    return `${formatDay(toDateKey(instant), today)}, ${formatTime(instant)}`;
  }

  /** "Just now", "2 hours ago" on the day of `now`, otherwise the day. */
  function formatAge(instant, now) {
    const minuteCount = differenceInMinutes(now, instant);
    const dateKey = toDateKey(instant);
    const today = toDateKey(now);
    if (Math.abs(minuteCount) < 1) return "Just now";
    if (minuteCount < 0 || dateKey !== today) return formatDay(dateKey, today);
    if (minuteCount < 60) return `${formatCount(minuteCount, "minute")} ago`;
    return `${formatCount(Math.floor(minuteCount / 60), "hour")} ago`;
  }

  return {
    formatTime,
    formatWeekday,
    formatShortDate,
    formatDate,
    formatDay,
    formatDayAndTime,
    formatAge,
  };
}

/** Lower-cases "Today", "Just now" and the like for use inside a sentence. */
export function toMidSentence(dayText) {
  return dayText.replace(
    /^(Today|Tomorrow|Yesterday|Just|Every|Monthly)/,
    (name) => name.toLowerCase(),
  );
}
