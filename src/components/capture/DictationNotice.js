import { openSettings } from "expo-linking";
import Banner from "../feedback/Banner";
import FieldMessage from "../feedback/FieldMessage";
import SpeechModelBanner from "./SpeechModelBanner";

const UNAVAILABLE_REASONS = {
  unsupportedDevice: "No dictation: this phone can’t do it privately.",
  unsupportedSystem: "Private dictation needs Android 13 or later.",
  missingLanguage: "Dictation needs your language stored on this phone.",
};

const NOTICES = {
  timeLimit: {
    tone: "neutral",
    message: "That’s five minutes, so listening stopped. Your words are kept.",
    label: "Continue",
  },
  interrupted: {
    tone: "neutral",
    message: "Listening was interrupted. Your words so far are kept.",
    label: "Continue",
  },
  paused: {
    tone: "neutral",
    message: "Listening stopped after a pause. Your words are kept.",
    label: "Continue",
  },
  nothingHeard: {
    tone: "neutral",
    message: "Nothing was heard that time.",
    label: "Try again",
  },
  failed: {
    tone: "warning",
    message: "Dictation stopped working. Any words it heard are kept.",
    label: "Try again",
  },
};

/** Says why the microphone is hidden, or why the last recording ended. */
export default function DictationNotice({
  dictation: { availability, modelDownload, outcome, startRecording },
}) {
  if (availability === "downloadable")
    return (
      <SpeechModelBanner
        status={modelDownload.status}
        onDownload={modelDownload.startDownload}
      />
    );
  if (availability in UNAVAILABLE_REASONS)
    return (
      <FieldMessage
        message={UNAVAILABLE_REASONS[availability]}
        isError={false}
      />
    );
  if (outcome === "denied") {
    return (
      <Banner
        icon="mic-off"
        message="Dictation needs the microphone. You can still type."
        action={{ label: "Open settings", onPress: openSettings }}
      />
    );
  }
  if (!(outcome in NOTICES)) return null;
  const { tone, message, label } = NOTICES[outcome];
  return (
    <Banner
      icon="mic"
      tone={tone}
      message={message}
      action={{ label, onPress: startRecording }}
    />
  );
}
