import { screen } from "@testing-library/react-native";
import { createNote } from "../../src/database/notes/noteRepository";
import { createTask } from "../fixtures";
import { advanceTime, renderApp } from "../renderApp";
import { renderPlanner } from "../renderItems";
import {
  getCheckboxLabels,
  openTab,
  pressButton,
  pressOption,
  setEnergyLevel,
  submitSheet,
  typeText,
} from "../userActions";

const renderNote = (body) =>
  renderPlanner((transaction) => createNote(transaction, { body }));

async function renderExpandedSuggestions() {
  await renderNote("Buy stamps\nCall Mum");
  await pressButton("1 note looks like a to-do");
}

async function typeNewTask(text) {
  await pressButton("Add a task");
  await typeText("New task", text);
}

describe("suggestions", () => {
  test("start collapsed", async () => {
    await renderNote("Buy stamps");

    expect(
      await screen.findByText("1 note looks like a to-do"),
    ).toBeOnTheScreen();
    expect(screen.queryByText("Buy stamps")).not.toBeOnTheScreen();
  });

  test("Add puts one to-do in Today", async () => {
    await renderExpandedSuggestions();

    await pressButton("Add: Buy stamps");

    expect(getCheckboxLabels()).toEqual(["Buy stamps"]);
  });

  test("Undo reverses Add all", async () => {
    await renderExpandedSuggestions();
    await pressButton("Add all 2");
    expect(getCheckboxLabels()).toEqual(["Buy stamps", "Call Mum"]);

    await pressButton("Undo");

    expect(getCheckboxLabels()).toEqual([]);
    expect(screen.getByText("Add all 2")).toBeOnTheScreen();
  });

  test("Undo reverses a dismissal", async () => {
    await renderExpandedSuggestions();
    await pressButton("Dismiss: Call Mum");
    expect(screen.queryByText("Call Mum")).not.toBeOnTheScreen();

    await pressButton("Undo");

    expect(screen.getByText("Call Mum")).toBeOnTheScreen();
  });

  test("the confirmation says when the energy rule hides the task", async () => {
    await renderExpandedSuggestions();
    await setEnergyLevel(1);

    await pressButton("Add: Call Mum");

    expect(screen.getByText(/It’s under Show hidden/)).toBeOnTheScreen();
  });
});

describe("Add a task", () => {
  test("reads a date, from the empty state", async () => {
    const { listItems } = await renderPlanner();
    await typeNewTask("buy stamps tomorrow");

    await submitSheet("Add task");

    expect(await listItems()).toMatchObject([{ dueDate: "2027-01-12" }]);
  });

  test("drops the reminder with the date", async () => {
    const { listItems } = await renderPlanner();
    await typeNewTask("call Mum tomorrow at 3pm");

    await pressOption("No date");
    await submitSheet("Add task");

    expect(await listItems()).toMatchObject([
      { dueDate: null, reminderTime: null },
    ]);
  });

  test("says when the same task is open", async () => {
    await renderPlanner((transaction) => createTask(transaction, "Buy stamps"));

    await typeNewTask("buy the stamps!");

    expect(
      screen.getByText("“Buy stamps” is already in your planner."),
    ).toBeOnTheScreen();
  });

  test("offers the cost that was chosen for a similar task", async () => {
    await renderPlanner();
    await typeNewTask("call Mum");
    await pressOption("Low");
    await submitSheet("Add task");

    await typeNewTask("call Mum back");

    expect(screen.getByRole("radio", { name: "Low" })).toBeChecked();
  });

  test("refuses text that is too long for a title", async () => {
    await renderPlanner();

    await typeNewTask("word ".repeat(60));

    expect(screen.getByRole("button", { name: "Add task" })).toBeDisabled();
  });

  test.each([
    ["Close", "buy stamps"],
    ["Add task", ""],
  ])("after %s, it opens with the text %j", async (buttonName, expected) => {
    await renderPlanner();
    await typeNewTask("buy stamps");
    await submitSheet(buttonName);

    await pressButton("Add a task");

    expect(screen.getByLabelText("New task")).toHaveDisplayValue(expected);
  });

  test("keeps its text after a restart", async () => {
    const { restartApp } = await renderApp();
    await openTab("Planner");
    await typeNewTask("buy stamps");

    await restartApp();
    await openTab("Planner");
    await pressButton("Add a task");

    expect(screen.getByLabelText("New task")).toHaveDisplayValue("buy stamps");
  });

  test("counts “tomorrow” from when it was typed, also after midnight", async () => {
    jest.setSystemTime(new Date(2027, 0, 11, 23, 59));
    const { listItems } = await renderPlanner();
    await typeNewTask("ring the GP tomorrow at 8:30am");

    await advanceTime(120000);
    await submitSheet("Add task");

    expect(await listItems()).toMatchObject([{ dueDate: "2027-01-12" }]);
  });
});
