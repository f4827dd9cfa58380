import { groupByKey } from "../../utils/groupByKey";

// dagre's time grows faster than the link count, so larger boards are ranked
// breadth-first, in linear time.
export const MAX_DAGRE_LINK_COUNT = 60;

function createNeighbourIndex(nodes, links) {
  const neighbourIds = new Map(nodes.map((node) => [node.id, []]));
  for (const { fromNodeId, toNodeId } of links) {
    neighbourIds.get(fromNodeId).push(toNodeId);
    neighbourIds.get(toNodeId).push(fromNodeId);
  }
  return neighbourIds;
}

/** The ranks of the component of `rootId`, by distance from it. Extends `visitedIds`. */
function rankBreadthFirst(rootId, neighbourIds, visitedIds) {
  const ranks = [];
  let rank = [rootId];
  while (rank.length > 0) {
    ranks.push(rank);
    for (const id of rank) visitedIds.add(id);
    rank = [...new Set(rank.flatMap((id) => neighbourIds.get(id)))].filter(
      (id) => !visitedIds.has(id),
    );
  }
  return ranks;
}

/** The ranks of the component `nodeIds`, ordered so that links point down and rarely cross. */
function rankWithDagre(nodeIds, links) {
  // Required here so that the app does not evaluate dagre at startup.
  const { Graph, layout } = require("@dagrejs/dagre");
  const graph = new Graph().setGraph({});
  for (const id of nodeIds) graph.setNode(id, { id, width: 1, height: 1 });
  for (const { fromNodeId, toNodeId } of links)
    if (graph.hasNode(fromNodeId)) graph.setEdge(fromNodeId, toNodeId, {});
  layout(graph);
  const positions = nodeIds
    .map((id) => graph.node(id))
    .sort((first, second) => first.y - second.y || first.x - second.x);
  return [...groupByKey(positions, ({ y }) => y).values()].map((rank) =>
    rank.map(({ id }) => id),
  );
}

/**
 * Groups the ids of `nodes` into ranks, from top to bottom: one connected
 * component after another, then all unlinked nodes. `links` join only `nodes`.
 */
export function rankNodes(nodes, links) {
  const neighbourIds = createNeighbourIndex(nodes, links);
  const visitedIds = new Set();
  const ranks = [];
  const unlinkedIds = [];
  for (const { id } of nodes) {
    if (visitedIds.has(id)) continue;
    const componentRanks = rankBreadthFirst(id, neighbourIds, visitedIds);
    if (componentRanks.length === 1) unlinkedIds.push(id);
    else if (links.length > MAX_DAGRE_LINK_COUNT) ranks.push(...componentRanks);
    else ranks.push(...rankWithDagre(componentRanks.flat(), links));
  }
  return [...ranks, unlinkedIds];
}
