import { act, fireEvent, screen } from "@testing-library/react-native";
import { openURL } from "expo-linking";
import {
  createNote,
  updateNoteBody,
} from "../../src/database/notes/noteRepository";
import { listRows } from "../fixtures";
import { advanceTime, renderApp } from "../renderApp";
import {
  pressButton,
  pressByRole,
  pressMenuItem,
  typeText,
} from "../userActions";

jest.mock("expo-linking", () => ({ openURL: jest.fn() }));

const CHECKLIST = "Move\n- [x] boxes\n- [ ] books";
let database;

async function renderNote(body) {
  ({ database } = await renderApp({
    seed: (transaction) => createNote(transaction, { body }),
  }));
  await pressButton(/Move/);
  await screen.findByRole("button", { name: "Add a tag" });
}

async function getSavedNote() {
  await advanceTime(500);
  const notes = await listRows(database, "notes");
  expect(notes).toHaveLength(1);
  return notes[0];
}

const getLastLine = () => screen.getAllByLabelText("Checklist line").at(-1);
const toggleCheckbox = async (name) =>
  fireEvent.press(await screen.findByRole("checkbox", { name }));

test("a tick between two unsaved edits keeps all three changes", async () => {
  await renderNote(CHECKLIST);

  fireEvent.changeText(getLastLine(), "books and maps");
  await toggleCheckbox("boxes");
  await typeText("Note text", "Move house");

  expect((await getSavedNote()).body).toBe(
    "Move house\n- [ ] boxes\n- [ ] books and maps",
  );
});

test("Add a line saves its text without Return", async () => {
  await renderNote(CHECKLIST);

  await pressButton("Add a line");
  fireEvent.changeText(getLastLine(), "lamp");

  expect((await getSavedNote()).body).toBe(`${CHECKLIST}\n- [ ] lamp`);
});

test("a field stays on its line when a line arrives above it", async () => {
  await renderNote(CHECKLIST);
  const field = getLastLine();
  const { id } = await getSavedNote();

  await act(() =>
    database.write((transaction) =>
      updateNoteBody(
        transaction,
        id,
        "Move\n- [ ] tape\n- [x] boxes\n- [ ] books",
      ),
    ),
  );
  // A write to the test's `database` notifies no screen, so a commit of the app follows it.
  await pressMenuItem("Pin");

  expect(screen.getByRole("checkbox", { name: "tape" })).toBeOnTheScreen();
  expect(field).toHaveDisplayValue("books");
});

test("Backspace removes an empty line", async () => {
  await renderNote(CHECKLIST);

  fireEvent.changeText(getLastLine(), "");
  fireEvent(getLastLine(), "keyPress", {
    nativeEvent: { key: "Backspace" },
    preventDefault() {},
  });

  expect((await getSavedNote()).body).toBe("Move\n- [x] boxes");
});

test("a typed checklist line gets its checkbox when the field blurs", async () => {
  await renderNote("Move");
  await typeText("Note text", "Move\n[ ] books");
  expect(screen.queryByRole("checkbox")).toBeNull();

  fireEvent(screen.getByLabelText("Note text"), "blur");

  expect(
    await screen.findByRole("checkbox", { name: "books" }),
  ).toBeOnTheScreen();
});

test("a long checklist renders one page of lines", async () => {
  await renderNote(`Move${"\n[ ] a".repeat(3000)}`);

  expect(screen.getAllByLabelText("Checklist line")).toHaveLength(49);
});

test("Make a checklist converts a comma list", async () => {
  await renderNote("Move: boxes, books");

  await pressMenuItem("Make a checklist");

  expect((await getSavedNote()).body).toBe("Move:\n- [ ] boxes\n- [ ] books");
});

test("Untick all clears the ticks", async () => {
  await renderNote(CHECKLIST);

  await pressMenuItem("Untick all");

  expect((await getSavedNote()).body).toBe("Move\n- [ ] boxes\n- [ ] books");
});

test("Undo after Untick all restores the ticks", async () => {
  await renderNote(CHECKLIST);
  await pressMenuItem("Untick all");

  await pressButton("Undo");

  expect((await getSavedNote()).body).toBe(CHECKLIST);
});

test("Pin pins the note", async () => {
  await renderNote(CHECKLIST);

  await pressMenuItem("Pin");

  expect((await getSavedNote()).pinnedAt).toEqual(expect.any(Number));
});

test("a phone number's chip opens its tel URL", async () => {
  await renderNote("Movers: 555-0142");

  fireEvent.press(screen.getByRole("link", { name: "Call 555-0142" }));

  expect(openURL).toHaveBeenCalledWith("tel:5550142");
});

test("a long note gets a few link chips after a pause", async () => {
  const hosts = Array.from(
    { length: 500 },
    (_, index) => `a${index}.example.com`,
  );
  await renderNote(`Move ${hosts.join(" ")}`);

  await advanceTime(1000);

  expect(screen.getAllByRole("link")).toHaveLength(4);
});

test("Delete closes an over-long note without a question", async () => {
  await renderNote("Move");
  await typeText("Note text", "a ".repeat(10001));
  await advanceTime(500);

  await pressButton("Delete");
  await advanceTime(500);

  expect(screen.queryByText("Leave without saving?")).toBeNull();
  expect(screen.queryByLabelText("Note text")).toBeNull();
});

test("Capture saves a list as a checklist in two taps", async () => {
  ({ database } = await renderApp());
  await typeText("New note", "milk, eggs, bread");

  await toggleCheckbox("As a checklist");
  await pressButton("Save");

  expect((await getSavedNote()).body).toBe(
    "- [ ] milk\n- [ ] eggs\n- [ ] bread",
  );
});

test("As a checklist stays accepted after a restart", async () => {
  const app = await renderApp();
  await typeText("New note", "milk, eggs, bread");
  await pressByRole("checkbox", "As a checklist");

  await app.restartApp();

  expect(
    screen.getByRole("checkbox", { name: "As a checklist" }),
  ).toBeChecked();
});
