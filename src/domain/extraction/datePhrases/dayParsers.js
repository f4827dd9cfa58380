import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { getDaysInMonth } from "date-fns/getDaysInMonth";
import { startOfDay } from "date-fns/startOfDay";
import { MONTH, WEEKDAY, WEEKDAYS } from "./patterns";

const MONTHS = "jan feb mar apr may jun jul aug sep oct nov dec".split(" ");
const SEARCH_MONTH_COUNT = 12;
const WEEK_LENGTH = 7;
const PART = "(start|beginning|early|mid|middle|end|late)(?: of)?[ -]";
// Days after Monday, and the day of the month, for each PART.
const DAYS_BY_PART = {
  start: { weekOffset: 0, dayOfMonth: 1 },
  beginning: { weekOffset: 0, dayOfMonth: 1 },
  early: { weekOffset: 0, dayOfMonth: 1 },
  mid: { weekOffset: 2, dayOfMonth: 15 },
  middle: { weekOffset: 2, dayOfMonth: 15 },
  late: { weekOffset: 3, dayOfMonth: 25 },
  end: { weekOffset: 4, dayOfMonth: 31 },
};

const getWeekdayIndex = (name) => WEEKDAYS.indexOf(name.slice(0, 3));
const getMonday = (date) => addDays(date, -((date.getDay() + 6) % WEEK_LENGTH));
const getUpcomingWeekday = (today, name) =>
  addDays(
    today,
    (getWeekdayIndex(name) - today.getDay() + WEEK_LENGTH) % WEEK_LENGTH,
  );

/** "the 21st", "Friday 21st": the next such day. */
function resolveDayOfMonth(today, weekdayName, dayText) {
  const day = Number(dayText);
  for (let offset = 0; offset <= SEARCH_MONTH_COUNT; offset += 1) {
    const date = new Date(today.getFullYear(), today.getMonth() + offset, day);
    const isWeekdayMatch =
      !weekdayName || date.getDay() === getWeekdayIndex(weekdayName);
    if (date >= today && date.getDate() === day && isWeekdayMatch) return date;
  }
  return null;
}

/** "the 3rd of next month" */
function resolveDayOfNextMonth(today, dayText) {
  const day = Number(dayText);
  const date = new Date(today.getFullYear(), today.getMonth() + 1, day);
  return date.getDate() === day ? date : null;
}

/** "a week on Friday", "2 weeks from tomorrow" */
function resolveWeeksAfterDay(today, weekCount, dayName) {
  const dayOffset = ["today", "tomorrow"].indexOf(dayName);
  const start =
    dayOffset === -1
      ? getUpcomingWeekday(today, dayName)
      : addDays(today, dayOffset);
  return addDays(start, (Number(weekCount) || 1) * WEEK_LENGTH);
}

/** "end of the week", "early next week". A part of this week that has passed gives today. */
function resolveWeekPart(today, part, determiner) {
  const monday = addDays(
    getMonday(today),
    determiner === "next" ? WEEK_LENGTH : 0,
  );
  const date = addDays(monday, DAYS_BY_PART[part].weekOffset);
  return date < today ? today : date;
}

/** "mid March", "end of the month": the next such day. */
function resolveMonthPart(today, part, determiner, monthName) {
  const monthOffset = monthName
    ? (MONTHS.indexOf(monthName.slice(0, 3)) -
        today.getMonth() +
        MONTHS.length) %
      MONTHS.length
    : Number(determiner === "next");
  const date = addMonths(today, monthOffset);
  date.setDate(Math.min(DAYS_BY_PART[part].dayOfMonth, getDaysInMonth(date)));
  if (date >= today) return date;
  return determiner === "the" ? addMonths(date, 1) : today;
}

/** Creates a chrono-node parser. `resolveDay(today, ...lowercaseGroups)` returns a Date or null. */
function createDayParser(source, resolveDay) {
  const pattern = new RegExp(`\\b${source}\\b`, "i");
  return {
    pattern: () => pattern,
    extract({ refDate }, [, ...groups]) {
      const date = resolveDay(
        startOfDay(refDate),
        ...groups.map((group) => group?.toLowerCase()),
      );
      return (
        date && {
          year: date.getFullYear(),
          month: date.getMonth() + 1,
          day: date.getDate(),
        }
      );
    },
  };
}

/** Parsers for the days that chrono-node misses or misreads. */
export const DAY_PARSERS = [
  createDayParser(
    "(?:the )?(\\d\\d?)(?:st|nd|rd|th) (?:of )?next month",
    resolveDayOfNextMonth,
  ),
  createDayParser(
    `(?:(${WEEKDAY}),? (?:the )?|the |(?=\\w+,? (?:at \\d|\\d\\d?(?::|[ap]m))))(\\d\\d?)(?:st|nd|rd|th)(?! (?:of )?(?:${MONTH}|next month)\\b)`,
    resolveDayOfMonth,
  ),
  createDayParser(
    `(a|\\d\\d?) weeks? (?:on |from )?(today|tomorrow|${WEEKDAY})`,
    resolveWeeksAfterDay,
  ),
  createDayParser(`(?:the )?${PART}(?:(the|this|next) )?week`, resolveWeekPart),
  createDayParser(
    `(?:the )?${PART}(?:(?:(the|this|next) )?month|(${MONTH}))`,
    resolveMonthPart,
  ),
];
