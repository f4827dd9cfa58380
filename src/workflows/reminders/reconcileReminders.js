import { getItem } from "../../database/item/itemRepository";
import { listReminderItems } from "../../database/reminders/reminderRepository";
import { toDateKey } from "../../domain/dates";
import {
  listReminderInstants,
  listUpcomingReminders,
} from "../../domain/reminders/reminders";

function createNotification({ item, fireAt }, dateFormat) {
  const body =
    item.kind === "event"
      ? dateFormat.formatDayAndTime(item.start, toDateKey(fireAt))
      : "";
  return {
    id: `${item.id}:${fireAt}`,
    itemId: item.id,
    fireAt,
    title: item.title,
    body,
  };
}

function isSameNotification(left, right) {
  return ["id", "fireAt", "title", "body"].every(
    (field) => left[field] === right[field],
  );
}

/** Android's inexact alarms fire late, so a past `fireAt` can still be pending. */
async function isAwaitingDelivery(database, { itemId, fireAt }, now) {
  if (fireAt > now) return false;
  const item = await database.read((transaction) =>
    getItem(transaction, itemId),
  );
  return (
    Boolean(item) &&
    listReminderInstants(item, toDateKey(fireAt)).includes(fireAt)
  );
}

/**
 * Makes the notifications pending in `scheduler` equal the nearest reminders.
 * `shouldRescheduleAll` also schedules those that are already listed as pending.
 */
export async function reconcileReminders(
  database,
  scheduler,
  { now, dateFormat, shouldRescheduleAll = false },
) {
  const items = await database.read((transaction) =>
    listReminderItems(transaction, now),
  );
  const expectedNotifications = listUpcomingReminders(items, now).map(
    (reminder) => createNotification(reminder, dateFormat),
  );
  const pendingNotifications = await scheduler.listNotifications();

  for (const pending of pendingNotifications) {
    const isExpected = expectedNotifications.some((expected) =>
      isSameNotification(expected, pending),
    );
    if (!isExpected && !(await isAwaitingDelivery(database, pending, now)))
      await scheduler.cancelNotification(pending.id);
  }

  const missingNotifications = expectedNotifications.filter(
    (expected) =>
      shouldRescheduleAll ||
      !pendingNotifications.some((pending) =>
        isSameNotification(expected, pending),
      ),
  );
  if (missingNotifications.length === 0) return;
  if ((await scheduler.getPermission()) !== "granted") return;
  for (const notification of missingNotifications)
    await scheduler.scheduleNotification(notification);
}
