import { addDaysToKey, parseDateKey } from "../../dates";
import { findOccurrenceFrom } from "../../planner/recurrence";
import { isPast } from "./filter";
import { convertToDigits, NUMBER_WORD, SPELLED_NUMBER } from "./numberWords";
import { ORDINAL, WEEKDAY, WEEKDAY_NAME, WEEKDAYS } from "./patterns";

const UNIT = `(?:${WEEKDAY}|minute|hour|day|morning|afternoon|evening|night|weekday|weekend|week|fortnight|month|quarter|year)`;
const INTERVAL = `(?:other|few|last|couple of|\\d+(?:st|nd|rd|th)?|${NUMBER_WORD})`;
// An adverb is a repeat only at the end of a clause, unlike in "the daily paper".
const ADVERB =
  "(?:daily|weekly|monthly|hourly|fortnightly|yearly|annually)(?=$|[,.!]| (?:at|on|from|starting)\\b)";
// "the 1st of" in "the 1st of every month"
const DAY_PREFIX = `(?:the )?(?:${ORDINAL}|${NUMBER_WORD}) of `;
const REPEAT = new RegExp(
  `\\b(?:${DAY_PREFIX}(?=(?:every|each) month))?(?:(?:every|each) (?:${INTERVAL} )?${UNIT}s?|(?:once|twice|\\w+ times) (?:a ${UNIT}|daily)|${WEEKDAY_NAME}s|weekdays|weekends|${ADVERB})\\b`,
  "i",
);

// Much faster than REPEAT, and true wherever REPEAT matches.
const REPEAT_HINT = /every|each|once|twice|times|days|ends|ly\b/i;

const FREQUENCY_PATTERNS = {
  daily: /^(?:(?:every|each) (?:day|morning|afternoon|evening|night)|daily)$/i,
  weekdays: /^(?:(?:every|each) weekday|weekdays)$/i,
  weekly: new RegExp(
    `^(?:(?:every|each) (?:week|${WEEKDAY})|weekly|${WEEKDAY_NAME}s)$`,
    "i",
  ),
  monthly: /(?:(?:every|each) month|^monthly)$/i,
};

const WEEKDAY_WORDS = new RegExp(`\\b${WEEKDAY}s?\\b`, "gi");
const DAY_OF_MONTH = /\b([1-9]|[12]\d|3[01])(?:st|nd|rd|th)\b/i;
// A recurrence has no end date and no exceptions.
const RESTRICTION =
  /\b(?:except|apart from|but not|(?:until|till) (?!\d\d?(?::|[ap]m|$))|(?:this|next) (?:week|month)|for (?:a|\d+|the next(?: \d+)?) (?:day|week|month))/i;
const CONNECTIVES =
  /^(?:[ ,]|of|on|the|from|starting|until|till|except|for|and)*$/i;

/** Rejects "we walked every day" and "every day is different". */
function isPlannedRepeat({ text, before, after }) {
  return (
    !isPast({ text, before, after }) &&
    !/^(?:['’]s|is|are|feels?|seems?|last)\b/i.test(after)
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

/** Returns null for several weekdays, "the first Monday of every month" and "the end of every month". */
function getAnchorDate(frequency, sentence, startDate) {
  const weekdayWords = sentence.match(WEEKDAY_WORDS) ?? [];
  if (frequency === "weekly" && weekdayWords.length > 0) {
    if (weekdayWords.length > 1) return null;
    const weekday = WEEKDAYS.indexOf(weekdayWords[0].slice(0, 3).toLowerCase());
    return addDaysToKey(
      startDate,
      (weekday - parseDateKey(startDate).getDay() + 7) % 7,
    );
  }
  if (frequency === "monthly") {
    if (weekdayWords.length > 0 || /\b(?:last|end)\b/i.test(sentence))
      return null;
    const day = DAY_OF_MONTH.exec(sentence)?.[1];
    // January has every day of the month.
    if (day) return `${startDate.slice(0, 4)}-01-${day.padStart(2, "0")}`;
  }
  return startDate;
}

/**
 * Returns `{ recurrence, date }`, where `date` is the first occurrence on or
 * after `startDate`, or null if no recurrence can represent `repeat`.
 */
export function resolveRepeat({ text }, sourceSentence, startDate) {
  const sentence = sourceSentence.replace(SPELLED_NUMBER, convertToDigits);
  const frequency = Object.keys(FREQUENCY_PATTERNS).find((key) =>
    FREQUENCY_PATTERNS[key].test(text),
  );
  if (!frequency || RESTRICTION.test(sentence)) return null;
  const anchorDate = getAnchorDate(frequency, sentence, startDate);
  if (anchorDate === null) return null;
  const recurrence = { frequency, anchorDate };
  return { recurrence, date: findOccurrenceFrom(recurrence, startDate) };
}
