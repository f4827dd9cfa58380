import { addDaysToKey, toDateKey } from "../../domain/dates";
import { findOccurrenceFrom } from "../../domain/planner/recurrence";
import { ITEM } from "../entities";
import { IS_UNFINISHED_TASK } from "../planner/plannerRepository";
import { listRecords, updateRecord } from "../records";

// Another device can be a day ahead through its time zone alone.
const TOLERANCE_DAYS = 2;
const TOLERANCE_MS = TOLERANCE_DAYS * 86400000;

/**
 * Corrects the dates that were computed while a clock ran ahead: the due date of a
 * recurring task's next occurrence, unless the user has chosen it, and the end of a
 * snooze.
 */
export async function correctFutureSchedules(transaction) {
  const today = toDateKey(transaction.now);
  const occurrences = await listRecords(
    transaction,
    ITEM,
    `WHERE ${IS_UNFINISHED_TASK} AND recurrence != 'null' AND createdAt > ?
       AND fieldVersions -> 'schedule' IS NULL`,
    [transaction.now + TOLERANCE_MS],
  );
  for (const { id, recurrence } of occurrences)
    await updateRecord(transaction, ITEM, id, {
      dueDate: findOccurrenceFrom(recurrence, today),
    });

  const snoozedTasks = await transaction.getAll(
    `SELECT id FROM items WHERE ${IS_UNFINISHED_TASK} AND snoozedUntil > ?`,
    [addDaysToKey(today, 1 + TOLERANCE_DAYS)],
  );
  for (const { id } of snoozedTasks)
    await updateRecord(transaction, ITEM, id, {
      status: "open",
      snoozedUntil: null,
    });
}
