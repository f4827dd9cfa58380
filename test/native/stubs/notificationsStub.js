import { createEventEmitter } from "./createEventEmitter";

/** expo-notifications. It has no push or badge function, so a call to one throws. */
export function createNotificationsStub() {
  const requestById = new Map();
  const responseEvents = createEventEmitter();
  return {
    AndroidImportance: { NONE: 2, HIGH: 6 },
    SchedulableTriggerInputTypes: { DATE: "date" },
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    getNotificationChannelAsync: async () => null,
    getPermissionsAsync: async () => ({ granted: true }),
    requestPermissionsAsync: jest.fn(),
    async scheduleNotificationAsync(request) {
      requestById.set(request.identifier, request);
    },
    async cancelScheduledNotificationAsync(identifier) {
      requestById.delete(identifier);
    },
    getAllScheduledNotificationsAsync: async () => [...requestById.values()],
    addNotificationResponseReceivedListener: responseEvents.addListener,
    getLastNotificationResponse: () => null,
    clearLastNotificationResponse() {},
    endProcess: responseEvents.removeAllListeners,
  };
}
