import { completeTask, reopenTask } from "../database/itemRepository";
import { truncateText } from "../domain/text";
import { useHaptics } from "./useHaptics";
import { useUndoableWrite } from "./useUndoableWrite";
import { useWrite } from "./useWrite";

const TOAST_TITLE_LENGTH = 80;

export function useTaskActions() {
  const runWrite = useWrite();
  const runUndoableWrite = useUndoableWrite();
  const playHaptic = useHaptics();

  function setTaskDone(task, isDone) {
    const reopen = (transaction) => reopenTask(transaction, task.id);
    if (!isDone) return runWrite(reopen);
    playHaptic();
    return runUndoableWrite({
      message: `Done: ${truncateText(task.title, TOAST_TITLE_LENGTH)}`,
      write: (transaction) => completeTask(transaction, task.id),
      undo: reopen,
    });
  }

  return { setTaskDone };
}
