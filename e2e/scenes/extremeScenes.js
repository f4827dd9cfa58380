import { openTab, searchLibrary, tapButton } from "./steps";

function createExtremeScene(name, prepare) {
  return {
    name: `extreme-${name}`,
    fakeStates: { seed: "none", load: "extremes" },
    prepare,
  };
}

async function openFirstMatch(page, query) {
  await searchLibrary(page, query);
  await page.getByTestId(`results-for-${query}`).waitFor();
  await page.getByRole("button", { name: query }).first().tap();
}

export const EXTREME_SCENES = [
  createExtremeScene("capture"),
  createExtremeScene("library", (page) => openTab(page, "Library")),
  createExtremeScene("planner", (page) => openTab(page, "Planner")),
  createExtremeScene("long-note", (page) => openFirstMatch(page, "Chapter")),
  createExtremeScene("long-word", (page) => openFirstMatch(page, "mmmm")),
  createExtremeScene("many-tags", (page) => openFirstMatch(page, "Tagged")),
  createExtremeScene("canvas", async (page) => {
    await openTab(page, "Canvas");
    await tapButton(page, /, 4 ideas/);
  }),
];
