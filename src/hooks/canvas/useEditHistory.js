import { useCallback, useState } from "react";
import { AccessibilityInfo } from "react-native";
import { RecordNotFoundError } from "../../database/records";
import { dismissToast, showUndoToast } from "../../presentation/toast";
import { useWrite } from "../data/useWrite";
import { useSingleFlight } from "../useSingleFlight";

// Another device may have deleted the record, which leaves nothing to undo.
function ignoreMissingRecord(error) {
  if (!(error instanceof RecordNotFoundError)) throw error;
}

/**
 * Runs the edits of `canvasEdits.js`, undoes them in reverse order, and redoes them.
 * `onReplay` receives the result of each undo and redo.
 */
export function useEditHistory(onReplay) {
  const runWrite = useWrite();
  const [undoStack, setUndoStack] = useState([]);
  const [redoStack, setRedoStack] = useState([]);
  const recordUndo = useCallback((undo) => {
    setUndoStack((stack) => [...stack, undo]);
    setRedoStack([]);
  }, []);

  const discardUndo = useCallback(
    (undo) => setUndoStack((stack) => stack.filter((entry) => entry !== undo)),
    [],
  );

  /** Runs `edit` and drops it from its stack. Resolves to the opposite edit, if there is one. */
  async function runStackedEdit(edit, setStack) {
    const { isSaved, result } = await runWrite((transaction) =>
      edit(transaction).catch(ignoreMissingRecord),
    );
    if (isSaved) setStack((stack) => stack.filter((entry) => entry !== edit));
    if (result) onReplay(result);
    return result?.undo;
  }

  /** Runs an edit's `undo`, without offering to redo it. */
  const revertEdit = (undo) => runStackedEdit(undo, setUndoStack);

  /** Resolves to `{ record, undo }`, or to null if the write failed. `message` is shown with Undo. */
  async function applyEdit(edit, message) {
    const { isSaved, result } = await runWrite(edit);
    if (!isSaved) return null;
    recordUndo(result.undo);
    if (message) showUndoToast(message, () => revertEdit(result.undo));
    return result;
  }

  const undoLastEdit = useSingleFlight(async () => {
    // The toast's Undo would revert the same edit a second time.
    dismissToast("undo");
    const redo = await revertEdit(undoStack.at(-1));
    if (!redo) return;
    setRedoStack((stack) => [...stack, redo]);
    AccessibilityInfo.announceForAccessibility("Undone");
  });

  const redoLastEdit = useSingleFlight(async () => {
    const undo = await runStackedEdit(redoStack.at(-1), setRedoStack);
    if (!undo) return;
    setUndoStack((stack) => [...stack, undo]);
    AccessibilityInfo.announceForAccessibility("Redone");
  });

  return {
    applyEdit,
    recordUndo,
    discardUndo,
    undoLastEdit,
    redoLastEdit,
    canUndo: undoStack.length > 0,
    canRedo: redoStack.length > 0,
  };
}
