import { screen } from "@testing-library/react-native";
import { softDeleteNote } from "../../src/database/notes/deletedNoteRepository";
import { createNote } from "../../src/database/notes/noteRepository";
import { PALETTES } from "../../src/theme/palettes";
import { DAY_MS, listRows, shiftClock } from "../fixtures";
import { advanceTime, renderApp } from "../renderApp";
import {
  openTab,
  pressButton,
  pressByRole,
  pressOption,
  submitSheet,
  typeText,
} from "../userActions";

const LARGE_CONTRAST_STYLE = {
  fontSize: 28,
  color: PALETTES.lightHighContrast.text,
};

async function renderDeletedNote(dayCount) {
  const app = await renderApp({
    async seed(transaction) {
      const past = shiftClock(transaction, -dayCount * DAY_MS);
      const note = await createNote(past, { body: "spare key" });
      await softDeleteNote(past, note.id);
    },
  });
  await openTab("Library");
  await pressButton("Recently deleted");
  return app;
}

test("acceptance 11: display settings apply at once and persist", async () => {
  const { restartApp } = await renderApp();

  await pressButton("Display settings");
  await pressOption("Extra Large");
  await pressByRole("switch", /High Contrast/);
  await submitSheet("Close");

  expect(screen.getByLabelText("New note")).toHaveStyle(LARGE_CONTRAST_STYLE);
  await restartApp();
  expect(screen.getByLabelText("New note")).toHaveStyle(LARGE_CONTRAST_STYLE);
});

test("acceptance 12: a restored note is back in Library and in search", async () => {
  await renderDeletedNote(2);

  await pressButton("Restore");
  await pressButton("Back");

  expect(screen.getByText("spare key")).toBeOnTheScreen();
  await typeText("Search everything", "spa");
  expect(screen.getByTestId("search-match")).toHaveTextContent("spare");
});

test("a deleted note shows its remaining days", async () => {
  await renderDeletedNote(2);

  expect(screen.getByText("28 days left")).toBeOnTheScreen();
});

test("permanent deletion happens only after confirmation", async () => {
  const { database } = await renderDeletedNote(2);
  await pressButton("Delete now");
  expect(await listRows(database, "notes")).toHaveLength(1);

  await submitSheet("Delete for good");

  expect(await listRows(database, "notes")).toEqual([]);
});

test("an erasure that a kill interrupted is finished after the next launch", async () => {
  const { database, restartApp } = await renderDeletedNote(2);
  // The search index must be too large for the one batch that a deletion runs.
  await database.write(async (transaction) => {
    for (let noteIndex = 0; noteIndex < 150; noteIndex += 1) {
      const words = Array.from(
        { length: 200 },
        (_, index) => `w${index}x${noteIndex}`,
      );
      await createNote(transaction, { body: words.join(" ") });
    }
  });
  await pressButton("Delete now");
  await submitSheet("Delete for good");
  await restartApp();
  expect(await listRows(database, "pendingErasures")).toHaveLength(1);

  await advanceTime(2000);

  expect(await listRows(database, "pendingErasures")).toEqual([]);
});

test("a note deleted 31 days ago is purged at a launch that confirms the date", async () => {
  const { database, restartApp } = await renderDeletedNote(31);
  jest.setSystemTime(Date.now() + 3 * DAY_MS);

  await restartApp();

  expect(await listRows(database, "notes")).toEqual([]);
});

test("About states that the app is not a medical tool", async () => {
  await renderApp();

  await pressButton("Settings");
  await pressButton("About Lowtide");

  expect(
    screen.getByText(/does not diagnose, treat or manage/),
  ).toBeOnTheScreen();
});

test("Low-stimulation promises no muted colours under High Contrast", async () => {
  await renderApp();
  await pressButton("Display settings");

  await pressByRole("switch", /High Contrast/);

  expect(screen.queryByText(/Muted colours/)).toBeNull();
  expect(screen.getByText("No badges or motion")).toBeOnTheScreen();
});
