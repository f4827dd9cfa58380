import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useCallback, useRef, useState } from "react";
import { Keyboard } from "react-native";
import { insertTranscript } from "../../domain/capture/transcript";
import { useDraftStore } from "../../stores/draftStore";
import { logError } from "../../stores/errorLogStore";
import { useDeviceQuery } from "../data/useDeviceQuery";
import { useAppStateChange } from "../useAppStateChange";
import { useServices } from "../useServices";
import { useSpeechModelDownload } from "./useSpeechModelDownload";

const MAX_DURATION_MS = 5 * 60 * 1000;

/** Chooses the notice for a recording that the recognizer ended with `reason`. */
function getOutcome(reason, { stopReason, insertion }) {
  if (reason !== "stopped" && reason !== "silence") return reason;
  if (insertion === "") return "nothingHeard";
  return stopReason ?? "paused";
}

/**
 * Dictates into the draft. `outcome` says why the last recording ended:
 * "finished", "paused", "timeLimit", "interrupted", "nothingHeard", "denied",
 * "unavailable" or "failed".
 */
export function useDictation() {
  const { speechRecognizer } = useServices();
  const navigation = useNavigation();
  const [isListening, setIsListening] = useState(false);
  const [interimText, setInterimText] = useState("");
  const [outcome, setOutcome] = useState(null);
  // `{ session, insertion, stopReason, limitTimer }` from the tap until the end.
  const recordingRef = useRef(null);

  const { data: availability, retry: refreshAvailability } = useDeviceQuery(
    useCallback(async () => {
      // The user may have just returned from the system settings.
      const hasPermission = await speechRecognizer.hasPermission();
      setOutcome((previous) =>
        previous === "unavailable" || (previous === "denied" && hasPermission)
          ? null
          : previous,
      );
      return speechRecognizer.getAvailability();
    }, [speechRecognizer]),
  );
  const modelDownload = useSpeechModelDownload(refreshAvailability);

  const stopRecording = useCallback((stopReason) => {
    const recording = recordingRef.current;
    if (!recording?.session) return;
    recording.stopReason ??= stopReason;
    recording.session.stop();
  }, []);

  function endRecording(nextOutcome) {
    clearTimeout(recordingRef.current.limitTimer);
    recordingRef.current = null;
    setIsListening(false);
    setInterimText("");
    setOutcome(nextOutcome);
  }

  function applyTranscript(recording, transcript) {
    const text = [transcript.finalText, transcript.interimText]
      .filter(Boolean)
      .join(" ");
    const { body, insertion } = insertTranscript(
      useDraftStore.getState().body,
      recording.insertion,
      text,
    );
    recording.insertion = insertion;
    useDraftStore.setState({ body, source: "dictated" });
    setInterimText(transcript.interimText);
  }

  async function startRecording() {
    if (recordingRef.current) return;
    const recording = { insertion: "" };
    recordingRef.current = recording;
    try {
      if (!(await speechRecognizer.requestPermission()))
        return endRecording("denied");
      Keyboard.dismiss();
      setOutcome(null);
      setIsListening(true);
      recording.limitTimer = setTimeout(
        () => stopRecording("timeLimit"),
        MAX_DURATION_MS,
      );
      recording.session = await speechRecognizer.startSession({
        onTranscript: (transcript) => applyTranscript(recording, transcript),
        onError: (error) => logError("dictation", error),
        onEnd: (reason) => endRecording(getOutcome(reason, recording)),
      });
      if (!navigation.isFocused()) stopRecording("finished");
    } catch (error) {
      logError("dictation.start", error);
      endRecording("failed");
    }
  }

  useFocusEffect(
    useCallback(() => () => stopRecording("finished"), [stopRecording]),
  );
  useAppStateChange((appState) => {
    if (appState === "background") stopRecording("interrupted");
  });

  return {
    availability: outcome === "unavailable" ? "missingLanguage" : availability,
    modelDownload,
    isListening,
    interimText,
    outcome,
    startRecording,
    stopRecording: () => stopRecording("finished"),
    clearOutcome: () =>
      setOutcome((previous) => (previous === "unavailable" ? previous : null)),
  };
}
