import {
  appendVersion,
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
  storeTombstones,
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

/** The records that exist among `ids`, in no given order. */
export function listRecordsById(transaction, entity, ids) {
  return listRecords(
    transaction,
    entity,
    "WHERE id IN (SELECT value FROM json_each(?))",
    [JSON.stringify(ids)],
  );
}

export async function requireRecord(transaction, entity, id) {
  const record = await getRecord(transaction, entity, id);
  if (!record) throw new RecordNotFoundError(entity, id);
  return record;
}

/**
 * Creates a record, with the defaults of its entity. Passing a deleted record as
 * `fields` restores it.
 * - `isAutomatic`: the app, not the user, creates the record. It gets no versions, so
 *   it loses to any edit in a merge.
 * - `version`: the `[writerId, writtenAt]` to store instead of this write's own, for a
 *   record that other devices can derive too.
 */
export async function insertRecord(
  transaction,
  entity,
  fields,
  { isAutomatic = false, version } = {},
) {
  const id = fields.id ?? transaction.createId();
  const tombstone = await removeTombstone(transaction, entity, id);
  const record = {
    ...entity.defaults,
    createdAt: transaction.now,
    ...fields,
    id,
    // The next edit must be later than `version`, even on a clock that is behind.
    updatedAt: Math.max(
      getNextUpdatedAt(transaction, tombstone),
      version?.[1] ?? 0,
    ),
    syncState: await requestUpload(transaction),
  };
  const fieldVersions = isAutomatic
    ? {}
    : getVersionsAfterInsertion(
        entity.type,
        tombstone?.data.fieldVersions ?? {},
        record,
        version ?? [transaction.writerId, record.updatedAt],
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
 * Applies `getChanges(record)` to each of `records`, in a few statements. `records`
 * must have every column and equal the stored rows. Returns the records that changed.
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

/** Gives the merge `group` of each of `records` a new version, and changes no field. */
export async function renewRecords(transaction, entity, records, group) {
  const syncState = await requestUpload(transaction);
  const writes = records.map((previous) => {
    const updatedAt = getNextUpdatedAt(transaction, previous);
    const fieldVersions = {
      ...previous.fieldVersions,
      [group]: appendVersion(
        previous.fieldVersions[group] ?? [],
        transaction.writerId,
        updatedAt,
      ),
    };
    return {
      previous,
      record: { ...previous, updatedAt, syncState, fieldVersions },
    };
  });
  await storeRecords(transaction, entity, writes);
}

/** `transaction`, with a clock that makes its writes later than `instant`. */
export function advancePast(transaction, instant) {
  return { ...transaction, now: Math.max(transaction.now, instant + 1) };
}

/** `deleteRecords` for one record, which it returns. */
export async function deleteRecord(transaction, entity, id, options) {
  const previous = await requireRecord(transaction, entity, id);
  await deleteRecords(transaction, entity, [previous], options);
  return previous;
}

/**
 * Replaces each of `records`, which must equal the stored rows, with a tombstone that
 * also stores `extraData`. With `isAutomatic` the tombstone gets no new version, so it
 * loses to any later edit in a merge.
 */
export async function deleteRecords(
  transaction,
  entity,
  records,
  { isAutomatic = false, extraData } = {},
) {
  if (records.length === 0) return;
  const syncState = await requestUpload(transaction);
  const writes = records.map((previous) => {
    const updatedAt = getNextUpdatedAt(transaction, previous);
    const keptVersions = selectTombstoneVersions(previous.fieldVersions);
    const fieldVersions = isAutomatic
      ? keptVersions
      : getVersionsAfterDeletion(entity.type, keptVersions, [
          transaction.writerId,
          updatedAt,
        ]);
    const data = { fieldVersions, isAutomatic, ...extraData };
    return {
      previous,
      tombstone: { id: previous.id, updatedAt, syncState, data },
    };
  });
  await storeTombstones(transaction, entity, writes);
}

function getNextUpdatedAt(transaction, previous) {
  return Math.max(transaction.now, previous ? previous.updatedAt + 1 : 0);
}
