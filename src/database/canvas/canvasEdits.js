import { hasDefaultTitle } from "../../domain/canvas/canvasText";
import { deriveId } from "../../domain/deriveId";
import { getTextWrittenAt } from "../../domain/entities/canvasNode";
import { MAX_BODY_LENGTH } from "../../domain/note/noteRules";
import { createConflictCopy } from "../../domain/sync/conflictCopy";
import { isLive } from "../../domain/sync/mergeRecords";
import { getLengthError } from "../../domain/text";
import { assertValid, ValidationError } from "../../domain/ValidationError";
import { isEqualData } from "../../utils/isEqualData";
import { CANVAS, CANVAS_LINK, CANVAS_NODE, NOTE } from "../entities";
import { createNote } from "../notes/noteRepository";
import {
  deleteRecord,
  deleteRecords,
  getRecord,
  insertRecord,
  listRecords,
  renewRecords,
  requireRecord,
  updateRecord,
} from "../records";
import { eraseDeletedText } from "../search/erasure";
import { mergeIncomingRecord } from "../sync/mergeIncomingRecord";
import { saveEditedText } from "../sync/saveEditedText";
import { getSyncRecord, toSyncRecord } from "../sync/syncRecords";
import { saveEditedCanvasTitle } from "./canvasRepository";

const CONVERSION_WRITER_ID = "conversion";

// Each edit resolves to `{ record, undo }`. `undo(transaction)` is itself an edit, so
// the `undo` of its result is Redo.

/**
 * Call it before an undo that removes a record's text. `editedRecord` is the record as
 * the edit left it. Text that another writer has stored since becomes a conflict copy.
 */
async function keepIncomingText(transaction, entity, editedRecord) {
  const { textField } = entity;
  const record = await requireRecord(transaction, entity, editedRecord.id);
  const listIncomingVersions = ({ fieldVersions }) =>
    (fieldVersions[textField] ?? []).filter(
      ([writerId]) => writerId !== transaction.writerId,
    );
  if (
    record[textField] === editedRecord[textField] ||
    isEqualData(
      listIncomingVersions(record),
      listIncomingVersions(editedRecord),
    )
  )
    return;
  const conflictCopy = createConflictCopy(toSyncRecord(entity, record), [
    textField,
  ]);
  if (conflictCopy) await mergeIncomingRecord(transaction, conflictCopy);
}

/** The result of an edit that inserted the node `record`. */
export function createInsertionResult(record) {
  return {
    record,
    async undo(transaction) {
      await keepIncomingText(transaction, CANVAS_NODE, record);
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
      if (entity.textField in changes)
        await keepIncomingText(undoTransaction, entity, record);
      return updateWithUndo(undoTransaction, entity, id, previousValues);
    },
  };
}

export function setNodeText(transaction, nodeId, text) {
  assertValid(getLengthError(text, MAX_BODY_LENGTH));
  // `noteId` is cleared because another device may have converted the node to a note,
  // and the node would then show that note instead of `text`.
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

/** Saves a canvas's name from an editor that last saw `baseName`. Resolves to null if the canvas was deleted. */
export async function saveEditedCanvasName(
  transaction,
  canvasId,
  name,
  baseName,
) {
  const previous = await getRecord(transaction, CANVAS, canvasId);
  // While the title is the default, the editor shows a name derived from a node. That
  // name is never stored, so comparing it with the title would report a false conflict.
  const baseTitle =
    previous && hasDefaultTitle(previous) ? previous.title : baseName;
  const record = await saveEditedCanvasTitle(
    transaction,
    canvasId,
    name,
    baseTitle,
  );
  if (!record) return null;
  return {
    record,
    async undo(undoTransaction) {
      await keepIncomingText(undoTransaction, CANVAS, record);
      return updateWithUndo(undoTransaction, CANVAS, canvasId, {
        title: previous.title,
      });
    },
  };
}

/**
 * Returns a note with `node`'s text. Its id derives from the node and the text, so
 * converting again after Undo reuses the note. Its version derives from the node too,
 * so the same conversion on a second device cannot overwrite an edit of the note.
 */
async function ensureConvertedNote(transaction, node) {
  const body = (node.text ?? "").trim();
  const id = deriveId(node.id, "note", body);
  const existing = await getSyncRecord(transaction, NOTE.type, id);
  if (!existing) {
    const version = [CONVERSION_WRITER_ID, getTextWrittenAt(node)];
    return createNote(transaction, { id, body }, { version });
  }
  if (!isLive(existing) || existing.data.body !== body)
    return createNote(transaction, { body });
  // Another device that has deleted this note as a duplicate must not take the node's text with it.
  const note = await getRecord(transaction, NOTE, id);
  await renewRecords(transaction, NOTE, [note], NOTE.textField);
  return note;
}

/** Moves a node's text into a note. Undo restores the text and keeps the note. */
export async function convertNodeToNote(transaction, nodeId) {
  const node = await requireRecord(transaction, CANVAS_NODE, nodeId);
  const note = await ensureConvertedNote(transaction, node);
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
  await deleteRecords(transaction, CANVAS_LINK, links);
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

async function findLink(transaction, { canvasId, fromNodeId, toNodeId }) {
  const [link] = await listRecords(
    transaction,
    CANVAS_LINK,
    "WHERE canvasId = ? AND fromNodeId = ? AND toNodeId = ?",
    [canvasId, fromNodeId, toNodeId],
  );
  return link ?? null;
}

/** Two nodes have at most one link in each direction. */
async function assertUnlinked(transaction, direction) {
  if (await findLink(transaction, direction))
    throw new ValidationError("These ideas are already linked that way.");
}

export async function linkNodes(
  transaction,
  { canvasId, fromNodeId, toNodeId, relation },
) {
  await assertUnlinked(transaction, { canvasId, fromNodeId, toNodeId });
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
  const link = await requireRecord(transaction, CANVAS_LINK, linkId);
  const direction = { fromNodeId: link.toNodeId, toNodeId: link.fromNodeId };
  await assertUnlinked(transaction, { ...link, ...direction });
  return updateWithUndo(transaction, CANVAS_LINK, linkId, direction);
}

export async function deleteLink(transaction, linkId) {
  const record = await deleteRecord(transaction, CANVAS_LINK, linkId);
  return {
    record,
    async undo(undoTransaction) {
      const newerLink = await findLink(undoTransaction, record);
      return newerLink
        ? setLinkRelation(undoTransaction, newerLink.id, record.relation)
        : insertLink(undoTransaction, record);
    },
  };
}
