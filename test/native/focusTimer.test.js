import { screen } from "@testing-library/react-native";
import { updateItem } from "../../src/database/item/itemRepository";
import { listUnfinishedTasks } from "../../src/database/planner/plannerRepository";
import { MINUTE_MS } from "../../src/domain/dates";
import { createTask } from "../fixtures";
import { advanceTime } from "../renderApp";
import { openTab, pressButton } from "../userActions";
import { killApp, launchApp, restartApp, seedDatabase } from "./appProcess";
import { device } from "./device";

async function openFocus() {
  await openTab("Planner");
  await pressButton(/^Just one thing/);
}

async function advanceClock(minutes) {
  jest.setSystemTime(Date.now() + minutes * MINUTE_MS);
  await advanceTime(1000);
}

beforeEach(async () => {
  await seedDatabase(async (transaction) => {
    for (const title of ["bins", "post"]) await createTask(transaction, title);
  });
  await launchApp();
  await openFocus();
  await pressButton("Not this one");
  await pressButton("Start a 10 minute timer");
});

test("the timer and its task survive a restart", async () => {
  await advanceClock(4);

  await restartApp();
  await openFocus();

  expect(screen.getByRole("heading", { name: "post" })).toBeOnTheScreen();
  expect(screen.getByLabelText("6 min, left of 10")).toBeOnTheScreen();
});

test("paused time is not counted", async () => {
  await pressButton("Pause");
  await advanceClock(30);

  await pressButton("Resume");

  expect(screen.getByLabelText("10 min, left of 10")).toBeOnTheScreen();
});

test("a timer that was paused a day ago no longer selects its task", async () => {
  await pressButton("Pause");
  await advanceClock(24 * 60);

  await restartApp();
  await openFocus();

  expect(screen.getByRole("heading", { name: "bins" })).toBeOnTheScreen();
});

test("five minutes can be added", async () => {
  await pressButton("Add 5 minutes");

  expect(screen.getByLabelText("15 min, left of 15")).toBeOnTheScreen();
});

test("the screen stays on until the timer ends", async () => {
  expect(device.keepAwake.activeTags).toContain("focusTimer");

  await advanceClock(10);

  expect(screen.getByText("Time’s up")).toBeOnTheScreen();
  expect(device.keepAwake.activeTags).not.toContain("focusTimer");
});

test("Not this one removes the timer", async () => {
  await pressButton("Not this one");

  await pressButton("Look again");

  expect(screen.getByRole("heading", { name: "bins" })).toBeOnTheScreen();
});

test("one notification is delivered at the end", () => {
  jest.setSystemTime(Date.now() + 75 * MINUTE_MS);

  expect(device.notifications.deliverDueNotifications()).toHaveLength(1);
});

test("no notification is delivered while paused", async () => {
  await pressButton("Pause");

  jest.setSystemTime(Date.now() + 75 * MINUTE_MS);

  expect(device.notifications.deliverDueNotifications()).toEqual([]);
});

describe("in Planner", () => {
  const getButton = (name) => screen.getByRole("button", { name });

  test("Just one thing shows the remaining time", async () => {
    await pressButton("Back");

    await advanceClock(4);

    expect(getButton("Just one thing, 6 min left")).toBeOnTheScreen();
  });

  test("Just one thing shows that the timer is paused", async () => {
    await pressButton("Pause");

    await pressButton("Back");

    expect(getButton("Just one thing, Timer paused")).toBeOnTheScreen();
  });

  test("Just one thing shows that the timer has ended", async () => {
    await pressButton("Back");

    await advanceClock(10);

    expect(getButton("Just one thing, Time’s up")).toBeOnTheScreen();
  });

  test("an expired timer is not shown", async () => {
    await advanceClock(2 * 60);

    await restartApp();
    await openTab("Planner");

    expect(getButton("Just one thing")).toBeOnTheScreen();
  });

  test("the timer is shown when Today lists no task", async () => {
    await killApp();
    await seedDatabase(async (transaction) => {
      for (const { id } of await listUnfinishedTasks(transaction))
        await updateItem(transaction, id, { energyCost: "high" });
    });

    await launchApp();
    await openTab("Planner");

    expect(getButton("Just one thing, 10 min left")).toBeOnTheScreen();
  });
});
