import { useNotificationPermission } from "../../hooks/item/useNotificationPermission";
import Banner from "../feedback/Banner";

/** For synced or imported reminders, on a device where the permission prompt is unanswered. */
export default function MissingPermissionBanner({ style }) {
  const { permission, requestPermission } = useNotificationPermission();
  if (permission !== "requestable") return null;
  return (
    <Banner
      icon="bell-off"
      message="Allow notifications to get your reminders on this phone."
      action={{ label: "Allow", onPress: requestPermission }}
      style={style}
    />
  );
}
