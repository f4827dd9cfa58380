import { act, fireEvent, screen } from "@testing-library/react-native";
import { createFakeNotificationScheduler } from "../../dev/fakeNotificationScheduler";
import { setFakeState } from "../../dev/fakeStates";
import { saveFocusTimer } from "../../src/database/focus/focusTimerRepository";
import {
  completeTask,
  createItem,
  deleteItem,
  snoozeTask,
  updateItem,
} from "../../src/database/item/itemRepository";
import { updateSettings } from "../../src/database/settingsRepository";
import { addDaysToKey } from "../../src/domain/dates";
import { createTask, listRows } from "../fixtures";
import { advanceTime, renderApp, setAppState, TODAY } from "../renderApp";
import { pressButton, pressByRole, pressOption } from "../userActions";

const TOMORROW = addDaysToKey(TODAY, 1);
const getInstant = (day, hour, minute = 0) =>
  new Date(2027, 0, day, hour, minute).getTime();
const listDailyInstants = (firstDay) =>
  Array.from({ length: 64 }, (_, index) => getInstant(firstDay + index, 15));
const seedTask = (fields) => (transaction) =>
  createTask(transaction, "Call the dentist", fields);
const seedRemindedTask = seedTask({ dueDate: TODAY, reminderTime: "15:00" });
const seedEvent = (transaction) =>
  createItem(transaction, {
    kind: "event",
    title: "Dentist",
    start: getInstant(12, 15),
    end: getInstant(12, 16),
  });

async function renderReminders(seed, { isPermitted = false } = {}) {
  const scheduler = createFakeNotificationScheduler();
  if (isPermitted) await scheduler.requestPermission();
  const app = await renderApp({
    seed,
    services: { notificationScheduler: scheduler },
  });

  async function listFireTimes() {
    return (await scheduler.listNotifications()).map(({ fireAt }) => fireAt);
  }
  async function writeItem(callback) {
    await act(() =>
      app.database.write((transaction) => callback(transaction, app.seeded.id)),
    );
    // `app.database` is a second instance, whose commits the app sees on foreground.
    await setAppState("active");
  }
  return { ...app, scheduler, listFireTimes, writeItem };
}

async function renderItem(seed, options) {
  const app = await renderReminders(seed, options);
  act(() => app.scheduler.emitTap(app.seeded.id));
  await advanceTime();
  return app;
}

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
  const { listFireTimes } = await renderItem(
    seedTask({ dueDate: TODAY, reminderTime: "09:00" }),
    { isPermitted: true },
  );
  expect(screen.getByText(/already passed/)).toBeOnTheScreen();
  expect(await listFireTimes()).toEqual([]);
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

test.each([
  ["done", completeTask, []],
  ["delete", deleteItem, []],
  ["snooze", snoozeTask, [getInstant(12, 15)]],
  [
    "a new date",
    (transaction, itemId) =>
      updateItem(transaction, itemId, { dueDate: "2027-01-20" }),
    [getInstant(20, 15)],
  ],
])(
  "%s leaves the expected reminders scheduled",
  async (_description, change, expectedTimes) => {
    const { listFireTimes, writeItem } = await renderReminders(
      seedRemindedTask,
      { isPermitted: true },
    );
    await writeItem(change);
    expect(await listFireTimes()).toEqual(expectedTimes);
  },
);

describe("a daily task that was not completed yesterday", () => {
  const seedMissedTask = (reminderTime) =>
    seedTask({
      dueDate: "2027-01-10",
      recurrence: { frequency: "daily", anchorDate: "2027-01-10" },
      reminderTime,
    });

  test("fills all 64 slots, one a day", async () => {
    const { listFireTimes } = await renderReminders(seedMissedTask("15:00"), {
      isPermitted: true,
    });
    expect(await listFireTimes()).toEqual(listDailyInstants(11));
  });

  test("uses the last slot to say that the app needs opening", async () => {
    const { scheduler } = await renderReminders(seedMissedTask("15:00"), {
      isPermitted: true,
    });
    expect((await scheduler.listNotifications()).at(-1).title).toMatch(
      /^Open Lowtide/,
    );
  });

  test("shows its next reminder", async () => {
    await renderItem(seedMissedTask("08:00"));
    await pressButton(/^Time/);
    expect(screen.getByText(/^Tomorrow, 0?8:00/)).toBeOnTheScreen();
  });

  test("has only the next occurrence's reminders once it is done", async () => {
    const { listFireTimes, writeItem } = await renderReminders(
      seedMissedTask("15:00"),
      { isPermitted: true },
    );
    await writeItem(completeTask);
    expect(await listFireTimes()).toEqual(listDailyInstants(12));
  });
});

