import { createTestDatabase } from "../../../../test/createTestDatabase";
import { createTask } from "../../../../test/fixtures";
import { createItem, snoozeTask, updateItem } from "../itemRepository";

async function writeAt(localTime, callback) {
  const database = await createTestDatabase({
    getNow: () => new Date(localTime).getTime(),
  });
  return database.write(callback);
}

async function createSnoozedTask(transaction) {
  const task = await createTask(transaction, "bins");
  return snoozeTask(transaction, task.id);
}

test.each([
  ["2027-11-07T00:30", "2027-11-08"],
  ["2027-03-13T23:30", "2027-03-14"],
  ["2027-04-04T00:30", "2027-04-05"],
  ["2027-09-25T23:30", "2027-09-26"],
])(
  "a snooze at %s, near a clock change, ends on %s",
  async (localTime, expected) => {
    const task = await writeAt(localTime, createSnoozedTask);

    expect(task.snoozedUntil).toBe(expected);
  },
);

test("choosing a date ends a snooze", async () => {
  const task = await writeAt("2027-01-11T09:00", async (transaction) => {
    const { id } = await createSnoozedTask(transaction);
    return updateItem(transaction, id, { dueDate: "2027-01-20" });
  });

  expect(task).toMatchObject({ status: "open", snoozedUntil: null });
});

test("an event that does not end after its start is refused", async () => {
  const write = writeAt("2027-01-11T09:00", (transaction) =>
    createItem(transaction, {
      kind: "event",
      title: "dentist",
      start: 5,
      end: 5,
    }),
  );

  await expect(write).rejects.toThrow("after the start");
});
