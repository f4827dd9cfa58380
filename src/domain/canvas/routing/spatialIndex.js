import { doRectsOverlap } from "../rects";

const KEY_STRIDE = 2 ** 15;

/** A uniform grid of rectangles, for overlap queries of about `cellSize`. */
export function createSpatialIndex(cellSize = 128) {
  const cells = new Map();

  /** Whether `predicate(key)` holds for a cell that the rectangle touches. */
  function hasCell({ x, y, width, height }, predicate) {
    const firstColumn = Math.floor(x / cellSize);
    const lastColumn = Math.floor((x + width) / cellSize);
    const lastRow = Math.floor((y + height) / cellSize);
    for (let row = Math.floor(y / cellSize); row <= lastRow; row += 1) {
      for (let column = firstColumn; column <= lastColumn; column += 1) {
        if (predicate(row * KEY_STRIDE + column)) return true;
      }
    }
    return false;
  }

  return {
    insertRect(rect) {
      hasCell(rect, (key) => {
        if (!cells.has(key)) cells.set(key, []);
        cells.get(key).push(rect);
        return false;
      });
    },
    /** `rect` must be the object that was inserted. */
    removeRect(rect) {
      hasCell(rect, (key) => {
        cells.set(
          key,
          cells.get(key).filter((other) => other !== rect),
        );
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
