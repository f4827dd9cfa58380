import { createTestDatabase } from "../../../../test/createTestDatabase";
import { createTask } from "../../../../test/fixtures";
import { listFinishedItems } from "../plannerRepository";

const DAILY = { frequency: "daily", anchorDate: "2027-01-01" };

/** Creates a done task for each entry, completed at its index, and lists the `completedAt` values. */
async function listCompletionTimes(taskFields) {
  const database = await createTestDatabase();
  return database.write(async (transaction) => {
    for (const [index, fields] of taskFields.entries())
      await createTask(transaction, "meds", {
        status: "done",
        completedAt: index,
        dueDate: DAILY.anchorDate,
        ...fields,
      });
    const { results } = await listFinishedItems(transaction, {
      cursor: null,
      limit: 10,
    });
    return results.map((item) => item.completedAt);
  });
}

test("only the latest done occurrence of a series is listed", async () => {
  const occurrence = { recurrence: DAILY };

  expect(
    await listCompletionTimes([occurrence, occurrence, occurrence]),
  ).toEqual([2]);
});

test.each([
  ["title", { title: "plants" }],
  ["dueTime", { dueTime: "20:00" }],
  ["reminderTime", { reminderTime: "20:00" }],
])("series that differ in %s are each listed", async (_field, fields) => {
  expect(
    await listCompletionTimes([
      { recurrence: DAILY },
      { recurrence: DAILY, ...fields },
    ]),
  ).toEqual([1, 0]);
});

test("a task without a recurrence is listed beside a series with its title", async () => {
  expect(await listCompletionTimes([{}, { recurrence: DAILY }, {}])).toEqual([
    2, 1, 0,
  ]);
});
