import { getFakeState } from "./fakeStates";

const DELAYS_MS = { available: 400, failing: 400, slow: 30000 };
const FILLER_WORDS = /\b(um|uh|er|so|you know)\b,?\s*/gi;

async function respondWith(createResult) {
  const state = getFakeState("ai");
  await new Promise((resolve) => setTimeout(resolve, DELAYS_MS[state]));
  if (state === "failing") throw new Error("The model failed to respond");
  return createResult();
}

function removeFillerWords(text) {
  const sentence = text.replace(FILLER_WORDS, "").trim();
  return `${sentence.charAt(0).toUpperCase()}${sentence.slice(1)}`.replace(
    /([^.?!])$/,
    "$1.",
  );
}

/** Answers, delays or fails, following the `ai` fake state. */
export function createFakeAiEngine() {
  return {
    isAvailable: () => getFakeState("ai") !== "unavailable",
    cleanUpText: (text) => respondWith(() => removeFillerWords(text)),
    answerQuestion: (_question, [bestNote]) =>
      respondWith(() => `You wrote: ${bestNote.body}`),
    suggestTags: (notes) =>
      respondWith(() =>
        notes
          .filter((note) => note.body.includes("?"))
          .map((note) => ({ noteId: note.id, tag: "questions" })),
      ),
  };
}
