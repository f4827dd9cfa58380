import { createConflictCopy } from "../../domain/sync/conflictCopy";
import { CANVAS_NODE } from "../entities";
import { deleteRecord } from "../records";
import { mergeIncomingRecord } from "./mergeIncomingRecord";
import { toSyncRecord } from "./syncRecords";

/**
 * The ids of the nodes whose canvas was deleted without knowledge of them. A node
 * that the canvas's tombstone lists as deleted waits for its own tombstone instead.
 */
async function listOrphanedNodeIds(transaction) {
  const nodes = await transaction.getAll(
    `SELECT canvasNodes.id FROM tombstones
     CROSS JOIN canvasNodes ON canvasId = tombstones.id
     WHERE type = 'canvas' AND NOT EXISTS (
       SELECT 1 FROM json_each(data, '$.deletedNodes')
       WHERE key = canvasNodes.id AND value > canvasNodes.updatedAt
     )`,
  );
  return nodes.map((node) => node.id);
}

/** Deletes each orphaned node, and keeps its text as a conflict copy. */
export async function replaceOrphanedNodes(transaction) {
  for (const nodeId of await listOrphanedNodeIds(transaction)) {
    const node = await deleteRecord(transaction, CANVAS_NODE, nodeId);
    const copy = createConflictCopy(toSyncRecord(CANVAS_NODE, node), ["text"]);
    if (copy) await mergeIncomingRecord(transaction, copy);
  }
}
