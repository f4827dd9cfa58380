import { getSearchableNodeText } from "../domain/canvas/searchableText";
import { CANVAS_DEFINITION } from "../domain/entities/canvas";
import { CANVAS_LINK_DEFINITION } from "../domain/entities/canvasLink";
import { CANVAS_NODE_DEFINITION } from "../domain/entities/canvasNode";
import { ITEM_DEFINITION } from "../domain/entities/item";
import { NOTE_DEFINITION } from "../domain/entities/note";
import { TABLE } from "./events";
import { updateRevisions } from "./notes/revisionRepository";
import { trackDeletions } from "./retention";
import {
  createTextIndexer,
  updateItemIndex,
  updateNoteIndex,
} from "./search/searchIndex";

// Each synced entity's definition, with its storage. After rows are written or deleted,
// `updateIndex` and each of `observers` are called with `(transaction, changes)`. A
// change is `{ previous, next }`: `previous` is null for a new record, and `next` is
// null for a deleted one.

export const NOTE = {
  ...NOTE_DEFINITION,
  table: TABLE.notes,
  searchTable: "noteSearch",
  // Its items were indexed with its tags, and its text can come from a node.
  relatedSearchTables: ["itemSearch", "nodeSearch"],
  updateIndex: updateNoteIndex,
  observers: [trackDeletions, updateRevisions],
};

export const ITEM = {
  ...ITEM_DEFINITION,
  table: TABLE.items,
  searchTable: "itemSearch",
  updateIndex: updateItemIndex,
};

export const CANVAS = {
  ...CANVAS_DEFINITION,
  table: TABLE.canvases,
  searchTable: "canvasSearch",
  updateIndex: createTextIndexer("canvasSearch", ({ title }) => title),
  observers: [trackDeletions],
};

export const CANVAS_NODE = {
  ...CANVAS_NODE_DEFINITION,
  table: TABLE.canvasNodes,
  searchTable: "nodeSearch",
  updateIndex: createTextIndexer("nodeSearch", getSearchableNodeText),
};

export const CANVAS_LINK = {
  ...CANVAS_LINK_DEFINITION,
  table: TABLE.canvasLinks,
};

export const ENTITIES = [NOTE, ITEM, CANVAS, CANVAS_NODE, CANVAS_LINK];

export function getEntity(type) {
  return ENTITIES.find((entity) => entity.type === type);
}
