import { deriveId } from "../deriveId";
import { isBlank } from "../text";
import { compareVersions, getVersions } from "./fieldVersions";
import { getFieldValues } from "./versionedFields";

const isText = (value) => typeof value === "string" && !isBlank(value);

/** The fields of a note that holds `body`, a text from the record `conflictOfId`. */
export function createCopyFields(conflictOfId, body) {
  return { body, source: "typed", tags: [], deletedAt: null, conflictOfId };
}

/**
 * A marked note with the text of those `fields` of `record` that a user wrote, one
 * to a line, or null if there is none. Every device makes the same note.
 */
export function createConflictCopy(record, fields) {
  const values = getFieldValues(record.type, record.data);
  const textFields = fields.filter(
    (field) => isText(values[field]) && getVersions(record, field).length > 0,
  );
  if (textFields.length === 0) return null;

  const body = textFields.map((field) => values[field]).join("\n");
  const latestVersion = textFields
    .map((field) => getVersions(record, field))
    .sort(compareVersions)
    .at(-1)
    .at(-1);
  const [writerId, writtenAt] = latestVersion;
  const { source, tags } = record.data;
  return {
    type: "note",
    id: deriveId(record.id, ...textFields, writerId, writtenAt),
    updatedAt: writtenAt,
    deleted: false,
    data: {
      createdAt: writtenAt,
      ...createCopyFields(record.id, body),
      ...(record.type === "note" && { source, tags }),
      fieldVersions: { body: [latestVersion] },
    },
  };
}
