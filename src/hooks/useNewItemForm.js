import { createItem } from "../database/itemRepository";
import { deriveTitle, getItemError } from "../domain/item";
import { closeSheet } from "../stores/sheetStore";
import { showToast } from "../utils/toast";
import { useHaptics } from "./useHaptics";
import { useRetainedForm } from "./useRetainedForm";
import { useSingleFlight } from "./useSingleFlight";
import { useWrite } from "./useWrite";

/** The form that makes an item of `kind` from `note`. */
export function useNewItemForm(note, kind, getDefaultValues) {
  const runWrite = useWrite();
  const playHaptic = useHaptics();
  const { values, updateValues, clearEdits } = useRetainedForm(
    `${kind}-${note.id}`,
    () => ({
      kind,
      noteId: note.id,
      title: deriveTitle(note.body),
      ...getDefaultValues(),
    }),
  );

  const saveItem = useSingleFlight(async () => {
    const { isSaved } = await runWrite((transaction) =>
      createItem(transaction, values),
    );
    if (!isSaved) return;
    clearEdits();
    closeSheet();
    playHaptic();
    showToast("Added to your planner");
  });

  return { values, updateValues, saveItem, isValid: !getItemError(values) };
}
