import { createMatchExpression } from "../../domain/search/matchExpression";
import { parseQuery } from "../../domain/search/parseQuery";
import { listSearchTiers } from "../../domain/search/searchTiers";
import {
  findClosestWord,
  getMaxEditCount,
  listFirstLetterVariants,
} from "../../domain/search/spelling";
import { listSynonyms, listTopicEntries } from "../../domain/search/synonyms";
import { tokenizeText } from "../../domain/search/tokenize";
import { SEARCH_TABLES } from "./searchTables";

const MAX_QUERY_WORD_COUNT = 6;

function selectFromEachTable(createSelect) {
  return SEARCH_TABLES.map(createSelect).join(" UNION ALL ");
}

async function hasMatch(transaction, { clauses }) {
  const { expression } = createMatchExpression(clauses);
  const sql = selectFromEachTable(
    (table) => `SELECT 1 FROM ${table} WHERE ${table} MATCH ?`,
  );
  return (
    (await transaction.getFirst(
      `${sql} LIMIT 1`,
      SEARCH_TABLES.map(() => expression),
    )) !== null
  );
}

/** Whether `term` or a variant of it is indexed, or is in the synonym or topic tables. */
async function isKnownWord(transaction, term) {
  return (
    // Most words are indexed as typed, which needs no word forms.
    (await hasMatch(transaction, parseQuery(term))) ||
    listSynonyms([term]).length > 0 ||
    listTopicEntries(term, "strong").length > 0 ||
    hasMatch(transaction, listSearchTiers(term).at(-1).query)
  );
}

/** Indexed words that can be within reach of `term`, which consists of letters only. */
function listSimilarWords(transaction, term) {
  const maxEditCount = getMaxEditCount(term);
  const [firstLetter] = term;
  const nextLetter = String.fromCodePoint(firstLetter.codePointAt(0) + 1);
  // Each letter that `term` lacks costs an edit.
  const tooManyOtherLetters = `${`*[^${term}]`.repeat(maxEditCount + 1)}*`;
  const sql = selectFromEachTable(
    (table) => `
      SELECT term, doc AS useCount FROM ${table}Vocabulary
      WHERE term >= ? AND term < ? AND abs(length(term) - ?) <= ? AND term NOT GLOB ?
      UNION ALL
      SELECT term, doc FROM json_each(?) CROSS JOIN ${table}Vocabulary ON term = value`,
  );
  const parameters = [
    firstLetter,
    nextLetter,
    term.length,
    maxEditCount,
    tooManyOtherLetters,
    JSON.stringify(listFirstLetterVariants(term)),
  ];
  return transaction.getAll(
    sql,
    SEARCH_TABLES.flatMap(() => parameters),
  );
}

/** The indexed word closest to an unknown `term`, or null if it is known or none is close. */
export async function findWordCorrection(transaction, term) {
  if (getMaxEditCount(term) === 0 || (await isKnownWord(transaction, term)))
    return null;
  return findClosestWord(term, await listSimilarWords(transaction, term));
}

/** `query` with its unknown words replaced by indexed ones, or null if none changes. */
export async function findSpellingCorrection(transaction, query) {
  const tokens = tokenizeText(query);
  if (tokens.length > MAX_QUERY_WORD_COUNT) return null;
  let correction = query;
  // From the end, so that a replacement does not move the remaining offsets.
  for (const { term, start, end } of tokens.reverse()) {
    const word = await findWordCorrection(transaction, term);
    if (word !== null)
      correction = correction.slice(0, start) + word + correction.slice(end);
  }
  return correction === query ? null : correction;
}
