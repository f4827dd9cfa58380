import { create } from "zustand";
import { isTimedItem } from "../domain/reminders/reminderDefault";

/** `hasSavedTimedItem` is true once a timed item has been saved since launch. */
export const useReminderQuestionStore = create(() => ({
  hasSavedTimedItem: false,
}));

/** Opens the unanswered reminder question, in Capture and Planner, if one of the saved `items` is timed. */
export function queueReminderQuestion(items) {
  if (items.some(isTimedItem))
    useReminderQuestionStore.setState({ hasSavedTimedItem: true });
}
