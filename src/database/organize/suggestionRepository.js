import { TABLE } from "../events";

/** Stores a pending suggestion and returns it. It changes nothing else. */
export async function createSuggestion(
  transaction,
  { kind, targetNoteId, proposed, reason = null, score = 0 },
) {
  transaction.markChanged(TABLE.suggestions);
  return transaction.getFirst(
    `INSERT INTO suggestions (id, kind, targetNoteId, proposed, reason, score, status, createdAt)
     VALUES (?, ?, ?, ?, ?, ?, 'pending', ?) RETURNING *`,
    [
      transaction.createId(),
      kind,
      targetNoteId,
      proposed,
      reason,
      score,
      transaction.now,
    ],
  );
}

export async function setSuggestionStatus(transaction, suggestionId, status) {
  await transaction.run("UPDATE suggestions SET status = ? WHERE id = ?", [
    status,
    suggestionId,
  ]);
  transaction.markChanged(TABLE.suggestions);
}

export async function deletePendingSuggestions(transaction, suggestionIds) {
  if (suggestionIds.length === 0) return;
  await transaction.run(
    `DELETE FROM suggestions
     WHERE id IN (SELECT value FROM json_each(?)) AND status = 'pending'`,
    [JSON.stringify(suggestionIds)],
  );
  transaction.markChanged(TABLE.suggestions);
}

export async function deletePendingTagSuggestions(transaction, tag) {
  await transaction.run(
    "DELETE FROM suggestions WHERE status = 'pending' AND kind != 'cleanup' AND proposed = ?",
    [tag],
  );
  transaction.markChanged(TABLE.suggestions);
}
