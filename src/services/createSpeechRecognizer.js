import { createSpeechSession } from "./createSpeechSession";
import { selectSpeechLocale } from "./selectSpeechLocale";

// Earlier Android versions treat on-device recognition as a preference only.
const MIN_ANDROID_API_LEVEL = 33;

/**
 * On-device dictation over `ExpoSpeechRecognitionModule`. On iOS the guarantee
 * for the chosen locale comes from patches/expo-speech-recognition.
 */
export function createSpeechRecognizer({ speechModule, platform, getLocale }) {
  const isAndroid = platform.OS === "android";

  async function findInstalledLocale() {
    const { installedLocales } = await speechModule
      .getSupportedLocales({})
      .catch(() => ({ installedLocales: [] }));
    return selectSpeechLocale(getLocale(), installedLocales);
  }

  async function checkSupport() {
    if (isAndroid && platform.Version < MIN_ANDROID_API_LEVEL)
      return { availability: "unsupportedSystem" };
    if (!speechModule.supportsOnDeviceRecognition())
      return { availability: "unsupportedDevice" };
    const lang = await findInstalledLocale();
    return { availability: lang ? "available" : "missingLanguage", lang };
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
    hasPermission: async () =>
      (await speechModule.getPermissionsAsync()).granted,
    requestPermission: async () =>
      (await speechModule.requestPermissionsAsync()).granted,

    /** Resolves to a `createSpeechSession` result. Rejects unless recognition stays on the device. */
    async startSession({ onTranscript, onEnd }) {
      const { availability, lang } = await checkSupport();
      if (availability !== "available")
        throw new Error(`On-device recognition is ${availability}`);
      const session = createSpeechSession(speechModule, {
        onTranscript,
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
