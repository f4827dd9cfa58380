import { appendBodyVersion } from "../domain/sync/bodyVersions";
import { TEXT_FIELDS } from "../domain/sync/mergeRecords";
import { isEqualData } from "../utils/isEqualData";
import {
  createFieldIndexer,
  updateItemIndex,
  updateNoteIndex,
} from "./search/searchIndex";

// A descriptor for each synced entity, as `records.js` consumes it. `fields`
// omits the columns that all of them share; `jsonFields` are stored as JSON text.

/** A change of the body is a new version, and so are a deletion and a restore. */
function getNoteAncestry({ writerId }, previous, { body, updatedAt }) {
  if (previous && previous.body === body)
    return { bodyVersions: previous.bodyVersions };
  return {
    bodyVersions: appendBodyVersion(
      previous?.bodyVersions ?? [],
      writerId,
      updatedAt,
    ),
  };
}

/** Returns a `getAncestry` that keeps `textUpdatedAt` at the last change of `textFields`. */
function createTextTracker(textFields) {
  return (_transaction, previous, record) => {
    const isUnchanged =
      previous &&
      textFields.every((field) => isEqualData(previous[field], record[field]));
    return {
      textUpdatedAt: isUnchanged ? previous.textUpdatedAt : record.updatedAt,
    };
  };
}

export const NOTE = {
  type: "note",
  table: "notes",
  fields: [
    "body",
    "source",
    "tags",
    "deletedAt",
    "conflictOfId",
    "bodyVersions",
  ],
  jsonFields: ["tags", "bodyVersions"],
  getAncestry: getNoteAncestry,
  hasTombstoneAncestry: true,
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
    "reminderTime",
    "reminderLeadMinutes",
    "recurrence",
    "subtasks",
    "textUpdatedAt",
  ],
  jsonFields: ["recurrence", "subtasks"],
  getAncestry: createTextTracker(TEXT_FIELDS.item),
  updateIndex: updateItemIndex,
};

export const CANVAS = {
  type: "canvas",
  table: "canvases",
  fields: ["title", "template"],
  jsonFields: [],
  updateIndex: createFieldIndexer("canvasSearch", "title"),
};

export const CANVAS_NODE = {
  type: "canvasNode",
  table: "canvasNodes",
  fields: [
    "canvasId",
    "noteId",
    "label",
    "text",
    "x",
    "y",
    "width",
    "textUpdatedAt",
  ],
  getAncestry: createTextTracker(TEXT_FIELDS.canvasNode),
  jsonFields: [],
  updateIndex: createFieldIndexer("nodeSearch", "text"),
};

export const CANVAS_LINK = {
  type: "canvasLink",
  table: "canvasLinks",
  fields: ["canvasId", "fromNodeId", "toNodeId", "relation"],
  jsonFields: [],
};

export const ENTITIES = [NOTE, ITEM, CANVAS, CANVAS_NODE, CANVAS_LINK];

export function getEntity(type) {
  return ENTITIES.find((entity) => entity.type === type);
}
