import { splitIntoChunks } from "../utils/splitIntoChunks";

// SQLite binds at most 32,766 parameters in one statement.
const MAX_ROW_COUNT = 500;

/**
 * Runs `command`, an INSERT or REPLACE without its VALUES clause, for `rows`, which
 * are arrays of column values. Runs no statement if `rows` is empty. `tuple` is the
 * SQL of one row, and defaults to one parameter for each column.
 */
export async function insertRows(transaction, command, rows, tuple) {
  for (const chunk of splitIntoChunks(rows, MAX_ROW_COUNT)) {
    const placeholders = tuple ?? `(${chunk[0].map(() => "?").join(",")})`;
    await transaction.run(
      `${command} VALUES ${chunk.map(() => placeholders).join(",")}`,
      chunk.flat(),
    );
  }
}
