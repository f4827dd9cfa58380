import { screen } from "@testing-library/react-native";
import { createNote } from "../../src/database/notes/noteRepository";
import { updateSettings } from "../../src/database/settingsRepository";
import { getCalendarFingerprint } from "../../src/workflows/calendar/calendarAccess";
import { advanceTime, setAppState } from "../renderApp";
import {
  openNote,
  openTab,
  pressButton,
  pressMenuItem,
  submitSheet,
  typeText,
} from "../userActions";
import {
  killApp,
  launchApp,
  remountApp,
  restartApp,
  seedDatabase,
} from "./appProcess";
import { device } from "./device";

beforeEach(async () => {
  device.calendar.permission = "granted";
  await seedDatabase(async (transaction) => {
    await createNote(transaction, { body: "dentist" });
    await updateSettings(transaction, {
      calendarId: "1",
      calendarFingerprint: getCalendarFingerprint({
        title: "Personal",
        accountName: "Local",
      }),
      addItemsToCalendar: true,
    });
  });
  await launchApp();
});

const listEvents = () => [...device.calendar.eventById.values()];
const listTitles = () => listEvents().map(({ title }) => title);

async function makeEvent() {
  await openNote("dentist");
  await pressButton("Make event");
  await submitSheet("Save");
}

/** Renames the event from its note's screen. */
async function renameEvent(title) {
  await pressButton(/^Dentist, Today/);
  await typeText("Title", title);
  await advanceTime(500);
}

test("an event is written once across a restart", async () => {
  await makeEvent();

  await restartApp();

  expect(listTitles()).toEqual(["Dentist"]);
});

test("a kill before the event's id is stored makes no duplicate", async () => {
  jest
    .spyOn(device.calendar, "insertEvent")
    .mockImplementationOnce((fields) => {
      device.calendar.addEvent(fields);
      return new Promise(() => {});
    });
  await makeEvent();

  await restartApp();

  expect(listTitles()).toEqual(["Dentist"]);
});

test("a remount during a slow write makes no duplicate", async () => {
  jest
    .spyOn(device.calendar, "insertEvent")
    .mockImplementationOnce(async (fields) => {
      await new Promise((resolve) => setTimeout(resolve, 3000));
      return device.calendar.addEvent(fields);
    });
  await makeEvent();

  await remountApp();
  await advanceTime(3000);

  expect(listTitles()).toEqual(["Dentist"]);
});

test("a restart does not overwrite an outside edit", async () => {
  await makeEvent();
  listEvents()[0].title = "dentist, bring the form";

  await restartApp();

  expect(listTitles()).toEqual(["dentist, bring the form"]);
});

test("a rename keeps a location and an alarm that were added outside", async () => {
  await makeEvent();
  const outsideFields = {
    location: "High Street",
    alarms: [{ relativeOffset: -10 }],
  };
  Object.assign(listEvents()[0], outsideFields);

  await renameEvent("hygienist");

  expect(listEvents()).toMatchObject([
    { title: "hygienist", ...outsideFields },
  ]);
});

test("an event that was removed outside is not written again", async () => {
  await makeEvent();
  device.calendar.eventById.clear();

  await renameEvent("hygienist");
  await restartApp();

  expect(listTitles()).toEqual([]);
});

test("Remove from both deletes the calendar's event", async () => {
  await makeEvent();
  await pressButton(/^Dentist, Today/);
  await pressMenuItem("Delete");

  await submitSheet("Remove from both");

  expect(listTitles()).toEqual([]);
});

// Both systems end the process when a permission is revoked.
async function revokePermission() {
  await killApp();
  device.calendar.permission = "denied";
  await launchApp();
}

test("the planner says when access was revoked", async () => {
  await revokePermission();

  await openTab("Planner");

  expect(screen.getByText(/Calendar access is off/)).toBeOnTheScreen();
});

test("an event made without access is written when access returns", async () => {
  await revokePermission();
  await makeEvent();

  device.calendar.permission = "granted";
  await setAppState("active");

  expect(listTitles()).toEqual(["Dentist"]);
});
