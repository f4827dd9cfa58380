import { toDateKey, toTimeKey } from "../../dates";
import { findSchedule } from "../dateDetection";
import { isDateWord, joinText, takeDatePhrase, tokenizeText } from "./tokens";

const CLOCK_TIME = /^\d\d?(?::\d\d|(?::\d\d)?[ap]m)$/;

/** Returns `body` without the reminder's own time in "the 3pm meeting at 2:30pm", and that time. */
function splitReminderTime(body) {
  const index = body.findLastIndex(({ word }) => word === "at");
  const ending = body.slice(index);
  const hasTwoTimes =
    index > 0 &&
    takeDatePhrase(ending).length === ending.length &&
    body.slice(0, index).some(({ word }) => CLOCK_TIME.test(word));
  return hasTwoTimes ? [body.slice(0, index), ending] : [body, []];
}

/** Combines the day of `inherited` with the time of `own`. Either can be null. */
function mergeSchedules(own, inherited) {
  if (!own || !inherited) return own ?? inherited;
  return { ...own, date: inherited.date };
}

/** Whether `schedule` is a single time that is earlier on the day of `now`. */
export function hasElapsed({ date, time, recurrence }, now) {
  if (time === null || recurrence !== null) return false;
  const clock = new Date(now);
  return (
    time < toTimeKey(clock.getHours(), clock.getMinutes()) &&
    date === toDateKey(now)
  );
}

/**
 * Returns `{ schedule, titleTokens }` for a `listSuggestions` result: its `findSchedule`
 * result or null, and its words without the date.
 */
export function readSchedule(suggestion, now, locale) {
  const { type, datePhrase, dateSources, isReminderRequested } = suggestion;
  const findIn = (tokens) =>
    tokens.length > 0 ? findSchedule(joinText(tokens), now, locale) : null;

  const [body, reminderTime] = isReminderRequested
    ? splitReminderTime(suggestion.body)
    : [suggestion.body, []];
  const reminder = isReminderRequested
    ? findIn([...datePhrase, ...reminderTime])
    : null;
  // The other date belongs to the title: "remind me at 2 to leave for the 3pm train".
  if (reminder?.time && body.some(({ word }) => CLOCK_TIME.test(word)))
    return { schedule: reminder, titleTokens: body };

  // A date parses more reliably at the end than before a verb.
  const tokens =
    type === "action" ? [...body, ...datePhrase] : [...datePhrase, ...body];
  const own = findIn(tokens);
  const hasOwnDay = tokens.some(
    ({ word }) =>
      isDateWord(word) &&
      !/^\d\d?(?:[:.]\d\d)?(?:[ap]m)?$|^[ap]m$|^noon$/.test(word),
  );
  const inherited =
    own && hasOwnDay
      ? null
      : dateSources.reduce(
          (schedule, source) => schedule ?? findIn(source),
          null,
        );
  const unscheduledTokens = type === "action" ? body : tokens;
  return {
    schedule: mergeSchedules(own, inherited),
    titleTokens: own ? tokenizeText(own.remainder) : unscheduledTokens,
  };
}
