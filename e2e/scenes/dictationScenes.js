import { fillField, openTab, tapButton } from "./steps";

async function dictateSentence(page) {
  await tapButton(page, "Dictate");
  await page
    .getByText(/gets cold/)
    .first()
    .waitFor();
}

async function finishDictation(page) {
  await dictateSentence(page);
  await tapButton(page, "Stop dictating");
}

function createCleanupScene(name, ai, expectedText) {
  return {
    name,
    fakeStates: { ai },
    isAnimated: ai === "slow",
    async prepare(page) {
      await finishDictation(page);
      await tapButton(page, "Clean up");
      await page.getByText(expectedText).waitFor();
    },
  };
}

function createAskScene(name, question, expectedText) {
  return {
    name,
    async prepare(page) {
      await openTab(page, "Library");
      await fillField(page, "Ask your notes", question);
      await tapButton(page, "Ask");
      await page.getByText(expectedText).waitFor();
    },
  };
}

export const DICTATION_SCENES = [
  { name: "dictation-listening", isAnimated: true, prepare: dictateSentence },
  { name: "dictation-finished", prepare: finishDictation },
  {
    name: "dictation-denied",
    fakeStates: { speech: "denied" },
    prepare: (page) => tapButton(page, "Dictate"),
  },
  {
    name: "dictation-unsupported",
    fakeStates: { speech: "unsupported", ai: "unavailable" },
  },
  {
    name: "dictation-interrupted",
    fakeStates: { speech: "interrupted" },
    async prepare(page) {
      await tapButton(page, "Dictate");
      await page.getByText(/was interrupted/).waitFor();
    },
  },
  createCleanupScene("cleanup-review", "available", "Keep original"),
  createCleanupScene("cleanup-waiting", "slow", "Cancel"),
  createCleanupScene("cleanup-failed", "failing", "Try again"),
  createAskScene("ask", "Where did I put the spare key?", "From these notes"),
  createAskScene("ask-no-notes", "When is the concert?", "No note about that."),
];
