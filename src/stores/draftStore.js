import { create } from "zustand";

export const EMPTY_DRAFT = { body: "", source: "typed", acceptedOffer: null };

/**
 * The content of the Capture field, and the `buildOffer` result that the user
 * accepted or reviewed for it. `useCaptureDraft` persists each change.
 */
export const useDraftStore = create(() => EMPTY_DRAFT);
