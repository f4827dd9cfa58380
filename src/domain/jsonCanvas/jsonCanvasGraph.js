// Converts the nodes and edges of a JSON Canvas file to ideas and links. An idea
// is `{ label, text, width, x, y, canKeepPosition }`, with the file's coordinates.
// A link is `{ fromIdea, toIdea, relation }`.

import { RELATION_LABELS } from "../canvas/canvasText";
import { CANVAS_NODE_DEFINITION } from "../entities/canvasNode";
import { splitBody } from "../import/noteRecords";
import { MAX_BODY_LENGTH } from "../note/noteRules";
import { countCharacters, isBlank } from "../text";
import { formatLabelHeading } from "./jsonCanvasFile";

const DEFAULT_RELATION = "leadsTo";
const RELATIONS_BY_LABEL = new Map(
  Object.entries(RELATION_LABELS).map(([relation, label]) => [label, relation]),
);
const LABELS_BY_NODE_TYPE = new Map([
  ["file", "File"],
  ["link", "Web link"],
  ["group", "Group"],
]);

const { fields, defaults } = CANVAS_NODE_DEFINITION;
const isValidField = (name, value) =>
  fields[name].schema.safeParse(value).success;

function readNodeWords(node) {
  const heading = formatLabelHeading(node.lowtideLabel);
  // Another app can trim the line break after the heading of an empty idea.
  const hasHeading = `${node.text}\n`.startsWith(heading);
  if (hasHeading && isValidField("label", node.lowtideLabel))
    return { label: node.lowtideLabel, text: node.text.slice(heading.length) };
  const text = [node.label, node.text, node.file + node.subpath, node.url]
    .filter((part) => !isBlank(part))
    .join("\n");
  return { label: LABELS_BY_NODE_TYPE.get(node.type) ?? null, text };
}

/** Returns one idea, or several if `text` is too long for one. */
function createIdeas({ text, ...properties }) {
  const parts =
    countCharacters(text) > MAX_BODY_LENGTH ? splitBody(text) : [text];
  return parts.map((part) => ({
    width: defaults.width,
    ...properties,
    text: part === "" ? null : part,
  }));
}

function convertNode(node, isLowtideFile) {
  const { x, y, width } = node;
  const canKeepPosition =
    isLowtideFile &&
    ["x", "y", "width"].every((name) => isValidField(name, node[name]));
  return createIdeas({
    ...readNodeWords(node),
    ...(canKeepPosition && { width }),
    x,
    y,
    canKeepPosition,
  });
}

/** Whether `node` has neither words nor a prompt label. */
function isEmptyNode(node) {
  return isBlank(readNodeWords(node).text) && isBlank(node.lowtideLabel);
}

/** Returns the `[from, to]` node ids of `edge`, in the direction of its arrow. */
function getEdgeEnds({ fromNode, toNode, fromEnd, toEnd }) {
  const isReversed = fromEnd === "arrow" && toEnd === "none";
  return isReversed ? [toNode, fromNode] : [fromNode, toNode];
}

/** The ideas for an edge's `label`, midway between whichever of its ends exist. */
function createLabelIdeas(label, fromIdea, toIdea) {
  const start = fromIdea ?? toIdea ?? { x: 0, y: 0 };
  const end = toIdea ?? start;
  return createIdeas({
    label: "Link label",
    text: label,
    x: start.x / 2 + end.x / 2,
    y: start.y / 2 + end.y / 2,
    canKeepPosition: false,
  });
}

/**
 * Returns `{ ideas, links, edgeLabelCount, skippedEdgeCount }`. An edge label that
 * no link can carry becomes an idea between the edge's ends. An unlabelled edge is
 * skipped if it is a loop, repeats a link or names a missing node.
 */
export function convertGraph({ nodes, edges, lowtideTitle }) {
  const linkedIds = new Set(edges.flatMap(getEdgeEnds));
  const ideas = [];
  const ideasByNodeId = new Map();
  for (const node of nodes) {
    if (isEmptyNode(node) && !linkedIds.has(node.id)) continue;
    const parts = convertNode(node, lowtideTitle !== undefined);
    ideas.push(...parts);
    if (!ideasByNodeId.has(node.id)) ideasByNodeId.set(node.id, parts[0]);
  }

  const links = [];
  const linkKeys = new Set();
  let edgeLabelCount = 0;
  let skippedEdgeCount = 0;
  for (const edge of edges) {
    const ends = getEdgeEnds(edge);
    const [fromIdea, toIdea] = ends.map((id) => ideasByNodeId.get(id));
    const key = JSON.stringify(ends);
    const relation = isBlank(edge.label)
      ? DEFAULT_RELATION
      : RELATIONS_BY_LABEL.get(edge.label.trim().toLowerCase());
    const canLink = fromIdea && toIdea && fromIdea !== toIdea;
    if (relation && canLink && !linkKeys.has(key)) {
      linkKeys.add(key);
      links.push({ fromIdea, toIdea, relation });
    } else if (isBlank(edge.label)) {
      skippedEdgeCount += 1;
    } else {
      const parts = createLabelIdeas(edge.label, fromIdea, toIdea);
      edgeLabelCount += 1;
      ideas.push(...parts);
      if (fromIdea)
        links.push({ fromIdea, toIdea: parts[0], relation: DEFAULT_RELATION });
      if (toIdea && toIdea !== fromIdea)
        links.push({ fromIdea: parts[0], toIdea, relation: DEFAULT_RELATION });
    }
  }
  return { ideas, links, edgeLabelCount, skippedEdgeCount };
}
