import { createSpeechSession } from "./createSpeechSession";
import { selectSpeechLocale } from "./selectSpeechLocale";

// Earlier Android versions treat on-device recognition as a preference only.
const MIN_ANDROID_API_LEVEL = 33;

/**
 * On-device dictation over `ExpoSpeechRecognitionModule`. On iOS,
 * patches/expo-speech-recognition stops a locale without an on-device model from using
 * a server.
 */
export function createSpeechRecognizer({ speechModule, platform, getLocale }) {
  const isAndroid = platform.OS === "android";

  async function checkSupport() {
    if (isAndroid && platform.Version < MIN_ANDROID_API_LEVEL)
      return { availability: "unsupportedSystem" };
    if (!speechModule.supportsOnDeviceRecognition())
      return { availability: "unsupportedDevice" };
    // On iOS the two lists are equal, so no model is downloadable.
    const { locales, installedLocales } = await speechModule
      .getSupportedLocales({})
      .catch(() => ({ locales: [], installedLocales: [] }));
    const installedLang = selectSpeechLocale(getLocale(), installedLocales);
    if (installedLang)
      return { availability: "available", lang: installedLang };
    const lang = selectSpeechLocale(getLocale(), locales);
    return { availability: lang ? "downloadable" : "missingLanguage", lang };
  }

  function releaseAudioSession() {
    if (isAndroid) return;
    try {
      speechModule.setAudioSessionActiveIOS(false, {
        notifyOthersOnDeactivation: true,
      });
    } catch {
      // Another app has already taken the audio session.
    }
  }

  return {
    getAvailability: async () => (await checkSupport()).availability,
    // On-device recognition needs no speech permission, whose iOS prompt says
    // that speech is sent to Apple.
    hasPermission: async () =>
      (await speechModule.getMicrophonePermissionsAsync()).granted,
    requestPermission: async () =>
      (await speechModule.requestMicrophonePermissionsAsync()).granted,

    /** Can resolve before the model is installed: Android 13 opens a dialog, and later versions may defer the download. */
    async requestModelDownload() {
      const { availability, lang } = await checkSupport();
      if (availability === "downloadable")
        await speechModule.androidTriggerOfflineModelDownload({ locale: lang });
    },

    /** Resolves to a `createSpeechSession` result. Rejects unless recognition stays on the device. */
    async startSession({ onTranscript, onEnd, onError }) {
      const { availability, lang } = await checkSupport();
      if (availability !== "available")
        throw new Error(`On-device recognition is ${availability}`);
      const session = createSpeechSession(speechModule, {
        onTranscript,
        onError,
        onEnd(reason) {
          releaseAudioSession();
          onEnd(reason);
        },
      });
      speechModule.start({
        lang,
        requiresOnDeviceRecognition: true,
        recordingOptions: { persist: false },
        continuous: true,
        interimResults: true,
        addsPunctuation: true,
        maxAlternatives: 1,
      });
      return session;
    },
  };
}
