import { create } from "zustand";

/** Unsaved edits by form key, so that dismissing a sheet discards no typing. */
export const useFormStore = create(() => ({}));
