import { describeAsTasks } from "../extraction/itemExtraction";
import { omitUndatedTime } from "../item/taskTime";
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

/**
 * The tasks that `text` describes, with the user's `overrides`: one task, or one for
 * each time of a repeat. Each of several tasks keeps its own time and reminder.
 */
export function buildTaskDrafts(
  { text, overrides, timedReminders },
  now,
  locale,
) {
  const tasks = isBlank(text)
    ? [BLANK_TASK]
    : describeAsTasks(text, now, locale).map((task) =>
        applyReminderDefault(task, { timedReminders, now }),
      );
  if (tasks.length === 1 || overrides.dueDate === null)
    return [omitUndatedTime({ ...tasks[0], ...overrides })];
  return tasks.map((task) => ({
    ...task,
    ...overrides,
    dueTime: task.dueTime,
    reminderTime: task.reminderTime,
  }));
}
