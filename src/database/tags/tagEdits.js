import { getTagError } from "../../domain/note/tags";
import { createTagKey } from "../../domain/search/document";
import { assertValid } from "../../domain/ValidationError";
import { NOTE } from "../entities";
import { addNoteTag, removeNoteTag } from "../notes/noteRepository";
import {
  createRejections,
  deleteRejections,
} from "../organize/rejectionRepository";
import {
  deletePendingTagSuggestions,
  listReviewedSuggestionIds,
  setSuggestionsTag,
} from "../organize/suggestionRepository";
import {
  getRecord,
  listRecords,
  selectColumns,
  updateRecord,
} from "../records";

const NOTE_TAGS = selectColumns(NOTE, ["id", "tags"]);

// Deleted notes are not indexed, but must not bring an old tag back when restored.
async function listTaggedNotes(transaction, tag) {
  const liveNotes = await listRecords(
    transaction,
    NOTE_TAGS,
    "WHERE sortKey IN (SELECT rowid FROM noteSearch WHERE noteSearch MATCH ?)",
    [`"${createTagKey(tag)}"`],
  );
  const deletedNotes = await listRecords(
    transaction,
    NOTE_TAGS,
    "WHERE deletedAt IS NOT NULL",
  );
  return [
    ...liveNotes,
    ...deletedNotes.filter((note) => note.tags.includes(tag)),
  ];
}

/**
 * Replaces `tag` on every note with `replacement`, which merges the two if it is
 * in use, or removes it if `replacement` is null. Reviewed suggestions take
 * the new name, and the old one is rejected. Returns `undo(transaction)`.
 */
export async function replaceTag(transaction, tag, replacement) {
  if (replacement !== null) assertValid(getTagError(replacement));
  const notes = await listTaggedNotes(transaction, tag);
  for (const note of notes) {
    const tags = new Set(
      note.tags.map((noteTag) => (noteTag === tag ? replacement : noteTag)),
    );
    tags.delete(null);
    await updateRecord(transaction, NOTE, note.id, { tags: [...tags] });
  }
  await deletePendingTagSuggestions(transaction, tag);
  const renamedIds =
    replacement === null
      ? []
      : await listReviewedSuggestionIds(transaction, tag);
  await setSuggestionsTag(transaction, renamedIds, replacement);
  const rejectionIds = await createRejections(
    transaction,
    notes.map(({ id }) => id),
    tag,
  );

  return async function undoReplacement(undoTransaction) {
    await restoreNoteTags(undoTransaction, notes);
    await setSuggestionsTag(undoTransaction, renamedIds, tag);
    await deleteRejections(undoTransaction, rejectionIds);
  };
}

/** Removes `tag` from the note, for which it is not suggested again. Returns `undo(transaction)`. */
export async function rejectNoteTag(transaction, noteId, tag) {
  await removeNoteTag(transaction, noteId, tag);
  const rejectionIds = await createRejections(transaction, [noteId], tag);
  return async function undoRejection(undoTransaction) {
    await addNoteTag(undoTransaction, noteId, tag);
    await deleteRejections(undoTransaction, rejectionIds);
  };
}

/** Gives each of `notes`, as `{ id, tags }`, those tags again. */
async function restoreNoteTags(transaction, notes) {
  for (const { id, tags } of notes) {
    if (await getRecord(transaction, NOTE, id))
      await updateRecord(transaction, NOTE, id, { tags });
  }
}
