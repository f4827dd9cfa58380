import { getFocusTimer } from "../../database/focus/focusTimerRepository";
import { getItem } from "../../database/item/itemRepository";
import { hasReminderAt } from "../../domain/reminders/reminders";
import { listExpectedNotifications } from "./listExpectedNotifications";

function isSameNotification(left, right) {
  return ["id", "kind", "fireAt", "title", "body"].every(
    (field) => left[field] === right[field],
  );
}

/** Android's inexact alarms fire late, so a past `fireAt` can still be pending. */
async function isAwaitingDelivery(database, notification, now) {
  const { kind, itemId, fireAt, reminderAt = fireAt } = notification;
  if (fireAt > now) return false;
  // Once the app is open, a late summary or renewal notice has no purpose.
  if (kind === "summary" || kind === "renewal") return false;
  if (kind === "focus")
    return (await database.read(getFocusTimer))?.endsAt === fireAt;
  const item = await database.read((transaction) =>
    getItem(transaction, itemId),
  );
  return Boolean(item) && hasReminderAt(item, reminderAt);
}

/**
 * Makes the notifications pending in `scheduler` equal the expected ones.
 * `shouldRescheduleAll` also schedules those that are already listed as pending.
 */
export async function reconcileReminders(
  database,
  scheduler,
  { now, dateFormat, shouldRescheduleAll = false },
) {
  const expectedNotifications = await listExpectedNotifications(
    database,
    now,
    dateFormat,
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
