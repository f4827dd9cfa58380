import { createMatchExpression } from "../../domain/search/matchExpression";

// Every lookup has a row limit, so the cost does not grow with the library.
const MATCH_LIMIT = 100;
const PAIR_MATCH_LIMIT = 20;
const MAX_KEYWORD_COUNT = 16;
const PAIRED_KEYWORD_COUNT = 5;
const RARE_MATCH_COUNT = 30;
// The share of a keyword's weight that a record earns through `looseClause` alone.
const LOOSE_MATCH_FACTOR = 0.75;
// The FTS5 expression that matches no record.
const EMPTY_PHRASE = '""';

/**
 * For each of `queries`, a list of clauses, the `sortKey`s of the newest `limit`
 * records in `searchTable` that match it. An empty clause matches none.
 */
async function listNewestMatches(transaction, searchTable, queries, limit) {
  if (queries.length === 0) return [];
  const expressions = queries.map((clauses) =>
    clauses.every((clause) => clause.length > 0)
      ? createMatchExpression(clauses).expression
      : EMPTY_PHRASE,
  );
  const rows = await transaction.getAll(
    `SELECT (SELECT json_group_array(rowid) FROM (
       SELECT rowid FROM ${searchTable} WHERE ${searchTable} MATCH value ORDER BY rowid DESC LIMIT ?
     )) AS sortKeys FROM json_each(?)`,
    [limit, JSON.stringify(expressions)],
  );
  return rows.map(({ sortKeys }) => JSON.parse(sortKeys));
}

/**
 * Returns `{ keyword, clause, looseClause }` for each of `keywords`, without the
 * phrases that no record has. Most generated word forms are not real words, and
 * every lookup would search the index for each of them.
 */
async function pruneClauses(transaction, searchTable, keywords) {
  const phrases = [
    ...new Set(keywords.flatMap(({ looseClause = [] }) => looseClause)),
  ].filter(({ isPrefix }) => !isPrefix);
  const matches = await listNewestMatches(
    transaction,
    searchTable,
    phrases.map((phrase) => [[phrase]]),
    1,
  );
  const absentPhrases = new Set(
    phrases.filter((_, index) => matches[index].length === 0),
  );
  const isPresent = (phrase) => !absentPhrases.has(phrase);
  return keywords.map((keyword) => ({
    keyword,
    clause: keyword.clause.filter(isPresent),
    looseClause: keyword.looseClause?.filter(isPresent) ?? [],
  }));
}

/** Returns `{ matchCount, weight, scoreBySortKey }`. A rarer keyword weighs more. */
function scoreMatches(closeMatches, looseMatches) {
  const matchCount = Math.max(closeMatches.length, looseMatches.length);
  const weight = 1 + Math.log(MATCH_LIMIT / Math.max(1, matchCount));
  const scoreBySortKey = new Map();
  for (const sortKey of looseMatches)
    scoreBySortKey.set(sortKey, weight * LOOSE_MATCH_FACTOR);
  for (const sortKey of closeMatches) scoreBySortKey.set(sortKey, weight);
  return { matchCount, weight, scoreBySortKey };
}

/** Returns `{ keyword, clause }` with the result of `scoreMatches` for each of `keywords`. */
async function lookUpKeywords(transaction, searchTable, keywords) {
  const prunedKeywords = await pruneClauses(transaction, searchTable, keywords);
  const matches = await listNewestMatches(
    transaction,
    searchTable,
    prunedKeywords.flatMap(({ clause, looseClause }) => [
      [clause],
      [looseClause],
    ]),
    MATCH_LIMIT,
  );
  return prunedKeywords.map(({ keyword, clause }, index) => ({
    keyword,
    clause,
    ...scoreMatches(matches[2 * index], matches[2 * index + 1]),
  }));
}

function listPairs(values) {
  return values.flatMap((first, index) =>
    values.slice(index + 1).map((second) => [first, second]),
  );
}

/**
 * A lookup that reached `MATCH_LIMIT` lacks its older records. This adds those
 * that also contain a second keyword, so an old record of common words is found.
 */
async function addPairMatches(transaction, searchTable, lookups) {
  const pairs = listPairs(lookups.slice(0, PAIRED_KEYWORD_COUNT)).filter(
    (pair) => pair.some(({ matchCount }) => matchCount === MATCH_LIMIT),
  );
  const matches = await listNewestMatches(
    transaction,
    searchTable,
    pairs.map((pair) => pair.map(({ clause }) => clause)),
    PAIR_MATCH_LIMIT,
  );
  for (const [index, pair] of pairs.entries()) {
    for (const { scoreBySortKey, weight } of pair)
      for (const sortKey of matches[index]) scoreBySortKey.set(sortKey, weight);
  }
}

function sumScores(lookups) {
  const matchesBySortKey = new Map();
  for (const { keyword, matchCount, scoreBySortKey } of lookups) {
    for (const [sortKey, score] of scoreBySortKey) {
      const match = matchesBySortKey.get(sortKey) ?? {
        sortKey,
        score: 0,
        keywords: [],
        rareKeywords: [],
      };
      match.score += score;
      match.keywords.push(keyword);
      if (matchCount <= RARE_MATCH_COUNT) match.rareKeywords.push(keyword);
      matchesBySortKey.set(sortKey, match);
    }
  }
  return [...matchesBySortKey.values()];
}

/**
 * Ranks the records of `searchTable` that contain any of `keywords`, each
 * `{ clause, looseClause? }`. Returns `{ sortKey, score, keywords, rareKeywords }`
 * by descending score, then newest first. A match lists its rarest keyword first.
 */
export async function rankByKeywords(transaction, searchTable, keywords) {
  const lookups = (
    await lookUpKeywords(
      transaction,
      searchTable,
      keywords.slice(0, MAX_KEYWORD_COUNT),
    )
  )
    .filter(({ matchCount }) => matchCount > 0)
    .sort((left, right) => left.matchCount - right.matchCount);
  await addPairMatches(transaction, searchTable, lookups);
  return sumScores(lookups).sort(
    (left, right) => right.score - left.score || right.sortKey - left.sortKey,
  );
}
