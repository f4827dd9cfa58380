import { createTagKey } from "./document";

// FTS5 opens an iterator for each term, so a pasted page would take seconds.
const MAX_CLAUSE_COUNT = 12;
const MAX_PHRASE_LENGTH = 12;

/**
 * Returns the FTS5 `expression` for `clauses` and an optional exact `tag`,
 * without the records that match the optional `excludedClauses`.
 * When `isExact` is false the expression covers only the longest clauses and
 * selects a superset, which the caller filters with `matchesClauses`.
 */
export function createMatchExpression(
  clauses,
  tag = null,
  excludedClauses = null,
) {
  const selectedClauses = [...clauses]
    .sort((left, right) => getClauseLength(right) - getClauseLength(left))
    .slice(0, MAX_CLAUSE_COUNT);
  const operands = selectedClauses.map(
    (clause) => `(${clause.map(formatPhrase).join(" OR ")})`,
  );
  if (tag !== null) operands.push(`"${createTagKey(tag)}"`);
  const isExact =
    clauses.length <= MAX_CLAUSE_COUNT &&
    clauses.flat().every(({ terms }) => terms.length <= MAX_PHRASE_LENGTH);
  const exclusion = excludedClauses
    ? ` NOT (${createMatchExpression(excludedClauses).expression})`
    : "";
  return { expression: `(${operands.join(" AND ")})${exclusion}`, isExact };
}

function getClauseLength([phrase]) {
  return phrase.terms.join("").length;
}

// `normalizeTerm` leaves no ASCII quote in a term.
function formatPhrase({ terms, isPrefix }) {
  const text = terms.slice(0, MAX_PHRASE_LENGTH).join(" ");
  return `"${text}"${isPrefix ? "*" : ""}`;
}
