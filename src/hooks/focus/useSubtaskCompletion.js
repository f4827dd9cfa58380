import { updateSubtask } from "../../database/item/subtaskRepository";
import { useUndoableWrite } from "../data/useUndoableWrite";
import { useHaptics } from "../useHaptics";

/** Returns `completeSubtask(taskId, subtaskId)`, which offers Undo. */
export function useSubtaskCompletion() {
  const runUndoableWrite = useUndoableWrite();
  const playHaptic = useHaptics();
  return (taskId, subtaskId) => {
    playHaptic();
    return runUndoableWrite({
      message: "Step done",
      write: (transaction) =>
        updateSubtask(transaction, taskId, subtaskId, { isDone: true }),
      undo: (transaction) =>
        updateSubtask(transaction, taskId, subtaskId, { isDone: false }),
    });
  };
}
