import { prependStep } from "./prependStep";
import {
  captureNote,
  tapControl,
  fillField,
  openNote,
  openTab,
  tapButton,
  tapButtons,
  tapOption,
  waitForText,
} from "./steps";

const MOVE_TEXT =
  "Before the move\nBoxes from the shop, books, winter clothes, the spare keys and the kettle\nMovers: 555-0142, mornings.";

const openRevisions = (page) =>
  tapButtons(page, "More options", "Earlier versions");

async function openEditedRevisions(page) {
  await fillField(
    page,
    "Note text",
    `${MOVE_TEXT} Gate code is 4471, ring first`,
  );
  await page.getByLabel("Note text").blur();
  await fillField(page, "Note text", MOVE_TEXT);
  await openRevisions(page);
  await waitForText(page, "Show all");
}

async function openChecklist(page) {
  await captureNote(
    page,
    `Moving day\n[x] Boxes from the shop\n[ ] Books\nMovers: 555-0142, example.com/quote #${"w".repeat(40)}`,
  );
  await openNote(page, "Moving day");
  await tapButton(page, "Add a line");
  await page.keyboard.type(
    "Winter clothes, the spare keys and the kettle\nLamp",
  );
  await page.getByRole("checkbox", { name: "Lamp", exact: true }).waitFor();
}

export const NOTE_SCENES = [
  { name: "note-checklist", prepare: openChecklist },
  {
    name: "capture-checklist-offer",
    async prepare(page) {
      await fillField(page, "New note", "buy oat milk, eggs, bin bags");
      await tapControl(page, "checkbox", "As a checklist");
    },
  },
  {
    name: "note-with-conflict-copy",
    fakeStates: { load: "conflict" },
    async prepare(page) {
      await openNote(page, "Pack socks");
      await waitForText(page, "has a second version");
    },
  },
  {
    name: "canvas-name-unsaved",
    async prepare(page) {
      await openTab(page, "Canvas");
      await tapButton(page, /^Options for/);
      await fillField(page, "Canvas name", "So many words. ".repeat(40));
      await waitForText(page, /not saved yet/);
      await tapButton(page, "Close");
      await waitForText(page, "Leave without saving?");
    },
  },
  {
    name: "note-suggestion",
    prepare: (page) => openNote(page, "Repot the basil"),
  },
  ...prependStep(
    (page) => openNote(page, "Tomatoes need more sun"),
    [
      { name: "note" },
      {
        name: "note-emptied",
        prepare: (page) => fillField(page, "Note text", ""),
      },
      {
        name: "note-edited",
        prepare: (page) => fillField(page, "Note text", "o"),
      },
      {
        name: "note-options",
        prepare: (page) => tapButton(page, "More options"),
      },
      { name: "note-revisions-empty", prepare: openRevisions },
      { name: "note-revisions", prepare: openEditedRevisions },
      {
        name: "note-revision-expanded",
        async prepare(page) {
          await openEditedRevisions(page);
          await tapButton(page, /Show all/);
        },
      },
      {
        name: "note-revision-restored",
        async prepare(page) {
          await openEditedRevisions(page);
          await tapButton(page, /^Restore the version/);
          await waitForText(page, "Restored.");
        },
      },
      {
        name: "note-undone",
        async prepare(page) {
          await fillField(page, "Note text", "o");
          await tapButton(page, "Undo changes");
          await waitForText(page, "Undone.");
        },
      },
      { name: "note-add-tag", prepare: (page) => tapButton(page, "Add a tag") },
      { name: "note-deleted", prepare: (page) => tapButton(page, "Delete") },
      {
        name: "add-to-canvas",
        prepare: (page) => tapButton(page, "Add to canvas"),
      },
      {
        name: "note-unsaved",
        async prepare(page) {
          await fillField(page, "Note text", "So many words. ".repeat(1400));
          await waitForText(page, /not saved yet/);
          await tapButton(page, "Back");
        },
      },
      {
        name: "make-task",
        async prepare(page) {
          await tapButton(page, "Make task");
          await tapOption(page, "Today");
        },
      },
      {
        name: "make-event",
        prepare: (page) => tapButtons(page, "Make event", /^Starts date/),
      },
      {
        name: "make-event-invalid",
        async prepare(page) {
          await tapButtons(page, "Make event", /^Ends time/);
          await fillField(page, "Ends time", "08:00");
          await tapButton(page, /^Ends time/);
        },
      },
    ],
  ),
];
