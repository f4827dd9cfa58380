import { fireEvent, screen } from "@testing-library/react-native";
import { Share } from "react-native";
import { setFakeState } from "../../dev/fakeStates";
import { createCanvas } from "../../src/database/canvas/canvasRepository";
import { saveDraft } from "../../src/database/notes/draftRepository";
import { createNote } from "../../src/database/notes/noteRepository";
import { createTask, listRows } from "../fixtures";
import { advanceTime, renderApp, setAppState } from "../renderApp";
import { renderPlanner } from "../renderItems";
import { renderNotes } from "../renderNotes";
import {
  openNote,
  openTab,
  pressButton,
  pressMenuItem,
  submitSheet,
  typeText,
} from "../userActions";

const BODY = "buy stamps before noon";

async function saveText(label, text) {
  await typeText(label, text);
  await advanceTime(500);
}

async function openRevisions() {
  await pressButton("More options");
  await pressButton("Earlier versions");
}

async function restoreLatestRevision() {
  await openRevisions();
  fireEvent.press(
    (await screen.findAllByRole("button", { name: /^Restore the version/ }))[0],
  );
  await advanceTime(500);
}

describe("a note", () => {
  let database;
  const listNoteBodies = async () =>
    (await listRows(database, "notes")).map((note) => note.body);

  beforeEach(async () => {
    ({ database } = await renderApp({
      seed: (transaction) =>
        createNote(transaction, { body: BODY, source: "dictated" }),
    }));
    await openNote(BODY);
  });

  test("without revisions says what will be kept", async () => {
    await openRevisions();

    expect(screen.getByText(/^None yet/)).toBeOnTheScreen();
  });

  test("is shared from its menu", async () => {
    const share = jest.spyOn(Share, "share").mockResolvedValue({});
    await pressButton("More options");

    await submitSheet("Share");

    expect(share).toHaveBeenCalledWith({ message: BODY });
  });

  test("keeps overwritten text when the app closes on its screen", async () => {
    await typeText("Note text", "x");

    await setAppState("background");

    expect(await listRows(database, "revisions")).toMatchObject([
      { body: BODY, isListed: 1 },
    ]);
  });

  test("gets its earlier text back from Restore", async () => {
    await typeText("Note text", "x");

    await restoreLatestRevision();

    expect(await listNoteBodies()).toEqual([BODY]);
  });

  test("keeps the text that Restore replaces", async () => {
    await typeText("Note text", "x");
    await restoreLatestRevision();

    await restoreLatestRevision();

    expect(screen.getByLabelText("Note text")).toHaveDisplayValue("x");
  });

  test("keeps a one-word edit that Undo changes removes", async () => {
    await typeText("Note text", `${BODY} today`);
    await pressButton("Undo changes");

    await restoreLatestRevision();

    expect(await listNoteBodies()).toEqual([`${BODY} today`]);
  });

  test("keeps an appended sentence after emptying and Undo changes", async () => {
    await typeText("Note text", `${BODY}. Ask for change.`);
    await typeText("Note text", "");
    await pressButton("Undo changes");

    await restoreLatestRevision();

    expect(await listNoteBodies()).toEqual([`${BODY}. Ask for change.`]);
  });

  test("keeps both texts from before a rewrite and Clean up", async () => {
    await saveText("Note text", "um buy an envelope");
    await pressButton("Clean up");
    await advanceTime(500);

    await submitSheet("Accept");

    expect(await listRows(database, "revisions")).toMatchObject([
      { body: BODY, isListed: 1 },
      { body: "um buy an envelope", isListed: 1 },
    ]);
  });

  test("keeps unsaved text when Restore meets a full disk", async () => {
    await saveText("Note text", "x");
    setFakeState("database", "full");
    await saveText("Note text", "unsaved");

    await restoreLatestRevision();

    expect(screen.getByLabelText("Note text")).toHaveDisplayValue("unsaved");
  });
});

test("a draft's text from before Clean up is a revision of the saved note", async () => {
  await renderApp({
    seed: (transaction) =>
      saveDraft(transaction, { body: "um buy stamps", source: "dictated" }),
  });
  await pressButton("Clean up");
  await advanceTime(500);
  await submitSheet("Accept");
  await pressButton("Save");
  await openNote("Buy stamps");

  await openRevisions();

  expect(screen.getByText("um buy stamps")).toBeOnTheScreen();
});

test("a note opens its conflict copy", async () => {
  await renderNotes([
    { id: "source", body: "pack socks" },
    { body: "pack passport", conflictOfId: "source" },
  ]);
  await openNote("pack socks");

  await pressButton("See it");

  expect(screen.getByLabelText("Note text")).toHaveDisplayValue(
    "pack passport",
  );
});

describe("a task", () => {
  beforeEach(async () => {
    await renderPlanner((transaction) =>
      createTask(transaction, "book a haircut", {
        subtasks: [{ id: "step", title: "find the number", isDone: false }],
      }),
    );
    await pressButton(/^book a haircut/);
  });

  test.each([
    ["title", "Title", "book a haircut"],
    ["step", /^Step: /, "find the number"],
  ])(
    "offers Undo for an overwritten %s",
    async (_name, label, expectedText) => {
      await saveText(label, "x");
      fireEvent(screen.getByLabelText(label), "blur");

      await pressButton("Undo");

      expect(screen.getByLabelText(label)).toHaveDisplayValue(expectedText);
    },
  );

  test("offers Undo for an overwritten title after Back", async () => {
    await typeText("Title", "x");
    await pressButton("Back");

    await pressButton("Undo");

    expect(screen.getByText("book a haircut")).toBeOnTheScreen();
  });

  test("offers no Undo for a corrected title", async () => {
    await typeText("Title", "book a trim");

    await pressButton("Back");

    expect(screen.queryByRole("button", { name: "Undo" })).toBeNull();
  });

  test("keeps the Undo of its deletion after its title was overwritten", async () => {
    await typeText("Title", "x");

    await pressMenuItem("Delete");

    expect(screen.getByText("Task deleted")).toBeOnTheScreen();
  });

  test("asks before Back when a step cannot be saved", async () => {
    setFakeState("database", "full");
    await saveText(/^Step: /, "unsaved");

    await pressButton("Back");

    expect(screen.getByText("Leave without saving?")).toBeOnTheScreen();
  });
});

describe("closing a canvas name that cannot be saved", () => {
  beforeEach(async () => {
    await renderApp({
      seed: (transaction) => createCanvas(transaction, "compare"),
    });
    await openTab("Canvas");
    await pressButton(/^Options for/);
    setFakeState("database", "full");
    await saveText("Canvas name", "unsaved");
    await submitSheet("Close");
  });

  test("returns to the text on Keep editing", async () => {
    await submitSheet("Keep editing");

    expect(screen.getByLabelText("Canvas name")).toHaveDisplayValue("unsaved");
  });

  test("closes the sheet on Leave", async () => {
    await submitSheet("Leave");

    expect(screen.queryByText("Leave without saving?")).toBeNull();
  });
});
