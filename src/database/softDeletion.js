import { createYielder } from "../utils/createYielder";
import { getCanvasName } from "./canvas/canvasName";
import {
  purgeCanvases,
  restoreCanvas,
  softDeleteCanvas,
} from "./canvas/deletedCanvasRepository";
import { CANVAS } from "./entities";
import {
  purgeNotes,
  restoreNote,
  softDeleteNote,
} from "./notes/deletedNoteRepository";
import { deleteExpiredRevisions } from "./notes/revisionRepository";
import { getRecord } from "./records";
import { listExpiredIds, updateRetentionCutoff } from "./retention";

/** The operations of each entity that goes to Recently deleted, by `type`. */
export const SOFT_DELETIONS = {
  note: { softDelete: softDeleteNote, restore: restoreNote },
  canvas: { softDelete: softDeleteCanvas, restore: restoreCanvas },
};

/** `{ type, id, deletedAt, text, nodeCount }` for each soft-deleted record, latest first. */
export async function listSoftDeletedRecords(transaction) {
  const rows = await transaction.getAll(
    `SELECT 'note' AS type, id, deletedAt, body AS text, NULL AS nodeCount
     FROM notes WHERE deletedAt IS NOT NULL
     UNION ALL
     SELECT 'canvas', id, deletedAt, title, (SELECT count(*) FROM canvasNodes WHERE canvasId = canvases.id)
     FROM canvases WHERE deletedAt IS NOT NULL
     ORDER BY deletedAt DESC`,
  );
  for (const row of rows.filter(({ type }) => type === CANVAS.type))
    row.text = await getCanvasName(
      transaction,
      await getRecord(transaction, CANVAS, row.id),
    );
  return rows;
}

/** Permanently deletes one batch of the soft-deleted records among `ids`, and returns their count. */
export async function purgeRecords(transaction, ids, options) {
  const canvasCount = await purgeCanvases(transaction, ids, options);
  return canvasCount + (await purgeNotes(transaction, ids, options));
}

/** Purges the revisions and one batch of the records past the retention period. Returns the record count. */
export async function purgeExpiredRecords(transaction) {
  const cutoff = await updateRetentionCutoff(transaction);
  await deleteExpiredRevisions(transaction, cutoff);
  const ids = await listExpiredIds(transaction, cutoff);
  return purgeRecords(transaction, ids, { isAutomatic: true });
}

/** Runs `purgeBatch(transaction)`, which returns a record count, until that is 0. */
export async function purgeInBatches(database, purgeBatch) {
  const yieldIfDue = createYielder();
  while ((await database.write(purgeBatch)) > 0) await yieldIfDue();
}
