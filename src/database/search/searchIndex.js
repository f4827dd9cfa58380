import { listItemTexts } from "../../domain/item/itemRules";
import { createIndexText, createTagKey } from "../../domain/search/document";
import { adjustTagCounts } from "../tags/tagRepository";

export const SEARCH_TABLES = [
  "noteSearch",
  "itemSearch",
  "canvasSearch",
  "nodeSearch",
];

/** `previous` is null for a new note, and `next` is null for a purged one. */
export async function updateNoteIndex(transaction, previous, next) {
  const indexedNote = isSearchable(previous) ? previous : null;
  const note = isSearchable(next) ? next : null;
  const indexedTags = indexedNote?.tags ?? [];
  const tags = note?.tags ?? [];
  const addedTags = tags.filter((tag) => !indexedTags.includes(tag));
  const removedTags = indexedTags.filter((tag) => !tags.includes(tag));
  const haveTagsChanged = addedTags.length + removedTags.length > 0;
  if (!haveTagsChanged && indexedNote?.body === note?.body) return;

  if (note) {
    await writeNoteEntry(transaction, note);
  } else {
    await deleteEntry(transaction, "noteSearch", indexedNote);
  }
  if (haveTagsChanged) {
    await adjustTagCounts(transaction, addedTags, 1);
    await adjustTagCounts(transaction, removedTags, -1);
    await reindexNoteItems(transaction, (note ?? indexedNote).id, tags);
  }
}

/** `previous` is null for a new item, and `next` is null for a deleted one. */
export async function updateItemIndex(transaction, previous, next) {
  const getIndexedState = (item) =>
    item && JSON.stringify([item.noteId, listItemTexts(item)]);
  if (getIndexedState(previous) === getIndexedState(next)) return;
  if (!next) {
    await deleteEntry(transaction, "itemSearch", previous);
    return;
  }
  const tags = await getNoteTags(transaction, next.noteId);
  await writeItemEntry(transaction, next, tags);
}

/** Returns the `updateIndex` of an entity whose searchable text, `getText(record)`, may be null. */
export function createTextIndexer(table, getText) {
  return async (transaction, previous, next) => {
    const text = next && getText(next);
    if ((previous && getText(previous)) === text) return;
    if (text === null) await deleteEntry(transaction, table, previous);
    else
      await writeEntry(transaction, table, next, { texts: [text], tags: [] });
  };
}

/**
 * Runs `callback(transaction)` and then writes its index entries together, in
 * `sortKey` order. FTS5 starts a segment at each lower rowid and at each multi-row
 * statement, so writing them in turn would make and merge a segment for each record.
 * `callback` must not read or optimize the index.
 */
export async function deferIndexWrites(transaction, callback) {
  const deferredStatements = [];
  const result = await callback({ ...transaction, deferredStatements });
  deferredStatements.sort((left, right) => left.sortKey - right.sortKey);
  for (const { sql, parameters } of deferredStatements)
    await transaction.run(sql, parameters);
  return result;
}

/** Replaces the entry of a stored `record`, and leaves the tag counts as they are. */
export async function rewriteEntry(transaction, entity, record) {
  if (entity.searchTable !== "noteSearch")
    await entity.updateIndex(transaction, null, record);
  else if (isSearchable(record)) await writeNoteEntry(transaction, record);
}

function writeNoteEntry(transaction, note) {
  const { body, tags } = note;
  return writeEntry(transaction, "noteSearch", note, {
    texts: [body, ...tags],
    tags,
  });
}

function isSearchable(note) {
  return note !== null && note.deletedAt === null;
}

async function getNoteTags(transaction, noteId) {
  if (noteId === null) return [];
  const note = await transaction.getFirst(
    "SELECT tags FROM notes WHERE id = ? AND deletedAt IS NULL",
    [noteId],
  );
  return note ? JSON.parse(note.tags) : [];
}

async function reindexNoteItems(transaction, noteId, tags) {
  const items = await transaction.getAll(
    "SELECT sortKey, title, subtasks FROM items WHERE noteId = ?",
    [noteId],
  );
  for (const item of items) {
    await writeItemEntry(
      transaction,
      { ...item, subtasks: JSON.parse(item.subtasks) },
      tags,
    );
  }
}

// An item's entry carries its note's tag keys, so the tag filter needs no join.
function writeItemEntry(transaction, item, tags) {
  const texts = listItemTexts(item);
  return writeEntry(transaction, "itemSearch", item, { texts, tags });
}

function writeEntry(transaction, table, { sortKey }, { texts, tags }) {
  return runEntryStatement(
    transaction,
    sortKey,
    `REPLACE INTO ${table} (rowid, terms, tagKeys)
     VALUES (CAST(? AS INTEGER), ?, ?)`,
    [sortKey, createIndexText(texts), tags.map(createTagKey).join(" ")],
  );
}

function deleteEntry(transaction, table, { sortKey }) {
  return runEntryStatement(
    transaction,
    sortKey,
    `DELETE FROM ${table} WHERE rowid = CAST(? AS INTEGER)`,
    [sortKey],
  );
}

async function runEntryStatement(transaction, sortKey, sql, parameters) {
  if (transaction.deferredStatements)
    transaction.deferredStatements.push({ sortKey, sql, parameters });
  else await transaction.run(sql, parameters);
}
