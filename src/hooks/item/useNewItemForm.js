import { detectStoredSchedule } from "../../domain/extraction/dateDetection";
import { deriveTitle } from "../../domain/item/itemRules";
import { getBodyWrittenAt } from "../../domain/note/noteRules";
import { showToast } from "../../presentation/toast";
import { useClockStore } from "../../stores/clockStore";
import { closeSheet } from "../../stores/sheetStore";
import { useWrite } from "../data/useWrite";
import { useHaptics } from "../useHaptics";
import { useRetainedForm } from "../useRetainedForm";
import { useSingleFlight } from "../useSingleFlight";

/**
 * The form that makes an item of `kind` from `note`. Its first values come from
 * `getDefaultValues(detectInNote, now)`, which can detect dates in its text. `saveForm`
 * stores them through `createItems(transaction, values)`.
 */
export function useNewItemForm(note, kind, { getDefaultValues, createItems }) {
  const runWrite = useWrite();
  const playHaptic = useHaptics();
  const { now, locale } = useClockStore();
  const detectInNote = (text) =>
    detectStoredSchedule(text, {
      writtenAt: getBodyWrittenAt(note),
      now,
      locale,
    });
  const { values, updateValues, clearEdits } = useRetainedForm(
    `${kind}-${note.id}`,
    () => ({
      kind,
      noteId: note.id,
      title: deriveTitle(note.body),
      ...getDefaultValues(detectInNote, now),
    }),
  );

  const saveForm = useSingleFlight(async () => {
    const { isSaved } = await runWrite((transaction) =>
      createItems(transaction, values),
    );
    if (!isSaved) return;
    clearEdits();
    closeSheet();
    playHaptic();
    showToast("Added to your planner");
  });

  return { values, updateValues, saveForm };
}
