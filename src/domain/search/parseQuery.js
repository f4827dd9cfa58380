import { createPrefilterPattern } from "./prefilter";
import {
  APOSTROPHES,
  areAdjacent,
  areJoined,
  findCompounds,
  groupTokens,
  tokenizeText,
  tokenizePunctuation,
} from "./tokenize";

const NUMBER_SEPARATOR = /^\d[.,:/]\d$/;

// Each result on a page is highlighted with the same query.
let lastParse = { query: null };

/**
 * Parses typed text, which has no operators, into `clauses` and derived values.
 * A record matches when every clause does. A clause is an array of alternative
 * phrases `{ terms, isPrefix }`, where `isPrefix` applies to the last term.
 * Punctuation is searched for only when `query` contains nothing else.
 */
export function parseQuery(query) {
  if (lastParse.query !== query) {
    lastParse = { query, result: parseUncached(query) };
  }
  return lastParse.result;
}

/** Accepts typed text or an already parsed query, such as an expanded one. */
export function toParsedQuery(query) {
  return typeof query === "string" ? parseQuery(query) : query;
}

function parseUncached(query) {
  const tokens = tokenizeText(query);
  const isPunctuation = tokens.length === 0;
  const groups = isPunctuation
    ? groupTokens(tokenizePunctuation(query), areAdjacent)
    : groupTokens(tokens, (previous, next) =>
        continuesPhrase(query, previous, next),
      );
  const clausesByKey = new Map();
  for (const group of groups) {
    const clause = createClause(query, group);
    clausesByKey.set(JSON.stringify(clause), clause);
  }
  return createParsedQuery([...clausesByKey.values()], isPunctuation);
}

/** Returns `clauses` with the values that highlighting derives from them. */
export function createParsedQuery(clauses, isPunctuation = false) {
  const phrases = clauses.flat();
  const prefilterPattern = createPrefilterPattern(phrases);
  return { clauses, phrases, prefilterPattern, isPunctuation };
}

function continuesPhrase(query, previous, next) {
  return (
    areAdjacent(previous, next) ||
    areJoined(query, previous, next) ||
    NUMBER_SEPARATOR.test(query.slice(previous.end - 1, next.start + 1))
  );
}

function createClause(query, tokens) {
  const terms = tokens.map((token) => token.term);
  const last = tokens[tokens.length - 1];
  const [compound] = findCompounds(query, tokens);
  const isCompound =
    compound?.start === tokens[0].start && compound.end === last.end;
  if (!isCompound) return [{ terms, isPrefix: true }];
  // As a prefix, the "s" of "it's" would match "it seems".
  const isContraction = APOSTROPHES.includes(query[last.start - 1]);
  return [
    { terms, isPrefix: !isContraction },
    { terms: [compound.term], isPrefix: true },
  ];
}
