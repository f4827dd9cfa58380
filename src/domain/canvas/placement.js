import { containsRect, doRectsOverlap, expandRect } from "./rects";
import { getCenter } from "./viewport";

const MIN_GAP = 12;
const LINK_GAP = 54;

function listNeighbourRects(rect, centered) {
  const columns = [
    rect.x - LINK_GAP - centered.width,
    rect.x + rect.width + LINK_GAP,
  ];
  const rows = [
    rect.y - LINK_GAP - centered.height,
    rect.y + rect.height + LINK_GAP,
  ];
  return [
    ...columns.map((x) => ({ ...centered, x, y: rect.y })),
    ...rows.map((y) => ({ ...centered, x: rect.x, y })),
  ];
}

/**
 * Returns the `{ x, y }` at which a rectangle of `size` overlaps none of `rects`:
 * inside `view` if there is room, and as near to `target` as possible. There is
 * always one, to the right of the rightmost rectangle.
 */
export function findFreePosition(rects, size, view, target = getCenter(view)) {
  const centered = {
    x: target.x - size.width / 2,
    y: target.y - size.height / 2,
    ...size,
  };
  const { candidate } = [
    centered,
    ...rects.flatMap((rect) => listNeighbourRects(rect, centered)),
  ]
    .map((rect) => ({
      candidate: rect,
      isInView: rect === centered || containsRect(view, rect),
      distance: Math.hypot(rect.x - centered.x, rect.y - centered.y),
    }))
    .sort(
      (left, right) =>
        right.isInView - left.isInView || left.distance - right.distance,
    )
    .find((entry) => {
      const clearance = expandRect(entry.candidate, MIN_GAP, MIN_GAP);
      return !rects.some((rect) => doRectsOverlap(clearance, rect));
    });
  return { x: Math.round(candidate.x), y: Math.round(candidate.y) };
}
