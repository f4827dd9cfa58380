import { useEffect, useState } from "react";
import { createItem } from "../../database/item/itemRepository";
import {
  saveDraft,
  saveDraftAsNote,
} from "../../database/notes/draftRepository";
import { MAX_BODY_LENGTH } from "../../domain/note/noteRules";
import { getLengthError, isBlank } from "../../domain/text";
import { describeWriteError } from "../../presentation/describeWriteError";
import { EMPTY_DRAFT, useDraftStore } from "../../stores/draftStore";
import { useAutosave } from "../editor/useAutosave";
import { useServices } from "../useServices";
import { useSingleFlight } from "../useSingleFlight";
import { useDateOffer } from "./useDateOffer";

function setDraftBody(body) {
  useDraftStore.setState(body === "" ? EMPTY_DRAFT : { body });
}

/** Clears `savedBody` from the field, keeping what was typed during the write. */
function removeSavedText(savedBody) {
  const { body } = useDraftStore.getState();
  if (body.startsWith(savedBody)) setDraftBody(body.slice(savedBody.length));
}

/** Resolves to `{ note, item }`. `item` is null unless `itemFields` is given. */
async function saveCapture(transaction, draft, itemFields) {
  const note = await saveDraftAsNote(transaction, draft);
  const item =
    itemFields &&
    (await createItem(transaction, { ...itemFields, noteId: note.id }));
  return { note, item };
}

function describeDraftError(lengthError, writeError) {
  if (lengthError)
    return `${lengthError} Your words are still here. Shorten it to save.`;
  if (writeError)
    return `${describeWriteError(writeError)} Your words are still here.`;
  return null;
}

/** The Capture field: persists each change, and saves the draft as a note. */
export function useCaptureDraft({ onSaved }) {
  const { database } = useServices();
  const { body, source } = useDraftStore();
  const dateOffer = useDateOffer(body);
  const [saveError, setSaveError] = useState(null);
  const {
    scheduleSave,
    flush,
    error: draftError,
  } = useAutosave(saveDraft, { delayMs: 0 });
  useEffect(() => useDraftStore.subscribe(scheduleSave), [scheduleSave]);

  const saveNote = useSingleFlight(async () => {
    const draft = useDraftStore.getState();
    if (isBlank(draft.body)) return;
    // Queued first, so that no earlier draft is written after the note.
    flush();
    try {
      const itemFields = dateOffer.getAcceptedFields(draft.body);
      const saved = await database.write((transaction) =>
        saveCapture(transaction, draft, itemFields),
      );
      removeSavedText(draft.body);
      setSaveError(null);
      onSaved(saved);
    } catch (error) {
      setSaveError(error);
    }
  });

  function changeBody(nextBody) {
    setSaveError(null);
    setDraftBody(nextBody);
  }

  const lengthError = getLengthError(body, MAX_BODY_LENGTH);
  return {
    body,
    changeBody,
    saveNote,
    dateOffer,
    isDictated: source === "dictated",
    canSave: !isBlank(body) && !lengthError,
    errorMessage: describeDraftError(lengthError, saveError ?? draftError),
  };
}
