import { describeAsItem } from "../extraction/itemExtraction";
import { applyReminderDefault } from "../reminders/reminderDefault";
import { isBlank } from "../text";

const BLANK_TASK = {
  kind: "task",
  title: "",
  dueDate: null,
  dueTime: null,
  recurrence: null,
  reminderTime: null,
  energyCost: "low",
};

/** The task that `text` describes, with the user's `overrides`. A time or a reminder needs a `dueDate`. */
export function buildTaskDraft(
  { text, overrides, timedReminders },
  now,
  locale,
) {
  const task = {
    ...(isBlank(text)
      ? BLANK_TASK
      : applyReminderDefault(describeAsItem(text, "task", now, locale), {
          timedReminders,
          now,
        })),
    ...overrides,
  };
  return task.dueDate === null
    ? { ...task, dueTime: null, reminderTime: null }
    : task;
}
