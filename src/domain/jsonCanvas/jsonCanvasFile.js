// Writes JSON Canvas 1.0 (jsoncanvas.org). The `lowtideTitle` and `lowtideLabel`
// properties are extensions, which other apps ignore.

import { getNodeText, RELATION_LABELS } from "../canvas/canvasText";
import { layOutNode } from "../canvas/nodeLayout";
import { truncateText } from "../text";

// At four bytes a character, the name stays under a file system's 255 bytes.
const MAX_FILE_NAME_LENGTH = 60;
const RESERVED_CHARACTERS = /[\p{Cc}\s/\\:*?"<>|#%^[\].]+/gu;

/** The Markdown that shows a prompt `label` above a node's text in other apps. */
export const formatLabelHeading = (label) => `### ${label}\n`;

function convertNode(node) {
  const { x, y, width, height } = layOutNode(node, 1).rect;
  const heading = node.label === null ? "" : formatLabelHeading(node.label);
  return {
    id: node.id,
    type: "text",
    text: heading + getNodeText(node),
    x,
    y,
    width,
    height: Math.ceil(height),
    lowtideLabel: node.label ?? undefined,
  };
}

export function getJsonCanvasFileName(title) {
  const name = title.replace(RESERVED_CHARACTERS, " ").trim();
  return `${truncateText(name, MAX_FILE_NAME_LENGTH).trim() || "Canvas"}.canvas`;
}

/** The text of a .canvas file. A link whose nodes have not both arrived through sync is left out. */
export function formatJsonCanvas(title, { nodes, links }) {
  const nodeIds = new Set(nodes.map((node) => node.id));
  const edges = links
    .filter(
      (link) => nodeIds.has(link.fromNodeId) && nodeIds.has(link.toNodeId),
    )
    .map((link) => ({
      id: link.id,
      fromNode: link.fromNodeId,
      toNode: link.toNodeId,
      label: RELATION_LABELS[link.relation],
    }));
  return JSON.stringify(
    { lowtideTitle: title, nodes: nodes.map(convertNode), edges },
    null,
    "\t",
  );
}
