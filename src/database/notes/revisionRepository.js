import { clearMarks } from "../../domain/note/checklistMarks";
import { isInsertion, isMajorRemoval } from "../../domain/note/revisionDiff";
import { coversRemoval } from "../../domain/note/revisionRules";
import { TABLE } from "../events";
import { getRetentionStart } from "../retention";

// Earlier versions shows only the revisions with `isListed`. Autosave splits slow
// backspacing into removals that are each too small to list. So a note has at most one
// unlisted revision, the text from before those removals, which is listed once they add
// up to a major removal.

/** Makes `body` the note's latest revision, replacing an unlisted or equal one. */
async function storeRevision(transaction, noteId, { body, isListed }) {
  await transaction.run(
    "DELETE FROM revisions WHERE noteId = ? AND (NOT isListed OR (? AND body = ?))",
    [noteId, Number(isListed), body],
  );
  await transaction.run(
    "INSERT INTO revisions (noteId, replacedAt, isListed, body) VALUES (?, ?, ?, ?)",
    [noteId, await getRetentionStart(transaction), Number(isListed), body],
  );
  if (isListed) transaction.markChanged(TABLE.revisions);
}

/** Lists `body` as a revision of `noteId`, however little of it is about to be removed. */
export function keepRevision(transaction, noteId, body) {
  return storeRevision(transaction, noteId, { body, isListed: true });
}

/**
 * Stores a revision for each of `changes` that removes text from a note. Adding text or
 * ticking a checklist line runs no statement.
 */
export async function updateRevisions(transaction, changes) {
  for (const { previous, next } of changes) {
    if (previous && next && previous.body !== next.body)
      await keepRemovedText(transaction, previous, next);
  }
}

async function keepRemovedText(transaction, previous, next) {
  if (isInsertion(clearMarks(previous.body), clearMarks(next.body))) return;
  const latest = await transaction.getFirst(
    "SELECT body, isListed FROM revisions WHERE noteId = ? ORDER BY id DESC LIMIT 1",
    [next.id],
  );
  const isCovered = latest && coversRemoval(latest, previous.body, next.body);
  const { body, isListed } = isCovered ? latest : { body: previous.body };
  await storeRevision(transaction, next.id, {
    body,
    isListed:
      Boolean(isListed) ||
      isMajorRemoval(body, next.body) ||
      isMajorRemoval(previous.body, next.body),
  });
}

/**
 * A page of `{ id, replacedAt, body }`, latest first, for `usePagedQuery`.
 * It omits a revision that equals the note's text.
 */
export async function listRevisions(transaction, noteId, { cursor, limit }) {
  const rows = await transaction.getAll(
    `SELECT revisions.id, replacedAt, revisions.body
     FROM revisions JOIN notes ON notes.id = noteId
     WHERE noteId = ? AND revisions.id < ? AND isListed AND revisions.body != notes.body
     ORDER BY revisions.id DESC LIMIT ?`,
    [noteId, cursor ?? Number.MAX_SAFE_INTEGER, limit + 1],
  );
  const results = rows.slice(0, limit);
  return {
    results,
    nextCursor: rows.length > limit ? results.at(-1).id : null,
  };
}

/** Deletes the revisions that were replaced at or before `cutoff`, listed or not. */
export async function deleteExpiredRevisions(transaction, cutoff) {
  const { changes } = await transaction.run(
    "DELETE FROM revisions WHERE replacedAt <= ?",
    [cutoff],
  );
  if (changes > 0) transaction.markChanged(TABLE.revisions);
}
