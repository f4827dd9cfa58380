import { createDateFormat } from "../dateFormat";
import {
  describeLateCompletion,
  describeOccurrence,
  describeRecurrence,
} from "../recurrenceText";

const dateFormat = createDateFormat({ locale: "en-GB", is24Hour: true });
const DAILY = { frequency: "daily", anchorDate: "2027-01-11" };
const AFTER_MIDNIGHT = new Date(2027, 0, 12, 0, 30).getTime();

test.each([
  [{ frequency: "daily", interval: 3 }, "Every 3 days"],
  [{ frequency: "weekly", weekdays: [4, 2] }, "Every Tuesday and Thursday"],
  [{ frequency: "weekly", interval: 2 }, "Every 2 weeks on Monday"],
  [{ frequency: "monthly", dayOfMonth: -1 }, "Monthly on the last day"],
  [{ frequency: "monthly", weekOfMonth: 2 }, "Monthly on the second Monday"],
  [{ frequency: "yearly" }, "Every year on 11 January"],
])("describes %j as %j", (fields, expected) => {
  expect(describeRecurrence({ ...DAILY, ...fields }, dateFormat)).toBe(
    expected,
  );
});

test.each([
  ["2027-01-11", "Done for Monday"],
  ["2027-01-12", "Done for Tuesday"],
])("a completion at 00:30 of a task due %s reads %j", (dueDate, expected) => {
  const task = { recurrence: DAILY, dueDate };

  expect(describeLateCompletion(task, AFTER_MIDNIGHT, dateFormat)).toBe(
    expected,
  );
});

test("the occurrence that follows a completion at 00:30 names its day", () => {
  const task = {
    recurrence: DAILY,
    dueDate: "2027-01-12",
    createdAt: AFTER_MIDNIGHT,
  };

  expect(describeOccurrence(task, "2027-01-12", dateFormat)).toBe(
    "For Tuesday · Every day",
  );
});
