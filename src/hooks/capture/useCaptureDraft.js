import { useEffect, useState } from "react";
import { createItem } from "../../database/item/itemRepository";
import { applyLearnedCosts } from "../../database/item/learnedCost";
import {
  saveDraft,
  saveDraftAsNote,
} from "../../database/notes/draftRepository";
import { countHiddenTasks } from "../../database/planner/plannerRepository";
import {
  buildOffer,
  isOfferDeclined,
  listSelectedItems,
} from "../../domain/extraction/itemOffer";
import { makeChecklist } from "../../domain/note/makeChecklist";
import { isBlank } from "../../domain/text";
import { useDraftStore } from "../../stores/draftStore";
import { useAutosave } from "../editor/useAutosave";
import { getExtractionContext } from "../reminders/getExtractionContext";
import { useServices } from "../useServices";
import { useSingleFlight } from "../useSingleFlight";
import { getDraftStatus, removeSavedText, setDraftBody } from "./draftText";

/** Saves `draft` with the selected items of `offer`, which can be null. Resolves to `{ note, items, hiddenCount }`. */
async function saveCapture(transaction, draft, offer) {
  const note = await saveDraftAsNote(transaction, {
    ...draft,
    taskSuggestionDismissedAt: isOfferDeclined(offer) ? transaction.now : null,
  });
  const items = [];
  for (const fields of await applyLearnedCosts(
    transaction,
    listSelectedItems(offer),
  ))
    items.push(await createItem(transaction, { ...fields, noteId: note.id }));
  return {
    note,
    items,
    hiddenCount: await countHiddenTasks(transaction, items),
  };
}

/** The Capture field: persists each change, and saves the draft as a note. */
export function useCaptureDraft({ onSaved }) {
  const { database } = useServices();
  const { body, source } = useDraftStore();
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
      const offer =
        draft.acceptedOffer &&
        buildOffer(draft.body, draft.acceptedOffer, getExtractionContext());
      const noteBody = draft.isChecklist
        ? makeChecklist(draft.body)
        : draft.body;
      const saved = await database.write((transaction) =>
        saveCapture(transaction, { ...draft, body: noteBody }, offer),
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
    isDictated: source === "dictated",
    ...getDraftStatus(body, saveError ?? draftError),
  };
}
