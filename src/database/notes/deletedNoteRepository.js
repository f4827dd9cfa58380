import { getBatchSize } from "../batches";
import { ITEM, NOTE } from "../entities";
import { listNoteItems } from "../item/itemRepository";
import {
  deleteRecords,
  listRecords,
  selectColumns,
  updateRecord,
  updateRecords,
} from "../records";
import { eraseDeletedText } from "../search/erasure";

/**
 * Moves a note to Recently deleted and unlinks its items. The finished occurrences of a
 * recurring task keep their `noteId`, because changing them would upload years of
 * records.
 */
export async function softDeleteNote(transaction, noteId) {
  await updateRecord(transaction, NOTE, noteId, { deletedAt: transaction.now });
  const items = await listNoteItems(transaction, noteId);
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
 * Permanently deletes one batch of those `noteIds` that are still soft-deleted. Returns
 * whether more can remain. The last batch starts the erasure of their words.
 */
export async function purgeNotes(transaction, noteIds, options) {
  const batchSize = getBatchSize(transaction);
  const notes = await listRecords(
    transaction,
    selectColumns(NOTE, ["id", "updatedAt", "deletedAt", "fieldVersions"]),
    "WHERE id IN (SELECT value FROM json_each(?)) AND deletedAt IS NOT NULL LIMIT ?",
    [JSON.stringify(noteIds), batchSize],
  );
  await deleteRecords(transaction, NOTE, notes, options);
  if (notes.length === batchSize) return true;
  await eraseDeletedText(transaction);
  return false;
}
