const SURROGATE_PAIR = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;

// A flag, or a code point with its marks, skin tone, tags and joined emoji.
// Hermes has no Intl.Segmenter.
const GRAPHEME =
  /[\u{1F1E6}-\u{1F1FF}]{2}|[^](?:[\p{M}\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]|\u200D[^])*/gu;

// Unicode's stream-safe format (UAX #15) allows 30 consecutive marks.
// U+FF9E and U+FF9F are letters that decompose to marks.
const MAX_MARK_COUNT = 30;
const MARK_RUN = /[\p{M}\uFF9E\uFF9F]+/gu;

/** Counts Unicode code points, the unit of every length limit. */
export function countCharacters(text) {
  return text.length - (text.match(SURROGATE_PAIR)?.length ?? 0);
}

export function isBlank(text) {
  return !/\S/.test(text);
}

/** Cuts `text` to at most `maxLength` characters, between graphemes. */
export function truncateText(text, maxLength) {
  if (text.length <= maxLength) return text;
  let result = "";
  let characterCount = 0;
  for (const [grapheme] of text.matchAll(GRAPHEME)) {
    characterCount += countCharacters(grapheme);
    if (characterCount > maxLength) break;
    result += grapheme;
  }
  return result;
}

/** `truncateText`, with an ellipsis where it cut. */
export function abbreviateText(text, maxLength) {
  const start = truncateText(text, maxLength);
  return start === text ? text : `${start.trimEnd()}…`;
}

/**
 * Cuts each run of combining marks to `MAX_MARK_COUNT`. `String.normalize` takes
 * quadratic time in the length of a run.
 */
export function truncateMarkRuns(text) {
  if (text.length <= MAX_MARK_COUNT) return text;
  return text.replace(MARK_RUN, (run) =>
    [...run].slice(0, MAX_MARK_COUNT).join(""),
  );
}

export function toSingleLine(text) {
  return text.replace(/[\r\n]+/g, " ");
}

/** Returns the first line that is not blank, trimmed. */
export function getFirstLine(text) {
  return text.match(/\S.*/)?.[0].trimEnd() ?? "";
}

/** Returns a message when `text` exceeds `maxLength`, otherwise null. */
export function getLengthError(text, maxLength) {
  if (text.length <= maxLength) return null;
  const characterCount = countCharacters(text);
  if (characterCount <= maxLength) return null;
  return `That is ${characterCount.toLocaleString("en")} characters, and the limit is ${maxLength.toLocaleString("en")}.`;
}
