import { createConflictCopy } from "../../domain/sync/conflictCopy";
import { getNodeDigest, listNodeDigests } from "../../domain/sync/nodeDigests";
import { CANVAS, CANVAS_LINK, CANVAS_NODE } from "../entities";
import {
  deleteRecord,
  renewRecord,
  requireRecord,
  updateRecord,
} from "../records";
import { eraseDeletedText } from "../search/erasure";
import { deferIndexWrites } from "../search/searchIndex";
import { mergeIncomingRecord } from "../sync/mergeIncomingRecord";
import { toSyncRecord } from "../sync/syncRecords";
import { listCanvasRecords } from "./canvasRepository";

/** Moves a canvas to Recently deleted. Its nodes and links stay as they are. */
export async function softDeleteCanvas(transaction, canvasId) {
  const nodes = await listCanvasRecords(transaction, CANVAS_NODE, canvasId);
  await updateRecord(transaction, CANVAS, canvasId, {
    deletedAt: transaction.now,
    deletedNodeDigests: listNodeDigests(nodes),
  });
}

/** Reverses `softDeleteCanvas`. Its content then also wins over another device's automatic purge. */
export async function restoreCanvas(transaction, canvasId) {
  await updateRecord(transaction, CANVAS, canvasId, {
    deletedAt: null,
    deletedNodeDigests: [],
  });
  for (const entity of [CANVAS_NODE, CANVAS_LINK]) {
    for (const record of await listCanvasRecords(transaction, entity, canvasId))
      await renewRecord(transaction, entity, record);
  }
}

/** Keeps the text that reached a soft-deleted `canvas` from another device as conflict copies. */
async function copyUnseenNodes(transaction, canvas, nodes) {
  const seenDigests = new Set(canvas.deletedNodeDigests);
  for (const node of nodes) {
    if (seenDigests.has(getNodeDigest(node))) continue;
    const copy = createConflictCopy(toSyncRecord(CANVAS_NODE, node), ["text"]);
    if (copy) await mergeIncomingRecord(transaction, copy);
  }
}

/** Permanently deletes a canvas with its nodes and links. Its notes remain. `options` are those of `deleteRecord`. */
export async function deleteCanvas(transaction, canvasId, options) {
  const canvas = await requireRecord(transaction, CANVAS, canvasId);
  const nodes = await listCanvasRecords(transaction, CANVAS_NODE, canvasId);
  const links = await listCanvasRecords(transaction, CANVAS_LINK, canvasId);
  if (canvas.deletedAt !== null)
    await copyUnseenNodes(transaction, canvas, nodes);
  for (const { id } of links)
    await deleteRecord(transaction, CANVAS_LINK, id, options);
  await deferIndexWrites(transaction, async (batchTransaction) => {
    for (const { id } of nodes)
      await deleteRecord(batchTransaction, CANVAS_NODE, id, options);
  });
  await deleteRecord(transaction, CANVAS, canvasId, {
    ...options,
    extraData: { nodeDigests: listNodeDigests(nodes) },
  });
  await eraseDeletedText(transaction);
}

/** Permanently deletes those of `canvasIds` that are still soft-deleted. Returns their count. */
export async function purgeCanvases(transaction, canvasIds, options) {
  const canvases = await transaction.getAll(
    "SELECT id FROM canvases WHERE id IN (SELECT value FROM json_each(?)) AND deletedAt IS NOT NULL",
    [JSON.stringify(canvasIds)],
  );
  for (const { id } of canvases) await deleteCanvas(transaction, id, options);
  return canvases.length;
}
