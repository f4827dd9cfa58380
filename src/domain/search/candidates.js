// Tokenizing is slow under an interpreter and regular expressions are not, so
// highlighting tokenizes only the words that a regular expression selects.

const MAX_PHRASE_COUNT = 24;
const LEADING_ASCII = /^[a-z0-9]{0,6}/;
// Follows the first letter, so that the engine can scan for that letter.
const IS_WORD_INITIAL = "(?<![A-Za-z0-9].)";
const ANY_CHARACTER = /\S/g;
// Any non-ASCII character except ’ can fold to the start of a term.
const NON_ASCII = "[\\u0080-\\u2018\\u201A-\\uFFFF]";

/** Returns a global pattern that matches in every word where a phrase can start. */
export function createCandidatePattern(phrases) {
  if (phrases.length > MAX_PHRASE_COUNT) return ANY_CHARACTER;
  const alternatives = phrases.map(({ terms }) => {
    const [prefix] = terms[0].match(LEADING_ASCII);
    if (prefix === "") return "[^A-Za-z0-9\\s]";
    // The "i" flag would make the non-ASCII class slow to compile.
    const [initial, ...letters] = [...prefix].map(
      (letter) => `[${letter}${letter.toUpperCase()}]`,
    );
    return [initial + IS_WORD_INITIAL, ...letters].join("['’-]?");
  });
  return new RegExp([NON_ASCII, ...alternatives].join("|"), "g");
}

/**
 * Returns the start of the first space-delimited word that `pattern` selects, or
 * -1. `offset` is the start of a word, and the result is never below it.
 */
export function findCandidateStart(text, pattern, offset) {
  pattern.lastIndex = offset;
  if (!pattern.test(text)) return -1;
  return Math.max(offset, text.lastIndexOf(" ", pattern.lastIndex - 1) + 1);
}
