import { getCenter } from "../viewport";
import { findClearLabelRect } from "./labelPlacement";
import { SAMPLE_SPACING } from "./obstacles";
import {
  flattenBezier,
  getDistance,
  getPolylineLength,
  samplePolyline,
} from "./polyline";
import { DIRECTIONS, isPortFree, listPorts, translatePoint } from "./ports";

const PORT_PITCH = 22;
const PORT_SPACING = 16;
const NODE_CLEARANCE = 10;
const SEGMENT_COUNT = 20;
const MAX_CURVE_SPAN = 900;
// Handle lengths of an arc, which leaves and enters on the same side.
const ARC_HANDLE_LENGTHS = [36, 64, 96, 136];

const projectOffset = (from, to, direction) =>
  (to.x - from.x) * direction.x + (to.y - from.y) * direction.y;

/** For each side of `rect`, the free port nearest its middle, then nearest `target`. */
function listSidePorts(rect, target, obstacles) {
  const center = getCenter(rect);
  const getCost = ({ point }) =>
    getDistance(point, center) + getDistance(point, target) / 100;
  return DIRECTIONS.flatMap(
    (normal) =>
      listPorts(rect, normal, center, PORT_PITCH)
        .sort((left, right) => getCost(left) - getCost(right))
        .find((port) => isPortFree(port, obstacles, PORT_SPACING)) ?? [],
  );
}

/** The control points of each cubic curve to try between two ports. */
function listControlPoints(from, to) {
  const fromReach = projectOffset(from.anchor, to.anchor, from.normal);
  const toReach = projectOffset(to.anchor, from.anchor, to.normal);
  const createControlPoints = (fromLength, toLength) => [
    from.anchor,
    translatePoint(from.anchor, from.normal, fromLength),
    translatePoint(to.anchor, to.normal, toLength),
    to.anchor,
  ];
  if (from.normal === to.normal) {
    return ARC_HANDLE_LENGTHS.map((length) =>
      createControlPoints(
        length + Math.max(0, fromReach),
        length + Math.max(0, toReach),
      ),
    );
  }
  if (fromReach <= 0 || toReach <= 0) return [];
  return [createControlPoints(fromReach / 2, toReach / 2)];
}

/**
 * The shortest single curve `{ points, endPort }` between two rectangles that
 * touches no obstacle and has room for a label of `labelSize`, or null.
 */
export function findCurvePath(fromRect, toRect, labelSize, obstacles) {
  const fromCenter = getCenter(fromRect);
  const toCenter = getCenter(toRect);
  if (getDistance(fromCenter, toCenter) > MAX_CURVE_SPAN) return null;
  const endPorts = listSidePorts(toRect, fromCenter, obstacles);
  const curves = listSidePorts(fromRect, toCenter, obstacles)
    .flatMap((startPort) =>
      endPorts.flatMap((endPort) =>
        listControlPoints(startPort, endPort).map((controlPoints) => ({
          startPort,
          endPort,
          controlPoints,
          cost: getPolylineLength([fromCenter, ...controlPoints, toCenter]),
        })),
      ),
    )
    .sort((left, right) => left.cost - right.cost);
  const isBlocked = (sample) =>
    obstacles.isNearNode(sample, NODE_CLEARANCE) ||
    obstacles.isNearLabelOrMarker(sample) ||
    obstacles.isAlongLine(sample, sample.tangent);

  for (const { startPort, endPort, controlPoints } of curves) {
    const curve = flattenBezier(controlPoints, SEGMENT_COUNT);
    const samples = samplePolyline(curve, SAMPLE_SPACING);
    if (
      !samples.some(isBlocked) &&
      findClearLabelRect(samples, labelSize, obstacles)
    )
      return { points: [startPort.point, ...curve, endPort.point], endPort };
  }
  return null;
}
