import { RECORD_FORMAT } from "../../domain/sync/upgradeRecord";
import { ENTITIES, getEntity } from "../entities";
import {
  buildRowsExpression,
  countRows,
  listRecords,
  parseRows,
} from "../records";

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

export const getRecordKey = ({ type, id }) => `${type}/${id}`;

// Its parameter is a JSON array of `[type, id]`.
const TOMBSTONES_EXPRESSION = `(
  SELECT json_group_array(json_object(
    'type', tombstones.type, 'id', tombstones.id,
    'updatedAt', updatedAt, 'syncState', syncState, 'data', data
  ))
  FROM json_each(?) CROSS JOIN tombstones
    ON tombstones.type = value ->> 0 AND tombstones.id = value ->> 1
)`;

/**
 * Reads the local version of each `{ type, id }` of `references` in one statement.
 * Returns a Map from its `getRecordKey` to `{ row, record, syncState }`. `row` is null
 * for a tombstone. Both `row` and `record` are null for an unknown record.
 */
export async function getLocalVersions(transaction, references) {
  const versions = new Map(
    references.map((reference) => [
      getRecordKey(reference),
      { row: null, record: null },
    ]),
  );
  if (versions.size === 0) return versions;
  const listIds = (entity) =>
    references.filter(({ type }) => type === entity.type).map(({ id }) => id);
  const entities = ENTITIES.filter((entity) => listIds(entity).length > 0);
  const columns = entities.map(
    (entity) =>
      `${buildRowsExpression(entity, "WHERE id IN (SELECT value FROM json_each(?))")} AS ${entity.table}`,
  );
  const result = await transaction.getFirst(
    `SELECT ${[`${TOMBSTONES_EXPRESSION} AS tombstones`, ...columns].join(", ")}`,
    [
      references.map(({ type, id }) => [type, id]),
      ...entities.map(listIds),
    ].map((values) => JSON.stringify(values)),
  );
  const addVersion = (row, record, { syncState }) =>
    versions.set(getRecordKey(record), { row, record, syncState });
  for (const tombstone of JSON.parse(result.tombstones))
    addVersion(null, toTombstoneRecord(tombstone), tombstone);
  for (const entity of entities) {
    for (const row of parseRows(entity, result[entity.table]))
      addVersion(row, toSyncRecord(entity, row), row);
  }
  return versions;
}

/** The local record or its tombstone, or null. */
export async function getSyncRecord(transaction, type, id) {
  const versions = await getLocalVersions(transaction, [{ type, id }]);
  return versions.get(getRecordKey({ type, id })).record;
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
