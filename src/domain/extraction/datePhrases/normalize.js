import { replaceNumberWords } from "./numberWords";
import { MONTH, ORDINAL, WEEKDAY } from "./patterns";

const NUMERIC_DATE = /(?<![\d/.-])(\d\d?)(\/|[.-](?=\d\d?[.-]\d\d))(\d\d?)\b/g;

// A leading zero would make the hour unambiguous, so `toTimeKey` does not fit.
const formatTime = (hour, minute) =>
  `${hour}:${String(minute).padStart(2, "0")}`;

function formatSpokenTime(match, amount, direction, hour) {
  const minute =
    { half: 30, quarter: 15 }[amount.toLowerCase()] ?? Number(amount);
  return direction.toLowerCase() === "to"
    ? `at ${formatTime(hour - 1 || 12, 60 - minute)}`
    : `at ${formatTime(hour, minute)}`;
}

// A number that ends at a space or punctuation and precedes no unit or month.
const CLOCK_NUMBER =
  /\d\d?(?::\d\d)?(?:[ ,!?]|\.?$)(?!min|hour|day|week|month|jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)/
    .source;

// The start of a phrase that names a day.
const DAY = `(?:on )?(?:(?:the|this|next) )?(?:today|tomorrow|${WEEKDAY}|${ORDINAL}|\\d\\d?/\\d\\d?|(?:\\d\\d? )?${MONTH})\\b`;

// chrono-node loses the day when it merges "quiz night 4 Feb 7pm".
const DAY_PART_BEFORE_DAY = new RegExp(
  `\\b(morning|afternoon|evening|night),? (?=${DAY})`,
  "gi",
);
// The first day of "moved from Tuesday at 3 to Friday".
const SUPERSEDED_DAY = new RegExp(
  `\\b((?:mov|reschedul|chang|postpon|switch)ed?(?: \\w+){0,3}?) from ${DAY}(?: \\S+){0,3}? (?=to ${DAY})`,
  "gi",
);
// "dentist 21st at 3pm", but not a birthday ("Ali's 21st at 8") or a line that names another day.
const ORDINAL_BEFORE_TIME = new RegExp(
  `(?<!\\b(?:the|and|my|your|her|our|their|[\\w']+s'?),? )(?<!\\b${DAY}.*)\\b(${ORDINAL}),? (?=at \\d|\\d\\d?(?::\\d\\d|[ap]m))(?!.*\\b${DAY})`,
  "gi",
);

// Pairs of pattern and replacement, applied in order.
const REPLACEMENTS = [
  [/\b(?:https?:\/\/|www\.)\S+/gi, "URL"],
  [/’/g, "'"],
  [/[^\S\n]+/g, " "],
  [/\b(?:tommorr?ow|tomorow|tomoz|tmw|2moro)\b/gi, "tomorrow"],
  [/\btonite\b/gi, "tonight"],
  [/\b(at|by|before|until|day) midnight\b/gi, "$1 11:59pm"],
  // chrono-node does not merge phrases across "|".
  [DAY_PART_BEFORE_DAY, "$1 | "],
  [SUPERSEDED_DAY, "$1 "],
  [/\bweds\b/gi, "wed"],
  [/\ba fortnight\b/gi, "2 weeks"],
  [/\b(?:(?:the )?end of (?:the )?day|eod)\b/gi, "today"],
  [/\bthis (?:up)?coming\b/gi, "on"],
  [/(\d) ?([ap])\.? ?m\b\.?/gi, "$1$2m"],
  // chrono-node gives these words the wrong day at the end of a range.
  [/\b(?:12 )?(?:noon|midday)\b/gi, "12pm"],
  [
    /(\d(?:[ap]m)? ?(?:to|till|-|–) ?)midnight\b/gi,
    (_match, start) => `${start}12am`,
  ],
  [/\b(?:at |around )?(\d\d?(?::\d\d)?)-?ish\b/gi, "at $1"],
  [/\b(?:at )?(\d\d?) o'? ?clock\b/gi, "at $1:00"],
  [
    /\b(?:at )?(?:a )?(half|quarter|[12]?[05]) (?:minutes )?(past) (\d\d?)\b/gi,
    formatSpokenTime,
  ],
  [/\b(?:at )?(?:a )?(quarter) (to) (\d\d?)\b/gi, formatSpokenTime],
  [/\bat ([12]?[05]) (to) (\d\d?)\b/gi, formatSpokenTime],
  [/\bat half (\d\d?)\b/gi, "at $1:30"],
  [/\b(at \d\d?)[ .]([0-5]\d)\b/gi, "$1:$2"],
  [/\b(at \d\d?) ([0-5]\d[ap]m)\b/gi, "$1:$2"],
  [
    new RegExp(
      `(?:\\b(?:at )?around|\\bat about|@) ?(?=${CLOCK_NUMBER})`,
      "gim",
    ),
    "at ",
  ],
  // chrono-node reads a bare number as a time only after "at".
  [new RegExp(`\\b(by|before) (?=${CLOCK_NUMBER})`, "gim"), "$1 at "],
  [ORDINAL_BEFORE_TIME, "the $1 "],
];

const dayFirstByLocale = new Map();

function readIsDayFirst(locale) {
  try {
    const sample = new Intl.DateTimeFormat(locale).format(
      new Date(2000, 10, 22),
    );
    return !/11.*22/.test(sample);
  } catch {
    // An invalid `locale` gets the order of en-US.
    return false;
  }
}

function isDayFirst(locale) {
  if (!dayFirstByLocale.has(locale))
    dayFirstByLocale.set(locale, readIsDayFirst(locale));
  return dayFirstByLocale.get(locale);
}

/** Rewrites dictated, abbreviated and day-first forms into forms that chrono-node parses. */
export function normalizeText(text, locale) {
  const normalizedText = REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    replaceNumberWords(text),
  );
  // chrono-node's day-first parser is not used, because it reads "Jan 21" as a year.
  return normalizedText.replace(
    NUMERIC_DATE,
    (match, first, separator, second) =>
      isDayFirst(locale) ? `${second}${separator}${first}` : match,
  );
}
