import { createGroupRows, createLabelRow } from "./listRows";

function createTaskRows(tasks) {
  return createGroupRows(tasks, (item) => ({
    type: "task",
    key: item.id,
    item,
  }));
}

export function buildPlannerRows(
  { visibleTasks, hiddenTasks },
  isHiddenExpanded,
) {
  if (visibleTasks.length + hiddenTasks.length === 0)
    return [{ type: "empty", key: "empty" }];
  const rows = [
    createLabelRow("today", "Today"),
    ...createTaskRows(visibleTasks),
  ];
  if (hiddenTasks.length === 0) return rows;
  const toggleRow = {
    type: "hiddenToggle",
    key: "hiddenToggle",
    count: hiddenTasks.length,
    isExpanded: isHiddenExpanded,
  };
  return [
    ...rows,
    toggleRow,
    ...(isHiddenExpanded ? createTaskRows(hiddenTasks) : []),
  ];
}
