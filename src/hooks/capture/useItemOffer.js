import { useEffect, useState } from "react";
import {
  buildOffer,
  listSelectedItems,
  updateOfferEntry,
} from "../../domain/extraction/itemOffer";
import { MAX_BODY_LENGTH } from "../../domain/note/noteRules";
import { getLengthError } from "../../domain/text";
import { useNow } from "../../stores/clockStore";
import { useDraftStore } from "../../stores/draftStore";
import { getExtractionContext } from "../reminders/getExtractionContext";
import { setAcceptedOffer } from "./draftText";

// Extraction runs in a pause of typing. A long draft takes longer, so it needs a longer pause.
const EXTRACTION_DELAY_MS = 150;
const LONG_DRAFT_DELAY_MS = 1000;
const LONG_DRAFT_LENGTH = 1000;

function buildDraftOffer() {
  const { body, acceptedOffer } = useDraftStore.getState();
  return buildOffer(body, acceptedOffer, getExtractionContext());
}

/**
 * The tasks and events in the draft, as `offer` or null. `acceptedItems` are those
 * that Save will add. `offer` is debounced; `buildDraftOffer()` returns the current one.
 */
export function useItemOffer() {
  const { body, acceptedOffer } = useDraftStore();
  const now = useNow();
  const [latestOffer, setLatestOffer] = useState(null);
  const isExtractable = body !== "" && !getLengthError(body, MAX_BODY_LENGTH);
  if (!isExtractable && latestOffer) setLatestOffer(null);
  const isAccepted = acceptedOffer !== null;

  useEffect(() => {
    if (!isExtractable) return undefined;
    const timer = setTimeout(
      () => {
        const nextOffer = buildDraftOffer();
        setLatestOffer(nextOffer);
        // While a correction leaves no item, the last acceptance is retained.
        if (isAccepted && nextOffer.entries.length > 0)
          setAcceptedOffer(nextOffer);
      },
      body.length > LONG_DRAFT_LENGTH
        ? LONG_DRAFT_DELAY_MS
        : EXTRACTION_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [body, now, isExtractable, isAccepted]);

  const hasItems = isExtractable && latestOffer?.entries.length !== 0;
  const offer = hasItems ? (acceptedOffer ?? latestOffer) : null;
  const acceptedItems = isAccepted ? listSelectedItems(offer) : [];

  function toggleSingleItem() {
    setAcceptedOffer(
      acceptedItems.length > 0
        ? null
        : updateOfferEntry(offer, 0, { isSelected: true }),
    );
  }

  return { offer, acceptedItems, toggleSingleItem, buildDraftOffer };
}
