import { extractHashtags } from "../../domain/organize/hashtags";
import { createNote } from "./noteRepository";

const MAX_SUCCESSOR_COUNT = 100;

/** Returns `{ noteId, body, source, acceptedOffer, isChecklist }`, or null when the field is empty. */
export async function getDraft(transaction) {
  const row = await transaction.getFirst(
    "SELECT noteId, body, source, acceptedOffer, isChecklist FROM draft",
  );
  return (
    row && {
      ...row,
      acceptedOffer: JSON.parse(row.acceptedOffer),
      isChecklist: Boolean(row.isChecklist),
    }
  );
}

/** Stores the Capture field at any length. The first call allocates `noteId`. */
export async function saveDraft(
  transaction,
  { body, source, acceptedOffer = null, isChecklist = false },
) {
  if (body === "") {
    await transaction.run("DELETE FROM draft");
    return;
  }
  await transaction.run(
    `INSERT INTO draft (id, noteId, body, source, acceptedOffer, isChecklist) VALUES (1, ?, ?, ?, ?, ?)
     ON CONFLICT DO UPDATE SET body = excluded.body, source = excluded.source,
       acceptedOffer = excluded.acceptedOffer, isChecklist = excluded.isChecklist`,
    [
      transaction.createId(),
      body,
      source,
      JSON.stringify(acceptedOffer),
      Number(isChecklist),
    ],
  );
}

/** The id that Save will give the draft, or null if there is none or it is in use. */
export async function getUnusedDraftId(transaction) {
  // A system backup copies the draft, so another phone may have used its id.
  const draft = await transaction.getFirst(
    `SELECT noteId FROM draft
     WHERE NOT EXISTS (SELECT 1 FROM notes WHERE notes.id = noteId)
       AND NOT EXISTS (SELECT 1 FROM tombstones WHERE type = 'note' AND tombstones.id = noteId)`,
  );
  return draft?.noteId ?? null;
}

/** Creates the note, tagged with its hashtags, and clears the draft. */
export async function saveDraftAsNote(
  transaction,
  { body, source, taskSuggestionDismissedAt = null },
) {
  const id = (await getUnusedDraftId(transaction)) ?? transaction.createId();
  const note = await createNote(transaction, {
    id,
    body: body.trim(),
    source,
    tags: extractHashtags(body),
    taskSuggestionDismissedAt,
  });
  // The note is inserted first, because a trigger deletes the revisions of a draft that
  // is deleted without a note.
  await transaction.run("DELETE FROM draft");
  return note;
}

/**
 * The first MAX_SUCCESSOR_COUNT live notes that were created at or after `since`. If
 * the draft of that instant was saved, its note is expected among them, because only
 * sync and import can add notes before the next Save.
 */
export function listDraftSuccessors(transaction, since) {
  return transaction.getAll(
    `SELECT id, createdAt, body FROM notes WHERE sortKey >= ? AND deletedAt IS NULL
     ORDER BY sortKey LIMIT ${MAX_SUCCESSOR_COUNT}`,
    [since],
  );
}
