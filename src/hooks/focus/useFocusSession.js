import { useState } from "react";
import { deleteFocusTimer } from "../../database/focus/focusTimerRepository";
import { selectFocusTask } from "../../domain/focus/focusedTask";
import { useToday } from "../../stores/clockStore";
import { useSettingsStore } from "../../stores/settingsStore";
import { useWrite } from "../data/useWrite";
import { useAgenda } from "../planner/useAgenda";
import { useFocusTimer } from "./useFocusTimer";

const NO_CALENDAR_EVENTS = [];

/**
 * The state of Just one thing. `session` is null while loading, and `session.task`
 * is null when no task is shown. `requestedTaskId` is optional.
 */
export function useFocusSession(requestedTaskId) {
  const today = useToday();
  const runWrite = useWrite();
  const energyLevel = useSettingsStore((settings) => settings.energyLevel);
  const { agenda, query: agendaQuery } = useAgenda(
    NO_CALENDAR_EVENTS,
    energyLevel,
  );
  const { timer, query: timerQuery } = useFocusTimer();
  const [skippedIds, setSkippedIds] = useState([]);
  // The value of `doneTodayCount` when "One more" was last pressed.
  const [continuedAtCount, setContinuedAtCount] = useState(null);

  const queries = [agendaQuery, timerQuery];
  if (!agenda || timer === undefined) return { queries, session: null };

  const { tasks } = agendaQuery.data;
  const { isEnoughForToday, doneTodayCount } = agenda;
  const { task, isRequested } = selectFocusTask({
    tasks,
    requestedIds: [requestedTaskId, timer?.taskId],
    skippedIds,
    energyLevel,
    today,
  });
  const isStopped =
    isEnoughForToday && !isRequested && continuedAtCount !== doneTodayCount;
  const taskTimer = timer && timer.taskId === task?.id ? timer : null;

  function skipTask() {
    setSkippedIds([...skippedIds, task.id]);
    if (taskTimer)
      runWrite((transaction) => deleteFocusTimer(transaction, task.id));
  }

  function continueSession() {
    setContinuedAtCount(doneTodayCount);
    if (!task) setSkippedIds([]);
  }

  const hasSkippedTasks = tasks.some(({ id }) => skippedIds.includes(id));
  return {
    queries,
    session: {
      task: isStopped ? null : task,
      timer: taskTimer,
      isEnoughForToday,
      doneTodayCount,
      hasSkippedTasks,
      canContinue: task !== null || hasSkippedTasks,
      skipTask,
      continueSession,
    },
  };
}
