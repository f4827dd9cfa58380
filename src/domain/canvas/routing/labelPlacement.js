import { getDistance } from "./polyline";

const SEARCH_STEP = 12;

const centerRect = ({ x, y }, { width, height }) => ({
  x: x - width / 2,
  y: y - height / 2,
  width,
  height,
});

/** The rectangle of `size` on `samples`, nearest their middle, that satisfies `isFree`, or null. */
function findLabelRect(samples, size, isFree) {
  const middleIndex = Math.floor(samples.length / 2);
  for (let offset = 0; offset <= middleIndex; offset += 1) {
    for (const index of [middleIndex - offset, middleIndex + offset]) {
      const rect = samples[index] && centerRect(samples[index], size);
      if (rect && isFree(rect)) return rect;
    }
  }
  return null;
}

/** The label's rectangle on `samples`, if there is one that covers nothing. */
export function findClearLabelRect(samples, size, obstacles) {
  return findLabelRect(
    samples,
    size,
    (rect) => obstacles.canHoldLabel(rect) && !obstacles.coversLine(rect),
  );
}

/** Searches growing circles, which ends because the obstacles are finite. */
function findNearestLabelCenter(origin, size, obstacles) {
  for (
    let radius = SEARCH_STEP;
    ;
    radius += Math.max(SEARCH_STEP, radius / 8)
  ) {
    for (let angle = 0; angle < 2 * Math.PI; angle += Math.PI / 12) {
      const center = {
        x: origin.x + radius * Math.cos(angle),
        y: origin.y + radius * Math.sin(angle),
      };
      if (obstacles.canHoldLabel(centerRect(center, size))) return center;
    }
  }
}

/**
 * Returns `{ labelRect, leader }`. If no point of `samples` has room, the label
 * lies beside them, and `leader` is the polyline that joins it to the nearest.
 */
export function placeLabel(samples, size, obstacles) {
  const labelRect =
    findClearLabelRect(samples, size, obstacles) ??
    findLabelRect(samples, size, obstacles.canHoldLabel);
  if (labelRect) return { labelRect, leader: null };
  const middle = samples[Math.floor(samples.length / 2)];
  const center = findNearestLabelCenter(middle, size, obstacles);
  const nearest = samples.reduce((best, sample) =>
    getDistance(sample, center) < getDistance(best, center) ? sample : best,
  );
  return { labelRect: centerRect(center, size), leader: [nearest, center] };
}
