import { getFakeState, setFakeState } from "./fakeStates";

const SPOKEN_WORDS =
  "um so I keep meaning to ask the landlord about the uh boiler before it gets cold".split(
    " ",
  );
const WORD_INTERVAL_MS = 250;
const WORDS_PER_SEGMENT = 7;
const INTERRUPTED_WORD_COUNT = 10;
const DOWNLOAD_DURATION_MS = 3000;
const AVAILABILITY_BY_STATE = {
  unsupported: "unsupportedDevice",
  missingModel: "downloadable",
  deferredDownload: "downloadable",
  failingDownload: "downloadable",
};

/** Speaks one sentence word by word, following the `speech` fake state. */
export function createFakeSpeechRecognizer() {
  const hasPermission = async () => getFakeState("speech") !== "denied";

  return {
    getAvailability: async () =>
      AVAILABILITY_BY_STATE[getFakeState("speech")] ?? "available",
    hasPermission,
    requestPermission: hasPermission,

    async requestModelDownload() {
      if (getFakeState("speech") === "failingDownload")
        throw new Error('The fake state speech is "failingDownload"');
      await new Promise((resolve) => setTimeout(resolve, DOWNLOAD_DURATION_MS));
      if (getFakeState("speech") === "missingModel")
        setFakeState("speech", "available");
    },

    async startSession({ onTranscript, onEnd }) {
      let wordCount = 0;
      let timer = setInterval(() => {
        if (wordCount === SPOKEN_WORDS.length) return;
        wordCount += 1;
        const finalCount = wordCount - (wordCount % WORDS_PER_SEGMENT);
        onTranscript({
          finalText: SPOKEN_WORDS.slice(0, finalCount).join(" "),
          interimText: SPOKEN_WORDS.slice(finalCount, wordCount).join(" "),
        });
        if (
          getFakeState("speech") === "interrupted" &&
          wordCount === INTERRUPTED_WORD_COUNT
        )
          endSession("interrupted");
      }, WORD_INTERVAL_MS);

      function endSession(reason) {
        if (timer === null) return;
        clearInterval(timer);
        timer = null;
        onEnd(reason);
      }

      return { stop: () => endSession("stopped") };
    },
  };
}
