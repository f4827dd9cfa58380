import { layOutBoard } from "../../domain/canvas/boardLayout";
import { layOutCanvas } from "../../domain/canvas/canvasLayout";
import { MAX_NODE_SIZE } from "../../domain/canvas/nodeLayout";
import {
  findDropPosition,
  findFreePosition,
  layOutReservedRect,
} from "../../domain/canvas/placement";
import { toCoordinate } from "../../domain/entities/canvasNode";
import { CANVAS_NODE } from "../entities";
import { retainReferencedNote } from "../notes/noteRepository";
import {
  listRecords,
  listRecordsById,
  requireRecord,
  updateRecords,
} from "../records";
import { createInsertionResult, updateWithUndo } from "./canvasEdits";
import { createNode, getCanvasContent } from "./canvasRepository";

// The edits that position nodes. Each resolves to `{ record, undo }`, as in
// `canvasEdits.js`.

const DEFAULT_VIEW = { x: 0, y: 0, width: 350, height: 500 };

/** A canvas's nodes, each with the `rect` that the board shows, in board units. */
async function listDisplayedNodes(transaction, canvasId) {
  const content = await getCanvasContent(transaction, canvasId, {
    linkLimit: 0,
  });
  return layOutBoard(content, 1).nodes;
}

/** Adds a node in free space, near `target` within `view`, both in board units. */
export async function addNode(
  transaction,
  canvasId,
  { noteId = null, view = DEFAULT_VIEW, target } = {},
) {
  const nodes = await listDisplayedNodes(transaction, canvasId);
  const position = findFreePosition(
    nodes.map((node) => layOutReservedRect({ ...node, y: node.rect.y })),
    MAX_NODE_SIZE,
    view,
    target,
  );
  const record = await createNode(transaction, canvasId, {
    noteId,
    ...position,
  });
  await retainReferencedNote(transaction, noteId);
  return createInsertionResult(record);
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
    x: toCoordinate(x),
    y: toCoordinate(y),
  });
}

/** Moves a node to the position nearest to `{ x, y }` at which it covers no other. */
export async function dropNode(transaction, nodeId, { x, y }) {
  const { canvasId } = await requireRecord(transaction, CANVAS_NODE, nodeId);
  const nodes = await listDisplayedNodes(transaction, canvasId);
  const rects = nodes.map((node) => node.rect);
  const position = findDropPosition(
    rects.filter((rect) => rect.id !== nodeId),
    { ...rects.find((rect) => rect.id === nodeId), x, y },
  );
  return moveNode(transaction, nodeId, position);
}

/** Applies each `{ id, x, y }` of `positions`, skipping nodes that were deleted. */
async function moveNodes(transaction, positions) {
  const positionById = new Map(positions.map(({ id, x, y }) => [id, { x, y }]));
  const nodes = await listRecordsById(transaction, CANVAS_NODE, [
    ...positionById.keys(),
  ]);
  const previousPositions = nodes.map(({ id, x, y }) => ({ id, x, y }));
  await updateRecords(transaction, CANVAS_NODE, nodes, ({ id }) =>
    positionById.get(id),
  );
  const movedNodes = nodes.map((node) => ({
    ...node,
    ...positionById.get(node.id),
  }));
  return {
    record: movedNodes[0],
    movedNodes,
    undo: (undoTransaction) => moveNodes(undoTransaction, previousPositions),
  };
}

/** Arranges a canvas by its links, as one edit. The result also has `movedNodes`. */
export async function tidyCanvas(transaction, canvasId) {
  const content = await getCanvasContent(transaction, canvasId);
  return moveNodes(transaction, layOutCanvas(content));
}
