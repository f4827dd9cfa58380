import { describeAsItem } from "../extraction/itemExtraction";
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
export function buildTaskDraft({ text, overrides }, now, locale) {
  const task = {
    ...(isBlank(text) ? BLANK_TASK : describeAsItem(text, "task", now, locale)),
    ...overrides,
  };
  return task.dueDate === null
    ? { ...task, dueTime: null, reminderTime: null }
    : task;
}
