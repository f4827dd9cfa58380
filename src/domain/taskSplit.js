import { getTitleError, MAX_SUBTASK_COUNT } from "./item";

// How the lines of a note become tasks. `splitMode` is "none" (one task),
// "subtasks" (one task with a checklist) or "tasks" (a task for each line).

/** A checklist starts without the first line, which is the task's title. */
export function selectDefaultLines(lines, splitMode) {
  return lines
    .map((_line, index) => index)
    .slice(splitMode === "subtasks" ? 1 : 0, MAX_SUBTASK_COUNT);
}

/** Returns `{ title, subtaskTitles }` for each task that the form describes. */
export function planTasks({ title, splitMode, lines, selectedIndexes }) {
  const selectedLines = lines.filter((_line, index) =>
    selectedIndexes.includes(index),
  );
  if (splitMode === "tasks")
    return selectedLines.map((line) => ({ title: line, subtaskTitles: [] }));
  return [
    { title, subtaskTitles: splitMode === "subtasks" ? selectedLines : [] },
  ];
}

export function isTaskPlanValid(plannedTasks) {
  return (
    plannedTasks.length > 0 &&
    plannedTasks.every(({ title }) => !getTitleError(title))
  );
}
