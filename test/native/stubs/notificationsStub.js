import { createEventEmitter } from "./createEventEmitter";

const INEXACT_ALARM_DELAY_MS = 60 * 60 * 1000;
const DEFAULT_ACTION_IDENTIFIER = "expo.modules.notifications.actions.DEFAULT";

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
  const buttonsByCategory = new Map();
  const displayedIds = new Set();
  const responseEvents = createEventEmitter();
  let lastResponse = null;

  function clearLastNotificationResponse() {
    lastResponse = null;
  }

  function removeRequest(identifier) {
    requestById.delete(identifier);
    alarmTimeById.delete(identifier);
  }

  function emitResponse(notification, actionIdentifier) {
    lastResponse = { notification, actionIdentifier };
    responseEvents.emitEvent(lastResponse);
  }

  const stub = {
    isGranted: false,
    // Android 14 denies exact alarms by default.
    canScheduleExactAlarms: !isAndroid,

    DEFAULT_ACTION_IDENTIFIER,
    AndroidImportance: { NONE: 2, HIGH: 6 },
    SchedulableTriggerInputTypes: { DATE: "date" },
    setNotificationHandler: jest.fn(),
    async setNotificationChannelAsync(channelId, channel) {
      channelById.set(channelId, channel);
    },
    getNotificationChannelAsync: async (channelId) =>
      channelById.get(channelId) ?? null,
    async setNotificationCategoryAsync(categoryId, buttons) {
      buttonsByCategory.set(categoryId, buttons);
    },
    async dismissNotificationAsync(identifier) {
      displayedIds.delete(identifier);
    },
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
      for (const { identifier } of dueRequests) {
        removeRequest(identifier);
        displayedIds.add(identifier);
      }
      // iOS reports the delivery time in seconds.
      const date = isAndroid ? now : now / 1000;
      return dueRequests.map((request) => ({ request, date }));
    },
    /** Taps `notification`, whether or not the app is running. */
    tapNotification: (notification) =>
      emitResponse(notification, DEFAULT_ACTION_IDENTIFIER),
    /** Presses a button. One that does not open the app is lost, as it is without a running process. */
    pressButton(notification, title) {
      const { identifier, options } = buttonsByCategory
        .get(notification.request.content.categoryIdentifier)
        .find(({ buttonTitle }) => buttonTitle === title);
      if (options?.opensAppToForeground) emitResponse(notification, identifier);
    },
    isDisplayed: ({ request }) => displayedIds.has(request.identifier),
    /** Android's force stop cancels the alarms, and leaves the requests listed. */
    cancelAlarms: () => alarmTimeById.clear(),
    endProcess() {
      clearLastNotificationResponse();
      responseEvents.removeAllListeners();
    },
  };
  return stub;
}
