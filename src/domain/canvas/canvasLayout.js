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

/**
 * Arranges a canvas's `nodes` by its `links`, in centred rows that are `LINK_GAP`
 * apart. Returns each node's `{ id, x, y }` in board units, from the top down.
 */
export function layOutCanvas({ nodes, links }) {
  const rectsById = new Map(
    nodes.map((node) => [node.id, layOutReservedRect(node)]),
  );
  const completeLinks = links.filter(
    (link) => rectsById.has(link.fromNodeId) && rectsById.has(link.toNodeId),
  );
  const rows = rankNodes(nodes, completeLinks).flatMap((rank) =>
    splitIntoRows(rank, getColumnCount(nodes.length)),
  );
  const positions = [];
  let y = 0;
  for (const row of rows) {
    const rects = row.map((id) => rectsById.get(id));
    const rowWidth = rects.reduce(
      (sum, rect) => sum + rect.width + LINK_GAP.x,
      -LINK_GAP.x,
    );
    let x = -Math.round(rowWidth / 2);
    for (const { id, width } of rects) {
      positions.push({ id, x, y });
      x += width + LINK_GAP.x;
    }
    y += Math.max(...rects.map((rect) => rect.height)) + LINK_GAP.y;
  }
  return positions;
}
