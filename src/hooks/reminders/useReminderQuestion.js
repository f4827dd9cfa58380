import { useState } from "react";
import { addMissingReminders } from "../../database/reminders/reminderRepository";
import { isTimedItem } from "../../domain/reminders/reminderDefault";
import { useSettingsStore } from "../../stores/settingsStore";
import { useUpdateSettings } from "../data/useUpdateSettings";
import { useWrite } from "../data/useWrite";

/**
 * The one-time question whether timed items remind. `askAbout(items)` follows
 * a save, and `acceptReminders` also gives those items their reminder.
 */
export function useReminderQuestion() {
  const timedReminders = useSettingsStore((state) => state.timedReminders);
  const updateSettings = useUpdateSettings();
  const runWrite = useWrite();
  const [itemIds, setItemIds] = useState([]);
  const [isAccepted, setIsAccepted] = useState(false);

  function askAbout(items) {
    const timedIds = items.filter(isTimedItem).map(({ id }) => id);
    setIsAccepted(false);
    if (timedReminders === "unasked") setItemIds([...itemIds, ...timedIds]);
  }

  async function acceptReminders() {
    setIsAccepted(true);
    await updateSettings({ timedReminders: "on" });
    await runWrite((transaction) => addMissingReminders(transaction, itemIds));
  }

  return {
    isOpen: timedReminders === "unasked" && itemIds.length > 0,
    isAccepted,
    askAbout,
    acceptReminders,
    declineReminders: () => updateSettings({ timedReminders: "off" }),
  };
}
