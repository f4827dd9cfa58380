import { toLocalInstant } from "../domain/dates";
import { toMidSentence } from "./dateFormat";
import { formatCount } from "./formatCount";
import { describeEvent } from "./itemText";
import { describeRecurrence } from "./recurrenceText";

function describeTaskSchedule(task, today, dateFormat) {
  const { dueDate, dueTime, reminderTime, recurrence } = task;
  if (dueDate === null) return null;
  const dayText = recurrence
    ? describeRecurrence(recurrence, dateFormat)
    : dateFormat.formatDay(dueDate, today);
  const time = reminderTime ?? dueTime;
  return time
    ? `${dayText}, ${dateFormat.formatTime(toLocalInstant(dueDate, time))}`
    : dayText;
}

/** "Friday", "Every day, 08:00", "Saturday, 14:00 – 15:00", or null for an undated task. */
export function describeSchedule(item, today, dateFormat) {
  return item.kind === "task"
    ? describeTaskSchedule(item, today, dateFormat)
    : describeEvent(item, today, dateFormat);
}

/** "Also a task for tomorrow", "Also an event Friday, 15:00", "Remind me today, 10:00". */
export function describeItemOffer(item, today, dateFormat) {
  if (item.kind === "event")
    return `Also an event ${toMidSentence(dateFormat.formatDayAndTime(item.start, today))}`;
  if (item.dueDate === null) return "Also a task";
  const schedule = toMidSentence(describeTaskSchedule(item, today, dateFormat));
  if (item.reminderTime) return `Remind me ${schedule}`;
  return item.recurrence
    ? `Also a task, ${schedule}`
    : `Also a task for ${schedule}`;
}

/** "4 to-dos in here", or "Adding 3 of 4 to-dos" once some are accepted. */
export function describeOfferCount(entryCount, acceptedCount = 0) {
  const total = formatCount(entryCount, "to-do");
  if (acceptedCount === 0) return `${total} in here`;
  return acceptedCount === entryCount
    ? `Adding ${total}`
    : `Adding ${acceptedCount} of ${total}`;
}

/** "Save, and add 3 tasks and 1 event". */
export function describeReviewAction(selectedItems) {
  if (selectedItems.length === 0) return "Save the note only";
  const counts = ["task", "event"].flatMap((kind) => {
    const { length } = selectedItems.filter((item) => item.kind === kind);
    return length > 0 ? [formatCount(length, kind)] : [];
  });
  return `Save, and add ${counts.join(" and ")}`;
}
