import { screen } from "@testing-library/react-native";
import { getCalendars } from "expo-localization";
import { createNote } from "../../src/database/notes/noteRepository";
import { MINUTE_MS } from "../../src/domain/dates";
import { advanceTime, setAppState } from "../renderApp";
import { openNote, pressButton, submitSheet, typeText } from "../userActions";
import { launchApp, restartApp, seedDatabase } from "./appProcess";
import { device } from "./device";

const [INITIAL_CALENDAR] = getCalendars();
const reloadApp = jest.fn(async () => {});
globalThis.expo.reloadAppAsync = reloadApp;

beforeEach(async () => {
  reloadApp.mockClear();
  getCalendars.mockReturnValue([INITIAL_CALENDAR]);
  await seedDatabase((transaction) =>
    createNote(transaction, { body: "stamps" }),
  );
  await launchApp();
});

const waitForIdle = () => advanceTime(2000);

/** As on Hermes, `Date` stays in the previous zone. */
async function changeTimeZone() {
  getCalendars.mockReturnValue([
    { ...INITIAL_CALENDAR, timeZone: "Asia/Tokyo" },
  ]);
  await setAppState("active");
}

/** Ends the runtime at the moment of the reload call, so that no later write counts. */
async function completeReload() {
  reloadApp.mockImplementationOnce(async () => device.sqlite.endProcess());
  await waitForIdle();
  expect(reloadApp).toHaveBeenCalledTimes(1);
  await restartApp();
}

test("an unchanged time zone causes no reload", async () => {
  await setAppState("active");
  await waitForIdle();

  expect(reloadApp).not.toHaveBeenCalled();
});

test("a time-zone change causes one reload, and the new runtime none", async () => {
  await changeTimeZone();
  await completeReload();

  await setAppState("active");
  await advanceTime(MINUTE_MS);
  await waitForIdle();

  expect(reloadApp).toHaveBeenCalledTimes(1);
});

test("the draft survives the reload", async () => {
  await changeTimeZone();
  await typeText("New note", "ring the vet");

  await completeReload();

  expect(screen.getByLabelText("New note")).toHaveDisplayValue("ring the vet");
});

test("an edit survives the reload that follows Back", async () => {
  await openNote("stamps");
  await changeTimeZone();
  await typeText("Note text", "stamps and string");
  await pressButton("Back");

  await completeReload();

  expect(screen.getByText("stamps and string")).toBeOnTheScreen();
});

test("a title typed in a dismissed form moves to the Capture field", async () => {
  await openNote("stamps");
  await pressButton("Make task");
  await typeText("Title", "post the parcel");
  await submitSheet("Close");
  await pressButton("Back");
  await changeTimeZone();

  await completeReload();

  expect(screen.getByLabelText("New note")).toHaveDisplayValue(
    "post the parcel",
  );
});

test("typing postpones the reload", async () => {
  await changeTimeZone();

  for (const text of ["r", "ri", "rin"]) {
    await typeText("New note", text);
    await advanceTime(1000);
  }

  expect(reloadApp).not.toHaveBeenCalled();
});

test.each([
  ["an open note", () => openNote("stamps")],
  ["dictation", () => pressButton(/Dictate/)],
  [
    "a draft that cannot be saved",
    () => {
      device.sqlite.isDiskFull = true;
      return typeText("New note", "ring the vet");
    },
  ],
])("%s postpones the reload", async (_name, startActivity) => {
  await startActivity();

  await changeTimeZone();
  await waitForIdle();

  expect(reloadApp).not.toHaveBeenCalled();
});
