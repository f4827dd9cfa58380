import { openSettings } from "expo-linking";
import Banner from "../feedback/Banner";

/** Says why a reminder cannot be shown. Renders nothing while it can. */
export default function NotificationPermissionBanner({
  permission,
  onRequest,
}) {
  if (permission === "requestable") {
    return (
      <Banner
        icon="bell-off"
        message="Allow notifications to get this reminder on this phone."
        action={{ label: "Allow", onPress: onRequest }}
      />
    );
  }
  if (permission === "denied") {
    return (
      <Banner
        icon="bell-off"
        message="Notifications are off. Turn them on to get this reminder."
        action={{
          label: "Open settings",
          onPress: openSettings,
        }}
      />
    );
  }
  return null;
}
