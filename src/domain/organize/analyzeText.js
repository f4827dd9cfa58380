import { STOP_WORDS } from "../search/stopWords";
import { tokenizeText } from "../search/tokenize";
import { GENERIC_WORDS } from "./genericWords";

const LINK_OR_HASHTAG = /(?:https?:\/\/|www\.|#)\S+|\S@\S+/g;
const NOUN_MARKERS = new Set(
  "a an the my our your his her their for about of with from at in on".split(
    " ",
  ),
);
const CAPITALIZED_WORD = /^\p{Lu}/u;
const NON_NOUN = /\d|[a-z]{4}ly$|[a-z]{2}[a-df-z]ed$/;
const MIN_WORD_LENGTH = 3;
// A word that first occurs later in a long note is rarely its subject.
const MAX_SUBJECT_INDEX = 25;

/**
 * Returns the key that a word's singular and plural share. Unlike a stem, it
 * keeps "moving" apart from "move" and "plane" apart from "plan".
 */
export function getWordKey(term) {
  if (term.length <= MIN_WORD_LENGTH) return term;
  return term
    .replace(/([^s])s$/, "$1")
    .replace(/ie$/, "y")
    .replace(/(ch|sh|x|ss|o)e$/, "$1");
}

/** Returns the word keys of `text`, separated by spaces. */
export function getPhraseKey(text) {
  return tokenizeText(text)
    .map((token) => getWordKey(token.term))
    .join(" ");
}

export function isGenericWord(term) {
  return (
    STOP_WORDS.has(term) ||
    GENERIC_WORDS.has(term) ||
    GENERIC_WORDS.has(term.replace(/(?:s|ing)$/, "")) ||
    GENERIC_WORDS.has(term.replace(/ing$/, "e"))
  );
}

/**
 * Returns `keys`, the key of each word of `body` in order, and `subjects`, a
 * map from key to `{ text, isNoun }` of the words that could name a group.
 */
export function analyzeText(body) {
  const text = body.replace(LINK_OR_HASHTAG, " ");
  const tokens = tokenizeText(text);
  const keys = tokens.map((token) => getWordKey(token.term));
  const subjects = new Map();
  tokens.slice(0, MAX_SUBJECT_INDEX).forEach((token, index) => {
    if (!isSubject(token) || subjects.get(keys[index])?.isNoun) return;
    const word = text.slice(token.start, token.end);
    const previous = tokens[index - 1];
    const isMidSentence =
      previous && text.slice(previous.end, token.start) === " ";
    const isProperNoun = isMidSentence && CAPITALIZED_WORD.test(word);
    const isLabel = !previous && text[token.end] === ":";
    subjects.set(keys[index], {
      text: isProperNoun ? word : word.toLowerCase(),
      isNoun: isProperNoun || isLabel || NOUN_MARKERS.has(previous?.term),
    });
  });
  return { keys, subjects };
}

function isSubject({ type, term }) {
  return (
    type === "word" &&
    term.length >= MIN_WORD_LENGTH &&
    !isGenericWord(term) &&
    !NON_NOUN.test(term)
  );
}
