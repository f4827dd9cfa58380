import { MIN_GROUP_SIZE } from "../../domain/organize/groups";
import { groupByKey } from "../../utils/groupByKey";
import { addNoteTag, getNote, removeNoteTag } from "../notes/noteRepository";
import { setSuggestionStatus } from "./suggestionRepository";

const MAX_GROUP_SIZE = 8;
const MAX_ROW_COUNT = 300;
const PREVIEW_LENGTH = 300;

/** Pending tag suggestions whose note is live and still lacks the tag, best first. */
function listOpenSuggestions(transaction, condition, parameters) {
  return transaction.getAll(
    `SELECT suggestions.id, targetNoteId, proposed, reason, substr(body, 1, ${PREVIEW_LENGTH}) AS noteText
     FROM suggestions CROSS JOIN notes ON notes.id = targetNoteId
     WHERE status = 'pending' AND kind != 'cleanup' AND deletedAt IS NULL
       AND proposed NOT IN (SELECT value FROM json_each(tags)) AND ${condition}
     ORDER BY score DESC, suggestions.rowid DESC LIMIT ${MAX_ROW_COUNT}`,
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

function createProposal(key, suggestions) {
  const [{ proposed: tag, reason: bestReason }] = suggestions;
  const hasOneReason = suggestions.every(
    (suggestion) => suggestion.reason === bestReason,
  );
  const reason = hasOneReason ? bestReason : "These seem to belong together";
  return { key, tag, reason, suggestions, isGroup: suggestions.length > 1 };
}

/**
 * The best `limit` proposals, as `{ key, tag, reason, suggestions, isGroup }`.
 * Three or more notes with the same tag are offered as one group, of at most
 * MAX_GROUP_SIZE notes at a time.
 */
export async function listProposals(transaction, limit) {
  const suggestionsByTag = groupByKey(
    await listOpenSuggestions(transaction, "TRUE", []),
    (suggestion) => suggestion.proposed,
  );
  return [...suggestionsByTag]
    .flatMap(([tag, suggestions]) =>
      suggestions.length >= MIN_GROUP_SIZE
        ? [createProposal(tag, suggestions.slice(0, MAX_GROUP_SIZE))]
        : suggestions.map((suggestion) =>
            createProposal(suggestion.id, [suggestion]),
          ),
    )
    .slice(0, limit);
}

/**
 * Applies `decisions`, each `{ suggestion, tag }`, where a null `tag` rejects the
 * suggestion. Returns `undo(transaction)`.
 */
export async function reviewSuggestions(transaction, decisions) {
  const additions = [];
  for (const { suggestion, tag } of decisions) {
    await setSuggestionStatus(
      transaction,
      suggestion.id,
      tag === null ? "rejected" : "accepted",
    );
    if (tag === null) continue;
    const note = await getNote(transaction, suggestion.targetNoteId);
    await addNoteTag(transaction, suggestion.targetNoteId, tag);
    if (!note.tags.includes(tag)) additions.push({ noteId: note.id, tag });
  }
  return async function undoReview(undoTransaction) {
    for (const { noteId, tag } of additions)
      await removeNoteTag(undoTransaction, noteId, tag);
    for (const { suggestion } of decisions)
      await setSuggestionStatus(undoTransaction, suggestion.id, "pending");
  };
}

/** The newest untagged notes that have never had a tag suggestion, within a bounded scan. */
export function listUnsuggestedNotes(transaction, limit) {
  return transaction.getAll(
    `SELECT id, substr(body, 1, ${PREVIEW_LENGTH}) AS body
     FROM (SELECT * FROM notes ORDER BY sortKey DESC LIMIT ${MAX_ROW_COUNT}) AS notes
     WHERE tags = '[]' AND deletedAt IS NULL
       AND NOT EXISTS (SELECT 1 FROM suggestions WHERE targetNoteId = notes.id AND kind != 'cleanup')
     LIMIT ?`,
    [limit],
  );
}
