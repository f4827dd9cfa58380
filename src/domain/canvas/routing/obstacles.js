import { expandRect } from "../rects";
import { getDistance, getSquareAround } from "./polyline";
import { createSpatialIndex } from "./spatialIndex";

/** The distance between the `samples` of a route, in board units. */
export const SAMPLE_SPACING = 6;
/** End markers lie within this distance of their node, and labels beyond it. */
export const MARKER_ZONE = 14;

const LABEL_GAP = 3;
const MARKER_RADIUS = 7;
const PARALLEL_DISTANCE = 8;
const MAX_PARALLEL_SINE = 0.4;

/** What a new route must avoid: `nodeRects`, and the routes added so far. */
export function createObstacles(nodeRects) {
  const nodes = createSpatialIndex();
  const samples = createSpatialIndex();
  const labelsAndMarkers = createSpatialIndex();
  for (const rect of nodeRects) nodes.insertRect(rect);

  return {
    addRoute(route) {
      for (const { x, y, tangent } of route.samples)
        samples.insertRect({ x, y, width: 0, height: 0, tangent });
      labelsAndMarkers.insertRect(route.labelRect);
      labelsAndMarkers.insertRect(
        getSquareAround(route.marker.center, MARKER_RADIUS),
      );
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
