import { useState } from "react";
import {
  hasInvalidSelection,
  listSelectedItems,
  updateOfferEntry,
} from "../../domain/extraction/itemOffer";
import { hasReminder } from "../../domain/reminders/reminders";
import { withSheetClosed } from "../../stores/sheetStore";
import { useLearnedCosts } from "../item/useLearnedCosts";
import { useNotificationPermission } from "../item/useNotificationPermission";
import { setAcceptedOffer } from "./draftText";

/** Edits `initialOffer`. Each change is stored with the draft, so closing the review loses none. */
export function useOfferReview(initialOffer, saveNote) {
  const { requestPermission } = useNotificationPermission();
  const [offer, setOffer] = useState(initialOffer);
  const [initialItems] = useState(() => offer.entries.map(({ item }) => item));
  const energyCosts = useLearnedCosts(initialItems);
  const selectedItems = listSelectedItems(offer);

  function updateEntry(index, changes) {
    const nextOffer = updateOfferEntry(offer, index, changes);
    setOffer(nextOffer);
    setAcceptedOffer(nextOffer);
  }

  const saveReview = withSheetClosed(async () => {
    setAcceptedOffer(offer);
    await saveNote();
    if (selectedItems.some(hasReminder)) await requestPermission();
  });

  return {
    entries: offer.entries,
    energyCosts,
    selectedItems,
    canSave: !hasInvalidSelection(offer),
    updateEntry,
    saveReview,
  };
}
