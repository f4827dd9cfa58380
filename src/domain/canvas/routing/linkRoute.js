import { getLabelSize } from "../labelSize";
import { computeLinkLine } from "../linkGeometry";
import { expandRect, getBounds } from "../rects";
import { findCurvePath } from "./curvePath";
import { findGridPath } from "./gridPath";
import { placeLabel } from "./labelPlacement";
import { MARKER_ZONE, SAMPLE_SPACING } from "./obstacles";
import { getPolylineBounds, samplePolyline } from "./polyline";
import { STUB_LENGTH, translatePoint } from "./ports";

const GRID_PITCH = 14;
// For a node with more links than it has ports at GRID_PITCH.
const FINE_GRID_PITCH = 10;
// Half the width of a marker or a zigzag.
const BOUNDS_MARGIN = 8;

/** For a node that others cover or enclose, so that no path leads to it. */
function getStraightPath(fromRect, toRect) {
  const { end, angle, length } = computeLinkLine(fromRect, toRect);
  const normal = { x: -Math.cos(angle), y: -Math.sin(angle) };
  return {
    points: [translatePoint(end, normal, Math.max(length, STUB_LENGTH)), end],
    endPort: { point: end, normal },
  };
}

function findSpaciousPath(fromRect, toRect, labelSize, obstacles) {
  return (
    findCurvePath(fromRect, toRect, labelSize, obstacles) ??
    findGridPath(fromRect, toRect, obstacles, GRID_PITCH)
  );
}

/**
 * The route `{ samples, marker, labelRect, leader, bounds }` of a link, in board
 * units. `marker` is the `{ center, angle }` of its end marker. `hasHub` is true
 * if one of its nodes needs all of its ports.
 */
export function computeRoute(
  { fromRect, toRect, relation, hasHub },
  obstacles,
) {
  const labelSize = getLabelSize(relation, 1);
  const { points, endPort } =
    (hasHub
      ? null
      : findSpaciousPath(fromRect, toRect, labelSize, obstacles)) ??
    findGridPath(fromRect, toRect, obstacles, FINE_GRID_PITCH) ??
    getStraightPath(fromRect, toRect);
  const samples = samplePolyline(points, SAMPLE_SPACING);
  const { labelRect, leader } = placeLabel(samples, labelSize, obstacles);
  const { point, normal } = endPort;
  const bounds = getBounds([getPolylineBounds(points), labelRect]);
  return {
    samples,
    marker: {
      center: translatePoint(point, normal, MARKER_ZONE / 2),
      angle: Math.atan2(-normal.y, -normal.x),
    },
    labelRect,
    leader,
    bounds: expandRect(bounds, BOUNDS_MARGIN, BOUNDS_MARGIN),
  };
}
