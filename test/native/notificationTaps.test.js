import { act, screen } from "@testing-library/react-native";
import { createTask } from "../fixtures";
import { advanceTime, TODAY } from "../renderApp";
import { openTab, pressButton, pressByRole } from "../userActions";
import { killApp, launchApp, seedDatabase } from "./appProcess";
import { device } from "./device";

/** Delivers the notifications due at `date`, and taps the last one on a cold start. */
async function tapLastNotification(date) {
  await killApp();
  jest.setSystemTime(date);
  const notification = device.notifications.deliverDueNotifications().at(-1);
  act(() => device.notifications.tapNotification(notification));
  await launchApp();
  await advanceTime();
}

const getHeading = (name) => screen.getByRole("heading", { name });

beforeEach(() => {
  device.notifications.canScheduleExactAlarms = true;
});

test("the timer's notification opens its task in Just one thing", async () => {
  await seedDatabase(async (transaction) => {
    for (const title of ["bins", "post"]) await createTask(transaction, title);
  });
  await launchApp();
  await openTab("Planner");
  await pressButton("Just one thing");
  await pressButton("Not this one");
  await pressButton("Start a 10 minute timer");

  await tapLastNotification(new Date(2027, 0, 11, 10));

  expect(getHeading("post")).toBeOnTheScreen();
  expect(screen.getByText("Time’s up")).toBeOnTheScreen();
});

test("the morning summary opens Planner", async () => {
  await seedDatabase((transaction) => createTask(transaction, "bins"));
  await launchApp();
  await pressButton("Settings");
  await pressByRole("switch", /^Morning summary/);

  await tapLastNotification(new Date(2027, 0, 12, 9, 30));

  expect(getHeading("Planner")).toBeOnTheScreen();
});

test("the renewal notice opens Planner", async () => {
  await seedDatabase((transaction) =>
    createTask(transaction, "pills", {
      dueDate: TODAY,
      reminderTime: "15:00",
      recurrence: { frequency: "daily", anchorDate: TODAY },
    }),
  );
  await launchApp();
  // The switch requests the notification permission.
  await pressButton("Settings");
  await pressByRole("switch", /^Always remind me/);

  await tapLastNotification(new Date(2027, 3, 1));

  expect(getHeading("Planner")).toBeOnTheScreen();
});
