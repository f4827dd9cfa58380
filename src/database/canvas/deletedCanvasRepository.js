import { createConflictCopy } from "../../domain/sync/conflictCopy";
import { getNodeDigest, listNodeDigests } from "../../domain/sync/nodeDigests";
import { BATCH_SIZE } from "../batches";
import { CANVAS, CANVAS_LINK, CANVAS_NODE } from "../entities";
import {
  deleteRecords,
  listRecords,
  renewRecords,
  updateRecord,
} from "../records";
import { mergeIncomingRecord } from "../sync/mergeIncomingRecord";
import { getSyncRecord, toSyncRecord } from "../sync/syncRecords";
import { listCanvasRecords } from "./canvasRepository";

/** Moves a canvas to Recently deleted. Its nodes and links stay as they are. */
export async function softDeleteCanvas(transaction, canvasId) {
  const nodes = await listCanvasRecords(transaction, CANVAS_NODE, canvasId);
  await updateRecord(transaction, CANVAS, canvasId, {
    deletedAt: transaction.now,
    deletedNodeDigests: listNodeDigests(nodes),
  });
}

/**
 * Reverses `softDeleteCanvas`. The nodes and links get a new version, so that they
 * survive if another device has purged them automatically meanwhile.
 */
export async function restoreCanvas(transaction, canvasId) {
  await updateRecord(transaction, CANVAS, canvasId, {
    deletedAt: null,
    deletedNodeDigests: [],
  });
  for (const entity of [CANVAS_NODE, CANVAS_LINK]) {
    const records = await listCanvasRecords(transaction, entity, canvasId);
    await renewRecords(transaction, entity, records);
  }
}

/**
 * Makes a conflict copy of each of `nodes` that is not in `nodeDigests`: another device
 * added or edited it, and the user who deleted the canvas never saw that text.
 */
async function copyUnseenNodes(transaction, nodes, nodeDigests) {
  const seenDigests = new Set(nodeDigests);
  for (const node of nodes) {
    if (seenDigests.has(getNodeDigest(node))) continue;
    const copy = createConflictCopy(toSyncRecord(CANVAS_NODE, node), ["text"]);
    if (copy) await mergeIncomingRecord(transaction, copy);
  }
}

/** Deletes one batch of the nodes and links of a purged canvas. Returns whether more can remain. */
async function purgeContent(transaction, canvasId) {
  const { deleted, data } = await getSyncRecord(
    transaction,
    CANVAS.type,
    canvasId,
  );
  // Between two batches, another device or a backup can restore the canvas.
  if (!deleted) return false;
  const options = { isAutomatic: data.isAutomatic };
  const listBatch = (entity) =>
    listCanvasRecords(transaction, entity, canvasId, BATCH_SIZE);
  const nodes = await listBatch(CANVAS_NODE);
  const links = await listBatch(CANVAS_LINK);
  await copyUnseenNodes(transaction, nodes, data.nodeDigests);
  await deleteRecords(transaction, CANVAS_NODE, nodes, options);
  await deleteRecords(transaction, CANVAS_LINK, links, options);
  return Math.max(nodes.length, links.length) === BATCH_SIZE;
}

/** Deletes the first soft-deleted canvas of `canvasIds`, but not yet its content. Returns its id, or null. */
async function startPurge(transaction, canvasIds, options) {
  const [canvas] = await listRecords(
    transaction,
    CANVAS,
    "WHERE id IN (SELECT value FROM json_each(?)) AND deletedAt IS NOT NULL LIMIT 1",
    [JSON.stringify(canvasIds)],
  );
  if (!canvas) return null;
  await deleteRecords(transaction, CANVAS, [canvas], {
    ...options,
    extraData: { nodeDigests: canvas.deletedNodeDigests },
  });
  await transaction.run("INSERT INTO pendingCanvasPurges VALUES (?)", [
    canvas.id,
  ]);
  return canvas.id;
}

/**
 * Runs one batch of the permanent deletion of those `canvasIds` that are still
 * soft-deleted. An interrupted purge of any canvas is finished first. The notes on a
 * canvas remain. `options` are those of `deleteRecords`. Returns false if there was no
 * work.
 */
export async function purgeCanvases(transaction, canvasIds, options) {
  const pending = await transaction.getFirst(
    "SELECT canvasId FROM pendingCanvasPurges",
  );
  const canvasId =
    pending?.canvasId ?? (await startPurge(transaction, canvasIds, options));
  if (canvasId === null) return false;
  if (!(await purgeContent(transaction, canvasId)))
    await transaction.run("DELETE FROM pendingCanvasPurges");
  return true;
}
