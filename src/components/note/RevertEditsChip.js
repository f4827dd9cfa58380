import { showToast } from "../../utils/toast";
import Chip from "../common/Chip";

/** Returns a `useTextEditor` field to its original text. It appears once there is an edit. */
export default function RevertEditsChip({
  editor: { text, originalText, changeText },
}) {
  if (text === originalText) return null;

  function revertEdits() {
    changeText(originalText);
    showToast("Changes undone", {
      label: "Redo",
      onPress: () => changeText(text),
    });
  }

  return <Chip label="Undo changes" icon="rotate-ccw" onPress={revertEdits} />;
}
