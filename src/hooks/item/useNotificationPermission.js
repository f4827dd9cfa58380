import { EVENT } from "../../database/events";
import { showErrorToast } from "../../presentation/toast";
import { logError } from "../../stores/errorLogStore";
import { useDeviceQuery } from "../data/useDeviceQuery";
import { useServices } from "../useServices";

/** `permission` is "granted", "requestable" or "denied", and undefined until read. */
export function useNotificationPermission() {
  const { database, notificationScheduler } = useServices();
  const { data: permission, retry } = useDeviceQuery(
    notificationScheduler.getPermission,
  );

  async function requestPermission() {
    try {
      await notificationScheduler.requestPermission();
    } catch (error) {
      logError("reminders.permission", error);
      showErrorToast("Notifications couldn’t be turned on. Try again.");
    }
    await retry();
    database.emit(EVENT.reminderRequests);
  }

  return { permission, requestPermission };
}
