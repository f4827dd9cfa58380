import { detectDate } from "../../domain/extraction/dateDetection";
import { getDefaultReminder } from "../../domain/reminders/reminders";
import { useClockStore } from "../../stores/clockStore";
import { useSingleFlight } from "../useSingleFlight";
import { useNotificationPermission } from "./useNotificationPermission";

/** Returns `addReminder()`, which requests permission and passes the default reminder of `item` to `onChange`. */
export function useDefaultReminder(item, onChange) {
  const { requestPermission } = useNotificationPermission();
  return useSingleFlight(async () => {
    await requestPermission();
    const { now, locale } = useClockStore.getState();
    const statedTime =
      item.dueTime ??
      detectDate(item.title, item.createdAt, locale)?.time ??
      null;
    onChange(getDefaultReminder(item, now, statedTime));
  });
}
