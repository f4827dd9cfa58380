import { updateSubtask } from "../../database/item/subtaskRepository";
import { useUndoableWrite } from "../data/useUndoableWrite";
import { useHaptics } from "../useHaptics";

/** Returns `completeSubtask(taskId, subtask)`, which offers Undo. */
export function useSubtaskCompletion() {
  const runUndoableWrite = useUndoableWrite();
  const playHaptic = useHaptics();
  return (taskId, { id, title }) => {
    playHaptic();
    return runUndoableWrite({
      message: `Done: ${title}`,
      write: (transaction) =>
        updateSubtask(transaction, taskId, id, { isDone: true }),
      undo: (transaction) =>
        updateSubtask(transaction, taskId, id, { isDone: false }),
    });
  };
}
