import { screen } from "@testing-library/react-native";
import { softDeleteNote } from "../../src/database/notes/deletedNoteRepository";
import { createNote } from "../../src/database/notes/noteRepository";
import { MAX_FILE_BYTE_COUNT } from "../../src/domain/backup/backupFile";
import { exportToMemory } from "../backupFiles";
import { createTestDatabase } from "../createTestDatabase";
import { DAY_MS } from "../fixtures";
import { pressButton, submitSheet } from "../userActions";
import { killApp, launchApp, restartApp, seedDatabase } from "./appProcess";
import { device } from "./device";

const BODY = "spare key 日本語 👩‍👧";
const EXPORT_NAME = "lowtide-backup-2027-01-11.json";

const seedNote = (transaction) => createNote(transaction, { body: BODY });
const listTemporaryFiles = () => device.fileSystem.listTemporaryFiles();
const pressExport = () => pressButton(/^Export a backup/);

async function openBackupScreen(seed) {
  if (seed) await seedDatabase(seed);
  await launchApp();
  await pressButton("Settings");
  await pressButton(/^Export and import/);
}

/** Picks a backup from another phone. `overrides` replaces its `content` or `size`. */
async function pickBackup(overrides) {
  const database = await createTestDatabase();
  await database.write(seedNote);
  const { name, text } = await exportToMemory(database);
  device.documentPicker.selection = { name, content: text, ...overrides };
  await pressButton(/^Import notes or a backup/);
  await pressButton("Choose a file");
}

describe("export", () => {
  test("shares a complete, named file", async () => {
    await openBackupScreen(seedNote);

    await pressExport();

    const [{ text, ...file }] = device.sharing.sharedFiles;
    expect(file).toEqual({ name: EXPORT_NAME, mimeType: "application/json" });
    expect(JSON.parse(text).records).toMatchObject([{ data: { body: BODY } }]);
  });

  test("claims no success when the sheet closes", async () => {
    await openBackupScreen(seedNote);

    await pressExport();

    expect(screen.getByText(/check that it arrived/)).toBeVisible();
  });

  test("keeps the file for the receiving app", async () => {
    await openBackupScreen(seedNote);
    await pressExport();

    await restartApp();

    expect(listTemporaryFiles()).toEqual([EXPORT_NAME]);
  });

  test("deletes the file at a later launch", async () => {
    await openBackupScreen(seedNote);
    await pressExport();
    await killApp();
    jest.setSystemTime(Date.now() + DAY_MS);

    await launchApp();

    expect(listTemporaryFiles()).toEqual([]);
  });

  test("deletes the file when a note is deleted permanently", async () => {
    await openBackupScreen(async (transaction) =>
      softDeleteNote(transaction, (await seedNote(transaction)).id),
    );
    await pressExport();
    await pressButton("Back");
    await pressButton(/^Recently deleted/);

    await pressButton("Delete now");
    await submitSheet("Delete for good");

    expect(listTemporaryFiles()).toEqual([]);
  });

  test("on a full disk, reports the failure and leaves no file", async () => {
    await openBackupScreen(seedNote);
    device.fileSystem.isDiskFull = true;

    await pressExport();

    expect(screen.getByText(/free storage/)).toBeVisible();
    expect(listTemporaryFiles()).toEqual([]);
  });

  test("leaves no file when the share sheet fails", async () => {
    await openBackupScreen(seedNote);
    device.sharing.shareAsync.mockRejectedValue(new Error("Failed to share"));

    await pressExport();

    expect(screen.getByText(/Your notes are safe/)).toBeVisible();
    expect(listTemporaryFiles()).toEqual([]);
  });

  test("holds a wake lock until it ends", async () => {
    await openBackupScreen(seedNote);

    await pressExport();

    expect(device.keepAwake.activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
    expect(device.keepAwake.activeTags.size).toBe(0);
  });
});

describe("import", () => {
  test("an imported note survives a restart", async () => {
    await openBackupScreen();
    await pickBackup();
    await pressButton("Import");

    await restartApp();

    expect(screen.getByText(BODY)).toBeOnTheScreen();
  });

  test.each(["Import", "Cancel", "Back"])(
    "%s after the preview leaves no copy or open handle",
    async (label) => {
      await openBackupScreen();
      await pickBackup();

      await pressButton(label);

      expect(listTemporaryFiles()).toEqual([]);
      expect(device.fileSystem.openHandles.size).toBe(0);
    },
  );

  test.each([
    ["larger than 500 MB", { size: MAX_FILE_BYTE_COUNT + 1 }],
    ["found no notes", { name: "list.pdf", content: "milk, eggs" }],
  ])("a file refused as %j leaves no copy", async (message, overrides) => {
    await openBackupScreen();

    await pickBackup(overrides);

    expect(screen.getByText(message, { exact: false })).toBeVisible();
    expect(listTemporaryFiles()).toEqual([]);
  });

  test("reads a file whose provider reports no size", async () => {
    await openBackupScreen();

    await pickBackup({ size: null });

    expect(screen.getByLabelText("Will add: 1 note")).toBeVisible();
  });

  test("a copy left by a killed process is deleted at a later launch", async () => {
    await openBackupScreen();
    const { Directory, File, Paths } = device.fileSystem;
    const directory = new Directory(
      Paths.cache,
      "transfers",
      `${Date.now() - DAY_MS}-1`,
    );
    directory.create({ intermediates: true });
    new File(directory, "picked").create();

    await restartApp();

    expect(listTemporaryFiles()).toEqual([]);
  });

  test("holds a wake lock for the preview and for the import", async () => {
    await openBackupScreen();
    await pickBackup();

    await pressButton("Import");

    expect(device.keepAwake.activateKeepAwakeAsync).toHaveBeenCalledTimes(2);
    expect(device.keepAwake.activeTags.size).toBe(0);
  });
});
