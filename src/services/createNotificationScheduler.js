import { SNOOZE_MINUTES } from "../domain/reminders/reminderActions";

const CHANNEL_ID = "reminders";
const MIN_EXACT_ALARM_SETTING_API_LEVEL = 31;

// Each button opens the app: a background response is lost if the process is not running.
const BUTTON_OPTIONS = { opensAppToForeground: true };
const DONE_BUTTON = {
  identifier: "done",
  buttonTitle: "Done",
  options: BUTTON_OPTIONS,
};
const SNOOZE_BUTTON = {
  identifier: "snooze",
  buttonTitle: `In ${SNOOZE_MINUTES} minutes`,
  options: BUTTON_OPTIONS,
};
const BUTTONS_BY_KIND = {
  task: [DONE_BUTTON, SNOOZE_BUTTON],
  event: [SNOOZE_BUTTON],
};

// A returned trigger's shape differs by platform, so `data` carries `fireAt`.
function parseRequest({ identifier, content }) {
  return {
    ...content.data,
    id: identifier,
    title: content.title,
    body: content.body ?? "",
  };
}

/**
 * Local notifications through `api` (expo-notifications). A notification is
 * `{ id, kind, itemId, reminderAt, fireAt, title, body }`. Its `kind` selects its buttons.
 */
export function createNotificationScheduler({
  api,
  intentLauncher,
  packageName,
  platform,
}) {
  const isAndroid = platform.OS === "android";
  const queuedResponses = [];
  let responseListener = null;
  let lastTapKey = null;
  let hasCategories = false;

  api.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  async function ensureChannel() {
    if (!isAndroid) return;
    await api.setNotificationChannelAsync(CHANNEL_ID, {
      name: "Reminders",
      importance: api.AndroidImportance.HIGH,
      showBadge: false,
    });
  }

  async function ensureCategories() {
    if (hasCategories) return;
    for (const [kind, buttons] of Object.entries(BUTTONS_BY_KIND))
      await api.setNotificationCategoryAsync(kind, buttons);
    hasCategories = true;
  }

  function acknowledgeResponse(notificationId) {
    api.clearLastNotificationResponse();
    // Android leaves a notification displayed after a button press. A failed dismissal
    // is ignored, because the press has been applied.
    api.dismissNotificationAsync(notificationId).catch(() => {});
  }

  function handleResponse({
    actionIdentifier,
    notification: { request, date },
  }) {
    const isTap = actionIdentifier === api.DEFAULT_ACTION_IDENTIFIER;
    // Only taps are deduplicated here. The database deduplicates button presses, so
    // that the user can repeat one that failed.
    if (isTap) {
      const tapKey = `${request.identifier} ${date}`;
      if (tapKey === lastTapKey) return;
      lastTapKey = tapKey;
    }
    const response = {
      actionId: isTap ? "open" : actionIdentifier,
      notification: parseRequest(request),
      acknowledge: () => acknowledgeResponse(request.identifier),
    };
    if (responseListener) responseListener(response);
    else queuedResponses.push(response);
  }

  // The library retains only the last response, so listening starts before the database opens.
  api.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = api.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);

  async function isChannelBlocked() {
    if (!isAndroid) return false;
    const channel = await api.getNotificationChannelAsync(CHANNEL_ID);
    return channel?.importance === api.AndroidImportance.NONE;
  }

  return {
    /**
     * Whether the phone has the Alarms & reminders setting, without which a
     * notification can be an hour late. No module exposes its value, and a change
     * affects only the notifications that are scheduled afterwards.
     */
    hasExactAlarmSetting:
      isAndroid && platform.Version >= MIN_EXACT_ALARM_SETTING_API_LEVEL,

    openExactAlarmSetting: () =>
      intentLauncher.startActivityAsync(
        intentLauncher.ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM,
        { data: `package:${packageName}` },
      ),

    /** Resolves to "granted", "requestable" or "denied". */
    async getPermission() {
      const { granted, canAskAgain } = await api.getPermissionsAsync();
      if (!granted) return canAskAgain ? "requestable" : "denied";
      return (await isChannelBlocked()) ? "denied" : "granted";
    },

    async requestPermission() {
      // Android 13 shows its prompt only once a channel exists.
      await ensureChannel();
      await api.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true, allowBadge: false },
        android: {},
      });
    },

    async listNotifications() {
      const requests = await api.getAllScheduledNotificationsAsync();
      return requests.map(parseRequest);
    },

    /** Replaces any pending notification with the same `id`. */
    async scheduleNotification({ id, title, body, ...data }) {
      await ensureChannel();
      await ensureCategories();
      await api.scheduleNotificationAsync({
        identifier: id,
        content: {
          title,
          ...(body && { body }),
          sound: true,
          ...(data.kind in BUTTONS_BY_KIND && {
            categoryIdentifier: data.kind,
          }),
          data,
        },
        trigger: {
          type: api.SchedulableTriggerInputTypes.DATE,
          date: data.fireAt,
          channelId: CHANNEL_ID,
        },
      });
    },

    cancelNotification: (id) => api.cancelScheduledNotificationAsync(id),

    /**
     * Calls `listener({ actionId, notification, acknowledge })` for each response, including
     * earlier ones. `actionId` is "open", "done" or "snooze". Call `acknowledge` once it is applied.
     */
    subscribeToResponses(listener) {
      responseListener = listener;
      for (const response of queuedResponses.splice(0)) listener(response);
      return () => {
        responseListener = null;
      };
    },
  };
}
