import { STOP_WORDS } from "./stopWords";
import { areAdjacent, tokenizeText } from "./tokenize";

const INFLECTION = /(?<=[a-z]{3})(ies|ing|ed|es|(?<!s)s)$/;

/** Removes an English inflection, so that the stem is a prefix of its other forms. */
export function stemWord(term) {
  return term.replace(INFLECTION, "");
}

/**
 * The tokens of `text` that can carry its topic, as `{ term, start }`. A script
 * without spaces yields each pair of adjacent characters, as a two-term phrase.
 */
export function extractKeywords(text) {
  return tokenizeText(text).flatMap((token, index, tokens) => {
    if (token.type !== "character")
      return STOP_WORDS.has(token.term) ? [] : [token];
    const next = tokens[index + 1];
    const isPair = next?.type === "character" && areAdjacent(token, next);
    return isPair ? [{ ...token, term: `${token.term} ${next.term}` }] : [];
  });
}

/** The words of `text` other than stop words, or `text` itself if it has none to remove. */
export function removeStopWords(text) {
  const tokens = tokenizeText(text);
  const keptTokens = tokens.filter((token) => !STOP_WORDS.has(token.term));
  return keptTokens.length === tokens.length
    ? text
    : keptTokens.map(({ start, end }) => text.slice(start, end)).join(" ");
}
