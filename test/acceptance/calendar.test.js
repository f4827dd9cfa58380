import { screen } from "@testing-library/react-native";
import {
  connectFakeCalendar,
  createFakeCalendar,
  createSampleCalendarEvents,
} from "../../dev/fakeCalendar";
import { setFakeState } from "../../dev/fakeStates";
import { createNote } from "../../src/database/notes/noteRepository";
import { advanceTime, renderApp, setAppState } from "../renderApp";
import { START_TIME } from "../startTime";
import {
  openNote,
  openTab,
  pressButton,
  pressMenuItem,
  pressOption,
  submitSheet,
  typeText,
} from "../userActions";

async function renderConnectedApp(calendar = createFakeCalendar()) {
  await renderApp({
    services: { calendar },
    async seed(transaction) {
      await connectFakeCalendar(transaction);
      await createNote(transaction, { body: "dentist" });
    },
  });
  return calendar;
}

/** Makes an event from the note, and opens its detail screen. */
async function makeEvent() {
  await openNote("dentist");
  await pressButton("Make event");
  await submitSheet("Save");
  await pressButton(/^Dentist, Today/);
}

async function renameEvent(title) {
  await typeText("Title", title);
  await advanceTime(500);
}

const listTitles = (calendar) => calendar.events.map((event) => event.title);

test("acceptance 7: a new event is written, and deleting it asks about the calendar", async () => {
  const calendar = await renderConnectedApp();

  await makeEvent();
  expect(listTitles(calendar)).toEqual(["Dentist"]);
  await pressMenuItem("Delete");

  expect(
    screen.getByText("Remove it from your calendar too?"),
  ).toBeOnTheScreen();
});

test.each([
  ["Remove from both", []],
  ["Keep it in my calendar", ["Dentist"]],
])("%s leaves %j in the calendar", async (choice, expected) => {
  const calendar = await renderConnectedApp();
  await makeEvent();
  await pressMenuItem("Delete");

  await submitSheet(choice);

  expect(listTitles(calendar)).toEqual(expected);
});

test("Undo puts a removed event back into the calendar", async () => {
  const calendar = await renderConnectedApp();
  await makeEvent();
  await pressMenuItem("Delete");
  await submitSheet("Remove from both");

  await pressButton("Undo");

  expect(listTitles(calendar)).toEqual(["Dentist"]);
});

test("editing the item updates its calendar event", async () => {
  const calendar = await renderConnectedApp();
  await makeEvent();

  await renameEvent("hygienist");

  expect(listTitles(calendar)).toEqual(["hygienist"]);
});

test.each([
  ["by itself", () => advanceTime(60000)],
  ["by its button", () => pressButton("Try again")],
])("a failed write is marked, and retried %s", async (_trigger, runTrigger) => {
  const calendar = await renderConnectedApp();
  setFakeState("calendar", "failing");
  await makeEvent();
  expect(
    screen.getByText(/couldn’t be written to your calendar/),
  ).toBeOnTheScreen();
  setFakeState("calendar", "available");

  await runTrigger();

  expect(listTitles(calendar)).toEqual(["Dentist"]);
});

test("a write that succeeded but reported failure makes no duplicate", async () => {
  const calendar = createFakeCalendar();
  const { createEvent } = calendar;
  calendar.createEvent = async (...parameters) => {
    await createEvent(...parameters);
    throw new Error("Connection to the calendar was lost");
  };
  await renderConnectedApp(calendar);
  await makeEvent();

  await advanceTime(60000);

  expect(listTitles(calendar)).toEqual(["Dentist"]);
});

test("an event that the user removed in their calendar does not come back", async () => {
  const calendar = await renderConnectedApp();
  await makeEvent();
  calendar.events.pop();

  await renameEvent("hygienist");
  await setAppState("active");

  expect(listTitles(calendar)).toEqual([]);
});

test("an unrelated event with the stored id is never changed", async () => {
  const calendar = await renderConnectedApp();
  await makeEvent();
  Object.assign(calendar.events[0], { title: "payroll", itemId: null });

  await renameEvent("hygienist");

  expect(listTitles(calendar)).toEqual(["payroll"]);
});

test("calendar events appear in Planner and cannot be opened", async () => {
  await renderConnectedApp(
    createFakeCalendar(createSampleCalendarEvents(START_TIME)),
  );

  await openTab("Planner");

  expect(screen.getByText("Boiler inspection")).toBeOnTheScreen();
  expect(
    screen.queryByRole("button", { name: /Boiler/ }),
  ).not.toBeOnTheScreen();
});

test("revoking permission replaces calendar events with a banner", async () => {
  await renderConnectedApp(
    createFakeCalendar(createSampleCalendarEvents(START_TIME)),
  );
  await openTab("Planner");

  setFakeState("calendar", "revoked");
  await setAppState("active");

  expect(screen.getByText(/Calendar access is off/)).toBeOnTheScreen();
  expect(screen.queryByText("Boiler inspection")).not.toBeOnTheScreen();
});

test("a denied permission links to the system settings", async () => {
  setFakeState("calendar", "denied");
  await renderApp();
  await pressButton("Settings");

  await pressButton(/Connect a calendar/);

  expect(
    screen.getByRole("button", { name: "Open settings" }),
  ).toBeOnTheScreen();
});

test.each([
  [/Personal/, 1],
  [/Public holidays/, 0],
])(
  "choosing %s offers Add my items %d times",
  async (calendarName, expectedCount) => {
    await renderApp();
    await pressButton("Settings");
    await pressButton(/Connect a calendar/);

    await pressOption(calendarName);

    expect(
      screen.queryAllByRole("switch", { name: /Add my items/ }),
    ).toHaveLength(expectedCount);
  },
);

test("after disconnecting, new events stay out of the calendar", async () => {
  const calendar = await renderConnectedApp();
  await pressButton("Settings");
  await pressButton(/Disconnect/);
  await pressButton("Back");

  await makeEvent();

  expect(listTitles(calendar)).toEqual([]);
});
