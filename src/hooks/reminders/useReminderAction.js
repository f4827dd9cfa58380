import { restoreTaskSchedule } from "../../database/item/itemRepository";
import { applyReminderAction } from "../../database/reminders/reminderActionRepository";
import { SNOOZE_MINUTES } from "../../domain/reminders/reminderActions";
import { showToast, showUndoToast } from "../../presentation/toast";
import { useWrite } from "../data/useWrite";

const MESSAGE_BY_OUTCOME = {
  snooze: `You’ll be reminded again in ${SNOOZE_MINUTES} minutes.`,
  alreadyDone: "That one is already done.",
  deleted: "That one is no longer in your planner.",
  stale: "That was an earlier reminder, so nothing changed.",
};

/** Returns a function that applies the button press in a notification `response`. `onStale` receives the item's id. */
export function useReminderAction(onStale) {
  const runWrite = useWrite();
  return async function applyAction({ actionId, notification, acknowledge }) {
    const { isSaved, result } = await runWrite((transaction) =>
      applyReminderAction(transaction, actionId, notification),
    );
    if (!isSaved) return;
    acknowledge();
    const { outcome, item } = result;
    if (outcome === "stale") onStale(item.id);
    if (outcome === "done")
      showUndoToast(`Done: ${item.title}`, () =>
        runWrite((transaction) => restoreTaskSchedule(transaction, item)),
      );
    else if (outcome !== "duplicate") showToast(MESSAGE_BY_OUTCOME[outcome]);
  };
}
