import { addDaysToKey, parseDateKey, toDateKey } from "../dates";
import { deriveId } from "../deriveId";
import { extractStoredItems } from "../extraction/itemExtraction";
import { removeChecklistLines } from "../note/checklistLines";
import { getBodyWrittenAt } from "../note/noteRules";
import { hasReminder, getReminderInstant } from "../reminders/reminders";
import { getTitleKey } from "./titleSimilarity";

const BATCH_SIZE = 5;

/**
 * The id of a suggestion, and of the item that it becomes. Every device derives
 * the same one, and an edit elsewhere in the note does not change it.
 */
export function getSuggestionId(noteId, title, repeatIndex = 0) {
  return deriveId(noteId, "suggestion", getTitleKey(title), repeatIndex);
}

/** The to-dos of `body`. A checklist line has its own checkbox, so it counts only if it has a date. */
function extractTodos(body, context) {
  const items = extractStoredItems(body, context);
  const otherText = removeChecklistLines(body);
  if (otherText === body) return items;
  const otherTitles = extractStoredItems(otherText, context).map(
    ({ title }) => title,
  );
  return items.filter(
    ({ kind, dueDate, title }) =>
      kind === "event" || dueDate !== null || otherTitles.includes(title),
  );
}

/** The unresolved to-dos of `note`, as `{ id, noteId, notedAt, item }`. */
export function extractSuggestions(note, now, locale) {
  const writtenAt = getBodyWrittenAt(note);
  const items = extractTodos(note.body, { writtenAt, now, locale });
  const countsByTitleKey = new Map();
  // Repeats are counted from the end, because an earlier event drops out once it is past.
  return items
    .reverse()
    .map((item) => {
      const titleKey = getTitleKey(item.title);
      const repeatIndex = countsByTitleKey.get(titleKey) ?? 0;
      countsByTitleKey.set(titleKey, repeatIndex + 1);
      const id = getSuggestionId(note.id, item.title, repeatIndex);
      return { id, noteId: note.id, notedAt: note.createdAt, item };
    })
    .reverse()
    .filter(({ id }) => !note.resolvedSuggestionIds.includes(id));
}

/** When `suggestions` need extracting again: at midnight, or when one of their times passes. */
export function getExpiryTime(suggestions, now) {
  const midnight = parseDateKey(addDaysToKey(toDateKey(now), 1)).getTime();
  const instants = suggestions.flatMap(({ item }) => [
    item.start,
    item.end,
    hasReminder(item) ? getReminderInstant(item, now) : null,
  ]);
  return Math.min(midnight, ...instants.filter((instant) => instant > now));
}

/**
 * The leading suggestions of `suggestionsByNote`, up to `BATCH_SIZE`. A note is never
 * split, so the first note can exceed that size.
 */
export function selectBatch(suggestionsByNote) {
  const batch = [];
  for (const suggestions of suggestionsByNote) {
    if (batch.length > 0 && batch.length + suggestions.length > BATCH_SIZE)
      break;
    batch.push(...suggestions);
  }
  return batch;
}
