import { extractExcerpt } from "./datePhrases/excerpt";
import { isScheduledPhrase } from "./datePhrases/filter";
import { normalizeText } from "./datePhrases/normalize";
import { parsePhrases } from "./datePhrases/parse";
import { resolvePhrase } from "./datePhrases/resolve";

/**
 * Returns the first date in `text` that is not before `now` (a Date or
 * milliseconds) as { date: "YYYY-MM-DD", time: "HH:mm" | null }, or null.
 * `locale` selects the day-month order. See docs/date-detection.md.
 */
export function detectDate(text, now, locale = "en-US") {
  const reference = new Date(now);
  const normalizedText = normalizeText(extractExcerpt(text), locale);
  const phrases = parsePhrases(normalizedText, reference).filter(
    isScheduledPhrase,
  );

  for (const phrase of phrases) {
    // The day and the time can be separate phrases: "Friday dentist at 3".
    const sentencePhrases = phrases.filter(
      ({ sentenceIndex }) => sentenceIndex === phrase.sentenceIndex,
    );
    const dayPhrases = sentencePhrases.filter(({ hasDay }) => hasDay);
    if (!phrase.hasDay && dayPhrases.length > 0) continue;
    const timePhrase =
      phrase.hasTime || dayPhrases.length > 1
        ? phrase
        : sentencePhrases.find(({ hasTime }) => hasTime);
    const detection = resolvePhrase(phrase, timePhrase, reference);
    if (detection) return detection;
  }
  return null;
}
