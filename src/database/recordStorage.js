import { EVENT } from "./events";
import { requestErasure } from "./search/erasure";

// Writes rows and tombstones as given, for local changes and for merged ones.

const SHARED_COLUMNS = ["sortKey", "id", "updatedAt", "syncState"];

export const listColumns = (entity) => [
  ...SHARED_COLUMNS,
  ...entity.dataFields,
];

/** The sync state of a change that has yet to be uploaded. Emits `EVENT.uploads`. */
export async function requestUpload(transaction) {
  const { syncEnabled } = await transaction.getFirst(
    "SELECT syncEnabled FROM settings",
  );
  transaction.markChanged(EVENT.uploads);
  return syncEnabled ? "pending" : "local";
}

async function propagateChange(transaction, entity, previous, next) {
  await entity.updateIndex?.(transaction, previous, next);
  for (const observeChange of entity.observers ?? [])
    await observeChange(transaction, previous, next);
  transaction.markChanged(entity.table);
}

/** Writes `record` as given, over `previous` (null for a new record). */
export async function storeRecord(transaction, entity, previous, record) {
  const sortKey =
    previous?.sortKey ??
    (await allocateSortKey(transaction, entity, record.createdAt));
  const storedRecord = { ...record, sortKey };
  const columns = listColumns(entity);
  await transaction.run(
    `${previous ? "REPLACE" : "INSERT"} INTO ${entity.table}
     ("${columns.join('", "')}") VALUES (${columns.map(() => "?").join(", ")})`,
    columns.map((column) =>
      entity.jsonFields.includes(column)
        ? JSON.stringify(storedRecord[column])
        : storedRecord[column],
    ),
  );
  await propagateChange(transaction, entity, previous, storedRecord);
  return storedRecord;
}

/** Writes `tombstone` as given, and deletes the row `previous` unless that is null. */
export async function storeTombstone(
  transaction,
  entity,
  previous,
  { id, updatedAt, syncState, data },
) {
  if (previous) {
    await transaction.run(`DELETE FROM ${entity.table} WHERE id = ?`, [id]);
    await propagateChange(transaction, entity, previous, null);
    if (entity.searchTable)
      await requestErasure(transaction, entity.searchTable);
  }
  await transaction.run(
    "REPLACE INTO tombstones (type, id, updatedAt, syncState, data) VALUES (?, ?, ?, ?, ?)",
    [entity.type, id, updatedAt, syncState, JSON.stringify(data)],
  );
}

/** Deletes a record's tombstone and returns it, or null if there is none. */
export async function removeTombstone(transaction, entity, id) {
  const row = await transaction.getFirst(
    "DELETE FROM tombstones WHERE type = ? AND id = ? RETURNING updatedAt, data",
    [entity.type, id],
  );
  return row && { updatedAt: row.updatedAt, data: JSON.parse(row.data) };
}

/** Returns the lowest unused `sortKey` that is at least `createdAt`. */
async function allocateSortKey(transaction, { table }, createdAt) {
  const { sortKey } = await transaction.getFirst(
    `WITH RECURSIVE candidates (sortKey) AS (
       SELECT CAST(? AS INTEGER)
       UNION ALL
       SELECT candidates.sortKey + 1 FROM candidates JOIN ${table} USING (sortKey)
     )
     SELECT max(sortKey) AS sortKey FROM candidates`,
    [createdAt],
  );
  return sortKey;
}
