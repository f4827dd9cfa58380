// A deleted entry's terms stay in its FTS5 table until every segment has been merged.
// That rewrites the whole table, so it runs in bounded batches, and `pendingErasures`
// lists the table until the merge is complete.
import { createYielder } from "../../utils/createYielder";
import { EVENT } from "../events";

const PAGES_PER_STEP = 32;
// Completes a small table: finish a partial merge, merge all segments, find no work.
const STEPS_PER_BATCH = 3;

/** Notes that the segments of the search `table` still hold the terms of deleted text. */
export async function requestErasure(transaction, table) {
  await transaction.run(
    "INSERT OR IGNORE INTO pendingErasures (searchTable) VALUES (?)",
    [table],
  );
}

async function getTotalChanges(transaction) {
  const { changeCount } = await transaction.getFirst(
    "SELECT total_changes() AS changeCount",
  );
  return changeCount;
}

/** Runs FTS5's `merge` command. Returns whether it did work, by the test that FTS5 documents. */
async function runMerge(transaction, table, pageCount) {
  const previousCount = await getTotalChanges(transaction);
  await transaction.run(
    `INSERT INTO ${table} (${table}, rank) VALUES ('merge', ${pageCount})`,
  );
  return (await getTotalChanges(transaction)) - previousCount >= 2;
}

/**
 * A positive page count continues a merge, and a negative one starts a merge of all
 * segments. Returns true if neither has work, so `table` holds no deleted entry.
 */
async function mergeSegments(transaction, table) {
  for (let step = 0; step < STEPS_PER_BATCH; step += 1) {
    const hasMerged =
      (await runMerge(transaction, table, PAGES_PER_STEP)) ||
      (await runMerge(transaction, table, -PAGES_PER_STEP));
    if (!hasMerged) return true;
  }
  return false;
}

function listPendingErasures(transaction) {
  return transaction.getAll("SELECT searchTable FROM pendingErasures");
}

/** Runs one batch for each table that awaits erasure. Returns the number of those tables. */
export async function runErasureBatch(transaction) {
  const erasures = await listPendingErasures(transaction);
  for (const { searchTable } of erasures) {
    if (!(await mergeSegments(transaction, searchTable))) continue;
    await transaction.run("DELETE FROM pendingErasures WHERE searchTable = ?", [
      searchTable,
    ]);
    transaction.markChanged(EVENT.indexErasures);
  }
  return erasures.length;
}

/** Ends a permanent deletion with one batch. `finishErasure` does whatever remains. */
export async function eraseDeletedText(transaction) {
  const tableCount = await runErasureBatch(transaction);
  if (tableCount > 0) transaction.markChanged(EVENT.erasures);
}

/** Runs batches until no erasure is pending or `signal` aborts. A later call resumes. */
export async function finishErasure(database, signal) {
  const yieldIfDue = createYielder();
  while (!signal?.aborted) {
    const erasures = await database.read(listPendingErasures);
    if (erasures.length === 0) return;
    await database.write(runErasureBatch);
    await yieldIfDue();
  }
}
