import { applyLearnedCosts } from "../../database/item/learnedCost";
import { getNote } from "../../database/notes/noteRepository";
import {
  extractSuggestions,
  getExpiryTime,
  selectBatch,
} from "../../domain/planner/taskSuggestions";
import { getTitleKey } from "../../domain/planner/titleSimilarity";
import { applyReminderDefault } from "../../domain/reminders/reminderDefault";
import { createYielder } from "../../utils/createYielder";

async function getCachedSuggestions(database, { id, updatedAt }, context) {
  const { cache, now, locale } = context;
  const version = `${updatedAt}/${locale}`;
  const entry = cache.get(id);
  if (entry?.version === version && now < entry.expiresAt)
    return entry.suggestions;

  const note = await database.read((transaction) => getNote(transaction, id));
  const suggestions = note ? extractSuggestions(note, now, locale) : [];
  const expiresAt = getExpiryTime(suggestions, now);
  cache.set(id, { version, expiresAt, suggestions });
  return suggestions;
}

/** Omits the to-dos that the user made into an item from the note's page. */
function omitExistingItems(suggestions, { itemTitles }) {
  const titleKeys = new Set(itemTitles.map(getTitleKey));
  return suggestions.filter(
    ({ item }) => !titleKeys.has(getTitleKey(item.title)),
  );
}

/**
 * Resolves to `{ suggestions, noteCount, remainingCount }` for `notes`, the result of
 * `listSuggestionSources`: one batch, the number of notes with a to-do, and the number of
 * to-dos after the batch. `context` is `{ cache, now, locale, timedReminders }`, where `cache` is a Map
 * that the caller keeps between calls. Extraction runs outside transactions, in time slices.
 */
export async function loadTaskSuggestions(database, notes, context) {
  const yieldIfDue = createYielder();
  const suggestionsByNote = [];
  for (const note of notes) {
    await yieldIfDue();
    const suggestions = omitExistingItems(
      await getCachedSuggestions(database, note, context),
      note,
    );
    if (suggestions.length > 0) suggestionsByNote.push(suggestions);
  }
  const noteIds = new Set(notes.map(({ id }) => id));
  for (const id of context.cache.keys())
    if (!noteIds.has(id)) context.cache.delete(id);

  const suggestions = [];
  for (const suggestion of selectBatch(suggestionsByNote)) {
    await yieldIfDue();
    const [item] = await database.read((transaction) =>
      applyLearnedCosts(transaction, [
        applyReminderDefault(suggestion.item, context),
      ]),
    );
    suggestions.push({ ...suggestion, item });
  }
  return {
    suggestions,
    noteCount: suggestionsByNote.length,
    remainingCount: suggestionsByNote.flat().length - suggestions.length,
  };
}
