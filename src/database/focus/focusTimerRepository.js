import { TABLE } from "../events";

/**
 * Returns `{ taskId, durationMs, endsAt, pausedAt, pausedRemainingMs }`, or null.
 * `endsAt` is null while paused, and in the past once the timer has ended.
 * A commit to `TABLE.items` can delete the timer, so a query follows that table too.
 */
export function getFocusTimer(transaction) {
  return transaction.getFirst(
    "SELECT taskId, durationMs, endsAt, pausedAt, pausedRemainingMs FROM focusTimer",
  );
}

/** Stores `timer`, replacing any other. */
export async function saveFocusTimer(transaction, timer) {
  await transaction.run(
    `INSERT OR REPLACE INTO focusTimer (id, taskId, durationMs, endsAt, pausedAt, pausedRemainingMs)
     VALUES (1, ?, ?, ?, ?, ?)`,
    [
      timer.taskId,
      timer.durationMs,
      timer.endsAt,
      timer.pausedAt,
      timer.pausedRemainingMs,
    ],
  );
  transaction.markChanged(TABLE.focusTimer);
}

/** Replaces the timer, if one exists, with `getNextTimer(timer, now)`. */
export async function updateFocusTimer(transaction, getNextTimer) {
  const timer = await getFocusTimer(transaction);
  if (timer)
    await saveFocusTimer(transaction, getNextTimer(timer, transaction.now));
}

export async function deleteFocusTimer(transaction, taskId) {
  await transaction.run("DELETE FROM focusTimer WHERE taskId = ?", [taskId]);
  transaction.markChanged(TABLE.focusTimer);
}
