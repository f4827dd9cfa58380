import { DRAFT_WRITER_ID } from "../backup/draftNotes";
import { deriveId } from "../deriveId";
import { NOTE_DEFINITION } from "../entities/note";
import { isBlank } from "../text";
import { compareVersions, getVersions } from "./fieldVersions";
import { getTexts } from "./mergeGroups";
import { RECORD_FORMAT } from "./upgradeRecord";

/**
 * The conflict copy of `record`: a note with the texts of its merge groups `groups`,
 * one to a line, or null if they are blank. Its id derives from their latest version,
 * so every device makes the same note. Pass `isVariant` if another text has that same
 * version; the id then derives from the text too.
 */
export function createConflictCopy(record, groups, { isVariant = false } = {}) {
  const texts = getTexts(record.type, record.data);
  const filledGroups = groups.filter(
    (group) => !isBlank(texts.get(group) ?? ""),
  );
  if (filledGroups.length === 0) return null;

  const body = filledGroups.map((group) => texts.get(group)).join("\n");
  const latestVersions = filledGroups
    .map((group) => getVersions(record, group))
    .sort(compareVersions)
    .at(-1);
  const version = latestVersions.at(-1) ?? ["unknown", record.updatedAt];
  const [, writtenAt] = version;
  const variantParts = isVariant ? [JSON.stringify(body)] : [];
  const { body: markedBody, source, tags } = record.data;
  return {
    format: RECORD_FORMAT,
    type: "note",
    id: deriveId(record.id, ...filledGroups, ...version, ...variantParts),
    updatedAt: writtenAt,
    deleted: false,
    data: {
      ...NOTE_DEFINITION.defaults,
      createdAt: writtenAt,
      body,
      ...(record.type === "note" && { body: markedBody, source, tags }),
      conflictOfId: record.id,
      fieldVersions: { body: [version] },
    },
  };
}

/** Whether typing at one position turns `text` into `laterText`. */
function isContinuedBy(text, laterText) {
  let index = 0;
  while (index < text.length && text[index] === laterText[index]) index += 1;
  return (
    laterText.length >= text.length && laterText.endsWith(text.slice(index))
  );
}

/**
 * Whether the conflict copy `copy` is unedited, and the note `other` is a later text
 * that the same writer made by typing on in it. If `copy` is an exported draft, the
 * writer of `other` does not matter.
 */
export function isRedundantCopy(copy, other) {
  const [writerId, writtenAt] = copy.fieldVersions.body?.at(-1) ?? [];
  const [otherWriterId, otherWrittenAt] =
    other.fieldVersions.body?.at(-1) ?? [];
  return (
    copy.updatedAt === copy.createdAt &&
    [otherWriterId, DRAFT_WRITER_ID].includes(writerId) &&
    writtenAt < otherWrittenAt &&
    isContinuedBy(copy.body, other.body)
  );
}
