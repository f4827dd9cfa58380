import { create } from "zustand";

export const EMPTY_DRAFT = {
  body: "",
  source: "typed",
  acceptedOffer: null,
  isChecklist: false,
};

/**
 * The content of the Capture field, the `buildOffer` result that the user accepted or
 * reviewed for it, and whether Save converts it to a checklist. `useCaptureDraft`
 * persists each change.
 */
export const useDraftStore = create(() => EMPTY_DRAFT);
