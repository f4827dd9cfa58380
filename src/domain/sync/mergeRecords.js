import { isEqualData } from "../../utils/isEqualData";
import { toCanonicalJson } from "../../utils/toCanonicalJson";
import { DEFINITIONS } from "../entities";
import { createConflictCopy } from "./conflictCopy";
import {
  compareVersions,
  getVersions,
  hasSeenText,
  selectTombstoneVersions,
  pruneFieldVersions,
} from "./fieldVersions";
import { getTexts, joinGroups, splitIntoGroups } from "./mergeGroups";
import { FORMAT_1_KEY } from "./upgradeRecord";

export function isSoftDeleted({ deleted, data }) {
  return !deleted && (data.deletedAt ?? null) !== null;
}

export function isLive(record) {
  return !record.deleted && !isSoftDeleted(record);
}

/** A total order: `updatedAt`, then live over deleted, then the content. */
function isNewer(record, other) {
  if (record.updatedAt !== other.updatedAt)
    return record.updatedAt > other.updatedAt;
  if (record.deleted !== other.deleted) return other.deleted;
  return toCanonicalJson(record) > toCanonicalJson(other);
}

/** Positive if `record` changed `group` later than `other` did, and 0 for a tie. */
function compareGroup(record, other, group) {
  const hasVersions = [record, other].some(
    (side) => getVersions(side, group).length > 0,
  );
  const key = hasVersions ? group : FORMAT_1_KEY;
  return compareVersions(getVersions(record, key), getVersions(other, key));
}

/** Takes each merge group from the record that changed it last. A tie goes to `newer`. */
function mergeData(newer, older) {
  const { type } = newer;
  const [newerValues, olderValues] = [newer, older].map(({ data }) =>
    splitIntoGroups(type, data),
  );
  const groups = new Set([
    ...newerValues.keys(),
    ...olderValues.keys(),
    ...Object.keys({
      ...newer.data.fieldVersions,
      ...older.data.fieldVersions,
    }),
  ]);
  const values = new Map();
  const fieldVersions = {};
  for (const group of groups) {
    const [source, sourceValues] =
      compareGroup(older, newer, group) > 0
        ? [older, olderValues]
        : [newer, newerValues];
    if (sourceValues.has(group)) values.set(group, sourceValues.get(group));
    const versions = getVersions(source, group);
    if (versions.length > 0) fieldVersions[group] = versions;
  }
  return {
    ...joinGroups(type, values),
    fieldVersions: pruneFieldVersions(fieldVersions, values),
  };
}

/** When `record` was last edited, apart from its tags and ticks, or -Infinity if never. */
function getLastEditTime({ data }) {
  const versionLists = Object.values(
    selectTombstoneVersions(data.fieldVersions),
  );
  return Math.max(...versionLists.map((versions) => versions.at(-1)[1]));
}

/** Whether `tombstone` wins over the live `record`. */
function isDeletionFinal(tombstone, record) {
  const { textField } = DEFINITIONS[record.type];
  const isUnedited = [tombstone, record].every(
    (side) => getLastEditTime(side) === -Infinity,
  );
  if (isUnedited) return isNewer(tombstone, record);
  // An automatic deletion loses to any later edit. A user's deletion loses only to a
  // restore, which is a record that has seen the deletion's version.
  if (tombstone.data.isAutomatic)
    return getLastEditTime(record) <= getLastEditTime(tombstone);
  return textField === null
    ? isNewer(tombstone, record)
    : !hasSeenText(record, tombstone, textField);
}

/** Returns `newer` itself if it wins unchanged, and otherwise a record that is newer than both. */
function mergeOrderedRecords(newer, older) {
  const updatedAt = newer.updatedAt + 1;
  if (newer.deleted && older.deleted) return newer;
  if (newer.deleted)
    return isDeletionFinal(newer, older) ? newer : { ...older, updatedAt };
  if (older.deleted)
    return isDeletionFinal(older, newer) ? { ...older, updatedAt } : newer;
  const data = mergeData(newer, older);
  return isEqualData(data, newer.data) ? newer : { ...newer, updatedAt, data };
}

/** Whether both records hold `group` at one version, as after a backup was edited by hand. */
function hasSameVersion(record, other, group) {
  const versions = getVersions(record, group);
  return (
    !other.deleted &&
    getTexts(other.type, other.data).has(group) &&
    compareVersions(versions, getVersions(other, group)) === 0 &&
    (versions.length > 0 || record.updatedAt === other.updatedAt)
  );
}

/**
 * Conflict copies of the texts in `record` that `merged` does not show, and that the
 * user of `other` did not knowingly replace or delete.
 */
function copyDroppedText(record, other, merged) {
  if (!isLive(record)) return [];
  const mergedTexts = getTexts(
    merged.type,
    merged.deleted ? null : merged.data,
  );
  const unseenGroups = [];
  const variantGroups = [];
  for (const [group, text] of getTexts(record.type, record.data)) {
    const isKept = text === mergedTexts.get(group);
    if (isKept && isLive(merged)) continue;
    if (!hasSeenText(other, record, group)) unseenGroups.push(group);
    else if (!isKept && hasSameVersion(record, other, group))
      variantGroups.push(group);
  }
  return [
    createConflictCopy(record, unseenGroups),
    createConflictCopy(record, variantGroups, { isVariant: true }),
  ].filter(Boolean);
}

/**
 * Merges two versions of a record into `{ record, conflictCopies }`. The result
 * does not depend on which one is local. `local` may be null, and `record` is
 * `local` or `incoming` itself when that version wins unchanged.
 */
export function mergeRecords(local, incoming) {
  if (local === null) return { record: incoming, conflictCopies: [] };
  if (isEqualData(local, incoming))
    return { record: local, conflictCopies: [] };
  const [newer, older] = isNewer(incoming, local)
    ? [incoming, local]
    : [local, incoming];
  const record = mergeOrderedRecords(newer, older);
  return {
    record,
    conflictCopies: [
      ...copyDroppedText(newer, older, record),
      ...copyDroppedText(older, newer, record),
    ],
  };
}
