import { groupByKey } from "../../utils/groupByKey";
import { getCenter } from "./viewport";

// Lanes stay within this distance of the centre line, which is inside any node.
const MAX_LANE_OFFSET = 18;
export const CENTER_LANE = { offset: 0, labelFraction: 0.5 };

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
 * The straight line from the edge of `fromRect` to the edge of `toRect`, in
 * `lane`. Its `length` is 0 when the rectangles overlap along the line.
 */
export function computeLinkLine(fromRect, toRect, lane) {
  "worklet";
  const fromCenter = getCenter(fromRect);
  const toCenter = getCenter(toRect);
  const angle = Math.atan2(
    toCenter.y - fromCenter.y,
    toCenter.x - fromCenter.x,
  );
  const forward = { x: Math.cos(angle), y: Math.sin(angle) };
  const sideways = { x: -forward.y, y: forward.x };
  const fromPoint = movePoint(fromCenter, sideways, lane.offset);
  const toPoint = movePoint(toCenter, sideways, lane.offset);
  const startInset = getExitDistance(fromRect, fromPoint, forward);
  const endInset = getExitDistance(toRect, toPoint, {
    x: -forward.x,
    y: -forward.y,
  });
  const centerDistance = Math.hypot(
    toCenter.x - fromCenter.x,
    toCenter.y - fromCenter.y,
  );
  const length = Math.max(0, centerDistance - startInset - endInset);
  const start = movePoint(fromPoint, forward, startInset);
  return {
    start,
    end: movePoint(start, forward, length),
    labelCenter: movePoint(start, forward, length * lane.labelFraction),
    angle,
    length,
  };
}

function getLane(link, index, laneCount) {
  if (laneCount === 1) return CENTER_LANE;
  // A position from -1 to 1, as seen from the node with the lower id.
  const position = (2 * index) / (laneCount - 1) - 1;
  const ownPosition = link.fromNodeId < link.toNodeId ? position : -position;
  return {
    offset: ownPosition * MAX_LANE_OFFSET,
    labelFraction: 0.5 + ownPosition * 0.2,
  };
}

/** Gives each link a `lane`, so that links between the same two nodes stay apart. */
export function assignLanes(links) {
  const linksByPair = groupByKey(links, (link) =>
    [link.fromNodeId, link.toNodeId].sort().join(),
  );
  return [...linksByPair.values()].flatMap((pairLinks) =>
    pairLinks.map((link, index) => ({
      ...link,
      lane: getLane(link, index, pairLinks.length),
    })),
  );
}

export function getDistanceToLine({ start, angle, length }, point) {
  const forward = { x: Math.cos(angle), y: Math.sin(angle) };
  const projection =
    (point.x - start.x) * forward.x + (point.y - start.y) * forward.y;
  const nearest = movePoint(
    start,
    forward,
    Math.min(length, Math.max(0, projection)),
  );
  return Math.hypot(point.x - nearest.x, point.y - nearest.y);
}
