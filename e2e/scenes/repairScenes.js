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
    name: "repair-done",
    fakeStates,
    async prepare(page) {
      await tapButton(page, "Repair");
      await waitForText(page, "Repair is done");
    },
  },
];
