import { useEffect, useEffectEvent } from "react";
import {
  archiveErasedText,
  restoreErasedText,
} from "../../database/notes/replacedText";
import { showUndoToast } from "../../presentation/toast";
import { useWrite } from "../data/useWrite";
import { useServices } from "../useServices";

/**
 * On leaving a note that has lost most of its words, keeps its original text and
 * offers Undo. Call it after `useTextEditor`, so that the last save comes first.
 */
export function useErasureUndo(noteId, { text, originalText, isEmptied }) {
  const { database } = useServices();
  const runWrite = useWrite();

  const offerUndo = useEffectEvent(async () => {
    if (text === originalText) return;
    // If writes fail, the editor shows an error with the unsaved text. No toast may replace it.
    const erasure = await database
      .write((transaction) =>
        archiveErasedText(transaction, noteId, originalText),
      )
      .catch(() => null);
    // A deleted note's own toast has the Undo that the user needs.
    if (erasure?.note.deletedAt !== null) return;
    if (isEmptied || erasure.note.body === text)
      showUndoToast("The earlier text is in Recently deleted", () =>
        runWrite((transaction) => restoreErasedText(transaction, erasure)),
      );
  });
  useEffect(() => () => void offerUndo(), []);
}
