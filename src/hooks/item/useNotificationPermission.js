import { requestReminderReconciliation } from "../../database/reminders/reminderRepository";
import { showErrorToast } from "../../presentation/toast";
import { useDeviceQuery } from "../data/useDeviceQuery";
import { useWrite } from "../data/useWrite";
import { useServices } from "../useServices";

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
