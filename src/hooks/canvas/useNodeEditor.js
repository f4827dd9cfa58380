import { useCallback, useRef } from "react";
import { saveEditedNodeText } from "../../database/canvas/canvasEdits";
import { saveNodeDraft } from "../../database/canvas/nodeDraft";
import { useTextEditor } from "../editor/useTextEditor";

/**
 * A `useTextEditor` over a stored `node` or a new idea's `draft`, whose whole edit is
 * one step of `history`. `onDraftSaved(draft, nodeId)` needs a stable identity, and gets
 * a null `nodeId` when the text is erased. `getNode()` returns the node with its current text.
 */
export function useNodeEditor({ node, draft, history, onDraftSaved }) {
  const { recordUndo, discardUndo } = history;
  const recordedEdit = useRef(null);
  const storedNodeId = draft ? null : node.id;

  const saveDraft = useCallback(
    async (transaction, text, baseText) => {
      const insertion = recordedEdit.current;
      const edit = await saveNodeDraft(transaction, draft, {
        insertion,
        text,
        baseText,
      });
      if (edit === insertion) return;
      recordedEdit.current = edit;
      if (insertion) discardUndo(insertion.undo);
      if (edit) recordUndo(edit.undo);
      onDraftSaved(draft, edit?.record.id ?? null);
    },
    [draft, discardUndo, recordUndo, onDraftSaved],
  );

  const saveStoredNode = useCallback(
    async (transaction, text, baseText) => {
      const edit = await saveEditedNodeText(
        transaction,
        storedNodeId,
        text,
        baseText,
      );
      if (!edit || recordedEdit.current) return;
      recordedEdit.current = edit;
      recordUndo(edit.undo);
    },
    [storedNodeId, recordUndo],
  );

  const editor = useTextEditor(
    node?.text ?? "",
    draft ? saveDraft : saveStoredNode,
    { canBeEmpty: true },
  );
  const getNode = () => ({
    ...(node ?? recordedEdit.current.record),
    text: editor.text,
  });
  return { editor, getNode };
}
