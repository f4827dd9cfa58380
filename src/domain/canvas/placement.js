import { layOutNode, MAX_NODE_SIZE } from "./nodeLayout";
import { doRectsOverlap, expandRect } from "./rects";

/**
 * The gap between nodes that holds the longest label and both ends of its link.
 * Labels scale with the board, so it is in board units at every text scale.
 */
export const LINK_GAP = { x: 164, y: 76 };
const DROP_GAP = { x: 8, y: 8 };
const UPWARD_COST_FACTOR = 2;

/** The rectangle of `node` in board units. An empty node reserves room for its text. */
export function layOutReservedRect(node) {
  const { rect } = layOutNode(node, 1);
  const isEmpty = !node.text && node.noteId === null;
  return isEmpty ? { ...rect, height: MAX_NODE_SIZE.height } : rect;
}

const doColumnsOverlap = (first, second) =>
  first.x < second.x + second.width && second.x < first.x + first.width;

/** Moves `rect` down until it overlaps none of `obstacles`. */
function shiftDown(rect, obstacles) {
  return obstacles
    .filter((obstacle) => doColumnsOverlap(rect, obstacle))
    .sort((first, second) => first.y - second.y)
    .reduce(
      (shifted, obstacle) =>
        doRectsOverlap(shifted, obstacle)
          ? { ...shifted, y: obstacle.y + obstacle.height }
          : shifted,
      rect,
    );
}

const mirrorRect = (rect) => ({ ...rect, y: -rect.y - rect.height });

function shiftUp(rect, obstacles) {
  return mirrorRect(shiftDown(mirrorRect(rect), obstacles.map(mirrorRect)));
}

const listObstacles = (rects, gap) =>
  rects.map((rect) => expandRect(rect, gap.x, gap.y));

/** The position near `rect` with the lowest `getCost` that is clear of `obstacles`. */
function findCheapestPosition(rect, obstacles, getCost) {
  const sideColumns = obstacles
    .filter((obstacle) => doRectsOverlap(rect, obstacle))
    .flatMap(({ x, width }) => [x + width, x - rect.width]);
  const [{ x, y }] = [...new Set([rect.x, ...sideColumns])]
    .flatMap((columnX) => [
      shiftDown({ ...rect, x: columnX }, obstacles),
      shiftUp({ ...rect, x: columnX }, obstacles),
    ])
    .sort((first, second) => getCost(first) - getCost(second));
  return { x, y };
}

/** The top of a column in `view`: its lowest visible node, or else its top centre. */
function getColumnStart(rects, size, view) {
  const [lowestRect] = rects
    .filter((rect) => doRectsOverlap(rect, view))
    .sort((first, second) => second.y - first.y);
  if (lowestRect) return { x: lowestRect.x, y: lowestRect.y };
  return {
    x: Math.round(view.x + (view.width - size.width) / 2),
    y: Math.round(view.y),
  };
}

/**
 * Returns the `{ x, y }` at which a rectangle of `size` is `LINK_GAP` away from
 * all `rects`. It is centred near `target`, preferably below it and within the
 * width of `view`. Without `target`, it continues the column in `view` downwards.
 */
export function findFreePosition(rects, size, view, target) {
  const obstacles = listObstacles(rects, LINK_GAP);
  if (!target) {
    const start = getColumnStart(rects, size, view);
    const { x, y } = shiftDown({ ...size, ...start }, obstacles);
    return { x, y };
  }
  const centered = {
    ...size,
    x: Math.round(target.x - size.width / 2),
    y: Math.round(target.y - size.height / 2),
  };
  return findCheapestPosition(centered, obstacles, ({ x, y }) => {
    const offsetY = y - centered.y;
    const distance = Math.hypot(
      x - centered.x,
      offsetY < 0 ? offsetY * UPWARD_COST_FACTOR : offsetY,
    );
    const overflowWidth = Math.max(
      0,
      view.x - x,
      x + size.width - (view.x + view.width),
    );
    return distance + overflowWidth;
  });
}

/** The `{ x, y }` nearest to `droppedRect` at which it covers none of `rects`. */
export function findDropPosition(rects, droppedRect) {
  return findCheapestPosition(
    droppedRect,
    listObstacles(rects, DROP_GAP),
    ({ x, y }) => Math.hypot(x - droppedRect.x, y - droppedRect.y),
  );
}

/**
 * Returns laid-out `nodes`, with the `rect` of each covered node moved below the
 * node that covers it. Stored positions can overlap once text grows, through an
 * edit of the node or its note, or through sync. They are not changed.
 */
export function separateNodes(nodes, textScale) {
  const rectsById = new Map();
  let activeRects = [];
  const sortedRects = nodes
    .map((node) => node.rect)
    .sort((first, second) => first.y - second.y);
  for (const rect of sortedRects) {
    activeRects = activeRects.filter(({ y, height }) => y + height > rect.y);
    const isCovered = activeRects.some((other) => doRectsOverlap(rect, other));
    const gap = { x: 0, y: DROP_GAP.y * textScale };
    const separatedRect = isCovered
      ? shiftDown(rect, listObstacles(activeRects, gap))
      : rect;
    activeRects.push(separatedRect);
    if (isCovered) rectsById.set(rect.id, separatedRect);
  }
  return nodes.map((node) =>
    rectsById.has(node.id) ? { ...node, rect: rectsById.get(node.id) } : node,
  );
}
