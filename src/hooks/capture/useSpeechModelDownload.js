import { useState } from "react";
import { logError } from "../../stores/errorLogStore";
import { useServices } from "../useServices";
import { useSingleFlight } from "../useSingleFlight";

/**
 * `status` is "idle", "downloading", "requested" or "failed". After "requested"
 * the system may still be downloading; `refreshAvailability` reads the result.
 */
export function useSpeechModelDownload(refreshAvailability) {
  const { speechRecognizer } = useServices();
  const [status, setStatus] = useState("idle");

  const startDownload = useSingleFlight(async () => {
    setStatus("downloading");
    try {
      await speechRecognizer.requestModelDownload();
      await refreshAvailability();
      setStatus("requested");
    } catch (error) {
      logError("dictation.download", error);
      setStatus("failed");
    }
  });

  return { status, startDownload };
}
