import { createEventEmitter } from "./createEventEmitter";

/** expo-linking. `getLinkingURL` returns the latest link until it is cleared. */
export function createLinkingStub() {
  const urlEvents = createEventEmitter();
  let latestUrl = null;

  function clearInitialURL() {
    latestUrl = null;
  }

  return {
    addEventListener: (_eventName, listener) => urlEvents.addListener(listener),
    getLinkingURL: () => latestUrl,
    clearInitialURL,
    openSettings: jest.fn(async () => {}),
    openURL: jest.fn(async () => true),

    /** Delivers `url` as the system does, whether or not the app is running. */
    receiveUrl(url) {
      latestUrl = url;
      urlEvents.emitEvent({ url });
    },
    endProcess() {
      clearInitialURL();
      urlEvents.removeAllListeners();
    },
  };
}