test("an unchanged reminder is not scheduled again", async () => {
  const { scheduler } = await renderReminders(seedRemindedTask, {
    isPermitted: true,
  });
  jest.spyOn(scheduler, "scheduleNotification");
  await setAppState("active");
  expect(scheduler.scheduleNotification).not.toHaveBeenCalled();
});

test("a reminder that the system delivers late is not cancelled", async () => {
  const { listFireTimes } = await renderReminders(seedRemindedTask, {
    isPermitted: true,
  });
  jest.setSystemTime(getInstant(11, 15, 5));
  await setAppState("active");
  expect(await listFireTimes()).toEqual([getInstant(11, 15)]);
});

test("a new runtime corrects a reminder scheduled in the previous time zone", async () => {
  const { scheduler, listFireTimes, restartApp } = await renderReminders(
    seedRemindedTask,
    {
      isPermitted: true,
    },
  );
  const [notification] = await scheduler.listNotifications();
  await scheduler.scheduleNotification({
    ...notification,
    fireAt: getInstant(11, 20),
  });

  await restartApp();

  expect(await listFireTimes()).toEqual([getInstant(11, 15)]);
});

test("only the nearest 64 of 70 reminders are scheduled", async () => {
  async function seedTasks(transaction) {
    for (let dayOffset = 69; dayOffset >= 0; dayOffset -= 1)
      await seedTask({
        dueDate: addDaysToKey(TODAY, dayOffset),
        reminderTime: "15:00",
      })(transaction);
  }
  const { listFireTimes } = await renderReminders(seedTasks, {
    isPermitted: true,
  });
  expect(await listFireTimes()).toEqual(listDailyInstants(11));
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

test("the morning summary names the first appointment and the first task", async () => {
  async function seedDay(transaction) {
    await updateSettings(transaction, { morningSummary: true });
    await seedEvent(transaction);
    await createTask(transaction, "Water the plants");
  }
  const { scheduler } = await renderReminders(seedDay, { isPermitted: true });
  expect((await scheduler.listNotifications())[0]).toMatchObject({
    fireAt: getInstant(12, 8),
    body: "Dentist at 15:00\nFirst task: Water the plants",
  });
});

describe("a running focus timer", () => {
  async function seedTimer(transaction) {
    const task = await seedTask({
      dueDate: TODAY,
      reminderTime: "15:00",
      recurrence: { frequency: "daily", anchorDate: TODAY },
    })(transaction);
    await saveFocusTimer(transaction, {
      taskId: task.id,
      durationMs: 1500000,
      endsAt: getInstant(11, 10),
      pausedAt: null,
      pausedRemainingMs: null,
    });
    return task;
  }

  test("takes one of the 64 slots", async () => {
    const { listFireTimes } = await renderReminders(seedTimer, {
      isPermitted: true,
    });
    expect(await listFireTimes()).toEqual([
      getInstant(11, 10),
      ...listDailyInstants(11).slice(0, 63),
    ]);
  });

  test("has no notification once it is paused", async () => {
    const { listFireTimes, writeItem } = await renderReminders(seedTimer, {
      isPermitted: true,
    });
    await writeItem((transaction, taskId) =>
      saveFocusTimer(transaction, {
        taskId,
        durationMs: 1500000,
        endsAt: null,
        pausedAt: transaction.now,
        pausedRemainingMs: 60000,
      }),
    );
    expect(await listFireTimes()).toEqual(listDailyInstants(11));
  });
});
