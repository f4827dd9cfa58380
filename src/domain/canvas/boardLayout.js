import {
  assignLanes,
  computeLinkLine,
  getDistanceToLine,
} from "./linkGeometry";
import { layOutNode } from "./nodeLayout";
import { separateNodes } from "./placement";
import { containsPoint, doRectsOverlap, expandRect, getBounds } from "./rects";

const LABEL_REACH = { x: 52, y: 14 };

/**
 * Adds geometry to a canvas's `nodes` and `links`. A link whose nodes have not
 * both arrived through sync is left out.
 */
export function layOutBoard({ nodes, links }, textScale) {
  const nodesById = new Map(
    separateNodes(
      nodes.map((node) => layOutNode(node, textScale)),
      textScale,
    ).map((node) => [node.id, node]),
  );
  const completeLinks = links.filter(
    (link) => nodesById.has(link.fromNodeId) && nodesById.has(link.toNodeId),
  );
  return {
    nodes: [...nodesById.values()],
    links: assignLanes(completeLinks).map((link) => {
      const fromNode = nodesById.get(link.fromNodeId);
      const toNode = nodesById.get(link.toNodeId);
      return {
        ...link,
        fromNode,
        toNode,
        line: computeLinkLine(fromNode.rect, toNode.rect, link.lane),
      };
    }),
  };
}

/** The nodes and links of `board` that can appear inside `area`. */
export function cullBoard({ nodes, links }, area) {
  return {
    nodes: nodes.filter((node) => doRectsOverlap(node.rect, area)),
    links: links.filter((link) =>
      doRectsOverlap(getBounds([link.fromNode.rect, link.toNode.rect]), area),
    ),
  };
}

/** The link whose label is at `point`, or else the nearest within `tolerance`. */
export function findLinkAt(links, point, { tolerance, textScale }) {
  const getLabelRect = ({ line }) =>
    expandRect(
      { ...line.labelCenter, width: 0, height: 0 },
      LABEL_REACH.x * textScale,
      LABEL_REACH.y * textScale,
    );
  const labelledLink = links.findLast((link) =>
    containsPoint(getLabelRect(link), point),
  );
  if (labelledLink) return labelledLink;
  const [nearest] = links
    .map((link) => ({ link, distance: getDistanceToLine(link.line, point) }))
    .filter(({ distance }) => distance <= tolerance)
    .sort((left, right) => left.distance - right.distance);
  return nearest?.link ?? null;
}
