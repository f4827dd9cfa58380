import { layOutNode } from "./nodeLayout";
import { separateNodes } from "./placement";
import { containsPoint, doRectsOverlap, expandRect } from "./rects";
import { getDistance } from "./routing/polyline";

// Added above and below a label, to make its tap target 44 units high.
const LABEL_TAP_MARGIN = 12;

/**
 * Adds a `rect` to each of a canvas's `nodes`, and `fromNode` and `toNode` to its
 * `links`. A link whose nodes have not both arrived through sync is left out.
 * Routes are computed separately, by `createLinkRouter`.
 */
export function layOutBoard({ nodes, links }, textScale) {
  const nodesById = new Map(
    separateNodes(
      nodes.map((node) => layOutNode(node, textScale)),
      textScale,
    ).map((node) => [node.id, node]),
  );
  return {
    nodes: [...nodesById.values()],
    links: links
      .map((link) => ({
        ...link,
        fromNode: nodesById.get(link.fromNodeId),
        toNode: nodesById.get(link.toNodeId),
      }))
      .filter(({ fromNode, toNode }) => fromNode && toNode),
  };
}

export function cullNodes(nodes, area) {
  return nodes.filter((node) => doRectsOverlap(node.rect, area));
}

/** Of routed `links`, the one whose label is at `point`, or else the nearest within `tolerance`. */
export function findLinkAt(links, point, { tolerance, textScale }) {
  const target = { x: point.x / textScale, y: point.y / textScale };
  const findByLabel = (margin) =>
    links.find(({ route }) =>
      containsPoint(expandRect(route.labelRect, 0, margin), target),
    );
  const labelledLink = findByLabel(0) ?? findByLabel(LABEL_TAP_MARGIN);
  if (labelledLink) return labelledLink;
  const [nearest] = links
    .map((link) => ({
      link,
      distance: Math.min(
        ...link.route.samples.map((sample) => getDistance(sample, target)),
      ),
    }))
    .filter(({ distance }) => distance * textScale <= tolerance)
    .sort((left, right) => left.distance - right.distance);
  return nearest?.link ?? null;
}
