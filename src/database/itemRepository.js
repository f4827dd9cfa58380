import { getItemError } from "../domain/item";
import { assertValid } from "../domain/ValidationError";
import { ITEM } from "./entities";
import { insertRecord, listRecords, updateRecord } from "./records";

// Matches the partial index `unfinishedTasks`.
const IS_UNFINISHED_TASK = "kind = 'task' AND status != 'done'";

/** Creates a task or an event, ordered after the existing tasks. */
export async function createItem(transaction, fields) {
  assertValid(getItemError(fields));
  const { lastOrder } = await transaction.getFirst(
    `SELECT coalesce(max(manualOrder), 0) AS lastOrder FROM items
     WHERE ${IS_UNFINISHED_TASK}`,
  );
  return insertRecord(transaction, ITEM, {
    noteId: null,
    deletedNoteId: null,
    dueDate: null,
    start: null,
    end: null,
    energyCost: "low",
    status: "open",
    snoozedUntil: null,
    completedAt: null,
    manualOrder: lastOrder + 1,
    ...fields,
    title: fields.title.trim(),
  });
}

export function listNoteItems(transaction, noteId) {
  return listRecords(transaction, ITEM, "WHERE noteId = ? ORDER BY sortKey", [
    noteId,
  ]);
}

export function listUnfinishedTasks(transaction) {
  return listRecords(
    transaction,
    ITEM,
    `WHERE ${IS_UNFINISHED_TASK} ORDER BY manualOrder`,
  );
}

export function completeTask(transaction, taskId) {
  return updateRecord(transaction, ITEM, taskId, {
    status: "done",
    completedAt: transaction.now,
  });
}

export function reopenTask(transaction, taskId) {
  return updateRecord(transaction, ITEM, taskId, {
    status: "open",
    completedAt: null,
  });
}
