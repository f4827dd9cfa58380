import { listOtherForms } from "../../domain/search/keywords";
import {
  findClosestWord,
  getMaxEditCount,
  listFirstLetterVariants,
} from "../../domain/search/spelling";
import { tokenizeText } from "../../domain/search/tokenize";
import { SEARCH_TABLES } from "./searchIndex";

const MAX_QUERY_WORD_COUNT = 6;

function selectFromEachTable(createSelect) {
  return SEARCH_TABLES.map(createSelect).join(" UNION ALL ");
}

async function isKnownPrefix(transaction, term) {
  const sql = selectFromEachTable(
    (table) => `SELECT 1 FROM ${table} WHERE ${table} MATCH ?`,
  );
  return (
    (await transaction.getFirst(
      `${sql} LIMIT 1`,
      SEARCH_TABLES.map(() => `"${term}"*`),
    )) !== null
  );
}

/** Indexed words that can be within reach of `term`, which consists of letters only. */
function listCandidates(transaction, term) {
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

/** An indexed word one edit from `term`, else another form of it, else a more distant word, or null. */
async function findReplacement(transaction, term) {
  const candidates = await listCandidates(transaction, term);
  const nearestWord = findClosestWord(term, candidates, 1);
  if (nearestWord !== null) return nearestWord;
  for (const form of listOtherForms(term)) {
    if (await isKnownPrefix(transaction, form)) return form;
  }
  return findClosestWord(term, candidates);
}

/** `query` with its unknown words replaced by indexed ones, or null if none changes. */
export async function findSpellingCorrection(transaction, query) {
  const tokens = tokenizeText(query);
  if (tokens.length > MAX_QUERY_WORD_COUNT) return null;
  let correction = query;
  // From the end, so that a replacement does not move the remaining offsets.
  for (const { term, start, end } of tokens.reverse()) {
    if (getMaxEditCount(term) === 0 || (await isKnownPrefix(transaction, term)))
      continue;
    const word = await findReplacement(transaction, term);
    if (word !== null)
      correction = correction.slice(0, start) + word + correction.slice(end);
  }
  return correction === query ? null : correction;
}
