import { MINUTE_MS } from "../dates";

export const TIMER_MINUTE_OPTIONS = [5, 10, 25];
export const EXTENSION_MINUTES = 5;

const EXTENSION_MS = EXTENSION_MINUTES * MINUTE_MS;
const ENDED_EXPIRY_MS = 60 * MINUTE_MS;
const PAUSED_EXPIRY_MS = 12 * 60 * MINUTE_MS;

export function createTimer(taskId, minutes, now) {
  const durationMs = minutes * MINUTE_MS;
  return {
    taskId,
    durationMs,
    endsAt: now + durationMs,
    pausedAt: null,
    pausedRemainingMs: null,
  };
}

const isPaused = (timer) => timer.endsAt === null;

/** Clamped to `durationMs`, because the system clock can be set back. */
export function getRemainingMs(timer, now) {
  if (isPaused(timer)) return timer.pausedRemainingMs;
  return Math.min(Math.max(timer.endsAt - now, 0), timer.durationMs);
}

/** Returns "running", "paused" or "ended". */
export function getTimerStatus(timer, now) {
  if (getRemainingMs(timer, now) === 0) return "ended";
  return isPaused(timer) ? "paused" : "running";
}

/** An expired timer ended, or was paused, too long ago to be shown. */
export function isTimerExpired(timer, now) {
  return isPaused(timer)
    ? now - timer.pausedAt > PAUSED_EXPIRY_MS
    : now - timer.endsAt > ENDED_EXPIRY_MS;
}

export function pauseTimer(timer, now) {
  if (getTimerStatus(timer, now) !== "running") return timer;
  return {
    ...timer,
    endsAt: null,
    pausedAt: now,
    pausedRemainingMs: getRemainingMs(timer, now),
  };
}

export function resumeTimer(timer, now) {
  return {
    ...timer,
    endsAt: now + getRemainingMs(timer, now),
    pausedAt: null,
    pausedRemainingMs: null,
  };
}

/** Adds `EXTENSION_MINUTES`, and runs the timer. An ended timer restarts at `now`. */
export function extendTimer(timer, now) {
  if (getTimerStatus(timer, now) === "ended")
    return createTimer(timer.taskId, EXTENSION_MINUTES, now);
  return {
    ...timer,
    durationMs: timer.durationMs + EXTENSION_MS,
    endsAt: now + getRemainingMs(timer, now) + EXTENSION_MS,
    pausedAt: null,
    pausedRemainingMs: null,
  };
}

/** The remaining fraction, from 1 to 0. With `isStepped` it changes once a minute. */
export function getRemainingFraction(timer, now, isStepped) {
  const remainingMs = isStepped
    ? getRemainingMinutes(timer, now) * MINUTE_MS
    : getRemainingMs(timer, now);
  return remainingMs / timer.durationMs;
}

export function getRemainingMinutes(timer, now) {
  return Math.ceil(getRemainingMs(timer, now) / MINUTE_MS);
}
