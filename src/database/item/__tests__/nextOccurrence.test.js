import { createTestDatabase } from "../../../../test/createTestDatabase";
import { createTask } from "../../../../test/fixtures";
import { listUnfinishedTasks } from "../../planner/plannerRepository";
import {
  completeTask,
  deleteItem,
  reopenTask,
  restoreSkippedTask,
  restoreTaskSchedule,
  skipOccurrence,
  updateItem,
} from "../itemRepository";

const TODAY = "2027-01-11";
const DAILY = { frequency: "daily", anchorDate: TODAY };
const WEEKLY = { frequency: "weekly", anchorDate: TODAY };

let database;

const write = (operation, ...parameters) =>
  database.write((transaction) => operation(transaction, ...parameters));
const listOpenTasks = () => write(listUnfinishedTasks);

async function createDoneTask(recurrence) {
  const task = await write(createTask, "pills", { dueDate: TODAY, recurrence });
  return write(completeTask, task.id);
}

async function deleteOpenTask() {
  await write(deleteItem, (await listOpenTasks())[0].id);
}

beforeEach(async () => {
  database = await createTestDatabase({
    getNow: () => new Date(2027, 0, 11, 12).getTime(),
  });
});

describe("a recurrence change on a done task", () => {
  test.each([
    ["starts a series", null],
    ["reschedules the next occurrence", DAILY],
  ])("%s", async (_name, recurrence) => {
    const task = await createDoneTask(recurrence);

    await write(updateItem, task.id, { recurrence: WEEKLY });

    expect(await listOpenTasks()).toMatchObject([
      { dueDate: "2027-01-18", recurrence: WEEKLY },
    ]);
  });

  test("restarts a deleted series", async () => {
    const task = await createDoneTask(DAILY);
    await deleteOpenTask();

    await write(updateItem, task.id, { recurrence: WEEKLY });

    expect(await listOpenTasks()).toMatchObject([{ dueDate: "2027-01-18" }]);
  });

  test("to null ends the series", async () => {
    const task = await createDoneTask(DAILY);

    await write(updateItem, task.id, { recurrence: null });

    expect(await listOpenTasks()).toEqual([]);
  });

  test("to null keeps an edited occurrence as a single task", async () => {
    const task = await createDoneTask(DAILY);
    await write(updateItem, (await listOpenTasks())[0].id, { title: "iron" });

    await write(updateItem, task.id, { recurrence: null });

    expect(await listOpenTasks()).toMatchObject([
      { title: "iron", recurrence: null },
    ]);
  });
});

describe("the last done task of a deleted series", () => {
  test("reopens as a single task", async () => {
    const task = await createDoneTask(DAILY);
    await deleteOpenTask();

    await write(reopenTask, task.id);

    expect(await listOpenTasks()).toMatchObject([{ recurrence: null }]);
  });

  test("adds no occurrence when its reopening is undone", async () => {
    const task = await createDoneTask(DAILY);
    await deleteOpenTask();
    await write(reopenTask, task.id);

    await write(restoreTaskSchedule, task);

    expect(await listOpenTasks()).toEqual([]);
  });
});

describe("skipping", () => {
  const FIELDS = {
    dueDate: TODAY,
    recurrence: DAILY,
    subtasks: [{ id: "water", title: "get water", isDone: true }],
  };

  test("resets the subtasks", async () => {
    const task = await write(createTask, "pills", FIELDS);

    await write(skipOccurrence, task.id);

    expect(await listOpenTasks()).toMatchObject([
      { dueDate: "2027-01-12", subtasks: [{ isDone: false }] },
    ]);
  });

  test("is undone with its subtasks", async () => {
    const task = await write(createTask, "pills", FIELDS);
    await write(skipOccurrence, task.id);

    await write(restoreSkippedTask, task);

    expect(await listOpenTasks()).toMatchObject([FIELDS]);
  });
});
