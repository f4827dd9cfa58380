import { MARKER_ZONE, SAMPLE_SPACING } from "./obstacles";
import {
  flattenBezier,
  getDistance,
  getPolylineBounds,
  interpolatePoint,
  samplePolyline,
} from "./polyline";
import {
  DIRECTIONS,
  isPortFree,
  listPorts,
  STUB_LENGTH,
  translatePoint,
} from "./ports";
import { createPriorityQueue } from "./priorityQueue";

const GRID_ORIGIN = { x: 0, y: 0 };
const NODE_CLEARANCE = 5;
const CORNER_RADII = [56, 28, 14, 6];
const CORNER_SEGMENT_COUNT = 8;
// Costs, in grid steps.
const COSTS = { turn: 3, markerZone: 2, labelOrMarker: 8, sharedLine: 60 };
// Above 1, the search gives up the shortest path for far fewer expansions.
const HEURISTIC_WEIGHT = 3;
const MAX_EXPANSION_COUNT = 30000;
const KEY_STRIDE = 2 ** 22;

const getPointKey = ({ x, y }) => y * KEY_STRIDE + x;
const getStateKey = (point, direction) =>
  getPointKey(point) * DIRECTIONS.length + DIRECTIONS.indexOf(direction);

/** The distance from `value` to the interval of `length` at `start`. */
const getGap = (value, start, length) =>
  Math.max(0, start - value, value - start - length);

/** The free ports of `rect`, each with the first `gridPoint` beyond its anchor. */
function listGridPorts(rect, obstacles, pitch) {
  const snapOutwards = (value, sign) =>
    (sign < 0 ? Math.floor(value / pitch) : Math.ceil(value / pitch)) * pitch;
  return DIRECTIONS.flatMap((normal) =>
    listPorts(rect, normal, GRID_ORIGIN, pitch),
  )
    .map((port) => ({
      ...port,
      gridPoint: {
        x: snapOutwards(port.anchor.x, port.normal.x),
        y: snapOutwards(port.anchor.y, port.normal.y),
      },
    }))
    .filter(
      (port) =>
        isPortFree(port, obstacles, pitch - 1) &&
        !obstacles.isNearNode(port.gridPoint, NODE_CLEARANCE),
    );
}

function getStepCost(point, direction, obstacles) {
  const isInMarkerZone = obstacles.isNearNode(point, MARKER_ZONE);
  if (isInMarkerZone && obstacles.isNearNode(point, NODE_CLEARANCE))
    return Infinity;
  return (
    1 +
    (isInMarkerZone ? COSTS.markerZone : 0) +
    (obstacles.isNearLabelOrMarker(point) ? COSTS.labelOrMarker : 0) +
    (obstacles.isAlongLine(point, direction) ? COSTS.sharedLine : 0)
  );
}

/** A* from any of `startPorts` to any of `endPorts`. Returns the last state, or null. */
function searchGrid(startPorts, endPorts, obstacles, pitch) {
  const endPortsByKey = new Map(
    endPorts.map((port) => [getPointKey(port.gridPoint), port]),
  );
  const target = getPolylineBounds(endPorts.map((port) => port.gridPoint));
  const queue = createPriorityQueue();
  const costs = new Map();

  function addState(point, direction, previous, baseCost) {
    const key = getStateKey(point, direction);
    if (costs.get(key) <= baseCost) return;
    costs.set(key, baseCost);
    const cost = baseCost + getStepCost(point, direction, obstacles);
    if (cost === Infinity) return;
    const distance =
      getGap(point.x, target.x, target.width) +
      getGap(point.y, target.y, target.height);
    const priority = cost + (HEURISTIC_WEIGHT * distance) / pitch;
    queue.push({ point, direction, previous, cost, priority });
  }

  for (const port of startPorts)
    addState(
      port.gridPoint,
      port.normal,
      { point: port.point, port, previous: null },
      0,
    );
  const expandedKeys = new Set();
  while (expandedKeys.size < MAX_EXPANSION_COUNT) {
    const state = queue.pop();
    if (!state) break;
    const { point, direction, cost } = state;
    const key = getStateKey(point, direction);
    if (expandedKeys.has(key)) continue;
    expandedKeys.add(key);
    const endPort = endPortsByKey.get(getPointKey(point));
    if (endPort && endPort.normal !== direction)
      return { point: endPort.point, previous: state, port: endPort };
    for (const next of DIRECTIONS) {
      const isReversal = next.x === -direction.x && next.y === -direction.y;
      const turnCost = next === direction ? 0 : COSTS.turn;
      if (!isReversal)
        addState(
          translatePoint(point, next, pitch),
          next,
          state,
          cost + turnCost,
        );
    }
  }
  return null;
}

function listStates(lastState) {
  const states = [];
  for (let state = lastState; state; state = state.previous) states.push(state);
  return states.reverse();
}

/** The ends and the corners of the path through `states`. */
function listVertices(states) {
  const points = states.map(({ point }) => point);
  return points.filter((_, index) => {
    const before = points[index - 1];
    const after = points[index + 1];
    return !before || !after || (before.x !== after.x && before.y !== after.y);
  });
}

/** Replaces each corner with the widest curve that touches no obstacle. */
function roundCorners(vertices, obstacles) {
  const lastIndex = vertices.length - 1;
  const isBlocked = (sample) =>
    obstacles.isNearNode(sample, NODE_CLEARANCE) ||
    obstacles.isAlongLine(sample, sample.tangent);

  return vertices.flatMap((corner, index) => {
    if (index === 0 || index === lastIndex) return [corner];
    const getCurveEnd = (neighborIndex, radius) => {
      const length = getDistance(corner, vertices[neighborIndex]);
      const isPort = neighborIndex === 0 || neighborIndex === lastIndex;
      const maxRadius = isPort ? length - STUB_LENGTH : length / 2;
      const fraction = Math.min(radius, maxRadius) / length;
      return interpolatePoint(corner, vertices[neighborIndex], fraction);
    };
    for (const radius of CORNER_RADII) {
      const curve = flattenBezier(
        [
          getCurveEnd(index - 1, radius),
          corner,
          getCurveEnd(index + 1, radius),
        ],
        CORNER_SEGMENT_COUNT,
      );
      if (!samplePolyline(curve, SAMPLE_SPACING).some(isBlocked)) return curve;
    }
    return [corner];
  });
}

/** A path `{ points, endPort }` around the nodes, on a grid of `pitch`, or null. */
export function findGridPath(fromRect, toRect, obstacles, pitch) {
  const endPorts = listGridPorts(toRect, obstacles, pitch);
  const startPorts = listGridPorts(fromRect, obstacles, pitch);
  // A search into a congested end floods the grid, so it starts from that end.
  const isReversed = endPorts.length < startPorts.length;
  const lastState = isReversed
    ? searchGrid(endPorts, startPorts, obstacles, pitch)
    : searchGrid(startPorts, endPorts, obstacles, pitch);
  if (!lastState) return null;
  const states = listStates(lastState);
  if (isReversed) states.reverse();
  return {
    points: roundCorners(listVertices(states), obstacles),
    endPort: states.at(-1).port,
  };
}
