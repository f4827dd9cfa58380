import { MAX_BODY_LENGTH } from "../../domain/note/noteRules";
import { createConflictCopy } from "../../domain/sync/conflictCopy";
import { getLengthError } from "../../domain/text";
import { assertValid } from "../../domain/ValidationError";
import { isEqualData } from "../../utils/isEqualData";
import { CANVAS_LINK, CANVAS_NODE } from "../entities";
import { createNote } from "../notes/noteRepository";
import {
  deleteRecord,
  getRecord,
  insertRecord,
  listRecords,
  requireRecord,
  updateRecord,
} from "../records";
import { eraseDeletedText } from "../search/searchIndex";
import { mergeIncomingRecord } from "../sync/mergeIncomingRecord";
import { saveEditedText } from "../sync/saveEditedText";
import { toSyncRecord } from "../sync/syncRecords";

// Each edit resolves to `{ record, undo }`, where `undo` is the opposite edit.

/**
 * Precedes an undo that removes a node's text. If another writer has changed that
 * text since the node was `editedNode`, keeps it as a conflict copy.
 */
async function keepIncomingText(transaction, editedNode) {
  const node = await requireRecord(transaction, CANVAS_NODE, editedNode.id);
  const listIncomingVersions = ({ fieldVersions }) =>
    (fieldVersions.text ?? []).filter(
      ([writerId]) => writerId !== transaction.writerId,
    );
  if (
    node.text === editedNode.text ||
    isEqualData(listIncomingVersions(node), listIncomingVersions(editedNode))
  )
    return;
  const conflictCopy = createConflictCopy(toSyncRecord(CANVAS_NODE, node), [
    "text",
  ]);
  if (conflictCopy) await mergeIncomingRecord(transaction, conflictCopy);
}

/** The result of an edit that inserted the node `record`. */
export function createInsertionResult(record) {
  return {
    record,
    async undo(transaction) {
      await keepIncomingText(transaction, record);
      return deleteNode(transaction, record.id);
    },
  };
}

export async function updateWithUndo(transaction, entity, id, changes) {
  const previous = await requireRecord(transaction, entity, id);
  const previousValues = Object.fromEntries(
    Object.keys(changes).map((field) => [field, previous[field]]),
  );
  const record = await updateRecord(transaction, entity, id, changes);
  return {
    record,
    async undo(undoTransaction) {
      if ("text" in changes) await keepIncomingText(undoTransaction, record);
      return updateWithUndo(undoTransaction, entity, id, previousValues);
    },
  };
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
  await eraseDeletedText(transaction);

  async function restoreNode(undoTransaction) {
    // A later edit on another device may have restored the node already.
    if (!(await getRecord(undoTransaction, CANVAS_NODE, nodeId)))
      await insertRecord(undoTransaction, CANVAS_NODE, record);
    for (const link of links)
      await insertRecord(undoTransaction, CANVAS_LINK, link);
    return createInsertionResult(record);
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
