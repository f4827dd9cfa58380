// The native module can fail without an `end` event, or be slow to send it.
const END_TIMEOUT_MS = 2000;

const END_REASONS = {
  aborted: "stopped",
  interrupted: "interrupted",
  "no-speech": "silence",
  "speech-timeout": "silence",
  "not-allowed": "denied",
  "service-not-allowed": "unavailable",
  "language-not-supported": "unavailable",
};

const joinSegments = (...segments) => segments.filter(Boolean).join(" ");

/**
 * Turns the events of one recognition into a growing transcript. Calls
 * `onTranscript({ finalText, interimText })` on each change, and `onEnd(reason)`
 * once, with a value of `END_REASONS` or "failed". The transcript that was last
 * reported is complete, including an interim segment that never became final.
 */
export function createSpeechSession(
  speechModule,
  { onTranscript, onEnd, onError },
) {
  let finalText = "";
  let interimText = "";
  let endReason = null;
  let hasEnded = false;
  let endTimer;

  function applyResult({ isFinal, results }) {
    const segment = results[0]?.transcript.trim() ?? "";
    if (segment === "") return;
    if (isFinal) finalText = joinSegments(finalText, segment);
    interimText = isFinal ? "" : segment;
    onTranscript({ finalText, interimText });
  }

  function endSession(reason) {
    if (hasEnded) return;
    hasEnded = true;
    clearTimeout(endTimer);
    for (const subscription of subscriptions) subscription.remove();
    onEnd(reason);
  }

  /** The first reason wins: Android reports the error "client" after a normal stop. */
  function expectEnd(reason) {
    endReason ??= reason;
    endTimer ??= setTimeout(() => {
      speechModule.abort();
      endSession(endReason);
    }, END_TIMEOUT_MS);
  }

  const subscriptions = [
    speechModule.addListener("result", applyResult),
    speechModule.addListener("error", ({ error: code }) => {
      if (endReason === null && !(code in END_REASONS))
        onError?.({ name: "SpeechError", code });
      expectEnd(END_REASONS[code] ?? "failed");
    }),
    speechModule.addListener("end", () => endSession(endReason ?? "stopped")),
  ];

  return {
    stop() {
      if (hasEnded) return;
      expectEnd("stopped");
      speechModule.stop();
    },
  };
}
