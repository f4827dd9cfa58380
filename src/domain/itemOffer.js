import { detectSchedule } from "./dateDetection";
import { deriveTitle, getDefaultTimeRange, listLineTitles } from "./item";
import { getDefaultReminderTime } from "./reminders";

/** The fields of the task or event that a date in the draft `body` suggests, or null. */
export function detectItemFields(body, now, locale) {
  const schedule = detectSchedule(body, now, locale);
  if (schedule === null) return null;
  const { kind, date, time, recurrence, line, isReminderRequested } = schedule;
  const title = listLineTitles(line)[0] ?? deriveTitle(body);
  if (kind === "event")
    return { kind, title, ...getDefaultTimeRange(now, schedule) };
  const reminderTime = isReminderRequested
    ? (time ?? getDefaultReminderTime(date, now))
    : null;
  return { kind, title, dueDate: date, recurrence, reminderTime };
}
