import { tokenizeNumberSuffixes } from "./numbers";
import {
  areAdjacent,
  findCompounds,
  tokenizeText,
  tokenizePunctuation,
} from "./tokenize";

// No typed text yields a private-use character as a term, so no phrase matches
// across a boundary and no query matches a tag key.
const BOUNDARY = { term: "\uE000" };
const TAG_KEY_PREFIX = "\uE001";

/**
 * Returns the tokens of `text` in indexed order: words, compounds, number
 * suffixes, then punctuation, with a boundary wherever a phrase must not continue.
 * Highlighting matches against the same sequence as the index.
 */
export function createTokenSequence(text, { includePunctuation = true } = {}) {
  const tokens = tokenizeText(text);
  const sequence = [];
  let previous = null;
  for (const token of tokens) {
    const isCharacterPair =
      token.type === "character" && previous?.type === "character";
    if (isCharacterPair && !areAdjacent(previous, token)) {
      sequence.push(BOUNDARY);
    }
    sequence.push(token);
    previous = token;
  }
  for (const compound of findCompounds(text, tokens)) {
    sequence.push(BOUNDARY, compound);
  }
  for (const suffix of tokenizeNumberSuffixes(text)) sequence.push(suffix);
  if (!includePunctuation) return sequence;
  previous = null;
  for (const token of tokenizePunctuation(text)) {
    if (!previous || !areAdjacent(previous, token)) sequence.push(BOUNDARY);
    sequence.push(token);
    previous = token;
  }
  return sequence;
}

export function joinTerms(tokens) {
  return tokens.map((token) => token.term).join(" ");
}

/** Returns the space-separated terms of a record's searchable `texts`. */
export function createIndexText(texts) {
  return texts
    .map((text) => joinTerms(createTokenSequence(text)))
    .join(` ${BOUNDARY.term} `);
}

/** Returns a single term that identifies `tag` exactly, accents included. */
export function createTagKey(tag) {
  const codePoints = Array.from(tag, (character) =>
    character.codePointAt(0).toString(16),
  );
  return TAG_KEY_PREFIX + codePoints.join("x");
}
