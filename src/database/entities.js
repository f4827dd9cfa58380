import { updateItemIndex, updateNoteIndex } from "./searchIndex";

// A descriptor for each synced entity, as `records.js` consumes it. `fields`
// omits the columns that all of them share; `jsonFields` are stored as JSON text.

export const NOTE = {
  type: "note",
  table: "notes",
  fields: ["body", "source", "tags", "deletedAt"],
  jsonFields: ["tags"],
  updateIndex: updateNoteIndex,
};

export const ITEM = {
  type: "item",
  table: "items",
  fields: [
    "noteId",
    "deletedNoteId",
    "kind",
    "title",
    "dueDate",
    "start",
    "end",
    "energyCost",
    "status",
    "snoozedUntil",
    "completedAt",
    "manualOrder",
  ],
  jsonFields: [],
  updateIndex: updateItemIndex,
};
