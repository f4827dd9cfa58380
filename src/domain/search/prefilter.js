// Tokenizing is slow under an interpreter and regular expressions are not, so
// highlighting tokenizes only the words that a regular expression selects. The
// pattern may select a word that does not match, but never skips one that does.
import { isNumberPhrase } from "./numbers";

const MAX_ALTERNATIVE_COUNT = 24;
const LEADING_ASCII = /^[a-z0-9]{0,6}/;

const EVERY_WORD = /\S/g;
const DIGIT = "\\d";
const SYMBOL = "[^A-Za-z0-9\\s]";
const OPTIONAL_JOINER = "['’-]?";
// Any non-ASCII character except ’ can fold to the start of a term, as "É" does.
const NON_ASCII = "[\\u0080-\\u2018\\u201A-\\uFFFF]";
// Asserts that the character just matched began a word. It follows that
// character, so that the engine can scan for the character first.
const WAS_WORD_START = "(?<![A-Za-z0-9].)";

// The "i" flag would make NON_ASCII slow to compile.
function formatEitherCase(letter) {
  return `[${letter}${letter.toUpperCase()}]`;
}

/** Returns the pattern source for words that start with `prefix`: "em" selects "Email" and "e-mail". */
function formatWordStart(prefix) {
  const [initial, ...letters] = [...prefix].map(formatEitherCase);
  return [initial + WAS_WORD_START, ...letters].join(OPTIONAL_JOINER);
}

function formatPhraseStart(phrase) {
  if (isNumberPhrase(phrase)) return DIGIT;
  const [prefix] = phrase.terms[0].match(LEADING_ASCII);
  return prefix === "" ? SYMBOL : formatWordStart(prefix);
}

/** Returns a global pattern that matches in every word where one of `phrases` can start. */
export function createPrefilterPattern(phrases) {
  const alternatives = new Set();
  for (const phrase of phrases) {
    alternatives.add(formatPhraseStart(phrase));
    // A longer pattern costs more than it saves.
    if (alternatives.size > MAX_ALTERNATIVE_COUNT) return EVERY_WORD;
  }
  return new RegExp([NON_ASCII, ...alternatives].join("|"), "g");
}

/**
 * Returns the start of the first space-delimited word that `pattern` selects, or
 * -1. `offset` is the start of a word, and the result is never below it.
 */
export function findSelectedWordStart(text, pattern, offset) {
  pattern.lastIndex = offset;
  if (!pattern.test(text)) return -1;
  return Math.max(offset, text.lastIndexOf(" ", pattern.lastIndex - 1) + 1);
}
