export const RECORD_FORMAT = 2;

/**
 * Format 1 has versions only for texts and subtasks. This key of `fieldVersions`
 * holds the last time at which format 1 can have changed any other field.
 */
export const FORMAT_1_KEY = "format1";

// `migrations/schema2/records.js` makes the same changes to stored rows.

function addFormat1Version(fieldVersions, updatedAt) {
  return { ...fieldVersions, [FORMAT_1_KEY]: [[FORMAT_1_KEY, updatedAt]] };
}

function upgradeFormat1Data({ updatedAt, data }) {
  const { fieldVersions = {}, createdAt } = data ?? {};
  const wasEdited = updatedAt > createdAt;
  return {
    ...data,
    fieldVersions: wasEdited
      ? addFormat1Version(fieldVersions, updatedAt)
      : fieldVersions,
  };
}

function upgradeFormat1Tombstone({ type, updatedAt, data }) {
  const { fieldVersions, isAutomatic } = data ?? {};
  // A format 1 tombstone without versions is a link that the user deleted, or an
  // unedited occurrence that the app removed when the task before it was reopened.
  if (Object.keys(fieldVersions ?? {}).length === 0)
    return { fieldVersions: {}, isAutomatic: type === "item" };
  return {
    fieldVersions: addFormat1Version(fieldVersions, updatedAt),
    isAutomatic,
  };
}

/** Converts an envelope of any format up to `RECORD_FORMAT`. Its `data` is not yet validated. */
export function upgradeRecord(record) {
  if (record.format === RECORD_FORMAT) return record;
  const upgradeData = record.deleted
    ? upgradeFormat1Tombstone
    : upgradeFormat1Data;
  return { ...record, format: RECORD_FORMAT, data: upgradeData(record) };
}
