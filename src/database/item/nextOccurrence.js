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

export const resetSubtasks = (subtasks) =>
  subtasks.map((subtask) => ({ ...subtask, isDone: false }));

function buildNextOccurrence(task, now) {
  return {
    ...task,
    id: getNextId(task),
    createdAt: now,
    dueDate: getNextDueDate(task, now),
    status: "open",
    snoozedUntil: null,
    completedAt: null,
    subtasks: resetSubtasks(task.subtasks),
  };
}

/** Whether the occurrence after `task` exists or the user deleted it. */
async function hasNextRecord(transaction, task) {
  const record = await getSyncRecord(transaction, ITEM.type, getNextId(task));
  return Boolean(record) && !record.data.isAutomatic;
}

/**
 * Creates the occurrence that follows the completed `task`, unless it exists or the
 * user deleted it. The insertion is automatic, so it loses to any edit in a merge. A
 * second device that completes `task` later therefore cannot reset the occurrence.
 */
export async function addNextOccurrence(transaction, task) {
  if (task.recurrence === null || (await hasNextRecord(transaction, task)))
    return;
  const occurrence = buildNextOccurrence(task, transaction.now);
  await insertRecord(transaction, ITEM, occurrence, { isAutomatic: true });
}

/**
 * Removes the occurrence that follows the reopened `task`. If the user has changed or
 * deleted that occurrence, it is left as it is, and `task` stops repeating instead.
 */
export async function removeNextOccurrence(transaction, task) {
  const occurrence = await getRecord(transaction, ITEM, getNextId(task));
  if (occurrence && isUnedited(occurrence))
    await deleteRecord(transaction, ITEM, occurrence.id, { isAutomatic: true });
  else if (await hasNextRecord(transaction, task))
    await updateRecord(transaction, ITEM, task.id, { recurrence: null });
}

/** Starts, changes or ends the series after the done `task`, whose `recurrence` the user changed. */
export async function updateSeries(transaction, task) {
  const { recurrence } = task;
  let lastDoneTask = task;
  let occurrence = await getRecord(transaction, ITEM, getNextId(task));
  while (occurrence?.status === "done") {
    lastDoneTask = occurrence;
    occurrence = await getRecord(transaction, ITEM, getNextId(occurrence));
  }

  if (recurrence !== null) {
    const fields = buildNextOccurrence(
      { ...lastDoneTask, recurrence },
      transaction.now,
    );
    if (occurrence)
      await updateRecord(transaction, ITEM, occurrence.id, {
        recurrence,
        dueDate: fields.dueDate,
      });
    else await insertRecord(transaction, ITEM, fields);
  } else if (occurrence && isUnedited(occurrence))
    await deleteRecord(transaction, ITEM, occurrence.id, { isAutomatic: true });
  else if (occurrence)
    await updateRecord(transaction, ITEM, occurrence.id, { recurrence });
}
