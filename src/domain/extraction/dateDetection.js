import { startOfDay } from "date-fns/startOfDay";
import { toDateKey } from "../dates";
import { isDeadline } from "./datePhrases/filter";
import { parsePhrases } from "./datePhrases/parse";
import { removeSpans } from "./datePhrases/remainder";
import {
  findRepeat,
  isPartOfRepeat,
  maskRepeat,
  resolveRepeat,
} from "./datePhrases/repeat";
import { getDayPart } from "./datePhrases/resolve";
import { selectDate } from "./datePhrases/select";

// The full stop of "3 p.m. Friday" or "Jan. 5" does not end a sentence.
const SENTENCE_SEPARATOR = /\n|[!?;] |\. (?!\d)(?<![ap]\.m\. )/i;

/**
 * Returns the first date in `text` that is not before `now` (a Date or
 * milliseconds) as { date: "YYYY-MM-DD", time: "HH:mm" | null, end }, or null.
 * `end` is the stated end as { date, time }, or null. `locale` selects the
 * day-month order, and a date before `minDate` is skipped. See docs/date-detection.md.
 */
export function detectDate(text, now, locale = "en-US", minDate = "") {
  const reference = new Date(now);
  for (const sentence of text.split(SENTENCE_SEPARATOR)) {
    const phrases = parsePhrases(sentence, reference, locale);
    const match = selectDate(phrases, reference, minDate);
    if (match) return { date: match.date, time: match.time, end: match.end };
  }
  return null;
}

/** Returns the `{ date, time, end, recurrence, spans }` of `repeat`, or null if no recurrence can represent it. */
function resolveSeries(repeat, clause, phrases, reference) {
  // "Every day at 8" is the morning, also when it is written after 8:00.
  const match = selectDate(phrases, startOfDay(reference));
  const today = toDateKey(reference);
  const hasStartDate = match?.spans.some(({ hasDay }) => hasDay);
  const series = resolveRepeat(
    repeat,
    clause,
    hasStartDate ? match.date : today,
  );
  return (
    series && {
      ...series,
      time: match?.time ?? null,
      end: null,
      spans: [repeat, ...(match?.spans ?? [])],
    }
  );
}

/** Returns the series of `repeat`, unless `clause` has a date that is unrelated to it. */
function resolveRepeatingClause(repeat, clause, reference, locale) {
  const phrases = parsePhrases(maskRepeat(clause, repeat), reference, locale);
  const match = selectDate(phrases, reference);
  return !match || isPartOfRepeat(match.spans[0], repeat, clause)
    ? resolveSeries(repeat, clause, phrases, reference)
    : match;
}

/** Returns the first upcoming date in `phrases`, or else a time that they state for earlier today. */
function selectSingleDate(phrases, reference) {
  return (
    selectDate(phrases, reference) ?? selectDate(phrases, startOfDay(reference))
  );
}

/**
 * Returns `{ date, time, end, recurrence, dayPart, isDeadline, remainder }` for
 * one `clause`, or null if it has no date from today on or has a repeat that no
 * recurrence can represent. For a repeat, `date` is the first occurrence.
 * `dayPart` is "morning", "afternoon", "evening" or null. `remainder` is `clause`
 * without the date, time and repeat words and their prepositions.
 */
export function findSchedule(clause, now, locale = "en-US") {
  const reference = new Date(now);
  const repeat = findRepeat(clause);
  const schedule = repeat
    ? resolveRepeatingClause(repeat, clause, reference, locale)
    : selectSingleDate(parsePhrases(clause, reference, locale), reference);
  if (!schedule) return null;
  const { date, time, end, recurrence = null, spans } = schedule;
  return {
    date,
    time,
    end,
    recurrence,
    dayPart: getDayPart(spans),
    isDeadline: spans.some(isDeadline),
    remainder: removeSpans(clause, spans),
  };
}
