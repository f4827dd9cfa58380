import { fireEvent, screen } from "@testing-library/react-native";
import { Keyboard } from "react-native";
import { setFakeState } from "../../dev/fakeStates";
import { createNote } from "../../src/database/notes/noteRepository";
import { listRows } from "../fixtures";
import { advanceTime, renderApp, setAppState } from "../renderApp";
import {
  captureNote,
  openNote,
  openTab,
  pickDateTime,
  pressButton,
  pressOption,
  submitSheet,
  typeText,
} from "../userActions";

async function renderNote() {
  const app = await renderApp({
    async seed(transaction) {
      await createNote(transaction, { body: "beans", tags: ["garden"] });
      await createNote(transaction, { body: "buy stamps\nsecond class" });
    },
  });
  await openNote("buy stamps");
  const getStoredNote = async () => (await listRows(app.database, "notes"))[1];
  return { ...app, getStoredNote };
}

const getCard = () => screen.getByRole("button", { name: /buy stamps/ });

test("a note opened from its card shows its text before any read", async () => {
  await renderNote();
  await pressButton("Back");

  fireEvent.press(getCard());

  expect(screen.getByLabelText("Note text")).toHaveDisplayValue(
    "buy stamps\nsecond class",
  );
  await advanceTime();
});

test("a note opened during a write to it never shows its previous text", async () => {
  await renderNote();
  fireEvent.changeText(screen.getByLabelText("Note text"), "buy tape");
  fireEvent.press(screen.getByRole("button", { name: "Back" }));

  fireEvent.press(getCard());

  expect(screen.queryByLabelText("Note text")).toBeNull();
  await advanceTime();
  expect(screen.getByLabelText("Note text")).toHaveDisplayValue("buy tape");
});

test("acceptance 4: a task made from a note appears in Today, linked to it", async () => {
  const { database, getStoredNote } = await renderNote();

  await pressButton("Make task");
  await pressOption("Today");
  await pressOption("Low");
  await submitSheet("Save");
  await pressButton("Back");
  await openTab("Planner");

  expect(screen.getByLabelText("Buy stamps, Low · Today")).toBeOnTheScreen();
  const [task] = await listRows(database, "items");
  expect(task.noteId).toBe((await getStoredNote()).id);
});

test("acceptance 6: an end before the start disables Save and shows an error", async () => {
  await renderNote();
  await pressButton("Make event");

  await pickDateTime("Ends time", new Date(2027, 0, 11, 8, 0));

  expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
  expect(
    screen.getByText("The end needs to be after the start."),
  ).toBeOnTheScreen();
});

test("opening a date picker dismisses the keyboard", async () => {
  await renderNote();
  await pressButton("Make event");
  const dismissKeyboard = jest.spyOn(Keyboard, "dismiss").mockClear();

  await pressButton(/^Starts time/);

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test("an event's end moves with its start", async () => {
  await renderNote();
  await pressButton("Make event");

  await pickDateTime("Starts time", new Date(2027, 0, 11, 15, 30));

  expect(screen.getByLabelText("Ends time, 16:30")).toBeOnTheScreen();
});

test("a title typed in a dismissed sheet is there when it reopens", async () => {
  await renderNote();
  await pressButton("Make task");
  await typeText("Title", "post office run");

  await submitSheet("Close");
  await pressButton("Make task");

  expect(screen.getByLabelText("Title")).toHaveDisplayValue("post office run");
});

test.each([
  ["while typing", () => advanceTime(500)],
  ["on leaving", () => pressButton("Back")],
  ["on backgrounding", () => setAppState("background")],
])("an edit is saved %s", async (_trigger, runTrigger) => {
  const { getStoredNote } = await renderNote();
  await typeText("Note text", "buy stamps by 6pm");

  await runTrigger();

  expect((await getStoredNote()).body).toBe("buy stamps by 6pm");
});

test("a note emptied by backspacing keeps its whole text and says so", async () => {
  const { getStoredNote } = await renderNote();

  for (const text of ["buy stamps", "buy", "b", ""]) {
    await typeText("Note text", text);
    await advanceTime(500);
  }

  expect((await getStoredNote()).body).toBe("buy stamps\nsecond class");
  expect(screen.getByText(/its last text is kept/)).toBeOnTheScreen();
});

test("Undo changes returns to the text that the note had when it opened", async () => {
  const { getStoredNote } = await renderNote();
  await typeText("Note text", "o");
  await advanceTime(500);

  await pressButton("Undo changes");
  await advanceTime(500);

  expect((await getStoredNote()).body).toBe("buy stamps\nsecond class");
});

test("a failed last save of overwritten text offers that text", async () => {
  await renderNote();
  await typeText("Note text", "new plan");
  await advanceTime(500);
  setFakeState("database", "full");
  await typeText("Note text", "new plan with more words");

  await pressButton("Back");

  expect(screen.getByRole("button", { name: "Share text" })).toBeOnTheScreen();
});

test("opening a note leaves Undo in place", async () => {
  await renderNote();
  await pressButton("Delete");

  await openNote("beans");

  expect(screen.getByRole("button", { name: "Undo" })).toBeOnTheScreen();
});

test("deleting an overwritten note keeps its original text too", async () => {
  const { database } = await renderNote();
  await typeText("Note text", "o");

  await pressButton("Delete");

  expect(await listRows(database, "revisions")).toMatchObject([
    { body: "buy stamps\nsecond class" },
  ]);
});

test("a deleted note is read-only", async () => {
  await renderNote();
  await pressButton("Delete");
  await openTab("Library");
  await pressButton("Recently deleted");

  await openNote("buy stamps");

  expect(screen.getByLabelText("Note text")).toHaveProp("readOnly", true);
});

test("opening a note dismisses the confirmation that would cover its actions", async () => {
  await renderApp();
  await captureNote("call the plumber");

  await openNote("call the plumber");

  expect(screen.queryByTestId("toast")).toBeNull();
});

test("a confirmation does not cover a sheet", async () => {
  await renderNote();
  await pressButton("Make task");
  await submitSheet("Save");

  await pressButton("Make event");

  expect(screen.queryByTestId("toast")).toBeNull();
});

test("leaving after a failed save asks first", async () => {
  await renderNote();
  setFakeState("database", "full");
  await typeText("Note text", "buy stamps by 6pm");
  await advanceTime(500);

  await pressButton("Back");
  await submitSheet("Keep editing");

  expect(screen.getByLabelText("Note text")).toHaveDisplayValue(
    "buy stamps by 6pm",
  );
});

test("typing a tag suggests an existing one in any case", async () => {
  const { getStoredNote } = await renderNote();
  await pressButton("Add a tag");

  await typeText("Tag name", "GAR");
  await submitSheet("#garden");

  expect((await getStoredNote()).tags).toBe('["garden"]');
});

test("a typed tag loses its commas", async () => {
  const { getStoredNote } = await renderNote();
  await pressButton("Add a tag");

  await typeText("Tag name", "post, errands,");
  await submitSheet("Add tag");

  expect((await getStoredNote()).tags).toBe('["post-errands"]');
});

test("Undo brings a deleted note back", async () => {
  await renderNote();
  await pressButton("Delete");
  expect(screen.queryByText(/buy stamps/)).toBeNull();

  await pressButton("Undo");

  expect(screen.getByText(/buy stamps/)).toBeOnTheScreen();
});
