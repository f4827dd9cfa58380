import { createTestDatabase } from "../../../../test/createTestDatabase";
import { createTask } from "../../../../test/fixtures";
import { createTimer } from "../../../domain/focus/focusTimer";
import {
  completeTask,
  deleteItem,
  snoozeTask,
} from "../../item/itemRepository";
import { addSubtask } from "../../item/subtaskRepository";
import { getFocusTimer, saveFocusTimer } from "../focusTimerRepository";

async function getTimerAfterChange(changeTask, taskFields) {
  const database = await createTestDatabase();
  return database.write(async (transaction) => {
    const task = await createTask(transaction, "bins", taskFields);
    await saveFocusTimer(transaction, createTimer(task.id, 5, transaction.now));
    await changeTask(transaction, task.id);
    return getFocusTimer(transaction);
  });
}

test.each([
  ["completing", completeTask],
  ["snoozing", snoozeTask],
  ["deleting", deleteItem],
])("%s the task deletes its timer", async (_, changeTask) => {
  expect(await getTimerAfterChange(changeTask)).toBeNull();
});

test("editing a task that was already snoozed keeps its timer", async () => {
  const timer = await getTimerAfterChange(
    (transaction, taskId) => addSubtask(transaction, taskId, "find bags"),
    { status: "snoozed", snoozedUntil: "2027-01-02" },
  );

  expect(timer).toMatchObject({ durationMs: 300000 });
});
