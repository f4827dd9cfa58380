import { screen } from "@testing-library/react-native";
import { createTask } from "../fixtures";
import { renderPlanner } from "../renderItems";
import { pressButton, setEnergyLevel } from "../userActions";

async function openFocus() {
  const app = await renderPlanner(async (transaction) => {
    await createTask(transaction, "tax", { energyCost: "high" });
    for (const title of ["bins", "post"]) await createTask(transaction, title);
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

const getHeading = (name) => screen.getByRole("heading", { name });

async function openFocusWithTasks(taskCount, energyLevel) {
  await renderPlanner(async (transaction) => {
    for (let number = 1; number <= taskCount; number += 1)
      await createTask(transaction, `task ${number}`);
  });
  await setEnergyLevel(energyLevel);
  await pressButton("Just one thing");
}

describe("subtasks", () => {
  beforeEach(async () => {
    const subtasks = ["find number", "call"].map((title, index) => ({
      id: `subtask-${index}`,
      title,
      isDone: false,
    }));
    await renderPlanner((transaction) =>
      createTask(transaction, "haircut", { subtasks }),
    );
    await pressButton("Just one thing");
  });

  test("only the first unfinished one is shown", () => {
    expect(getHeading("find number")).toBeOnTheScreen();
    expect(screen.queryByText("call")).toBeNull();
  });

  test("Step done shows the next", async () => {
    await pressButton("Step done");

    expect(screen.getByText("haircut · step 2 of 2")).toBeOnTheScreen();
  });

  test("the confirmation names the completed one", async () => {
    await pressButton("Step done");

    expect(screen.getByText("Done: find number")).toBeOnTheScreen();
  });

  test("Undo returns to the previous one", async () => {
    await pressButton("Step done");

    await pressButton("Undo");

    expect(getHeading("find number")).toBeOnTheScreen();
  });

  test("the task is shown after the last", async () => {
    await pressButton("Step done");
    await pressButton("Step done");

    expect(getHeading("haircut")).toBeOnTheScreen();
  });
});

describe("stopping", () => {
  test("stops at the energy level's task count", async () => {
    await openFocusWithTasks(3, 1);

    await pressButton("Done");

    expect(getHeading("That’s enough for today.")).toBeOnTheScreen();
  });

  test("One more shows one task, and then stops again", async () => {
    await openFocusWithTasks(3, 1);
    await pressButton("Done");

    await pressButton("One more");
    expect(getHeading("task 2")).toBeOnTheScreen();
    await pressButton("Done");

    expect(getHeading("That’s enough for today.")).toBeOnTheScreen();
  });

  test("skipping every task shows “None of those, then.”", async () => {
    await openFocusWithTasks(1, 5);

    await pressButton("Not this one");

    expect(getHeading("None of those, then.")).toBeOnTheScreen();
  });

  test("finishing five tasks after one skip shows “That’s enough for now.”", async () => {
    await openFocusWithTasks(6, 5);
    await pressButton("Not this one");

    for (let count = 0; count < 5; count += 1) await pressButton("Done");

    expect(getHeading("That’s enough for now.")).toBeOnTheScreen();
  });
});

describe("Start on a task's page", () => {
  beforeEach(async () => {
    await renderPlanner(async (transaction) => {
      for (const title of ["bins", "post"])
        await createTask(transaction, title);
    });
    await pressButton(/^post/);
    await pressButton("Start");
  });

  test("shows that task", () => {
    expect(getHeading("post")).toBeOnTheScreen();
  });

  test("Tomorrow then shows the first task", async () => {
    await pressButton("Tomorrow");

    expect(getHeading("bins")).toBeOnTheScreen();
  });
});

test("Start on a task's page opens that task", async () => {
  await renderPlanner(async (transaction) => {
    for (const title of ["bins", "post"]) await createTask(transaction, title);
  });
  await pressButton(/^post/);

  await pressButton("Start");

  expect(getHeading("Just one thing")).toBeOnTheScreen();
  expect(getHeading("post")).toBeOnTheScreen();
});

test("the default cost is not shown above the title", async () => {
  await openFocus();

  expect(screen.queryByText("Low")).not.toBeOnTheScreen();
});
