import { formatChecklistMarks } from "../note/checklistLines";
import { abbreviateText, getFirstLine } from "../text";
import { CANVAS_TEMPLATES } from "./templates";

export const RELATION_LABELS = {
  supports: "supports",
  leadsTo: "leads to",
  questions: "questions",
  pushesAgainst: "pushes against",
};

const NODE_NAME_LENGTH = 60;

/** A node's own text, its note's text, or "" while it is empty. */
export function getNodeText(node) {
  if (node.noteId === null) return node.text ?? "";
  return node.noteText ?? "Note deleted";
}

/** The text that a node's card shows, which follows the title of its task. */
export function getCardText(node) {
  return node.task?.title ?? formatChecklistMarks(getNodeText(node));
}

export function hasDefaultTitle({ title, template }) {
  return title === CANVAS_TEMPLATES[template].title;
}

/** The name of an unnamed `canvas` whose first idea is `nodeText`. */
export function deriveCanvasName(canvas, nodeText) {
  return (
    abbreviateText(getFirstLine(nodeText), NODE_NAME_LENGTH) || canvas.title
  );
}

/** A short name for a sentence: the label, or else the start of the text. */
export function getNodeName(node) {
  return (
    node.label ??
    (abbreviateText(getFirstLine(getCardText(node)), NODE_NAME_LENGTH) ||
      "Empty idea")
  );
}

/** "Idea A questions Idea B". */
export function describeLink({ fromNode, toNode, relation }) {
  return `${getNodeName(fromNode)} ${RELATION_LABELS[relation]} ${getNodeName(toNode)}`;
}

export function formatCanvasAsText(title, { nodes, links }) {
  const nodeLines = nodes
    .map((node) =>
      [node.label, getNodeText(node).trim()].filter(Boolean).join(": "),
    )
    .filter(Boolean);
  const sections = [nodeLines, links.map(describeLink)].map((lines) =>
    lines.map((line) => `- ${line}`).join("\n"),
  );
  return [title, ...sections].filter(Boolean).join("\n\n");
}
