import {
  deriveTitle,
  getDefaultTimeRange,
  listLineTitles,
} from "../item/itemRules";
import { getDefaultReminder } from "../reminders/reminders";
import { detectSchedule } from "./dateDetection";

function detectDayPartTime(text) {
  if (/\bafternoon\b/i.test(text)) return "14:00";
  return /\b(?:evening|night|tonight)\b/i.test(text) ? "19:00" : null;
}

/** The fields of the task or event that a date in the draft `body` suggests, or null. */
export function detectItemFields(body, now, locale) {
  const schedule = detectSchedule(body, now, locale);
  if (schedule === null) return null;
  const { kind, date, time, recurrence, line, isReminderRequested } = schedule;
  const title = listLineTitles(line)[0] ?? deriveTitle(body);
  if (kind === "event")
    return { kind, title, ...getDefaultTimeRange(now, schedule) };
  const task = { kind, title, dueDate: date, recurrence };
  if (!isReminderRequested) return task;
  return {
    ...task,
    ...getDefaultReminder(task, now, time ?? detectDayPartTime(line || body)),
  };
}
