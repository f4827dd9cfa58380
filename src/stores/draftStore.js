import { create } from "zustand";

export const EMPTY_DRAFT = { body: "", source: "typed" };

/** The content of the Capture field. `useCaptureDraft` persists each change. */
export const useDraftStore = create(() => EMPTY_DRAFT);
