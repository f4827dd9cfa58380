import { useEffect, useState } from "react";
import { createItem } from "../../database/item/itemRepository";
import {
  saveDraft,
  saveDraftAsNote,
} from "../../database/notes/draftRepository";
import { isBlank } from "../../domain/text";
import { useDraftStore } from "../../stores/draftStore";
import { useAutosave } from "../editor/useAutosave";
import { useServices } from "../useServices";
import { useSingleFlight } from "../useSingleFlight";
import { getDraftStatus, removeSavedText, setDraftBody } from "./draftText";
import { useDateOffer } from "./useDateOffer";

/** Resolves to `{ note, item }`. `item` is null unless `itemFields` is given. */
async function saveCapture(transaction, draft, itemFields) {
  const note = await saveDraftAsNote(transaction, draft);
  const item =
    itemFields &&
    (await createItem(transaction, { ...itemFields, noteId: note.id }));
  return { note, item };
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

  return {
    body,
    changeBody,
    saveNote,
    dateOffer,
    isDictated: source === "dictated",
    ...getDraftStatus(body, saveError ?? draftError),
  };
}
