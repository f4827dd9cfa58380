import { getFakeState, setFakeState } from "./fakeStates";

/** In-memory notifications that follow the `notifications` fake state. None is displayed. */
export function createFakeNotificationScheduler() {
  const notificationsById = new Map();
  const queuedTaps = [];
  let tapListener = null;
  let hasAnsweredPrompt = false;

  return {
    get hasExactAlarmSetting() {
      return getFakeState("notifications") === "inexact";
    },
    openExactAlarmSetting: async () =>
      setFakeState("notifications", "available"),
    async getPermission() {
      if (getFakeState("notifications") === "denied") {
        hasAnsweredPrompt = true;
        return "denied";
      }
      return hasAnsweredPrompt ? "granted" : "requestable";
    },
    async requestPermission() {
      hasAnsweredPrompt = true;
    },
    listNotifications: async () => [...notificationsById.values()],
    async scheduleNotification(notification) {
      notificationsById.set(notification.id, notification);
    },
    async cancelNotification(id) {
      notificationsById.delete(id);
    },
    subscribeToTaps(listener) {
      tapListener = listener;
      for (const itemId of queuedTaps.splice(0)) listener(itemId);
      return () => {
        tapListener = null;
      };
    },
    /** Without a subscriber, this is the tap that launches the app. */
    emitTap(itemId) {
      if (tapListener) tapListener(itemId);
      else queuedTaps.push(itemId);
    },
  };
}
