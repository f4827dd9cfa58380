import { openTab, setEnergyLevel, tapButton } from "./steps";

function createPlannerScene(name, prepare, fakeStates) {
  return {
    name,
    fakeStates,
    async prepare(page) {
      await openTab(page, "Planner");
      await prepare?.(page);
    },
  };
}

export const PLANNER_SCENES = [
  createPlannerScene("planner"),
  createPlannerScene("planner-empty", null, { seed: "none" }),
  createPlannerScene("planner-hidden", async (page) => {
    await setEnergyLevel(page, 1);
    await tapButton(page, /^Show hidden/);
  }),
  createPlannerScene("planner-undo", (page) =>
    page.getByRole("checkbox", { name: "Water the tomatoes" }).tap(),
  ),
];
