import { tapButton, tapButtons, waitForText } from "./steps";

async function dictateUntil(page, expectedText) {
  await tapButton(page, "Dictate");
  await waitForText(page, expectedText);
}

const dictateSentence = (page) => dictateUntil(page, /gets cold/);

function createCleanupScene(name, ai, expectedText) {
  return {
    name,
    fakeStates: { ai },
    isAnimated: ai === "slow",
    async prepare(page) {
      await dictateSentence(page);
      await tapButtons(page, "Stop dictating", "Clean up");
      await waitForText(page, expectedText);
    },
  };
}

function createDownloadScene(name, speech, expectedText) {
  return {
    name,
    fakeStates: { speech },
    async prepare(page) {
      await tapButton(page, "Download");
      await waitForText(page, expectedText);
    },
  };
}

export const DICTATION_SCENES = [
  { name: "dictation-listening", isAnimated: true, prepare: dictateSentence },
  {
    name: "dictation-finished",
    async prepare(page) {
      await dictateSentence(page);
      await tapButton(page, "Stop dictating");
    },
  },
  {
    name: "dictation-denied",
    fakeStates: { speech: "denied" },
    prepare: (page) => dictateUntil(page, "Open settings"),
  },
  {
    name: "dictation-unsupported",
    fakeStates: { speech: "unsupported", ai: "unavailable" },
  },
  {
    name: "dictation-interrupted",
    fakeStates: { speech: "interrupted" },
    prepare: (page) => dictateUntil(page, /was interrupted/),
  },
  { name: "dictation-download", fakeStates: { speech: "missingModel" } },
  createDownloadScene(
    "dictation-download-running",
    "deferredDownload",
    /^Downloading/,
  ),
  createDownloadScene(
    "dictation-download-deferred",
    "deferredDownload",
    "Check again",
  ),
  createDownloadScene(
    "dictation-download-failed",
    "failingDownload",
    "Try again",
  ),
  createCleanupScene("cleanup-review", "available", "Keep original"),
  createCleanupScene("cleanup-waiting", "slow", "Cancel"),
  createCleanupScene("cleanup-failed", "failing", "Try again"),
];
