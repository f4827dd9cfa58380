import { toDateKey, toLocalInstant } from "../../dates";
import { getDefaultTimeRange } from "../../item/itemRules";
import {
  getDefaultReminder,
  getReminderChanges,
} from "../../reminders/reminders";
import { findSchedule } from "../dateDetection";
import { hasElapsed } from "./schedule";
import { hasNoun, joinText, joinWords, tokenizeText } from "./tokens";
import { MEDIUM_COST_VERBS, MEDIUM_COST_WORDS } from "./wordLists/nouns";

const TIME_BY_DAY_PART = {
  morning: "09:00",
  afternoon: "14:00",
  evening: "19:00",
};
const LEAD_TIME =
  /\b(?:(\d+|half an?|two|ten|thirty) )?(min|hour|day|night|week)\w* before/;
const MINUTES_BY_UNIT = {
  min: 1,
  hour: 60,
  day: 1440,
  night: 1440,
  week: 10080,
};
const AMOUNT_BY_WORD = {
  "half a": 0.5,
  "half an": 0.5,
  two: 2,
  ten: 10,
  thirty: 30,
};
const MAX_LEAD_MINUTES = 4 * MINUTES_BY_UNIT.week;

/** Returns the minutes in "the day before" or "30 minutes before", or null. */
function parseLeadMinutes(tokens) {
  const match = LEAD_TIME.exec(joinWords(tokens));
  if (!match) return null;
  const [, amount = "1", unit] = match;
  return Math.min(
    MAX_LEAD_MINUTES,
    Math.round(
      (AMOUNT_BY_WORD[amount] ?? Number(amount)) * MINUTES_BY_UNIT[unit],
    ),
  );
}

function getEnergyCost(title) {
  const tokens = tokenizeText(title);
  return MEDIUM_COST_VERBS.has(tokens[0]?.word) ||
    hasNoun(tokens, MEDIUM_COST_WORDS)
    ? "medium"
    : "low";
}

/** Returns the `createItem` fields of a task. `schedule` can be null. */
export function buildTask(
  { title, schedule, isReminderRequested, reminderPhrase },
  now,
  locale,
) {
  const request =
    reminderPhrase.length > 0
      ? findSchedule(joinText(reminderPhrase), now, locale)
      : null;
  const {
    date = null,
    recurrence = null,
    time = null,
    dayPart = null,
  } = schedule ?? request ?? {};
  const task = {
    kind: "task",
    title,
    dueDate: date,
    dueTime: time,
    recurrence,
    reminderTime: null,
    energyCost: getEnergyCost(title),
  };
  // A reminder without a day would put the task on today, which the text did not say.
  if (date === null) return task;
  const hasUpcomingTime =
    time !== null && !hasElapsed({ date, time, recurrence }, now);
  if (!hasUpcomingTime && !isReminderRequested) return task;
  const statedTime =
    request?.time ??
    time ??
    TIME_BY_DAY_PART[request?.dayPart ?? dayPart] ??
    null;
  return {
    ...task,
    ...getDefaultReminder(task, now, statedTime),
    ...(isReminderRequested && { isReminderRequested }),
  };
}

function getEventReminder(event, reminderPhrase, now, locale) {
  const reminderLeadMinutes = parseLeadMinutes(reminderPhrase);
  if (reminderLeadMinutes !== null) return { reminderLeadMinutes };
  const time = findSchedule(joinText(reminderPhrase), now, locale)?.time;
  return time
    ? getReminderChanges(event, toDate(event, time))
    : getDefaultReminder(event, now, null);
}

const toDate = (event, time) =>
  new Date(toLocalInstant(toDateKey(event.start), time));

/** Returns the `createItem` fields of an event. Without a `schedule` it starts at the next full hour. */
export function buildEvent(
  { title, schedule, isReminderRequested, reminderPhrase },
  now,
  locale,
) {
  const isLaterDay = schedule !== null && schedule.date > toDateKey(now);
  const dayPartTime = TIME_BY_DAY_PART[schedule?.dayPart] ?? null;
  const isDayPartUpcoming =
    dayPartTime !== null &&
    (isLaterDay || toLocalInstant(schedule.date, dayPartTime) > now);
  const start = schedule && {
    ...schedule,
    time: schedule.time ?? (isDayPartUpcoming ? dayPartTime : null),
  };
  const event = {
    kind: "event",
    title,
    ...getDefaultTimeRange(now, start),
    reminderLeadMinutes: null,
  };
  return isReminderRequested
    ? { ...event, ...getEventReminder(event, reminderPhrase, now, locale) }
    : event;
}
