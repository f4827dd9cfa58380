import { findSiteName } from "../../domain/note/links";
import { createNotePreview } from "../../domain/note/notePreview";
import { highlightText } from "../../domain/search/highlight";

const PREVIEW_LENGTH = 600;

const CARD_COLUMNS = `notes.sortKey, notes.id, notes.createdAt, notes.tags,
  notes.conflictOfId, notes.pinnedAt,
  (SELECT kind FROM items WHERE items.noteId = notes.id
   ORDER BY items.sortKey DESC LIMIT 1) AS itemKind,
  EXISTS (SELECT 1 FROM items
          WHERE items.noteId = notes.id AND items.status != 'done') AS hasOpenItem,
  iif(length(notes.body) <= ${PREVIEW_LENGTH} AND notes.conflictOfId IS NULL
      AND NOT EXISTS (SELECT 1 FROM notes AS copies WHERE copies.conflictOfId = notes.id),
      notes.body, NULL) AS initialBody`;

/** The columns of `notes` that `toNoteCard` needs to highlight a query. */
export const NOTE_COLUMNS = `${CARD_COLUMNS}, notes.body`;

/**
 * The columns of `notes` that `toNoteCard` needs when there is no query. The
 * body is cut, unless it can hold checklist lines, which are all counted.
 */
export const NOTE_PREVIEW_COLUMNS = `${CARD_COLUMNS},
  CASE WHEN instr(notes.body, ']') THEN notes.body
  ELSE substr(ltrim(notes.body, char(9, 10, 13, 32)), 1, ${PREVIEW_LENGTH}) END AS body`;

/** Adds to each of `matches` the `row` of its `sortKey`: `NOTE_PREVIEW_COLUMNS` and `fullBody`. */
export async function addNoteRows(transaction, matches) {
  const rows = await transaction.getAll(
    `SELECT ${NOTE_PREVIEW_COLUMNS}, notes.body AS fullBody FROM notes
     WHERE sortKey IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(matches.map(({ sortKey }) => sortKey))],
  );
  return matches.map((match) => ({
    ...match,
    row: rows.find(({ sortKey }) => sortKey === match.sortKey),
  }));
}

/** The first `PREVIEW_LENGTH` characters of `body`, without a cut host, which would name another site. */
function getPreviewText(body) {
  if (body.length < PREVIEW_LENGTH) return body;
  const lastWordStart = body.lastIndexOf(" ", PREVIEW_LENGTH - 1) + 1;
  const lastWord = body.slice(lastWordStart, PREVIEW_LENGTH);
  return body.slice(0, lastWordStart + lastWord.search(/[\w.-]*$/));
}

/** Returns the segments of each tag, those that match `query` first. */
function highlightTags(tags, query) {
  const hasMatch = (segments) => segments.some((segment) => segment.isMatch);
  return tags
    .map((tag) => highlightText(`#${tag}`, query))
    .sort((left, right) => hasMatch(right) - hasMatch(left));
}

/**
 * `itemKind` is the kind of the note's newest linked item, or null. `isDone`
 * means that it has linked items and all of them are done. `initialBody` is the
 * whole body of a short note without a conflict notice, or else null.
 */
export function toNoteCard(row, query = "") {
  const tags = JSON.parse(row.tags);
  return {
    id: row.id,
    createdAt: row.createdAt,
    tags,
    tagSegments: highlightTags(tags, query),
    ...createNotePreview(row.body, query),
    siteName: findSiteName(getPreviewText(row.body)),
    itemKind: row.itemKind,
    isDone: row.itemKind !== null && !row.hasOpenItem,
    isPinned: row.pinnedAt !== null,
    initialBody: row.initialBody,
    isConflictCopy: row.conflictOfId !== null,
  };
}
