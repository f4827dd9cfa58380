import { useCallback, useState } from "react";
import { RecordNotFoundError } from "../../database/records";
import { showToast, showUndoToast } from "../../utils/toast";
import { useSingleFlight } from "../data/useSingleFlight";
import { useWrite } from "../data/useWrite";

// Another device may have deleted the record, which leaves nothing to undo.
function ignoreMissingRecord(error) {
  if (!(error instanceof RecordNotFoundError)) throw error;
}

/** Runs the edits of `canvasEdits.js`, and undoes them in reverse order. */
export function useEditHistory() {
  const runWrite = useWrite();
  const [undoStack, setUndoStack] = useState([]);
  const recordUndo = useCallback(
    (undo) => setUndoStack((stack) => [...stack, undo]),
    [],
  );

  /** Runs an edit's `undo` and drops it from the history. Resolves to the edit that redoes it. */
  async function revertEdit(undo) {
    const { isSaved, result } = await runWrite((transaction) =>
      undo(transaction).catch(ignoreMissingRecord),
    );
    if (isSaved)
      setUndoStack((stack) => stack.filter((entry) => entry !== undo));
    return result?.undo;
  }

  /** Resolves to `{ record, undo }`, or to null if the write failed. `message` is shown with Undo. */
  async function applyEdit(edit, message) {
    const { isSaved, result } = await runWrite(edit);
    if (!isSaved) return null;
    recordUndo(result.undo);
    if (message) showUndoToast(message, () => revertEdit(result.undo));
    return result;
  }

  const undoLastEdit = useSingleFlight(async () => {
    const redo = await revertEdit(undoStack.at(-1));
    if (redo)
      showToast("Undone", { label: "Redo", onPress: () => applyEdit(redo) });
  });

  return {
    applyEdit,
    revertEdit,
    recordUndo,
    undoLastEdit,
    canUndo: undoStack.length > 0,
  };
}
