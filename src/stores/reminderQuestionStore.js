import { create } from "zustand";
import { isTimedItem } from "../domain/reminders/reminderDefault";
import { useSettingsStore } from "./settingsStore";

/** The `itemIds` of the timed items that were saved while `timedReminders` is "unasked". */
export const useReminderQuestionStore = create(() => ({ itemIds: [] }));

/** Opens the reminder question, in Capture and Planner, if one of the saved `items` is timed. */
export function queueReminderQuestion(items) {
  if (useSettingsStore.getState().timedReminders !== "unasked") return;
  const timedIds = items.filter(isTimedItem).map(({ id }) => id);
  useReminderQuestionStore.setState(({ itemIds }) => ({
    itemIds: [...itemIds, ...timedIds],
  }));
}
