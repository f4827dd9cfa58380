import { toDateKey, toLocalInstant } from "../domain/dates";
import { toMidSentence } from "./dateFormat";
import { formatCount } from "./formatCount";
import { describeEvent, ENERGY_COST_LABELS } from "./itemText";
import { describeRecurrence } from "./recurrenceText";

// The wording of tasks that are not yet saved: suggestions, and Add a task.

export function describeSuggestionCount(noteCount) {
  return formatCount(
    noteCount,
    "note looks like a to-do",
    "notes look like to-dos",
  );
}

function describeReminderTime({ dueDate, reminderTime }, dateFormat) {
  return `Reminder at ${dateFormat.formatTime(toLocalInstant(dueDate, reminderTime))}`;
}

function describeTaskDay({ dueDate, recurrence }, today, dateFormat) {
  if (recurrence) return describeRecurrence(recurrence, dateFormat);
  if (dueDate === null) return null;
  const dayText = dateFormat.formatDay(dueDate, today);
  return dueDate < today ? `From ${toMidSentence(dayText)}` : dayText;
}

/** "Noted yesterday", "Friday · Reminder at 15:00 · Medium". The default cost is omitted. */
export function describeSuggestion({ item, notedAt }, today, dateFormat) {
  if (item.kind === "event") return describeEvent(item, today, dateFormat);
  return [
    describeTaskDay(item, today, dateFormat) ??
      `Noted ${toMidSentence(dateFormat.formatDay(toDateKey(notedAt), today))}`,
    item.reminderTime && describeReminderTime(item, dateFormat),
    item.energyCost !== "low" && ENERGY_COST_LABELS[item.energyCost],
  ]
    .filter(Boolean)
    .join(" · ");
}

/** Names the `title` that `text` is saved under, or returns null if they are the same words. */
export function describeDraftTitle(title, text) {
  const isSame = title.toLowerCase() === text.trim().toLowerCase();
  return title === "" || isSame ? null : `Saves as “${title}”`;
}

export function describeOpenTask(task, today, dateFormat) {
  const dayText = describeTaskDay(task, today, dateFormat);
  return `“${task.title}” is already in your planner${dayText ? ` (${toMidSentence(dayText)})` : ""}.`;
}
