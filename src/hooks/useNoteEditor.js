import { useCallback, useRef, useState } from "react";
import { updateNoteBody } from "../database/noteRepository";
import { isBlank } from "../domain/text";
import { describeWriteError } from "../utils/describeWriteError";
import { shareText } from "../utils/shareText";
import { showErrorToast } from "../utils/toast";
import { useAutosave } from "./useAutosave";

const AUTOSAVE_DELAY_MS = 400;

function offerUnsavedText(error, body) {
  showErrorToast(describeWriteError(error), {
    label: "Share text",
    onPress: () => shareText(body),
  });
}

/** The editable body of `note`, saved while typing and on leaving. */
export function useNoteEditor(note) {
  const [editedBody, setEditedBody] = useState(null);
  const body = editedBody ?? note.body;
  // The text before the current run of backspaces. An emptied note reverts to
  // it, and not to the fragment that was autosaved on the way.
  const bodyBeforeDeletion = useRef(note.body);

  const saveBody = useCallback(
    (transaction, nextBody) => updateNoteBody(transaction, note.id, nextBody),
    [note.id],
  );
  const autosave = useAutosave(saveBody, {
    delayMs: AUTOSAVE_DELAY_MS,
    onUnmountError: offerUnsavedText,
  });

  function changeBody(nextBody) {
    setEditedBody(nextBody);
    if (isBlank(nextBody)) {
      autosave.scheduleSave(bodyBeforeDeletion.current);
      return;
    }
    if (!body.startsWith(nextBody)) bodyBeforeDeletion.current = nextBody;
    autosave.scheduleSave(nextBody);
  }

  return {
    body,
    changeBody,
    isEmptied: isBlank(body),
    errorMessage:
      autosave.error &&
      `${describeWriteError(autosave.error)} Your changes are still here, but not saved yet.`,
    flush: autosave.flush,
    discard: autosave.discard,
  };
}
