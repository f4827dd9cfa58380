import { extractHashtags } from "../../domain/organize/hashtags";
import { createDatabase } from "../createDatabase";
import { NOTE } from "../entities";
import { getDraft, saveDraft } from "../notes/draftRepository";
import { createNote } from "../notes/noteRepository";
import { getRecord } from "../records";

// The journal is a small database of its own. It holds what is captured while the
// main one is damaged, and the report of a finished repair.
const JOURNAL_SCHEMA = `
  PRAGMA synchronous = FULL;
  PRAGMA secure_delete = ON;
  CREATE TABLE IF NOT EXISTS capturedNotes (
    id TEXT PRIMARY KEY,
    createdAt INTEGER NOT NULL,
    source TEXT NOT NULL,
    body TEXT NOT NULL
  );
  CREATE TABLE IF NOT EXISTS capturedDraft (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    replacesMainDraft INTEGER NOT NULL,
    source TEXT NOT NULL,
    body TEXT NOT NULL
  );
  CREATE TABLE IF NOT EXISTS report (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    data TEXT NOT NULL
  );
`;

export async function initializeJournal(connection, options) {
  await connection.execAsync(JOURNAL_SCHEMA);
  return createDatabase(connection, options);
}

/** Returns `{ notes, draft, report }`. The last two can be null. */
export async function readJournal(transaction) {
  const report = await transaction.getFirst("SELECT data FROM report");
  return {
    notes: await transaction.getAll(
      "SELECT * FROM capturedNotes ORDER BY rowid",
    ),
    draft: await transaction.getFirst("SELECT * FROM capturedDraft"),
    report: report && JSON.parse(report.data),
  };
}

/**
 * `replacesMainDraft` is true if the field began with the main database's draft, and so
 * replaces it instead of being appended to it. Only the first call stores that flag.
 */
export async function saveJournalDraft(
  transaction,
  { body, source, replacesMainDraft = false },
) {
  await transaction.run(
    `INSERT INTO capturedDraft (id, replacesMainDraft, source, body) VALUES (1, ?, ?, ?)
     ON CONFLICT DO UPDATE SET source = excluded.source, body = excluded.body`,
    [Number(replacesMainDraft), source, body],
  );
}

/** Stores the note and clears the draft. */
export async function saveJournalNote(transaction, { body, source }) {
  await transaction.run("INSERT INTO capturedNotes VALUES (?, ?, ?, ?)", [
    transaction.createId(),
    transaction.now,
    source,
    body.trim(),
  ]);
  await transaction.run("UPDATE capturedDraft SET body = ''");
}

export async function saveReport(transaction, report) {
  await transaction.run("REPLACE INTO report VALUES (1, ?)", [
    JSON.stringify(report),
  ]);
}

/** Writes a `readJournal` result to the main database. Repeating it changes nothing. */
export async function applyJournal(transaction, { notes, draft }) {
  for (const note of notes) {
    if (!(await getRecord(transaction, NOTE, note.id)))
      await createNote(transaction, {
        ...note,
        tags: extractHashtags(note.body),
      });
  }
  if (!draft) return;
  const mainDraft = !draft.replacesMainDraft && (await getDraft(transaction));
  if (!mainDraft) await saveDraft(transaction, draft);
  else if (!mainDraft.body.endsWith(draft.body))
    await saveDraft(transaction, {
      ...draft,
      body: `${mainDraft.body}\n\n${draft.body}`,
    });
}
