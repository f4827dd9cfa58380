import { act, screen } from "@testing-library/react-native";
import { BackHandler, DeviceEventEmitter } from "react-native";
import { createCanvas } from "../../src/database/canvas/canvasRepository";
import { createNote } from "../../src/database/notes/noteRepository";
import { createTask } from "../fixtures";
import { advanceTime, setAppState } from "../renderApp";
import {
  getCheckboxLabels,
  openNote,
  openTab,
  pressButton,
  pressMenuItem,
  typeText,
} from "../userActions";
import { launchApp, restartApp, seedDatabase } from "./appProcess";
import { device } from "./device";
import { describeOnAndroid } from "./platformTests";

beforeEach(async () => {
  await seedDatabase(async (transaction) => {
    await createNote(transaction, { body: "stamps" });
    await createTask(transaction, "haircut");
    await createCanvas(transaction, "compare");
  });
  await launchApp();
});

async function openTask() {
  await openTab("Planner");
  await pressButton(/^haircut/);
}

async function pressHardwareBack() {
  await act(async () => DeviceEventEmitter.emit("hardwareBackPress"));
  await advanceTime(300);
}

test("a draft survives a kill", async () => {
  await typeText("New note", "ring the vet");

  await restartApp();

  expect(screen.getByLabelText("New note")).toHaveDisplayValue("ring the vet");
});

test("going to the background saves an edit at once", async () => {
  await openNote("stamps");
  await typeText("Note text", "stamps and string");

  await setAppState("background");
  await restartApp();

  expect(screen.getByText("stamps and string")).toBeOnTheScreen();
});

test.each([
  ["going to the background", () => setAppState("background")],
  ["opening the iOS app switcher", () => setAppState("inactive")],
  ["Back", () => pressButton("Back")],
])("%s saves a step that was not submitted", async (_name, leaveScreen) => {
  await openTask();
  await typeText("Add a small step", "find the number");

  await leaveScreen();
  await restartApp();

  await openTask();
  expect(getCheckboxLabels()).toEqual(["Task done", "find the number"]);
});

test("Undo of a task's deletion keeps a step that was not submitted", async () => {
  await openTask();
  await typeText("Add a small step", "find the number");
  await pressMenuItem("Delete");

  await pressButton("Undo");

  await openTask();
  expect(screen.getByLabelText("Add a small step")).toHaveDisplayValue(
    "find the number",
  );
});

describeOnAndroid("Android's Back", () => {
  test("leaves the app from the first screen", async () => {
    const exitApp = jest.spyOn(BackHandler, "exitApp");

    await pressHardwareBack();

    expect(exitApp).toHaveBeenCalledTimes(1);
  });

  test("saves an edit whose autosave is pending", async () => {
    await openNote("stamps");
    await typeText("Note text", "stamps and string");

    await pressHardwareBack();
    await restartApp();

    expect(screen.getByText("stamps and string")).toBeOnTheScreen();
  });

  test("closes a sheet before its screen", async () => {
    await openNote("stamps");
    await pressButton("Make task");

    await pressHardwareBack();

    expect(screen.queryByLabelText("Title")).not.toBeOnTheScreen();
    expect(screen.getByLabelText("Note text")).toBeOnTheScreen();
  });

  test.each([
    ["Make task", "Title"],
    ["Add a tag", "Tag name"],
  ])("keeps what was typed in %s", async (buttonName, label) => {
    await openNote("stamps");
    await pressButton(buttonName);
    await typeText(label, "post");

    await pressHardwareBack();

    await pressButton(buttonName);
    expect(screen.getByLabelText(label)).toHaveDisplayValue("post");
  });

  test("asks before closing a sheet whose text cannot be saved", async () => {
    await openTab("Canvas");
    await pressButton(/^Options for/);
    device.sqlite.isDiskFull = true;
    await typeText("Canvas name", "moving house");
    await advanceTime(500);

    await pressHardwareBack();

    expect(screen.getByText("Leave without saving?")).toBeOnTheScreen();
  });

  test("asks before closing a screen whose text cannot be saved", async () => {
    await openNote("stamps");
    device.sqlite.isDiskFull = true;
    await typeText("Note text", "stamps and string");
    await advanceTime(500);

    await pressHardwareBack();

    expect(screen.getByText("Leave without saving?")).toBeOnTheScreen();
  });
});
