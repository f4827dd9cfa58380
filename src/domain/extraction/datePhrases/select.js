import { hasUnparsedDay, isScheduledPhrase } from "./filter";
import { getDayPart, resolveEnd, resolvePhrase } from "./resolve";

/** "the 3pm meeting" and "my 4:30" name a thing by its time. */
const isTimeModifier = ({ before, hasDay, text }) =>
  !hasDay &&
  /^\d/.test(text) &&
  /\b(?:the|my|our|an?|his|her|their)$/i.test(before);

/** Returns the parts of the day, such as "morning", that directly follow `phrase` but were parsed apart from it. */
function listAttachedDayParts(phrase, phrases) {
  return phrases.filter(
    ({ startIndex, text }) =>
      startIndex === phrase.endIndex + 1 &&
      /^(?:morning|afternoon|evening|night)$/i.test(text),
  );
}

/**
 * Returns the first `{ date, time, end, spans }` in the `phrases` of one sentence
 * that is upcoming at `reference` and not before `minDate`, or null. `spans`
 * holds the phrases that state it, the day first.
 */
export function selectDate(phrases, reference, minDate = "") {
  const scheduledPhrases = phrases.filter(isScheduledPhrase);
  const dayPhrases = scheduledPhrases.filter(({ hasDay }) => hasDay);
  const timePhrases = scheduledPhrases.filter(({ hasTime }) => hasTime);
  const mainTimePhrase =
    timePhrases.find((phrase) => !isTimeModifier(phrase)) ?? timePhrases[0];
  const startPhrases =
    dayPhrases.length === 0 && mainTimePhrase && !hasUnparsedDay(mainTimePhrase)
      ? [mainTimePhrase]
      : dayPhrases;

  for (const phrase of startPhrases) {
    // The day and the time can be separate phrases: "Friday dentist at 3".
    const timePhrase =
      phrase.hasTime || dayPhrases.length > 1
        ? phrase
        : (mainTimePhrase ?? phrase);
    const spans = [
      phrase,
      timePhrase,
      ...listAttachedDayParts(phrase, phrases),
    ];
    const start = resolvePhrase(
      phrase,
      timePhrase,
      getDayPart(spans),
      reference,
    );
    if (start && start.date >= minDate)
      return {
        ...start,
        end: resolveEnd(timePhrase, start),
        spans,
      };
  }
  return null;
}
