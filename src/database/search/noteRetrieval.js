import { format } from "date-fns/format";
import { createExcerpt } from "../../domain/ai/aiText";
import { toDateKey } from "../../domain/dates";
import {
  extractKeywords,
  removeStopWords,
  stemWord,
} from "../../domain/search/keywords";
import {
  NOTE_COLUMNS,
  NOTE_PREVIEW_COLUMNS,
  toNoteCard,
} from "../notes/noteCards";
import { findSpellingCorrection } from "./spellingRepository";

// Every lookup has a row limit, so the cost does not grow with the library.
const MATCH_LIMIT = 100;
const PAIR_MATCH_LIMIT = 20;
const MAX_TERM_COUNT = 16;
const PAIRED_TERM_COUNT = 5;
const MIN_PREFIX_LENGTH = 3;

// The weight of a term that 30 notes contain.
const RARE_TERM_WEIGHT = 1 + Math.log(MATCH_LIMIT / 30);

const SOURCE_COUNT = 5;
const SOURCE_TOKEN_COUNT = 520;
const MIN_RELATIVE_SCORE = 0.5;

// The tokenizer leaves no quote in a term.
const formatTerm = (term) =>
  `"${term}"${term.length >= MIN_PREFIX_LENGTH ? "*" : ""}`;

async function listNewestMatches(transaction, terms, limit) {
  const { sortKeys } = await transaction.getFirst(
    `SELECT json_group_array(rowid) AS sortKeys FROM (
       SELECT rowid FROM noteSearch WHERE noteSearch MATCH ? ORDER BY rowid DESC LIMIT ?
     )`,
    [terms.map(formatTerm).join(" AND "), limit],
  );
  return JSON.parse(sortKeys);
}

function listPairs(values) {
  return values.flatMap((first, index) =>
    values.slice(index + 1).map((second) => [first, second]),
  );
}

/**
 * Ranks the notes that contain any of `terms`, best first, as
 * `{ sortKey, terms, rareTermCount, score }`. A rarer term weighs more. Pairs of
 * terms are looked up too, which finds an old note whose words are all common.
 */
export async function rankNotesByTerms(transaction, terms) {
  const termsBySortKey = new Map();
  const weights = new Map();
  const addMatches = (sortKeys, matchedTerms) => {
    for (const sortKey of sortKeys)
      termsBySortKey.set(
        sortKey,
        new Set([...(termsBySortKey.get(sortKey) ?? []), ...matchedTerms]),
      );
  };

  for (const term of [...new Set(terms)].slice(0, MAX_TERM_COUNT)) {
    const sortKeys = await listNewestMatches(transaction, [term], MATCH_LIMIT);
    if (sortKeys.length === 0) continue;
    weights.set(term, 1 + Math.log(MATCH_LIMIT / sortKeys.length));
    addMatches(sortKeys, [term]);
  }
  const rarestTerms = [...weights.keys()]
    .sort((left, right) => weights.get(right) - weights.get(left))
    .slice(0, PAIRED_TERM_COUNT);
  // A weight of 1 means that the term reached the limit, so its matches are incomplete.
  for (const pair of listPairs(rarestTerms).filter(
    ([, commonerTerm]) => weights.get(commonerTerm) === 1,
  )) {
    addMatches(
      await listNewestMatches(transaction, pair, PAIR_MATCH_LIMIT),
      pair,
    );
  }

  return [...termsBySortKey]
    .map(([sortKey, matchedTerms]) => ({
      sortKey,
      terms: [...matchedTerms].sort(
        (left, right) => weights.get(right) - weights.get(left),
      ),
      rareTermCount: [...matchedTerms].filter(
        (term) => weights.get(term) >= RARE_TERM_WEIGHT,
      ).length,
      score: [...matchedTerms].reduce(
        (sum, term) => sum + weights.get(term),
        0,
      ),
    }))
    .sort(
      (left, right) => right.score - left.score || right.sortKey - left.sortKey,
    );
}

/** The cards of the notes that contain any keyword of `query`, best first. */
export async function listPartialMatches(transaction, query, limit) {
  const terms = extractKeywords(query).map(({ term }) => term);
  if (terms.length < 2) return [];
  const matches = await rankNotesByTerms(transaction, terms);
  const rows = await transaction.getAll(
    `SELECT ${NOTE_COLUMNS} FROM json_each(?) AS ranks
     CROSS JOIN notes ON notes.sortKey = ranks.value ORDER BY ranks.key`,
    [JSON.stringify(matches.slice(0, limit).map(({ sortKey }) => sortKey))],
  );
  return rows.map((row) => toNoteCard(row, query));
}

/** The local day, and for an event the time, of the newest unfinished item of a note, or null. */
async function readPlannedTime(transaction, noteId) {
  const item = await transaction.getFirst(
    "SELECT start, dueDate FROM items WHERE noteId = ? AND status != 'done' ORDER BY sortKey DESC",
    [noteId],
  );
  return item?.start
    ? format(item.start, "yyyy-MM-dd HH:mm")
    : (item?.dueDate ?? null);
}

async function readSource(transaction, { sortKey, terms }) {
  const row = await transaction.getFirst(
    `SELECT ${NOTE_PREVIEW_COLUMNS}, notes.body AS fullBody FROM notes WHERE sortKey = ?`,
    [sortKey],
  );
  // A match that differs in its accents is missed, and the excerpt then starts at 0.
  const lowerCaseBody = row.fullBody.toLowerCase();
  const matchOffset = terms
    .map((term) => lowerCaseBody.indexOf(term.replace(" ", "")))
    .find((offset) => offset >= 0);
  return {
    card: toNoteCard(row),
    date: toDateKey(row.createdAt),
    plannedFor: await readPlannedTime(transaction, row.id),
    body: createExcerpt(row.fullBody, SOURCE_TOKEN_COUNT, matchOffset),
  };
}

/** Corrects the spelling of `question` only if it matches nothing as written. */
async function rankNotesByQuestion(transaction, question) {
  const rankByStems = (text) =>
    rankNotesByTerms(
      transaction,
      extractKeywords(text).map(({ term }) => stemWord(term)),
    );
  const matches = await rankByStems(question);
  if (matches.length > 0) return matches;
  const correction = await findSpellingCorrection(
    transaction,
    removeStopWords(question),
  );
  return correction === null ? [] : rankByStems(correction);
}

/** The notes most relevant to `question`, as `{ card, date, plannedFor, body }`, cut to fit the model's context. */
export async function findAnswerSources(transaction, question) {
  const matches = await rankNotesByQuestion(transaction, question);
  const sources = [];
  for (const match of matches.slice(0, SOURCE_COUNT)) {
    if (match.score >= matches[0].score * MIN_RELATIVE_SCORE)
      sources.push(await readSource(transaction, match));
  }
  return sources;
}
