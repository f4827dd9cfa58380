import { getBodyError } from "../../domain/note";
import { createConflictCopy } from "../../domain/sync/mergeRecords";
import { getTagCountError, getTagError, normalizeTag } from "../../domain/tags";
import { assertValid } from "../../domain/ValidationError";
import { NOTE } from "../entities";
import {
  getRecord,
  insertRecord,
  requireRecord,
  updateRecord,
} from "../records";
import { mergeIncomingRecord } from "../sync/mergeIncomingRecord";
import { toSyncRecord } from "../sync/syncRecords";

export function getNote(transaction, noteId) {
  return getRecord(transaction, NOTE, noteId);
}

export function createNote(transaction, fields) {
  assertValid(getBodyError(fields.body));
  return insertRecord(transaction, NOTE, {
    source: "typed",
    tags: [],
    deletedAt: null,
    conflictOfId: null,
    ...fields,
  });
}

export function updateNoteBody(transaction, noteId, body) {
  assertValid(getBodyError(body));
  return updateRecord(transaction, NOTE, noteId, { body });
}

/**
 * Saves `body` from an editor that last saw `baseBody`. Text that arrived through
 * sync since then becomes a conflict copy, and if the note was permanently
 * deleted, `body` becomes a new note.
 */
export async function saveEditedBody(transaction, noteId, body, baseBody) {
  const note = await getNote(transaction, noteId);
  if (!note) {
    await createNote(transaction, { body, conflictOfId: noteId });
    return;
  }
  if (note.body !== baseBody && note.body !== body) {
    await mergeIncomingRecord(
      transaction,
      createConflictCopy(toSyncRecord(NOTE, note)),
    );
  }
  await updateNoteBody(transaction, noteId, body);
}

export function clearConflictMark(transaction, noteId) {
  return updateRecord(transaction, NOTE, noteId, { conflictOfId: null });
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
