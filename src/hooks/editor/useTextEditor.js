import { useCallback, useEffect, useRef, useState } from "react";
import { isDamageError } from "../../database/repair/isDamageError";
import { isBlank } from "../../domain/text";
import { describeWriteError } from "../../presentation/describeWriteError";
import { shareText } from "../../presentation/shareText";
import { showErrorToast } from "../../presentation/toast";
import { appendDraftText } from "../capture/draftText";
import { useAutosave } from "./useAutosave";

const AUTOSAVE_DELAY_MS = 400;

function offerUnsavedText(error, text) {
  // The repair screen replaces the app, and shows the Capture field but no toast.
  if (isDamageError(error)) return appendDraftText(text);
  showErrorToast(describeWriteError(error), {
    label: "Share text",
    onPress: () => shareText(text),
  });
}

/**
 * A field over `storedText` that saves while typing and on leaving, through
 * `saveText(transaction, text, baseText)`, which needs a stable identity.
 * Unless `canBeEmpty`, emptying the field keeps the last text in the database.
 * `originalText` is the stored text without the edits made in this field.
 */
export function useTextEditor(
  storedText,
  saveText,
  { canBeEmpty = false } = {},
) {
  const [text, setText] = useState(storedText);
  const [originalText, setOriginalText] = useState(storedText);
  // The stored text as this field last knew it.
  const baseText = useRef(storedText);
  // The text before the current run of backspaces. An emptied field reverts to
  // it, and not to the fragment that was autosaved on the way.
  const textBeforeDeletion = useRef(storedText);
  const { scheduleSave, hasUnsavedValue, flush, discard, error } = useAutosave(
    useCallback(
      (transaction, nextText) =>
        saveText(transaction, nextText, baseText.current),
      [saveText],
    ),
    {
      onSaved: useCallback((savedText) => {
        baseText.current = savedText;
      }, []),
      delayMs: AUTOSAVE_DELAY_MS,
      onUnmountError: offerUnsavedText,
    },
  );

  // Shows a change that was made elsewhere, unless it would discard typing.
  useEffect(() => {
    if (hasUnsavedValue() || storedText === baseText.current) return;
    baseText.current = storedText;
    textBeforeDeletion.current = storedText;
    setText(storedText);
    setOriginalText(storedText);
  }, [storedText, hasUnsavedValue]);

  const isRefusedAsEmpty = (candidate) => !canBeEmpty && isBlank(candidate);

  function changeText(nextText) {
    const isRefused = isRefusedAsEmpty(nextText);
    if (!isRefused && !text.startsWith(nextText))
      textBeforeDeletion.current = nextText;

    setText(nextText);
    scheduleSave(isRefused ? textBeforeDeletion.current : nextText);
  }

  /** Shows `nextText` and saves it at once. Resolves to whether it was saved. */
  function replaceText(nextText) {
    textBeforeDeletion.current = nextText;
    setText(nextText);
    scheduleSave(nextText);
    return flush();
  }

  return {
    text,
    originalText,
    changeText,
    replaceText,
    getSavedText: () => baseText.current,
    isEmptied: isRefusedAsEmpty(text),
    errorMessage:
      error &&
      `${describeWriteError(error)} Your changes are still here, but not saved yet.`,
    flush,
    discard,
  };
}
