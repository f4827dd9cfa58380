import { openSettingsRow, tapButton } from "./steps";

const openDeletedNotes = (page) => openSettingsRow(page, "Recently deleted");

export const SETTINGS_SCENES = [
  { name: "display", prepare: (page) => tapButton(page, "Display settings") },
  { name: "settings", prepare: (page) => tapButton(page, "Settings") },
  {
    name: "calendar-picker",
    prepare: (page) => openSettingsRow(page, /^Personal/),
  },
  {
    name: "calendar-denied",
    fakeStates: { calendar: "denied" },
    prepare: (page) => openSettingsRow(page, /^Connect a calendar/),
  },
  { name: "about", prepare: (page) => openSettingsRow(page, "About Lowtide") },
  { name: "recently-deleted", prepare: openDeletedNotes },
  {
    name: "recently-deleted-empty",
    fakeStates: { seed: "none" },
    prepare: openDeletedNotes,
  },
  {
    name: "recently-deleted-confirm",
    async prepare(page) {
      await openDeletedNotes(page);
      await tapButton(page, "Delete now");
    },
  },
];
