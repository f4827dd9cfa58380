import { useNavigation, useRoute } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { useServices } from "../useServices";

// A field cannot take focus until its screen is attached to the window again.
const TRANSITION_DELAY_MS = 300;

/** Consumes the Capture route's `inputMode` parameter: "keyboard" or "dictation". */
export function useCaptureRequests({ inputRef, startRecording }) {
  const { speechRecognizer } = useServices();
  const navigation = useNavigation();
  const inputMode = useRoute().params?.inputMode;

  const consumeRequest = useEffectEvent(async () => {
    navigation.setParams({ inputMode: undefined });
    if (!navigation.isFocused()) return;
    const shouldDictate =
      inputMode === "dictation" &&
      (await speechRecognizer.getAvailability()) === "available";
    if (shouldDictate) startRecording();
    else inputRef.current.focus();
  });

  useEffect(() => {
    if (!inputMode) return undefined;
    const timer = setTimeout(() => consumeRequest(), TRANSITION_DELAY_MS);
    return () => clearTimeout(timer);
  }, [inputMode]);
}
