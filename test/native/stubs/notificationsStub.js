import { createEventEmitter } from "./createEventEmitter";

const INEXACT_ALARM_DELAY_MS = 60 * 60 * 1000;

/**
 * expo-notifications on `platform`. The permission, the channels and the requests
 * persist across a restart; the last response does not. It has no push or badge
 * function, so a call to one throws.
 */
export function createNotificationsStub(platform) {
  const isAndroid = platform === "android";
  const requestById = new Map();
  const alarmTimeById = new Map();
  const channelById = new Map();
  const responseEvents = createEventEmitter();
  let lastResponse = null;

  function clearLastNotificationResponse() {
    lastResponse = null;
  }

  function removeRequest(identifier) {
    requestById.delete(identifier);
    alarmTimeById.delete(identifier);
  }

  const stub = {
    isGranted: false,
    // Android 14 denies exact alarms by default.
    canScheduleExactAlarms: !isAndroid,

    AndroidImportance: { NONE: 2, HIGH: 6 },
    SchedulableTriggerInputTypes: { DATE: "date" },
    setNotificationHandler: jest.fn(),
    async setNotificationChannelAsync(channelId, channel) {
      channelById.set(channelId, channel);
    },
    getNotificationChannelAsync: async (channelId) =>
      channelById.get(channelId) ?? null,
    getPermissionsAsync: async () => ({
      granted: stub.isGranted,
      canAskAgain: true,
    }),
    /** The user accepts the prompt, which Android shows only once a channel exists. */
    async requestPermissionsAsync() {
      if (!isAndroid || channelById.size > 0) stub.isGranted = true;
    },
    async scheduleNotificationAsync(request) {
      const delayMs = stub.canScheduleExactAlarms ? 0 : INEXACT_ALARM_DELAY_MS;
      requestById.set(request.identifier, request);
      alarmTimeById.set(request.identifier, request.trigger.date + delayMs);
    },
    cancelScheduledNotificationAsync: async (identifier) =>
      removeRequest(identifier),
    getAllScheduledNotificationsAsync: async () => [...requestById.values()],
    addNotificationResponseReceivedListener: responseEvents.addListener,
    getLastNotificationResponse: () => lastResponse,
    clearLastNotificationResponse,

    /** Fires the alarms that are due, and returns their notifications. */
    deliverDueNotifications() {
      const now = Date.now();
      const dueRequests = [...requestById.values()].filter(
        ({ identifier }) => alarmTimeById.get(identifier) <= now,
      );
      for (const { identifier } of dueRequests) removeRequest(identifier);
      // iOS reports the delivery time in seconds.
      const date = isAndroid ? now : now / 1000;
      return dueRequests.map((request) => ({ request, date }));
    },
    /** Taps `notification`, whether or not the app is running. */
    tapNotification(notification) {
      lastResponse = {
        notification,
        actionIdentifier: "expo.modules.notifications.actions.DEFAULT",
      };
      responseEvents.emitEvent(lastResponse);
    },
    /** Android's force stop cancels the alarms, and leaves the requests listed. */
    cancelAlarms: () => alarmTimeById.clear(),
    endProcess() {
      clearLastNotificationResponse();
      responseEvents.removeAllListeners();
    },
  };
  return stub;
}
