// A record's `fieldVersions` maps each versioned field to its ancestry: a list of
// `[writerId, writtenAt]` that ends with the current version. A writer is one launch
// of the app. Its versions follow one another, so its latest stands for all of them.

export const MAX_VERSION_COUNT = 32;
const MAX_REMOVED_FIELD_COUNT = 200;

export function getVersions(record, field) {
  return record.data.fieldVersions[field] ?? [];
}

export function appendVersion(versions, writerId, writtenAt) {
  const otherVersions = versions.filter(([id]) => id !== writerId);
  return [...otherVersions, [writerId, writtenAt]].slice(-MAX_VERSION_COUNT);
}

/** Whether `record` was written with knowledge of the value that `field` has in `other`. */
export function hasSeenField(record, other, field) {
  const otherVersion = getVersions(other, field).at(-1);
  if (!otherVersion) return true;
  const [otherWriterId, otherWrittenAt] = otherVersion;
  return getVersions(record, field).some(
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
 * Sorts the fields by name. Of those that are not in `values`, such as removed
 * subtasks, it keeps only the latest, which bounds the size of a record.
 */
export function normalizeFieldVersions(fieldVersions, values) {
  const fields = Object.keys(fieldVersions).sort();
  const expiredFields = fields
    .filter((field) => !(field in values))
    .sort((left, right) =>
      compareVersions(fieldVersions[left], fieldVersions[right]),
    )
    .slice(0, -MAX_REMOVED_FIELD_COUNT);
  return Object.fromEntries(
    fields
      .filter((field) => !expiredFields.includes(field))
      .map((field) => [field, fieldVersions[field]]),
  );
}

/** Appends a version to each field that differs between `previousValues` and `values`. */
export function advanceFieldVersions(
  fieldVersions,
  { previousValues, values, writerId, writtenAt },
) {
  const changedEntries = Object.keys({ ...previousValues, ...values })
    .filter((field) => previousValues[field] !== values[field])
    .map((field) => [
      field,
      appendVersion(fieldVersions[field] ?? [], writerId, writtenAt),
    ]);
  return normalizeFieldVersions(
    { ...fieldVersions, ...Object.fromEntries(changedEntries) },
    values,
  );
}
