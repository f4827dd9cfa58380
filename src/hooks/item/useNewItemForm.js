import { useState } from "react";
import { countHiddenTasks } from "../../database/planner/plannerRepository";
import { getBodyWrittenAt } from "../../domain/note/noteRules";
import { hasReminder } from "../../domain/reminders/reminders";
import { describeAddedItems } from "../../presentation/itemText";
import { showToast } from "../../presentation/toast";
import { useClockStore } from "../../stores/clockStore";
import { queueReminderQuestion } from "../../stores/reminderQuestionStore";
import { closeSheet } from "../../stores/sheetStore";
import { useWrite } from "../data/useWrite";
import { getExtractionContext } from "../reminders/getExtractionContext";
import { useHaptics } from "../useHaptics";
import { useRetainedForm } from "../useRetainedForm";
import { useSingleFlight } from "../useSingleFlight";
import { useNotificationPermission } from "./useNotificationPermission";

const SCHEDULE_FIELDS = [
  "dueDate",
  "dueTime",
  "recurrence",
  "reminderTime",
  "start",
  "end",
  "reminderLeadMinutes",
];

/**
 * The form that makes items of `kind` from `note`. `defaults` is the result of
 * `getDefaults({ writtenAt, now, locale, timedReminders })`, and `edits` are the user's changes.
 * `saveItems(createItems)` runs `createItems(transaction)`, which resolves to the new items.
 */
export function useNewItemForm(note, kind, getDefaults) {
  const runWrite = useWrite();
  const playHaptic = useHaptics();
  const { requestPermission } = useNotificationPermission();
  const { today } = useClockStore();
  const writtenAt = getBodyWrittenAt(note);
  const [defaults] = useState(() =>
    getDefaults({ writtenAt, ...getExtractionContext() }),
  );
  const formKey = `${kind}-${note.id}`;
  const contentForm = useRetainedForm(formKey, () => ({}));
  // Schedule edits are retained only for the same day and the same text of the note.
  const scheduleForm = useRetainedForm(
    `${formKey}-${today}-${note.body}`,
    () => ({}),
  );

  function updateValues(changes) {
    for (const [field, value] of Object.entries(changes)) {
      const form = SCHEDULE_FIELDS.includes(field) ? scheduleForm : contentForm;
      form.updateValues({ [field]: value });
    }
  }

  const saveItems = useSingleFlight(async (createItems) => {
    const { isSaved, result } = await runWrite(async (transaction) => {
      const items = await createItems(transaction);
      return { items, hiddenCount: await countHiddenTasks(transaction, items) };
    });
    if (!isSaved) return;
    contentForm.clearEdits();
    scheduleForm.clearEdits();
    closeSheet();
    playHaptic();
    showToast(describeAddedItems(result.items, result.hiddenCount));
    queueReminderQuestion(result.items);
    if (result.items.some(hasReminder)) await requestPermission();
  });

  const edits = { ...contentForm.values, ...scheduleForm.values };
  return { defaults, edits, updateValues, saveItems };
}
