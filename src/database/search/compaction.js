// Each write adds a segment to an FTS5 table, and a query seeks in every segment.
// FTS5's `automerge` would combine them in bursts that delay a Save, so it is off.
// Instead, a large write compacts in proportion to its size, and idle time does the rest.
import { SEARCH_TABLES } from "./searchTables";

export const PAGES_PER_STEP = 32;
// About twice the pages that this much text adds, so that compaction keeps up.
const TEXT_LENGTH_PER_PAGE = 500;

/** A positive `pageCount` combines segments of one size, and a negative one starts on all segments. */
function runMergeCommand(transaction, table, pageCount) {
  return transaction.run(
    `INSERT INTO ${table} (${table}, rank) VALUES ('merge', CAST(? AS INTEGER))`,
    [pageCount],
  );
}

async function getTotalChanges(transaction) {
  const { changeCount } = await transaction.getFirst(
    "SELECT total_changes() AS changeCount",
  );
  return changeCount;
}

/** `runMergeCommand`. Returns whether it did work, by the test that FTS5 documents. */
export async function runCompactionStep(transaction, table, pageCount) {
  const previousCount = await getTotalChanges(transaction);
  await runMergeCommand(transaction, table, pageCount);
  return (await getTotalChanges(transaction)) - previousCount >= 2;
}

/** Follows a write of `textLength` characters to `table`. A short text runs no statement. */
export async function compactAfterWrite(transaction, table, textLength) {
  const pageCount = Math.floor(textLength / TEXT_LENGTH_PER_PAGE);
  if (pageCount > 0) await runMergeCommand(transaction, table, pageCount);
}

/** Runs one step on the first table that needs one. Returns false if none does. */
export async function runCompactionBatch(transaction) {
  for (const table of SEARCH_TABLES) {
    if (await runCompactionStep(transaction, table, PAGES_PER_STEP))
      return true;
  }
  return false;
}
