/** Returns the unsaved form of Add a task as `{ text, writtenAt, overrides }`, or null. */
export async function getTaskDraft(transaction) {
  const row = await transaction.getFirst(
    "SELECT text, writtenAt, overrides FROM taskDraft",
  );
  return row && { ...row, overrides: JSON.parse(row.overrides) };
}

export function deleteTaskDraft(transaction) {
  return transaction.run("DELETE FROM taskDraft");
}

/** Stores the form, or deletes it if `text` is empty. */
export function saveTaskDraft(transaction, { text, writtenAt, overrides }) {
  if (text === "") return deleteTaskDraft(transaction);
  return transaction.run(
    "INSERT OR REPLACE INTO taskDraft (id, text, writtenAt, overrides) VALUES (1, ?, ?, ?)",
    [text, writtenAt, JSON.stringify(overrides)],
  );
}
