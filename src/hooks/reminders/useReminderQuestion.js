import { useCallback, useState } from "react";
import { addMissingReminders } from "../../database/reminders/reminderRepository";
import {
  queueReminderQuestion,
  useReminderQuestionStore,
} from "../../stores/reminderQuestionStore";
import { useSettingsStore } from "../../stores/settingsStore";
import { useUpdateSettings } from "../data/useUpdateSettings";
import { useWrite } from "../data/useWrite";

/**
 * The one-time question whether timed items remind. `askAbout(items)` follows
 * a save, and `acceptReminders` also gives the existing timed items their reminder.
 */
export function useReminderQuestion() {
  const timedReminders = useSettingsStore((state) => state.timedReminders);
  const updateSettings = useUpdateSettings();
  const runWrite = useWrite();
  const { hasSavedTimedItem } = useReminderQuestionStore();
  const [isAccepted, setIsAccepted] = useState(false);

  const askAbout = useCallback((items) => {
    setIsAccepted(false);
    queueReminderQuestion(items);
  }, []);

  async function acceptReminders() {
    setIsAccepted(true);
    await updateSettings({ timedReminders: "on" });
    await runWrite(addMissingReminders);
  }

  return {
    isOpen: timedReminders === "unasked" && hasSavedTimedItem,
    isAccepted,
    askAbout,
    acceptReminders,
    declineReminders: () => updateSettings({ timedReminders: "off" }),
  };
}
