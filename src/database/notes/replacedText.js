import { isMostlyErased } from "../../domain/note";
import {
  createNote,
  getNote,
  saveEditedBody,
  updateNoteBody,
} from "./noteRepository";

/** Stores `body`, a text that a note no longer has, in Recently deleted. */
export function keepReplacedText(transaction, body) {
  return createNote(transaction, { body, deletedAt: transaction.now });
}

/**
 * Keeps `originalBody` if the note is live and has lost most of its words.
 * Resolves to `{ note, copy }`, or to null if nothing was kept.
 */
export async function keepErasedText(transaction, noteId, originalBody) {
  const note = await getNote(transaction, noteId);
  if (note?.deletedAt !== null || !isMostlyErased(originalBody, note.body))
    return null;
  return { note, copy: await keepReplacedText(transaction, originalBody) };
}

/** Exchanges the texts in a result of `keepErasedText`, so that neither is lost. */
export async function restoreErasedText(transaction, { note, copy }) {
  await saveEditedBody(transaction, note.id, copy.body, note.body);
  await updateNoteBody(transaction, copy.id, note.body);
}
