import { createDateFormat } from "../dateFormat";
import { summarizeTask } from "../itemText";

const dateFormat = createDateFormat({ locale: "en-GB", is24Hour: true });
const DONE_TASK = {
  status: "done",
  energyCost: "low",
  dueDate: "2027-01-11",
  dueTime: null,
  reminderTime: null,
  recurrence: null,
  subtasks: [],
  completedAt: new Date(2027, 0, 12, 0, 20).getTime(),
};

test("an old occurrence that was completed after midnight shows its date", () => {
  const recurrence = { frequency: "daily", anchorDate: "2027-01-11" };

  expect(
    summarizeTask({ ...DONE_TASK, recurrence }, "2027-02-22", dateFormat),
  ).toBe("Done 11 January");
});

test("a done task does not count its unticked subtasks", () => {
  const subtasks = [{ isDone: false }];

  expect(
    summarizeTask({ ...DONE_TASK, subtasks }, "2027-01-12", dateFormat),
  ).toBe("Done today");
});
