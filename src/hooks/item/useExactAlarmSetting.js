import { showErrorToast } from "../../presentation/toast";
import { logError } from "../../stores/errorLogStore";
import { useFlagStore } from "../../stores/flagStore";
import { useServices } from "../useServices";
import { useSingleFlight } from "../useSingleFlight";

/** Android's "Alarms & reminders" setting, whose value the app cannot read. */
export function useExactAlarmSetting() {
  const { notificationScheduler } = useServices();
  const wasOpened = useFlagStore((flags) => flags.hasOpenedExactAlarmSetting);

  const openSetting = useSingleFlight(async () => {
    try {
      await notificationScheduler.openExactAlarmSetting();
      useFlagStore.setState({ hasOpenedExactAlarmSetting: true });
    } catch (error) {
      logError("reminders.openSettings", error);
      showErrorToast(
        "That didn’t open. Look for “Alarms & reminders” in your phone’s settings.",
      );
    }
  });

  return {
    isSupported: notificationScheduler.hasExactAlarmSetting,
    wasOpened,
    openSetting,
  };
}
