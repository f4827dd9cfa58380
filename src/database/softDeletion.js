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

const RETAINED_SINCE = "ifnull(retentions.startedAt, deletedAt)";

/** `{ type, id, deletedAt, retainedSince, text, nodeCount }` for each soft-deleted record, latest first. */
export async function listSoftDeletedRecords(transaction) {
  const rows = await transaction.getAll(
    `SELECT 'note' AS type, id, deletedAt, ${RETAINED_SINCE} AS retainedSince, body AS text, NULL AS nodeCount
     FROM notes LEFT JOIN retentions USING (id) WHERE deletedAt IS NOT NULL
     UNION ALL
     SELECT 'canvas', id, deletedAt, ${RETAINED_SINCE}, title, (SELECT count(*) FROM canvasNodes WHERE canvasId = canvases.id)
     FROM canvases LEFT JOIN retentions USING (id) WHERE deletedAt IS NOT NULL
     ORDER BY deletedAt DESC`,
  );
  for (const row of rows.filter(({ type }) => type === CANVAS.type))
    row.text = await getCanvasName(
      transaction,
      await getRecord(transaction, CANVAS, row.id),
    );
  return rows;
}

/**
 * A batch for `writeInBatches`, which permanently deletes the soft-deleted records
 * among `ids`. Notes are purged after canvases, because the last batch of `purgeNotes`
 * starts the erasure of every search table.
 */
export async function purgeRecords(transaction, ids, options) {
  return (
    (await purgeCanvases(transaction, ids, options)) ||
    purgeNotes(transaction, ids, options)
  );
}

/** `purgeRecords` for the revisions and records past the retention period. */
export async function purgeExpiredRecords(transaction) {
  const cutoff = await updateRetentionCutoff(transaction);
  await deleteExpiredRevisions(transaction, cutoff);
  const ids = await listExpiredIds(transaction, cutoff);
  return purgeRecords(transaction, ids, { isAutomatic: true });
}
