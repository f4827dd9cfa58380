import { screen } from "@testing-library/react-native";
import { createTask } from "../fixtures";
import { TODAY } from "../renderApp";
import { renderPlanner } from "../renderItems";
import {
  pressButton,
  pressByRole,
  pressMenuItem,
  pressOption,
} from "../userActions";

const seedTask = (fields) => (transaction) =>
  createTask(transaction, "haircut", fields);
const WEEKLY = {
  dueDate: "2026-12-14",
  recurrence: { frequency: "weekly", anchorDate: "2026-12-14" },
};

test("a task can be set to repeat", async () => {
  await renderPlanner(seedTask({ dueDate: TODAY }));
  await pressButton(/^haircut/);
  await pressButton("Repeat");

  await pressButton("Save");
  await pressButton("Back");

  expect(screen.getByText("Every Monday")).toBeOnTheScreen();
});

test("completing it after four missed weeks makes one next occurrence", async () => {
  const { listItems } = await renderPlanner(seedTask(WEEKLY));

  await pressByRole("checkbox", "haircut");

  expect(await listItems()).toMatchObject([
    { status: "done" },
    { status: "open", dueDate: "2027-01-18" },
  ]);
});

test("Undo removes the next occurrence", async () => {
  const { listItems } = await renderPlanner(seedTask(WEEKLY));
  await pressByRole("checkbox", "haircut");

  await pressButton("Undo");

  expect(await listItems()).toMatchObject([
    { status: "open", dueDate: WEEKLY.dueDate },
  ]);
});

test("Skip moves it to its next day without completing it", async () => {
  const { listItems } = await renderPlanner(seedTask(WEEKLY));
  await pressButton(/^haircut/);

  await pressMenuItem(/^Skip this one/);

  expect(await listItems()).toMatchObject([
    { status: "open", dueDate: "2027-01-18" },
  ]);
});

test("a date that moves the series says so", async () => {
  await renderPlanner(seedTask(WEEKLY));
  await pressButton(/^haircut/);

  await pressButton(/^Date/);
  await pressOption("Tomorrow");

  expect(screen.getByText("Now repeats every Tuesday")).toBeOnTheScreen();
});

test("Undo returns a moved series to its day", async () => {
  const { listItems } = await renderPlanner(seedTask(WEEKLY));
  await pressButton(/^haircut/);
  await pressButton(/^Date/);
  await pressOption("Tomorrow");

  await pressButton("Undo");

  expect(await listItems()).toMatchObject([
    { dueDate: WEEKLY.dueDate, recurrence: JSON.stringify(WEEKLY.recurrence) },
  ]);
});

test("Repeat on February's task of a series on the 31st shows the 31st", async () => {
  const recurrence = { frequency: "monthly", anchorDate: "2026-01-31" };
  await renderPlanner(seedTask({ dueDate: "2026-02-28", recurrence }));
  await pressButton(/^haircut/);

  await pressButton(/^Repeat/);

  expect(screen.getByRole("radio", { name: "On the 31st" })).toBeChecked();
});

test("a task can repeat on two weekdays of every other week", async () => {
  await renderPlanner(seedTask({ dueDate: TODAY }));
  await pressButton(/^haircut/);
  await pressButton(/^Repeat/);

  await pressButton("Less often");
  await pressByRole("checkbox", "Thursday");

  expect(
    screen.getByText(/^Next: 11 January · 14 January · 25 January/),
  ).toBeOnTheScreen();
});
