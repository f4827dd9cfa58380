import { subDays } from "date-fns/subDays";
import { requestCalendarRemoval } from "../calendar/calendarWriteRepository";
import { ITEM } from "../entities";
import { createItem, getItem } from "../item/itemRepository";
import { isUnedited } from "../item/nextOccurrence";
import { listOpenTasksByTitle } from "../item/openTaskSearch";
import { deleteRecord } from "../records";
import { getSyncRecord } from "../sync/syncRecords";
import { setSuggestionsResolved } from "./suggestionResolution";

const RECENT_DAY_COUNT = 30;
export const MAX_NOTE_COUNT = 300;

/**
 * The recent notes that can yield a suggestion, latest first, as
 * `{ id, updatedAt, itemTitles }`. `itemTitles` are the titles of the note's items that
 * no suggestion created. A note with an item is omitted, unless it has
 * `resolvedSuggestionIds`, which means that the user reviews its suggestions one by
 * one.
 */
export async function listSuggestionSources(transaction) {
  const notes = await transaction.getAll(
    `SELECT id, updatedAt,
       (SELECT json_group_array(DISTINCT title) FROM items
        WHERE noteId = recent.id AND instr(resolvedSuggestionIds, items.id) = 0) AS itemTitles
     FROM (
       SELECT sortKey, id, updatedAt, conflictOfId, taskSuggestionDismissedAt, resolvedSuggestionIds
       FROM notes WHERE sortKey >= ? AND deletedAt IS NULL ORDER BY sortKey DESC LIMIT ?
     ) AS recent
     WHERE conflictOfId IS NULL AND taskSuggestionDismissedAt IS NULL
       AND (resolvedSuggestionIds != '[]' OR NOT EXISTS (SELECT 1 FROM items WHERE noteId = recent.id))
     ORDER BY sortKey DESC`,
    [subDays(transaction.now, RECENT_DAY_COUNT).getTime(), MAX_NOTE_COUNT],
  );
  return notes.map((note) => ({
    ...note,
    itemTitles: JSON.parse(note.itemTitles),
  }));
}

/** Whether the suggestion's item exists, was deleted by the user, or equals an open task. */
async function isAlreadyAdded(transaction, { id, item }) {
  const existing = await getSyncRecord(transaction, ITEM.type, id);
  if (existing && !existing.data.isAutomatic) return true;
  if (item.kind !== "task" || item.reminderTime || item.recurrence)
    return false;
  const openTasks = await listOpenTasksByTitle(transaction, item.title);
  return openTasks.some((task) => [null, task.dueDate].includes(item.dueDate));
}

/**
 * Creates the items of `suggestions`, marks the suggestions as resolved, and returns
 * the new items. The insertions are automatic, so they lose to any edit in a merge:
 * adding the same suggestion on a second device cannot reopen or restore its task.
 */
export async function addSuggestions(transaction, suggestions) {
  const items = [];
  for (const suggestion of suggestions) {
    if (await isAlreadyAdded(transaction, suggestion)) continue;
    const { id, noteId, item } = suggestion;
    items.push(
      await createItem(
        transaction,
        { ...item, id, noteId },
        { isAutomatic: true },
      ),
    );
  }
  await setSuggestionsResolved(transaction, suggestions, true);
  return items;
}

/** Reverses `addSuggestions`, given its result. An item that was edited since is kept. */
export async function undoAddedSuggestions(transaction, suggestions, items) {
  const keptIds = new Set();
  for (const { id } of items) {
    const item = await getItem(transaction, id);
    if (item && isUnedited(item)) {
      await requestCalendarRemoval(transaction, id);
      await deleteRecord(transaction, ITEM, id, { isAutomatic: true });
    } else keptIds.add(id);
  }
  const reopened = suggestions.filter(({ id }) => !keptIds.has(id));
  await setSuggestionsResolved(transaction, reopened, false);
}
