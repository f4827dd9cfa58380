import { createTagKey } from "../../domain/search/document";

export const BATCH_SIZE = 150;
const MAX_TAG_COUNT = 200;
const MAX_TAGGED_COUNT = 600;
const MAX_UNTAGGED_COUNT = 400;
const MAX_SCANNED_COUNT = 2000;
const SAMPLE_BODY_LENGTH = 400;
const MAX_HASHTAG_TEXT_LENGTH = 20000;

const SAMPLE_PROPERTIES = `'id', id, 'createdAt', createdAt, 'updatedAt', updatedAt, 'tags', json(tags),
  'body', substr(body, 1, ${SAMPLE_BODY_LENGTH})`;

const SUGGESTIONS = `(
  SELECT json_group_array(json_object(
    'id', id, 'status', status, 'proposed', proposed, 'source', source))
  FROM suggestions WHERE targetNoteId = note.id AND kind != 'cleanup')`;

// Hashtags often end a note, so they are read from a longer prefix than `body`.
const TARGET_PROPERTIES = `${SAMPLE_PROPERTIES}, 'sortKey', sortKey,
  'hashtagText', iif(instr(body, '#'), substr(body, 1, ${MAX_HASHTAG_TEXT_LENGTH}), ''),
  'suggestions', json(${SUGGESTIONS})`;

const STATE_PROPERTIES = `'id', id, 'updatedAt', updatedAt, 'tags', json(tags),
  'suggestions', json(${SUGGESTIONS})`;

async function listNotes(transaction, properties, clauses, parameters) {
  const { rows } = await transaction.getFirst(
    `SELECT json_group_array(json_object(${properties})) AS rows
     FROM (SELECT * FROM notes ${clauses}) AS note`,
    parameters,
  );
  return JSON.parse(rows);
}

/** Returns the next batch of live notes, newest first, and the cursor after it. */
export async function readNoteBatch(transaction, beforeSortKey) {
  const rows = await listNotes(
    transaction,
    TARGET_PROPERTIES,
    `WHERE sortKey < CAST(? AS INTEGER) AND deletedAt IS NULL
     ORDER BY sortKey DESC LIMIT ${BATCH_SIZE + 1}`,
    [beforeSortKey ?? Number.MAX_SAFE_INTEGER],
  );
  const notes = rows.slice(0, BATCH_SIZE);
  const hasMore = rows.length > BATCH_SIZE;
  return { notes, nextSortKey: hasMore ? notes[BATCH_SIZE - 1].sortKey : null };
}

/** Returns a batch of the one note, which is empty unless the note is live. */
export function readSingleNoteBatch(transaction, noteId) {
  const clauses = "WHERE id = ? AND deletedAt IS NULL";
  return listNotes(transaction, TARGET_PROPERTIES, clauses, [noteId]);
}

/** Maps each live note of `noteIds` to `{ updatedAt, tags, suggestions }`. */
export async function readNoteStates(transaction, noteIds) {
  const notes = await listNotes(
    transaction,
    STATE_PROPERTIES,
    "WHERE id IN (SELECT value FROM json_each(?)) AND deletedAt IS NULL",
    [JSON.stringify(noteIds)],
  );
  return new Map(notes.map((note) => [note.id, note]));
}

/**
 * Returns the most used `tags` and the newest `notes` that have one of them.
 * The search index finds those notes without a scan, however old they are.
 */
export async function readTaggedSample(transaction) {
  const tags = await transaction.getAll(
    `SELECT name FROM tags ORDER BY noteCount DESC, name LIMIT ${MAX_TAG_COUNT}`,
  );
  if (tags.length === 0) return { tags, notes: [] };
  const tagKeys = tags.map(({ name }) => `"${createTagKey(name)}"`);
  const notes = await listNotes(
    transaction,
    SAMPLE_PROPERTIES,
    `WHERE sortKey IN (
       SELECT rowid FROM noteSearch WHERE noteSearch MATCH ?
       ORDER BY rowid DESC LIMIT ${MAX_TAGGED_COUNT})
     ORDER BY sortKey DESC`,
    [`tagKeys : (${tagKeys.join(" OR ")})`],
  );
  return { tags, notes };
}

/** Returns the newest untagged notes among the last `MAX_SCANNED_COUNT` notes. */
export function readUntaggedSample(transaction) {
  return listNotes(
    transaction,
    SAMPLE_PROPERTIES,
    `WHERE tags = '[]' AND deletedAt IS NULL AND sortKey >= (
       SELECT min(sortKey) FROM (
         SELECT sortKey FROM notes ORDER BY sortKey DESC LIMIT ${MAX_SCANNED_COUNT}))
     ORDER BY sortKey DESC LIMIT ${MAX_UNTAGGED_COUNT}`,
  );
}
