import { screen } from "@testing-library/react-native";
import { createNodeStorage } from "../../dev/sqlite/createNodeStorage";
import { saveDraft } from "../../src/database/notes/draftRepository";
import { createNote } from "../../src/database/notes/noteRepository";
import { updateSettings } from "../../src/database/settingsRepository";
import { useSettingsStore } from "../../src/stores/settingsStore";
import { MAIN_FILE } from "../../src/workflows/repair/databaseFiles";
import { createTestDatabase } from "../createTestDatabase";
import { createTemporaryDirectory, damagePage } from "../damagedFiles";
import { advanceTime, renderApp } from "../renderApp";
import {
  captureNote,
  openNote,
  openTab,
  pressButton,
  submitSheet,
  typeText,
} from "../userActions";

const SET_ASIDE_NAME = expect.stringContaining("damaged");
const HEADER = "pageno = 1";
const NOTE_INDEX = "name = 'sqlite_autoindex_notes_1'";

async function renderDamagedApp(pageCondition, seed = async () => {}) {
  const directory = createTemporaryDirectory();
  const storage = createNodeStorage(directory);
  const connection = await storage.openDatabase(MAIN_FILE);
  const database = await createTestDatabase({ connection });
  await database.write(async (transaction) => {
    await createNote(transaction, { body: "buy stamps" });
    await seed(transaction);
  });
  await database.close();
  await damagePage(directory, pageCondition);
  return renderApp({ services: storage });
}

async function repairAndContinue() {
  await pressButton("Repair");
  await pressButton("Continue");
  await advanceTime();
}

const getDraftText = () => screen.getByLabelText("New note").props.value;

test("Repair says what was recovered, even after a kill", async () => {
  const { restartApp } = await renderDamagedApp(HEADER);

  await pressButton("Repair");
  await restartApp();

  expect(screen.getByText("1 recovered · none missing")).toBeOnTheScreen();
});

test("a note saved meanwhile survives a kill and the repair", async () => {
  const { restartApp } = await renderDamagedApp(HEADER);
  await captureNote("ring the vet");
  await restartApp();

  await repairAndContinue();

  expect(screen.getByText("ring the vet")).toBeOnTheScreen();
  expect(screen.getByText("buy stamps")).toBeOnTheScreen();
});

test("a note saved meanwhile is tagged with its hashtags", async () => {
  await renderDamagedApp(HEADER);
  await captureNote("ring the vet #pets");
  await repairAndContinue();

  await openTab("Library");

  expect(screen.getByRole("button", { name: "#pets" })).toBeOnTheScreen();
});

test("a draft typed meanwhile joins the recovered draft", async () => {
  const { restartApp } = await renderDamagedApp(HEADER, (transaction) =>
    saveDraft(transaction, { body: "before", source: "typed" }),
  );
  await typeText("New note", "after");
  await restartApp();

  await repairAndContinue();

  expect(getDraftText()).toBe("before\n\nafter");
});

test("a Save that meets damage offers Repair and keeps the words", async () => {
  await renderDamagedApp(NOTE_INDEX);

  await captureNote("ring the vet");
  await repairAndContinue();

  expect(getDraftText()).toBe("ring the vet");
});

test("an edit that meets damage moves to the Capture field", async () => {
  await renderDamagedApp("name = 'noteSearch_docsize'");
  await openNote("buy stamps");

  await typeText("Note text", "buy stamps and string");
  await advanceTime(1000);

  expect(getDraftText()).toBe("buy stamps and string");
});

test("deleting a note for good deletes the set-aside file", async () => {
  const { services } = await renderDamagedApp(HEADER, (transaction) =>
    createNote(transaction, { body: "secret", deletedAt: transaction.now }),
  );
  await repairAndContinue();
  expect(await services.databaseFiles.listNames()).toContainEqual(
    SET_ASIDE_NAME,
  );

  await pressButton("Settings");
  await pressButton("Recently deleted");
  await pressButton("Delete now");
  await submitSheet("Delete for good");

  expect(await services.databaseFiles.listNames()).not.toContainEqual(
    SET_ASIDE_NAME,
  );
});

test("a failed Try again says so", async () => {
  await renderDamagedApp(HEADER);

  await pressButton("Try again");

  expect(screen.getByText(/still damaged/)).toBeOnTheScreen();
});

test("Repair is disabled while Try again opens the database", async () => {
  const { services } = await renderDamagedApp(HEADER);
  jest
    .spyOn(services.databaseFiles, "listNames")
    .mockReturnValue(new Promise(() => {}));

  await pressButton("Try again");

  expect(screen.getByRole("button", { name: "Repair" })).toBeDisabled();
});

test("the screen follows the display settings that are readable", async () => {
  await renderDamagedApp("name = 'draft'", (transaction) =>
    updateSettings(transaction, { theme: "dark" }),
  );

  expect(screen.getByText("Your notes need a repair")).toBeOnTheScreen();
  expect(useSettingsStore.getState().theme).toBe("dark");
});
