import { applyReminderRemoval, applyTaskTime } from "../taskTime";

const TODAY = "2027-01-11";
const TASK = { dueDate: "2027-01-14", dueTime: null, reminderTime: null };
const REMINDED_TASK = { ...TASK, reminderTime: "09:00" };

test("a time does not add a reminder", () => {
  expect(applyTaskTime(TASK, "19:00", TODAY)).toEqual({ dueTime: "19:00" });
});

test("an existing reminder moves with the time", () => {
  expect(applyTaskTime(REMINDED_TASK, "19:00", TODAY)).toEqual({
    dueTime: "19:00",
    reminderTime: "19:00",
  });
});

test("an undated task with a time is due today", () => {
  expect(applyTaskTime({ ...TASK, dueDate: null }, "19:00", TODAY)).toEqual({
    dueTime: "19:00",
    dueDate: TODAY,
  });
});

test("removing the time removes the reminder", () => {
  expect(applyTaskTime(REMINDED_TASK, null, TODAY)).toEqual({
    dueTime: null,
    reminderTime: null,
  });
});

test("removing the reminder keeps the time", () => {
  expect(applyReminderRemoval(REMINDED_TASK)).toMatchObject({
    dueTime: "09:00",
    reminderTime: null,
  });
});
