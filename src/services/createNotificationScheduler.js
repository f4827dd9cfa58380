const CHANNEL_ID = "reminders";
const MIN_EXACT_ALARM_SETTING_API_LEVEL = 31;

/**
 * Local notifications through `api` (expo-notifications). A notification is
 * `{ id, itemId, fireAt, title, body }`. A recurring task has several.
 */
export function createNotificationScheduler({
  api,
  intentLauncher,
  packageName,
  platform,
}) {
  const isAndroid = platform.OS === "android";
  let lastTapKey = null;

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

  async function isChannelBlocked() {
    if (!isAndroid) return false;
    const channel = await api.getNotificationChannelAsync(CHANNEL_ID);
    return channel?.importance === api.AndroidImportance.NONE;
  }

  return {
    /**
     * Whether a system setting decides if a notification can be an hour late.
     * No module exposes its value, and it applies at the time of scheduling.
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
      // A returned trigger's shape differs by platform, so `data` carries `fireAt`.
      return requests.map(({ identifier, content }) => ({
        id: identifier,
        itemId: content.data?.itemId,
        fireAt: content.data?.fireAt,
        title: content.title,
        body: content.body ?? "",
      }));
    },

    /** Replaces any pending notification with the same `id`. */
    async scheduleNotification({ id, itemId, fireAt, title, body }) {
      await ensureChannel();
      await api.scheduleNotificationAsync({
        identifier: id,
        content: {
          title,
          ...(body && { body }),
          sound: true,
          data: { itemId, fireAt },
        },
        trigger: {
          type: api.SchedulableTriggerInputTypes.DATE,
          date: fireAt,
          channelId: CHANNEL_ID,
        },
      });
    },

    cancelNotification: (id) => api.cancelScheduledNotificationAsync(id),

    /** Calls `listener(itemId)` once per tap, including the one that launched the app. */
    subscribeToTaps(listener) {
      function handleResponse({ notification: { request, date } }) {
        api.clearLastNotificationResponse();
        const tapKey = `${request.identifier} ${date}`;
        if (tapKey === lastTapKey) return;
        lastTapKey = tapKey;
        listener(request.content.data.itemId);
      }

      const subscription =
        api.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = api.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}
