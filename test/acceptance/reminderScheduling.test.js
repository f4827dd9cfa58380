import { screen } from "@testing-library/react-native";
import { saveFocusTimer } from "../../src/database/focus/focusTimerRepository";
import {
  completeTask,
  deleteItem,
  snoozeTask,
  updateItem,
} from "../../src/database/item/itemRepository";
import { updateSettings } from "../../src/database/settingsRepository";
import { addDaysToKey } from "../../src/domain/dates";
import { createTask } from "../fixtures";
import { setAppState, TODAY } from "../renderApp";
import { pressButton } from "../userActions";

import {
  getInstant,
  renderItem,
  renderReminders,
  seedEvent,
  seedRemindedTask,
  seedTask,
} from "../renderReminders";

const listDailyInstants = (firstDay) =>
  Array.from({ length: 64 }, (_, index) => getInstant(firstDay + index, 15));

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
