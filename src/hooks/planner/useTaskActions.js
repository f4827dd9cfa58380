import {
  completeTask,
  reopenTask,
  restoreTaskSchedule,
  snoozeTask,
} from "../../database/item/itemRepository";
import { abbreviateText } from "../../domain/text";
import { describeLateCompletion } from "../../presentation/recurrenceText";
import { useDateFormat } from "../../stores/clockStore";
import { useUndoableWrite } from "../data/useUndoableWrite";
import { useHaptics } from "../useHaptics";

const TOAST_TITLE_LENGTH = 60;

/** Undoable changes of a task's status. Each resolves to `isSaved`. */
export function useTaskActions() {
  const runUndoableWrite = useUndoableWrite();
  const playHaptic = useHaptics();
  const dateFormat = useDateFormat();

  function changeStatus(task, applyChange, messagePrefix) {
    playHaptic();
    return runUndoableWrite({
      message: `${messagePrefix}: ${abbreviateText(task.title, TOAST_TITLE_LENGTH)}`,
      write: (transaction) => applyChange(transaction, task.id),
      undo: (transaction) => restoreTaskSchedule(transaction, task),
    });
  }

  return {
    setTaskDone: (task, isDone) =>
      isDone
        ? changeStatus(
            task,
            completeTask,
            describeLateCompletion(task, Date.now(), dateFormat) ?? "Done",
          )
        : changeStatus(task, reopenTask, "Reopened"),
    snoozeUntilTomorrow: (task) => changeStatus(task, snoozeTask, "Tomorrow"),
    endSnooze: (task) => changeStatus(task, reopenTask, "Back in Today"),
  };
}
