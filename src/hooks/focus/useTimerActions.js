import {
  deleteFocusTimer,
  saveFocusTimer,
  updateFocusTimer,
} from "../../database/focus/focusTimerRepository";
import {
  createTimer,
  extendTimer,
  pauseTimer,
  resumeTimer,
} from "../../domain/focus/focusTimer";
import { useWrite } from "../data/useWrite";
import { useNotificationPermission } from "../item/useNotificationPermission";

/** The timer's actions for the task with `taskId`, and the notification `permission`. */
export function useTimerActions(taskId) {
  const runWrite = useWrite();
  const { permission, requestPermission } = useNotificationPermission();

  async function startTimer(minutes) {
    const { isSaved } = await runWrite((transaction) =>
      saveFocusTimer(
        transaction,
        createTimer(taskId, minutes, transaction.now),
      ),
    );
    if (isSaved && permission === "requestable") await requestPermission();
  }

  const updateTimer = (getNextTimer) =>
    runWrite((transaction) => updateFocusTimer(transaction, getNextTimer));

  return {
    permission,
    startTimer,
    pauseTimer: () => updateTimer(pauseTimer),
    resumeTimer: () => updateTimer(resumeTimer),
    extendTimer: () => updateTimer(extendTimer),
    stopTimer: () =>
      runWrite((transaction) => deleteFocusTimer(transaction, taskId)),
  };
}
