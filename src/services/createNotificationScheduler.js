const CHANNEL_ID = "reminders";

/**
 * Local notifications through `api` (expo-notifications). A notification is
 * `{ itemId, fireAt, title, body }`, and an item has at most one.
 */
export function createNotificationScheduler({ api, platform }) {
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
    if (platform !== "android") return;
    await api.setNotificationChannelAsync(CHANNEL_ID, {
      name: "Reminders",
      importance: api.AndroidImportance.HIGH,
      showBadge: false,
    });
  }

  async function isChannelBlocked() {
    if (platform !== "android") return false;
    const channel = await api.getNotificationChannelAsync(CHANNEL_ID);
    return channel?.importance === api.AndroidImportance.NONE;
  }

  return {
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
        itemId: identifier,
        fireAt: content.data?.fireAt,
        title: content.title,
        body: content.body ?? "",
      }));
    },

    /** Replaces any pending notification with the same `itemId`. */
    async scheduleNotification({ itemId, fireAt, title, body }) {
      await ensureChannel();
      await api.scheduleNotificationAsync({
        identifier: itemId,
        content: {
          title,
          ...(body && { body }),
          sound: true,
          data: { fireAt },
        },
        trigger: {
          type: api.SchedulableTriggerInputTypes.DATE,
          date: fireAt,
          channelId: CHANNEL_ID,
        },
      });
    },

    cancelNotification: (itemId) =>
      api.cancelScheduledNotificationAsync(itemId),

    /** Calls `listener(itemId)` once per tap, including the one that launched the app. */
    subscribeToTaps(listener) {
      function handleResponse({ notification: { request, date } }) {
        api.clearLastNotificationResponse();
        const tapKey = `${request.identifier} ${date}`;
        if (tapKey === lastTapKey) return;
        lastTapKey = tapKey;
        listener(request.identifier);
      }

      const subscription =
        api.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = api.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}
