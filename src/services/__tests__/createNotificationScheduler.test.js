import { createNotificationScheduler } from "../createNotificationScheduler";

const NOTIFICATION = {
  id: "a:5000",
  kind: "task",
  itemId: "a",
  reminderAt: 5000,
  fireAt: 5000,
  title: "Call",
  body: "",
};
const RESPONSE = {
  actionIdentifier: "default",
  notification: {
    date: 5000,
    request: { identifier: "a:5000", content: { data: { itemId: "a" } } },
  },
};

// The stub has no push or badge function, so a call to one would throw.
function createScheduler(overrides) {
  const requests = [];
  const api = {
    DEFAULT_ACTION_IDENTIFIER: "default",
    setNotificationCategoryAsync: jest.fn(),
    AndroidImportance: { NONE: 2, HIGH: 6 },
    SchedulableTriggerInputTypes: { DATE: "date" },
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    getNotificationChannelAsync: async () => null,
    getPermissionsAsync: async () => ({ granted: true }),
    requestPermissionsAsync: jest.fn(),
    scheduleNotificationAsync: async (request) => requests.push(request),
    getAllScheduledNotificationsAsync: async () => requests,
    addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
    getLastNotificationResponse: () => null,
    clearLastNotificationResponse: jest.fn(),
    ...overrides,
  };
  return {
    api,
    requests,
    scheduler: createNotificationScheduler({
      api,
      platform: { OS: "android", Version: 34 },
    }),
  };
}

test("a scheduled notification is listed with the same fields", async () => {
  const { scheduler } = createScheduler();
  await scheduler.scheduleNotification(NOTIFICATION);
  expect(await scheduler.listNotifications()).toEqual([NOTIFICATION]);
});

test("a notification has a date trigger on the reminders channel", async () => {
  const { requests, scheduler } = createScheduler();
  await scheduler.scheduleNotification(NOTIFICATION);
  expect(requests[0].trigger).toEqual({
    type: "date",
    date: 5000,
    channelId: "reminders",
  });
});

test("the reminders channel shows no badge", async () => {
  const { api, scheduler } = createScheduler();
  await scheduler.scheduleNotification(NOTIFICATION);
  expect(api.setNotificationChannelAsync).toHaveBeenCalledWith(
    "reminders",
    expect.objectContaining({ showBadge: false }),
  );
});

test("the permission request excludes the badge", async () => {
  const { api, scheduler } = createScheduler();
  await scheduler.requestPermission();
  expect(api.requestPermissionsAsync.mock.calls[0][0].ios.allowBadge).toBe(
    false,
  );
});

test("a notification is displayed in the foreground", async () => {
  const [handler] = createScheduler().api.setNotificationHandler.mock.calls[0];
  expect(await handler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldSetBadge: false,
  });
});

test.each([
  [{ granted: true }, "granted"],
  [{ granted: false, canAskAgain: true }, "requestable"],
  [{ granted: false, canAskAgain: false }, "denied"],
])("the status %j is %s", async (status, expectedPermission) => {
  const { scheduler } = createScheduler({
    getPermissionsAsync: async () => status,
  });
  expect(await scheduler.getPermission()).toBe(expectedPermission);
});

test("a blocked channel counts as denied", async () => {
  const { scheduler } = createScheduler({
    getNotificationChannelAsync: async () => ({ importance: 2 }),
  });
  expect(await scheduler.getPermission()).toBe("denied");
});

test("a launch tap that also arrives as an event is delivered once", () => {
  const { api, scheduler } = createScheduler({
    getLastNotificationResponse: () => RESPONSE,
  });
  const listener = jest.fn();

  scheduler.subscribeToResponses(listener);
  api.addNotificationResponseReceivedListener.mock.calls[0][0](RESPONSE);

  expect(listener.mock.calls).toMatchObject([
    [{ actionId: "open", notification: { itemId: "a" } }],
  ]);
});

test("responses that precede the subscription are all delivered", () => {
  const { api, scheduler } = createScheduler();
  const [emitResponse] =
    api.addNotificationResponseReceivedListener.mock.calls[0];
  emitResponse({ ...RESPONSE, actionIdentifier: "snooze" });
  emitResponse({ ...RESPONSE, actionIdentifier: "done" });
  const actionIds = [];

  scheduler.subscribeToResponses(({ actionId }) => actionIds.push(actionId));

  expect(actionIds).toEqual(["snooze", "done"]);
});
