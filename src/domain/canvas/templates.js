// Two columns fit the width of a phone, and three rows its height. The gap between
// rows holds a label, also that of a link which curves between two adjacent nodes.
const COLUMN_X = { left: 0, center: 101, right: 202 };
const ROW_PITCH = 208;

function createNode(label, column, rowIndex) {
  return { label, x: COLUMN_X[column], y: rowIndex * ROW_PITCH };
}

/** Each template's default title, and its labelled nodes in board units. */
export const CANVAS_TEMPLATES = {
  blank: { title: "New canvas", nodes: [] },
  explore: {
    title: "Explore an idea",
    nodes: [
      createNode("The idea", "center", 1),
      createNode("Why it matters", "left", 0),
      createNode("What I know", "right", 0),
      createNode("What I wonder", "left", 2),
      createNode("Where it leads", "right", 2),
    ],
  },
  compare: {
    title: "Compare two ideas",
    nodes: [
      createNode("Idea A", "left", 0),
      createNode("Idea B", "right", 0),
      createNode("Alike", "center", 1),
      createNode("Different", "center", 2),
    ],
  },
  plan: {
    title: "Plan a project",
    nodes: [
      createNode("The goal", "center", 0),
      createNode("What I need", "left", 1),
      createNode("In the way", "right", 1),
      createNode("First step", "center", 2),
    ],
  },
};
