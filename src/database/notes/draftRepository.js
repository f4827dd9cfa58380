import { getSyncRecord } from "../sync/syncRecords";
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
  const draft = await getDraft(transaction);
  // A system backup copies the draft, so another phone may have used its id.
  const isIdFree =
    draft && !(await getSyncRecord(transaction, "note", draft.noteId));
  const note = await createNote(transaction, {
    id: isIdFree ? draft.noteId : undefined,
    body: body.trim(),
    source,
  });
  await transaction.run("DELETE FROM draft");
  return note;
}
