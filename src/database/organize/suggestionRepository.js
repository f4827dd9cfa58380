import { TABLE } from "../events";

/** Stores a pending suggestion and returns it. It changes nothing else. */
export async function createSuggestion(
  transaction,
  { kind, targetNoteId, proposed, source = null, reason = null, score = 0 },
) {
  transaction.markChanged(TABLE.suggestions);
  return transaction.getFirst(
    `INSERT INTO suggestions (id, kind, targetNoteId, proposed, source, reason, score, status, createdAt)
     VALUES (?, ?, ?, ?, ?, ?, ?, 'pending', ?) RETURNING *`,
    [
      transaction.createId(),
      kind,
      targetNoteId,
      proposed,
      source,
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

export async function setSuggestionsTag(transaction, suggestionIds, tag) {
  await transaction.run(
    "UPDATE suggestions SET proposed = ? WHERE id IN (SELECT value FROM json_each(?))",
    [tag, JSON.stringify(suggestionIds)],
  );
  transaction.markChanged(TABLE.suggestions);
}

/** Returns the ids of the accepted and rejected suggestions of `tag`. */
export async function listReviewedSuggestionIds(transaction, tag) {
  const rows = await transaction.getAll(
    `SELECT id FROM suggestions
     WHERE status IN ('accepted', 'rejected') AND kind != 'cleanup' AND proposed = ?`,
    [tag],
  );
  return rows.map(({ id }) => id);
}

/** Maps each of `topicIds` to the tag that it was last accepted as, if that tag is in use. */
export async function readTagsByTopicId(transaction, topicIds) {
  const rows = await transaction.getAll(
    `SELECT value AS topicId, name FROM json_each(?) CROSS JOIN tags ON name = (
       SELECT proposed FROM suggestions WHERE status = 'accepted' AND reason = value
       ORDER BY rowid DESC LIMIT 1)`,
    [JSON.stringify(topicIds)],
  );
  return new Map(rows.map(({ topicId, name }) => [topicId, name]));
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
