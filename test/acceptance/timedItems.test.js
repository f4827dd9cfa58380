import { screen } from "@testing-library/react-native";
import { createNote } from "../../src/database/notes/noteRepository";
import { createTask } from "../fixtures";
import { advanceTime, renderApp, TODAY } from "../renderApp";
import { renderItems, renderPlanner } from "../renderItems";
import {
  getCheckboxLabels,
  openTab,
  pressButton,
  pressByRole,
  pressOption,
  submitSheet,
  typeText,
} from "../userActions";

const TIMED_TEXT = "call the vet tomorrow at 3pm";
const TWO_TIMES_TEXT = "meds 8am and 8pm every day";
const TWO_TASKS = ["08:00", "20:00"].map((dueTime) => ({
  title: "Meds",
  dueTime,
  recurrence: expect.stringContaining("daily"),
}));

const seedNote = (body) => (transaction) => createNote(transaction, { body });

async function openAddTask(text) {
  const app = await renderPlanner();
  await pressButton("Add a task");
  await typeText("New task", text);
  return app;
}

async function openMakeTask(body) {
  const app = await renderItems(seedNote(body));
  await pressButton(new RegExp(body));
  await pressButton("Make task");
  return app;
}

async function openSuggestions(body) {
  const app = await renderPlanner(seedNote(body));
  await pressButton("1 note looks like a to-do");
  return app;
}

async function saveFromAddTask() {
  const app = await openAddTask(TIMED_TEXT);
  await submitSheet("Add task");
  return app;
}

async function saveFromSuggestion() {
  const app = await openSuggestions(TIMED_TEXT);
  await pressButton("Add: Call the vet");
  return app;
}

async function saveFromMakeTask() {
  const app = await openMakeTask(TIMED_TEXT);
  await submitSheet("Save");
  await pressButton("Back");
  return app;
}

describe.each([
  ["Add a task", saveFromAddTask],
  ["a suggestion", saveFromSuggestion],
  ["Make task", saveFromMakeTask],
])("the first timed task, from %s", (_source, saveTask) => {
  test("has no reminder before the question is answered", async () => {
    const { listItems } = await saveTask();

    expect(await listItems()).toMatchObject([
      { dueTime: "15:00", reminderTime: null },
    ]);
  });

  test("has a reminder after Yes", async () => {
    const { listItems } = await saveTask();

    await pressButton("Yes, always");

    expect(await listItems()).toMatchObject([{ reminderTime: "15:00" }]);
  });
});

describe("a time without a reminder", () => {
  test("is shown in Capture's offer", async () => {
    await renderApp();

    await typeText("New note", TIMED_TEXT);
    await advanceTime(200);

    expect(
      screen.getByRole("checkbox", { name: "Also a task for tomorrow, 15:00" }),
    ).toBeOnTheScreen();
  });

  test("is shown in a suggestion", async () => {
    await openSuggestions(TIMED_TEXT);

    expect(screen.getByText("Tomorrow · 15:00 · Medium")).toBeOnTheScreen();
  });

  test("can be removed in Add a task", async () => {
    const { listItems } = await openAddTask(TIMED_TEXT);

    await pressButton("At 15:00");
    await submitSheet("Add task");

    expect(await listItems()).toMatchObject([{ dueTime: null }]);
  });

  test("is dropped with the date in Make task", async () => {
    const { listItems } = await openMakeTask(TIMED_TEXT);

    await pressOption("No date");
    await submitSheet("Save");

    expect(await listItems()).toMatchObject([{ dueDate: null, dueTime: null }]);
  });
});

describe("a repeat with two times", () => {
  test("becomes two tasks in Add a task", async () => {
    const { listItems } = await openAddTask(TWO_TIMES_TEXT);

    await submitSheet("Add 2 tasks");

    expect(await listItems()).toMatchObject(TWO_TASKS);
  });

  test("lists each time in Make task", async () => {
    await openMakeTask(TWO_TIMES_TEXT);

    expect(getCheckboxLabels()).toEqual(["Meds at 8:00", "Meds at 20:00"]);
  });

  test("becomes two tasks in Make task", async () => {
    const { listItems } = await openMakeTask(TWO_TIMES_TEXT);

    await submitSheet("Save 2 tasks");

    expect(await listItems()).toMatchObject(TWO_TASKS);
  });
});

test("a daily task finished at 00:30 is confirmed for the previous day", async () => {
  await renderItems((transaction) =>
    createTask(transaction, "pills", {
      dueDate: TODAY,
      recurrence: { frequency: "daily", anchorDate: TODAY },
    }),
  );
  jest.setSystemTime(new Date(2027, 0, 12, 0, 29));
  await advanceTime(60000);
  await openTab("Planner");

  await pressByRole("checkbox", /pills/);

  expect(screen.getByText("Done for Monday: pills")).toBeOnTheScreen();
});
