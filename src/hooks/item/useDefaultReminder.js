import { detectDate } from "../../domain/extraction/dateDetection";
import { getDefaultReminder } from "../../domain/reminders/reminders";
import { useClockStore } from "../../stores/clockStore";
import { useSingleFlight } from "../useSingleFlight";
import { useNotificationPermission } from "./useNotificationPermission";

function getReminderDefaults(item) {
  const { now, locale } = useClockStore.getState();
  const statedTime =
    item.dueTime ??
    detectDate(item.title, item.createdAt, locale)?.time ??
    null;
  return getDefaultReminder(item, now, statedTime);
}

/**
 * Returns `addReminder()`, which requests permission and then calls `applyChanges` with
 * a function from an item to the changes that add its default reminder.
 */
export function useDefaultReminder(applyChanges) {
  const { requestPermission } = useNotificationPermission();
  return useSingleFlight(async () => {
    await requestPermission();
    applyChanges(getReminderDefaults);
  });
}
