import { layOutBoard } from "../../domain/canvas/boardLayout";
import { MAX_NODE_SIZE } from "../../domain/canvas/nodeLayout";
import { findFreePosition } from "../../domain/canvas/placement";
import { toCoordinate } from "../../domain/entities/canvasNode";
import { CANVAS_NODE } from "../entities";
import { retainReferencedNote } from "../notes/noteRepository";
import { listRecords } from "../records";
import { createInsertionResult, updateWithUndo } from "./canvasEdits";
import { createNode, getCanvasContent } from "./canvasRepository";

// The edits that position nodes. Their results are those of `canvasEdits.js`.

const DEFAULT_VIEW = { x: 0, y: 0, width: 350, height: 500 };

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
