import {
  getTitleError,
  hasHeadingLine,
  listLineTitles,
  MAX_SUBTASK_COUNT,
} from "../item/itemRules";

// How the lines of a note become tasks. `splitMode` is "none" (one task),
// "subtasks" (one task with a checklist) or "tasks" (a task for each line).

// A choice applies only while the same text is at the same index of the note.
const getChoiceKey = (line, index) => `${index}/${line}`;

/** The form's first values. `detectSchedule(text)` returns `{ date, recurrence }` or null. */
export function createSplitValues(noteBody, detectSchedule) {
  const lines = listLineTitles(noteBody);
  const { date = null, recurrence = null } = detectSchedule(noteBody) ?? {};
  return {
    splitMode: "none",
    dueDate: date,
    recurrence,
    noteDate: date,
    lines,
    lineDates: lines
      .slice(0, MAX_SUBTASK_COUNT)
      .map((line) => detectSchedule(line)?.date ?? null),
    hasHeading: hasHeadingLine(noteBody),
    lineChoices: {},
  };
}

/** With a task for each line, only a date in the heading applies to all of them. */
function getDefaultDate({ noteDate, lineDates, hasHeading }, splitMode) {
  if (splitMode !== "tasks") return noteDate;
  return hasHeading ? lineDates[0] : null;
}

/** The form's changes for a new `splitMode`. A date that the user chose stays. */
export function applySplitMode(values, splitMode) {
  const isDateEdited =
    values.dueDate !== getDefaultDate(values, values.splitMode);
  return {
    splitMode,
    dueDate: isDateEdited ? values.dueDate : getDefaultDate(values, splitMode),
    lineChoices: {},
  };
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

/** Returns `{ title, subtaskTitles, dueDate, recurrence }` for each task that the form describes. */
export function planTasks(values) {
  const { title, splitMode, lines, lineDates, dueDate, recurrence } = values;
  const indexes = listSelectedIndexes(values);
  if (splitMode === "tasks")
    return indexes.map((index) => ({
      title: lines[index],
      subtaskTitles: [],
      dueDate: lineDates[index] ?? dueDate,
      recurrence: null,
    }));
  return [
    {
      title,
      subtaskTitles: indexes.map((index) => lines[index]),
      dueDate,
      recurrence,
    },
  ];
}

export function isTaskPlanValid(plannedTasks) {
  return (
    plannedTasks.length > 0 &&
    plannedTasks.every(({ title }) => !getTitleError(title))
  );
}
