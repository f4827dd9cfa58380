import { removeNoteTag, restoreNoteTag } from "../notes/noteRepository";
import {
  createRejections,
  deleteRejections,
} from "../organize/rejectionRepository";

/** Removes `tag` from the note, for which it is not suggested again. Returns `undo(transaction)`. */
export async function rejectNoteTag(transaction, noteId, tag) {
  await removeNoteTag(transaction, noteId, tag);
  const rejectionIds = await createRejections(transaction, [noteId], tag);
  return async function undoRejection(undoTransaction) {
    await restoreNoteTag(undoTransaction, noteId, tag);
    await deleteRejections(undoTransaction, rejectionIds);
  };
}
