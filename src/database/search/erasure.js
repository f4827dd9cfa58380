// A deleted entry's terms stay in its FTS5 table until all segments are combined.
// That rewrites the whole table, so it runs in bounded batches, and `pendingErasures`
// lists the table until it is complete.
import { writeInBatches } from "../batches";
import { EVENT } from "../events";
import {
  PAGES_PER_STEP,
  runCompactionBatch,
  runCompactionStep,
} from "./compaction";

// Completes a small table: finish a partial compaction, combine all segments, find no work.
const STEPS_PER_BATCH = 3;

/** Notes that the segments of the search `tables` can still hold the terms of deleted text. */
export async function requestErasure(transaction, ...tables) {
  await transaction.run(
    "INSERT OR IGNORE INTO pendingErasures (searchTable) SELECT value FROM json_each(?)",
    [JSON.stringify(tables)],
  );
}

/** Returns true once no step has work, so that `table` holds no deleted entry. */
async function combineAllSegments(transaction, table) {
  for (let step = 0; step < STEPS_PER_BATCH; step += 1) {
    const hasWorked =
      (await runCompactionStep(transaction, table, PAGES_PER_STEP)) ||
      (await runCompactionStep(transaction, table, -PAGES_PER_STEP));
    if (!hasWorked) return true;
  }
  return false;
}

/**
 * Erases tables until one needs a further batch. Returns false if none awaits erasure.
 * A table waits while a note's old items await reindexing, because they hold its tags.
 */
export async function runErasureBatch(transaction) {
  const erasures = await transaction.getAll(
    `SELECT searchTable FROM pendingErasures
     EXCEPT SELECT searchTable FROM pendingReindexes WHERE noteId != ''`,
  );
  for (const { searchTable } of erasures) {
    if (!(await combineAllSegments(transaction, searchTable))) break;
    await transaction.run("DELETE FROM pendingErasures WHERE searchTable = ?", [
      searchTable,
    ]);
    transaction.markChanged(EVENT.indexErasures);
  }
  return erasures.length > 0;
}

/** Ends a permanent deletion with one batch. `finishIndexMaintenance` does whatever remains. */
export async function eraseDeletedText(transaction) {
  if (await runErasureBatch(transaction))
    transaction.markChanged(EVENT.erasures);
}

/** Erases and then compacts, until neither has work or `signal` aborts. A later call resumes. */
export async function finishIndexMaintenance(database, signal) {
  await writeInBatches(database, runErasureBatch, signal);
  await writeInBatches(database, runCompactionBatch, signal);
}
