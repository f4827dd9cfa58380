import { addDaysToKey, toDateKey, toLocalInstant } from "../dates";
import { getTaskTime } from "../item/itemRules";
import {
  applyEnergyRule,
  isTimedTask,
  isAvailableToday,
} from "../planner/energyRule";

export const SUMMARY_TIME = "08:00";
const SUMMARY_DAY_COUNT = 14;

/** Returns the first task that the energy rule shows on `day`, else its earliest timed task. */
function findFirstTask(tasks, energyLevel, day) {
  const [visibleTask] = applyEnergyRule(tasks, energyLevel, day).visibleTasks;
  return (
    visibleTask ??
    tasks
      .filter((task) => isAvailableToday(task, day) && isTimedTask(task, day))
      .sort((left, right) =>
        getTaskTime(left).localeCompare(getTaskTime(right)),
      )[0]
  );
}

/**
 * Returns `{ fireAt, event, task, isLast }` for each coming morning that has an event or
 * a task, either of which can be undefined. `isLast` marks the end of the scheduled days.
 */
export function listMorningSummaries({ tasks, events, energyLevel }, now) {
  const today = toDateKey(now);
  const firstOffset = toLocalInstant(today, SUMMARY_TIME) > now ? 0 : 1;
  const sortedEvents = [...events].sort(
    (left, right) => left.start - right.start,
  );
  return Array.from({ length: SUMMARY_DAY_COUNT }, (_, dayIndex) => {
    const day = addDaysToKey(today, firstOffset + dayIndex);
    const fireAt = toLocalInstant(day, SUMMARY_TIME);
    const nextEvent = sortedEvents.find(({ start }) => start >= fireAt);
    const isSameDay = nextEvent && toDateKey(nextEvent.start) === day;
    return {
      fireAt,
      event: isSameDay ? nextEvent : undefined,
      task: findFirstTask(tasks, energyLevel, day),
      isLast: dayIndex === SUMMARY_DAY_COUNT - 1,
    };
  }).filter(({ event, task }) => event || task);
}
