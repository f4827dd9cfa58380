import { listItemTexts } from "../../domain/item/itemRules";
import { createIndexText, createTagKey } from "../../domain/search/document";
import { EVENT } from "../events";
import { insertRows } from "../insertRows";
import { adjustTagCounts } from "../tags/tagRepository";
import { compactAfterWrite } from "./compaction";
import { SEARCH_TABLES } from "./searchTables";

// A note can have years of a repeat's occurrences. `reindexing.js` handles the older ones.
const MAX_INLINE_ITEM_COUNT = 200;

// A change is `{ previous, next }`: `previous` is null for a new record, and `next`
// for a deleted one. An entry is `{ table, sortKey, texts, tags }`, and one with
// null `texts` deletes the stored entry.

export async function updateNoteIndex(transaction, changes) {
  const entries = [];
  const addedTags = [];
  const removedTags = [];
  const changedTagsByNoteId = new Map();
  for (const { previous, next } of changes) {
    const indexedNote = isSearchable(previous) ? previous : null;
    const note = isSearchable(next) ? next : null;
    const indexedTags = indexedNote?.tags ?? [];
    const tags = note?.tags ?? [];
    const addedNoteTags = subtractTags(tags, indexedTags);
    const removedNoteTags = subtractTags(indexedTags, tags);
    const haveTagsChanged = addedNoteTags.length + removedNoteTags.length > 0;
    if (!haveTagsChanged && indexedNote?.body === note?.body) continue;

    entries.push(
      note ? createNoteEntry(note) : createDeletion("noteSearch", indexedNote),
    );
    addedTags.push(...addedNoteTags);
    removedTags.push(...removedNoteTags);
    if (haveTagsChanged)
      changedTagsByNoteId.set((note ?? indexedNote).id, tags);
  }
  await writeEntries(transaction, entries);
  await adjustTagCounts(transaction, addedTags, removedTags);
  await reindexNoteItems(transaction, changedTagsByNoteId);
}

export async function updateItemIndex(transaction, changes) {
  const getIndexedState = (item) =>
    item && JSON.stringify([item.noteId, listItemTexts(item)]);
  const indexChanges = changes.filter(
    ({ previous, next }) => getIndexedState(previous) !== getIndexedState(next),
  );
  const tagsByNoteId = await getTagsByNoteId(
    transaction,
    indexChanges.map(({ next }) => next?.noteId).filter(Boolean),
  );
  await writeEntries(
    transaction,
    indexChanges.map(({ previous, next }) =>
      next
        ? createItemEntry(next, tagsByNoteId)
        : createDeletion("itemSearch", previous),
    ),
  );
}

/** Returns the `updateIndex` of an entity whose searchable text, `getText(record)`, may be null. */
export function createTextIndexer(table, getText) {
  function listEntries({ previous, next }) {
    const text = next && getText(next);
    if ((previous && getText(previous)) === text) return [];
    if (text === null) return [createDeletion(table, previous)];
    return [{ table, sortKey: next.sortKey, texts: [text], tags: [] }];
  }
  return (transaction, changes) =>
    writeEntries(transaction, changes.flatMap(listEntries));
}

/**
 * Runs `callback(transaction)` and then writes its index entries together, in
 * `sortKey` order. FTS5 starts a segment at each lower rowid and at each multi-row
 * statement, so writing them in turn would make a segment for each record.
 * `callback` must not read or compact the index.
 */
export async function deferIndexWrites(transaction, callback) {
  const deferredRows = [];
  const result = await callback({ ...transaction, deferredRows });
  await writeIndexRows(transaction, deferredRows);
  return result;
}

/** Replaces the entries of stored `records`, and leaves the tag counts as they are. */
export function rewriteEntries(transaction, entity, records) {
  if (entity.searchTable === "noteSearch")
    return writeEntries(
      transaction,
      records.filter(isSearchable).map(createNoteEntry),
    );
  return entity.updateIndex(
    transaction,
    records.map((next) => ({ previous: null, next })),
  );
}

function isSearchable(note) {
  return note !== null && note.deletedAt === null;
}

function subtractTags(tags, excludedTags) {
  return [...new Set(tags)].filter((tag) => !excludedTags.includes(tag));
}

