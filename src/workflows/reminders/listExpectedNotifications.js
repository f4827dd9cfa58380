import { getFocusTimer } from "../../database/focus/focusTimerRepository";
import { getPlannerItems } from "../../database/planner/plannerRepository";
import { listSnoozedReminders } from "../../database/reminders/reminderActionRepository";
import { listReminderItems } from "../../database/reminders/reminderRepository";
import { getSettings } from "../../database/settingsRepository";
import { listMorningSummaries } from "../../domain/reminders/morningSummary";
import { listUpcomingReminders } from "../../domain/reminders/reminders";
import {
  createFocusNotification,
  createItemNotification,
  createRenewalNotification,
  createSummaryNotification,
} from "./notifications";

/** iOS keeps at most this many pending notifications. */
const SLOT_COUNT = 64;

async function readSources(transaction, now) {
  const { morningSummary, energyLevel } = await getSettings(transaction);
  return {
    items: await listReminderItems(transaction, now),
    focusTimer: await getFocusTimer(transaction),
    snoozes: await listSnoozedReminders(transaction, now),
    plannerItems: morningSummary
      ? { ...(await getPlannerItems(transaction)), energyLevel }
      : null,
  };
}

/** Returns the nearest `slotCount` of `notifications`. If there are more, the last is the renewal notice. */
function limitNotifications(notifications, slotCount) {
  const sorted = [...notifications].sort(
    (left, right) => left.fireAt - right.fireAt,
  );
  if (sorted.length <= slotCount) return sorted;
  const lastIndex = slotCount - 1;
  return [
    ...sorted.slice(0, lastIndex),
    createRenewalNotification(sorted[lastIndex]),
  ];
}

/** Resolves to the notifications that should be pending at `now`. */
export async function listExpectedNotifications(database, now, dateFormat) {
  const { items, snoozes, focusTimer, plannerItems } = await database.read(
    (transaction) => readSources(transaction, now),
  );
  // Listing one reminder more than fits shows whether the renewal notice is needed.
  const reminders = listUpcomingReminders(items, now, SLOT_COUNT + 1);
  const summaries = plannerItems ? listMorningSummaries(plannerItems, now) : [];
  const notifications = [
    ...[...snoozes, ...reminders].map((reminder) =>
      createItemNotification(reminder, dateFormat),
    ),
    ...summaries.map((summary) =>
      createSummaryNotification(summary, dateFormat),
    ),
  ];
  const focusNotifications =
    focusTimer?.endsAt > now ? [createFocusNotification(focusTimer)] : [];
  return [
    ...focusNotifications,
    ...limitNotifications(
      notifications,
      SLOT_COUNT - focusNotifications.length,
    ),
  ];
}
