import { fillField, tapButton, waitForText } from "./steps";

const fakeStates = { database: "damaged" };

export const REPAIR_SCENES = [
  { name: "repair-offer", fakeStates },
  {
    name: "repair-retry-failed",
    fakeStates,
    async prepare(page) {
      await tapButton(page, "Try again");
      await waitForText(page, "still damaged");
      await fillField(page, "New note", "Ring the vet");
      await tapButton(page, "Save");
      await waitForText(page, "It will be in your Library");
    },
  },
  {
    name: "repair-running",
    fakeStates: { ...fakeStates, repair: "slow" },
    isAnimated: true,
    async prepare(page) {
      await tapButton(page, "Repair");
      await waitForText(page, "Repairing…");
    },
  },
  {
    name: "repair-disk-full",
    fakeStates: { ...fakeStates, repair: "full" },
    async prepare(page) {
      await tapButton(page, "Repair");
      await waitForText(page, "needs more free storage");
    },
  },
  {
    name: "repair-failed",
    fakeStates: { ...fakeStates, repair: "failing" },
    async prepare(page) {
      await tapButton(page, "Repair");
      await waitForText(page, "Repair didn’t finish");
    },
  },
  {
    name: "repair-done",
    fakeStates,
    async prepare(page) {
      await tapButton(page, "Repair");
      await waitForText(page, "Repair is done");
    },
  },
];
