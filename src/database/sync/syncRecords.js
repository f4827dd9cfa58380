import { RECORD_FORMAT } from "../../domain/sync/upgradeRecord";
import { ENTITIES, getEntity } from "../entities";
import { countRows, getRecord, listRecords } from "../records";

// A sync record is `{ format, type, id, updatedAt, deleted, data }`.

// Matches the partial index that every synced table has.
const IS_UNSYNCED = "syncState != 'synced'";
const SYNCED_TABLES = [...ENTITIES.map((entity) => entity.table), "tombstones"];

export function toSyncRecord(entity, row) {
  const data = Object.fromEntries(
    entity.dataFields.map((field) => [field, row[field]]),
  );
  return {
    format: RECORD_FORMAT,
    type: entity.type,
    id: row.id,
    updatedAt: row.updatedAt,
    deleted: false,
    data,
  };
}

function toTombstoneRecord({ type, id, updatedAt, data }) {
  return {
    format: RECORD_FORMAT,
    type,
    id,
    updatedAt,
    deleted: true,
    data: JSON.parse(data),
  };
}

/** `{ row, record, syncState }` of the local version. `row` is null for a tombstone. */
export async function getLocalVersion(transaction, type, id) {
  const entity = getEntity(type);
  const row = await getRecord(transaction, entity, id);
  if (row)
    return { row, record: toSyncRecord(entity, row), syncState: row.syncState };
  const tombstone = await transaction.getFirst(
    "SELECT * FROM tombstones WHERE type = ? AND id = ?",
    [type, id],
  );
  return {
    row: null,
    record: tombstone && toTombstoneRecord(tombstone),
    syncState: tombstone?.syncState,
  };
}

/** The local record or its tombstone, or null. */
export async function getSyncRecord(transaction, type, id) {
  return (await getLocalVersion(transaction, type, id)).record;
}

/** Up to `limit` records that are waiting for upload. */
export async function listUnsyncedRecords(transaction, limit) {
  const tombstones = await transaction.getAll(
    `SELECT * FROM tombstones WHERE ${IS_UNSYNCED} LIMIT ?`,
    [limit],
  );
  const records = tombstones.map(toTombstoneRecord);
  for (const entity of ENTITIES) {
    const rows = await listRecords(
      transaction,
      entity,
      `WHERE ${IS_UNSYNCED} LIMIT ?`,
      [limit - records.length],
    );
    records.push(...rows.map((row) => toSyncRecord(entity, row)));
  }
  return records;
}

export function countUnsyncedRecords(transaction) {
  return countRows(transaction, SYNCED_TABLES, IS_UNSYNCED);
}

export async function setSyncState(transaction, { type, id }, syncState) {
  const { changes } = await transaction.run(
    `UPDATE ${getEntity(type).table} SET syncState = ? WHERE id = ?`,
    [syncState, id],
  );
  if (changes > 0) return;
  await transaction.run(
    "UPDATE tombstones SET syncState = ? WHERE type = ? AND id = ?",
    [syncState, type, id],
  );
}
