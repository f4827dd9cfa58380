import {
  fillField,
  openNote,
  openTab,
  searchLibrary,
  tapButton,
  tapOption,
} from "./steps";

const openTomatoNote = (page) => openNote(page, "Tomatoes need more sun");

async function openOrganize(page, expectedText) {
  await openTab(page, "Library");
  await tapButton(page, "Organize");
  await page.getByText(expectedText).first().waitFor();
}

function createNoteScene(name, prepare) {
  return {
    name,
    async prepare(page) {
      await openTomatoNote(page);
      await prepare(page);
    },
  };
}

export const LIBRARY_SCENES = [
  { name: "library", prepare: (page) => openTab(page, "Library") },
  {
    name: "library-empty",
    fakeStates: { seed: "none" },
    prepare: (page) => openTab(page, "Library"),
  },
  { name: "library-search", prepare: (page) => searchLibrary(page, "gard") },
  {
    name: "library-no-results",
    prepare: (page) => searchLibrary(page, "xylophone"),
  },
  {
    name: "library-tag",
    async prepare(page) {
      await openTab(page, "Library");
      await tapOption(page, "#home");
    },
  },
  {
    name: "library-spelling",
    prepare: (page) => searchLibrary(page, "dentsit"),
  },
  {
    name: "edit-tag",
    async prepare(page) {
      await openTab(page, "Library");
      await tapOption(page, "#home");
      await tapButton(page, "Edit tag");
    },
  },
  {
    name: "organize",
    fakeStates: { ai: "unavailable" },
    prepare: (page) => openOrganize(page, "No thanks"),
  },
  {
    name: "organize-empty",
    fakeStates: { seed: "none" },
    prepare: (page) => openOrganize(page, "Nothing to suggest."),
  },
  {
    name: "note-suggestion",
    prepare: (page) => openNote(page, "Repot the basil"),
  },
  { name: "note", prepare: openTomatoNote },
  createNoteScene("note-emptied", (page) => fillField(page, "Note text", "")),
  createNoteScene("note-add-tag", (page) => tapButton(page, "Add a tag")),
  createNoteScene("note-deleted", (page) => tapButton(page, "Delete")),
  createNoteScene("note-unsaved", async (page) => {
    await fillField(page, "Note text", "So many words. ".repeat(1400));
    await page.getByText(/not saved yet/).waitFor();
    await tapButton(page, "Back");
  }),
  createNoteScene("make-task", async (page) => {
    await tapButton(page, "Make task");
    await tapOption(page, "Today");
  }),
  createNoteScene("make-event-invalid", async (page) => {
    await tapButton(page, "Make event");
    await tapButton(page, /^Ends time/);
    await fillField(page, "Ends time", "08:00");
    await tapButton(page, /^Ends time/);
  }),
];
