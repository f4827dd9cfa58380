import {
  createRecurrence,
  LAST_POSITION,
  MAX_INTERVAL,
} from "../../planner/recurrence";
import { isPast } from "./filter";
import { convertToDigits, NUMBER_WORD, SPELLED_NUMBER } from "./numberWords";
import { ORDINAL, WEEKDAY, WEEKDAY_NAME, WEEKDAYS } from "./patterns";

const UNIT = `(?:${WEEKDAY}|minute|hour|day|morning|afternoon|evening|night|weekday|weekend|week|fortnight|month|quarter|year)`;
const INTERVAL = `(?:other|few|last|couple of|\\d+(?:st|nd|rd|th)?|${NUMBER_WORD})`;
// An adverb is a repeat only at the end of a clause, unlike in "the daily paper".
const ADVERB =
  "(?:daily|weekly|monthly|hourly|fortnightly|yearly|annually)(?=$|[,.!]| (?:at|on|from|starting)\\b)";
const LIST_SEPARATOR = "(?:,? (?:and|&) |, ?|/)";
const MORE_WEEKDAYS = `(?:${LIST_SEPARATOR}${WEEKDAY}s?\\b){0,6}`;
// "the 1st", "the last day", "the second Tuesday"
const MONTH_POSITION = `(?:the )?(?:${ORDINAL}|${NUMBER_WORD}|last|end)(?: (?:day|${WEEKDAY}))?`;
const EVERY = `(?:every|each) (?:${INTERVAL} )?`;
const REPEAT_FORMS = [
  `${MONTH_POSITION} of ${EVERY}months?`,
  `(?:every|each) ${MONTH_POSITION} of the month`,
  `(?:${EVERY}months?|monthly) on (?:the )?(?:last day|(?:first|second|third|fourth|last|${ORDINAL}) ${WEEKDAY})`,
  `(?:${EVERY}weeks?|weekly) on ${WEEKDAY}s?\\b${MORE_WEEKDAYS}`,
  `${EVERY}${WEEKDAY}s?\\b${MORE_WEEKDAYS}`,
  `${EVERY}${UNIT}s?`,
  `(?:once|twice|\\w+ times) (?:a ${UNIT}|daily)`,
  `${WEEKDAY_NAME}s${MORE_WEEKDAYS}`,
  `(?<!(?:this|next|last|between) )(?:${WEEKDAY_NAME}, ){0,5}${WEEKDAY_NAME},? and ${WEEKDAY_NAME}`,
  "weekdays|weekends",
  ADVERB,
];
const REPEAT = new RegExp(`\\b(?:${REPEAT_FORMS.join("|")})\\b`, "i");

// Much faster than REPEAT, and true wherever REPEAT matches.
const REPEAT_HINT = /every|each|once|twice|times|days|ends|day,? and|ly\b/i;

// The first match applies.
const FREQUENCY_PATTERNS = {
  yearly: /year|annually/,
  monthly: /month|quarter/,
  weekdays: /^(?:(?:every|each) weekday|weekdays)$/,
  weekly: new RegExp(`week(?!day)|fortnight|\\b${WEEKDAY}s?\\b`),
  daily: /\b(?:day|morning|afternoon|evening|night)s?$|^daily$/,
};
// These state no days. "Every second Tuesday" can be fortnightly or monthly.
const INEXACT_REPEAT = new RegExp(
  `few|couple|once|twice|times|^every (?:last \\w+|${ORDINAL} ${WEEKDAY})$`,
);

const WEEKEND = [6, 0];
const WEEKDAY_WORDS = new RegExp(`\\b${WEEKDAY}s?\\b`, "g");
const WEEK_OF_MONTH = new RegExp(
  `\\b(last|[1-4](?=st|nd|rd|th))\\w* ${WEEKDAY}\\b`,
);
const DAY_OF_MONTH = /\b([1-9]|[12]\d|3[01])(?:st|nd|rd|th)\b/;
const DAY_PART = /(?:morning|afternoon|evening|night)s?$/i;
// A recurrence has no end date and no exceptions.
const RESTRICTION =
  /\b(?:except|apart from|but not|(?:until|till) (?!\d\d?(?::|[ap]m|$))|(?:this|next) (?:week|month)|for (?:a|\d+|the next(?: \d+)?) (?:day|week|month))/i;
