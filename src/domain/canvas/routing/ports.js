// A port `{ point, normal, anchor }` is where a link meets a node. The link runs
// straight from `point`, on the edge, to `anchor`, which leaves room for a marker.
import { getCenter } from "../viewport";

export const STUB_LENGTH = 12;
export const DIRECTIONS = [
  { x: 0, y: 1 },
  { x: 1, y: 0 },
  { x: 0, y: -1 },
  { x: -1, y: 0 },
];

const CORNER_INSET = 9;
const ANCHOR_CLEARANCE = 5;

export const translatePoint = (point, direction, distance) => ({
  x: point.x + direction.x * distance,
  y: point.y + direction.y * distance,
});

/** The ports on the side of `rect` that faces `normal`, at multiples of `pitch` from `origin`. */
export function listPorts(rect, normal, origin, pitch) {
  const [axis, length, depth] =
    normal.x === 0
      ? ["x", rect.width, rect.height]
      : ["y", rect.height, rect.width];
  const middle = translatePoint(getCenter(rect), normal, depth / 2);
  const firstIndex = Math.ceil(
    (rect[axis] + CORNER_INSET - origin[axis]) / pitch,
  );
  const end = rect[axis] + length - CORNER_INSET;
  const ports = [];
  for (let at = origin[axis] + firstIndex * pitch; at <= end; at += pitch) {
    const point = { ...middle, [axis]: at };
    const anchor = translatePoint(point, normal, STUB_LENGTH);
    ports.push({ point, normal, anchor });
  }
  return ports;
}

/** Whether `port` is clear of other nodes, and `spacing` away from other lines. */
export function isPortFree({ point, normal, anchor }, obstacles, spacing) {
  return (
    !obstacles.isNearNode(anchor, ANCHOR_CLEARANCE) &&
    !obstacles.isNearLine(
      translatePoint(point, normal, STUB_LENGTH / 2),
      spacing,
    )
  );
}
