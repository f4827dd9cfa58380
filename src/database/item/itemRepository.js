import { addDaysToKey, toDateKey } from "../../domain/dates";
import { getItemError } from "../../domain/item/itemRules";
import { getNextDueDate } from "../../domain/planner/recurrence";
import { assertValid } from "../../domain/ValidationError";
import { isEqualData } from "../../utils/isEqualData";
import {
  requestCalendarRemoval,
  requestCalendarWrite,
  requestDefaultCalendarWrite,
} from "../calendar/calendarWriteRepository";
import { ITEM } from "../entities";
import { retainReferencedNote } from "../notes/noteRepository";
import { IS_UNFINISHED_TASK } from "../planner/plannerRepository";
import { dismissDeletedItem } from "../planner/suggestionResolution";
import {
  deleteRecord,
  getRecord,
  insertRecord,
  listRecords,
  requireRecord,
  updateRecord,
} from "../records";
import { eraseDeletedText } from "../search/erasure";
import { saveEditedText } from "../sync/saveEditedText";
import {
  addNextOccurrence,
  removeNextOccurrence,
  resetSubtasks,
  updateSeries,
} from "./nextOccurrence";

const NO_SNOOZE = { status: "open", snoozedUntil: null };

export function getItem(transaction, itemId) {
  return getRecord(transaction, ITEM, itemId);
}

export function listNoteItems(transaction, noteId) {
  // Finished occurrences of a recurring task would grow without bound.
  return listRecords(
    transaction,
    ITEM,
    "WHERE noteId = ? AND (status != 'done' OR recurrence = 'null') ORDER BY sortKey",
    [noteId],
  );
}

/** `aggregate` is "min" or "max". */
async function getManualOrderBound(transaction, aggregate) {
  const { bound } = await transaction.getFirst(
    `SELECT ${aggregate}(manualOrder) AS bound FROM items WHERE ${IS_UNFINISHED_TASK}`,
  );
  return bound ?? 0;
}

/** Creates a task or an event, ordered after the existing tasks. `options` are those of `insertRecord`. */
export async function createItem(transaction, fields, options) {
  assertValid(getItemError(fields));
  const item = await insertRecord(
    transaction,
    ITEM,
    {
      manualOrder: (await getManualOrderBound(transaction, "max")) + 1,
      ...fields,
      title: fields.title.trim(),
    },
    options,
  );
  await retainReferencedNote(transaction, item.noteId);
  if (item.kind === "event")
    await requestDefaultCalendarWrite(transaction, item.id);
  return item;
}

/** Applies the user's edits. Choosing a date ends a snooze. */
export async function updateItem(transaction, itemId, changes) {
  const item = await requireRecord(transaction, ITEM, itemId);
  assertValid(getItemError({ ...item, ...changes }));
  const shouldEndSnooze = item.status === "snoozed" && "dueDate" in changes;
  const updatedItem = await updateRecord(transaction, ITEM, itemId, {
    ...(shouldEndSnooze && NO_SNOOZE),
    ...changes,
  });
  if (
    item.status === "done" &&
    !isEqualData(item.recurrence, updatedItem.recurrence)
  )
    await updateSeries(transaction, updatedItem);
  return updatedItem;
}

/** `updateItem` with the changes that `getChanges(item)` derives from the stored item. */
export async function updateItemWith(transaction, itemId, getChanges) {
  const item = await requireRecord(transaction, ITEM, itemId);
  return updateItem(transaction, itemId, getChanges(item));
}

export function saveEditedTitle(transaction, itemId, title, baseTitle) {
  return saveEditedText(
    transaction,
    { entity: ITEM, id: itemId, text: title, baseText: baseTitle },
    () => updateItem(transaction, itemId, { title }),
  );
}

/** Changes a task's status, and adds or removes a recurring task's next occurrence. */
async function updateStatus(transaction, taskId, changes) {
  const previous = await requireRecord(transaction, ITEM, taskId);
  const task = await updateRecord(transaction, ITEM, taskId, changes);
  if (task.status === "done") await addNextOccurrence(transaction, task);
  else if (previous.status === "done")
    await removeNextOccurrence(transaction, task);
  return task;
}

export function completeTask(transaction, taskId) {
  return updateStatus(transaction, taskId, {
    status: "done",
    completedAt: transaction.now,
  });
}

/** Reopens a done task, or ends a snooze early. */
export function reopenTask(transaction, taskId) {
  return updateStatus(transaction, taskId, { ...NO_SNOOZE, completedAt: null });
}

export function snoozeTask(transaction, taskId) {
  const snoozedUntil = addDaysToKey(toDateKey(transaction.now), 1);
  return updateRecord(transaction, ITEM, taskId, {
    status: "snoozed",
    snoozedUntil,
  });
}

/** Undoes a change of status or date, by restoring those fields of `task`. */
export function restoreTaskSchedule(transaction, task) {
  const { status, snoozedUntil, completedAt = null, dueDate } = task;
  return updateStatus(transaction, task.id, {
    status,
    snoozedUntil,
    completedAt,
    dueDate,
  });
}

/** Moves a recurring task to its next occurrence, with its subtasks reset. */
export async function skipOccurrence(transaction, taskId) {
  const task = await requireRecord(transaction, ITEM, taskId);
  return updateItem(transaction, taskId, {
    dueDate: getNextDueDate(task, transaction.now),
    subtasks: resetSubtasks(task.subtasks),
  });
}

/** Reverses `skipOccurrence`, given the `task` before it. Later subtask edits are kept. */
export async function restoreSkippedTask(transaction, task) {
  const { subtasks } = await restoreTaskSchedule(transaction, task);
  const doneIds = task.subtasks
    .filter(({ isDone }) => isDone)
    .map(({ id }) => id);
  return updateRecord(transaction, ITEM, task.id, {
    subtasks: subtasks.map((subtask) =>
      doneIds.includes(subtask.id) ? { ...subtask, isDone: true } : subtask,
    ),
  });
}

/** Orders a task first among those with the same due date. */
export async function moveTaskToTop(transaction, taskId) {
  const manualOrder = (await getManualOrderBound(transaction, "min")) - 1;
  return updateRecord(transaction, ITEM, taskId, { manualOrder });
}

/** Sets the due date of `tasks` to `dueDate`, which may be null. */
export async function rescheduleOverdueTasks(transaction, tasks, dueDate) {
  for (const task of tasks) await updateItem(transaction, task.id, { dueDate });
}

export async function deleteItem(
  transaction,
  itemId,
  { shouldRemoveFromCalendar = false } = {},
) {
  if (shouldRemoveFromCalendar)
    await requestCalendarRemoval(transaction, itemId);
  const item = await deleteRecord(transaction, ITEM, itemId);
  await dismissDeletedItem(transaction, item);
  await eraseDeletedText(transaction);
  return item;
}

/** Reverses `deleteItem`, given its result and the same options. */
export async function restoreItem(
  transaction,
  item,
  { shouldRemoveFromCalendar = false } = {},
) {
  if (shouldRemoveFromCalendar)
    await requestCalendarWrite(transaction, item.id);
  return insertRecord(transaction, ITEM, item);
}
