import {
  getTitleError,
  hasHeadingLine,
  listLineTitles,
  MAX_SUBTASK_COUNT,
} from "../item/itemRules";
import { omitUndatedTime } from "../item/taskTime";
import { applyReminderDefault } from "../reminders/reminderDefault";
import { extractStoredItems } from "./itemExtraction";
import { describeStoredItem } from "./storedItem";

// How the lines of a note become tasks. `splitMode` is "none" (one task),
// "subtasks" (one task with a checklist) or "tasks" (a task for each line).

// A choice applies only while the same text is at the same index of the note.
const getChoiceKey = (line, index) => `${index}/${line}`;

const NO_SCHEDULE = {
  dueDate: null,
  dueTime: null,
  recurrence: null,
  reminderTime: null,
};

function getSchedule({ dueDate, dueTime, recurrence, reminderTime }) {
  return omitUndatedTime({ dueDate, dueTime, recurrence, reminderTime });
}

/** Returns `{ lines, lineTasks, isParagraph }`. A single line with several tasks is split into those. */
function splitNote(noteBody, context) {
  const lines = listLineTitles(noteBody);
  const tasks =
    lines.length === 1
      ? extractStoredItems(noteBody, context).filter(
          ({ kind }) => kind === "task",
        )
      : [];
  if (tasks.length > 1)
    return {
      lines: tasks.map(({ title }) => title),
      lineTasks: tasks.map((task) => applyReminderDefault(task, context)),
      isParagraph: true,
    };
  return {
    lines,
    lineTasks: lines
      .slice(0, MAX_SUBTASK_COUNT)
      .map((line) => describeStoredItem(line, "task", context)),
    isParagraph: false,
  };
}

/** The form's values before any edit. `context` is that of `describeStoredItem`. */
export function createSplitDefaults(noteBody, context) {
  const split = splitNote(noteBody, context);
  // "8am and 8pm every day" gives one title twice, and a single task would lose a time.
  const isTimeList =
    split.isParagraph &&
    new Set(split.lines).size === 1 &&
    split.lineTasks.every(({ dueDate, dueTime }) => dueDate && dueTime);
  return {
    ...describeStoredItem(noteBody, "task", context),
    ...split,
    isTimeList,
    hasHeading: hasHeadingLine(noteBody),
    splitMode: isTimeList ? "tasks" : "none",
    lineChoices: {},
  };
}

/** With a task for each line, only the schedule of a heading applies to all of them. */
function getModeDefaults({ lineTasks, hasHeading }, splitMode) {
  if (splitMode === "tasks")
    return hasHeading ? getSchedule(lineTasks[0]) : NO_SCHEDULE;
  return splitMode === "subtasks" ? { title: lineTasks[0].title } : {};
}

/** Applies `edits`, which can predate a change of the note, to `defaults`. */
export function resolveSplitValues(defaults, edits) {
  const splitMode =
    defaults.lines.length > 1
      ? (edits.splitMode ?? defaults.splitMode)
      : "none";
  return {
    ...defaults,
    ...getModeDefaults(defaults, splitMode),
    ...edits,
    splitMode,
  };
}

/** The form's changes for a new `splitMode`. */
export function applySplitMode(splitMode) {
  return { splitMode, lineChoices: {} };
}

/** The form's changes that select or deselect the line at `index`. */
export function applyLineChoice({ lines, lineChoices }, index, isSelected) {
  return {
    lineChoices: {
      ...lineChoices,
      [getChoiceKey(lines[index], index)]: isSelected,
    },
  };
}

/** By default the first line is left out if it is a heading, or the title of a checklist. */
export function listSelectedIndexes({
  splitMode,
  lines,
  lineChoices,
  hasHeading,
}) {
  if (splitMode === "none") return [];
  const firstDefaultIndex = splitMode === "subtasks" || hasHeading ? 1 : 0;
  return [...lines.keys()]
    .slice(0, MAX_SUBTASK_COUNT)
    .filter(
      (index) =>
        lineChoices[getChoiceKey(lines[index], index)] ??
        index >= firstDefaultIndex,
    );
}

/** Returns `{ title, subtaskTitles, dueDate, dueTime, recurrence, reminderTime }` for each task that the form describes. */
export function planTasks(values) {
  const { title, splitMode, lines, lineTasks } = values;
  const indexes = listSelectedIndexes(values);
  if (splitMode === "tasks")
    return indexes
      .map((index) => lineTasks[index])
      .map((task) => ({
        title: task.title,
        subtaskTitles: [],
        ...getSchedule(task.dueDate ? task : values),
      }));
  return [
    {
      title,
      subtaskTitles: indexes.map((index) => lines[index]),
      ...getSchedule(values),
    },
  ];
}

export function isTaskPlanValid(plannedTasks) {
  return (
    plannedTasks.length > 0 &&
    plannedTasks.every(({ title }) => !getTitleError(title))
  );
}
