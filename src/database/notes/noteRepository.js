import { setLineChecked } from "../../domain/note/checklistLines";
import { mergeStoredMarks } from "../../domain/note/checklistMarks";
import { getBodyError } from "../../domain/note/noteRules";
import {
  getTagCountError,
  getTagError,
  MAX_STORED_TAG_COUNT,
  normalizeTag,
} from "../../domain/note/tags";
import { assertValid } from "../../domain/ValidationError";
import { NOTE } from "../entities";
import {
  getRecord,
  insertRecord,
  requireRecord,
  updateRecord,
} from "../records";
import { saveEditedText } from "../sync/saveEditedText";

export function getNote(transaction, noteId) {
  return getRecord(transaction, NOTE, noteId);
}

/** `options` are those of `insertRecord`. */
export function createNote(transaction, fields, options) {
  assertValid(getBodyError(fields.body));
  return insertRecord(transaction, NOTE, fields, options);
}

export function updateNoteBody(transaction, noteId, body) {
  assertValid(getBodyError(body));
  return updateRecord(transaction, NOTE, noteId, { body });
}

export function saveEditedBody(transaction, noteId, body, baseBody) {
  return saveEditedText(
    transaction,
    { entity: NOTE, id: noteId, text: body, baseText: baseBody },
    (note) =>
      updateNoteBody(
        transaction,
        noteId,
        mergeStoredMarks(body, baseBody, note.body),
      ),
  );
}

export async function setNoteLineChecked(transaction, noteId, key, isChecked) {
  const { body } = await requireRecord(transaction, NOTE, noteId);
  return updateNoteBody(
    transaction,
    noteId,
    setLineChecked(body, key, isChecked),
  );
}

export function setNotePinned(transaction, noteId, isPinned) {
  return updateRecord(transaction, NOTE, noteId, {
    pinnedAt: isPinned ? transaction.now : null,
  });
}

export function clearConflictMark(transaction, noteId) {
  return updateRecord(transaction, NOTE, noteId, { conflictOfId: null });
}

/**
 * Call it when a record starts to refer to `noteId`, which can be null. A conflict copy
 * becomes an ordinary note, so that no device deletes it as redundant.
 */
export async function retainReferencedNote(transaction, noteId) {
  const note = noteId && (await getNote(transaction, noteId));
  if (note?.conflictOfId) await clearConflictMark(transaction, noteId);
}

export async function addNoteTag(transaction, noteId, input) {
  const tag = normalizeTag(input);
  assertValid(getTagError(tag));
  const note = await requireRecord(transaction, NOTE, noteId);
  const tags = [...new Set([...note.tags, tag])];
  assertValid(getTagCountError(tags));
  return updateRecord(transaction, NOTE, noteId, { tags });
}

export async function removeNoteTag(transaction, noteId, tag) {
  const note = await requireRecord(transaction, NOTE, noteId);
  const tags = note.tags.filter((noteTag) => noteTag !== tag);
  return updateRecord(transaction, NOTE, noteId, { tags });
}

/** Reverses `removeNoteTag`, also on a note that a merge took past `MAX_TAGS_PER_NOTE`. */
export async function restoreNoteTag(transaction, noteId, tag) {
  const note = await requireRecord(transaction, NOTE, noteId);
  const tags = [...new Set([...note.tags, tag])].slice(0, MAX_STORED_TAG_COUNT);
  return updateRecord(transaction, NOTE, noteId, { tags });
}
