import { ITEM, NOTE } from "../entities";
import {
  deleteRecord,
  listRecords,
  updateRecord,
  updateRecords,
} from "../records";
import { eraseDeletedText } from "../search/erasure";

const PURGE_BATCH_SIZE = 50;

/** Moves a note to Recently deleted and unlinks its items. */
export async function softDeleteNote(transaction, noteId) {
  await updateRecord(transaction, NOTE, noteId, { deletedAt: transaction.now });
  const items = await listRecords(transaction, ITEM, "WHERE noteId = ?", [
    noteId,
  ]);
  await updateRecords(transaction, ITEM, items, () => ({
    noteId: null,
    deletedNoteId: noteId,
  }));
}

/** Reverses `softDeleteNote`. */
export async function restoreNote(transaction, noteId) {
  await updateRecord(transaction, NOTE, noteId, { deletedAt: null });
  const items = await listRecords(
    transaction,
    ITEM,
    "WHERE deletedNoteId = ?",
    [noteId],
  );
  await updateRecords(transaction, ITEM, items, () => ({
    noteId,
    deletedNoteId: null,
  }));
}

/**
 * Permanently deletes up to `PURGE_BATCH_SIZE` of those `noteIds` that are still
 * soft-deleted, and starts the erasure of their words. Returns their count.
 */
export async function purgeNotes(transaction, noteIds, options) {
  const notes = await transaction.getAll(
    `SELECT id FROM notes
     WHERE id IN (SELECT value FROM json_each(?)) AND deletedAt IS NOT NULL
     LIMIT ${PURGE_BATCH_SIZE}`,
    [JSON.stringify(noteIds)],
  );
  for (const { id } of notes) {
    await deleteRecord(transaction, NOTE, id, options);
  }
  await eraseDeletedText(transaction);
  return notes.length;
}
