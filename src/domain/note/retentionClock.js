const DAY_MS = 86400000;
const MAX_STEP_MS = 2 * DAY_MS;
const CONFIRMATION_DELAY_MS = 3 * DAY_MS;

const isNear = (instant, other) => Math.abs(instant - other) <= MAX_STEP_MS;

/**
 * Returns `clock` after it has read `now` from the phone. Retention counts up to
 * `confirmedAt`, which follows small steps at once. A jump is either an absence or a
 * wrong clock, so it counts only once the phone's clock has run on from `jumpedAt`.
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
