import { groupByKey } from "../../../utils/groupByKey";
import { isEqualData } from "../../../utils/isEqualData";
import {
  containsPoint,
  doRectsOverlap,
  expandRect,
  getBounds,
  scaleRect,
} from "../rects";
import { computeRoute } from "./linkRoute";
import { createObstacles } from "./obstacles";
import { getDistance } from "./polyline";

// A link is routed once its nodes' bounds come this near to the requested area.
const ROUTING_MARGIN = 150;
const MIN_HUB_DEGREE = 14;
const INFLUENCE_MARGIN = 40;
// Up to this many links are routed at once, so that panning never affects a route.
const MAX_EAGER_LINK_COUNT = 60;

/** Rounded, so that routes are the same at every text scale. */
function toBoardUnits(rect, textScale) {
  const convertLength = (length) => Math.round((length / textScale) * 8) / 8;
  return {
    x: convertLength(rect.x),
    y: convertLength(rect.y),
    width: convertLength(rect.width),
    height: convertLength(rect.height),
  };
}

const listChangedRects = (rectsById, otherRectsById) =>
  [...rectsById]
    .filter(([id, rect]) => rect !== otherRectsById.get(id))
    .map(([, rect]) => rect);

/** Whether a node that came to or left `rect` is near enough to change `route`. */
function doesAffectRoute(rect, { bounds, labelRect, samples }) {
  const area = expandRect(rect, INFLUENCE_MARGIN, INFLUENCE_MARGIN);
  return (
    doRectsOverlap(area, bounds) &&
    (doRectsOverlap(area, labelRect) ||
      samples.some((sample) => containsPoint(area, sample)))
  );
}

/** The rectangle of each node. An unchanged one is the same object as in `previousRectsById`. */
function getNodeRects(board, textScale, previousRectsById) {
  return new Map(
    board.nodes.map(({ id, rect }) => {
      const nextRect = toBoardUnits(rect, textScale);
      const previousRect = previousRectsById.get(id);
      return [
        id,
        isEqualData(nextRect, previousRect) ? previousRect : nextRect,
      ];
    }),
  );
}

/**
 * One entry for each link, shortest first, with the routes of `previous` that still
 * hold. Applies the changed nodes and the dropped routes to `obstacles`.
 */
function createState(board, textScale, previous, obstacles) {
  const rectsById = getNodeRects(board, textScale, previous.rectsById);
  const addedRects = listChangedRects(rectsById, previous.rectsById);
  const removedRects = listChangedRects(previous.rectsById, rectsById);
  addedRects.forEach(obstacles.addNode);
  removedRects.forEach(obstacles.removeNode);
  const changedRects = [...addedRects, ...removedRects];
  // After the loop below, this holds only the entries whose route is not reused.
  const routedEntries = new Map(
    previous.entries
      .filter(({ route }) => route)
      .map((entry) => [entry.link.id, entry]),
  );
  const linkEnds = groupByKey(
    board.links.flatMap((link) => [link.fromNodeId, link.toNodeId]),
    (nodeId) => nodeId,
  );
  const isHub = (nodeId) => linkEnds.get(nodeId).length >= MIN_HUB_DEGREE;
  const entries = board.links.map((link) => {
    const fromRect = rectsById.get(link.fromNodeId);
    const toRect = rectsById.get(link.toNodeId);
    const request = {
      fromRect,
      toRect,
      relation: link.relation,
      hasHub: isHub(link.fromNodeId) || isHub(link.toNodeId),
    };
    const cached = routedEntries.get(link.id);
    const isReusable =
      cached &&
      isEqualData(cached.request, request) &&
      !changedRects.some((rect) => doesAffectRoute(rect, cached.route));
    if (isReusable) routedEntries.delete(link.id);
    return {
      link,
      request,
      span: getDistance(fromRect, toRect),
      nodeBounds: getBounds([fromRect, toRect]),
      route: isReusable ? cached.route : null,
    };
  });
  for (const { route } of routedEntries.values()) obstacles.removeRoute(route);
  entries.sort((left, right) => left.span - right.span);
  return { board, rectsById, entries };
}

/**
 * Returns `routeLinks(board, area, textScale)`, which gives the links of a
 * `layOutBoard` result that can appear in `area`, each with its `route`. A route
 * is computed on first use, and kept until its link or a node near it changes.
 */
export function createLinkRouter() {
  const obstacles = createObstacles();
  let state = { board: null, rectsById: new Map(), entries: [] };

  return function routeLinks(board, area, textScale) {
    if (board !== state.board)
      state = createState(board, textScale, state, obstacles);
    const { entries } = state;
    const visibleArea = scaleRect(area, 1 / textScale);
    const routingArea = expandRect(visibleArea, ROUTING_MARGIN, ROUTING_MARGIN);
    const isEager = entries.length <= MAX_EAGER_LINK_COUNT;
    for (const entry of entries) {
      if (entry.route) continue;
      if (!isEager && !doRectsOverlap(entry.nodeBounds, routingArea)) continue;
      entry.route = computeRoute(entry.request, obstacles);
      obstacles.addRoute(entry.route);
    }
    return entries
      .filter(({ route }) => route && doRectsOverlap(route.bounds, visibleArea))
      .map(({ link, route }) => ({ ...link, route }));
  };
}
