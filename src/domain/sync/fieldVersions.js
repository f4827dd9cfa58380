import { isEqualData } from "../../utils/isEqualData";
import { DEFINITIONS } from "../entities";
import { getTexts, splitIntoGroups } from "./mergeGroups";

// A version is `[writerId, writtenAt]`, where a writer is one launch of the app. A
// record's `fieldVersions` maps each merge group that was edited to a list of versions,
// which ends with the current one.
//
// Only a text keeps earlier versions, which show whether a record has seen another
// record's text. Each edit by a writer builds on its previous one, so the list needs
// only the latest version of each writer.

export const MAX_VERSION_COUNT = 32;
const MAX_REMOVED_GROUP_COUNT = 200;

export function getVersions(record, group) {
  return record.data.fieldVersions[group] ?? [];
}

export function appendVersion(versions, writerId, writtenAt) {
  const otherVersions = versions.filter(([id]) => id !== writerId);
  return [...otherVersions, [writerId, writtenAt]].slice(-MAX_VERSION_COUNT);
}

/** Whether `record` was written with knowledge of the text that `group` has in `other`. */
export function hasSeenText(record, other, group) {
  const otherVersion = getVersions(other, group).at(-1);
  if (!otherVersion) return true;
  const [otherWriterId, otherWrittenAt] = otherVersion;
  return getVersions(record, group).some(
    ([writerId, writtenAt]) =>
      writerId === otherWriterId && writtenAt >= otherWrittenAt,
  );
}

/** Orders two version lists by their current version. An empty list is the earliest. */
export function compareVersions(left, right) {
  const [leftWriterId, leftWrittenAt] = left.at(-1) ?? ["", -Infinity];
  const [rightWriterId, rightWrittenAt] = right.at(-1) ?? ["", -Infinity];
  if (leftWrittenAt !== rightWrittenAt) return leftWrittenAt - rightWrittenAt;
  if (leftWriterId === rightWriterId) return 0;
  return leftWriterId < rightWriterId ? -1 : 1;
}

/**
 * Bounds the size of a record. A group that is not in the Map `values` was removed,
 * such as a tag or a subtask. Only the latest MAX_REMOVED_GROUP_COUNT of those keep
 * their versions.
 */
export function pruneFieldVersions(fieldVersions, values) {
  const expiredGroups = Object.keys(fieldVersions)
    .filter((group) => !values.has(group))
    .sort()
    .sort((left, right) =>
      compareVersions(fieldVersions[left], fieldVersions[right]),
    )
    .slice(0, -MAX_REMOVED_GROUP_COUNT);
  return Object.fromEntries(
    Object.entries(fieldVersions).filter(
      ([group]) => !expiredGroups.includes(group),
    ),
  );
}

function addVersions(fieldVersions, groups, textGroups, [writerId, writtenAt]) {
  const entries = groups.map((group) => {
    const ancestry = textGroups.includes(group)
      ? (fieldVersions[group] ?? [])
      : [];
    return [group, appendVersion(ancestry, writerId, writtenAt)];
  });
  return { ...fieldVersions, ...Object.fromEntries(entries) };
}

/**
 * `fieldVersions` after `version` created or restored `data`. Only its texts get that
 * version.
 */
export function getVersionsAfterInsertion(type, fieldVersions, data, version) {
  const textGroups = [...getTexts(type, data).keys()];
  return addVersions(fieldVersions, textGroups, textGroups, version);
}

/** The `fieldVersions` of `next`, after `version` changed `previous` into it. */
export function getVersionsAfterUpdate(type, previous, next, version) {
  const previousValues = splitIntoGroups(type, previous);
  const values = splitIntoGroups(type, next);
  const changedGroups = [
    ...new Set([...previousValues.keys(), ...values.keys()]),
  ].filter(
    (group) => !isEqualData(previousValues.get(group), values.get(group)),
  );
  const textGroups = [previous, next].flatMap((data) => [
    ...getTexts(type, data).keys(),
  ]);
  return pruneFieldVersions(
    addVersions(previous.fieldVersions, changedGroups, textGroups, version),
    values,
  );
}

/**
 * `fieldVersions` without the groups of tags and ticks. Their names derive from the
 * user's words, which a tombstone must not hold.
 */
export function selectTombstoneVersions(fieldVersions) {
  return Object.fromEntries(
    Object.entries(fieldVersions).filter(
      ([group]) => !/^(tags|body)\//.test(group),
    ),
  );
}

/** The `fieldVersions` of a tombstone, where a user's deletion is the `version` of the text. */
export function getVersionsAfterDeletion(type, fieldVersions, version) {
  const { textField } = DEFINITIONS[type];
  const groups = textField === null ? [] : [textField];
  return addVersions(fieldVersions, groups, groups, version);
}
