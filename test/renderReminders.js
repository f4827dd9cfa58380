import { act } from "@testing-library/react-native";
import { createFakeNotificationScheduler } from "../dev/fakeNotificationScheduler";
import { createItem } from "../src/database/item/itemRepository";
import { createTask } from "./fixtures";
import { advanceTime, renderApp, setAppState, TODAY } from "./renderApp";

export const getInstant = (day, hour, minute = 0) =>
  new Date(2027, 0, day, hour, minute).getTime();
export const seedTask = (fields) => (transaction) =>
  createTask(transaction, "Call the dentist", fields);
export const seedRemindedTask = seedTask({
  dueDate: TODAY,
  reminderTime: "15:00",
});
export const seedEvent = (transaction) =>
  createItem(transaction, {
    kind: "event",
    title: "Dentist",
    start: getInstant(12, 15),
    end: getInstant(12, 16),
  });

export async function renderReminders(seed, { isPermitted = false } = {}) {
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

export async function renderItem(seed, options) {
  const app = await renderReminders(seed, options);
  act(() => app.scheduler.emitTap(app.seeded.id));
  await advanceTime();
  return app;
}
