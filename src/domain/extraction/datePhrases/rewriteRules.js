import { convertToDigits, SPELLED_NUMBER } from "./numberWords";
import { DAY, MONTH, WEEKDAY, WEEKDAY_NAME } from "./patterns";
import { SPELLINGS } from "./spellings";

const MINUTES_BY_WORD = { half: 30, quarter: 15 };
const MINUTES_PER_HOUR = 60;
// An hour that is followed by no unit, month or second half of a date.
const BARE_HOUR = `\\d\\d?(?:[:.]\\d\\d)?(?![\\w/.:-]| (?:min|hour|day|week|month|${MONTH}))`;

const createPattern = (source) => new RegExp(source, "gi");

// A leading zero would make the hour unambiguous, so `toTimeKey` does not fit.
const formatTime = (hour, minute) =>
  `${hour}:${String(minute).padStart(2, "0")}`;

function formatSpokenTime(_match, amount, direction, hour) {
  const minute = MINUTES_BY_WORD[amount.toLowerCase()] ?? Number(amount);
  return direction.toLowerCase() === "to"
    ? `at ${formatTime(hour - 1 || 12, MINUTES_PER_HOUR - minute)}`
    : `at ${formatTime(hour, minute)}`;
}

/**
 * Rewrites of dictated and abbreviated forms into forms that chrono-node parses.
 * `rewrite` receives the match and its groups. `example` is an input and the
 * result of all rules, and is checked by the tests. A rule sees the output of
 * the rules above it: words come first, then durations, then clock times. A rule
 * with a `context` applies only if the text before the window matches it, and the
 * third element of its `example` is such a text.
 */
