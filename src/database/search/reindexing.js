// A row of `pendingReindexes` says that the entries of a search table below
// `sortKeyBound` are outdated: all of them, or those of the items of `noteId`. A batch
// reads its records and replaces their entries in one transaction, so other writes and
// searches can run between batches.
import { getBatchSize, limitBatch, writeInBatches } from "../batches";
import { ENTITIES, ITEM } from "../entities";
import { listRecords, selectColumns } from "../records";
import { rewriteEntries } from "./searchIndex";
import { SEARCH_TABLES } from "./searchTables";

// A note's items are short and share their tags, so a batch holds more of them.
const NOTE_ITEM_BATCH_FACTOR = 8;
const INDEXED_ITEM = selectColumns(ITEM, [
  "sortKey",
  "noteId",
  "title",
  "subtasks",
]);

/** Marks every entry as outdated, and recounts the tags. */
export async function requestReindex(transaction) {
  await transaction.run(
    "REPLACE INTO pendingReindexes (searchTable, sortKeyBound) SELECT value, ? FROM json_each(?)",
    [Number.MAX_SAFE_INTEGER, JSON.stringify(SEARCH_TABLES)],
  );
  await transaction.run("DELETE FROM tags");
  await transaction.run(
    `INSERT INTO tags (name, noteCount)
     SELECT value, count(DISTINCT notes.id) FROM notes, json_each(notes.tags)
     WHERE deletedAt IS NULL GROUP BY value`,
  );
}

async function listOutdatedRecords(
  transaction,
  entity,
  { noteId, sortKeyBound },
) {
  const range = "sortKey < ? ORDER BY sortKey DESC LIMIT ?";
  const isWholeTable = noteId === "";
  const maxCount =
    getBatchSize(transaction) * (isWholeTable ? 1 : NOTE_ITEM_BATCH_FACTOR);
  const records = isWholeTable
    ? await listRecords(transaction, entity, `WHERE ${range}`, [
        sortKeyBound,
        maxCount,
      ])
    : await listRecords(
        transaction,
        INDEXED_ITEM,
        `WHERE noteId = ? AND ${range}`,
        [noteId, sortKeyBound, maxCount],
      );
  return limitBatch(transaction, records, { maxCount });
}

/** Reindexes one batch, newest first. Returns false if nothing was pending. */
export async function reindexBatch(transaction) {
  const pending = await transaction.getFirst("SELECT * FROM pendingReindexes");
  if (!pending) return false;
  const { searchTable, noteId } = pending;
  const entity = ENTITIES.find((other) => other.searchTable === searchTable);
  const records = await listOutdatedRecords(transaction, entity, pending);
  await rewriteEntries(transaction, entity, records);
  if (records.length === 0)
    await transaction.run(
      "DELETE FROM pendingReindexes WHERE searchTable = ? AND noteId = ?",
      [searchTable, noteId],
    );
  else
    await transaction.run(
      "UPDATE pendingReindexes SET sortKeyBound = ? WHERE searchTable = ? AND noteId = ?",
      [records.at(-1).sortKey, searchTable, noteId],
    );
  return true;
}

/** Runs batches until none is pending or `signal` aborts. A later call resumes. */
export function finishReindex(database, signal) {
  return writeInBatches(database, reindexBatch, signal);
}
