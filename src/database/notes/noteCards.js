import { createSnippet } from "../../domain/search/highlight";

const CARD_COLUMNS = `notes.sortKey, notes.id, notes.createdAt, notes.tags, notes.conflictOfId,
  (SELECT kind FROM items WHERE items.noteId = notes.id
   ORDER BY items.sortKey DESC LIMIT 1) AS itemKind`;

/** The columns of `notes` that `toNoteCard` needs to highlight a query. */
export const NOTE_COLUMNS = `${CARD_COLUMNS}, notes.body`;

/**
 * The columns of `notes` that `toNoteCard` needs when there is no query. The
 * body is cut to leave a full snippet after whitespace is collapsed.
 */
export const NOTE_PREVIEW_COLUMNS = `${CARD_COLUMNS},
  substr(ltrim(notes.body, char(9, 10, 13, 32)), 1, 600) AS body`;

/** `itemKind` is the kind of the note's newest linked item, or null. */
export function toNoteCard(row, query = "") {
  return {
    id: row.id,
    createdAt: row.createdAt,
    tags: JSON.parse(row.tags),
    snippet: createSnippet(row.body, query),
    itemKind: row.itemKind,
    isConflictCopy: row.conflictOfId !== null,
  };
}
