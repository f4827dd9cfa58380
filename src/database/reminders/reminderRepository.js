import { toDateKey } from "../../domain/dates";
import { getMissingReminder } from "../../domain/reminders/reminderDefault";
import { getItem, updateItem } from "../item/itemRepository";

/** Returns the unfinished items whose reminder can be after `now`. */
export async function listReminderItems(transaction, now) {
  const rows = await transaction.getAll(
    `SELECT id, kind, title, status, dueDate, snoozedUntil, "start",
       reminderTime, reminderLeadMinutes, recurrence
     FROM items INDEXED BY itemsWithReminders
     WHERE status != 'done'
       AND (reminderTime IS NOT NULL OR reminderLeadMinutes IS NOT NULL)
       AND ((kind = 'event' AND "start" > ?)
         OR (kind = 'task' AND recurrence != 'null')
         OR (kind = 'task' AND max(ifnull(dueDate, ''), ifnull(snoozedUntil, '')) >= ?))`,
    [now, toDateKey(now)],
  );
  return rows.map((row) => ({
    ...row,
    recurrence: JSON.parse(row.recurrence),
  }));
}

/** Gives each timed item of `itemIds` that has no reminder the default one. */
export async function addMissingReminders(transaction, itemIds) {
  for (const itemId of itemIds) {
    const item = await getItem(transaction, itemId);
    const changes = item && getMissingReminder(item, transaction.now);
    if (changes) await updateItem(transaction, itemId, changes);
  }
}
