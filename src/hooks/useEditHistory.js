import { useCallback, useState } from "react";
import { RecordNotFoundError } from "../database/records";
import { useSingleFlight } from "./useSingleFlight";
import { useWrite } from "./useWrite";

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

  /** Resolves to the edit's record, or to null if the write failed. */
  async function applyEdit(edit) {
    const { isSaved, result } = await runWrite(edit);
    if (!isSaved) return null;
    recordUndo(result.undo);
    return result.record;
  }

  const undoLastEdit = useSingleFlight(async () => {
    const undo = undoStack.at(-1);
    const { isSaved } = await runWrite((transaction) =>
      undo(transaction).catch(ignoreMissingRecord),
    );
    if (isSaved)
      setUndoStack((stack) => stack.filter((entry) => entry !== undo));
  });

  return { applyEdit, recordUndo, undoLastEdit, canUndo: undoStack.length > 0 };
}
