import { createNote } from "./noteRepository";

/** Returns `{ noteId, body, source }`, or null when the field is empty. */
export function getDraft(transaction) {
  return transaction.getFirst("SELECT noteId, body, source FROM draft");
}

/** Stores the Capture field at any length. The first call allocates `noteId`. */
export async function saveDraft(transaction, { body, source }) {
  if (body === "") {
    await transaction.run("DELETE FROM draft");
    return;
  }
  await transaction.run(
    `INSERT INTO draft (id, noteId, body, source) VALUES (1, ?, ?, ?)
     ON CONFLICT DO UPDATE SET body = excluded.body, source = excluded.source`,
    [transaction.createId(), body, source],
  );
}

/** Creates the note and clears the draft. */
export async function saveDraftAsNote(transaction, { body, source }) {
  // A system backup copies the draft, so another phone may have used its id.
  const draft = await transaction.getFirst(
    `SELECT noteId,
       EXISTS (SELECT 1 FROM notes WHERE notes.id = noteId)
       OR EXISTS (SELECT 1 FROM tombstones WHERE type = 'note' AND tombstones.id = noteId) AS isIdUsed
     FROM draft`,
  );
  const note = await createNote(transaction, {
    id: draft?.isIdUsed ? undefined : draft?.noteId,
    body: body.trim(),
    source,
  });
  // After the insertion, because deleting a draft without a note deletes its revisions.
  await transaction.run("DELETE FROM draft");
  return note;
}
