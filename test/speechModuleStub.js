/** Stands in for `ExpoSpeechRecognitionModule`. A test emits its events. */
export function createSpeechModuleStub(overrides) {
  const listeners = new Set();

  function emitEvent(eventName, payload) {
    for (const entry of [...listeners]) {
      if (entry.eventName === eventName) entry.listener(payload);
    }
  }

  return {
    start: jest.fn(),
    stop: jest.fn(),
    abort: jest.fn(),
    setAudioSessionActiveIOS: jest.fn(),
    supportsOnDeviceRecognition: () => true,
    getSupportedLocales: async () => ({ installedLocales: ["en-GB"] }),
    getMicrophonePermissionsAsync: async () => ({ granted: true }),
    requestMicrophonePermissionsAsync: async () => ({ granted: true }),
    addListener(eventName, listener) {
      const entry = { eventName, listener };
      listeners.add(entry);
      return { remove: () => listeners.delete(entry) };
    },
    emitEvent,
    emitResult: (transcript, isFinal) =>
      emitEvent("result", {
        isFinal,
        results: transcript === null ? [] : [{ transcript }],
      }),
    ...overrides,
  };
}
