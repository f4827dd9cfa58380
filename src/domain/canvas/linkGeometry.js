import { getCenter } from "./viewport";

/** The distance from `point`, inside `rect`, to its edge along unit `direction`. */
function getExitDistance(rect, point, direction) {
  "worklet";
  const distanceX =
    direction.x > 0 ? rect.x + rect.width - point.x : point.x - rect.x;
  const distanceY =
    direction.y > 0 ? rect.y + rect.height - point.y : point.y - rect.y;
  return Math.min(
    direction.x === 0 ? Infinity : distanceX / Math.abs(direction.x),
    direction.y === 0 ? Infinity : distanceY / Math.abs(direction.y),
  );
}

function movePoint(point, direction, distance) {
  "worklet";
  return {
    x: point.x + direction.x * distance,
    y: point.y + direction.y * distance,
  };
}

/**
 * The straight line from the edge of `fromRect` to the edge of `toRect`.
 * Its `length` is 0 when the rectangles overlap along the line.
 */
export function computeLinkLine(fromRect, toRect) {
  "worklet";
  const fromCenter = getCenter(fromRect);
  const toCenter = getCenter(toRect);
  const angle = Math.atan2(
    toCenter.y - fromCenter.y,
    toCenter.x - fromCenter.x,
  );
  const forward = { x: Math.cos(angle), y: Math.sin(angle) };
  const startInset = getExitDistance(fromRect, fromCenter, forward);
  const endInset = getExitDistance(toRect, toCenter, {
    x: -forward.x,
    y: -forward.y,
  });
  const centerDistance = Math.hypot(
    toCenter.x - fromCenter.x,
    toCenter.y - fromCenter.y,
  );
  const length = Math.max(0, centerDistance - startInset - endInset);
  const start = movePoint(fromCenter, forward, startInset);
  return {
    start,
    end: movePoint(start, forward, length),
    labelCenter: movePoint(start, forward, length / 2),
    angle,
    length,
  };
}
