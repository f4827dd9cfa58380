/** Each template's default title, and its labelled nodes in board units. */
export const CANVAS_TEMPLATES = {
  blank: { title: "New canvas", nodes: [] },
  explore: {
    title: "Explore an idea",
    nodes: [
      { label: "The idea", x: 101, y: 195 },
      { label: "Why it matters", x: 0, y: 0 },
      { label: "What I know", x: 202, y: 0 },
      { label: "What I wonder", x: 0, y: 390 },
      { label: "Where it leads", x: 202, y: 390 },
    ],
  },
  compare: {
    title: "Compare two ideas",
    nodes: [
      { label: "Idea A", x: 0, y: 0 },
      { label: "Idea B", x: 202, y: 140 },
      { label: "Alike", x: 0, y: 280 },
      { label: "Different", x: 202, y: 400 },
    ],
  },
  plan: {
    title: "Plan a project",
    nodes: [
      { label: "The goal", x: 101, y: 0 },
      { label: "What I need", x: 0, y: 170 },
      { label: "In the way", x: 202, y: 240 },
      { label: "First step", x: 101, y: 400 },
    ],
  },
};
