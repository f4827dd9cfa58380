import { getReminderInstant } from "../../domain/reminders/reminders";
import { useNotificationPermission } from "../../hooks/item/useNotificationPermission";
import { useNow } from "../../stores/clockStore";
import Banner from "../feedback/Banner";
import NotificationPermissionBanner from "./NotificationPermissionBanner";

function describeInactiveReminder(fireAt, now) {
  if (fireAt === null) return "This reminder needs a day. Choose one first.";
  if (fireAt <= now)
    return "That time has already passed. Pick a later time or day to be reminded.";
  return null;
}

/** Says why the reminder of `item` will not fire on time. Otherwise renders nothing. */
export default function ReminderNotice({ item, style }) {
  const now = useNow();
  const { permission, requestPermission } = useNotificationPermission();
  const message = describeInactiveReminder(getReminderInstant(item, now), now);
  if (message)
    return (
      <Banner icon="bell-off" tone="neutral" message={message} style={style} />
    );
  return (
    <NotificationPermissionBanner
      permission={permission}
      onRequest={requestPermission}
      style={style}
    />
  );
}