const CONNECTIVES =
  /^(?:[ ,]|of|on|the|from|starting|until|till|except|for|and)*$/i;

/** Rejects "we walked every day" and "every day is different". */
function isPlannedRepeat({ text, before, after }) {
  // "The last day of every month" is not in the past.
  const phrase = { text: text.replace(/\blast /i, ""), before, after };
  return (
    !isPast(phrase) && !/^(?:['’]s|is|are|feels?|seems?|last)\b/i.test(after)
  );
}

/** Returns the first planned repeat in `sentence` as `{ text, before, startIndex, endIndex }`, or null. */
export function findRepeat(sentence) {
  const match = REPEAT_HINT.test(sentence) && REPEAT.exec(sentence);
  if (!match) return null;
  const [text] = match;
  const endIndex = match.index + text.length;
  const before = sentence.slice(0, match.index).trim();
  const after = sentence.slice(endIndex).trim();
  return isPlannedRepeat({ text, before, after })
    ? { text, before, startIndex: match.index, endIndex }
    : null;
}

/** False for a day that is unrelated to `repeat`: "ask tomorrow about the pills I take every day". */
export function isPartOfRepeat(phrase, repeat, sentence) {
  const textBetween = sentence.slice(
    Math.min(phrase.endIndex, repeat.endIndex),
    Math.max(phrase.startIndex, repeat.startIndex),
  );
  return !phrase.hasDay || CONNECTIVES.test(textBetween);
}

/** Replaces `repeat` with spaces, so that its words are not parsed as a date. "Every morning" supplies a time, and stays. */
export function maskRepeat(sentence, { text, startIndex, endIndex }) {
  return DAY_PART.test(text)
    ? sentence
    : sentence.slice(0, startIndex).padEnd(endIndex) + sentence.slice(endIndex);
}

const normalizeWords = (text) =>
  text.toLowerCase().replace(SPELLED_NUMBER, convertToDigits);

function parseInterval(text) {
  const [, count = "1"] =
    /(?:every|each) (other|\d+)(?!.* of the month)/.exec(text) ?? [];
  const unitCount = /fortnight/.test(text) ? 2 : /quarter/.test(text) ? 3 : 1;
  return (count === "other" ? 2 : Number(count)) * unitCount;
}

/** Returns `Date#getDay` indexes, or undefined if `text` names no weekday. */
function parseWeekdays(text) {
  if (/weekend/.test(text)) return WEEKEND;
  return text
    .match(WEEKDAY_WORDS)
    ?.map((word) => WEEKDAYS.indexOf(word.slice(0, 3)));
}

/** Returns the recurrence fields for the day of a monthly repeat, or null if they cannot represent it. */
function parseMonthPosition(text, sentence) {
  const weekdays = parseWeekdays(text);
  if (weekdays) {
    const week = WEEK_OF_MONTH.exec(text)?.[1];
    if (!week) return null;
    return {
      weekdays,
      weekOfMonth: week === "last" ? LAST_POSITION : Number(week),
    };
  }
  if (/\b(?:last|end)\b/.test(text)) return { dayOfMonth: LAST_POSITION };
  const day = DAY_OF_MONTH.exec(sentence)?.[1];
  return day ? { dayOfMonth: Number(day) } : {};
}

function parseDays(frequency, text, sentence) {
  if (frequency === "monthly") return parseMonthPosition(text, sentence);
  return frequency === "weekly" ? { weekdays: parseWeekdays(text) } : {};
}

/**
 * Returns `{ recurrence, date }`, where `date` is the first occurrence on or
 * after `startDate`, or null if no recurrence can represent `repeat`.
 */
export function resolveRepeat(repeat, sourceSentence, startDate) {
  const text = normalizeWords(repeat.text);
  const sentence = normalizeWords(sourceSentence);
  const frequency = Object.keys(FREQUENCY_PATTERNS).find((key) =>
    FREQUENCY_PATTERNS[key].test(text),
  );
  if (!frequency || INEXACT_REPEAT.test(text) || RESTRICTION.test(sentence))
    return null;
  const interval = parseInterval(text);
  const days = parseDays(frequency, text, sentence);
  if (days === null || interval < 1 || interval > MAX_INTERVAL) return null;
  const recurrence = createRecurrence(
    { frequency, interval, ...days },
    startDate,
  );
  return { recurrence, date: recurrence.anchorDate };
}
