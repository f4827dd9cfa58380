import { MINUTE_MS } from "../domain/dates";
import {
  getRemainingMinutes,
  getTimerStatus,
} from "../domain/focus/focusTimer";
import { formatCount } from "./formatCount";

/** "Book a haircut · step 2 of 3". */
export function describeStep(task, subtask) {
  const stepNumber = task.subtasks.indexOf(subtask) + 1;
  return `${task.title} · step ${stepNumber} of ${task.subtasks.length}`;
}

/** Returns `{ title, caption }`, such as "6 min" and "left of 10". */
export function describeTimer(timer, now) {
  const status = getTimerStatus(timer, now);
  if (status === "ended")
    return { title: "Time’s up", caption: "Stop, or keep going" };
  return {
    title: `${getRemainingMinutes(timer, now)} min`,
    caption:
      status === "paused"
        ? "Paused"
        : `left of ${timer.durationMs / MINUTE_MS}`,
  };
}

/** "6 min left", "Timer paused" or "Time’s up". */
export function summarizeTimer(timer, now) {
  const status = getTimerStatus(timer, now);
  if (status === "paused") return "Timer paused";
  const { title } = describeTimer(timer, now);
  return status === "running" ? `${title} left` : title;
}

/** The `{ title, message }` that Just one thing shows in place of a task. */
export function describeFocusEnd({
  isEnoughForToday,
  doneTodayCount,
  hasSkippedTasks,
}) {
  if (isEnoughForToday)
    return {
      title: "That’s enough for today.",
      message: `You did ${doneTodayCount === 1 ? "one thing" : formatCount(doneTodayCount, "thing")}. Anything else can wait.`,
    };
  if (hasSkippedTasks && doneTodayCount === 0)
    return {
      title: "None of those, then.",
      message: "That’s fine. They stay in Planner.",
    };
  return {
    title: "That’s enough for now.",
    message: hasSkippedTasks
      ? "What you passed over stays in Planner."
      : "Nothing else fits your energy right now.",
  };
}
