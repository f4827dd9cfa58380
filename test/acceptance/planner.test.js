import { screen } from "@testing-library/react-native";
import { createItem } from "../../src/database/item/itemRepository";
import { createNote } from "../../src/database/notes/noteRepository";
import { createTask } from "../fixtures";
import { advanceTime, setAppState, TODAY } from "../renderApp";
import { renderPlanner } from "../renderItems";
import {
  getCheckboxLabels,
  pickDateTime,
  pressButton,
  pressByRole,
  pressMenuItem,
  pressOption,
  runAccessibilityAction,
  submitSheet,
  typeText,
} from "../userActions";

const seedTask = (fields) => (transaction) =>
  createTask(transaction, "bins", fields);

function seedEvent(transaction) {
  const start = new Date(2027, 0, 11, 10, 21).getTime();
  return createItem(transaction, {
    kind: "event",
    title: "dentist",
    start,
    end: start + 3600000,
  });
}

async function seedOverdueTasks(transaction) {
  for (const title of ["bins", "bank", "post"])
    await createTask(transaction, title, { dueDate: "2027-01-02" });
}

const snoozeTask = () =>
  runAccessibilityAction(screen.getByRole("checkbox"), "snooze");

describe("snooze", () => {
  test("moves the task under tomorrow", async () => {
    await renderPlanner(seedTask());

    await snoozeTask();

    expect(screen.getByText("Tomorrow, 12 January")).toBeOnTheScreen();
    expect(screen.getByLabelText("bins, Low · Snoozed")).toBeOnTheScreen();
  });

  test("can be undone", async () => {
    await renderPlanner(seedTask());
    await snoozeTask();

    await pressButton("Undo");

    expect(screen.getByLabelText("bins, Low")).toBeOnTheScreen();
  });

  test("ends at midnight in the open app, without a write", async () => {
    jest.setSystemTime(new Date(2027, 0, 11, 23, 58));
    const { listItems } = await renderPlanner(seedTask());
    await snoozeTask();
    const snoozedRows = await listItems();

    await advanceTime(60000);
    await advanceTime(60000);

    expect(screen.getByLabelText("bins, Low")).toBeOnTheScreen();
    expect(await listItems()).toEqual(snoozedRows);
  });

  test("has ended when a suspended app returns the next day", async () => {
    await renderPlanner(seedTask());
    await snoozeTask();
    await setAppState("background");

    jest.setSystemTime(new Date(2027, 0, 12, 0, 1));
    await setAppState("active");

    expect(screen.getByLabelText("bins, Low")).toBeOnTheScreen();
  });
});

describe("sections", () => {
  test("the next event says how soon it is", async () => {
    await renderPlanner(seedEvent);

    expect(screen.getByText("in 40 min")).toBeOnTheScreen();
  });

  test("Later reveals a task beyond 14 days", async () => {
    await renderPlanner(seedTask({ dueDate: "2027-03-10" }));

    await pressButton("Later (1)");

    expect(screen.getByLabelText("bins, Low · 10 March")).toBeOnTheScreen();
  });

  test("an open section is collapsed on the next day", async () => {
    await renderPlanner(seedTask({ dueDate: "2027-03-01" }));
    await pressButton("Later (1)");

    jest.setSystemTime(new Date(2027, 0, 12, 8));
    await setAppState("active");

    expect(screen.getByRole("button", { name: "Later (1)" })).toBeCollapsed();
  });

  test("Done and past lists the finished tasks, latest first", async () => {
    await renderPlanner(async (transaction) => {
      for (const [completedAt, title] of ["bins", "post"].entries())
        await createTask(transaction, title, { status: "done", completedAt });
    });

    await pressButton("Done and past");

    expect(getCheckboxLabels()).toEqual(["post", "bins"]);
  });

  test("a task can be reopened from Done", async () => {
    await renderPlanner(seedTask({ status: "done", completedAt: 1 }));
    await pressButton("Done and past");

    await pressByRole("checkbox", "bins");

    expect(screen.getByRole("checkbox")).not.toBeChecked();
  });

  test("a hidden task that is due is mentioned", async () => {
    await renderPlanner(seedTask({ dueDate: TODAY, energyCost: "high" }));

    expect(
      screen.getByText("1 hidden task is due today or earlier."),
    ).toBeOnTheScreen();
  });

  test("when every task is hidden, the Planner does not claim to be empty", async () => {
    await renderPlanner(seedTask({ energyCost: "high" }));

    expect(screen.getByText(/Every task takes more energy/)).toBeOnTheScreen();
    expect(screen.queryByText("Nothing planned.")).not.toBeOnTheScreen();
  });

  test("finishing the last task has its own state", async () => {
    await renderPlanner(seedTask());

    await pressByRole("checkbox", "bins");

    expect(screen.getByText("That’s all for today.")).toBeOnTheScreen();
  });
});

describe("rescheduling overdue tasks", () => {
  const listDueDates = async (app) =>
    (await app.listItems()).map((item) => item.dueDate);

  test.each([
    ["All to today", TODAY],
    ["Clear all dates", null],
  ])("%s sets every due date to %s", async (option, expected) => {
    const app = await renderPlanner(seedOverdueTasks);
    await pressButton("Start fresh");

    await submitSheet(option);

    expect(await listDueDates(app)).toEqual([expected, expected, expected]);
  });

  test("is undone in one step", async () => {
    const app = await renderPlanner(seedOverdueTasks);
    await pressButton("Start fresh");
    await submitSheet("Clear all dates");

    await pressButton("Undo");

    expect(await listDueDates(app)).toEqual(Array(3).fill("2027-01-02"));
  });
});

describe("item detail", () => {
  test("edits the title, date and cost", async () => {
    await renderPlanner(seedTask());
    await pressButton("bins, Low");

    await typeText("Title", "recycling");
    await pressButton("Date");
    await pressOption("Tomorrow");
    await pressButton("Energy it takes, Low");
    await pressOption("High");
    await pressButton("Back");

    expect(
      screen.getByLabelText("recycling, High · Tomorrow"),
    ).toBeOnTheScreen();
  });

  test("does not store an end before the start", async () => {
    const { listItems, seeded } = await renderPlanner(seedEvent);
    await pressButton(/^dentist/);

    await pickDateTime("Ends time", new Date(2027, 0, 11, 8));

    expect(
      screen.getByText("The end needs to be after the start."),
    ).toBeOnTheScreen();
    expect(await listItems()).toMatchObject([{ end: seeded.end }]);
  });

  test("moves a task to the top", async () => {
    await renderPlanner(seedOverdueTasks);
    await pressButton(/^post/);

    await pressMenuItem("Move to top");
    await pressButton("Back");

    expect(getCheckboxLabels()).toEqual(["post", "bins", "bank"]);
  });

  test("opens the item's note", async () => {
    await renderPlanner(async (transaction) => {
      const note = await createNote(transaction, { body: "bins go out at 7" });
      await createTask(transaction, "bins", { noteId: note.id });
    });
    await pressButton("bins, Low");

    await pressButton(/bins go out at 7/);

    expect(screen.getByLabelText("Note text")).toHaveDisplayValue(
      "bins go out at 7",
    );
  });

  test("Undo restores a deleted task", async () => {
    await renderPlanner(seedTask());
    await pressButton("bins, Low");
    await pressMenuItem("Delete");
    expect(getCheckboxLabels()).toEqual([]);

    await pressButton("Undo");

    expect(getCheckboxLabels()).toEqual(["bins"]);
  });
});
