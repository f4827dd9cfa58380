import { getSubtaskTitleGroup } from "../../domain/entities/subtask";
import { ITEM } from "../entities";
import { requireRecord } from "../records";
import { eraseDeletedText, requestErasure } from "../search/erasure";
import { saveEditedText } from "../sync/saveEditedText";
import { updateItem } from "./itemRepository";

async function changeSubtasks(transaction, taskId, getNextSubtasks) {
  const { subtasks } = await requireRecord(transaction, ITEM, taskId);
  return updateItem(transaction, taskId, {
    subtasks: getNextSubtasks(subtasks),
  });
}

export function createSubtask(transaction, title) {
  return { id: transaction.createId(), title: title.trim(), isDone: false };
}

export function addSubtask(transaction, taskId, title) {
  return changeSubtasks(transaction, taskId, (subtasks) => [
    ...subtasks,
    createSubtask(transaction, title),
  ]);
}

export function updateSubtask(transaction, taskId, subtaskId, changes) {
  return changeSubtasks(transaction, taskId, (subtasks) =>
    subtasks.map((subtask) =>
      subtask.id === subtaskId ? { ...subtask, ...changes } : subtask,
    ),
  );
}

export function saveEditedSubtaskTitle(
  transaction,
  taskId,
  subtaskId,
  title,
  baseTitle,
) {
  const group = getSubtaskTitleGroup(subtaskId);
  return saveEditedText(
    transaction,
    { entity: ITEM, id: taskId, group, text: title, baseText: baseTitle },
    () => updateSubtask(transaction, taskId, subtaskId, { title }),
  );
}

/** Returns `undo(transaction)`, which puts the subtask back at its index. */
export async function removeSubtask(transaction, taskId, subtaskId) {
  const { subtasks } = await requireRecord(transaction, ITEM, taskId);
  const index = subtasks.findIndex((subtask) => subtask.id === subtaskId);
  const removed = subtasks.filter((subtask) => subtask.id === subtaskId);
  await updateItem(transaction, taskId, {
    subtasks: subtasks.filter((subtask) => subtask.id !== subtaskId),
  });
  await requestErasure(transaction, ITEM.searchTable);
  await eraseDeletedText(transaction);
  return (undoTransaction) =>
    changeSubtasks(undoTransaction, taskId, (current) => [
      ...current.slice(0, index),
      ...removed,
      ...current.slice(index),
    ]);
}
