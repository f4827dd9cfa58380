import { useEffect, useEffectEvent } from "react";
import { useNotificationPermission } from "../../hooks/item/useNotificationPermission";
import NotificationPermissionBanner from "../item/NotificationPermissionBanner";

/** Requests the notification permission on mount, and explains a refusal. */
export default function ReminderPermissionRequest({ style }) {
  const { permission, requestPermission } = useNotificationPermission();
  const requestPermissionOnMount = useEffectEvent(requestPermission);
  useEffect(() => void requestPermissionOnMount(), []);
  return (
    <NotificationPermissionBanner
      permission={permission}
      onRequest={requestPermission}
      style={style}
    />
  );
}
