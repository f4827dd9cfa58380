const MAX_INTERVAL_MS = 300;
const MAX_DISTANCE = 30;

/** Each tap is `{ x, y, time }`. `previousTap` is null before the first. */
export function isDoubleTap(previousTap, tap) {
  return (
    previousTap !== null &&
    Math.abs(tap.time - previousTap.time) <= MAX_INTERVAL_MS &&
    Math.hypot(tap.x - previousTap.x, tap.y - previousTap.y) <= MAX_DISTANCE
  );
}
