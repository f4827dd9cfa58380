import { deriveId } from "../deriveId";
import { NOTE_DEFINITION } from "../entities/note";
import { MAX_BODY_LENGTH } from "../note/noteRules";
import { getVersions } from "../sync/fieldVersions";
import { isBlank } from "../text";

export const DRAFT_WRITER_ID = "draft";
const BODY_PART = new RegExp(`[^]{1,${MAX_BODY_LENGTH}}`, "gu");

/**
 * The note rows that hold `draft`, which can be null or longer than one note. A draft
 * that fits in one note takes `noteId`, so that it merges with the note that Save
 * makes. Otherwise, or if `noteId` is null, each id derives from the text, so that
 * importing the same draft twice adds it once.
 */
export function convertDraftToNotes(draft, noteId, now) {
  const parts = draft?.body.match(BODY_PART) ?? [];
  const isSingleNote = noteId !== null && parts.length === 1;
  return parts
    .filter((body) => !isBlank(body))
    .map((body, index) => ({
      ...NOTE_DEFINITION.defaults,
      id: isSingleNote
        ? noteId
        : deriveId(DRAFT_WRITER_ID, index, JSON.stringify(body)),
      createdAt: now,
      updatedAt: now,
      body: isSingleNote ? body.trim() : body,
      source: draft.source,
      fieldVersions: { body: [[DRAFT_WRITER_ID, now]] },
    }));
}

/** Whether `record` is the text that was in Capture at `exportedAt`. */
export function isExportedDraft(record, exportedAt) {
  if (record.type !== "note") return false;
  const [writerId, writtenAt] = getVersions(record, "body").at(-1) ?? [];
  return writerId === DRAFT_WRITER_ID && writtenAt >= exportedAt;
}

/** Whether the exported draft `record` is still in `draft`, or was saved as one of `laterNotes`. */
export function isDraftPresent(record, draft, laterNotes) {
  const text = record.data.body.trim();
  const isSavedDraft = (note) =>
    (note.id === record.id && note.createdAt > record.data.createdAt) ||
    note.body.startsWith(text);
  return Boolean(draft?.body.includes(text)) || laterNotes.some(isSavedDraft);
}
