import { isMostlyErased } from "../../domain/note/noteRules";
import {
  createNote,
  getNote,
  saveEditedBody,
  updateNoteBody,
} from "./noteRepository";

/** Stores `body`, a text that a note no longer has, in Recently deleted. */
export function archiveReplacedText(transaction, body) {
  return createNote(transaction, { body, deletedAt: transaction.now });
}

/**
 * Keeps `originalBody` if the note has lost most of its words.
 * Resolves to `{ note, copy }`, or to null if nothing was kept.
 */
export async function archiveErasedText(transaction, noteId, originalBody) {
  const note = await getNote(transaction, noteId);
  if (!note || !isMostlyErased(originalBody, note.body)) return null;
  return { note, copy: await archiveReplacedText(transaction, originalBody) };
}

/** Exchanges the texts in a result of `archiveErasedText`, so that neither is lost. */
export async function restoreErasedText(transaction, { note, copy }) {
  await saveEditedBody(transaction, note.id, copy.body, note.body);
  await updateNoteBody(transaction, copy.id, note.body);
}
