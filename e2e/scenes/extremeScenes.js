import { openNote, openTab, tapButton } from "./steps";

function createExtremeScene(name, prepare) {
  return {
    name: `extreme-${name}`,
    fakeStates: { seed: "none", load: "extremes" },
    prepare,
  };
}

export const EXTREME_SCENES = [
  createExtremeScene("capture"),
  createExtremeScene("library", (page) => openTab(page, "Library")),
  createExtremeScene("planner", (page) => openTab(page, "Planner")),
  createExtremeScene("long-note", (page) => openNote(page, "Chapter")),
  createExtremeScene("long-word", (page) => openNote(page, "mmmm")),
  createExtremeScene("many-tags", (page) => openNote(page, "Tagged")),
  createExtremeScene("canvas", async (page) => {
    await openTab(page, "Canvas");
    await tapButton(page, /, 4 ideas/);
  }),
];
