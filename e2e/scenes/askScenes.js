import { fillField, openTab, tapButton, waitForText } from "./steps";

const QUESTION = "Where did I put the spare key?";

async function askQuestion(page, question, expectedText) {
  await openTab(page, "Library");
  await fillField(page, "Ask your notes", question);
  await tapButton(page, "Ask");
  await waitForText(page, expectedText);
}

export const ASK_SCENES = [
  {
    name: "ask",
    prepare: (page) => askQuestion(page, QUESTION, "From these notes"),
  },
  {
    name: "ask-no-notes",
    prepare: (page) =>
      askQuestion(page, "When is the concert?", "No note about that."),
  },
  {
    name: "ask-waiting",
    fakeStates: { ai: "slow" },
    isAnimated: true,
    prepare: (page) => askQuestion(page, QUESTION, "Cancel"),
  },
  {
    name: "ask-failed",
    fakeStates: { ai: "failing" },
    prepare: (page) => askQuestion(page, QUESTION, "Try again"),
  },
];
