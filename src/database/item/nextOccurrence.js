import { deriveId } from "../../domain/deriveId";
import { getNextDueDate } from "../../domain/planner/recurrence";
import { ITEM } from "../entities";
import {
  deleteRecord,
  getRecord,
  insertRecord,
  updateRecord,
} from "../records";
import { getSyncRecord } from "../sync/syncRecords";

// Every device derives the same id, so two completions make one next occurrence.
export const getNextId = (task) => deriveId(task.id, "next");

export const isUnedited = (occurrence) =>
  Object.keys(occurrence.fieldVersions).length === 0;

/**
 * Creates the occurrence that follows the completed `task`, unless it exists or the
 * user deleted it. It loses to any edit, so a device that completes a stale task
 * cannot reset an occurrence that is already in use.
 */
export async function addNextOccurrence(transaction, task) {
  if (task.recurrence === null) return;
  const existing = await getSyncRecord(transaction, ITEM.type, getNextId(task));
  if (existing && !existing.data.isAutomatic) return;
  await insertRecord(
    transaction,
    ITEM,
    {
      ...task,
      id: getNextId(task),
      createdAt: transaction.now,
      dueDate: getNextDueDate(task, transaction.now),
      status: "open",
      snoozedUntil: null,
      completedAt: null,
      subtasks: task.subtasks.map((subtask) => ({ ...subtask, isDone: false })),
    },
    { isAutomatic: true },
  );
}

/**
 * Removes the occurrence that follows the reopened `task`. If the user has changed
 * that one, it continues the series, and `task` stops repeating instead.
 */
export async function removeNextOccurrence(transaction, task) {
  const occurrence = await getRecord(transaction, ITEM, getNextId(task));
  if (!occurrence) return;
  if (isUnedited(occurrence))
    await deleteRecord(transaction, ITEM, occurrence.id, { isAutomatic: true });
  else await updateRecord(transaction, ITEM, task.id, { recurrence: null });
}
