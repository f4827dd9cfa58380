import { matchesClauses } from "../../domain/search/match";
import { createMatchExpression } from "../../domain/search/matchExpression";

const ORDERINGS = {
  newest: {
    direction: "DESC",
    operator: "<",
    initialCursor: Number.MAX_SAFE_INTEGER,
  },
  oldest: {
    direction: "ASC",
    operator: ">",
    initialCursor: Number.MIN_SAFE_INTEGER,
  },
};

/**
 * Returns `{ rows, nextCursor }` for the rows of `source.table` that match
 * `clauses` and `tag`. `source.getTexts(row)` returns a row's indexed texts.
 * Rows must satisfy the SQL `condition` and not match `excludedQuery`. With
 * `sortKeys`, the one page holds those rows, in that order, instead of matches.
 */
export async function readMatchPage(transaction, source, options) {
  if (options.sortKeys) return readRankedPage(transaction, source, options);
  const { table, searchTable, columns, getTexts } = source;
  const { clauses, tag, sortOrder, limit } = options;
  const { excludedQuery, condition = "TRUE" } = options;
  const { expression, isExact } = createMatchExpression(
    clauses,
    tag,
    excludedQuery?.clauses,
  );
  const rows = [];
  let { cursor } = options;
  do {
    const keyset = createKeyset(`${searchTable}.rowid`, sortOrder, cursor);
    const matchedRows = await transaction.getAll(
      `SELECT ${columns} FROM ${searchTable}
       CROSS JOIN ${table} ON ${table}.sortKey = ${searchTable}.rowid
       WHERE ${searchTable} MATCH ? AND ${condition} AND ${keyset.sql}`,
      [expression, keyset.cursor, limit + 1],
    );
    rows.push(
      ...matchedRows.filter(
        (row) => isExact || matchesClauses(getTexts(row), clauses),
      ),
    );
    cursor = matchedRows[limit]?.sortKey ?? null;
  } while (cursor !== null && rows.length <= limit);
  return createPage(rows, limit);
}

async function readRankedPage(transaction, { table, columns }, options) {
  const { sortKeys, condition = "TRUE", limit } = options;
  const rows = await transaction.getAll(
    `SELECT ${columns} FROM (SELECT key AS rank, value AS rankedKey FROM json_each(?))
     CROSS JOIN ${table} ON ${table}.sortKey = rankedKey
     WHERE ${condition} ORDER BY rank LIMIT ?`,
    [JSON.stringify(sortKeys), limit],
  );
  return { rows, nextCursor: null };
}

/** Returns `{ rows, nextCursor }` for the rows that satisfy SQL `condition`. */
export async function readTablePage(transaction, source, options) {
  const { table, columns, condition } = source;
  const { sortOrder, cursor, limit } = options;
  const keyset = createKeyset("sortKey", sortOrder, cursor);
  const rows = await transaction.getAll(
    `SELECT ${columns} FROM ${table} WHERE ${condition} AND ${keyset.sql}`,
    [keyset.cursor, limit + 1],
  );
  return createPage(rows, limit);
}

// `sql` takes the cursor and the row limit as parameters. FTS5 ignores a rowid
// bound that is not an integer, and a driver may bind a Number as REAL.
function createKeyset(column, sortOrder, cursor) {
  const { direction, operator, initialCursor } = ORDERINGS[sortOrder];
  return {
    sql: `${column} ${operator} CAST(? AS INTEGER)
          ORDER BY ${column} ${direction} LIMIT ?`,
    cursor: cursor ?? initialCursor,
  };
}

// A row beyond `limit` shows that another page exists.
function createPage(rows, limit) {
  return {
    rows: rows.slice(0, limit),
    nextCursor: rows.length > limit ? rows[limit - 1].sortKey : null,
  };
}
