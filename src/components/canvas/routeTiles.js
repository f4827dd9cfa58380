import { expandRect } from "../../domain/canvas/rects";
import { getPolylineBounds } from "../../domain/canvas/routing/polyline";

// With samples 6 units apart, a tile's length is a multiple of every pattern's period.
const TILE_SAMPLE_COUNT = 40;
const TILE_MARGIN = 16;
const ZIGZAG_AMPLITUDE = 3;
const MARKER_RADIUS = 5;
// The samples at the end of a route that lie under its marker.
const MARKER_SAMPLE_COUNT = 2;

export const formatPolyline = (points) =>
  `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join("L")}`;

function applyZigzag(samples) {
  return samples.map(({ x, y, tangent }, index) => {
    const isEnd = index < 2 || index === samples.length - 1;
    const offset = isEnd ? 0 : (index % 2 === 0 ? 1 : -1) * ZIGZAG_AMPLITUDE;
    return { x: x - tangent.y * offset, y: y + tangent.x * offset };
  });
}

export const createTile = (points) => ({
  path: formatPolyline(points),
  bounds: expandRect(getPolylineBounds(points), TILE_MARGIN, TILE_MARGIN),
});

/**
 * Splits a route's line into short `{ path, bounds }` tiles, because Android
 * allocates a bitmap for each SVG surface. The line stops at its marker.
 */
export function listRouteTiles({ samples, marker }, isZigzag) {
  const lineSamples = samples.slice(0, -MARKER_SAMPLE_COUNT);
  const points = [
    ...(isZigzag ? applyZigzag(lineSamples) : lineSamples),
    {
      x: marker.center.x - MARKER_RADIUS * Math.cos(marker.angle),
      y: marker.center.y - MARKER_RADIUS * Math.sin(marker.angle),
    },
  ];
  const tileCount = Math.max(
    1,
    Math.ceil((points.length - 1) / TILE_SAMPLE_COUNT),
  );
  return Array.from({ length: tileCount }, (_, index) =>
    createTile(
      points.slice(
        index * TILE_SAMPLE_COUNT,
        (index + 1) * TILE_SAMPLE_COUNT + 1,
      ),
    ),
  );
}
