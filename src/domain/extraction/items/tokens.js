import {
  DATE_LINK_WORDS,
  DATE_WORDS,
  FILLERS,
  HESITATIONS,
  SPELLING_BY_VARIANT,
  SUBJECTS,
} from "./wordLists/grammar";
import {
  ACTION_VERBS,
  AUXILIARY_VERBS,
  BASE_FORM_BY_PAST,
  PRESENT_VERBS,
} from "./wordLists/verbs";

const PLAIN_WORD = /^[a-z]+$/;
const OUTER_PUNCTUATION = /^[^\p{L}\p{N}&+]+|[^\p{L}\p{N}&+]+$/gu;
const PAUSE = /[,:–—]$|^-+$/;
const DATE_NUMBER = /^\d[\d:./-]*(?:[ap]\.?m|st|nd|rd|th|ish)?$/;
const SPOKEN_TIME = /^(?:at|by) (?!an?\b|the|this|first|one thing)\w/;
const VERB_PREFIX = /^(?:(?:re|un|de)(?=\w{4})|(?:re|pre|double)-)/;
const MIN_MISSPELLED_LENGTH = 5;
const MIN_SHORTENED_LENGTH = 7;
// Longer tokens are addresses or noise, and no word list holds one.
const MAX_WORD_LENGTH = 40;

function normalizeWord(text) {
  const lowerText = text.slice(0, MAX_WORD_LENGTH).toLowerCase();
  const word = PLAIN_WORD.test(lowerText)
    ? lowerText
    : lowerText.replace(/’/g, "'").replace(OUTER_PUNCTUATION, "");
  return SPELLING_BY_VARIANT.get(word) ?? word;
}

/**
 * Returns `{ text, word, isAfterPause }` for each word of `text`, where `word` is
 * its form in the word lists. Hesitations, dashes and emoji become pauses.
 */
export function tokenizeText(text) {
  const tokens = [];
  let isAfterPause = false;
  for (const part of text.match(/\S+/g) ?? []) {
    const word = normalizeWord(part);
    const isRange =
      PAUSE.test(part) && /\d(?:[ap]m)?$/.test(tokens.at(-1)?.text ?? "");
    // "ER" is a place, and "er" a hesitation.
    const isPause =
      (word === "" && !isRange && part !== "@") ||
      (HESITATIONS.has(word) && part !== "ER");
    if (!isPause) tokens.push({ text: part, word, isAfterPause });
    isAfterPause = isPause || PAUSE.test(part);
  }
  return tokens;
}

export const listWords = (tokens) => tokens.map((token) => token.word);
export const joinWords = (tokens) => listWords(tokens).join(" ");
export const joinText = (tokens) => tokens.map((token) => token.text).join(" ");

/** Returns the tokens before the first one that satisfies `predicate`, or all of them. */
export function takeUntil(tokens, predicate) {
  const index = tokens.findIndex(predicate);
  return index === -1 ? tokens : tokens.slice(0, index);
}

/** Returns the tokens from the first one that is not a filler. */
export function dropFillers(tokens) {
  // "First" is a filler in "first call Sam", but not in "first aid course".
  const isFiller = ({ word }, next) =>
    FILLERS.has(word) ||
    (word === "first" &&
      (SUBJECTS.has(next?.word) || ACTION_VERBS.has(next?.word)));
  return tokens.slice(
    takeUntil(tokens, (token, index) => !isFiller(token, tokens[index + 1]))
      .length,
  );
}

/** Returns whether `word` or its singular is in `nouns`. */
export function isNounIn(nouns, word) {
  if (nouns.has(word)) return true;
  return (
    word.endsWith("s") &&
    [
      word.slice(0, -1),
      word.replace(/es$/, ""),
      word.replace(/ies$/, "y"),
    ].some((singular) => nouns.has(singular))
  );
}

export function hasNoun(tokens, nouns) {
  return tokens.some(({ word }) => isNounIn(nouns, word));
}

export function hasWord(tokens, words) {
  return tokens.some(({ word }) => words.has(word));
}

export function isDateWord(word) {
  return DATE_WORDS.has(word) || DATE_NUMBER.test(word);
}

/** Returns the date phrase that `tokens` start with, or no tokens. */
export function takeDatePhrase(tokens) {
  const phrase = takeUntil(
    tokens,
    ({ word }) => !isDateWord(word) && !DATE_LINK_WORDS.has(word),
  );
  return phrase.some(({ word }) => isDateWord(word)) ||
    SPOKEN_TIME.test(joinWords(phrase))
    ? phrase
    : [];
}

export function isPastForm(word) {
  return (
    BASE_FORM_BY_PAST.has(word) ||
    (word.length > 4 && word.endsWith("ed") && !word.endsWith("eed"))
  );
}

/** Returns whether `word` is a subject or a verb that has one. */
export function isStatementWord(word) {
  return (
    SUBJECTS.has(word) || AUXILIARY_VERBS.has(word) || PRESENT_VERBS.has(word)
  );
}

/** Returns the action verb of which `word` is a past or "-ing" form, or null. */
export function findBaseForm(word) {
  const stem = word.replace(/(?:ed|ing)$/, "");
  if (stem === word) return BASE_FORM_BY_PAST.get(word) ?? null;
  const baseForms = [
    stem,
    `${stem}e`,
    stem.slice(0, -1),
    stem.replace(/i$/, "y"),
  ];
  return baseForms.find((form) => ACTION_VERBS.has(form)) ?? null;
}

/** Returns whether `word` is `verb` with two letters swapped, one doubled or one left out. */
function isMisspelling(word, verb) {
  if (Math.abs(word.length - verb.length) > 1) return false;
  let index = 0;
  while (index < word.length && word[index] === verb[index]) index += 1;
  if (word.length < verb.length)
    return (
      verb.length >= MIN_SHORTENED_LENGTH &&
      word.slice(index) === verb.slice(index + 1)
    );
  if (word.length > verb.length)
    return (
      word[index] === word[index - 1] &&
      word.slice(index + 1) === verb.slice(index)
    );
  return (
    word[index] === verb[index + 1] &&
    word[index + 1] === verb[index] &&
    word.slice(index + 2) === verb.slice(index + 2)
  );
}

const verbsByPrefix = new Map();
for (const verb of ACTION_VERBS) {
  const prefix = verb.slice(0, 2);
  verbsByPrefix.set(prefix, [...(verbsByPrefix.get(prefix) ?? []), verb]);
}

/** Returns whether `word` is an action verb, also with a prefix or a typing error after its second letter. */
export function isActionVerb(word) {
  if (ACTION_VERBS.has(word) || ACTION_VERBS.has(word.replace(VERB_PREFIX, "")))
    return true;
  if (word.length < MIN_MISSPELLED_LENGTH || isPastForm(word)) return false;
  return (verbsByPrefix.get(word.slice(0, 2)) ?? []).some((verb) =>
    isMisspelling(word, verb),
  );
}
