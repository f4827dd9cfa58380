import { openSettings } from "expo-linking";
import Banner from "../feedback/Banner";

/** Says why a reminder cannot be shown. Renders nothing while it can. */
export default function NotificationPermissionBanner({
  permission,
  onRequest,
  style,
}) {
  const noticeByPermission = {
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
