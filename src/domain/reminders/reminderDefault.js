import { getTaskTime } from "../item/itemRules";
import {
  getDefaultReminder,
  getReminderInstant,
  hasReminder,
} from "./reminders";

export function isTimedItem(item) {
  return item.kind === "event" || getTaskTime(item) !== null;
}

/** Returns the changes that add the default reminder to `item`, or null if it needs none. */
export function getMissingReminder(item, now) {
  if (!isTimedItem(item) || hasReminder(item)) return null;
  const changes =
    item.kind === "event"
      ? getDefaultReminder(item, now, null)
      : { reminderTime: item.dueTime };
  return getReminderInstant({ ...item, ...changes }, now) > now
    ? changes
    : null;
}

/**
 * Applies the `timedReminders` setting ("unasked", "on" or "off") to an extracted
 * item. A reminder with `isReminderRequested` is kept under every value, and
 * any other only under "on".
 */
export function applyReminderDefault(extractedItem, { timedReminders, now }) {
  const { isReminderRequested, ...item } = extractedItem;
  if (timedReminders === "on")
    return { ...item, ...getMissingReminder(item, now) };
  if (item.reminderTime && !isReminderRequested)
    return { ...item, dueTime: getTaskTime(item), reminderTime: null };
  return item;
}
