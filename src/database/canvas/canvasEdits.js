import { layOutBoard } from "../../domain/canvas/boardLayout";
import { MAX_NODE_SIZE } from "../../domain/canvas/nodeLayout";
import { findFreePosition } from "../../domain/canvas/placement";
import { MAX_BODY_LENGTH } from "../../domain/note/noteRules";
import { getLengthError } from "../../domain/text";
import { assertValid } from "../../domain/ValidationError";
import { CANVAS_LINK, CANVAS_NODE } from "../entities";
import { createNote } from "../notes/noteRepository";
import {
  deleteRecord,
  insertRecord,
  listRecords,
  requireRecord,
  updateRecord,
} from "../records";
import { saveEditedText } from "../sync/saveEditedText";
import { createNode, getCanvasContent } from "./canvasRepository";

// Each edit resolves to `{ record, undo }`, where `undo` is the opposite edit.

const DEFAULT_VIEW = { x: 0, y: 0, width: 350, height: 500 };

async function updateWithUndo(transaction, entity, id, changes) {
  const previous = await requireRecord(transaction, entity, id);
  const previousValues = Object.fromEntries(
    Object.keys(changes).map((field) => [field, previous[field]]),
  );
  return {
    record: await updateRecord(transaction, entity, id, changes),
    undo: (undoTransaction) =>
      updateWithUndo(undoTransaction, entity, id, previousValues),
  };
}

/** Adds a node in free space, near `target` within `view`, both in board units. */
export async function addNode(
  transaction,
  canvasId,
  { noteId = null, view = DEFAULT_VIEW, target } = {},
) {
  const { nodes } = layOutBoard(
    await getCanvasContent(transaction, canvasId, { linkLimit: 0 }),
    1,
  );
  const position = findFreePosition(
    nodes.map((node) => node.rect),
    MAX_NODE_SIZE,
    view,
    target,
  );
  const record = await createNode(transaction, canvasId, {
    noteId,
    ...position,
  });
  return {
    record,
    undo: (undoTransaction) => deleteNode(undoTransaction, record.id),
  };
}

/** Returns the canvas's node for `noteId`, adding one if there is none. */
export async function ensureNoteNode(transaction, canvasId, noteId) {
  const [node] = await listRecords(
    transaction,
    CANVAS_NODE,
    "WHERE canvasId = ? AND noteId = ?",
    [canvasId, noteId],
  );
  return node ?? (await addNode(transaction, canvasId, { noteId })).record;
}

export function moveNode(transaction, nodeId, { x, y }) {
  return updateWithUndo(transaction, CANVAS_NODE, nodeId, {
    x: Math.round(x),
    y: Math.round(y),
  });
}

export function setNodeText(transaction, nodeId, text) {
  assertValid(getLengthError(text, MAX_BODY_LENGTH));
  // If another device has made the node a note, that note would hide `text`.
  return updateWithUndo(transaction, CANVAS_NODE, nodeId, {
    text,
    noteId: null,
  });
}

/** Resolves to null if the node was deleted. */
export function saveEditedNodeText(transaction, nodeId, text, baseText) {
  return saveEditedText(
    transaction,
    { entity: CANVAS_NODE, id: nodeId, text, baseText },
    () => setNodeText(transaction, nodeId, text),
  );
}

/** Moves a node's text into a new note. Undo restores the text and keeps the note. */
export async function convertNodeToNote(transaction, nodeId) {
  const node = await requireRecord(transaction, CANVAS_NODE, nodeId);
  const note = await createNote(transaction, {
    body: (node.text ?? "").trim(),
  });
  const { undo } = await updateWithUndo(transaction, CANVAS_NODE, nodeId, {
    noteId: note.id,
    text: null,
  });
  return { record: note, undo };
}

export async function deleteNode(transaction, nodeId) {
  const record = await deleteRecord(transaction, CANVAS_NODE, nodeId);
  const links = await listRecords(
    transaction,
    CANVAS_LINK,
    "WHERE canvasId = ? AND ? IN (fromNodeId, toNodeId)",
    [record.canvasId, nodeId],
  );
  for (const link of links)
    await deleteRecord(transaction, CANVAS_LINK, link.id);

  async function restoreNode(undoTransaction) {
    await insertRecord(undoTransaction, CANVAS_NODE, record);
    for (const link of links)
      await insertRecord(undoTransaction, CANVAS_LINK, link);
    return {
      record,
      undo: (redoTransaction) => deleteNode(redoTransaction, nodeId),
    };
  }
  return { record, undo: restoreNode };
}

/** Links two nodes. If they are linked in that direction, changes the relation. */
export async function linkNodes(
  transaction,
  { canvasId, fromNodeId, toNodeId, relation },
) {
  const [existingLink] = await listRecords(
    transaction,
    CANVAS_LINK,
    "WHERE canvasId = ? AND fromNodeId = ? AND toNodeId = ?",
    [canvasId, fromNodeId, toNodeId],
  );
  if (existingLink)
    return setLinkRelation(transaction, existingLink.id, relation);
  return insertLink(transaction, { canvasId, fromNodeId, toNodeId, relation });
}

async function insertLink(transaction, fields) {
  const record = await insertRecord(transaction, CANVAS_LINK, fields);
  return {
    record,
    undo: (undoTransaction) => deleteLink(undoTransaction, record.id),
  };
}

export function setLinkRelation(transaction, linkId, relation) {
  return updateWithUndo(transaction, CANVAS_LINK, linkId, { relation });
}

export async function reverseLink(transaction, linkId) {
  const { fromNodeId, toNodeId } = await requireRecord(
    transaction,
    CANVAS_LINK,
    linkId,
  );
  return updateWithUndo(transaction, CANVAS_LINK, linkId, {
    fromNodeId: toNodeId,
    toNodeId: fromNodeId,
  });
}

export async function deleteLink(transaction, linkId) {
  const record = await deleteRecord(transaction, CANVAS_LINK, linkId);
  return {
    record,
    undo: (undoTransaction) => insertLink(undoTransaction, record),
  };
}
