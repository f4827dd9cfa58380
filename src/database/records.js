import { advanceFieldVersions } from "../domain/sync/fieldVersions";
import {
  getFieldValues,
  hasFieldVersions,
} from "../domain/sync/versionedFields";
import { isEqualData } from "../utils/isEqualData";
import {
  listColumns,
  removeTombstone,
  requestUpload,
  storeRecord,
  storeTombstone,
} from "./recordStorage";

// The write path of every synced entity: the row, its search index entry, its
// `updatedAt`, its sync state and its tombstone change together.

export class RecordNotFoundError extends Error {
  constructor(entity, id) {
    super(`No ${entity.type} has id ${id}`);
    this.name = "RecordNotFoundError";
  }
}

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

/** The number of rows in all of `tables` that satisfy the SQL `condition`. */
export async function countRows(transaction, tables, condition = "TRUE") {
  const counts = tables.map(
    (table) => `(SELECT count(*) FROM ${table} WHERE ${condition})`,
  );
  const { rowCount } = await transaction.getFirst(
    `SELECT ${counts.join(" + ")} AS rowCount`,
  );
  return rowCount;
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
