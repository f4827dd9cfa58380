import { getTaskTime } from "../item/itemRules";
import { findOccurrenceFrom } from "./recurrence";

export const MIN_ENERGY_LEVEL = 1;
export const MAX_ENERGY_LEVEL = 5;

const RULE_BY_LEVEL = {
  1: { maxTaskCount: 1, allowedCosts: ["low"] },
  2: { maxTaskCount: 2, allowedCosts: ["low"] },
  3: { maxTaskCount: 4, allowedCosts: ["low", "medium"] },
  4: { maxTaskCount: 7, allowedCosts: ["low", "medium", "high"] },
  5: { maxTaskCount: Infinity, allowedCosts: ["low", "medium", "high"] },
};

/** A snooze ends at the start of `snoozedUntil`; nothing is written then. */
export function isSnoozed(task, today) {
  return task.status === "snoozed" && task.snoozedUntil > today;
}

/** The day for which a dated task was last planned: its due date, or a later snooze's end. */
export function getLatestPlannedDate({ status, dueDate, snoozedUntil }) {
  return dueDate !== null && status !== "open" && snoozedUntil > dueDate
    ? snoozedUntil
    : dueDate;
}

/** A missed occurrence of a recurring task is simply the current one. */
export function isOverdue(task, today) {
  return (
    !task.recurrence &&
    task.dueDate !== null &&
    getLatestPlannedDate(task) < today
  );
}

/**
 * Whether `task` has a time that still applies, which exempts it from the energy rule.
 * The time of a missed task applies only if its recurrence also falls on `today`.
 */
export function isTimedTask(task, today) {
  if (getTaskTime(task) === null) return false;
  const isMissed = task.dueDate !== null && getLatestPlannedDate(task) < today;
  if (!isMissed) return true;
  return (
    Boolean(task.recurrence) &&
    findOccurrenceFrom(task.recurrence, today) === today
  );
}

export function isAvailableToday(task, today) {
  if (task.status === "done" || isSnoozed(task, today)) return false;
  const hasEndedSnooze = task.status === "snoozed";
  return hasEndedSnooze || task.dueDate === null || task.dueDate <= today;
}

/** A missed occurrence of a recurring task sorts as today's. */
function getSortDate(task, today) {
  const date = getLatestPlannedDate(task);
  return task.recurrence && date !== null && date < today ? today : date;
}

/** Orders by planned date, which puts overdue tasks first and undated ones last. */
export function compareTasks(left, right, today) {
  const leftDate = getSortDate(left, today);
  const rightDate = getSortDate(right, today);
  if (leftDate === rightDate) return left.manualOrder - right.manualOrder;
  if (leftDate === null) return 1;
  if (rightDate === null) return -1;
  return leftDate < rightDate ? -1 : 1;
}

/** Splits the untimed tasks available today among `tasks` into the visible and the hidden. */
export function applyEnergyRule(tasks, energyLevel, today) {
  const { maxTaskCount, allowedCosts } = RULE_BY_LEVEL[energyLevel];
  const availableTasks = tasks
    .filter(
      (task) => isAvailableToday(task, today) && !isTimedTask(task, today),
    )
    .sort((left, right) => compareTasks(left, right, today));
  const visibleTasks = [];
  const hiddenTasks = [];
  for (const task of availableTasks) {
    const isVisible =
      visibleTasks.length < maxTaskCount &&
      allowedCosts.includes(task.energyCost);
    (isVisible ? visibleTasks : hiddenTasks).push(task);
  }
  return { visibleTasks, hiddenTasks };
}

/**
 * Compares `doneTasks`, which were completed `today`, with the cap of `energyLevel`.
 * A timed task takes no slot, so it does not count: a morning pill must not end the day.
 */
export function getDayProgress(doneTasks, energyLevel, today) {
  const doneTodayCount = doneTasks.filter(
    (task) => !isTimedTask(task, today),
  ).length;
  return {
    hasCompletedToday: doneTasks.length > 0,
    doneTodayCount,
    isEnoughForToday: doneTodayCount >= RULE_BY_LEVEL[energyLevel].maxTaskCount,
  };
}
