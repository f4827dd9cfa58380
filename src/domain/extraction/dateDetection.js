import { startOfDay } from "date-fns/startOfDay";
import { toDateKey } from "../dates";
import { extractExcerpt, getSourceLine } from "./datePhrases/excerpt";
import {
  hasUnparsedDay,
  isDeadline,
  isScheduledPhrase,
} from "./datePhrases/filter";
import { normalizeText } from "./datePhrases/normalize";
import { parsePhrases } from "./datePhrases/parse";
import {
  findFirstRepeat,
  findPhraseRepeat,
  resolveRepeat,
} from "./datePhrases/repeat";
import { resolveEnd, resolvePhrase } from "./datePhrases/resolve";

// Room for "on " or punctuation around a date that has a line to itself.
const MAX_DATE_LINE_REMAINDER = 3;

/**
 * Returns the first `{ date, time, end, phrase, timePhrase }` in `normalizedText`
 * that is upcoming at `reference` and not before `minDate`, or null.
 */
function findFirstDate(normalizedText, reference, minDate = "") {
  const phrases = parsePhrases(normalizedText, reference).filter(
    isScheduledPhrase,
  );

  for (const phrase of phrases) {
    // The day and the time can be separate phrases: "Friday dentist at 3".
    const sentencePhrases = phrases.filter(
      ({ sentenceIndex }) => sentenceIndex === phrase.sentenceIndex,
    );
    const dayPhrases = sentencePhrases.filter(({ hasDay }) => hasDay);
    if (!phrase.hasDay && (dayPhrases.length > 0 || hasUnparsedDay(phrase)))
      continue;
    const timePhrase =
      phrase.hasTime || dayPhrases.length > 1
        ? phrase
        : sentencePhrases.find(({ hasTime }) => hasTime);
    const start = resolvePhrase(phrase, timePhrase, reference);
    if (start && start.date >= minDate)
      return {
        ...start,
        end: resolveEnd(timePhrase, start),
        phrase,
        timePhrase,
      };
  }
  return null;
}

/** True for "remind me to call at 4", but not for "dentist at 3, remind me the day before". */
function hasReminderRequest(text, phrase) {
  return (
    /\bremind me to\b/i.test(text) ||
    /\bremind me\b/i.test(phrase?.before ?? text)
  );
}

/**
 * Returns the first date in `text` that is not before `now` (a Date or
 * milliseconds) as { date: "YYYY-MM-DD", time: "HH:mm" | null, end }, or null.
 * `end` is the stated end as { date, time }, or null. `locale` selects the
 * day-month order, and a date before `minDate` is skipped. See docs/date-detection.md.
 */
export function detectDate(text, now, locale = "en-US", minDate = "") {
  const normalizedText = normalizeText(extractExcerpt(text), locale);
  const match = findFirstDate(normalizedText, new Date(now), minDate);
  return match && { date: match.date, time: match.time, end: match.end };
}

/**
 * `detectDate`, with the `line` of `text` that holds the date ("" if it
 * holds nothing else), a `recurrence` or null, `isReminderRequested` and the
 * `kind` of item that fits. For a repeat, `date` is the first occurrence.
 * Returns null for a repeat that no recurrence can represent.
 */
export function detectSchedule(text, now, locale = "en-US") {
  const normalizedText = normalizeText(extractExcerpt(text), locale);
  const match = findFirstDate(normalizedText, new Date(now));
  const repeat = match
    ? findPhraseRepeat(match.phrase)
    : findFirstRepeat(normalizedText);
  if (!match && !repeat) return null;

  const sourceLine = getSourceLine(text, (match?.phrase ?? repeat).lineIndex);
  const isDateOnly =
    match !== null &&
    sourceLine.trim().length <=
      match.phrase.text.length + MAX_DATE_LINE_REMAINDER;
  const line = isDateOnly ? "" : sourceLine;
  const isReminderRequested = hasReminderRequest(
    isDateOnly ? text : sourceLine,
    match?.phrase,
  );
  const details = { line, isReminderRequested, end: match?.end ?? null };
  if (!repeat) {
    const { date, time, phrase, timePhrase } = match;
    const isEvent =
      time !== null &&
      !isReminderRequested &&
      ![phrase, timePhrase].some(isDeadline);
    return {
      ...details,
      kind: isEvent ? "event" : "task",
      date,
      time,
      recurrence: null,
    };
  }
  // "Every day at 8" is the morning, also when it is written after 8:00.
  const time = findFirstDate(normalizedText, startOfDay(now))?.time ?? null;
  // chrono-node reads "weekday" as the next one after today.
  const hasStartDate = match !== null && !/weekday/i.test(match.phrase.text);
  const series = resolveRepeat(
    repeat,
    hasStartDate ? match.date : toDateKey(now),
  );
  return series && { ...details, ...series, kind: "task", time };
}

/**
 * The `{ date, time, end, recurrence }` in a stored `text`, or null if it has
 * none or that day has passed. "Tomorrow" counts from `writtenAt`.
 */
export function detectStoredSchedule(text, { writtenAt, now, locale }) {
  const schedule = detectSchedule(text, now, locale);
  if (schedule?.recurrence) return schedule;
  const detection = detectDate(text, writtenAt, locale, toDateKey(now));
  return detection && { ...detection, recurrence: null };
}
