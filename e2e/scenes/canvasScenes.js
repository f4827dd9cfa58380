import {
  openNote,
  openTab,
  searchLibrary,
  startCanvas,
  tapButton,
} from "./steps";

async function openDemoCanvas(page) {
  await openTab(page, "Canvas");
  await tapButton(page, /^Should I move\?, 5/);
}

/** A scene that presses each of `buttonNames` in the demo canvas. */
function createEditorScene(name, buttonNames) {
  return {
    name,
    async prepare(page) {
      await openDemoCanvas(page);
      for (const buttonName of buttonNames) await tapButton(page, buttonName);
    },
  };
}

export const CANVAS_SCENES = [
  { name: "canvas-list", prepare: (page) => openTab(page, "Canvas") },
  {
    name: "canvas-list-empty",
    fakeStates: { seed: "none" },
    prepare: (page) => openTab(page, "Canvas"),
  },
  {
    name: "canvas-new",
    async prepare(page) {
      await openTab(page, "Canvas");
      await tapButton(page, "New");
    },
  },
  { name: "canvas-blank", prepare: (page) => startCanvas(page, /^Blank/) },
  { name: "canvas-explore", prepare: (page) => startCanvas(page, /^Explore/) },
  { name: "canvas-compare", prepare: (page) => startCanvas(page, /^Compare/) },
  {
    name: "canvas-plan",
    prepare: (page) => startCanvas(page, /^Plan a project/),
  },
  createEditorScene("canvas-editor", ["Got it"]),
  createEditorScene("canvas-edit-text", ["Add an idea"]),
  createEditorScene("canvas-note-picker", ["Add a note"]),
  createEditorScene("canvas-options", [/, options$/]),
  createEditorScene("canvas-outline", ["Show as a list"]),
  createEditorScene("canvas-node-menu", ["Show as a list", /^Idea A, Stay/]),
  createEditorScene("canvas-link-target", [
    "Show as a list",
    /^Idea A, Stay/,
    "Link to…",
  ]),
  createEditorScene("canvas-relation", [
    "Show as a list",
    /^Idea A, Stay/,
    "Link to…",
    /^Idea B, Move/,
  ]),
  { name: "canvas-search", prepare: (page) => searchLibrary(page, "move") },
  {
    name: "add-to-canvas",
    async prepare(page) {
      await openNote(page, "Spare key");
      await tapButton(page, "Add to canvas");
    },
  },
];
