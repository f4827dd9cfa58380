// A tier is `{ query, excludedQuery }`: the records that match one parsed query
// and not the narrower one before it. Results are listed tier by tier.
import { addSynonyms, addTopicWords, addWordVariants } from "./expandQuery";
import { parseQuery } from "./parseQuery";

// A longer query is pasted text, and expanding each of its words is slow.
const MAX_EXPANDED_CLAUSE_COUNT = 8;
const MAX_EXPANDED_LENGTH = 200;

function createTiers(queries) {
  return [...new Set(queries)].map((query, index, distinctQueries) => ({
    query,
    excludedQuery: distinctQueries[index - 1] ?? null,
  }));
}

/** Returns the tiers of typed `text`: exact matches, word variants, then synonyms. */
export function listSearchTiers(text) {
  const exactQuery = parseQuery(text);
  if (
    exactQuery.isPunctuation ||
    exactQuery.clauses.length > MAX_EXPANDED_CLAUSE_COUNT ||
    text.length > MAX_EXPANDED_LENGTH
  )
    return createTiers([exactQuery]);
  const variantQuery = addWordVariants(exactQuery);
  return createTiers([exactQuery, variantQuery, addSynonyms(variantQuery)]);
}

/** Returns the tiers that read a word of `text` as a topic, or none if no word names one. */
export function listTopicTiers(text) {
  const widestQuery = listSearchTiers(text).at(-1).query;
  const strongQuery = addTopicWords(widestQuery, "strong");
  const weakQuery = addTopicWords(strongQuery, "weak");
  return createTiers([widestQuery, strongQuery, weakQuery]).slice(1);
}
