import { act, screen } from "@testing-library/react-native";
import {
  createFakeFileTransfer,
  createPickedFile,
} from "../../dev/fakeFileTransfer";
import { setFakeState } from "../../dev/fakeStates";
import { softDeleteNote } from "../../src/database/notes/deletedNoteRepository";
import { createNote } from "../../src/database/notes/noteRepository";
import { exportToMemory } from "../backupFiles";
import { createTestDatabase } from "../createTestDatabase";
import { createTask, listRows } from "../fixtures";
import { advanceTime, renderApp } from "../renderApp";
import { pressButton, searchLibrary, typeText } from "../userActions";

async function seedRecords(transaction) {
  await createTask(transaction, "Call the vet");
  return createNote(transaction, { body: "spare key" });
}

async function exportFromOtherDevice() {
  const database = await createTestDatabase();
  await database.write(seedRecords);
  return exportToMemory(database);
}

async function renderBackupScreen({ seed, files, overrides } = {}) {
  const fileTransfer = { ...createFakeFileTransfer(files), ...overrides };
  const app = await renderApp({ seed, services: { fileTransfer } });
  await pressButton("Settings");
  await pressButton(/^Export and import/);
  return { ...app, files: fileTransfer.files };
}

const pressExport = () => pressButton(/^Export a backup/);
async function pressImport() {
  await pressButton(/^Import notes or a backup/);
  await pressButton("Choose a file");
}

test("a note imported from another phone is found by search", async () => {
  await renderBackupScreen({ files: [await exportFromOtherDevice()] });

  await pressImport();
  await pressButton("Import");
  expect(await screen.findByLabelText("Added: 1 note, 1 task")).toBeVisible();
  await pressButton("Done");
  await pressButton("Back");
  await pressButton("Back");
  await searchLibrary("spare");

  expect(await screen.findByRole("button", { name: /spare key/ })).toBeTruthy();
});

test("cancelling the preview imports nothing", async () => {
  const files = [await exportFromOtherDevice()];
  const { database } = await renderBackupScreen({ files });

  await pressImport();
  expect(screen.getByLabelText("Will add: 1 note, 1 task")).toBeVisible();
  await pressButton("Cancel");

  expect(await listRows(database, "notes")).toEqual([]);
});

test("importing twice finds nothing new", async () => {
  await renderBackupScreen({ files: [await exportFromOtherDevice()] });
  await pressImport();
  await pressButton("Import");
  await pressButton("Done");

  await pressImport();

  expect(await screen.findByText("Nothing new.")).toBeVisible();
});

test("a note deleted since the backup is restored", async () => {
  const { database, seeded } = await renderBackupScreen({ seed: seedRecords });
  await pressExport();
  await act(() =>
    database.write((transaction) => softDeleteNote(transaction, seeded.id)),
  );

  await pressImport();
  expect(screen.getByLabelText(/^Will bring back: 1 note/)).toBeVisible();
  await pressButton("Import");

  expect(await listRows(database, "notes")).toMatchObject([
    { deletedAt: null },
  ]);
});

test("a truncated backup is refused and changes nothing", async () => {
  const { text } = await exportFromOtherDevice();
  const files = [{ text: text.slice(0, -30) }];
  const { database } = await renderBackupScreen({ files });

  await pressImport();

  expect(screen.getByText(/cut short or damaged/)).toBeVisible();
  expect(await listRows(database, "notes")).toEqual([]);
});

test("an import stopped by a full disk can be retried", async () => {
  await renderBackupScreen({ files: [await exportFromOtherDevice()] });
  await pressImport();
  setFakeState("database", "full");
  await pressButton("Import");
  expect(screen.getByText(/out of storage/)).toBeVisible();

  setFakeState("database", "ok");
  await pressButton("Try again");

  expect(await screen.findByText("Backup imported.")).toBeVisible();
});

test("export works when the database cannot be written", async () => {
  const { files } = await renderBackupScreen({ seed: seedRecords });
  setFakeState("database", "full");

  await pressExport();

  expect(JSON.parse(files[0].text).records).toHaveLength(2);
});

test("on a full disk, an export includes the text in Capture", async () => {
  const fileTransfer = createFakeFileTransfer();
  await renderApp({ services: { fileTransfer } });
  setFakeState("database", "full");
  await typeText("New note", "only in memory");
  await pressButton("Settings");
  await pressButton(/^Export and import/);

  await pressExport();

  expect(fileTransfer.files[0].text).toContain("only in memory");
});

test("notes export as Markdown", async () => {
  const { files } = await renderBackupScreen({ seed: seedRecords });

  await pressButton(/^Export notes as text/);

  expect(files[0].name).toBe("lowtide-notes-2027-01-11.md");
  expect(files[0].text).toContain("\nspare key\n");
});

test("an empty library shares no file", async () => {
  const { files } = await renderBackupScreen();

  await pressExport();

  expect(screen.getByText(/nothing to back up/)).toBeVisible();
  expect(files).toEqual([]);
});

test("a file that finishes loading after Cancel shows no preview", async () => {
  const file = createPickedFile(await exportFromOtherDevice());
  const openReader = () =>
    new Promise((resolve) => setTimeout(resolve, 5000, file.openReader()));
  const overrides = { pickFiles: async () => [{ ...file, openReader }] };
  await renderBackupScreen({ overrides });
  await pressImport();

  await pressButton("Cancel");
  await advanceTime(5000);

  expect(screen.getByRole("button", { name: "Choose a file" })).toBeVisible();
  expect(screen.queryByText(/Couldn’t/)).toBeNull();
});
