import { getBatchSize, limitBatch } from "../batches";

// The transactions of a tag replacement and of its Undo. A batch returns
// `{ remainingCount, isComplete }`, and stores its progress with its changes.
import {
  getReplacedTags,
  getRestoredTags,
} from "../../domain/note/tagReplacement";
import { getTagError } from "../../domain/note/tags";
import { createTagKey } from "../../domain/search/document";
import { assertValid } from "../../domain/ValidationError";
import { NOTE } from "../entities";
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
  countRows,
  listRecords,
  listRecordsById,
  updateRecords,
} from "../records";

// Deleted notes are not indexed, but must not bring an old tag back when restored.
const DELETED_NOTES_WITH_TAG = `SELECT sortKey FROM notes
  WHERE deletedAt IS NOT NULL AND ? IN (SELECT value FROM json_each(notes.tags))`;

function listTaggedNotes(transaction, { tag, lastSortKey }) {
  return listRecords(
    transaction,
    NOTE,
    `WHERE sortKey IN (
       SELECT * FROM (
         SELECT rowid FROM noteSearch
         WHERE noteSearch MATCH ? AND rowid > CAST(? AS INTEGER) ORDER BY rowid LIMIT ${getBatchSize(transaction)}
       )
       UNION ALL ${DELETED_NOTES_WITH_TAG} AND +sortKey > ?
     ) ORDER BY sortKey LIMIT ${getBatchSize(transaction)}`,
    [`"${createTagKey(tag)}"`, lastSortKey, tag, lastSortKey],
  );
}

async function countTaggedNotes(transaction, tag) {
  const { noteCount } = await transaction.getFirst(
    `SELECT ifnull((SELECT noteCount FROM tags WHERE name = ?), 0)
       + (SELECT count(*) FROM (${DELETED_NOTES_WITH_TAG})) AS noteCount`,
    [tag, tag],
  );
  return noteCount;
}

/**
 * Stores a pending replacement of `tag`, and gives the accepted and rejected
 * suggestions of `tag` the new name. Returns the ids of those suggestions.
 */
export async function startReplacement(transaction, tag, replacement) {
  if (replacement !== null) assertValid(getTagError(replacement));
  await transaction.run(
    "INSERT INTO pendingTagReplacement VALUES (1, ?, ?, ?)",
    [tag, replacement, Number.MIN_SAFE_INTEGER],
  );
  await deletePendingTagSuggestions(transaction, tag);
  if (replacement === null) return [];
  const suggestionIds = await listReviewedSuggestionIds(transaction, tag);
  await setSuggestionsTag(transaction, suggestionIds, replacement);
  return suggestionIds;
}

/**
 * Replaces the tag on one batch of notes. The result also has `changes`, one for each
 * note, for `startRestoration`.
 */
export async function runReplacementBatch(transaction) {
  const pending = await transaction.getFirst(
    "SELECT * FROM pendingTagReplacement",
  );
  const { tag, replacement } = pending;
  const notes = limitBatch(
    transaction,
    await listTaggedNotes(transaction, pending),
  );
  await updateRecords(transaction, NOTE, notes, ({ tags }) => ({
    tags: getReplacedTags(tags, pending),
  }));
  const noteIds = notes.map(({ id }) => id);
  const rejectionIds = await createRejections(transaction, noteIds, tag);
  const remainingCount = await countTaggedNotes(transaction, tag);
  const isComplete = notes.length === 0 || remainingCount === 0;
  if (isComplete) await transaction.run("DELETE FROM pendingTagReplacement");
  else
    await transaction.run("UPDATE pendingTagReplacement SET lastSortKey = ?", [
      notes.at(-1).sortKey,
    ]);
  const changes = notes.map((note, index) => ({
    noteId: note.id,
    previousTags: note.tags,
    tag,
    replacement,
    rejectionId: rejectionIds[index],
  }));
  return { remainingCount, isComplete, changes };
}

/**
 * Starts an Undo: queues `changes` for `runRestorationBatch`, and renames the
 * suggestions with `suggestionIds` back to `tag`.
 */
export async function startRestoration(
  transaction,
  { tag, suggestionIds, changes },
) {
  await transaction.run(
    "INSERT INTO pendingTagRestorations (change) SELECT value FROM json_each(?)",
    [JSON.stringify(changes)],
  );
  await setSuggestionsTag(transaction, suggestionIds, tag);
}

export async function runRestorationBatch(transaction) {
  const rows = await transaction.getAll(
    `SELECT pendingTagRestorations.id AS restorationId, change, ifnull(body, '') AS body
     FROM pendingTagRestorations LEFT JOIN notes ON notes.id = change ->> 'noteId'
     ORDER BY restorationId LIMIT ${getBatchSize(transaction)}`,
  );
  const batch = limitBatch(transaction, rows);
  const changes = batch.map(({ change }) => JSON.parse(change));
  const changesByNoteId = new Map(
    changes.map((change) => [change.noteId, change]),
  );
  const notes = await listRecordsById(transaction, NOTE, [
    ...changesByNoteId.keys(),
  ]);
  await updateRecords(transaction, NOTE, notes, ({ id, tags }) => ({
    tags: getRestoredTags(tags, changesByNoteId.get(id)),
  }));
  await deleteRejections(
    transaction,
    changes.map(({ rejectionId }) => rejectionId),
  );
  await transaction.run("DELETE FROM pendingTagRestorations WHERE id <= ?", [
    batch.at(-1)?.restorationId ?? 0,
  ]);
  const remainingCount = await countRows(transaction, [
    "pendingTagRestorations",
  ]);
  return { remainingCount, isComplete: remainingCount === 0 };
}

/** The batch function of the unfinished tag edit, or null if there is none. */
export async function getPendingBatchFunction(transaction) {
  if (await countRows(transaction, ["pendingTagReplacement"]))
    return runReplacementBatch;
  if (await countRows(transaction, ["pendingTagRestorations"]))
    return runRestorationBatch;
  return null;
}
