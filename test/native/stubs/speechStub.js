import { createEventEmitter } from "./createEventEmitter";

/**
 * `ExpoSpeechRecognitionModule` on `platform`. Permissions and models persist across
 * a restart. A test sets `promptAnswer`, `installedLocales` and `downloadStatus`.
 */
export function createSpeechStub(platform) {
  const isAndroid = platform === "android";
  const events = {
    result: createEventEmitter(),
    error: createEventEmitter(),
    end: createEventEmitter(),
  };
  const answerByPermission = new Map();
  const allPermissions = isAndroid ? ["microphone"] : ["speech", "microphone"];
  const locales = ["de-DE", "en-GB", "en-US"];

  const getStatus = (permissions) => ({
    granted: permissions.every((name) => answerByPermission.get(name)),
  });

  function requestPermissions(permissions) {
    for (const name of permissions) {
      if (!answerByPermission.has(name))
        answerByPermission.set(name, stub.promptAnswer);
    }
    return getStatus(permissions);
  }

  function endRecognition(error) {
    stub.isRecording = false;
    if (error) events.error.emitEvent({ error });
    events.end.emitEvent(null);
  }

  const stub = {
    promptAnswer: true,
    installedLocales: [...locales],
    // "download_success", "download_scheduled", "opened_dialog", or null to reject.
    downloadStatus: "download_success",
    isRecording: false,

    addListener: (eventName, listener) =>
      events[eventName].addListener(listener),
    supportsOnDeviceRecognition: () => true,
    getSupportedLocales: async () => ({
      locales,
      installedLocales: isAndroid ? stub.installedLocales : locales,
    }),
    getPermissionsAsync: async () => getStatus(allPermissions),
    requestPermissionsAsync: async () => requestPermissions(allPermissions),
    getMicrophonePermissionsAsync: async () => getStatus(["microphone"]),
    requestMicrophonePermissionsAsync: async () =>
      requestPermissions(["microphone"]),
    setAudioSessionActiveIOS() {},

    async androidTriggerOfflineModelDownload({ locale }) {
      if (stub.downloadStatus === null)
        throw Object.assign(new Error("Model download failed"), {
          code: "error_2",
        });
      if (stub.downloadStatus === "download_success")
        stub.installedLocales.push(locale);
      return { status: stub.downloadStatus };
    },
    start({ lang, requiresOnDeviceRecognition }) {
      const { granted } = requiresOnDeviceRecognition
        ? getStatus(["microphone"])
        : requestPermissions(allPermissions);
      if (!granted) endRecognition("not-allowed");
      else if (!stub.installedLocales.includes(lang))
        endRecognition("language-not-supported");
      else stub.isRecording = true;
    },
    // Android often answers a stop with this error, and no final result.
    stop: () => endRecognition(isAndroid ? "client" : null),
    abort: () => endRecognition("aborted"),

    listPromptedPermissions: () => [...answerByPermission.keys()],
    emitInterimResult(transcript) {
      if (stub.isRecording)
        events.result.emitEvent({ isFinal: false, results: [{ transcript }] });
    },
    /** An audio interruption, such as a call. Only iOS reports one. */
    interruptAudio: () => endRecognition("interrupted"),
    endProcess() {
      stub.isRecording = false;
      for (const emitter of Object.values(events)) emitter.removeAllListeners();
    },
  };
  return stub;
}
