import { createConflictCopy } from "../../domain/sync/conflictCopy";
import { getNodeDigest } from "../../domain/sync/nodeDigests";
import { CANVAS_NODE } from "../entities";
import { deleteRecord, listRecords } from "../records";
import { mergeIncomingRecord } from "./mergeIncomingRecord";
import { toSyncRecord } from "./syncRecords";

/**
 * The nodes of deleted canvases whose text the deleting user never saw. A node in the
 * tombstone's `nodeDigests` is omitted, because its own tombstone will delete it. If it
 * has changed since the deletion, it is listed after all, because it may have won the
 * merge against its own tombstone.
 */
async function listOrphanedNodes(transaction) {
  const tombstones = await transaction.getAll(
    `SELECT id, updatedAt, data FROM tombstones
     WHERE type = 'canvas' AND EXISTS (SELECT 1 FROM canvasNodes WHERE canvasId = tombstones.id)`,
  );
  const orphanedNodes = [];
  for (const { id, updatedAt, data } of tombstones) {
    const digests = new Set(JSON.parse(data).nodeDigests);
    const nodes = await listRecords(
      transaction,
      CANVAS_NODE,
      "WHERE canvasId = ?",
      [id],
    );
    orphanedNodes.push(
      ...nodes.filter(
        (node) =>
          node.updatedAt > updatedAt || !digests.has(getNodeDigest(node)),
      ),
    );
  }
  return orphanedNodes;
}

/**
 * Deletes each orphaned node, and keeps its text as a conflict copy. Does nothing while
 * a listed file is unread, because that file can restore the canvas.
 */
export async function replaceOrphanedNodes(transaction) {
  const unreadFile = await transaction.getFirst(
    "SELECT 1 FROM cloudFiles WHERE state = 'listed' LIMIT 1",
  );
  if (unreadFile) return;
  for (const node of await listOrphanedNodes(transaction)) {
    await deleteRecord(transaction, CANVAS_NODE, node.id);
    const copy = createConflictCopy(toSyncRecord(CANVAS_NODE, node), ["text"]);
    if (copy) await mergeIncomingRecord(transaction, copy);
  }
}
