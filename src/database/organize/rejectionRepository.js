import { createRejectionCheck } from "../../domain/organize/rejections";
import { SOURCE } from "../../domain/organize/sources";
import { TABLE } from "../events";
import { listTags } from "../tags/tagRepository";

/** Returns the `isRejected` function of `createRejectionCheck` for the stored rejections. */
export async function readRejectionCheck(transaction) {
  const [rejections, tags] = await Promise.all([
    transaction.getAll(
      "SELECT DISTINCT proposed FROM suggestions WHERE status = 'rejected' AND kind != 'cleanup'",
    ),
    listTags(transaction),
  ]);
  return createRejectionCheck({
    rejectedTags: rejections.map(({ proposed }) => proposed),
    userTagNames: tags.map(({ name }) => name),
  });
}

/** Stores a rejection of `tag` for each of `noteIds`, and returns the rejections' ids. */
export async function createRejections(transaction, noteIds, tag) {
  const rows = noteIds.map((noteId) => ({
    id: transaction.createId(),
    noteId,
  }));
  await transaction.run(
    `INSERT INTO suggestions (id, kind, targetNoteId, proposed, source, score, status, createdAt)
     SELECT value ->> 'id', 'tag', value ->> 'noteId', ?, ?, 0, 'rejected', ? FROM json_each(?)`,
    [tag, SOURCE.user, transaction.now, JSON.stringify(rows)],
  );
  transaction.markChanged(TABLE.suggestions);
  return rows.map(({ id }) => id);
}

export async function deleteRejections(transaction, rejectionIds) {
  await transaction.run(
    "DELETE FROM suggestions WHERE id IN (SELECT value FROM json_each(?))",
    [JSON.stringify(rejectionIds)],
  );
  transaction.markChanged(TABLE.suggestions);
}
