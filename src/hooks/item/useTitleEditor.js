import { useEffect, useEffectEvent, useRef } from "react";
import { isMajorRemoval } from "../../domain/note/revisionDiff";
import { showUndoToast } from "../../presentation/toast";
import { useWrite } from "../data/useWrite";
import { useTextEditor } from "../editor/useTextEditor";

/**
 * `useTextEditor` for a title, which has no revisions. If an edit overwrote the title,
 * `finishEditing()` and unmounting show `undoMessage` with Undo, unless `discard()` came first.
 */
export function useTitleEditor(storedTitle, saveTitle, undoMessage) {
  const runWrite = useWrite();
  const editor = useTextEditor(storedTitle, saveTitle);
  // The saved title before the current edit, or null between edits.
  const titleBeforeEdit = useRef(null);

  function changeText(text) {
    titleBeforeEdit.current ??= editor.getSavedText();
    editor.changeText(text);
  }

  function discardEdit() {
    titleBeforeEdit.current = null;
    editor.discard();
  }

  async function finishEditing() {
    if (titleBeforeEdit.current === null || !(await editor.flush())) return;
    const previousTitle = titleBeforeEdit.current;
    const title = editor.getSavedText();
    titleBeforeEdit.current = null;
    if (previousTitle !== null && isMajorRemoval(previousTitle, title))
      showUndoToast(undoMessage, () =>
        runWrite((transaction) => saveTitle(transaction, previousTitle, title)),
      );
  }

  const finishOnUnmount = useEffectEvent(finishEditing);
  useEffect(() => () => void finishOnUnmount(), []);

  return { ...editor, changeText, discard: discardEdit, finishEditing };
}
