import { uncheckAllLines } from "../../domain/note/checklistLines";
import Chip from "../common/Chip";

/** Returns a `useNoteEditor` field to its original text. It appears once there is an edit other than a tick. */
export default function RevertEditsChip({ editor }) {
  const isEdited =
    uncheckAllLines(editor.text) !== uncheckAllLines(editor.originalText);
  // A text that cannot be saved cannot be kept either.
  if (!isEdited || editor.errorMessage) return null;
  return (
    <Chip label="Undo changes" icon="rotate-ccw" onPress={editor.undoChanges} />
  );
}
