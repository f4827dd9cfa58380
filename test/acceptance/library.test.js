import { screen } from "@testing-library/react-native";
import { softDeleteNote } from "../../src/database/notes/deletedNoteRepository";
import { createNote } from "../../src/database/notes/noteRepository";
import { createTask, DAY_MS, shiftClock } from "../fixtures";
import { renderApp } from "../renderApp";
import {
  getCheckboxLabels,
  openTab,
  pressButton,
  pressOption,
  searchLibrary,
  sortByPosition,
} from "../userActions";

async function seedNotes(transaction) {
  await createNote(shiftClock(transaction, -DAY_MS), {
    body: "water the beans",
    tags: ["garden"],
  });
  await createNote(transaction, {
    body: "water bill",
    tags: ["gardening-club"],
  });
}

const getNoteTexts = () =>
  sortByPosition(screen.getAllByText(/^water/)).map((text) =>
    text.children.join(""),
  );

test("acceptance 8: a prefix finds a tag and highlights it", async () => {
  await renderApp({
    seed: (transaction) =>
      createNote(transaction, { body: "more sun", tags: ["garden"] }),
  });

  await searchLibrary("gard");

  expect(screen.getByText("more sun")).toBeOnTheScreen();
  expect(screen.getByTestId("search-match")).toHaveTextContent("garden");
});

test("a tag chip narrows the query to that exact tag", async () => {
  await renderApp({ seed: seedNotes });
  await searchLibrary("water");

  await pressOption("#garden");

  expect(screen.getByText("water the beans")).toBeOnTheScreen();
  expect(screen.queryByText("water bill")).toBeNull();
});

test("notes are grouped by day", async () => {
  await renderApp({ seed: seedNotes });

  await openTab("Library");

  expect(screen.getByRole("heading", { name: "Today" })).toBeOnTheScreen();
  expect(screen.getByRole("heading", { name: "Yesterday" })).toBeOnTheScreen();
});

test("the sort option lists the oldest note first", async () => {
  await renderApp({ seed: seedNotes });
  await openTab("Library");

  await pressButton("Library options");
  await pressOption("Oldest first");

  expect(getNoteTexts()).toEqual(["water the beans", "water bill"]);
});

test("search finds an item whose note was deleted", async () => {
  await renderApp({
    async seed(transaction) {
      const note = await createNote(transaction, { body: "errands" });
      await createTask(transaction, "Café booking", { noteId: note.id });
      await softDeleteNote(transaction, note.id);
    },
  });

  await searchLibrary("cafe");

  expect(getCheckboxLabels()).toEqual(["Café booking"]);
});

test("a query without matches says so", async () => {
  await renderApp({ seed: seedNotes });

  await searchLibrary('"xylophone OR');

  expect(screen.getByText("Nothing found.")).toBeOnTheScreen();
});

test("an empty Library does not offer Organize", async () => {
  await renderApp();

  await openTab("Library");

  expect(screen.getByText("No notes yet.")).toBeOnTheScreen();
  expect(screen.queryByText("Organize")).toBeNull();
});

test("a search without results does not offer sorting", async () => {
  await renderApp({ seed: seedNotes });

  await searchLibrary("xylophone");
  await pressButton("Library options");

  expect(screen.getByText("Import")).toBeOnTheScreen();
  expect(screen.queryByText("Newest first")).toBeNull();
});
