import {
  getVersionsAfterDeletion,
  getVersionsAfterInsertion,
  getVersionsAfterUpdate,
  selectTombstoneVersions,
} from "../domain/sync/fieldVersions";
import { isEqualData } from "../utils/isEqualData";
import {
  listColumns,
  removeTombstone,
  requestUpload,
  storeRecord,
  storeRecords,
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
 * An SQL expression for the rows of `entity`, which `parseRows` reads. `clauses` is
 * the SQL that follows `FROM table`. The rows leave SQLite as one JSON string, which
 * is several times faster than one native object for each.
 */
export function buildRowsExpression(entity, clauses) {
  const properties = (entity.selectedColumns ?? listColumns(entity)).map(
    (column) => `'${column}', "${column}"`,
  );
  return `(SELECT json_group_array(json_object(${properties.join(", ")}))
     FROM (SELECT * FROM ${entity.table} ${clauses}))`;
}

export function parseRows(entity, rowsJson) {
  return JSON.parse(rowsJson).map((row) => parseRow(entity, row));
}

/** `clauses` is the SQL that follows `FROM table`. */
export async function listRecords(transaction, entity, clauses, parameters) {
  const { rows } = await transaction.getFirst(
    `SELECT ${buildRowsExpression(entity, clauses)} AS rows`,
    parameters,
  );
  return parseRows(entity, rows);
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

/**
 * Creates a record, with the defaults of its entity. Passing a deleted record as
 * `fields` restores it. An automatic insertion has no versions, so it loses to any edit.
 */
export async function insertRecord(
  transaction,
  entity,
  fields,
  { isAutomatic = false } = {},
) {
  const id = fields.id ?? transaction.createId();
  const tombstone = await removeTombstone(transaction, entity, id);
  const record = {
    ...entity.defaults,
    createdAt: transaction.now,
    ...fields,
    id,
    ...(await getChangeFields(transaction, tombstone)),
  };
  const fieldVersions = isAutomatic
    ? {}
    : getVersionsAfterInsertion(
        entity.type,
        tombstone?.data.fieldVersions ?? {},
        record,
        [transaction.writerId, record.updatedAt],
      );
  return storeRecord(transaction, entity, null, { ...record, fieldVersions });
}

/** Applies `changes`. Writes nothing when they equal the stored values. */
export async function updateRecord(transaction, entity, id, changes) {
  const previous = await requireRecord(transaction, entity, id);
  const [record] = await updateRecords(
    transaction,
    entity,
    [previous],
    () => changes,
  );
  return record ?? previous;
}

/**
 * Applies `getChanges(record)` to each of `records`, which are whole and current, in
 * a few statements. Returns the records that changed.
 */
export async function updateRecords(transaction, entity, records, getChanges) {
  const updates = records
    .map((previous) => ({ previous, changes: getChanges(previous) }))
    .filter(({ previous, changes }) =>
      Object.entries(changes).some(
        ([field, value]) => !isEqualData(value, previous[field]),
      ),
    );
  if (updates.length === 0) return [];
  const syncState = await requestUpload(transaction);
  const writes = updates.map(({ previous, changes }) => {
    const updatedAt = getNextUpdatedAt(transaction, previous);
    const record = { ...previous, ...changes, updatedAt, syncState };
    const fieldVersions = getVersionsAfterUpdate(
      entity.type,
      previous,
      record,
      [transaction.writerId, updatedAt],
    );
    return { previous, record: { ...record, fieldVersions } };
  });
  return storeRecords(transaction, entity, writes);
}

/** Gives `previous` a new version and changes no field, so that it wins over an automatic deletion. */
export async function renewRecord(transaction, entity, previous) {
  const changeFields = await getChangeFields(transaction, previous);
  const renewal = [[transaction.writerId, changeFields.updatedAt]];
  return storeRecord(transaction, entity, previous, {
    ...previous,
    ...changeFields,
    fieldVersions: { ...previous.fieldVersions, renewal },
  });
}

/**
 * Replaces a record with a tombstone, which also stores `extraData`, and returns the
 * record. An automatic deletion adds no version, so it loses to any later edit.
 */
export async function deleteRecord(
  transaction,
  entity,
  id,
  { isAutomatic = false, extraData } = {},
) {
  const previous = await requireRecord(transaction, entity, id);
  const { updatedAt, syncState } = await getChangeFields(transaction, previous);
  const keptVersions = selectTombstoneVersions(previous.fieldVersions);
  const fieldVersions = isAutomatic
    ? keptVersions
    : getVersionsAfterDeletion(entity.type, keptVersions, [
        transaction.writerId,
        updatedAt,
      ]);
  await storeTombstone(transaction, entity, previous, {
    id,
    updatedAt,
    syncState,
    data: { fieldVersions, isAutomatic, ...extraData },
  });
  return previous;
}

function getNextUpdatedAt(transaction, previous) {
  return Math.max(transaction.now, previous ? previous.updatedAt + 1 : 0);
}

/** `{ updatedAt, syncState }` of a local change to `previous`, which can be null. */
async function getChangeFields(transaction, previous) {
  return {
    updatedAt: getNextUpdatedAt(transaction, previous),
    syncState: await requestUpload(transaction),
  };
}
