import { expandRect } from "../rects";
import { getDistance, getSquareAround } from "./polyline";
import { createSpatialIndex } from "./spatialIndex";

/** The distance between the `samples` of a route, in board units. */
export const SAMPLE_SPACING = 6;
/** End markers lie within this distance of their node, and labels beyond it. */
export const MARKER_ZONE = 14;

const SAMPLE_CELL_SIZE = 48;
const LABEL_GAP = 3;
const MARKER_RADIUS = 7;
const PARALLEL_DISTANCE = 8;
const MAX_PARALLEL_SINE = 0.4;

/** What a new route must avoid: the nodes and the routes that were added and not removed. */
export function createObstacles() {
  const nodes = createSpatialIndex();
  const samples = createSpatialIndex(SAMPLE_CELL_SIZE);
  const labelsAndMarkers = createSpatialIndex();
  const rectsByRoute = new Map();

  return {
    addNode: nodes.insertRect,
    removeNode: nodes.removeRect,
    addRoute(route) {
      const sampleRects = route.samples.map(({ x, y, tangent }) => ({
        x,
        y,
        width: 0,
        height: 0,
        tangent,
      }));
      const markerRect = getSquareAround(route.marker.center, MARKER_RADIUS);
      rectsByRoute.set(route, { sampleRects, markerRect });
      sampleRects.forEach(samples.insertRect);
      [route.labelRect, markerRect].forEach(labelsAndMarkers.insertRect);
    },
    removeRoute(route) {
      const { sampleRects, markerRect } = rectsByRoute.get(route);
      rectsByRoute.delete(route);
      sampleRects.forEach(samples.removeRect);
      [route.labelRect, markerRect].forEach(labelsAndMarkers.removeRect);
    },
    isNearNode: (point, clearance) =>
      nodes.hasOverlap(getSquareAround(point, clearance)),
    isNearLine: (point, clearance) =>
      samples.hasOverlap(
        getSquareAround(point, clearance),
        (sample) => getDistance(sample, point) < clearance,
      ),
    isNearLabelOrMarker: (point) =>
      labelsAndMarkers.hasOverlap(getSquareAround(point, LABEL_GAP)),
    /** Whether a line at `point` with unit `tangent` would run along another. */
    isAlongLine: (point, tangent) =>
      samples.hasOverlap(
        getSquareAround(point, PARALLEL_DISTANCE),
        (sample) =>
          Math.abs(
            sample.tangent.x * tangent.y - sample.tangent.y * tangent.x,
          ) < MAX_PARALLEL_SINE,
      ),
    canHoldLabel: (rect) =>
      !nodes.hasOverlap(expandRect(rect, MARKER_ZONE, MARKER_ZONE)) &&
      !labelsAndMarkers.hasOverlap(expandRect(rect, LABEL_GAP, LABEL_GAP)),
    coversLine: (rect) =>
      samples.hasOverlap(expandRect(rect, LABEL_GAP, LABEL_GAP)),
  };
}
