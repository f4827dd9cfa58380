import { KeyboardProvider } from "react-native-keyboard-controller";
import { screen } from "@testing-library/react-native";
import { createNote } from "../../src/database/notes/noteRepository";
import {
  JOURNAL_FILE,
  MAIN_FILE,
} from "../../src/workflows/repair/databaseFiles";
import { damagePage } from "../damagedFiles";
import { advanceTime } from "../renderApp";
import { captureNote, openNote, pressButton, typeText } from "../userActions";
import { launchApp, remountApp, restartApp, seedDatabase } from "./appProcess";
import { device } from "./device";

const seedNote = () =>
  seedDatabase((transaction) => createNote(transaction, { body: "stamps" }));

const countOpenCalls = (fileName) =>
  device.sqlite.openDatabaseAsync.mock.calls.filter(
    ([name]) => name === fileName,
  ).length;

test("a saved note survives a restart", async () => {
  await launchApp();
  await captureNote("buy stamps");

  await restartApp();

  expect(screen.getByText("buy stamps")).toBeOnTheScreen();
});

test("the keyboard is not preloaded while Capture takes focus", async () => {
  await launchApp();

  expect(screen.UNSAFE_getByType(KeyboardProvider).props.preload).toBe(false);
});

test("a remount reuses the database connection", async () => {
  await launchApp();

  await remountApp();

  expect(countOpenCalls(MAIN_FILE)).toBe(1);
});

test("Save works after a remount and a garbage collection", async () => {
  await launchApp();
  await remountApp();
  device.sqlite.collectGarbage();

  await captureNote("buy stamps");
  await restartApp();

  expect(screen.getByText("buy stamps")).toBeOnTheScreen();
});

test("a remount saves an edit whose autosave is pending", async () => {
  await seedNote();
  await launchApp();
  await openNote("stamps");
  await typeText("Note text", "stamps and string");

  await remountApp();

  expect(screen.getByText("stamps and string")).toBeOnTheScreen();
});

test("a remount closes the sheet of a screen that is gone", async () => {
  await launchApp();
  await pressButton("Settings");
  await pressButton("Display settings");

  await remountApp();

  expect(screen.queryByText("Text size")).not.toBeOnTheScreen();
});

test("Try again opens the database after a failure and a remount", async () => {
  device.sqlite.openDatabaseAsync.mockRejectedValueOnce(
    new Error("unable to open database file"),
  );
  await launchApp();
  await remountApp();

  await pressButton("Try again");

  expect(screen.getByLabelText("New note")).toBeOnTheScreen();
});

describe("with a damaged database", () => {
  beforeEach(async () => {
    await seedNote();
    await damagePage(device.sqlite.defaultDatabaseDirectory, "pageno = 1");
    await launchApp();
  });

  test("a remount reuses the journal's connection", async () => {
    await remountApp();

    expect(countOpenCalls(JOURNAL_FILE)).toBe(1);
  });

  test("Repair works after a remount", async () => {
    await remountApp();
    device.sqlite.collectGarbage();

    await pressButton("Repair");
    await pressButton("Continue");

    expect(await screen.findByText("stamps")).toBeOnTheScreen();
  });

  test("a remount keeps the repair's report", async () => {
    await pressButton("Repair");

    await remountApp();

    expect(screen.getByText("1 recovered · none missing")).toBeOnTheScreen();
  });

  test("a remount during a repair offers no second one", async () => {
    device.sqlite.openDatabaseAsync.mockReturnValueOnce(new Promise(() => {}));
    await pressButton("Repair");

    await remountApp();

    expect(screen.getByText("Repairing…")).toBeOnTheScreen();
  });

  test("a draft survives a remount, a failed Try again and a restart", async () => {
    await remountApp();
    await pressButton("Try again");
    await typeText("New note", "ring the vet");
    await advanceTime();

    await restartApp();

    expect(screen.getByLabelText("New note")).toHaveDisplayValue(
      "ring the vet",
    );
  });
});
