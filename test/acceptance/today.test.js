import { screen } from "@testing-library/react-native";
import { createTask } from "../fixtures";
import { advanceTime, renderApp, TODAY } from "../renderApp";
import {
  getCheckboxLabels,
  openTab,
  pressButton,
  pressByRole,
  setEnergyLevel,
} from "../userActions";

async function renderTasks(taskCount) {
  const app = await renderApp({
    async seed(transaction) {
      for (let number = 1; number <= taskCount; number += 1) {
        await createTask(transaction, `task ${number}`, { dueDate: TODAY });
      }
    },
  });
  await openTab("Planner");
  return app;
}

test("acceptance 5: energy level 2 shows two of six tasks", async () => {
  await renderTasks(6);
  await setEnergyLevel(5);
  expect(getCheckboxLabels()).toHaveLength(6);

  await setEnergyLevel(2);

  expect(getCheckboxLabels()).toEqual(["task 1", "task 2"]);
  expect(screen.getByText("Show hidden (4)")).toBeOnTheScreen();
});

test("Show hidden reveals the filtered tasks", async () => {
  await renderTasks(6);

  await pressButton("Show hidden (2)");

  expect(getCheckboxLabels()).toHaveLength(6);
});

test("the energy level persists across a restart", async () => {
  const { restartApp } = await renderTasks(0);
  await setEnergyLevel(1);

  await restartApp();
  await openTab("Planner");

  expect(screen.getByRole("adjustable")).toHaveAccessibilityValue({ now: 1 });
});

test("Undo reopens a task that was marked done", async () => {
  await renderTasks(1);
  await pressByRole("checkbox", "task 1");
  expect(getCheckboxLabels()).toEqual([]);

  await pressButton("Undo");

  expect(getCheckboxLabels()).toEqual(["task 1"]);
});

test("Undo is offered for five seconds", async () => {
  await renderTasks(1);
  await pressByRole("checkbox", "task 1");

  await advanceTime(4900);
  expect(screen.getByText("Undo")).toBeOnTheScreen();
  await advanceTime(200);

  expect(screen.queryByText("Undo")).toBeNull();
});

test("an empty planner says how to add a task", async () => {
  await renderTasks(0);

  expect(screen.getByText("Nothing planned.")).toBeOnTheScreen();
  expect(
    screen.getByText("Add a task here, or just write it in Capture."),
  ).toBeOnTheScreen();
});

test("a new energy level hides the revealed tasks again", async () => {
  await renderTasks(6);
  await pressButton("Show hidden (2)");

  await setEnergyLevel(2);

  expect(getCheckboxLabels()).toHaveLength(2);
});
