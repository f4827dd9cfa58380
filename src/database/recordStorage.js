import { EVENT } from "./events";
import { insertRows } from "./insertRows";
import { requestErasure } from "./search/erasure";
import { allocateSortKeys } from "./sortKeys";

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

/** `changes` are `{ previous, next }`. */
async function propagateChanges(transaction, entity, changes) {
  await entity.updateIndex?.(transaction, changes);
  for (const observeChanges of entity.observers ?? [])
    await observeChanges(transaction, changes);
  transaction.markChanged(entity.table);
}

/** `verb` is "INSERT" or "REPLACE". */
function writeRows(transaction, entity, verb, changes) {
  const columns = listColumns(entity);
  return insertRows(
    transaction,
    `${verb} INTO ${entity.table} ("${columns.join('", "')}")`,
    changes.map(({ next }) =>
      columns.map((column) =>
        entity.jsonFields.includes(column)
          ? JSON.stringify(next[column])
          : next[column],
      ),
    ),
  );
}

/**
 * `writes` are `{ previous, record }`, with distinct ids. Writes each `record` as
 * given, over `previous` (null for a new record), and returns the stored records.
 */
export async function storeRecords(transaction, entity, writes) {
  if (writes.length === 0) return [];
  const newSortKeys = await allocateSortKeys(
    transaction,
    entity.table,
    writes.filter(({ previous }) => !previous).map(({ record }) => record),
  );
  const changes = writes.map(({ previous, record }) => ({
    previous,
    next: { ...record, sortKey: previous?.sortKey ?? newSortKeys.shift() },
  }));
  const insertions = changes.filter(({ previous }) => !previous);
  const updates = changes.filter(({ previous }) => previous);
  await writeRows(transaction, entity, "INSERT", insertions);
  await writeRows(transaction, entity, "REPLACE", updates);
  await propagateChanges(transaction, entity, changes);
  return changes.map(({ next }) => next);
}

/** `storeRecords` for one record. */
export async function storeRecord(transaction, entity, previous, record) {
  const [storedRecord] = await storeRecords(transaction, entity, [
    { previous, record },
  ]);
  return storedRecord;
}

/**
 * `writes` are `{ previous, tombstone }`, with distinct ids. Writes each `tombstone` as
 * given, and deletes the row `previous` unless that is null.
 */
export async function storeTombstones(transaction, entity, writes) {
  const changes = writes
    .filter(({ previous }) => previous)
    .map(({ previous }) => ({ previous, next: null }));
  if (changes.length > 0) {
    await transaction.run(
      `DELETE FROM ${entity.table} WHERE id IN (SELECT value FROM json_each(?))`,
      [JSON.stringify(changes.map(({ previous }) => previous.id))],
    );
    await propagateChanges(transaction, entity, changes);
    if (entity.searchTable)
      await requestErasure(
        transaction,
        entity.searchTable,
        ...(entity.relatedSearchTables ?? []),
      );
  }
  await insertRows(
    transaction,
    "REPLACE INTO tombstones (type, id, updatedAt, syncState, data)",
    writes.map(({ tombstone: { id, updatedAt, syncState, data } }) => [
      entity.type,
      id,
      updatedAt,
      syncState,
      JSON.stringify(data),
    ]),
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
