import { act, screen } from "@testing-library/react-native";
import { createFakeAiEngine } from "../../dev/fakeAiEngine";
import { setFakeState } from "../../dev/fakeStates";
import { saveDraft } from "../../src/database/notes/draftRepository";
import { createNote } from "../../src/database/notes/noteRepository";
import { useDraftStore } from "../../src/stores/draftStore";
import { listRows } from "../fixtures";
import { advanceTime, renderApp } from "../renderApp";
import {
  openNote,
  openTab,
  pressButton,
  pressByRole,
  submitSheet,
  typeText,
} from "../userActions";

const DICTATED_TEXT = "um buy uh stamps today";
const FAILURE_MESSAGE = "Couldn't suggest right now";

const getField = () => screen.getByLabelText("New note");
const listStatuses = async (database) =>
  (await listRows(database, "suggestions")).map((row) => row.status);

function renderDraft({ body = DICTATED_TEXT, services } = {}) {
  return renderApp({
    services,
    seed: (transaction) => saveDraft(transaction, { body, source: "dictated" }),
  });
}

async function requestCleanup(waitMs = 500) {
  await pressButton("Clean up");
  await advanceTime(waitMs);
}

describe("Clean up", () => {
  test("acceptance 10: Keep original leaves the note unchanged and rejects the suggestion", async () => {
    const { database } = await renderApp({
      seed: (transaction) =>
        createNote(transaction, { body: DICTATED_TEXT, source: "dictated" }),
    });
    await openNote(DICTATED_TEXT);
    await requestCleanup();
    expect(await listStatuses(database)).toEqual(["pending"]);

    await submitSheet("Keep original");

    expect(await listRows(database, "notes")).toMatchObject([
      { body: DICTATED_TEXT },
    ]);
    expect(await listStatuses(database)).toEqual(["rejected"]);
  });

  test("Accept replaces the draft", async () => {
    await renderDraft();
    await requestCleanup();

    await submitSheet("Accept");

    expect(getField()).toHaveDisplayValue("Buy stamps today.");
  });

  test("Undo restores the draft that Accept replaced", async () => {
    await renderDraft();
    await requestCleanup();
    await submitSheet("Accept");

    await pressButton("Undo");

    expect(getField()).toHaveDisplayValue(DICTATED_TEXT);
  });

  test("it is not applied over text that changed meanwhile", async () => {
    await renderDraft();
    await requestCleanup();
    act(() => useDraftStore.setState({ body: "something newer" }));

    await submitSheet("Accept");

    expect(getField()).toHaveDisplayValue("something newer");
  });

  test.each([
    ["failing", 500],
    ["slow", 20000],
  ])(
    "a %s model changes nothing, even when it answers late",
    async (state, waitMs) => {
      setFakeState("ai", state);
      const { database } = await renderDraft();

      await requestCleanup(waitMs);
      expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
      await advanceTime(30000);

      expect(await listStatuses(database)).toEqual([]);
    },
  );

  test("a cancelled request stores nothing", async () => {
    const { database } = await renderDraft();
    await requestCleanup(0);

    await submitSheet("Cancel");
    await advanceTime(1000);

    expect(await listStatuses(database)).toEqual([]);
  });

  test("output that lost most of the text is refused", async () => {
    await renderDraft({
      services: {
        aiEngine: { ...createFakeAiEngine(), cleanUpText: async () => "Buy" },
      },
    });

    await requestCleanup();

    expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
  });

  test("text beyond the model's context is refused with the limit", async () => {
    await renderDraft({ body: "word ".repeat(2000) });

    await requestCleanup();

    expect(screen.getByText(/too long to clean up/)).toBeOnTheScreen();
  });

  test("emptying the draft deletes its suggestions", async () => {
    const { database } = await renderDraft();
    await requestCleanup();
    await submitSheet("Keep original");

    await typeText("New note", "");

    expect(await listStatuses(database)).toEqual([]);
  });
});

describe("Ask", () => {
  async function askQuestion(question) {
    const aiEngine = createFakeAiEngine();
    jest.spyOn(aiEngine, "answerQuestion");
    await renderApp({
      services: { aiEngine },
      seed: (transaction) =>
        createNote(transaction, { body: "Spare key: blue tin" }),
    });
    await openTab("Library");
    await typeText("Ask your notes", question);
    await pressButton("Ask");
    await advanceTime(500);
    return aiEngine;
  }

  test("the model's answer is shown", async () => {
    await askQuestion("where did I put the spare key?");

    expect(
      screen.getByText("You wrote: Spare key: blue tin"),
    ).toBeOnTheScreen();
  });

  test("asking the same question again runs the model again", async () => {
    const aiEngine = await askQuestion("spare key?");

    await typeText("Ask something else", "spare key?");
    await pressButton("Ask");
    await advanceTime(500);

    expect(aiEngine.answerQuestion).toHaveBeenCalledTimes(2);
  });

  test("the answer goes when its source note is deleted", async () => {
    await askQuestion("spare key?");

    await openNote("Spare key");
    await pressButton("Delete");
    await advanceTime(1000);

    expect(screen.getByText("No note about that.")).toBeOnTheScreen();
  });

  test("an answer links to its source note", async () => {
    await askQuestion("where did I put the spare key?");

    await openNote("Spare key");

    expect(screen.getByLabelText("Note text")).toHaveDisplayValue(
      "Spare key: blue tin",
    );
  });

  test("without a relevant note the model is not called", async () => {
    const aiEngine = await askQuestion("when is the concert?");

    expect(screen.getByText("No note about that.")).toBeOnTheScreen();
    expect(aiEngine.answerQuestion).not.toHaveBeenCalled();
  });
});

test("turning AI off hides its controls", async () => {
  await renderDraft();
  await pressButton("Settings");

  await pressByRole("switch", /AI suggestions/);
  await pressButton("Back");

  expect(screen.queryByText("Clean up")).not.toBeOnTheScreen();
  await openTab("Library");
  expect(screen.queryByLabelText("Ask your notes")).not.toBeOnTheScreen();
});

test("a phone without the model has no AI setting", async () => {
  setFakeState("ai", "unavailable");
  await renderApp();

  await pressButton("Settings");

  expect(screen.queryByText("AI suggestions")).not.toBeOnTheScreen();
});
