import { useState } from "react";
import { countHiddenTasks } from "../../database/planner/plannerRepository";
import { getBodyWrittenAt } from "../../domain/note/noteRules";
import { useClockStore } from "../../stores/clockStore";
import { closeSheet } from "../../stores/sheetStore";
import { useWrite } from "../data/useWrite";
import { getExtractionContext } from "../reminders/getExtractionContext";
import { useRetainedForm } from "../useRetainedForm";
import { useSingleFlight } from "../useSingleFlight";
import { useItemConfirmation } from "./useItemConfirmation";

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
  const confirmItems = useItemConfirmation();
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
    await confirmItems(result);
  });

  const edits = { ...contentForm.values, ...scheduleForm.values };
  return { defaults, edits, updateValues, saveItems };
}
