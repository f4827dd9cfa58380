import { openSettings } from "expo-linking";
import { useExactAlarmSetting } from "../../hooks/item/useExactAlarmSetting";
import Banner from "../feedback/Banner";

/** Says why a reminder cannot be shown, or may be late. Otherwise renders nothing. */
export default function NotificationPermissionBanner({
  permission,
  onRequest,
  style,
}) {
  const exactAlarms = useExactAlarmSetting();
  const exactAlarmNotice = {
    icon: "clock",
    tone: "neutral",
    message:
      "Android can ring up to an hour late unless you allow “Alarms & reminders”.",
    action: { label: "Open settings", onPress: exactAlarms.openSetting },
  };
  const noticeByPermission = {
    granted:
      exactAlarms.isSupported && !exactAlarms.wasOpened && exactAlarmNotice,
    requestable: {
      message: "Allow notifications to get this reminder on this phone.",
      action: { label: "Allow", onPress: onRequest },
    },
    denied: {
      message: "Notifications are off. Turn them on to get this reminder.",
      action: { label: "Open settings", onPress: openSettings },
    },
  };
  const notice = noticeByPermission[permission];
  return notice ? <Banner icon="bell-off" style={style} {...notice} /> : null;
}
