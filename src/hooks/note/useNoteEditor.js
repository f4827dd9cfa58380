import { useCallback } from "react";
import { saveEditedBody } from "../../database/notes/noteRepository";
import { keepRevision } from "../../database/notes/revisionRepository";
import { showErrorToast, showToast } from "../../presentation/toast";
import { useWrite } from "../data/useWrite";
import { useTextEditor } from "../editor/useTextEditor";
import { useSingleFlight } from "../useSingleFlight";

/**
 * `useTextEditor` for `note`, with `undoChanges()` and `restoreRevision(revision)`.
 * Both keep the text that they replace as a revision, or change nothing.
 */
export function useNoteEditor(note) {
  const runWrite = useWrite();
  const editor = useTextEditor(
    note.body,
    useCallback(
      (transaction, body, baseBody) =>
        saveEditedBody(transaction, note.id, body, baseBody),
      [note.id],
    ),
  );

  const revertBody = useSingleFlight(async (body, message) => {
    if (!(await editor.flush())) {
      showErrorToast(
        "Your latest changes aren’t saved yet, so the text was left as it is.",
      );
      return;
    }
    const savedBody = editor.getSavedText();
    const isChange = savedBody !== body;
    if (isChange) {
      const { isSaved } = await runWrite((transaction) =>
        keepRevision(transaction, note.id, savedBody),
      );
      if (!isSaved) return;
    }
    if ((await editor.replaceText(body)) && isChange) showToast(message);
  });

  return {
    ...editor,
    undoChanges: () =>
      revertBody(
        editor.originalText,
        "Undone. Your edit is in Earlier versions",
      ),
    restoreRevision: ({ body }) =>
      revertBody(body, "Restored. The text it replaced is in Earlier versions"),
  };
}
