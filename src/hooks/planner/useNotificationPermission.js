import { requestReminderReconciliation } from "../../database/items/reminderRepository";
import { showErrorToast } from "../../utils/toast";
import { useDeviceQuery } from "../data/useDeviceQuery";
import { useServices } from "../data/useServices";
import { useWrite } from "../data/useWrite";

/** `permission` is "granted", "requestable" or "denied", and undefined until read. */
export function useNotificationPermission() {
  const { notificationScheduler } = useServices();
  const runWrite = useWrite();
  const { data: permission, retry } = useDeviceQuery(
    notificationScheduler.getPermission,
  );

  async function requestPermission() {
    try {
      await notificationScheduler.requestPermission();
    } catch {
      showErrorToast("Notifications couldn’t be turned on. Try again.");
    }
    await retry();
    await runWrite(requestReminderReconciliation);
  }

  return { permission, requestPermission };
}
