import { getSuggestionId } from "../../domain/planner/taskSuggestions";
import { NOTE } from "../entities";
import { getRecord, updateRecord } from "../records";

/** Adds each suggestion's id to the `resolvedSuggestionIds` of its note, or removes it. */
export async function setSuggestionsResolved(
  transaction,
  suggestions,
  isResolved,
) {
  for (const noteId of new Set(suggestions.map(({ noteId }) => noteId))) {
    const note = await getRecord(transaction, NOTE, noteId);
    if (!note) continue;
    const ids = suggestions
      .filter((suggestion) => suggestion.noteId === noteId)
      .map(({ id }) => id);
    await updateRecord(transaction, NOTE, noteId, {
      resolvedSuggestionIds: isResolved
        ? [...new Set([...note.resolvedSuggestionIds, ...ids])]
        : note.resolvedSuggestionIds.filter((id) => !ids.includes(id)),
    });
  }
}

/**
 * Keeps the deleted `item` from being suggested again. If its note has
 * `resolvedSuggestionIds`, the user reviews its suggestions one by one, so only this
 * one is dismissed. Otherwise the whole note is.
 */
export async function dismissDeletedItem(transaction, { noteId, title, id }) {
  const note = noteId && (await getRecord(transaction, NOTE, noteId));
  if (!note || note.taskSuggestionDismissedAt !== null) return;
  if (note.resolvedSuggestionIds.length === 0)
    await updateRecord(transaction, NOTE, noteId, {
      taskSuggestionDismissedAt: transaction.now,
    });
  else if (!note.resolvedSuggestionIds.includes(id))
    await setSuggestionsResolved(
      transaction,
      [{ id: getSuggestionId(noteId, title), noteId }],
      true,
    );
}
