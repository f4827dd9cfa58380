import { MAX_NODE_SIZE } from "./nodeLayout";
import { LINK_GAP } from "./placement";

// Two columns fit the width of a phone.
const COLUMN_PITCH = 202;
const ROW_PITCH = MAX_NODE_SIZE.height + LINK_GAP.y;

/** One node a row, in alternating columns, so that a link's label fits between any two. */
function createNodes(labels) {
  return labels.map((label, index) => ({
    label,
    x: (index % 2) * COLUMN_PITCH,
    y: index * ROW_PITCH,
  }));
}

/** Each template's default title, and its labelled nodes in board units. */
export const CANVAS_TEMPLATES = {
  blank: { title: "New canvas", nodes: [] },
  explore: {
    title: "Explore an idea",
    nodes: createNodes([
      "The idea",
      "Why it matters",
      "What I know",
      "What I wonder",
      "Where it leads",
    ]),
  },
  compare: {
    title: "Compare two ideas",
    nodes: createNodes(["Idea A", "Idea B", "Alike", "Different"]),
  },
  plan: {
    title: "Plan a project",
    nodes: createNodes(["The goal", "What I need", "In the way", "First step"]),
  },
};