async function getTagsByNoteId(transaction, noteIds) {
  if (noteIds.length === 0) return new Map();
  const notes = await transaction.getAll(
    "SELECT id, tags FROM notes WHERE id IN (SELECT value FROM json_each(?)) AND deletedAt IS NULL",
    [JSON.stringify(noteIds)],
  );
  return new Map(notes.map(({ id, tags }) => [id, JSON.parse(tags)]));
}

async function reindexNoteItems(transaction, tagsByNoteId) {
  if (tagsByNoteId.size === 0) return;
  const noteIds = JSON.stringify([...tagsByNoteId.keys()]);
  const items = await transaction.getAll(
    `SELECT sortKey, noteId, title, subtasks FROM items WHERE sortKey IN (
       SELECT sortKey FROM items WHERE noteId IN (SELECT value FROM json_each(?))
       ORDER BY +sortKey DESC LIMIT ${MAX_INLINE_ITEM_COUNT}
     ) ORDER BY sortKey`,
    [noteIds],
  );
  if (items.length === MAX_INLINE_ITEM_COUNT) {
    await transaction.run(
      `INSERT INTO pendingReindexes (searchTable, noteId, sortKeyBound)
       SELECT 'itemSearch', value, ? FROM json_each(?) WHERE TRUE
       ON CONFLICT DO UPDATE SET sortKeyBound = max(sortKeyBound, excluded.sortKeyBound)`,
      [items[0].sortKey, noteIds],
    );
    transaction.markChanged(EVENT.reindexRequests);
  }
  await writeEntries(
    transaction,
    items.map((item) =>
      createItemEntry(
        { ...item, subtasks: JSON.parse(item.subtasks) },
        tagsByNoteId,
      ),
    ),
  );
}

function createNoteEntry({ sortKey, body, tags }) {
  return { table: "noteSearch", sortKey, texts: [body, ...tags], tags };
}

// An item's entry carries its note's tag keys, so the tag filter needs no join.
function createItemEntry(item, tagsByNoteId) {
  return {
    table: "itemSearch",
    sortKey: item.sortKey,
    texts: listItemTexts(item),
    tags: tagsByNoteId.get(item.noteId) ?? [],
  };
}

function createDeletion(table, { sortKey }) {
  return { table, sortKey, texts: null, tags: [] };
}

function writeEntries(transaction, entries) {
  return writeIndexRows(
    transaction,
    entries.map(({ table, sortKey, texts, tags }) => ({
      table,
      sortKey,
      terms: texts && createIndexText(texts),
      tagKeys: tags.map(createTagKey).join(" "),
    })),
  );
}

/** Of several `rows` with one table and `sortKey`, the last one is written. */
async function writeIndexRows(transaction, rows) {
  if (transaction.deferredRows) {
    for (const row of rows) transaction.deferredRows.push(row);
    return;
  }
  for (const table of SEARCH_TABLES) {
    const rowBySortKey = new Map(
      rows
        .filter((row) => row.table === table)
        .map((row) => [row.sortKey, row]),
    );
    const sortedRows = [...rowBySortKey.values()].sort(
      (left, right) => left.sortKey - right.sortKey,
    );
    const deletions = sortedRows.filter(({ terms }) => terms === null);
    if (deletions.length > 0)
      await transaction.run(
        `DELETE FROM ${table} WHERE rowid IN (SELECT value FROM json_each(?))`,
        [JSON.stringify(deletions.map(({ sortKey }) => sortKey))],
      );
    const insertions = sortedRows.filter(({ terms }) => terms !== null);
    await insertRows(
      transaction,
      `REPLACE INTO ${table} (rowid, terms, tagKeys)`,
      insertions.map(({ sortKey, terms, tagKeys }) => [
        sortKey,
        terms,
        tagKeys,
      ]),
      // A driver can bind a number as REAL, which FTS5 does not accept as a rowid to replace.
      "(CAST(? AS INTEGER), ?, ?)",
    );
    await compactAfterWrite(
      transaction,
      table,
      insertions.reduce((length, { terms }) => length + terms.length, 0),
    );
  }
}
