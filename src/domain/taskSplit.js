import { getTitleError, hasHeadingLine, MAX_SUBTASK_COUNT } from "./item";

// How the lines of a note become tasks. `splitMode` is "none" (one task),
// "subtasks" (one task with a checklist) or "tasks" (a task for each line).

/**
 * The form's changes for a new `splitMode`. `detectDate(text)` returns a date
 * key or null. With a task for each line, a date applies to its own line only,
 * unless it is in the heading.
 */
export function applySplitMode(values, splitMode, { noteBody, detectDate }) {
  const lines = values.lines.slice(0, MAX_SUBTASK_COUNT);
  const hasHeading = hasHeadingLine(noteBody);
  const lineDates = splitMode === "tasks" ? lines.map(detectDate) : [];
  const getDefaultDate = (mode) => {
    if (mode !== "tasks") return detectDate(noteBody);
    return hasHeading ? detectDate(lines[0]) : null;
  };
  const isDateEdited = values.dueDate !== getDefaultDate(values.splitMode);
  return {
    splitMode,
    lineDates,
    dueDate: isDateEdited ? values.dueDate : getDefaultDate(splitMode),
    // A checklist starts without the first line, which is the task's title.
    selectedIndexes: lines
      .map((_line, index) => index)
      .slice(splitMode === "subtasks" || hasHeading ? 1 : 0),
  };
}

/** Returns `{ title, subtaskTitles, dueDate, recurrence }` for each task that the form describes. */
export function planTasks({
  title,
  splitMode,
  lines,
  lineDates,
  selectedIndexes,
  dueDate,
  recurrence,
}) {
  const indexes = [...selectedIndexes].sort((left, right) => left - right);
  if (splitMode === "tasks")
    return indexes.map((index) => ({
      title: lines[index],
      subtaskTitles: [],
      dueDate: lineDates[index] ?? dueDate,
      recurrence: null,
    }));
  const subtaskTitles =
    splitMode === "subtasks" ? indexes.map((index) => lines[index]) : [];
  return [{ title, subtaskTitles, dueDate, recurrence }];
}

export function isTaskPlanValid(plannedTasks) {
  return (
    plannedTasks.length > 0 &&
    plannedTasks.every(({ title }) => !getTitleError(title))
  );
}
