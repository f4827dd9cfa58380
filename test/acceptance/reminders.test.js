import { fireEvent, screen } from "@testing-library/react-native";
import { createFakeNotificationScheduler } from "../../dev/fakeNotificationScheduler";
import { setFakeState } from "../../dev/fakeStates";
import { createItem } from "../../src/database/item/itemRepository";
import { addDaysToKey } from "../../src/domain/dates";
import { createTask, listRows } from "../fixtures";
import { advanceTime, renderApp, setAppState, TODAY } from "../renderApp";
import { openTab, pressButton, pressByRole, pressOption } from "../userActions";

import {
  getInstant,
  renderItem,
  renderReminders,
  seedEvent,
  seedRemindedTask,
  seedTask,
} from "../renderReminders";

const TOMORROW = addDaysToKey(TODAY, 1);

async function addTaskReminder() {
  await pressButton(/^Time/);
  await pressByRole("switch", "Remind me");
}

test("permission is requested at first use, not before", async () => {
  const { scheduler } = await renderItem(seedTask({ dueDate: TOMORROW }));
  expect(await scheduler.getPermission()).toBe("requestable");
  await addTaskReminder();
  expect(await scheduler.getPermission()).toBe("granted");
});

test("a task's reminder starts from 9:00 on its day", async () => {
  const { listFireTimes } = await renderItem(seedTask({ dueDate: TOMORROW }));
  await addTaskReminder();
  expect(await listFireTimes()).toEqual([getInstant(12, 9)]);
});

test("an event's reminder starts from 30 minutes before it", async () => {
  const { scheduler } = await renderItem(seedEvent);
  await pressButton("Remind me");
  expect(await scheduler.listNotifications()).toMatchObject([
    { fireAt: getInstant(12, 14, 30), title: "Dentist", body: "Today, 15:00" },
  ]);
});

test("the user picks an event's lead time", async () => {
  const { listFireTimes } = await renderItem(seedEvent);
  await pressButton("Remind me");
  await pressOption("1 day before");
  expect(await listFireTimes()).toEqual([getInstant(11, 15)]);
});

test("the user picks a task's time", async () => {
  const { listFireTimes } = await renderItem(seedTask({ dueDate: TOMORROW }));
  await addTaskReminder();
  await pressOption("Pick");

  fireEvent(
    screen.getByLabelText("Due time"),
    "change",
    new Date(getInstant(12, 18, 5)),
  );
  await advanceTime();

  expect(await listFireTimes()).toEqual([getInstant(12, 18, 5)]);
});

test("an undated task gets a date with its reminder", async () => {
  const { database } = await renderItem(seedTask());
  await addTaskReminder();
  expect(await listRows(database, "items")).toMatchObject([
    { dueDate: TODAY, reminderTime: "10:00" },
  ]);
});

test("a reminder starts from the time in the task's title", async () => {
  const { listFireTimes } = await renderItem((transaction) =>
    createTask(transaction, "Call the dentist at 4pm", { dueDate: TOMORROW }),
  );
  await addTaskReminder();
  expect(await listFireTimes()).toEqual([getInstant(12, 16)]);
});

test("a time that has passed is explained and not scheduled", async () => {
  const { listFireTimes } = await renderItem(seedRemindedTask, {
    isPermitted: true,
  });

  await pressButton(/^Time/);
  await pressOption(/^0?9:00/);
  await pressButton("Done");

  expect(screen.getByText(/already passed/)).toBeOnTheScreen();
  expect(await listFireTimes()).toEqual([]);
});

describe("after a reminder has fired", () => {
  const seedElapsedTask = seedTask({ dueDate: TODAY, reminderTime: "09:00" });
  const seedImminentEvent = (transaction) =>
    createItem(transaction, {
      kind: "event",
      title: "Dentist",
      start: getInstant(11, 9, 45),
      end: getInstant(11, 11),
      reminderLeadMinutes: 30,
    });

  test.each([
    ["task", seedElapsedTask],
    ["event", seedImminentEvent],
  ])("the %s's page does not ask for a later time", async (_kind, seed) => {
    await renderItem(seed, { isPermitted: true });

    expect(screen.getByLabelText("Title")).toBeOnTheScreen();
    expect(screen.queryByText(/already passed/)).toBeNull();
  });

  test("Planner does not ask for the notification permission", async () => {
    await renderReminders(seedElapsedTask);

    await openTab("Planner");

    expect(screen.getByText("Call the dentist")).toBeOnTheScreen();
    expect(screen.queryByText(/^Allow notifications/)).toBeNull();
  });
});

test("removing a reminder cancels it", async () => {
  const { listFireTimes } = await renderItem(seedTask({ dueDate: TOMORROW }));
  await addTaskReminder();
  await pressByRole("switch", /^Remind me/);
  expect(await listFireTimes()).toEqual([]);
});

test("a denied permission links to the system settings", async () => {
  setFakeState("notifications", "denied");
  await renderItem(seedTask({ dueDate: TOMORROW }));
  await addTaskReminder();
  expect(
    screen.getByRole("button", { name: "Open settings" }),
  ).toBeOnTheScreen();
});

test("a denied reminder is scheduled on return from settings with permission", async () => {
  setFakeState("notifications", "denied");
  const { listFireTimes } = await renderItem(seedTask({ dueDate: TOMORROW }));
  await addTaskReminder();

  setFakeState("notifications", "available");
  await setAppState("active");

  expect(screen.queryByText(/Notifications are off/)).toBeNull();
  expect(await listFireTimes()).toEqual([getInstant(12, 9)]);
});

test("a synced reminder is scheduled once the user allows notifications", async () => {
  const { listFireTimes } = await renderItem(seedRemindedTask);
  await pressButton("Allow");
  expect(await listFireTimes()).toEqual([getInstant(11, 15)]);
});

test("the tap that launches the app opens the item", async () => {
  const notificationScheduler = createFakeNotificationScheduler();
  notificationScheduler.emitTap("task-1");
  await renderApp({
    seed: seedTask({ id: "task-1" }),
    services: { notificationScheduler },
  });
  expect(await screen.findByDisplayValue("Call the dentist")).toBeOnTheScreen();
});
