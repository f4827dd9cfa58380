import { deriveId } from "../../domain/deriveId";
import { getNextDueDate } from "../../domain/planner/recurrence";
import { ITEM } from "../entities";
import {
  deleteRecord,
  getRecord,
  insertRecord,
  updateRecord,
} from "../records";

// Every device derives the same id, so two completions make one next occurrence.
const getNextId = (task) => deriveId(task.id, "next");

/**
 * Creating or removing an occurrence counts `updatedAt` in seconds. Those writes
 * keep their order among themselves, but lose to any edit by the user, so a
 * device that completes a stale task cannot reset an occurrence already in use.
 * They have no `writerId`, because text copied from `task` needs no conflict copy.
 */
const toDerivedTransaction = (transaction) => ({
  ...transaction,
  now: Math.floor(transaction.now / 1000),
  writerId: null,
});

// `updatedAt` alone would miss text that was edited under a slow clock.
const isUnedited = (occurrence) =>
  occurrence.updatedAt < occurrence.createdAt &&
  Object.keys(occurrence.fieldVersions).length === 0;

/** Creates the occurrence that follows the completed `task`, unless it exists. */
export async function addNextOccurrence(transaction, task) {
  if (
    task.recurrence === null ||
    (await getRecord(transaction, ITEM, getNextId(task)))
  )
    return;
  await insertRecord(toDerivedTransaction(transaction), ITEM, {
    ...task,
    id: getNextId(task),
    createdAt: transaction.now,
    dueDate: getNextDueDate(task, transaction.now),
    status: "open",
    snoozedUntil: null,
    completedAt: null,
    subtasks: task.subtasks.map((subtask) => ({ ...subtask, isDone: false })),
  });
}

/**
 * Removes the occurrence that follows the reopened `task`. If the user has changed
 * that one, it continues the series, and `task` stops repeating instead.
 */
export async function removeNextOccurrence(transaction, task) {
  const occurrence = await getRecord(transaction, ITEM, getNextId(task));
  if (!occurrence) return;
  if (isUnedited(occurrence))
    await deleteRecord(toDerivedTransaction(transaction), ITEM, occurrence.id);
  else await updateRecord(transaction, ITEM, task.id, { recurrence: null });
}
