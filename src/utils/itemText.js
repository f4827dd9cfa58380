import { toDateKey } from "../domain/dates";
import { isSnoozed } from "../domain/energyRule";
import { toMidSentence } from "./dateFormat";

export const ENERGY_COST_LABELS = {
  low: "Low",
  medium: "Medium",
  high: "High",
};

function describeDueDate(task, today, dateFormat) {
  if (task.status === "done") return "Done";
  if (isSnoozed(task, today)) return "Snoozed";
  if (task.dueDate === null) return null;
  const dayText = dateFormat.formatDay(task.dueDate, today);
  return task.dueDate < today ? `From ${toMidSentence(dayText)}` : dayText;
}

/** "Low · From Saturday". */
export function describeTask(task, today, dateFormat) {
  return [
    ENERGY_COST_LABELS[task.energyCost],
    describeDueDate(task, today, dateFormat),
  ]
    .filter(Boolean)
    .join(" · ");
}

/** "Saturday, 14:00 – 15:00", naming the last day too when it differs. */
export function describeEvent({ start, end }, today, dateFormat) {
  const isSameDay = toDateKey(start) === toDateKey(end);
  const endText = isSameDay
    ? dateFormat.formatTime(end)
    : dateFormat.formatDayAndTime(end, today);
  return `${dateFormat.formatDayAndTime(start, today)} – ${endText}`;
}
