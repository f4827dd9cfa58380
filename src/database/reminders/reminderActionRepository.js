import { MINUTE_MS } from "../../domain/dates";
import {
  isStaleCompletion,
  SNOOZE_MS,
} from "../../domain/reminders/reminderActions";
import { hasReminderAt } from "../../domain/reminders/reminders";
import { EVENT } from "../events";
import { completeTask, getItem } from "../item/itemRepository";

// A row is the idempotency key of one button press. A "snooze" row is also the snooze itself.
const RETENTION_MS = 7 * 24 * 60 * MINUTE_MS;

async function insertAction(transaction, actionId, notification) {
  const { id, itemId, reminderAt } = notification;
  await transaction.run("DELETE FROM reminderActions WHERE appliedAt < ?", [
    transaction.now - RETENTION_MS,
  ]);
  await transaction.run(
    `INSERT INTO reminderActions (notificationId, actionId, itemId, reminderAt, appliedAt)
     VALUES (?, ?, ?, ?, ?)`,
    [id, actionId, itemId, reminderAt, transaction.now],
  );
  transaction.markChanged(EVENT.reminderRequests);
}

/**
 * Applies `actionId` ("done" or "snooze") of `notification` at most once. Resolves to
 * `{ outcome, item }`, where `item` is the state before the action, and `outcome` is
 * `actionId`, "duplicate", "deleted", "alreadyDone" or "stale".
 */
export async function applyReminderAction(transaction, actionId, notification) {
  const { id, itemId, reminderAt } = notification;
  const item = await getItem(transaction, itemId);
  const appliedAction = await transaction.getFirst(
    "SELECT 1 FROM reminderActions WHERE notificationId = ? AND actionId = ?",
    [id, actionId],
  );
  if (appliedAction) return { outcome: "duplicate", item };
  if (!item) return { outcome: "deleted", item };
  if (item.status === "done") return { outcome: "alreadyDone", item };
  const isStale =
    actionId === "done"
      ? isStaleCompletion(item, reminderAt, transaction.now)
      : !hasReminderAt(item, reminderAt);
  if (isStale) return { outcome: "stale", item };

  await insertAction(transaction, actionId, notification);
  if (actionId === "done") await completeTask(transaction, itemId);
  return { outcome: actionId, item };
}

/** Returns the snoozes that end after `now` and whose reminder is unchanged, as `{ item, reminderAt, fireAt }`. */
export async function listSnoozedReminders(transaction, now) {
  const rows = await transaction.getAll(
    `SELECT itemId, reminderAt, appliedAt FROM reminderActions
     WHERE actionId = 'snooze' AND appliedAt > ?`,
    [now - SNOOZE_MS],
  );
  const reminders = [];
  for (const { itemId, reminderAt, appliedAt } of rows) {
    const item = await getItem(transaction, itemId);
    if (item && hasReminderAt(item, reminderAt))
      reminders.push({ item, reminderAt, fireAt: appliedAt + SNOOZE_MS });
  }
  return reminders;
}