export const REWRITE_RULES = [
  { example: ["at  3", "at 3"], pattern: /\s\s+|[^\S ]/g, rewrite: () => " " },
  {
    example: ["tmrw", "tomorrow"],
    pattern: createPattern(`\\b(?:${Object.keys(SPELLINGS).join("|")})\\b`),
    rewrite: (word) => SPELLINGS[word.toLowerCase()],
  },
  {
    example: ["twenty third", "23th"],
    pattern: SPELLED_NUMBER,
    rewrite: convertToDigits,
  },
  {
    example: ["end of day Friday", "Friday"],
    pattern: createPattern(`\\b(?:the )?end of (?:the )?day(?: (${DAY}))?\\b`),
    rewrite: (_match, day) => day ?? "today",
  },
  {
    example: ["later today", "today"],
    pattern: /\blater (?:on )?(today|tonight)\b/gi,
    rewrite: (_match, day) => day,
  },
  {
    example: ["15th", "the 15th", "rent due "],
    pattern: /^\d\d?(?:st|nd|rd|th)$/gi,
    context: /\bdue $/i,
    rewrite: (ordinal) => `the ${ordinal}`,
  },
  {
    example: ["Friday week", "a week on Friday"],
    pattern: createPattern(`\\b(${WEEKDAY_NAME}) week$`),
    rewrite: (_match, weekday) => `a week on ${weekday}`,
  },
  {
    example: ["this coming Friday", "on Friday"],
    pattern: /\bthis (?:up)?coming\b/gi,
    rewrite: () => "on",
  },
  {
    example: ["first thing tomorrow", "tomorrow morning"],
    pattern: createPattern(`\\b1(?:st|th) thing (${DAY})`),
    rewrite: (_match, day) => `${day} morning`,
  },
  {
    example: ["tomorrow pm", "tomorrow afternoon"],
    pattern: createPattern(
      `\\b(today|tomorrow|${WEEKDAY}) (am|pm|1th thing)\\b`,
    ),
    rewrite: (_match, day, dayPart) =>
      `${day} ${/pm/i.test(dayPart) ? "afternoon" : "morning"}`,
  },
  {
    // chrono-node merges no phrases across "|". It would lose the day of "quiz night 4 Feb".
    example: ["night 4 Feb", "night | 4 Feb"],
    pattern: createPattern(`^(morning|afternoon|evening|night),? (?=${DAY})`),
    rewrite: (_match, dayPart) => `${dayPart} | `,
  },

  {
    example: ["in a fortnight", "in 2 weeks"],
    pattern: /\ba fortnight\b/gi,
    rewrite: () => "2 weeks",
  },
  {
    example: ["in an hour and a half", "in 90 minutes"],
    pattern:
      /\b(an|\d+) (?:hours? and a (half|quarter)|and a (half|quarter) hours?)\b/gi,
    rewrite: (_match, hourCount, suffix, infix) =>
      `${(Number(hourCount) || 1) * MINUTES_PER_HOUR + MINUTES_BY_WORD[(suffix ?? infix).toLowerCase()]} minutes`,
  },
  {
    example: ["in 1h30", "in 1 hours 30 minutes"],
    pattern: /\bin (\d\d?)h ?(\d\d)m?\b/gi,
    rewrite: (_match, hourCount, minuteCount) =>
      `in ${hourCount} hours ${minuteCount} minutes`,
  },
  {
    example: ["in a quarter of an hour", "in 15 minutes"],
    pattern: /\b(?:a )?quarter of an hour\b/gi,
    rewrite: () => "15 minutes",
  },

  {
    example: ["4 p.m", "4pm"],
    pattern: /(\d) ?([ap])\.? ?m\b/gi,
    rewrite: (_match, digit, letter) => `${digit}${letter}m`,
  },
  {
    // "Flat 2a" is not a time, so a bare letter needs a day, "at", minutes or a range before it.
    example: ["Friday 7p-7a", "Friday 7pm-7am"],
    pattern: createPattern(
      `\\d[ap]\\b(?<=(?:${DAY} |\\bat |:|[ap]m?-)\\d?\\d[ap])`,
    ),
    rewrite: (time) => `${time}m`,
  },
  // chrono-node gives "noon" and "midnight" the wrong day.
  {
    example: ["noon", "12pm"],
    pattern: /\b(?:12 )?(?:noon|midday|lunchtime)\b/gi,
    rewrite: () => "12pm",
  },
  {
    example: ["9pm to midnight", "9pm to 12am"],
    pattern: /midnight\b(?<=\d(?:[ap]m)? ?(?:to|till|-|–) ?midnight)/gi,
    rewrite: () => "12am",
  },
  {
    example: ["by midnight", "by 11:59pm"],
    pattern:
      /midnight\b(?<=(?:\b(?:at|by|before|until)|day|tomorrow) midnight)/gi,
    rewrite: () => "11:59pm",
  },
  {
    example: ["7ish", "at 7"],
    pattern: /\b(?:at |around )?(\d\d?(?::\d\d)?)[- ]?ish\b/gi,
    rewrite: (_match, time) => `at ${time}`,
  },
  {
    example: ["7 o'clock", "at 7:00"],
    pattern: /\b(?:at )?(\d\d?) o['’]? ?clock\b/gi,
    rewrite: (_match, hour) => `at ${hour}:00`,
  },
  {
    example: ["half past 3", "at 3:30"],
    pattern:
      /\b(?:at )?(?:a )?(half|quarter|[12]?[05]) (?:minutes )?(past) (\d\d?)\b/gi,
    rewrite: formatSpokenTime,
  },
  {
    // "10 to 12" without "at" is a range.
    example: ["at 10 to 4", "at 3:50"],
    pattern:
      /\b(?:at (?:a )?|(?:a )?(?=quarter))(quarter|[12]?[05]) (to) (\d\d?)\b/gi,
    rewrite: formatSpokenTime,
  },
  {
    example: ["half 3", "at 3:30"],
    pattern: createPattern(`\\b(?:at )?(?<!\\b(?:in|a) )half (${BARE_HOUR})`),
    rewrite: (_match, hour) => `at ${hour}:30`,
  },
  {
    example: ["around 4", "at 4"],
    pattern: createPattern(
      `(?:\\b(?:at )?around|\\bat about|@) ?(?=\\d\\d?[ap]m|${BARE_HOUR})`,
    ),
    rewrite: () => "at ",
  },
  {
    example: ["between 9 and 12", "from 9:00 to 12:00"],
    pattern: createPattern(
      `\\bbetween (\\d\\d?) and (\\d\\d?)(?=[ap]m|(?![\\w:.]| ${MONTH}))`,
    ),
    rewrite: (_match, startHour, endHour) =>
      `from ${startHour}:00 to ${endHour}:00`,
  },
  {
    example: ["at 10 oh 5", "at 10:05"],
    pattern: /\b(\d\d?) oh (\d)\b/gi,
    rewrite: (_match, hour, minute) => formatTime(hour, minute),
  },
  {
    example: ["Friday after 5", "Friday at 5"],
    pattern: createPattern(`(${DAY}) after (?=${BARE_HOUR})`),
    rewrite: (_match, day) => `${day} at `,
  },
  {
    // windows.js has removed the old value of "moved from 2 to 4".
    example: ["4", "at 4", "moved from 2 to "],
    pattern: createPattern(`^${BARE_HOUR}`),
    context: /\bfrom \d\d?(?::\d\d)?(?:[ap]m)? to $/i,
    rewrite: (hour) => `at ${hour}`,
  },
  // chrono-node reads a bare number as a time only after "at".
  {
    example: ["by 5", "by at 5"],
    pattern: createPattern(`\\b(?:by|before) (?=${BARE_HOUR})`),
    rewrite: (preposition) => `${preposition}at `,
  },
  {
    example: ["at 4 30", "at 4:30"],
    pattern: /\b(at \d\d?)[ .]([0-5]\d)(?=\b|[ap]m)/gi,
    rewrite: (_match, hour, minute) => `${hour}:${minute}`,
  },
  {
    // After a day, four digits that start with "20" are a year.
    example: ["Friday 1530", "Friday 15:30"],
    pattern: createPattern(
      `\\b([01]\\d|2[0-3])([0-5]\\d)(?:h|hrs)?\\b(?<=(?:\\bat |${DAY},? (?!20))\\w+)`,
    ),
    rewrite: (_match, hour, minute) => `${hour}:${minute}`,
  },
];
