import { captureNote, fillField, tapButton } from "./steps";

export const CAPTURE_SCENES = [
  { name: "capture-first-run", fakeStates: { seed: "none" } },
  { name: "capture" },
  {
    name: "capture-saved",
    prepare: (page) => captureNote(page, "Ask the vet about the flea tablets"),
  },
  {
    name: "capture-too-long",
    prepare: (page) =>
      fillField(page, "New note", "So many words. ".repeat(1400)),
  },
  {
    name: "capture-disk-full",
    fakeStates: { database: "full" },
    async prepare(page) {
      await fillField(page, "New note", "Ring the vet");
      await tapButton(page, "Save");
    },
  },
  { name: "database-error", fakeStates: { database: "unopenable" } },
];
