import { isEqualData } from "../../utils/isEqualData";
import { createConflictCopy } from "./conflictCopy";
import {
  compareVersions,
  getVersions,
  hasSeenField,
  normalizeFieldVersions,
} from "./fieldVersions";
import {
  combineFields,
  getFieldValues,
  hasFieldVersions,
  TEXT_FIELDS,
} from "./versionedFields";

export function isSoftDeleted({ type, deleted, data }) {
  return type === "note" && !deleted && data.deletedAt !== null;
}

export function isLive(record) {
  return !record.deleted && !isSoftDeleted(record);
}

/** A total order: `updatedAt`, then live over deleted, then the serialized text. */
function isNewer(record, other) {
  if (record.updatedAt !== other.updatedAt)
    return record.updatedAt > other.updatedAt;
  if (record.deleted !== other.deleted) return other.deleted;
  return JSON.stringify(record) > JSON.stringify(other);
}

/** Whether `tombstone` is a user's deletion that the live `record` does not know of. */
function isUnseenDeletion(tombstone, record) {
  return (
    !record.deleted &&
    !tombstone.data.isAutomatic &&
    !hasSeenField(record, tombstone, TEXT_FIELDS[record.type])
  );
}

/** The data of `winner`, with the later version of each versioned field. */
function mergeFields(winner, loser) {
  const getSource = (field) =>
    compareVersions(getVersions(loser, field), getVersions(winner, field)) > 0
      ? loser.data
      : winner.data;
  const data = combineFields(winner.type, winner.data, loser.data, getSource);
  const entries = Object.keys({
    ...winner.data.fieldVersions,
    ...loser.data.fieldVersions,
  }).map((field) => [field, getSource(field).fieldVersions[field]]);
  return {
    ...data,
    fieldVersions: normalizeFieldVersions(
      Object.fromEntries(entries),
      getFieldValues(winner.type, data),
    ),
  };
}

function mergeOrderedRecords(winner, loser) {
  const updatedAt = winner.updatedAt + 1;
  if (loser.deleted)
    return isUnseenDeletion(loser, winner) ? { ...loser, updatedAt } : winner;
  if (!isLive(winner)) return winner;
  const data = mergeFields(winner, loser);
  return isEqualData(data, winner.data)
    ? winner
    : { ...winner, updatedAt, data };
}

/** A copy of the text in `record` that `merged` lacks and that `other` has not seen, or null. */
function copyDroppedText(record, other, merged) {
  if (!isLive(record)) return null;
  const values = getFieldValues(record.type, record.data);
  const mergedValues = getFieldValues(
    merged.type,
    merged.deleted ? null : merged.data,
  );
  const droppedFields = Object.keys(values).filter(
    (field) =>
      values[field] !== mergedValues[field] &&
      !hasSeenField(other, record, field),
  );
  return createConflictCopy(record, droppedFields);
}

/**
 * Merges two versions of a record into `{ record, conflictCopies }`. The result
 * does not depend on which one is local. `local` may be null, and `record` is
 * `local` or `incoming` itself when that version wins unchanged.
 */
export function mergeRecords(local, incoming) {
  if (local === null) return { record: incoming, conflictCopies: [] };
  const [winner, loser] = isNewer(incoming, local)
    ? [incoming, local]
    : [local, incoming];
  if (!hasFieldVersions(winner.type))
    return { record: winner, conflictCopies: [] };
  const record = mergeOrderedRecords(winner, loser);
  const conflictCopies = [
    copyDroppedText(winner, loser, record),
    copyDroppedText(loser, winner, record),
  ].filter(Boolean);
  return { record, conflictCopies };
}
