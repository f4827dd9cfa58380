import { layOutNode, NODE_METRICS } from "../canvas/nodeLayout";
import { toCoordinate } from "../entities/canvasNode";

// In board units: room for a link's label between two ideas.
const COLUMN_GAP = 120;
const ROW_GAP = 64;
// In the file's pixels: ideas that start closer than this share a column or a row.
const COLUMN_TOLERANCE = 120;
const ROW_TOLERANCE = 50;

const getRect = (idea) => layOutNode({ ...idea, noteId: null }, 1).rect;
const getBottom = (rect) => rect.y + rect.height;
const sortByAxis = (ideas, axis) =>
  [...ideas].sort((first, second) => first[axis] - second[axis]);

/** Maps each of `ideas` to its rectangle, except those that overlap a higher one. */
function findClearRects(ideas) {
  const rectsByIdea = new Map();
  let activeRects = [];
  for (const idea of sortByAxis(ideas, "y")) {
    const rect = getRect(idea);
    activeRects = activeRects.filter((other) => getBottom(other) > rect.y);
    const isOverlapping = activeRects.some(
      (other) =>
        rect.x < other.x + other.width && other.x < rect.x + rect.width,
    );
    if (isOverlapping) continue;
    activeRects.push(rect);
    rectsByIdea.set(idea, rect);
  }
  return rectsByIdea;
}

/** Groups `ideas` in ascending order of `axis`. A group spans less than `tolerance`. */
function groupByAxis(ideas, axis, tolerance) {
  const groups = [];
  for (const idea of sortByAxis(ideas, axis)) {
    const group = groups.at(-1);
    if (group && idea[axis] - group[0][axis] < tolerance) group.push(idea);
    else groups.push([idea]);
  }
  return groups;
}

/**
 * Maps `ideas` to positions on a grid that starts at `origin`. Only their order on
 * each axis matters, so any scale or distance gives a compact board. Ideas in the
 * same cell are stacked.
 */
function arrangeOnGrid(ideas, origin) {
  const xByIdea = new Map(
    groupByAxis(ideas, "x", COLUMN_TOLERANCE).flatMap((column, index) =>
      column.map((idea) => [
        idea,
        origin.x + index * (NODE_METRICS.width + COLUMN_GAP),
      ]),
    ),
  );
  const positionsByIdea = new Map();
  let nextRowY = origin.y;
  for (const row of groupByAxis(ideas, "y", ROW_TOLERANCE)) {
    const rowY = nextRowY;
    const nextYByX = new Map();
    for (const idea of row) {
      const x = xByIdea.get(idea);
      const y = nextYByX.get(x) ?? rowY;
      const { height } = getRect({ ...idea, width: NODE_METRICS.width });
      positionsByIdea.set(idea, { x, y, width: NODE_METRICS.width });
      nextYByX.set(x, y + Math.ceil(height) + ROW_GAP);
      nextRowY = Math.max(nextRowY, nextYByX.get(x));
    }
  }
  return positionsByIdea;
}

function getPointBelow(rects) {
  if (rects.length === 0) return { x: 0, y: 0 };
  const lowest = rects.reduce((first, second) =>
    getBottom(second) > getBottom(first) ? second : first,
  );
  return { x: lowest.x, y: Math.ceil(getBottom(lowest)) + ROW_GAP };
}

const isOnBoard = ({ x, y }) => toCoordinate(x) === x && toCoordinate(y) === y;

/**
 * Maps each of `ideas` to an `{ x, y, width }` at which it overlaps no other. An idea
 * with `canKeepPosition` keeps it unless it overlaps a higher idea. The others go on a
 * grid below those.
 */
export function computePositions(ideas) {
  const keptRects = findClearRects(
    ideas.filter((idea) => idea.canKeepPosition),
  );
  const arranged = arrangeOnGrid(
    ideas.filter((idea) => !keptRects.has(idea)),
    getPointBelow([...keptRects.values()]),
  );
  return [...arranged.values()].every(isOnBoard)
    ? new Map([...keptRects, ...arranged])
    : arrangeOnGrid(ideas, { x: 0, y: 0 });
}
