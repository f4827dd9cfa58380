import { useLayoutEffect, useRef } from "react";
import {
  listChecklistLines,
  replaceMarks,
  uncheckAllLines,
} from "../../domain/note/checklistLines";
import { makeChecklist } from "../../domain/note/makeChecklist";
import { getBodyError } from "../../domain/note/noteRules";
import { showErrorToast, showUndoToast } from "../../presentation/toast";

/** The menu's checklist actions. They read the text of `editor` when they run, not when the menu opened. */
export function useChecklistActions(editor) {
  const latestEditor = useRef(editor);
  useLayoutEffect(() => {
    latestEditor.current = editor;
  });

  function convertToChecklist() {
    const { text, replaceText } = latestEditor.current;
    const checklist = makeChecklist(text);
    const error = getBodyError(checklist);
    if (error) showErrorToast(`This can’t become a checklist. ${error}`);
    else replaceText(checklist);
  }

  function recheckLines(keys) {
    const { text, replaceText } = latestEditor.current;
    replaceText(
      replaceMarks(text, ({ key, mark }) => (keys.has(key) ? "x" : mark)),
    );
  }

  async function uncheckAll() {
    const { text, replaceText } = latestEditor.current;
    const checkedLines = listChecklistLines(text).filter(
      (line) => line.isChecked,
    );
    if (await replaceText(uncheckAllLines(text)))
      showUndoToast("All unticked", () =>
        recheckLines(new Set(checkedLines.map(({ key }) => key))),
      );
  }

  return { convertToChecklist, uncheckAll };
}
