import { hasReminder } from "../../domain/reminders/reminders";
import { describeAddedItems } from "../../presentation/itemText";
import { showToast } from "../../presentation/toast";
import { queueReminderQuestion } from "../../stores/reminderQuestionStore";
import { useHaptics } from "../useHaptics";
import { useNotificationPermission } from "./useNotificationPermission";

/** Returns `confirmItems({ items, hiddenCount })`, which confirms new `items` and asks about their reminders. */
export function useItemConfirmation() {
  const playHaptic = useHaptics();
  const { requestPermission } = useNotificationPermission();
  return async function confirmItems({ items, hiddenCount }) {
    playHaptic();
    showToast(describeAddedItems(items, hiddenCount));
    queueReminderQuestion(items);
    if (items.some(hasReminder)) await requestPermission();
  };
}
