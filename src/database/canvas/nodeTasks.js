import { CANVAS, CANVAS_NODE, ITEM } from "../entities";
import { getRecord, listRecords, selectColumns } from "../records";
import { getCanvasName } from "./canvasName";

// A task refers to its node by `canvasNodeId`, which its next occurrence inherits.

const NODE_TASK = selectColumns(ITEM, [
  "id",
  "canvasNodeId",
  "title",
  "status",
  "snoozedUntil",
  "dueDate",
]);

/** Adds `task` to each node: its unfinished occurrence, else its latest one, else null. */
export async function attachTasks(transaction, nodes) {
  const tasks = await listRecords(
    transaction,
    NODE_TASK,
    `WHERE sortKey IN (
       SELECT (
         SELECT sortKey FROM items WHERE canvasNodeId = nodeIds.value
         ORDER BY status = 'done', createdAt DESC, items.id LIMIT 1
       ) FROM json_each(?) AS nodeIds
     )`,
    [JSON.stringify(nodes.map((node) => node.id))],
  );
  const tasksByNodeId = new Map(tasks.map((task) => [task.canvasNodeId, task]));
  return nodes.map((node) => ({
    ...node,
    task: tasksByNodeId.get(node.id) ?? null,
  }));
}

/** `{ node, canvasName }` for the node that `task` was made from, or null without one. */
export async function getTaskSource(transaction, { canvasNodeId }) {
  const node =
    canvasNodeId && (await getRecord(transaction, CANVAS_NODE, canvasNodeId));
  const canvas = node && (await getRecord(transaction, CANVAS, node.canvasId));
  if (!canvas || canvas.deletedAt !== null) return null;
  return { node, canvasName: await getCanvasName(transaction, canvas) };
}
