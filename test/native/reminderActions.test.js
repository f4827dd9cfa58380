import { act, screen } from "@testing-library/react-native";
import { advanceTime } from "../renderApp";
import { pressButton, pressByRole, typeText } from "../userActions";
import { killApp, launchApp, restartApp } from "./appProcess";
import { device } from "./device";

const DATE_DETECTION_DELAY_MS = 1000;

function deliverAt(day, hour, minute = 0) {
  jest.setSystemTime(new Date(2027, 0, day, hour, minute));
  return device.notifications.deliverDueNotifications();
}

async function pressNotificationButton(notification, title) {
  act(() => device.notifications.pressButton(notification, title));
  await advanceTime();
}

let notification;

beforeEach(async () => {
  device.notifications.canScheduleExactAlarms = true;
  await launchApp();
  await typeText("New note", "Remind me every day at 3pm to take my pills");
  await advanceTime(DATE_DETECTION_DELAY_MS);
  await pressByRole("checkbox", /^Remind me/);
  await pressButton("Save");
  [notification] = deliverAt(11, 15);
});

test("Done completes the task in a running app", async () => {
  await pressNotificationButton(notification, "Done");

  expect(screen.getByText(/^Done: take my pills/i)).toBeOnTheScreen();
});

test("Done completes the task on a cold start", async () => {
  await killApp();
  device.notifications.pressButton(notification, "Done");

  await launchApp();

  expect(screen.getByText(/^Done: take my pills/i)).toBeOnTheScreen();
});

test("a button dismisses its notification", async () => {
  await pressNotificationButton(notification, "Done");

  expect(device.notifications.isDisplayed(notification)).toBe(false);
});

test("Done on yesterday's reminder leaves today's occurrence open", async () => {
  deliverAt(12, 10);

  await pressNotificationButton(notification, "Done");

  expect(deliverAt(12, 15)).toHaveLength(1);
});

test("a snooze from a cold start survives a restart", async () => {
  await killApp();
  device.notifications.pressButton(notification, "In 15 minutes");
  await launchApp();

  await restartApp();

  expect(deliverAt(11, 15, 14)).toEqual([]);
  expect(deliverAt(11, 15, 16)).toHaveLength(1);
});

test("a repeated snooze response applies once", async () => {
  await pressNotificationButton(notification, "In 15 minutes");
  deliverAt(11, 15, 5);

  await pressNotificationButton(notification, "In 15 minutes");

  expect(deliverAt(11, 16)).toHaveLength(1);
});

test("Done cancels a snooze", async () => {
  await pressNotificationButton(notification, "In 15 minutes");

  await pressNotificationButton(notification, "Done");

  expect(deliverAt(11, 16)).toEqual([]);
});
