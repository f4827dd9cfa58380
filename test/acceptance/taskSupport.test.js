import { fireEvent, screen } from "@testing-library/react-native";
import { createNote } from "../../src/database/noteRepository";
import { createTask, listRows } from "../fixtures";
import { renderApp, TODAY } from "../renderApp";
import {
  getCheckboxLabels,
  openNote,
  openTab,
  pressButton,
  pressByRole,
  pressOption,
  searchLibrary,
  submitSheet,
  typeText,
} from "../userActions";

const SUBTASKS = [
  { id: "first", title: "find the number", isDone: false },
  { id: "second", title: "call them", isDone: false },
];

async function renderItems(seed) {
  const { database } = await renderApp({ seed });
  return {
    listItems: () => listRows(database, "items"),
    listNotes: () => listRows(database, "notes"),
  };
}

async function renderPlanner(seed) {
  const app = await renderItems(seed);
  await openTab("Planner");
  return app;
}

const seedTask = (fields) => (transaction) =>
  createTask(transaction, "haircut", fields);
const seedNote = (body) => (transaction) => createNote(transaction, { body });

describe("subtasks", () => {
  test("a row shows the progress of its steps", async () => {
    await renderPlanner(seedTask({ subtasks: SUBTASKS }));
    await pressButton(/^haircut/);

    await typeText("Add a small step", "pay");
    fireEvent(screen.getByLabelText("Add a small step"), "submitEditing");
    await pressByRole("checkbox", "find the number");
    await pressButton("Back");

    expect(screen.getByText("Low · 1 of 3 steps")).toBeOnTheScreen();
  });

  test("Undo puts a removed step back in its position", async () => {
    await renderPlanner(seedTask({ subtasks: SUBTASKS }));
    await pressButton(/^haircut/);
    await pressButton("Remove step find the number");

    await pressButton("Undo");

    expect(getCheckboxLabels()).toEqual(["find the number", "call them"]);
  });

  test("search finds a task by a step, and shows that step", async () => {
    await renderItems(seedTask({ subtasks: SUBTASKS }));

    await searchLibrary("numb");

    expect(screen.getByTestId("search-match")).toHaveTextContent("number");
  });

  async function splitNote(optionName) {
    const app = await renderItems(
      seedNote("Jobs\n- wash the car\n- fix the gate"),
    );
    await openNote("Jobs");
    await pressButton("Make task");
    await pressOption(optionName);
    return app;
  }

  test("a note's lines become one task with steps", async () => {
    const { listItems } = await splitNote("With steps");

    await submitSheet("Save");

    const [task] = await listItems();
    expect(JSON.parse(task.subtasks)).toMatchObject([
      { title: "wash the car" },
      { title: "fix the gate" },
    ]);
  });

  test("the ticked lines become several tasks", async () => {
    const { listItems } = await splitNote("Several");

    await pressByRole("checkbox", "Jobs");
    await submitSheet("Save 2 tasks");

    expect(await listItems()).toMatchObject([
      { title: "wash the car" },
      { title: "fix the gate" },
    ]);
  });
});

describe("the focus screen", () => {
  async function openFocus() {
    const app = await renderPlanner(async (transaction) => {
      await createTask(transaction, "tax", { energyCost: "high" });
      for (const title of ["bins", "post"])
        await createTask(transaction, title);
    });
    await pressButton("Just one thing");
    return app;
  }

  test("shows only the first task that the energy rule allows", async () => {
    await openFocus();

    expect(screen.getAllByText(/^(tax|bins|post)$/)).toEqual([
      screen.getByRole("heading", { name: "bins" }),
    ]);
  });

  test.each([
    ["Done", "done"],
    ["Not this one", "open"],
    ["Tomorrow", "snoozed"],
  ])(
    "%s leaves the task %s and shows the next",
    async (buttonName, expectedStatus) => {
      const { listItems } = await openFocus();

      await pressButton(buttonName);

      expect((await listItems())[1].status).toBe(expectedStatus);
      expect(screen.getByRole("heading", { name: "post" })).toBeOnTheScreen();
    },
  );
});

describe("recurrence", () => {
  const WEEKLY = {
    dueDate: "2026-12-14",
    recurrence: { frequency: "weekly", anchorDate: "2026-12-14" },
  };

  test("a task can be set to repeat", async () => {
    await renderPlanner(seedTask({ dueDate: TODAY }));
    await pressButton(/^haircut/);
    await pressButton("Repeat");

    await pressOption("Every Monday");
    await pressButton("Back");

    expect(screen.getByText("Low · Every Monday")).toBeOnTheScreen();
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
});
