import { advanceFieldVersions } from "../domain/sync/fieldVersions";
import {
  getFieldValues,
  hasFieldVersions,
} from "../domain/sync/versionedFields";
import { isEqualData } from "../utils/isEqualData";

// The write path of every synced entity: the row, its search index entry, its
// `updatedAt`, its sync state and its tombstone change together.

export class RecordNotFoundError extends Error {
  constructor(entity, id) {
    super(`No ${entity.type} has id ${id}`);
    this.name = "RecordNotFoundError";
  }
}

const SHARED_COLUMNS = ["sortKey", "id", "createdAt", "updatedAt", "syncState"];

const listColumns = (entity) => [...SHARED_COLUMNS, ...entity.fields];

/** A descriptor with which `listRecords` reads only `selectedColumns` of `entity`. */
export function selectColumns(entity, selectedColumns) {
  const jsonFields = entity.jsonFields.filter((field) =>
    selectedColumns.includes(field),
  );
  return { ...entity, selectedColumns, jsonFields };
}

export function parseRow(entity, row) {
  for (const field of entity.jsonFields) row[field] = JSON.parse(row[field]);
  return row;
}

/**
 * `clauses` is the SQL that follows `FROM table`. The rows leave SQLite as one
 * JSON string, which is several times faster than one native object for each.
 */
export async function listRecords(transaction, entity, clauses, parameters) {
  const properties = (entity.selectedColumns ?? listColumns(entity)).map(
    (column) => `'${column}', "${column}"`,
  );
  const { rows } = await transaction.getFirst(
    `SELECT json_group_array(json_object(${properties.join(", ")})) AS rows
     FROM (SELECT * FROM ${entity.table} ${clauses})`,
    parameters,
  );
  return JSON.parse(rows).map((row) => parseRow(entity, row));
}

export async function countRecords(transaction, entities) {
  const counts = entities.map(({ table }) => `(SELECT count(*) FROM ${table})`);
  return (
    await transaction.getFirst(`SELECT ${counts.join(" + ")} AS recordCount`)
  ).recordCount;
}

export async function getRecord(transaction, entity, id) {
  const [record] = await listRecords(transaction, entity, "WHERE id = ?", [id]);
  return record ?? null;
}

export async function requireRecord(transaction, entity, id) {
  const record = await getRecord(transaction, entity, id);
  if (!record) throw new RecordNotFoundError(entity, id);
  return record;
}

/** Creates a record. Passing a deleted record as `fields` restores it. */
export async function insertRecord(transaction, entity, fields) {
  const id = fields.id ?? transaction.createId();
  const tombstone = await removeTombstone(transaction, entity, id);
  const version = await createVersion(transaction, tombstone);
  const record = { createdAt: transaction.now, ...fields, id, ...version };
  const ancestry = createAncestry(transaction, entity, {
    fieldVersions: tombstone?.data?.fieldVersions,
    next: record,
    writtenAt: record.updatedAt,
  });
  return storeRecord(transaction, entity, null, { ...record, ...ancestry });
}

/** Applies `changes`. Writes nothing when they equal the stored values. */
export async function updateRecord(transaction, entity, id, changes) {
  const previous = await requireRecord(transaction, entity, id);
  const hasChanges = Object.entries(changes).some(
    ([field, value]) => !isEqualData(value, previous[field]),
  );
  if (!hasChanges) return previous;
  const version = await createVersion(transaction, previous);
  const record = { ...previous, ...changes, ...version };
  const ancestry = createAncestry(transaction, entity, {
    previous,
    next: record,
    writtenAt: record.updatedAt,
  });
  return storeRecord(transaction, entity, previous, { ...record, ...ancestry });
}

/**
 * Replaces a record with a tombstone and returns the record. An automatic
 * deletion advances `updatedAt` by 1 ms only, so that any later change by the
 * user on another device wins over it. The tombstone also stores `extraData`.
 */
export async function deleteRecord(
  transaction,
  entity,
  id,
  { isAutomatic = false, extraData } = {},
) {
  const previous = await requireRecord(transaction, entity, id);
  const version = await createVersion(transaction, previous);
  const updatedAt = isAutomatic ? previous.updatedAt + 1 : version.updatedAt;
  const ancestry = createAncestry(transaction, entity, {
    previous,
    writtenAt: updatedAt,
  });
  const data = ancestry && { ...ancestry, isAutomatic, ...extraData };
  await storeTombstone(transaction, entity, previous, {
    ...version,
    id,
    updatedAt,
    data,
  });
  return previous;
}

/** The sync state of a change that has yet to be uploaded. Emits the event "uploads". */
export async function requestUpload(transaction) {
  const { syncEnabled } = await transaction.getFirst(
    "SELECT syncEnabled FROM settings",
  );
  transaction.markChanged("uploads");
  return syncEnabled ? "pending" : "local";
}

async function createVersion(transaction, previous) {
  return {
    updatedAt: Math.max(transaction.now, previous ? previous.updatedAt + 1 : 0),
    syncState: await requestUpload(transaction),
  };
}

/**
 * `{ fieldVersions }` after the change from `previous` to `next`, or null if `entity`
 * has none. A transaction whose `writerId` is null adds no version.
 */
function createAncestry(
  { writerId },
  { type },
  {
    previous = null,
    next = null,
    fieldVersions = previous?.fieldVersions ?? {},
    writtenAt,
  },
) {
  if (!hasFieldVersions(type)) return null;
  if (writerId === null) return { fieldVersions };
  return {
    fieldVersions: advanceFieldVersions(fieldVersions, {
      previousValues: getFieldValues(type, previous),
      values: getFieldValues(type, next),
      writerId,
      writtenAt,
    }),
  };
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
  await entity.updateIndex?.(transaction, previous, storedRecord);
  transaction.markChanged(entity.table);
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
    await entity.updateIndex?.(transaction, previous, null);
    transaction.markChanged(entity.table);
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
