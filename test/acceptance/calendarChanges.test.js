import { screen } from "@testing-library/react-native";
import {
  connectFakeCalendar,
  createFakeCalendar,
} from "../../dev/fakeCalendar";
import { setFakeState } from "../../dev/fakeStates";
import {
  createItem,
  deleteItem,
  updateItem,
} from "../../src/database/item/itemRepository";
import { useStartupStore } from "../../src/stores/startupStore";
import { listRows } from "../fixtures";
import { advanceTime, renderApp, setAppState } from "../renderApp";
import { openTab, pressButton } from "../userActions";

const createRange = (hour) => ({
  start: new Date(2027, 0, 11, hour).getTime(),
  end: new Date(2027, 0, 11, hour + 1).getTime(),
});
const EVENT = {
  id: "dentist",
  kind: "event",
  title: "Dentist",
  ...createRange(15),
};
const MOVED_RANGE = createRange(17);

async function renderEvent({ isMadeBeforeConnecting = false, events } = {}) {
  const calendar = createFakeCalendar(events);
  await renderApp({
    services: { calendar },
    async seed(transaction) {
      if (!isMadeBeforeConnecting) await connectFakeCalendar(transaction);
      await createItem(transaction, EVENT);
      await connectFakeCalendar(transaction);
    },
  });
  return { calendar, database: useStartupStore.getState().database };
}

async function writeItem(database, operation, parameter) {
  database.write((transaction) => operation(transaction, EVENT.id, parameter));
  await advanceTime();
}

async function openEvent() {
  await openTab("Planner");
  await pressButton(/Dentist/);
}

test("an event follows a move in the phone's calendar", async () => {
  const { calendar, database } = await renderEvent();
  Object.assign(calendar.events[0], MOVED_RANGE);

  await setAppState("active");

  expect(await listRows(database, "items")).toMatchObject([MOVED_RANGE]);
});

test("a new title does not overwrite a move in the phone's calendar", async () => {
  const { calendar, database } = await renderEvent();
  Object.assign(calendar.events[0], MOVED_RANGE);

  await writeItem(database, updateItem, { title: "Hygienist" });

  expect(calendar.events).toMatchObject([
    { title: "Hygienist", ...MOVED_RANGE },
  ]);
});

test("a new time does not overwrite a title from the phone's calendar", async () => {
  const { calendar, database } = await renderEvent();
  calendar.events[0].title = "Dentist, room 4";

  await writeItem(database, updateItem, MOVED_RANGE);

  expect(calendar.events).toMatchObject([
    { title: "Dentist, room 4", ...MOVED_RANGE },
  ]);
});

test("a failed removal says so, and can be tried again", async () => {
  const { calendar, database } = await renderEvent();
  await openTab("Planner");
  setFakeState("calendar", "failing");
  await writeItem(database, deleteItem, { shouldRemoveFromCalendar: true });
  expect(screen.getByText(/still in your calendar/)).toBeOnTheScreen();
  setFakeState("calendar", "available");

  await pressButton("Try again");

  expect(calendar.events).toEqual([]);
});

test("without access, the page does not say that changes reach the calendar", async () => {
  await renderEvent();
  await openEvent();
  expect(screen.getByText(/also go to your calendar/)).toBeOnTheScreen();

  setFakeState("calendar", "revoked");
  await setAppState("active");

  expect(screen.queryByText(/also go to your calendar/)).not.toBeOnTheScreen();
});

test("an event from before Add my items can be added", async () => {
  const { calendar } = await renderEvent({ isMadeBeforeConnecting: true });
  await openEvent();

  await pressButton("Add it");

  expect(calendar.events).toMatchObject([{ title: "Dentist" }]);
});

test("adding an event that another phone wrote makes no duplicate", async () => {
  const events = [
    { ...EVENT, id: "other", calendarId: "personal", itemId: EVENT.id },
  ];
  const { calendar } = await renderEvent({
    isMadeBeforeConnecting: true,
    events,
  });
  await openEvent();

  await pressButton("Add it");

  expect(calendar.events).toHaveLength(1);
});
