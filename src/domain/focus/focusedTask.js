import { applyEnergyRule } from "../planner/energyRule";

/**
 * Chooses among the unfinished `tasks` that are not in `skippedIds`. The first
 * match of `requestedIds` wins, regardless of its date and cost. Otherwise the
 * energy rule applies. Returns `{ task, isRequested }`, where `task` may be null.
 */
export function selectFocusTask({
  tasks,
  requestedIds,
  skippedIds,
  energyLevel,
  today,
}) {
  const remainingTasks = tasks.filter((task) => !skippedIds.includes(task.id));
  const requestedTask = requestedIds
    .map((taskId) => remainingTasks.find((task) => task.id === taskId))
    .find(Boolean);
  if (requestedTask) return { task: requestedTask, isRequested: true };
  const { visibleTasks } = applyEnergyRule(remainingTasks, energyLevel, today);
  return { task: visibleTasks[0] ?? null, isRequested: false };
}

export function findNextSubtask(task) {
  return task.subtasks.find((subtask) => !subtask.isDone) ?? null;
}
