import { useState } from "react";
import { TABLE } from "../../database/events";
import {
  completeTask,
  deleteItem,
  rescheduleOverdueTasks,
  restoreItem,
  restoreTaskSchedule,
} from "../../database/item/itemRepository";
import { listUnfinishedTasks } from "../../database/planner/plannerRepository";
import { isOverdue } from "../../domain/planner/energyRule";
import { useToday } from "../../stores/clockStore";
import { useQuery } from "../data/useQuery";
import { useUndoableWrite } from "../data/useUndoableWrite";
import { useWrite } from "../data/useWrite";
import { useSingleFlight } from "../useSingleFlight";

const TABLES = [TABLE.items];

// Each `write` receives `(transaction, task, today)`, and each `undo` `(transaction, task)`.
const DECISIONS = {
  today: {
    write: (transaction, task, today) =>
      rescheduleOverdueTasks(transaction, [task], today),
    undo: restoreTaskSchedule,
  },
  noDate: {
    write: (transaction, task) =>
      rescheduleOverdueTasks(transaction, [task], null),
    undo: restoreTaskSchedule,
  },
  done: {
    write: (transaction, task) => completeTask(transaction, task.id),
    undo: restoreTaskSchedule,
  },
  delete: {
    write: (transaction, task) => deleteItem(transaction, task.id),
    undo: restoreItem,
  },
};

/**
 * The state of Start fresh. `remainingTasks` are those of `initialTasks` that are
 * still overdue. A `decision` is a key of `DECISIONS`, and `lastEntry` is the
 * latest `{ decision, task }`, or undefined.
 */
export function useOverdueReview(initialTasks) {
  const today = useToday();
  const runWrite = useWrite();
  const runUndoableWrite = useUndoableWrite();
  const query = useQuery(listUnfinishedTasks, TABLES);
  const [history, setHistory] = useState([]);

  const tasksById = new Map(
    (query.data ?? initialTasks).map((task) => [task.id, task]),
  );
  const remainingTasks = initialTasks
    .map(({ id }) => tasksById.get(id))
    .filter((task) => task && isOverdue(task, today));
  const lastEntry = history.at(-1);

  const decideFirstTask = useSingleFlight(async (decision) => {
    const [task] = remainingTasks;
    const { isSaved } = await runWrite((transaction) =>
      DECISIONS[decision].write(transaction, task, today),
    );
    if (isSaved) setHistory([...history, { decision, task }]);
  });

  const undoLastDecision = useSingleFlight(async () => {
    const { isSaved } = await runWrite((transaction) =>
      DECISIONS[lastEntry.decision].undo(transaction, lastEntry.task),
    );
    if (isSaved) setHistory(history.slice(0, -1));
  });

  function decideRemainingTasks(decision, message) {
    const { write, undo } = DECISIONS[decision];
    runUndoableWrite({
      message,
      async write(transaction) {
        for (const task of remainingTasks)
          await write(transaction, task, today);
      },
      async undo(transaction) {
        for (const task of remainingTasks) await undo(transaction, task);
      },
    });
  }

  return {
    query,
    remainingTasks,
    lastEntry,
    decideFirstTask,
    decideRemainingTasks,
    undoLastDecision,
  };
}
