const DAY_MS = 86400000;
const MAX_STEP_MS = 2 * DAY_MS;
const CONFIRMATION_DELAY_MS = 3 * DAY_MS;

const isNear = (instant, other) => Math.abs(instant - other) <= MAX_STEP_MS;

/**
 * Returns the next state of `clock`, given the phone's time `now`.
 * - `confirmedAt`: the time up to which retention periods count. It follows a step of
 *   up to MAX_STEP_MS at once.
 * - `jumpedAt`: the phone's time after a longer step, or null. Such a jump is either an
 *   absence or a wrong clock, so it counts only CONFIRMATION_DELAY_MS later.
 * - `readAt`: the latest `now`, which becomes `confirmedAt` when a jump is confirmed.
 */
export function advanceRetentionClock(clock, now) {
  const isJumpConfirmed =
    clock.jumpedAt !== null && now - clock.jumpedAt >= CONFIRMATION_DELAY_MS;
  const confirmedAt = isJumpConfirmed ? clock.readAt : clock.confirmedAt;
  if (isNear(now, clock.confirmedAt) || isNear(now, confirmedAt))
    return { confirmedAt: now, jumpedAt: null, readAt: now };
  const jumpedAt = isJumpConfirmed ? now : Math.min(clock.jumpedAt ?? now, now);
  return { confirmedAt, jumpedAt, readAt: now };
}
