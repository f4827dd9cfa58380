import Banner from "../feedback/Banner";

const NOTICES = {
  idle: {
    tone: "neutral",
    message:
      "To dictate privately, your phone needs to download your language once.",
    label: "Download",
  },
  downloading: {
    tone: "neutral",
    message: "Downloading your language. You can type while you wait.",
  },
  requested: {
    tone: "neutral",
    message:
      "Your language isn’t here yet. Your phone may be waiting for Wi-Fi.",
    label: "Check again",
  },
  failed: {
    tone: "warning",
    message:
      "Your language didn’t download. Check your connection and free space.",
    label: "Try again",
  },
};

export default function SpeechModelBanner({ status, onDownload }) {
  const { tone, message, label } = NOTICES[status];
  return (
    <Banner
      icon="mic"
      tone={tone}
      message={message}
      action={label && { label, onPress: onDownload }}
    />
  );
}
