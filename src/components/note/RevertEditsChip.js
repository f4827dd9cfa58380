import { archiveReplacedText } from "../../database/notes/replacedText";
import { useWrite } from "../../hooks/data/useWrite";
import { showToast } from "../../presentation/toast";
import Chip from "../common/Chip";

/** Returns a `useTextEditor` field to its original text. It appears once there is an edit. */
export default function RevertEditsChip({ editor }) {
  const runWrite = useWrite();
  const { text, originalText, isEmptied, errorMessage, changeText } = editor;
  // A text that cannot be saved cannot be kept either.
  if (text === originalText || errorMessage) return null;

  async function revertEdits() {
    if (!isEmptied) {
      const { isSaved } = await runWrite((transaction) =>
        archiveReplacedText(transaction, text),
      );
      if (!isSaved) return;
      showToast("Undone. Your edit is in Recently deleted");
    }
    changeText(originalText);
  }

  return <Chip label="Undo changes" icon="rotate-ccw" onPress={revertEdits} />;
}
