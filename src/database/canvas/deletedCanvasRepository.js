import { createConflictCopy } from "../../domain/sync/conflictCopy";
import { getNodeDigest, listNodeDigests } from "../../domain/sync/nodeDigests";
import { getBatchSize } from "../batches";
import { CANVAS, CANVAS_LINK, CANVAS_NODE } from "../entities";
import {
  advancePast,
  deleteRecords,
  listRecords,
  renewRecords,
  updateRecord,
} from "../records";
import { mergeIncomingRecord } from "../sync/mergeIncomingRecord";
import { getSyncRecord, toSyncRecord } from "../sync/syncRecords";
import { getCanvasEditTime, listCanvasRecords } from "./canvasRepository";

// A deletion is later than the content that it saw, and the renewal of a restore is
// later than the deletion, whatever the clocks say. A purge relies on that order.

const getLastVersionTime = (fieldVersions, group) =>
  fieldVersions[group]?.at(-1)[1] ?? -Infinity;

/** Moves a canvas to Recently deleted. Its nodes and links stay as they are. */
export async function softDeleteCanvas(transaction, canvasId) {
  const nodes = await listCanvasRecords(transaction, CANVAS_NODE, canvasId);
  const editedAt = await getCanvasEditTime(transaction, canvasId);
  await updateRecord(advancePast(transaction, editedAt), CANVAS, canvasId, {
    deletedAt: transaction.now,
    deletedNodeDigests: listNodeDigests(nodes),
  });
}

/**
 * Reverses `softDeleteCanvas`. The nodes and links get a new version, so that they
 * survive if another device has purged them automatically meanwhile.
 */
export async function restoreCanvas(transaction, canvasId) {
  const { updatedAt } = await updateRecord(transaction, CANVAS, canvasId, {
    deletedAt: null,
    deletedNodeDigests: [],
  });
  for (const entity of [CANVAS_NODE, CANVAS_LINK]) {
    await renewRecords(
      advancePast(transaction, updatedAt),
      entity,
      await listCanvasRecords(transaction, entity, canvasId),
      "renewal",
    );
  }
}

/** Whether another device restored the canvas of `tombstone`, judging by its `content`. */
function hasLaterRenewal(tombstone, content) {
  const deletedAt = getLastVersionTime(
    tombstone.data.fieldVersions,
    "deletedAt",
  );
  return content.some(
    ({ fieldVersions }) =>
      getLastVersionTime(fieldVersions, "renewal") > deletedAt,
  );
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
  const tombstone = await getSyncRecord(transaction, CANVAS.type, canvasId);
  // Between two batches, the canvas can be restored, or a repair can lose its tombstone.
  if (!tombstone?.deleted) return false;
  const { isAutomatic, nodeDigests } = tombstone.data;
  const batchSize = getBatchSize(transaction);
  const listBatch = (entity) =>
    listCanvasRecords(transaction, entity, canvasId, batchSize);
  const nodes = await listBatch(CANVAS_NODE);
  const links = await listBatch(CANVAS_LINK);
  // The restored canvas has yet to arrive, and will win over an automatic purge.
  if (isAutomatic && hasLaterRenewal(tombstone, [...nodes, ...links]))
    return false;
  await copyUnseenNodes(transaction, nodes, nodeDigests);
  await deleteRecords(transaction, CANVAS_NODE, nodes, { isAutomatic });
  await deleteRecords(transaction, CANVAS_LINK, links, { isAutomatic });
  return Math.max(nodes.length, links.length) === batchSize;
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
