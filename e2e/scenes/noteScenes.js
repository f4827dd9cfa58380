import { prependStep } from "./prependStep";
import {
  fillField,
  openNote,
  tapButton,
  tapButtons,
  tapOption,
  waitForText,
} from "./steps";

export const NOTE_SCENES = [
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
        name: "note-replaced",
        async prepare(page) {
          await fillField(page, "Note text", "o");
          await tapButton(page, "Back");
          await waitForText(page, "The earlier text");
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
