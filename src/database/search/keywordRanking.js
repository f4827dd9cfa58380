import { createMatchExpression } from "../../domain/search/matchExpression";

// Every lookup has a row limit, so the cost does not grow with the library.
const MATCH_LIMIT = 100;
const PAIR_MATCH_LIMIT = 20;
const MAX_KEYWORD_COUNT = 16;
const PAIRED_KEYWORD_COUNT = 5;
const RARE_MATCH_COUNT = 30;
// The share of a keyword's weight that a record earns through `looseClause` alone.
const LOOSE_MATCH_FACTOR = 0.75;

/** The `sortKey`s of the newest records in `searchTable` that match all `clauses`. */
async function listNewestMatches(transaction, searchTable, clauses, limit) {
  const { sortKeys } = await transaction.getFirst(
    `SELECT json_group_array(rowid) AS sortKeys FROM (
       SELECT rowid FROM ${searchTable} WHERE ${searchTable} MATCH ? ORDER BY rowid DESC LIMIT ?
     )`,
    [createMatchExpression(clauses).expression, limit],
  );
  return JSON.parse(sortKeys);
}

/** Returns `{ keyword, matchCount, weight, scoreBySortKey }`. A rarer keyword weighs more. */
async function lookUpKeyword(transaction, searchTable, keyword) {
  const listMatches = (clause) =>
    listNewestMatches(transaction, searchTable, [clause], MATCH_LIMIT);
  const closeMatches = await listMatches(keyword.clause);
  const looseMatches = keyword.looseClause
    ? await listMatches(keyword.looseClause)
    : [];
  const matchCount = Math.max(closeMatches.length, looseMatches.length);
  const weight = 1 + Math.log(MATCH_LIMIT / Math.max(1, matchCount));
  const scoreBySortKey = new Map();
  for (const sortKey of looseMatches)
    scoreBySortKey.set(sortKey, weight * LOOSE_MATCH_FACTOR);
  for (const sortKey of closeMatches) scoreBySortKey.set(sortKey, weight);
  return { keyword, matchCount, weight, scoreBySortKey };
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
  for (const pair of listPairs(lookups.slice(0, PAIRED_KEYWORD_COUNT))) {
    if (pair.every(({ matchCount }) => matchCount < MATCH_LIMIT)) continue;
    const sortKeys = await listNewestMatches(
      transaction,
      searchTable,
      pair.map(({ keyword }) => keyword.clause),
      PAIR_MATCH_LIMIT,
    );
    for (const { scoreBySortKey, weight } of pair)
      for (const sortKey of sortKeys) scoreBySortKey.set(sortKey, weight);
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
  const lookups = [];
  for (const keyword of keywords.slice(0, MAX_KEYWORD_COUNT)) {
    const lookup = await lookUpKeyword(transaction, searchTable, keyword);
    if (lookup.matchCount > 0) lookups.push(lookup);
  }
  lookups.sort((left, right) => left.matchCount - right.matchCount);
  await addPairMatches(transaction, searchTable, lookups);
  return sumScores(lookups).sort(
    (left, right) => right.score - left.score || right.sortKey - left.sortKey,
  );
}
