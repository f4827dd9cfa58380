import {
  captureNote,
  openTab,
  scrollUntilVisible,
  setEnergyLevel,
  tapButton,
  tapControl,
} from "./steps";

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

async function tapListButton(page, name) {
  await scrollUntilVisible(page, page.getByRole("button", { name }));
  await tapButton(page, name);
}

async function returnAfterTenDays(page) {
  await page.clock.fastForward(10 * 24 * 3600000);
  await page.getByText("Start fresh").waitFor();
}

export const PLANNER_SCENES = [
  createPlannerScene("planner"),
  createPlannerScene("planner-empty", null, { seed: "none" }),
  createPlannerScene("planner-calendar-revoked", null, {
    seed: "none",
    calendar: "revoked",
  }),
  createPlannerScene("planner-hidden", async (page) => {
    await setEnergyLevel(page, 1);
    await tapButton(page, /^Show hidden/);
  }),
  createPlannerScene("planner-undo", (page) =>
    page.getByRole("checkbox", { name: "Water the tomatoes" }).tap(),
  ),
  createPlannerScene("planner-all-hidden", async (page) => {
    await setEnergyLevel(page, 1);
    for (const name of ["Water the tomatoes", "Buy stamps", "Book a haircut"]) {
      await tapControl(page, "checkbox", name);
    }
  }),
  createPlannerScene("planner-later-and-done", async (page) => {
    await tapListButton(page, /^Later/);
    await tapListButton(page, /^Done$/);
    await scrollUntilVisible(page, page.getByText("Return the library books"));
  }),
  {
    name: "planner-all-done",
    fakeStates: { seed: "none" },
    async prepare(page) {
      await captureNote(page, "Buy stamps");
      await tapButton(page, "Make task");
      await tapButton(page, "Save");
      await openTab(page, "Planner");
      await tapControl(page, "checkbox", "Buy stamps");
      await page.getByText("That’s all for today.").waitFor();
    },
  },
  {
    name: "missing-record",
    fakeStates: { link: "lowtide://item/missing" },
    prepare: (page) => page.getByText("This was deleted.").waitFor(),
  },
  createPlannerScene("planner-overdue", returnAfterTenDays),
  createPlannerScene("planner-start-fresh", async (page) => {
    await returnAfterTenDays(page);
    await tapButton(page, "Start fresh");
  }),
  createPlannerScene("task", (page) => tapButton(page, /^Water the tomatoes/)),
  createPlannerScene("event", (page) => tapListButton(page, /^Dentist, 15:00/)),
  createPlannerScene(
    "event-write-failed",
    (page) => tapListButton(page, /^Dentist, 15:00/),
    { calendar: "failing" },
  ),
  createPlannerScene("event-delete", async (page) => {
    await tapListButton(page, /^Dentist, 15:00/);
    await tapButton(page, "Delete");
  }),
];
