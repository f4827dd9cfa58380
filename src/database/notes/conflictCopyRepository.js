/** The id of the latest conflict copy of `noteId` that is not deleted, or null. */
export async function findConflictCopyId(transaction, noteId) {
  const copy = await transaction.getFirst(
    `SELECT id FROM notes WHERE conflictOfId = ? AND deletedAt IS NULL
     ORDER BY updatedAt DESC LIMIT 1`,
    [noteId],
  );
  return copy?.id ?? null;
}
