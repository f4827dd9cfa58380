import { rankNodes } from "./nodeRanks";
import { LINK_GAP, layOutReservedRect } from "./placement";

// Two columns fit the width of a phone at a readable zoom.
const MIN_COLUMN_COUNT = 2;

/** Keeps a large board about as tall, for its width, as a phone. */
function getColumnCount(nodeCount) {
  return Math.max(MIN_COLUMN_COUNT, Math.floor(Math.sqrt(nodeCount) / 2));
}

function splitIntoRows(rank, columnCount) {
  return Array.from(
    { length: Math.ceil(rank.length / columnCount) },
    (_, index) => rank.slice(index * columnCount, (index + 1) * columnCount),
  );
}

function getRowWidth(rects) {
  return rects.reduce(
    (sum, rect) => sum + rect.width + LINK_GAP.x,
    -LINK_GAP.x,
  );
}

/**
 * Arranges a canvas's `nodes` by its `links`, in rows that are `LINK_GAP`
 * apart. Returns each node's `{ id, x, y }` in board units, from the top down.
 */
export function layOutCanvas({ nodes, links }) {
  const rectsById = new Map(
    nodes.map((node) => [node.id, layOutReservedRect(node)]),
  );
  const completeLinks = links.filter(
    (link) => rectsById.has(link.fromNodeId) && rectsById.has(link.toNodeId),
  );
  const columnCount = getColumnCount(nodes.length);
  const positions = [];
  let y = 0;
  for (const rank of rankNodes(nodes, completeLinks)) {
    const rects = rank.map((id) => rectsById.get(id));
    // A short last row is not centred, which leaves the middle free for links.
    const startX = -Math.round(getRowWidth(rects.slice(0, columnCount)) / 2);
    for (const row of splitIntoRows(rects, columnCount)) {
      let x = startX;
      for (const { id, width } of row) {
        positions.push({ id, x, y });
        x += width + LINK_GAP.x;
      }
      y += Math.max(...row.map((rect) => rect.height)) + LINK_GAP.y;
    }
  }
  return positions;
}
