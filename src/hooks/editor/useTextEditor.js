import { useCallback, useEffect, useRef, useState } from "react";
import { isDamageError } from "../../database/repair/isDamageError";
import { isBlank } from "../../domain/text";
import { describeWriteError } from "../../presentation/describeWriteError";
import { shareText } from "../../presentation/shareText";
import { showErrorToast } from "../../presentation/toast";
import { appendDraftText } from "../capture/draftText";
import { useAutosave } from "./useAutosave";

const AUTOSAVE_DELAY_MS = 400;

/** Handles a save that failed after the field unmounted. */
function offerUnsavedText(error, text) {
  // The repair screen replaces the app, and shows the Capture field but no toast.
  if (isDamageError(error)) return appendDraftText(text);
  showErrorToast(describeWriteError(error), {
    label: "Share text",
    onPress: () => shareText(text),
  });
}

function describeSaveError(error) {
  return `${describeWriteError(error)} Your changes are still here, but not saved yet.`;
}

/**
 * The state of a field that edits `storedText`, and saves while the user types
 * and when it unmounts.
 *
 * `saveText(transaction, text, baseText)` needs a stable identity. `baseText` is
 * the text that this field last loaded or saved, so a stored text that differs
 * from it was changed elsewhere.
 *
 * Unless `canBeEmpty`, a blank field is never saved: `isEmptied` is true, and the
 * database keeps the text from before the user began deleting.
 *
 * `originalText` is the stored text without the edits made in this field.
 */
export function useTextEditor(
  storedText,
  saveText,
  { canBeEmpty = false } = {},
) {
  const [text, setText] = useState(storedText);
  const [originalText, setOriginalText] = useState(storedText);
  const baseTextRef = useRef(storedText);
  // Saved in place of a blank field. Backspacing through "milk" autosaves "mi"
  // on the way, and this restores "milk".
  const fallbackTextRef = useRef(storedText);

  const saveWithBaseText = useCallback(
    (transaction, nextText) =>
      saveText(transaction, nextText, baseTextRef.current),
    [saveText],
  );
  const setBaseText = useCallback((savedText) => {
    baseTextRef.current = savedText;
  }, []);
  const { scheduleSave, hasUnsavedValue, flush, discard, error } = useAutosave(
    saveWithBaseText,
    {
      delayMs: AUTOSAVE_DELAY_MS,
      onSaved: setBaseText,
      onUnmountError: offerUnsavedText,
    },
  );

  // Loads a change that was made elsewhere, unless that would discard unsaved typing.
  useEffect(() => {
    const isChangedElsewhere = storedText !== baseTextRef.current;
    if (!isChangedElsewhere || hasUnsavedValue()) return;
    baseTextRef.current = storedText;
    fallbackTextRef.current = storedText;
    setText(storedText);
    setOriginalText(storedText);
  }, [storedText, hasUnsavedValue]);

  const canSaveText = (editedText) => canBeEmpty || !isBlank(editedText);

  /** Shows `nextText`, which the user typed, and schedules a save. */
  function changeText(nextText) {
    setText(nextText);
    if (!canSaveText(nextText)) {
      scheduleSave(fallbackTextRef.current);
      return;
    }
    const isDeletionAtEnd = text.startsWith(nextText);
    if (!isDeletionAtEnd) fallbackTextRef.current = nextText;
    scheduleSave(nextText);
  }

  /** Shows `nextText` and saves it at once. Resolves to whether it was saved. */
  function replaceText(nextText) {
    fallbackTextRef.current = nextText;
    setText(nextText);
    scheduleSave(nextText);
    return flush();
  }

  return {
    text,
    originalText,
    changeText,
    replaceText,
    getSavedText: () => baseTextRef.current,
    isEmptied: !canSaveText(text),
    errorMessage: error && describeSaveError(error),
    flush,
    discard,
  };
}
