import { MONTH, ORDINAL } from "./patterns";

const DATE_PREPOSITION = /\b(?:on|by|due|until|till|before|for|from|every)$/i;
const LEADING_PREPOSITION = /^(?:on|at|this|next)\b/i;
const DETERMINER_OR_SUBJECT =
  /(?:\b(?:the|an?|my|our|your|his|their|some|no|of|in|i|we|you|he|she|they|it|just|and|got)|')$/i;
const SUNLIGHT_MODIFIER =
  /\b(?:more|less|much|enough|any|full|direct|partial)$/i;
// Matches text that does not continue a noun phrase.
const PHRASE_BOUNDARY =
  /^(?:$|[^\w%'"/-]|- |(?:at|with|to|for|and|or|in|on|about|re|if|so|but|then|please|before|after|from|because|is|i|we|sharp)\b)/i;
// Halves, thirds, quarters, ratings out of 5 or 10, and "24/7".
const COMMON_FRACTION =
  /^(?:1\/2|[12]\/3|[13]\/4|[1-5]\/5|(?:\d|10)\/10|24\/7)$/;
const COUNTER_NOUN =
  /\b(?:chapter|page|part|episode|step|level|round|week|size|score|scored|got|done)$/i;
const OCCASION =
  /\b(?:b-?day|birthday|anniversary|wedding|party|appt|appointment|dentist|doctor|vet|meeting|exam|flight|deadline|starts|ends|expires|renews)\b/i;
const OFFSET_MARKER =
  /\b(?:in|within|next|later|from|end|(?:after|before) \w+)\b/i;
const PAST_VERB =
  /\b(?:was|were|had|did|went|saw|met|ran|came|took|felt|woke|slept|ate|spent|won|lost|since|happened|finished|started|arrived|walked|visited|scored)\b/i;
const FUTURE_MARKER =
  /\b(?:tomorrow|next|will|due|until|till|by|need|must|remind|remember|appointment|get)\b|'ll\b|\b(?:for|to)$/i;

const UNPARSED_DAY = new RegExp(
  `\\b(?:${ORDINAL}(?= *(?:$|[,.!]))|next (?:week|month|year)(?!')|in ${MONTH})\\b`,
  "i",
);
const DEADLINE_MARKER =
  /\b(?:due(?: on)?|deadline(?: is|:)?|before|(?<!\b(?:stop|com|drop|pop|swing|pass)\w* )by)$/i;

const hasPreposition = ({ text, before }) =>
  LEADING_PREPOSITION.test(text) || DATE_PREPOSITION.test(before);
const endsAtBoundary = ({ after }) => PHRASE_BOUNDARY.test(after);

/** "for 20 minutes", "5 m of cable", "now", "in a second" */
function isDurationOrPresent({ text, components }) {
  if (
    /^(?:now|in an? (?:minute|sec|second)|this (?:week|month|year))$/i.test(
      text,
    )
  )
    return true;
  return (
    components.tags().has("result/relativeDate") && !OFFSET_MARKER.test(text)
  );
}

/** "last Friday", "we met on Monday", "today was hard" */
export function isPast({ text, before, after }) {
  if (/\b(?:last|past|ago|yesterday|earlier)\b/i.test(text)) return true;
  const clause = before.split(/,|\b(?:but|so|and)\b/i).pop();
  return (
    (PAST_VERB.test(clause) ||
      /^(?:i |we )?(?:was|were|went|had|felt)\b/i.test(after)) &&
    !FUTURE_MARKER.test(`${text} ${clause}`)
  );
}

/** "The Day After Tomorrow", "Wednesday Addams", "a Sunday roast", "today's paper", "weekend jobs" */
function isNameOrModifier(phrase) {
  const { text, before, after, hasTime } = phrase;
  if (hasTime || hasPreposition(phrase) || /\d/.test(text)) return false;
  return (
    /^(?:[A-Z][a-z]+ ){2,}[A-Z][a-z]+$/.test(text) ||
    after.startsWith("'s") ||
    (/^weekend$/i.test(text) && before === "" && /^[a-z]+$/i.test(after)) ||
    (/^[A-Z]\w+day\b/.test(text) && /^[A-Z][a-z]/.test(after)) ||
    (/\b(?:the|an?|my|our)$/i.test(before) &&
      !/^(?:day|end|weekend)\b/i.test(text))
  );
}

/** "sun cream", "more sun", "we sat", "these 2 may break" */
function isHomonym(phrase) {
  const { text, before } = phrase;
  if (/^(?:\d+(?:th)? (?:may|march)|(?:may|march) \d+)$/i.test(text))
    return !hasPreposition(phrase) && !endsAtBoundary(phrase);
  if (!/^(?:(?:on|this|next) )?(?:sat|sun|wed|mon)\W*$/i.test(text))
    return false;
  if (hasPreposition(phrase)) return !endsAtBoundary(phrase);
  return (
    /^\w/.test(phrase.after) ||
    DETERMINER_OR_SUBJECT.test(before) ||
    (/^sun/i.test(text) && SUNLIGHT_MODIFIER.test(before))
  );
}

/** "the 2nd coat", "chapter 3/4", "version 1.10.30" */
function isOrdinalOrFraction(phrase) {
  const { text, before } = phrase;
  if (/^the \d+\w\w$/i.test(text))
    return (
      !endsAtBoundary(phrase) ||
      (!hasPreposition(phrase) && parseInt(text.slice(4), 10) < 4)
    );
  if (/^[\d.-]+$/.test(text) && !/\d{4}/.test(text))
    return !hasPreposition(phrase);
  if (!/^\d+\/\d+$/.test(text)) return false;
  if (!endsAtBoundary(phrase) || COUNTER_NOUN.test(before)) return true;
  return (
    COMMON_FRACTION.test(text) &&
    !DATE_PREPOSITION.test(before) &&
    !OCCASION.test(before)
  );
}

/** "look at 5 flats", "John 3:16", "flat 2a" */
function isNumberWithoutClock(phrase) {
  const { text, before, components, hasDay } = phrase;
  if (hasDay || /\d[ap]m\b|afternoon|night|morning|evening/i.test(text))
    return false;
  if (/^at \d\d?:\d\d/i.test(text))
    return /^(?:%|percent|each|per|a )/i.test(phrase.after);
  if (/^at \d\d?$/i.test(text))
    return !endsAtBoundary(phrase) || components.get("hour") > 12;
  const isRoundTime = /^(?:from )?\d\d?:[0-5][05]\b/i.test(text);
  return !isRoundTime || /\b(?:is|ratio|of|in)$/i.test(before);
}

/** "not tomorrow", "instead of Friday" */
function isNegated({ before }) {
  return /\b(?:(?<!why )not|instead of|rather than)(?: on| this)?$/i.test(
    before,
  );
}

/** "Tuesday" in "dentist Tuesday moved to Friday" */
function isSuperseded({ after }) {
  return /^,? ?(?:(?:is|was|has|been|got) )*(?:moved|rescheduled|changed|postponed|pushed)(?: back)? to\b/i.test(
    after,
  );
}

const REJECTION_RULES = [
  isSuperseded,
  isNegated,
  isDurationOrPresent,
  isPast,
  isNameOrModifier,
  isHomonym,
  isOrdinalOrFraction,
  isNumberWithoutClock,
];

/** Returns whether `phrase` states the day or time of something planned. */
export function isScheduledPhrase(phrase) {
  return (
    (phrase.hasDay || phrase.hasTime) &&
    !REJECTION_RULES.some((isRejected) => isRejected(phrase))
  );
}

/**
 * Returns whether the sentence of `phrase`, a time without a day, hints at a day
 * that was not parsed: "in March at 6pm", "Ali's 21st at 8".
 */
export function hasUnparsedDay({ before, text, after }) {
  return [before, `${before} ${text}`, after].some((part) =>
    UNPARSED_DAY.test(part),
  );
}

/** "by 5pm", "due Friday at noon", but not "stop by Friday at 3" */
export function isDeadline({ before, text }) {
  return DEADLINE_MARKER.test(before) || /\b(?:by|before)\b/i.test(text);
}
