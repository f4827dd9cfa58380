import { act, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { useFlagStore } from "../../src/stores/flagStore";
import { advanceTime, setAppState } from "../renderApp";
import { pressButton, pressByRole, typeText } from "../userActions";
import { killApp, launchApp, remountApp, restartApp } from "./appProcess";
import { device } from "./device";
import { describeOnAndroid } from "./platformTests";

const REMINDER_TIME = new Date(2027, 0, 11, 15);
const DATE_DETECTION_DELAY_MS = 1000;
const queryItemScreen = () =>
  screen.queryByRole("button", { name: /^Time and reminder,/ });

async function launchAndAcceptReminder() {
  await launchApp();
  await typeText("New note", "Remind me today at 3pm to call the dentist");
  await advanceTime(DATE_DETECTION_DELAY_MS);
  await pressByRole("checkbox", /^Remind me/);
}

async function launchAndSaveReminder() {
  await launchAndAcceptReminder();
  await pressButton("Save");
}

function deliverAtReminderTime() {
  jest.setSystemTime(REMINDER_TIME);
  return device.notifications.deliverDueNotifications();
}

beforeEach(() => useFlagStore.setState(useFlagStore.getInitialState()));

describe("with exact alarms", () => {
  beforeEach(async () => {
    device.notifications.canScheduleExactAlarms = true;
    await launchAndSaveReminder();
  });

  test("a reminder is not delivered early", () => {
    jest.setSystemTime(REMINDER_TIME.getTime() - 1);

    expect(device.notifications.deliverDueNotifications()).toEqual([]);
  });

  test("a reminder is delivered once after a restart", async () => {
    await restartApp();

    expect(deliverAtReminderTime()).toMatchObject([
      {
        request: {
          content: { title: expect.stringMatching(/call the dentist/i) },
        },
      },
    ]);
  });

  test("a delivered reminder is not scheduled again", async () => {
    deliverAtReminderTime();

    await restartApp();

    expect(
      await device.notifications.getAllScheduledNotificationsAsync(),
    ).toEqual([]);
  });

  test("a launch restores the alarms that a force stop cancelled", async () => {
    await killApp();
    device.notifications.cancelAlarms();

    await launchApp();

    expect(deliverAtReminderTime()).toHaveLength(1);
  });

  test("a tap opens the task in a running app", async () => {
    const [notification] = deliverAtReminderTime();

    act(() => device.notifications.tapNotification(notification));
    await advanceTime();

    expect(queryItemScreen()).toBeOnTheScreen();
  });

  test("a tap opens the task on a cold start", async () => {
    await killApp();
    device.notifications.tapNotification(deliverAtReminderTime()[0]);

    await launchApp();

    expect(queryItemScreen()).toBeOnTheScreen();
  });

  test("a recreated activity does not repeat a tap", async () => {
    const [notification] = deliverAtReminderTime();
    act(() => device.notifications.tapNotification(notification));

    await remountApp();

    expect(queryItemScreen()).not.toBeOnTheScreen();
  });
});

test("only Android offers the exact-alarm setting", async () => {
  await launchAndAcceptReminder();

  expect(screen.queryAllByText(/up to an hour late/)).toHaveLength(
    Platform.OS === "android" ? 1 : 0,
  );
});

describeOnAndroid("without exact alarms", () => {
  test("the offer opens the app's own page of the setting", async () => {
    await launchAndAcceptReminder();

    await pressButton("Open settings");

    expect(device.intentLauncher.startActivityAsync).toHaveBeenCalledWith(
      "android.settings.REQUEST_SCHEDULE_EXACT_ALARM",
      { data: "package:app.lowtide.notes" },
    );
  });

  test("the offer is hidden once the setting has been opened", async () => {
    await launchAndAcceptReminder();

    await pressButton("Open settings");

    expect(screen.queryByText(/up to an hour late/)).not.toBeOnTheScreen();
  });

  test("an existing reminder becomes exact on return from the setting", async () => {
    await launchAndSaveReminder();

    await setAppState("background");
    device.notifications.canScheduleExactAlarms = true;
    await setAppState("active");

    expect(deliverAtReminderTime()).toHaveLength(1);
  });
});
