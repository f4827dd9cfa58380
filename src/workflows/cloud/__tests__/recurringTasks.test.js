import { createFakeCloud } from "../../../../dev/fakeSyncStore";
import {
  createTestDevice,
  syncInOrder,
} from "../../../../test/createTestDevice";
import { createTask, DAY_MS } from "../../../../test/fixtures";
import {
  completeTask,
  deleteItem,
  reopenTask,
  updateItem,
} from "../../../database/item/itemRepository";

let clock;
let first;
let second;
let task;

const syncBoth = () => syncInOrder(first, second, first);

async function listOpenTasks(device) {
  return (await device.listRecords()).filter(
    ({ data }) => data.status === "open",
  );
}

beforeEach(async () => {
  const cloud = createFakeCloud();
  clock = { now: new Date(2027, 0, 11, 9).getTime() };
  first = await createTestDevice(cloud, clock);
  second = await createTestDevice(cloud, clock);
  task = await first.write(createTask, "pills", {
    dueDate: "2027-01-11",
    recurrence: { frequency: "daily", anchorDate: "2027-01-11" },
    subtasks: [{ id: "water", title: "get water", isDone: true }],
    reminderTime: "09:00",
  });
  await syncBoth();
});

test("subtasks, recurrence and the reminder reach another device", async () => {
  expect(await second.listRecords()).toEqual(await first.listRecords());
});

test("completing on two devices makes one next occurrence", async () => {
  await first.write(completeTask, task.id);
  clock.now += DAY_MS;
  await second.write(completeTask, task.id);

  await syncBoth();

  expect(await listOpenTasks(first)).toHaveLength(1);
});

test("a stale completion does not reopen an occurrence that is already done", async () => {
  await first.write(completeTask, task.id);
  await first.write(completeTask, (await listOpenTasks(first))[0].id);
  await second.write(completeTask, task.id);

  await syncBoth();

  expect(await listOpenTasks(first)).toMatchObject([
    { data: { dueDate: "2027-01-13" } },
  ]);
});

test("an undone completion on one device does not end the series on another", async () => {
  await first.write(completeTask, task.id);
  await first.write(reopenTask, task.id);
  await second.write(completeTask, task.id);

  await syncBoth();

  expect(await listOpenTasks(first)).toMatchObject([
    { data: { dueDate: "2027-01-12" } },
  ]);
});

test("reopening an older occurrence leaves one recurring task", async () => {
  await first.write(completeTask, task.id);
  await first.write(completeTask, (await listOpenTasks(first))[0].id);

  await first.write(reopenTask, task.id);

  expect(
    (await listOpenTasks(first)).filter(({ data }) => data.recurrence),
  ).toHaveLength(1);
});

test.each([
  ["renamed", updateItem, { title: "vitamins" }],
  ["deleted", deleteItem, {}],
])(
  "a stale completion makes no copy of an occurrence that was %s",
  async (_name, operation, parameter) => {
    await first.write(completeTask, task.id);
    await first.write(operation, (await listOpenTasks(first))[0].id, parameter);
    await second.write(completeTask, task.id);

    await syncBoth();

    expect(await first.listNotes()).toEqual([]);
  },
);

test("reopening a task keeps an occurrence that was renamed under a slow clock", async () => {
  await first.write(completeTask, task.id);
  first.clockOffsetMs = -DAY_MS;
  await first.write(updateItem, (await listOpenTasks(first))[0].id, {
    title: "vitamins",
  });

  await first.write(reopenTask, task.id);

  expect((await listOpenTasks(first)).map(({ data }) => data.title)).toContain(
    "vitamins",
  );
});
