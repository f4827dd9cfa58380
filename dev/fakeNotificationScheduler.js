import { getFakeState, setFakeState } from "./fakeStates";

/** In-memory notifications that follow the `notifications` fake state. None is displayed. */
export function createFakeNotificationScheduler() {
  const notificationsById = new Map();
  const queuedResponses = [];
  let responseListener = null;
  // Sample data stands for a phone on which its reminders were set.
  let hasAnsweredPrompt = getFakeState("seed") !== "none";

  /** Without a subscriber, this is the response that launches the app. */
  function emitResponse(actionId, notification) {
    const response = { actionId, notification, acknowledge() {} };
    if (responseListener) responseListener(response);
    else queuedResponses.push(response);
  }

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
    subscribeToResponses(listener) {
      responseListener = listener;
      for (const response of queuedResponses.splice(0)) listener(response);
      return () => {
        responseListener = null;
      };
    },
    emitResponse,
    emitTap: (itemId) => emitResponse("open", { itemId }),
  };
}
