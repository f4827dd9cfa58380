import Chip from "../common/Chip";

/** Returns a `useNoteEditor` field to its original text. It appears once there is an edit. */
export default function RevertEditsChip({ editor }) {
  // A text that cannot be saved cannot be kept either.
  if (editor.text === editor.originalText || editor.errorMessage) return null;
  return (
    <Chip label="Undo changes" icon="rotate-ccw" onPress={editor.undoChanges} />
  );
}
