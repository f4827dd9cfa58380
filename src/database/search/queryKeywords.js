import {
  addSynonyms,
  addTopicWords,
  addWordVariants,
  createExactPhrase,
} from "../../domain/search/expandQuery";
import { extractKeywords } from "../../domain/search/keywords";
import { createParsedQuery } from "../../domain/search/parseQuery";
import { findWordCorrection } from "./spellingRepository";

const MAX_KEYWORD_COUNT = 16;
const MIN_PREFIX_LENGTH = 3;

/**
 * Returns the keywords of typed `text` for `rankByKeywords`. `clause` matches the
 * whole word and its variants. `looseClause` adds longer words that start with it,
 * its synonyms, its topic and its corrected spelling.
 */
export async function listQueryKeywords(transaction, text) {
  const terms = [...new Set(extractKeywords(text).map(({ term }) => term))];
  const phrases = terms
    .slice(0, MAX_KEYWORD_COUNT)
    .map((term) => createExactPhrase(term.split(" ")));
  const closeQuery = addWordVariants(
    createParsedQuery(phrases.map((phrase) => [phrase])),
  );
  const looseQuery = addTopicWords(addSynonyms(closeQuery), "strong");
  const keywords = [];
  for (const [index, phrase] of phrases.entries()) {
    const looseClause = [...looseQuery.clauses[index]];
    if (terms[index].length >= MIN_PREFIX_LENGTH)
      looseClause.push({ ...phrase, isPrefix: true });
    const correction = await findWordCorrection(transaction, terms[index]);
    if (correction) looseClause.push(createExactPhrase([correction]));
    keywords.push({ clause: closeQuery.clauses[index], looseClause });
  }
  return keywords;
}
