import { deriveId } from "../deriveId";
import { MAX_BODY_LENGTH } from "../note/noteRules";
import { isBlank } from "../text";

const BODY_PART = new RegExp(`[^]{1,${MAX_BODY_LENGTH}}`, "gu");

/**
 * The note rows that hold `draft`, which can be null or longer than one note.
 * An id depends on the text, so importing the same draft twice adds it once.
 */
export function convertDraftToNotes(draft, now) {
  const parts = draft?.body.match(BODY_PART) ?? [];
  return parts
    .filter((body) => !isBlank(body))
    .map((body, index) => ({
      id: deriveId(draft.noteId, index, JSON.stringify(body)),
      createdAt: now,
      updatedAt: now,
      body,
      source: draft.source,
      tags: [],
      deletedAt: null,
      conflictOfId: null,
      fieldVersions: { body: [["draft", now]] },
    }));
}
