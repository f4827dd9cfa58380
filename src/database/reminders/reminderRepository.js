import { toDateKey } from "../../domain/dates";
import { getMissingReminder } from "../../domain/reminders/reminderDefault";
import { updateItem } from "../item/itemRepository";
import { getPlannerItems } from "../planner/plannerRepository";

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

/** Gives the default reminder to each upcoming timed item that has none. */
export async function addMissingReminders(transaction) {
  const { tasks, events } = await getPlannerItems(transaction);
  for (const item of [...tasks, ...events]) {
    const changes = getMissingReminder(item, transaction.now);
    if (changes) await updateItem(transaction, item.id, changes);
  }
}
