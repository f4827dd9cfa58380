import { getTextWrittenAt } from "../../domain/entities/canvasNode";
import { describeStoredItem } from "../../domain/extraction/storedItem";
import { isEqualData } from "../../utils/isEqualData";
import { CANVAS_NODE, ITEM } from "../entities";
import {
  completeTask,
  createItem,
  deleteItem,
  reopenTask,
  restoreItem,
  restoreTaskSchedule,
} from "../item/itemRepository";
import { applyLearnedCosts } from "../item/learnedCost";
import { listRecords, requireRecord, updateRecord } from "../records";

// The edits of a node's task. Each resolves to `{ record, undo }`, as in
// `canvasEdits.js`.

const listOccurrences = (transaction, nodeId) =>
  listRecords(transaction, ITEM, "WHERE canvasNodeId = ?", [nodeId]);

const hasEqualFields = (left, right) =>
  Object.keys(ITEM.fields).every((field) =>
    isEqualData(left[field], right[field]),
  );

/** Sets `canvasNodeId` of `tasks` from `previousNodeId` to `nodeId`. Either can be null. */
async function setTaskNode(transaction, tasks, previousNodeId, nodeId) {
  for (const { id } of tasks)
    await updateRecord(transaction, ITEM, id, { canvasNodeId: nodeId });
  return {
    record: tasks[0],
    undo: (undoTransaction) =>
      setTaskNode(undoTransaction, tasks, nodeId, previousNodeId),
  };
}

/**
 * The result of an edit that created `task`. Its `undo` deletes the task if it is
 * unchanged, and otherwise keeps the task and detaches it from its node.
 */
function createTaskResult(task) {
  async function removeTask(transaction) {
    const current = await requireRecord(transaction, ITEM, task.id);
    if (!hasEqualFields(current, task)) {
      const tasks = await listOccurrences(transaction, task.canvasNodeId);
      return setTaskNode(transaction, tasks, task.canvasNodeId, null);
    }
    const record = await deleteItem(transaction, task.id);
    return {
      record,
      undo: async (redoTransaction) =>
        createTaskResult(await restoreItem(redoTransaction, record)),
    };
  }
  return { record: task, undo: removeTask };
}

/** Creates a task from a node's text. `context` is that of `describeStoredItem`, without `writtenAt`. */
export async function createNodeTask(transaction, nodeId, context) {
  const node = await requireRecord(transaction, CANVAS_NODE, nodeId);
  const writtenAt = getTextWrittenAt(node);
  const [
    { kind, title, energyCost, dueDate, dueTime, recurrence, reminderTime },
  ] = await applyLearnedCosts(transaction, [
    describeStoredItem(node.text ?? "", "task", { ...context, writtenAt }),
  ]);
  const fields = {
    kind,
    title,
    energyCost,
    dueDate,
    dueTime,
    recurrence,
    reminderTime,
    canvasNodeId: nodeId,
  };
  return createTaskResult(await createItem(transaction, fields));
}

async function changeTaskStatus(transaction, taskId, applyChange) {
  const previous = await requireRecord(transaction, ITEM, taskId);
  return {
    record: await applyChange(transaction, taskId),
    undo: (undoTransaction) =>
      changeTaskStatus(undoTransaction, taskId, () =>
        restoreTaskSchedule(undoTransaction, previous),
      ),
  };
}

export function setNodeTaskDone(transaction, taskId, isDone) {
  return changeTaskStatus(
    transaction,
    taskId,
    isDone ? completeTask : reopenTask,
  );
}
