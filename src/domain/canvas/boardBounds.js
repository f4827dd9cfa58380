import { getBounds, scaleRect } from "./rects";

// With more links, routing is slow, and a curve is small beside the whole board.
const MAX_ROUTED_LINK_COUNT = 40;

/** The rectangle around the nodes of a non-empty `board` and its links' labels. */
export function getBoardBounds(board, routeLinks, textScale) {
  const nodeBounds = getBounds(board.nodes.map((node) => node.rect));
  if (board.links.length > MAX_ROUTED_LINK_COUNT) return nodeBounds;
  const labelRects = routeLinks(board, nodeBounds, textScale).map(({ route }) =>
    scaleRect(route.labelRect, textScale),
  );
  return getBounds([nodeBounds, ...labelRects]);
}
