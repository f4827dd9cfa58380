import { createFakeAiEngine } from "./fakeAiEngine";
import { createFakeCalendar } from "./fakeCalendar";
import { createFakeFileTransfer } from "./fakeFileTransfer";
import { createFakeIncomingShares } from "./fakeIncomingShares";
import { createFakeNetworkMonitor } from "./fakeNetworkMonitor";
import { createFakeNotificationScheduler } from "./fakeNotificationScheduler";
import { createFakeSpeechRecognizer } from "./fakeSpeechRecognizer";
import { getFakeState } from "./fakeStates";
import { createFakeSyncStore } from "./fakeSyncStore";

/** The stand-ins that run anywhere: in Jest, in a browser and in Expo Go. */
export function createFakeServices({ cloud, calendarEvents } = {}) {
  return {
    calendar: createFakeCalendar(calendarEvents),
    speechRecognizer: createFakeSpeechRecognizer(),
    aiEngine: createFakeAiEngine(),
    syncStore: createFakeSyncStore({
      cloud,
      getState: () => getFakeState("sync"),
      getProvider: () => getFakeState("cloud"),
    }),
    networkMonitor: createFakeNetworkMonitor(),
    fileTransfer: createFakeFileTransfer(),
    notificationScheduler: createFakeNotificationScheduler(),
    incomingShares: createFakeIncomingShares(),
  };
}
