// `pendingReindexes` holds, for each search table, the `sortKey` below which entries
// are outdated. A batch reads its records and replaces their entries in one
// transaction, so other writes and searches can run between batches.
import { createYielder } from "../../utils/createYielder";
import { ENTITIES } from "../entities";
import { listRecords } from "../records";
import { deferIndexWrites, rewriteEntry, SEARCH_TABLES } from "./searchIndex";

const BATCH_SIZE = 50;
// Ends a batch of long notes early, because a Save waits for it.
const MAX_BATCH_DURATION_MS = 10;

/** Marks every entry as outdated, and recounts the tags. */
export async function requestReindex(transaction) {
  await transaction.run(
    "REPLACE INTO pendingReindexes SELECT value, ? FROM json_each(?)",
    [Number.MAX_SAFE_INTEGER, JSON.stringify(SEARCH_TABLES)],
  );
  await transaction.run("DELETE FROM tags");
  await transaction.run(
    `INSERT INTO tags (name, noteCount)
     SELECT value, count(DISTINCT notes.id) FROM notes, json_each(notes.tags)
     WHERE deletedAt IS NULL GROUP BY value`,
  );
}

/** Rewrites entries until the time is up. Returns the `sortKey` of the last one. */
async function rewriteEntries(transaction, entity, records) {
  const deadline = Date.now() + MAX_BATCH_DURATION_MS;
  for (const record of records) {
    await rewriteEntry(transaction, entity, record);
    if (Date.now() > deadline) return record.sortKey;
  }
  return records.at(-1).sortKey;
}

/** Reindexes one batch, newest first. Returns false if nothing was pending. */
export async function reindexBatch(transaction) {
  const pending = await transaction.getFirst("SELECT * FROM pendingReindexes");
  if (!pending) return false;
  const { searchTable, sortKeyBound } = pending;
  const entity = ENTITIES.find((other) => other.searchTable === searchTable);
  const records = await listRecords(
    transaction,
    entity,
    "WHERE sortKey < ? ORDER BY sortKey DESC LIMIT ?",
    [sortKeyBound, BATCH_SIZE],
  );
  if (records.length === 0) {
    await transaction.run(
      "DELETE FROM pendingReindexes WHERE searchTable = ?",
      [searchTable],
    );
    return true;
  }
  const nextBound = await deferIndexWrites(transaction, (batchTransaction) =>
    rewriteEntries(batchTransaction, entity, records),
  );
  await transaction.run(
    "UPDATE pendingReindexes SET sortKeyBound = ? WHERE searchTable = ?",
    [nextBound, searchTable],
  );
  return true;
}

/** Runs batches until none is pending or `signal` aborts. A later call resumes. */
export async function finishReindex(database, signal) {
  const yieldIfDue = createYielder();
  while (!signal?.aborted && (await database.write(reindexBatch)))
    await yieldIfDue();
}
