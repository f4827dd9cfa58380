import { TABLE } from "./events";
import { updateRevisions } from "./notes/revisionRepository";
import {
  createFieldIndexer,
  updateItemIndex,
  updateNoteIndex,
} from "./search/searchIndex";

// A descriptor for each synced entity, as `records.js` consumes it. `fields`
// omits the columns that all of them share; `jsonFields` are stored as JSON text.

export const NOTE = {
  type: "note",
  table: TABLE.notes,
  fields: [
    "body",
    "source",
    "tags",
    "deletedAt",
    "conflictOfId",
    "fieldVersions",
  ],
  jsonFields: ["tags", "fieldVersions"],
  async updateIndex(transaction, previous, next) {
    await updateNoteIndex(transaction, previous, next);
    await updateRevisions(transaction, previous, next);
  },
};

export const ITEM = {
  type: "item",
  table: TABLE.items,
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
    "reminderTime",
    "reminderLeadMinutes",
    "recurrence",
    "subtasks",
    "fieldVersions",
  ],
  jsonFields: ["recurrence", "subtasks", "fieldVersions"],
  updateIndex: updateItemIndex,
};

export const CANVAS = {
  type: "canvas",
  table: TABLE.canvases,
  fields: ["title", "template", "fieldVersions"],
  jsonFields: ["fieldVersions"],
  updateIndex: createFieldIndexer("canvasSearch", "title"),
};

export const CANVAS_NODE = {
  type: "canvasNode",
  table: TABLE.canvasNodes,
  fields: [
    "canvasId",
    "noteId",
    "label",
    "text",
    "x",
    "y",
    "width",
    "fieldVersions",
  ],
  jsonFields: ["fieldVersions"],
  updateIndex: createFieldIndexer("nodeSearch", "text"),
};

export const CANVAS_LINK = {
  type: "canvasLink",
  table: TABLE.canvasLinks,
  fields: ["canvasId", "fromNodeId", "toNodeId", "relation"],
  jsonFields: [],
};

export const ENTITIES = [NOTE, ITEM, CANVAS, CANVAS_NODE, CANVAS_LINK];

export function getEntity(type) {
  return ENTITIES.find((entity) => entity.type === type);
}
