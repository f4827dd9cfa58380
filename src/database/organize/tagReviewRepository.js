import { MIN_GROUP_SIZE } from "../../domain/organize/groups";
import { SOURCE } from "../../domain/organize/sources";
import { addNoteTag, getNote, removeNoteTag } from "../notes/noteRepository";
import { createRejections, deleteRejections } from "./rejectionRepository";
import { setSuggestionStatus, setSuggestionsTag } from "./suggestionRepository";

const MAX_SCANNED_COUNT = 300;
const PREVIEW_LENGTH = 300;

// Pending tag suggestions whose note is live and still lacks the tag.
const OPEN_SUGGESTIONS = `suggestions CROSS JOIN notes ON notes.id = targetNoteId
  WHERE status = 'pending' AND kind != 'cleanup' AND deletedAt IS NULL
    AND proposed NOT IN (SELECT value FROM json_each(notes.tags))`;

// The unary "+" stops SQLite from preferring the score index to the one for `condition`.
function listOpenSuggestions(transaction, condition, parameters) {
  return transaction.getAll(
    `SELECT suggestions.id, targetNoteId, proposed, suggestions.source, reason,
       substr(body, 1, ${PREVIEW_LENGTH}) AS noteText
     FROM ${OPEN_SUGGESTIONS} AND ${condition}
     ORDER BY +score DESC, sortKey DESC`,
    parameters,
  );
}

export async function getBestNoteSuggestion(transaction, noteId) {
  const [suggestion] = await listOpenSuggestions(
    transaction,
    "targetNoteId = ?",
    [noteId],
  );
  return suggestion ?? null;
}

/**
 * The best `limit` tags, each as `{ tag, suggestions }` with all its notes. A tag
 * that is new and only inferred is omitted until it has MIN_GROUP_SIZE notes.
 */
export async function listSuggestionGroups(transaction, limit) {
  const rows = await transaction.getAll(
    `SELECT proposed AS tag FROM ${OPEN_SUGGESTIONS}
     GROUP BY proposed
     HAVING count(*) >= ${MIN_GROUP_SIZE} OR max(suggestions.source IN (?, ?))
       OR proposed IN (SELECT name FROM tags)
     ORDER BY max(score) DESC, count(*) DESC, proposed LIMIT ?`,
    [SOURCE.hashtag, SOURCE.ai, limit],
  );
  const tags = rows.map(({ tag }) => tag);
  const suggestions = await listOpenSuggestions(
    transaction,
    "proposed IN (SELECT value FROM json_each(?))",
    [JSON.stringify(tags)],
  );
  return tags.map((tag) => ({
    tag,
    suggestions: suggestions.filter(({ proposed }) => proposed === tag),
  }));
}

/** Applies one decision of `reviewSuggestions`, and returns `undo(transaction)`. */
async function applyDecision(transaction, { suggestion, tag, isAccepted }) {
  const { id, targetNoteId, proposed } = suggestion;
  const note = await getNote(transaction, targetNoteId);
  const addsTag = isAccepted && !note.tags.includes(tag);
  if (addsTag) await addNoteTag(transaction, targetNoteId, tag);
  await setSuggestionStatus(
    transaction,
    id,
    isAccepted ? "accepted" : "rejected",
  );
  await setSuggestionsTag(transaction, [id], tag);
  // Choosing another name rejects the suggested one.
  const rejectionIds =
    tag === proposed
      ? []
      : await createRejections(transaction, [targetNoteId], proposed);

  return async function undoDecision(undoTransaction) {
    if (addsTag) await removeNoteTag(undoTransaction, targetNoteId, tag);
    await setSuggestionStatus(undoTransaction, id, "pending");
    await setSuggestionsTag(undoTransaction, [id], proposed);
    await deleteRejections(undoTransaction, rejectionIds);
  };
}

/**
 * Applies `decisions`, each `{ suggestion, tag, isAccepted }`, where `tag` is the
 * suggested name or the user's replacement for it. Returns `undo(transaction)`.
 */
export async function reviewSuggestions(transaction, decisions) {
  const undoFunctions = [];
  for (const decision of decisions)
    undoFunctions.push(await applyDecision(transaction, decision));
  return async function undoReview(undoTransaction) {
    for (const undoDecision of undoFunctions)
      await undoDecision(undoTransaction);
  };
}

/** The newest untagged notes that have never had a tag suggestion, within a bounded scan. */
export function listUnsuggestedNotes(transaction, limit) {
  return transaction.getAll(
    `SELECT id, substr(body, 1, ${PREVIEW_LENGTH}) AS body
     FROM (SELECT * FROM notes ORDER BY sortKey DESC LIMIT ${MAX_SCANNED_COUNT}) AS notes
     WHERE tags = '[]' AND deletedAt IS NULL
       AND NOT EXISTS (SELECT 1 FROM suggestions WHERE targetNoteId = notes.id AND kind != 'cleanup')
     LIMIT ?`,
    [limit],
  );
}
