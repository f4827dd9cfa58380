import { useState } from "react";
import { TABLE } from "../../database/events";
import {
  deleteFocusTimer,
  getFocusTimer,
} from "../../database/focus/focusTimerRepository";
import { selectFocusTask } from "../../domain/focus/focusedTask";
import { isTimerExpired } from "../../domain/focus/focusTimer";
import { useNow, useToday } from "../../stores/clockStore";
import { useSettingsStore } from "../../stores/settingsStore";
import { useQuery } from "../data/useQuery";
import { useWrite } from "../data/useWrite";
import { useAgenda } from "../planner/useAgenda";

const TIMER_TABLES = [TABLE.focusTimer, TABLE.items];
const NO_CALENDAR_EVENTS = [];

/**
 * The state of Just one thing. `session` is null while loading, and `session.task`
 * is null when no task is shown. `requestedTaskId` is optional.
 */
export function useFocusSession(requestedTaskId) {
  const now = useNow();
  const today = useToday();
  const runWrite = useWrite();
  const energyLevel = useSettingsStore((settings) => settings.energyLevel);
  const { agenda, query: agendaQuery } = useAgenda(
    NO_CALENDAR_EVENTS,
    energyLevel,
  );
  const timerQuery = useQuery(getFocusTimer, TIMER_TABLES);
  const [skippedIds, setSkippedIds] = useState([]);
  // The value of `doneTodayCount` when "One more" was last pressed.
  const [continuedAtCount, setContinuedAtCount] = useState(null);

  const queries = [agendaQuery, timerQuery];
  if (!agenda || timerQuery.data === undefined)
    return { queries, session: null };

  const { tasks } = agendaQuery.data;
  const { isEnoughForToday, doneTodayCount } = agenda;
  const timer =
    timerQuery.data && !isTimerExpired(timerQuery.data, now)
      ? timerQuery.data
      : null;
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
