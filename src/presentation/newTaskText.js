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

/** "Reminder at 15:00", "15:00" without a reminder, or null without a time. */
function describeTaskTime({ dueDate, dueTime, reminderTime }, dateFormat) {
  const time = reminderTime ?? dueTime;
  if (!time) return null;
  const timeText = dateFormat.formatTime(toLocalInstant(dueDate, time));
  return reminderTime ? `Reminder at ${timeText}` : timeText;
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
    describeTaskTime(item, dateFormat),
    item.energyCost !== "low" && ENERGY_COST_LABELS[item.energyCost],
  ]
    .filter(Boolean)
    .join(" · ");
}

/** Names what `text` is saved as, or returns null if it is the title of the only draft. */
export function describeDrafts(drafts, text, dateFormat) {
  const [{ title }] = drafts;
  if (drafts.length > 1) {
    const times = drafts.map(({ dueDate, dueTime }) =>
      dateFormat.formatTime(toLocalInstant(dueDate, dueTime)),
    );
    return `Saves as “${title}” at ${times.join(" and at ")}`;
  }
  const isSame = title.toLowerCase() === text.trim().toLowerCase();
  return title === "" || isSame ? null : `Saves as “${title}”`;
}

/** "Meds at 20:00", for a task with a `dueTime`. */
export function describeTitleAndTime({ title, dueDate, dueTime }, dateFormat) {
  return `${title} at ${dateFormat.formatTime(toLocalInstant(dueDate, dueTime))}`;
}

export function describeAddAction(drafts, openTask) {
  if (drafts.length > 1) return `Add ${drafts.length} tasks`;
  return openTask ? "Add it again" : "Add task";
}

export function describeOpenTask(task, today, dateFormat) {
  const dayText = describeTaskDay(task, today, dateFormat);
  return `“${task.title}” is already in your planner${dayText ? ` (${toMidSentence(dayText)})` : ""}.`;
}
