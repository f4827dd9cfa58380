import { isBlank } from "../../domain/text";
import { searchLibrary } from "../search/librarySearch";
import { searchNotes } from "../search/searchRepository";
import { NOTE_PREVIEW_COLUMNS, toNoteCard } from "./noteCards";

const INITIAL_CURSOR = {
  section: "pinned",
  pinnedAt: Number.MAX_SAFE_INTEGER,
  sortKey: Number.MAX_SAFE_INTEGER,
};

/** Pinned notes, the latest pin first. The last page's cursor starts the unpinned notes. */
async function readPinnedPage(transaction, { tag }, cursor, limit) {
  const rows = await transaction.getAll(
    `SELECT ${NOTE_PREVIEW_COLUMNS} FROM notes INDEXED BY pinnedNotes
     WHERE pinnedAt IS NOT NULL AND (pinnedAt, sortKey) < (?, ?) AND deletedAt IS NULL
       AND (? IS NULL OR ? IN (SELECT value FROM json_each(notes.tags)))
     ORDER BY pinnedAt DESC, sortKey DESC LIMIT ?`,
    [cursor.pinnedAt, cursor.sortKey, tag, tag, limit],
  );
  const lastRow = rows[limit - 1];
  return {
    cards: rows.map((row) => toNoteCard(row)),
    nextCursor: lastRow
      ? { ...cursor, pinnedAt: lastRow.pinnedAt, sortKey: lastRow.sortKey }
      : { section: "notes", sortKey: null },
  };
}

async function readUnpinnedPage(transaction, filter, cursor, limit) {
  const { results, nextCursor } = await searchNotes(transaction, {
    ...filter,
    cursor: cursor.sortKey,
    limit,
  });
  return {
    cards: results.filter((card) => !card.isPinned),
    nextCursor: nextCursor === null ? null : { ...cursor, sortKey: nextCursor },
  };
}

const READ_PAGE_BY_SECTION = {
  pinned: readPinnedPage,
  notes: readUnpinnedPage,
};

/**
 * A page in the format of `searchLibrary`. A blank `filter.query` lists the
 * "pinned" section, and then the other notes.
 */
export async function readLibraryPage(transaction, filter, options) {
  if (!isBlank(filter.query))
    return searchLibrary(transaction, filter, options);
  const results = [];
  let cursor = options.cursor ?? INITIAL_CURSOR;
  while (cursor !== null && results.length < options.limit) {
    const { section } = cursor;
    const { cards, nextCursor } = await READ_PAGE_BY_SECTION[section](
      transaction,
      filter,
      cursor,
      options.limit - results.length,
    );
    results.push(...cards.map((match) => ({ section, match })));
    cursor = nextCursor;
  }
  return {
    results,
    nextCursor: cursor,
    truncatedSections: [],
    approximation: null,
    filter,
  };
}
