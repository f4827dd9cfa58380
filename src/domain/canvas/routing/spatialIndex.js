import { doRectsOverlap } from "../rects";

const CELL_SIZE = 128;
const KEY_STRIDE = 2 ** 15;

/** Whether `predicate(key)` holds for a cell that `rect` touches. */
function hasCell({ x, y, width, height }, predicate) {
  const lastColumn = Math.floor((x + width) / CELL_SIZE);
  const lastRow = Math.floor((y + height) / CELL_SIZE);
  for (let row = Math.floor(y / CELL_SIZE); row <= lastRow; row += 1) {
    const firstColumn = Math.floor(x / CELL_SIZE);
    for (let column = firstColumn; column <= lastColumn; column += 1) {
      if (predicate(row * KEY_STRIDE + column)) return true;
    }
  }
  return false;
}

/** A uniform grid of rectangles, for overlap queries of about a node's size. */
export function createSpatialIndex() {
  const cells = new Map();
  return {
    insertRect(rect) {
      hasCell(rect, (key) => {
        if (!cells.has(key)) cells.set(key, []);
        cells.get(key).push(rect);
        return false;
      });
    },
    /** Whether a rectangle overlaps `area` and, if given, satisfies `predicate`. */
    hasOverlap: (area, predicate) =>
      hasCell(area, (key) =>
        cells
          .get(key)
          ?.some(
            (rect) =>
              doRectsOverlap(rect, area) && (!predicate || predicate(rect)),
          ),
      ),
  };
}
